import type { Links } from '#app/ports/Links.ts';

export interface OpenableLinks extends Links {
  open(url: string): void;
}

export function openableLinks(startedBy: string | null): OpenableLinks {
  const listeners = new Set<(url: string) => void>();
  return {
    initial: () => Promise.resolve(startedBy),
    subscribe(onLink) {
      listeners.add(onLink);
      return () => listeners.delete(onLink);
    },
    open(url) {
      for (const onLink of listeners) onLink(url);
    },
  };
}
