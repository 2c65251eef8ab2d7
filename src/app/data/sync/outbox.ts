import type { Database, Transaction } from '#app/data/store/database.ts';
import { recordOf, type RecordRow } from '#app/data/store/recordRows.ts';
import type { StampedRecord } from '#core/records/stamped.ts';
import { MAX_BATCH_BYTES } from '#core/sync/limits.ts';

export interface Unsent {
  record: StampedRecord;
  /** Goes up with each edit, so that an answer about an older state leaves the mark alone. */
  revision: number;
}

export interface OutboxCounts {
  pendingOps: number;
  /** Records that the server would not take. They stay on the phone, and hold no other up. */
  refused: number;
}

const SAME_REVISION =
  '(kind, id, revision) IN (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))';

function revisionsJson(batch: readonly Unsent[]): string {
  return JSON.stringify(batch.map(({ record, revision }) => [record.kind, record.id, revision]));
}

export async function readUnsent(database: Database, count: number): Promise<Unsent[]> {
  const rows = await database.query<RecordRow & { revision: number; bytes: number }>(
    `SELECT kind, id, fields, deleted, revision, length(CAST(fields AS BLOB)) AS bytes
     FROM outbox CROSS JOIN records USING (kind, id) WHERE refusal IS NULL LIMIT ?`,
    [count],
  );

  const batch: Unsent[] = [];
  let bytes = 0;
  for (const row of rows) {
    batch.push({ record: recordOf(row), revision: row.revision });
    bytes += row.bytes;
    if (bytes >= MAX_BATCH_BYTES) break;
  }
  return batch;
}

export async function hasUnsent(database: Database): Promise<boolean> {
  return (await database.query('SELECT 1 FROM outbox WHERE refusal IS NULL LIMIT 1')).length > 0;
}

export async function markRefused(
  transaction: Transaction,
  unsent: Unsent,
  reason: string,
): Promise<void> {
  await transaction.query(`UPDATE outbox SET refusal = ? WHERE ${SAME_REVISION}`, [
    reason,
    revisionsJson([unsent]),
  ]);
  transaction.announce('outbox');
}

export async function markSent(transaction: Transaction, batch: readonly Unsent[]): Promise<void> {
  if (batch.length === 0) return;
  await transaction.query(`DELETE FROM outbox WHERE refusal IS NULL AND ${SAME_REVISION}`, [
    revisionsJson(batch),
  ]);
}

export async function markAllUnsent(transaction: Transaction): Promise<void> {
  await transaction.query(
    `INSERT INTO outbox (kind, id, revision) SELECT kind, id, 1 FROM records
     WHERE true ON CONFLICT DO UPDATE SET revision = revision + 1, refusal = NULL`,
  );
  transaction.announce('outbox');
}

export function forgetRefusals(database: Database): Promise<void> {
  return database.transaction(async (transaction) => {
    const retried = await transaction.query(
      'UPDATE outbox SET refusal = NULL WHERE refusal IS NOT NULL RETURNING 1',
    );
    if (retried.length > 0) transaction.announce('outbox');
  });
}

export async function countOutbox(database: Database): Promise<OutboxCounts> {
  const [counts] = await database.query<OutboxCounts>(
    'SELECT count(*) - count(refusal) AS pendingOps, count(refusal) AS refused FROM outbox',
  );
  return counts ?? { pendingOps: 0, refused: 0 };
}
