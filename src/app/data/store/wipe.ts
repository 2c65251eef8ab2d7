import type { Database } from './database.ts';

/** Empties every table, so that one added later is covered too. */
export async function wipe(database: Database): Promise<void> {
  await database.transaction(async (transaction) => {
    const tables = await transaction.query<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'migrations' AND name NOT GLOB 'sqlite_*'",
    );
    for (const { name } of tables) await transaction.query(`DELETE FROM "${name}"`);
    transaction.announce('everything');
  });

  // Deleted rows would otherwise linger in the file's free pages and in its write-ahead log.
  await database.query('VACUUM');
  await database.query('PRAGMA wal_checkpoint(TRUNCATE)');
}
