import { sql } from 'kysely';
import type { SyncMark, SyncResponse } from '#core/api/sync.ts';
import type { StampedRecord } from '#core/records/stamped.ts';
import { MAX_BATCH_BYTES, MAX_BATCH_RECORDS } from '#core/sync/limits.ts';
import type { Db } from '#server/db/tables.ts';
import { Refusal } from '#server/http/Refusal.ts';

export type Page = Pick<SyncResponse, 'records' | 'cursor' | 'hasMore' | 'mark'>;

interface Position {
  uid: string;
  cursor: number;
  mark: SyncMark | null;
}

interface Row {
  version: number;
  tag: string | null;
  knowsMark: boolean | null;
  lastVersion: number | null;
  records: string | null;
}

/** The records after a cursor. One statement sees one moment, so a reader needs no lock. */
export async function readPage(db: Db, { uid, cursor, mark }: Position): Promise<Page> {
  const { rows } = await sql<Row>`
    SELECT sync_version AS version, sync_tag AS tag, page.*,
      sync_tag = ${mark?.tag} OR EXISTS (
        SELECT FROM sync_marks WHERE uid = ${uid} AND version = ${mark?.version} AND tag = ${mark?.tag}
      ) AS "knowsMark"
    FROM accounts, LATERAL (
      SELECT max(version) AS "lastVersion", string_agg(
        '{"kind":"' || kind || '","id":' || to_json(id) || ',"fields":' || fields || ',"deleted":' || deleted || '}', ','
      ) AS records
      FROM (
        SELECT *, sum(octet_length(fields)) OVER (ORDER BY version ROWS UNBOUNDED PRECEDING) - octet_length(fields) AS bytes_before
        FROM records WHERE uid = ${uid} AND version > ${cursor} AND version > 0 -- as the index says
        ORDER BY version LIMIT ${sql.lit(MAX_BATCH_RECORDS)}
      ) AS next
      WHERE bytes_before < ${sql.lit(MAX_BATCH_BYTES)}
    ) AS page
    WHERE accounts.id = ${uid}`.execute(db);

  const [row] = rows;
  if (!row) throw new Refusal('unauthenticated');

  // After a restore another phone may push past this one's cursor, so only the tag can tell.
  const { version, tag, knowsMark, lastVersion, records } = row;
  if (cursor > version || (mark && !knowsMark)) throw new Refusal('history_changed');

  const nextCursor = lastVersion ?? version;
  return {
    records: JSON.parse(`[${records ?? ''}]`) as StampedRecord[],
    cursor: nextCursor,
    hasMore: nextCursor < version,
    mark: tag === null ? null : { version, tag },
  };
}
