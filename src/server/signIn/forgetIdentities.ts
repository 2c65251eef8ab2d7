import { sql } from 'kysely';
import { DAY_MS } from '#core/time/day.ts';
import type { Services } from '#server/services.ts';

const REVOCATION_PATIENCE_MS = 30 * DAY_MS;

/** Part of a deletion: `services.db` is its transaction, and the account goes next. */
export async function forgetIdentities({ db, clock }: Services, uid: string): Promise<void> {
  await sql`
    INSERT INTO apple_revocations (client_id, sealed_token, expires_at)
    SELECT client_id, sealed_token, ${new Date(clock.now() + REVOCATION_PATIENCE_MS)}
    FROM apple_grants WHERE uid = ${uid}`.execute(db);

  // Another phone that is halfway through signing in holds the address too.
  await db
    .deleteFrom('email_challenges')
    .where('email', 'in', db.selectFrom('identities').select('email').where('uid', '=', uid))
    .execute();
}
