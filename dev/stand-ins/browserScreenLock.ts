import type { ScreenLock } from '#app/ports/ScreenLock.ts';

export function browserScreenLock(): ScreenLock & { isKeptAwake(): boolean } {
  let holders = 0;
  return {
    isKeptAwake: () => holders > 0,
    keepAwake() {
      holders += 1;
      // Browsers refuse the lock to a hidden page.
      const lock = navigator.wakeLock.request().catch(() => null);
      return () => {
        holders -= 1;
        void lock.then((held) => held?.release());
      };
    },
  };
}
