import { sql } from 'kysely';
import type { Db } from '#server/db/tables.ts';
import { once } from '../once.ts';
import type { Sale, Shelf } from './sales.ts';

/** Keeps test purchases across restarts, in a schema apart from the server's own tables. */
export function postgresShelf(database: () => Db): Shelf {
  const prepare = once(() =>
    sql`
      CREATE SCHEMA IF NOT EXISTS stand_ins;
      CREATE TABLE IF NOT EXISTS stand_ins.sales (id text PRIMARY KEY, sale jsonb NOT NULL)`.execute(
      database(),
    ),
  );

  return {
    async get(id) {
      await prepare();
      const { rows } = await sql<{
        sale: Sale;
      }>`SELECT sale FROM stand_ins.sales WHERE id = ${id}`.execute(database());
      return rows[0]?.sale;
    },
    async set(id, sale) {
      await prepare();
      await sql`
        INSERT INTO stand_ins.sales VALUES (${id}, ${JSON.stringify(sale)})
        ON CONFLICT (id) DO UPDATE SET sale = excluded.sale`.execute(database());
    },
  };
}
