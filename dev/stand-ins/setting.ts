import { useSyncExternalStore } from 'react';
import type { Watched } from '#app/ports/Watched.ts';
import { createListeners } from '#core/listeners.ts';

export interface Setting<T> extends Watched<T> {
  set: (value: T) => void;
}

/** One piece of the pretend phone's state. It outlives a reload, as it would outlive the app. */
export function setting<T>(name: string, initial: T): Setting<T> {
  const key = `preview.${name}`;
  const listeners = createListeners();
  const saved = localStorage.getItem(key);
  let value = saved === null ? initial : (JSON.parse(saved) as T);

  return {
    get: () => value,
    set(next) {
      value = next;
      localStorage.setItem(key, JSON.stringify(next));
      listeners.notify();
    },
    subscribe: listeners.subscribe,
  };
}

export function useWatched<T>(watched: Watched<T>): T {
  return useSyncExternalStore(watched.subscribe, watched.get);
}
