import type { Device } from '#app/data/account/device.ts';
import { sessionFor } from '#app/data/account/sessions.ts';
import { ApiError, isRefusal } from '#app/data/api/ApiError.ts';
import { REFUSALS } from '#core/api/refusals.ts';
import { MAX_BATCH_RECORDS } from '#core/sync/limits.ts';
import { exchange } from './exchange.ts';
import { markRefused, readUnsent, type Unsent } from './outbox.ts';
import { startSyncAfresh } from './position.ts';

/** A server that keeps sending the phone back to the start is left alone until the next try. */
const MAX_RESTARTS = 3;

/** What a sync that went wrong leaves for the next one to know. */
export interface Batching {
  batchSize: number;
  /** The server has answered a batch with a 500. */
  hasFailed: boolean;
}

export function fullBatches(): Batching {
  return { batchSize: MAX_BATCH_RECORDS, hasFailed: false };
}

/**
 * True if the batch itself is what the server cannot take. A 500 counts only when it is repeated
 * and the server does answer an empty batch, so that an outage sets nothing aside.
 */
async function isAtFault(
  device: Device,
  uid: string,
  error: ApiError,
  batching: Batching,
): Promise<boolean> {
  // A proxy's 413 carries no code.
  const [tooLargeStatus] = REFUSALS.too_large;
  if (error.status === tooLargeStatus) return true;
  if (isRefusal(error, 'invalid_request', 'too_deep')) return true;
  if (error.code !== 'server_error') return false;

  const isRepeated = batching.hasFailed;
  batching.hasFailed = true;
  if (isRepeated) await exchange(device, uid, []);
  return isRepeated;
}

/** Halves the batch until one record is left, and sets that one aside. Throws if none is to blame. */
async function narrowDown(
  device: Device,
  uid: string,
  batch: Unsent[],
  error: ApiError,
  batching: Batching,
): Promise<void> {
  const [first] = batch;
  if (!first || error.reason === 'offline') throw error;

  // On a slow connection, too, half a batch may get through where a whole one timed out.
  batching.batchSize = Math.ceil(batch.length / 2);
  if (!(await isAtFault(device, uid, error, batching))) throw error;
  if (batch.length > 1) return;

  await device.database.transaction((transaction) =>
    markRefused(transaction, first, error.code ?? 'too_large'),
  );
  batching.hasFailed = false;
}

/** Exchanges batches until the phone and the server agree. */
export async function syncAll(device: Device, batching: Batching): Promise<void> {
  let restarts = 0;

  for (;;) {
    // The uid is read before the records, so the server refuses any that a sign-in has overtaken.
    const { uid } = await device.inTurn(() => sessionFor(device, 'member'));
    const batch = await readUnsent(device.database, batching.batchSize);

    try {
      if (await exchange(device, uid, batch)) return;
      batching.batchSize = Math.min(batching.batchSize * 2, MAX_BATCH_RECORDS);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;

      if (isRefusal(error, 'history_changed', 'wrong_account')) {
        restarts += 1;
        if (restarts > MAX_RESTARTS) throw error;
        if (error.code === 'history_changed') await device.database.transaction(startSyncAfresh);
      } else {
        await narrowDown(device, uid, batch, error, batching);
      }
    }
  }
}
