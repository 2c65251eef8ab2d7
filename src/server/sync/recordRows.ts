import { sql } from 'kysely';
import type { SyncMark } from '#core/api/sync.ts';
import {
  keyText,
  type RecordKey,
  type StampedFields,
  type StampedRecord,
} from '#core/records/stamped.ts';
import type { Db } from '#server/db/tables.ts';

export interface RecordRow extends RecordKey {
  fields: string;
  deleted: boolean;
}

export function recordOf({ kind, id, fields, deleted }: RecordRow): StampedRecord {
  return { kind, id, fields: JSON.parse(fields) as StampedFields, deleted };
}

/** No kind, id or JSON text holds a line break, and joining is far cheaper than an array literal. */
function column<Row>(rows: readonly Row[], textOf: (row: Row) => string) {
  return sql`string_to_array(${rows.map(textOf).join('\n')}, chr(10))`;
}

/** The stored rows among `keys`, tombstones included, by `keyText`. */
export async function readRows(
  db: Db,
  uid: string,
  keys: readonly RecordKey[],
): Promise<Map<string, RecordRow>> {
  // The LIMIT keeps this at one index probe a key: a plain join may scan the whole account.
  const { rows } = await sql<RecordRow>`
    SELECT stored.*
    FROM unnest(${column(keys, ({ kind }) => kind)}, ${column(keys, ({ id }) => id)}) AS wanted (kind, id),
    LATERAL (
      SELECT kind, id, fields, deleted FROM records
      WHERE uid = ${uid} AND kind = wanted.kind AND id = wanted.id LIMIT 1
    ) AS stored`.execute(db);
  return new Map(rows.map((row) => [keyText(row), row]));
}

interface Write {
  uid: string;
  rows: readonly RecordRow[];
  /** The account's state once the rows are in. They take the versions that lead up to it. */
  mark: SyncMark;
  storedLength: number;
  nowMs: number;
}

export async function writeRows(
  db: Db,
  { uid, rows, mark, storedLength, nowMs }: Write,
): Promise<void> {
  await sql`
    WITH account AS (
      UPDATE accounts
      SET sync_version = ${mark.version}, sync_tag = ${mark.tag}, stored_length = ${storedLength}
      WHERE id = ${uid}
    ), mark AS (
      INSERT INTO sync_marks VALUES (${uid}, ${mark.version}, ${mark.tag}, ${new Date(nowMs)})
    )
    INSERT INTO records (uid, kind, id, fields, deleted, version)
    SELECT ${uid}, kind, id, fields, deleted::boolean, ${mark.version - rows.length}::bigint + position
    FROM unnest(
      ${column(rows, ({ kind }) => kind)},
      ${column(rows, ({ id }) => id)},
      ${column(rows, ({ fields }) => fields)},
      ${column(rows, ({ deleted }) => String(deleted))}
    ) WITH ORDINALITY AS sent (kind, id, fields, deleted, position)
    ON CONFLICT (uid, kind, id) DO UPDATE
    SET fields = excluded.fields, deleted = excluded.deleted, version = excluded.version`.execute(
    db,
  );
}
