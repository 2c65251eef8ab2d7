import type { Ports } from '#app/ports/Ports.ts';
import { createDatabase, type WatchedDatabase } from './database.ts';
import { migrate } from './migrations.ts';
import { placeAgain } from './recordRows.ts';
import { createRecords, type Records } from './records.ts';

export interface Store {
  database: WatchedDatabase;
  records: Records;
}

export async function openStore({
  openSql,
  clock,
  ids,
}: Pick<Ports, 'openSql' | 'clock' | 'ids'>): Promise<Store> {
  const database = createDatabase(await openSql());
  // One flush a commit rather than three, and a save still survives a flat battery.
  await database.query('PRAGMA journal_mode = WAL');
  await database.query('PRAGMA synchronous = FULL');
  await migrate(database);
  await placeAgain(database);
  const records = createRecords(database, { now: () => clock.now(), newId: () => ids.uuid() });
  return { database, records };
}
