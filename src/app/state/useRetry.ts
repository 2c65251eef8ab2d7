import { useEffect, useEffectEvent } from 'react';
import { backoffMs } from '#app/data/backoff.ts';
import { SECOND_MS } from '#core/time/day.ts';
import { usePorts } from './services.ts';

const FIRST_WAIT_MS = 4 * SECOND_MS;

/** After a miss, tries again when the phone reconnects, or after a wait that doubles with each one. */
export function useRetry(misses: number, tryAgain: () => void): void {
  const { isOnline } = usePorts();
  const retry = useEffectEvent(tryAgain);

  useEffect(() => {
    if (misses === 0) return;
    function retryIfOnline() {
      if (isOnline.get()) retry();
    }

    const timer = setTimeout(retryIfOnline, backoffMs(misses, FIRST_WAIT_MS));
    const unsubscribe = isOnline.subscribe(retryIfOnline);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [misses, isOnline]);
}
