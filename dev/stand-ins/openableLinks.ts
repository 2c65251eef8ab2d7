import type { Links } from '#app/ports/Links.ts';
import { createListeners } from '#core/listeners.ts';

export interface OpenableLinks extends Links {
  open(url: string): void;
}

export function openableLinks(startedBy: string | null): OpenableLinks {
  const listeners = createListeners<[url: string]>();
  return {
    initial: () => Promise.resolve(startedBy),
    subscribe: listeners.subscribe,
    open: listeners.notify,
  };
}
