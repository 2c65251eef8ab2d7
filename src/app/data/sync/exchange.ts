import type { Device } from '#app/data/account/device.ts';
import { ownerSlot } from '#app/data/account/owner.ts';
import { call } from '#app/data/api/createApi.ts';
import { clockErrorSlot } from '#app/data/store/clockError.ts';
import type { Transaction } from '#app/data/store/database.ts';
import { readRows, writeRows } from '#app/data/store/recordRows.ts';
import { syncContract } from '#core/api/sync.ts';
import { keyText, type StampedRecord } from '#core/records/stamped.ts';
import { mergeRecords } from '#core/sync/merge.ts';
import { instantAt, SECOND_MS } from '#core/time/day.ts';
import { hasUnsent, markRefused, markSent, type Unsent } from './outbox.ts';
import { positionSlot } from './position.ts';

/** The network's own delay makes anything finer meaningless. */
const CLOCK_TOLERANCE_MS = 5 * SECOND_MS;

async function mergePulled(
  transaction: Transaction,
  pulled: readonly StampedRecord[],
): Promise<void> {
  const stored = await readRows(transaction, pulled);
  const changed: StampedRecord[] = [];
  for (const record of pulled) {
    const own = stored.get(keyText(record));
    const merged = mergeRecords(own, record);
    if (merged !== own) changed.push(merged);
  }
  await writeRows(transaction, changed);
}

async function noteClockError(transaction: Transaction, errorMs: number): Promise<void> {
  const change = errorMs - (await clockErrorSlot.read(transaction));
  if (Math.abs(change) > CLOCK_TOLERANCE_MS) await clockErrorSlot.write(transaction, errorMs);
}

/**
 * Sends one batch of `uid`'s records, and stores one page of the server's with the cursor, all or
 * nothing. Gives true when neither side has more.
 */
export async function exchange(
  device: Device,
  uid: string,
  batch: readonly Unsent[],
): Promise<boolean> {
  const { database, clock } = device;
  const { cursor, mark, lastSyncedAt } = await positionSlot.read(database);

  const sentAt = clock.now();
  const answer = await call(device, syncContract, {
    uid,
    cursor,
    mark,
    records: batch.map(({ record }) => record),
  });
  const answeredAt = clock.now();

  return database.transaction(async (transaction) => {
    // The phone may have changed hands while the request was out.
    const owner = await ownerSlot.read(transaction);
    if (owner?.uid !== uid) return false;
    if (owner.hasLapsed) await ownerSlot.write(transaction, { ...owner, hasLapsed: false });

    await mergePulled(transaction, answer.records);
    for (const { index, reason } of answer.refused) {
      const unsent = batch[index];
      if (unsent) await markRefused(transaction, unsent, reason);
    }
    await markSent(transaction, batch);

    const wasPrompt = Math.abs(answeredAt - sentAt) < CLOCK_TOLERANCE_MS;
    if (wasPrompt) await noteClockError(transaction, answeredAt - answer.serverTimeMs);

    const isDone = !answer.hasMore && !(await hasUnsent(transaction));
    await positionSlot.write(transaction, {
      cursor: answer.cursor,
      mark: answer.mark,
      lastSyncedAt: isDone ? instantAt(answeredAt) : lastSyncedAt,
    });
    return isDone;
  });
}
