import type { Http } from '#app/ports/Http.ts';
import type { Watched } from '#app/ports/Watched.ts';
import { AIRPLANE_COOKIE } from '#dev/web/airplaneCookie.ts';
import { type Setting, setting } from './setting.ts';

export interface BrowserNetwork {
  airplaneMode: Setting<boolean>;
  isOnline: Watched<boolean>;
  http: Http;
}

export function browserNetwork(): BrowserNetwork {
  const airplaneMode = setting('airplaneMode', false);
  const tellProxy = () =>
    (document.cookie = `${AIRPLANE_COOKIE}=${String(airplaneMode.get())}; path=/`);
  tellProxy();
  airplaneMode.subscribe(tellProxy);

  const isOnline: Watched<boolean> = {
    get: () => navigator.onLine && !airplaneMode.get(),
    subscribe(onChange) {
      const listening = new AbortController();
      addEventListener('online', onChange, { signal: listening.signal });
      addEventListener('offline', onChange, { signal: listening.signal });
      listening.signal.onabort = airplaneMode.subscribe(onChange);
      return () => listening.abort();
    },
  };

  const http: Http = {
    baseUrl: location.origin,
    fetch: (url, init) =>
      airplaneMode.get()
        ? Promise.reject(new TypeError('Network request failed'))
        : fetch(url, init),
  };

  return { airplaneMode, isOnline, http };
}
