import type { Links } from '#app/ports/Links.ts';

/** Listens from the moment it is made, and holds a link that comes before the app is ready. */
export function mergeLinks(sources: Links[]): Links {
  const listeners = new Set<(url: string) => void>();
  let held: string | null = null;

  function receive(url: string) {
    held = listeners.size === 0 ? url : null;
    for (const onLink of listeners) onLink(url);
  }
  for (const source of sources) source.subscribe(receive);

  return {
    async initial() {
      const urls = await Promise.all(sources.map((source) => source.initial()));
      return urls.find((url) => url !== null) ?? null;
    },

    subscribe(onLink) {
      listeners.add(onLink);
      if (held !== null) receive(held);
      return () => listeners.delete(onLink);
    },
  };
}
