import type { Kind, Value } from '#core/records/kinds.ts';
import { applyChanges, type Change, type ChangeOf } from './applyChanges.ts';
import { clockErrorSlot } from './clockError.ts';
import type { Database } from './database.ts';
import { createRecordReader, type RecordReader } from './recordReader.ts';

/** The member's synced data. Every write is validated, stamped and queued for the server. */
export interface Records extends RecordReader {
  /** Gives the new record's id. */
  add<K extends Kind>(kind: K, value: Value<K>): Promise<string>;
  /** Sets some fields of a record, and creates the record if it is new. */
  put<K extends Kind>(kind: K, id: string, values: Partial<Value<K>>): Promise<void>;
  /** Deletion is permanent for that id, so an undo adds a new record. */
  remove(kind: Kind, id: string): Promise<void>;
  /** Many changes in a few statements. */
  apply(changes: readonly Change[]): Promise<void>;
  /** All or nothing. Inside `work`, use only its argument. */
  transaction<T>(work: (records: Records) => Promise<T>): Promise<T>;
}

export interface Stamping {
  now(): number;
  newId(): string;
}

export function createRecords(database: Database, stamping: Stamping): Records {
  const apply = (changes: readonly ChangeOf<Kind>[]) =>
    database.transaction(async (transaction) => {
      const serverNow = stamping.now() - (await clockErrorSlot.read(transaction));
      await applyChanges(transaction, changes, serverNow);
    });

  return {
    ...createRecordReader(database),
    apply,
    async add(kind, values) {
      const id = stamping.newId();
      await apply([{ kind, id, values }]);
      return id;
    },
    put: (kind, id, values) => apply([{ kind, id, values }]),
    remove: (kind, id) => apply([{ kind, id, values: null }]),
    transaction: (work) =>
      database.transaction((transaction) => work(createRecords(transaction, stamping))),
  };
}
