import { randomBytes } from 'node:crypto';
import { databaseUrl, runStatements, withDatabase } from '#dev/database.ts';

/** An empty database of its own, on the server that DATABASE_URL names. */
export async function throwawayDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `glp1_test_${randomBytes(8).toString('hex')}`;
  const adminUrl = withDatabase(databaseUrl(), 'postgres');
  await runStatements(adminUrl, `CREATE DATABASE ${name}`);

  return {
    url: withDatabase(adminUrl, name),
    drop: () => runStatements(adminUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
