import type { z } from 'zod';
import type { Database, Topic } from './database.ts';

/** A value that belongs to this phone alone, such as a sync cursor. It is never synced or exported. */
export interface Slot<T> {
  topic: Topic;
  read(database: Database): Promise<T>;
  write(database: Database, value: T): Promise<void>;
}

export function defineSlot<T>(name: string, schema: z.ZodType<T>, initial: NoInfer<T>): Slot<T> {
  const topic: Topic = `device:${name}`;
  return {
    topic,
    async read(database) {
      const [row] = await database.query<{ value: string }>(
        'SELECT value FROM device_state WHERE name = ?',
        [name],
      );
      return row ? schema.catch(initial).parse(JSON.parse(row.value)) : initial;
    },
    write: (database, value) =>
      database.transaction(async (transaction) => {
        await transaction.query('INSERT OR REPLACE INTO device_state VALUES (?, ?)', [
          name,
          JSON.stringify(value),
        ]);
        transaction.announce(topic);
      }),
  };
}
