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
  await migrate(database);
  await placeAgain(database);
  const records = createRecords(database, { now: () => clock.now(), newId: () => ids.uuid() });
  return { database, records };
}
