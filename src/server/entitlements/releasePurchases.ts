import { sql } from 'kysely';
import type { Services } from '#server/services.ts';

/**
 * Part of a deletion or a purge: `services.db` is its transaction, and the account goes next. Its
 * subscriptions go with it, which leaves them free to be restored to a new account.
 */
export async function releasePurchases({ db }: Services, uid: string): Promise<void> {
  await sql`
    DELETE FROM store_checks
    WHERE (store, key) IN (SELECT store, key FROM subscriptions WHERE uid = ${uid})`.execute(db);
}
