import type { Selectable } from 'kysely';
import type { Db, Tables } from '#server/db/tables.ts';
import { Refusal } from '#server/http/Refusal.ts';

export type LockedAccount = Selectable<Tables['accounts']>;

/**
 * Every writer of an account's records holds this lock until it commits, so versions become
 * visible in order and a cursor cannot pass one.
 */
export function lockAccount(transaction: Db, uid: string): Promise<LockedAccount> {
  return (
    transaction
      .selectFrom('accounts')
      .selectAll()
      .where('id', '=', uid)
      .forNoKeyUpdate()
      // It went since the request was admitted. The phone's next call learns whether to wipe.
      .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'))
  );
}
