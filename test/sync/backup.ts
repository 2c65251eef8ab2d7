import { sql } from 'kysely';
import { replayDeletions } from '#server/production/replayDeletions.ts';
import type { TestServer } from '#test/support/testServer.ts';

/** Parents first. */
const TABLES = [
  'accounts',
  'sessions',
  'identities',
  'records',
  'sync_marks',
  'deleted_credentials',
];

export async function emptyServer({ db }: TestServer): Promise<void> {
  await sql`DELETE FROM accounts; DELETE FROM deleted_credentials`.execute(db);
}

/**
 * Gives a function that puts the server back as it is now, and replays the journal. It stands in
 * for pg_dump, which the test of the built server uses, and which is too slow to run hundreds of times.
 */
export async function takeBackup(server: TestServer): Promise<() => Promise<void>> {
  const { db, services, logLines } = server;
  const copies = [];
  for (const table of TABLES.map((name) => sql.table(name))) {
    const { rows } = await sql`SELECT json_agg(t)::text AS json FROM ${table} AS t`.execute(db);
    copies.push({ table, json: rows[0].json });
  }
  const logLength = logLines.length;

  return async () => {
    await emptyServer(server);
    for (const { table, json } of copies) {
      await sql`INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, ${json})`.execute(
        db,
      );
    }
    await replayDeletions(services, logLines.slice(logLength));
  };
}
