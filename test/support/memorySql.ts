import initSqlite from '@sqlite.org/sqlite-wasm';
import type { Sql } from '#app/ports/Sql.ts';

const sqlite = await initSqlite();

/** Real SQLite, in memory. */
export function memorySql(): Sql {
  const connection = new sqlite.oo1.DB(':memory:');
  return {
    execute: async (statement, parameters) =>
      connection.selectObjects(statement, parameters?.length ? parameters : undefined),
  };
}
