import type { Linking } from 'react-native';
import type { Links } from '#app/ports/Links.ts';

export function openedUrls(linking: Pick<Linking, 'getInitialURL' | 'addEventListener'>): Links {
  // The system repeats the first URL whenever it is asked, as it is when the app recovers from a fault.
  const delivered = new Set<string>();

  return {
    async initial() {
      const url = await linking.getInitialURL();
      if (!url || delivered.has(url)) return null;
      delivered.add(url);
      return url;
    },

    subscribe(onLink) {
      const subscription = linking.addEventListener('url', ({ url }) => {
        delivered.add(url);
        onLink(url);
      });
      return () => subscription.remove();
    },
  };
}
