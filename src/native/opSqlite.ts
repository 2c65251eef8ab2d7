import type { DB } from '@op-engineering/op-sqlite';
import type { Sql, SqlValue } from '#app/ports/Sql.ts';

export function opSqlite(connection: Pick<DB, 'execute'>): Sql {
  return {
    async execute<Row>(statement: string, parameters?: SqlValue[]) {
      const { rows } = await connection.execute(statement, parameters);
      return rows as Row[];
    },
  };
}
