import { isKind, KINDS } from '#core/records/kinds.ts';
import { placeOf } from '#core/records/place.ts';
import {
  keyText,
  type RecordKey,
  type StampedFields,
  type StampedRecord,
} from '#core/records/stamped.ts';
import type { Database, Transaction } from './database.ts';

// Each function sends its whole batch as one JSON parameter: one crossing to SQLite, however many rows.

const ROWS_PLACED_AT_ONCE = 500;

export interface RecordRow extends RecordKey {
  fields: string;
  deleted: number;
}

export function recordOf({ kind, id, fields, deleted }: RecordRow): StampedRecord {
  return { kind, id, fields: JSON.parse(fields) as StampedFields, deleted: deleted === 1 };
}

function keysJson(keys: readonly RecordKey[]): string {
  return JSON.stringify(keys.map(({ kind, id }) => [kind, id]));
}

/** The stored records among `keys`, tombstones included, by `keyText`. */
export async function readRows(
  database: Database,
  keys: readonly RecordKey[],
): Promise<Map<string, StampedRecord>> {
  if (keys.length === 0) return new Map();
  const rows = await database.query<RecordRow>(
    `SELECT kind, records.id, fields, deleted FROM json_each(?) AS wanted
     CROSS JOIN records ON kind = wanted.value ->> 0 AND records.id = wanted.value ->> 1`,
    [keysJson(keys)],
  );
  return new Map(rows.map((row) => [keyText(row), recordOf(row)]));
}

export async function writeRows(
  transaction: Transaction,
  records: readonly StampedRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const rows = records.map((record) => {
    const { kind, id, fields, deleted } = record;
    const { day, order, facet, isFinal } = placeOf(record);
    if (isKind(kind)) transaction.announce(kind);
    // Most readers want only finished workouts, and need not hear of each edit to a proposal.
    if (kind === 'plan' && (facet === 'completed' || facet === null)) {
      transaction.announce('completedPlans');
    }
    return [kind, id, fields, Number(deleted), day, order, facet, Number(isFinal)];
  });
  await transaction.query(
    `INSERT OR REPLACE INTO records (kind, id, fields, deleted, day, day_order, facet, is_placed)
     SELECT value ->> 0, value ->> 1, value -> 2, value ->> 3,
       value ->> 4, value ->> 5, value ->> 6, value ->> 7
     FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

/** A release may be able to read what an older one could only store, so each start tries again. */
export async function placeAgain(database: Database): Promise<void> {
  let after: RecordKey = { kind: '', id: '' };
  for (;;) {
    const rows = await database.query<RecordRow>(
      `SELECT kind, id, fields, deleted FROM records INDEXED BY records_unplaced
       WHERE NOT is_placed AND (kind, id) > (?, ?) AND +kind IN (SELECT value FROM json_each(?))
       ORDER BY kind, id LIMIT ?`,
      [after.kind, after.id, JSON.stringify(KINDS), ROWS_PLACED_AT_ONCE],
    );
    const last = rows.at(-1);
    if (!last) return;
    await database.transaction((transaction) => writeRows(transaction, rows.map(recordOf)));
    after = last;
  }
}

export async function markUnsent(
  transaction: Transaction,
  keys: readonly RecordKey[],
): Promise<void> {
  if (keys.length === 0) return;
  await transaction.query(
    `INSERT INTO outbox (kind, id, revision) SELECT value ->> 0, value ->> 1, 1 FROM json_each(?)
     WHERE true ON CONFLICT DO UPDATE SET revision = revision + 1, refusal = NULL`,
    [keysJson(keys)],
  );
  transaction.announce('outbox');
}
