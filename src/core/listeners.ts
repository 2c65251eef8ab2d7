export interface Listeners<Args extends unknown[]> {
  /** Gives the way to stop listening. */
  subscribe: (listener: (...args: Args) => void) => () => void;
  notify: (...args: Args) => void;
}

export function createListeners<Args extends unknown[] = []>(): Listeners<Args> {
  const listeners = new Set<(...args: Args) => void>();

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notify(...args) {
      // One listener may add or remove another, and neither of those hears this news.
      for (const listener of [...listeners]) {
        if (listeners.has(listener)) listener(...args);
      }
    },
  };
}
