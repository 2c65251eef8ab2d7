import type { Database } from './database.ts';

/** A migration's version is its place in this list. Add to the end; never edit a released one. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE records (
      kind TEXT NOT NULL,
      id TEXT NOT NULL,
      fields TEXT NOT NULL,
      deleted INTEGER NOT NULL,
      day TEXT,
      day_order TEXT NOT NULL,
      facet TEXT,
      is_placed INTEGER NOT NULL,
      PRIMARY KEY (kind, id)
    )`,
    'CREATE INDEX records_by_day ON records (kind, day, day_order, id) WHERE day IS NOT NULL',
    `CREATE INDEX records_by_facet ON records (kind, facet, day, day_order, id)
      WHERE facet IS NOT NULL`,
    'CREATE INDEX records_unplaced ON records (kind, id) WHERE NOT is_placed',
    `CREATE TABLE outbox (
      kind TEXT NOT NULL,
      id TEXT NOT NULL,
      revision INTEGER NOT NULL,
      refusal TEXT,
      PRIMARY KEY (kind, id)
    ) WITHOUT ROWID`,
    'CREATE TABLE device_state (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID',
  ],
];

export function migrate(database: Database, migrations = MIGRATIONS): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.query('CREATE TABLE IF NOT EXISTS migrations (version INTEGER PRIMARY KEY)');
    const applied = await transaction.query('SELECT version FROM migrations');
    if (applied.length > migrations.length) {
      throw new Error('The database was written by a newer release');
    }

    for (const statements of migrations.slice(applied.length)) {
      for (const statement of statements) await transaction.query(statement);
      await transaction.query('INSERT INTO migrations DEFAULT VALUES');
    }
  });
}
