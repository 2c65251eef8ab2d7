import { isKind } from '#core/records/kinds.ts';
import { NO_PLACE, type Place, placeOf, readValue } from '#core/records/readValue.ts';
import type { StampedFields, StampedRecord } from '#core/records/stamped.ts';
import type { Database, Transaction } from './database.ts';

// Each function sends its whole batch as one JSON parameter: one crossing to SQLite, however many rows.

export type RecordKey = Pick<StampedRecord, 'kind' | 'id'>;

export interface RecordRow extends RecordKey {
  fields: string;
  deleted: number;
}

export function keyText({ kind, id }: RecordKey): string {
  return `${kind}/${id}`;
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
  const rows = await database.query<RecordRow>(
    `SELECT kind, records.id, fields, deleted FROM json_each(?) AS wanted
     CROSS JOIN records ON kind = wanted.value ->> 0 AND records.id = wanted.value ->> 1`,
    [keysJson(keys)],
  );
  return new Map(rows.map((row) => [keyText(row), recordOf(row)]));
}

/** A tombstone, or a record that this release cannot read, has no place and so joins no list. */
function placeOfRecord({ kind, fields, deleted }: StampedRecord): Place {
  if (deleted || !isKind(kind)) return NO_PLACE;
  const value = readValue(kind, fields);
  return value ? placeOf(kind, value) : NO_PLACE;
}

export async function writeRows(
  transaction: Transaction,
  records: readonly StampedRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const rows = records.map((record) => {
    const { day, order, facet } = placeOfRecord(record);
    return [record.kind, record.id, record.fields, Number(record.deleted), day, order, facet];
  });
  await transaction.query(
    `INSERT OR REPLACE INTO records (kind, id, fields, deleted, day, day_order, facet)
     SELECT value ->> 0, value ->> 1, value -> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
     FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
  for (const { kind } of records) if (isKind(kind)) transaction.announce(kind);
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
