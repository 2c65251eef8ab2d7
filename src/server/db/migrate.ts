import { type Migration, Migrator, sql } from 'kysely';
import { accountsAndRecords } from './migrations/001-accountsAndRecords.ts';
import { signInAndPurchases } from './migrations/002-signInAndPurchases.ts';
import type { Db } from './tables.ts';

function migration(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(`SET LOCAL statement_timeout = 0; ${statements}`).execute(db);
    },
  };
}

/** Add to the end; never edit a released one. */
const MIGRATIONS = {
  '001-accountsAndRecords': migration(accountsAndRecords),
  '002-signInAndPurchases': migration(signInAndPurchases),
};

/** Instances that start together take turns, and each migration runs once. */
export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new Error('The database could not be reached or migrated', { cause: error });
}
