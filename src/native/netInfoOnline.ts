import type NetInfo from '@react-native-community/netinfo';
import type { Watched } from '#app/ports/Watched.ts';
import { createListeners } from '#core/listeners.ts';

/** Says whether there is a network. Whether the server answers, the app's own requests show. */
export function netInfoOnline(
  netInfo: Pick<typeof NetInfo, 'configure' | 'addEventListener'>,
): Watched<boolean> {
  // Left on, this polls one of Google's addresses every minute.
  netInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = createListeners();
  let isOnline = true;

  netInfo.addEventListener(({ isConnected }) => {
    // While the state is unknown, a request is worth trying.
    const isNowOnline = isConnected !== false;
    if (isNowOnline === isOnline) return;
    isOnline = isNowOnline;
    listeners.notify();
  });

  return { get: () => isOnline, subscribe: listeners.subscribe };
}
