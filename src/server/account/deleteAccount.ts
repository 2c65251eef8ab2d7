import { sql } from 'kysely';
import type { Db } from '#server/db/tables.ts';
import { releasePurchases } from '#server/entitlements/releasePurchases.ts';
import type { Services } from '#server/services.ts';
import { forgetIdentities } from '#server/signIn/forgetIdentities.ts';
import { journal } from './journal.ts';

/** They identify nobody, and let a phone that was offline learn that it must wipe. */
async function keepCredentialHashes(db: Db, uid: string): Promise<void> {
  await sql`
    INSERT INTO deleted_credentials
    SELECT token_hash FROM sessions WHERE uid = ${uid}
    UNION SELECT guest_secret_hash FROM accounts WHERE id = ${uid} AND guest_secret_hash IS NOT NULL
    ON CONFLICT DO NOTHING`.execute(db);
}

/** Gives false if there was no such account. Every table of a member's data cascades from `accounts`. */
export function deleteAccount(services: Services, uid: string): Promise<boolean> {
  return services.db.transaction().execute(async (db) => {
    const account = await db
      .selectFrom('accounts')
      .select('id')
      .where('id', '=', uid)
      .forUpdate()
      .executeTakeFirst();
    if (!account) return false;

    await keepCredentialHashes(db, uid);
    await forgetIdentities({ ...services, db }, uid);
    await releasePurchases({ ...services, db }, uid);
    await db.deleteFrom('accounts').where('id', '=', uid).execute();
    journal(services.log, 'deletion', uid);
    return true;
  });
}
