import type * as KeepAwake from '@sayem314/react-native-keep-awake';
import type { ScreenLock } from '#app/ports/ScreenLock.ts';

/** The library has one switch, so a screen that closes must not turn it off for the next one. */
export function keepAwakeLock(
  library: Pick<typeof KeepAwake, 'activateKeepAwake' | 'deactivateKeepAwake'>,
): ScreenLock {
  const holders = new Set<symbol>();
  return {
    keepAwake() {
      const holder = Symbol();
      holders.add(holder);
      library.activateKeepAwake();
      return () => {
        holders.delete(holder);
        if (holders.size === 0) library.deactivateKeepAwake();
      };
    },
  };
}
