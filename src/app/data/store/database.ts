import { takeTurns } from '#app/data/takeTurns.ts';
import type { Sql, SqlValue } from '#app/ports/Sql.ts';
import type { Unsubscribe } from '#app/ports/Watched.ts';
import { createListeners } from '#core/listeners.ts';
import type { Kind } from '#core/records/kinds.ts';

/** What a committed transaction changed. `everything` follows a wipe. */
export type Topic = Kind | 'completedPlans' | 'outbox' | 'everything' | `device:${string}`;

export interface Database {
  query<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Inside `work`, use only its argument: the outer database waits for the commit. */
  transaction<T>(work: (transaction: Transaction) => Promise<T>): Promise<T>;
}

export interface Transaction extends Database {
  /** Tells subscribers of a change, once it is committed. */
  announce(topic: Topic): void;
}

export interface WatchedDatabase extends Database {
  subscribe(onCommit: (topics: ReadonlySet<Topic>) => void): Unsubscribe;
}

/** Queues transactions on the one connection, and keeps readers from seeing half of one. */
export function createDatabase(sql: Sql): WatchedDatabase {
  const listeners = createListeners<[topics: ReadonlySet<Topic>]>();
  const inTurn = takeTurns();

  async function run<T>(work: (transaction: Transaction) => Promise<T>): Promise<T> {
    const topics = new Set<Topic>();
    const transaction: Transaction = {
      query: (statement, parameters) => sql.execute(statement, parameters),
      transaction: (innerWork) => innerWork(transaction),
      announce: (topic) => topics.add(topic),
    };

    let result: T;
    await sql.execute('BEGIN IMMEDIATE');
    try {
      result = await work(transaction);
      await sql.execute('COMMIT');
    } catch (error) {
      // After a full disk SQLite has already rolled back, and that first error is the one to tell.
      await sql.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }

    if (topics.size > 0) listeners.notify(topics);
    return result;
  }

  return {
    async query<Row>(statement: string, parameters?: SqlValue[]) {
      // A read only waits its turn to be sent, so that a screen's reads reach SQLite together.
      // Its answer is wrapped, since the turn would otherwise last until that had come.
      const { answer } = await inTurn(() =>
        Promise.resolve({ answer: sql.execute<Row>(statement, parameters) }),
      );
      return answer;
    },
    transaction: (work) => inTurn(() => run(work)),
    subscribe: listeners.subscribe,
  };
}
