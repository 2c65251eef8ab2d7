import { randomUUID } from 'node:crypto';
import type { SyncMark } from '#core/api/sync.ts';
import { keyText, type StampedRecord } from '#core/records/stamped.ts';
import type { RecordRefusal } from '#core/sync/checkRecord.ts';
import { MAX_ACCOUNT_LENGTH, MAX_RECORD_LENGTH } from '#core/sync/limits.ts';
import type { Merge } from '#core/sync/merge.ts';
import type { LockedAccount } from '#server/account/lockAccount.ts';
import type { Services } from '#server/services.ts';
import { readRows, recordOf, type RecordRow, writeRows } from './recordRows.ts';

/** About what a row and its index entries take besides the fields, so that tombstones count too. */
const ROW_OVERHEAD = 256;

export interface Stored {
  /** Null when no record changed. */
  mark: SyncMark | null;
  refusals: Map<StampedRecord, RecordRefusal>;
}

function lengthOf(row: RecordRow | undefined): number {
  return row ? ROW_OVERHEAD + row.fields.length : 0;
}

/** Merges records into an account, and gives each row that changes the account's next version. */
export async function storeRecords(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  account: LockedAccount,
  records: readonly StampedRecord[],
  merge: Merge,
): Promise<Stored> {
  const storedRows = await readRows(db, account.id, records);
  const changedRows = new Map<string, RecordRow>();
  const refusals: Stored['refusals'] = new Map();
  let storedLength = account.stored_length;

  for (const record of records) {
    const key = keyText(record);
    const oldRow = changedRows.get(key) ?? storedRows.get(key);
    const old = oldRow && recordOf(oldRow);
    const merged = merge(old, record);
    if (merged === old) continue;

    const row = { ...merged, fields: JSON.stringify(merged.fields) };
    const growth = lengthOf(row) - lengthOf(oldRow);
    if (row.fields.length > MAX_RECORD_LENGTH) {
      refusals.set(record, 'too_large');
    } else if (growth > 0 && storedLength + growth > MAX_ACCOUNT_LENGTH) {
      refusals.set(record, 'account_full');
    } else {
      changedRows.set(key, row);
      storedLength += growth;
    }
  }
  if (changedRows.size === 0) return { mark: null, refusals };

  const rows = [...changedRows.values()];
  const mark = { version: account.sync_version + rows.length, tag: randomUUID() };
  await writeRows(db, { uid: account.id, rows, mark, storedLength, nowMs: clock.now() });
  return { mark, refusals };
}
