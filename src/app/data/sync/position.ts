import { z } from 'zod';
import type { Transaction } from '#app/data/store/database.ts';
import { defineSlot } from '#app/data/store/deviceState.ts';
import { syncMarkSchema } from '#core/api/sync.ts';
import { instantSchema } from '#core/time/day.ts';
import { markAllUnsent } from './outbox.ts';

const START = { cursor: 0, mark: null, lastSyncedAt: null };

/** How far this phone has read the account's history. */
export const positionSlot = defineSlot(
  'syncPosition',
  z.object({
    cursor: z.int(),
    mark: syncMarkSchema.nullable(),
    lastSyncedAt: instantSchema.nullable(),
  }),
  START,
);

/** For when the server may lack anything: read everything again, and send everything again. */
export async function startSyncAfresh(transaction: Transaction): Promise<void> {
  await positionSlot.write(transaction, START);
  await markAllUnsent(transaction);
}
