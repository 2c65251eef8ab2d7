import { atom } from 'jotai';
import { clockErrorSlot } from '#app/data/store/clockError.ts';
import { createSync, type SyncStatus } from '#app/data/sync/createSync.ts';
import { countOutbox, type OutboxCounts } from '#app/data/sync/outbox.ts';
import { positionSlot } from '#app/data/sync/position.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { type Instant, MINUTE_MS } from '#core/time/day.ts';
import { deviceAtom } from './backend.ts';

const WRONG_CLOCK_MS = 30 * MINUTE_MS;

export interface SyncState extends OutboxCounts {
  lastSyncedAt: Instant | null;
  status: SyncStatus;
  /** Sync copes with a wrong clock, but new entries get its date, so the member should be told. */
  isClockWrong: boolean;
}

export const syncAtom = atom((get) => createSync(get(deviceAtom)));

/** Kept up by `useSyncUpkeep`. */
export const syncStatusAtom = atom<SyncStatus>('idle');

const storedStateAtom = liveAtom(['outbox', positionSlot.topic], async (_records, get) => {
  const { database } = get(deviceAtom);
  const [counts, { lastSyncedAt }, clockErrorMs] = await Promise.all([
    countOutbox(database),
    positionSlot.read(database),
    clockErrorSlot.read(database),
  ]);
  return { ...counts, lastSyncedAt, isClockWrong: Math.abs(clockErrorMs) > WRONG_CLOCK_MS };
});

/** Undefined while first loading. */
export const syncStateAtom = atom((get): SyncState | undefined => {
  const stored = get(storedStateAtom);
  return stored && { ...stored, status: get(syncStatusAtom) };
});

export const syncNowAtom = atom(null, (get) => get(syncAtom).run({ retriesRefused: true }));
