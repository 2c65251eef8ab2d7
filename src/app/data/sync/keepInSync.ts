import { ownerSlot } from '#app/data/account/owner.ts';
import { backoffMs, LONGEST_WAIT_MS } from '#app/data/backoff.ts';
import type { WatchedDatabase } from '#app/data/store/database.ts';
import type { Ports } from '#app/ports/Ports.ts';
import type { Unsubscribe } from '#app/ports/Watched.ts';
import { SECOND_MS } from '#core/time/day.ts';
import type { Sync } from './createSync.ts';

/** Long enough for a run of taps to end, so that syncing never competes with one. */
export const QUIET_MS = 1.5 * SECOND_MS;
const FIRST_RETRY_MS = 2 * SECOND_MS;

/** Syncs at the start, after writes, on foreground and on reconnect, and backs off after a failure. */
export function keepInSync(
  sync: Sync,
  database: WatchedDatabase,
  { clock, isOnline }: Pick<Ports, 'clock' | 'isOnline'>,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isStopped = false;

  function runIn(ms: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => runNow(), ms);
  }

  /** The clock's last digits spread phones out, so that they do not all return at once after an outage. */
  function nextWait(): number {
    // With nothing amiss, an open app still looks for another phone's changes.
    if (failures === 0) return LONGEST_WAIT_MS;
    const jitter = 1 + (clock.now() % SECOND_MS) / SECOND_MS / 2;
    return backoffMs(failures, FIRST_RETRY_MS) * jitter;
  }

  function runNow(options?: Parameters<Sync['run']>[0]): void {
    clearTimeout(timer);
    timer = undefined;
    void sync.run(options).then((outcome) => {
      failures = outcome === 'offline' || outcome === 'retrying' ? failures + 1 : 0;
      // A write during a good run has asked for a sooner one. A bad run's own writes must not.
      if (timer === undefined || outcome !== 'idle') runIn(nextWait());
    });
  }

  const subscriptions = [
    database.subscribe((topics) => {
      if (topics.has('everything') || topics.has(ownerSlot.topic)) runIn(0);
      else if (topics.has('outbox')) runIn(QUIET_MS);
    }),
    // The app or the server may have been upgraded since a record was refused.
    clock.subscribe(() => runNow({ retriesRefused: true })),
    isOnline.subscribe(() => {
      if (isOnline.get()) runNow();
    }),
  ];
  // The first screen comes first.
  timer = setTimeout(() => runNow({ retriesRefused: true }), QUIET_MS);

  return () => {
    isStopped = true;
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
