export type SqlValue = string | number | null;

/** One SQLite connection, which runs statements one at a time in the order they were sent. */
export interface Sql {
  execute<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}
