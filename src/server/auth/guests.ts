import { sql } from 'kysely';
import { TRIAL_MS } from '#core/access/entitlement.ts';
import type { Session } from '#core/api/account.ts';
import { Refusal } from '#server/http/Refusal.ts';
import type { Services } from '#server/services.ts';
import { hashOf, isOfDeletedAccount, openSession } from './sessions.ts';

/** The first report stands. From then on only the server's clock counts. */
export async function startTrial(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  uid: string,
  onboardedMsAgo: number,
): Promise<void> {
  await db
    .updateTable('accounts')
    .set({ onboarded_at: new Date(clock.now() - Math.min(onboardedMsAgo, TRIAL_MS)) })
    .where('id', '=', uid)
    .where('onboarded_at', 'is', null)
    .execute();
}

export function registerGuest(
  services: Pick<Services, 'db' | 'clock' | 'keys'>,
  { secret, onboardedMsAgo }: { secret: string; onboardedMsAgo: number | null },
): Promise<Session> {
  const secretHash = hashOf(secret);

  return services.db.transaction().execute(async (db) => {
    const { id } = await db
      .insertInto('accounts')
      .values({ guest_secret_hash: secretHash, created_at: new Date(services.clock.now()) })
      // Changes nothing, but locks the existing row and returns it.
      .onConflict((conflict) =>
        conflict.column('guest_secret_hash').doUpdateSet({ created_at: sql`accounts.created_at` }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();

    // Asked after the insert, which waits for any deletion of this guest that is under way.
    if (await isOfDeletedAccount(db, secretHash)) throw new Refusal('account_deleted');

    if (onboardedMsAgo !== null) await startTrial({ ...services, db }, id, onboardedMsAgo);
    return openSession({ ...services, db }, id);
  });
}
