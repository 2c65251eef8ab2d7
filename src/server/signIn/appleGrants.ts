import { compactDecrypt, CompactEncrypt } from 'jose';
import type { AppleGrant } from '#server/ports/AppleGrants.ts';
import type { Services } from '#server/services.ts';

const KEY_PURPOSE = 'Apple grants';
const REVOCATIONS_PER_RUN = 10;

export async function keepAppleGrant(
  { db, keys }: Services,
  uid: string,
  grant: AppleGrant,
): Promise<void> {
  const sealed = await new CompactEncrypt(Buffer.from(grant.refreshToken))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keys.keyFor(KEY_PURPOSE));

  await db
    .insertInto('apple_grants')
    .values({ uid, client_id: grant.clientId, sealed_token: sealed })
    .onConflict((conflict) =>
      conflict.columns(['uid', 'client_id']).doUpdateSet({ sealed_token: sealed }),
    )
    .execute();
}

/** A deletion never waits for Apple. Its grant stays in the queue until Apple has taken it. */
export async function revokeAppleGrants({ db, keys, appleGrants, log }: Services): Promise<void> {
  if (!appleGrants) return;
  const waiting = await db
    .selectFrom('apple_revocations')
    .selectAll()
    .orderBy('failures')
    .limit(REVOCATIONS_PER_RUN)
    .execute();

  await Promise.all(
    waiting.map(async ({ id, client_id: clientId, sealed_token: sealed, failures }) => {
      try {
        const { plaintext } = await compactDecrypt(sealed, keys.keyFor(KEY_PURPOSE));
        await appleGrants.revoke({ clientId, refreshToken: Buffer.from(plaintext).toString() });
        await db.deleteFrom('apple_revocations').where('id', '=', id).execute();
      } catch (error) {
        log.warn({ err: error }, 'an Apple grant was not revoked');
        await db
          .updateTable('apple_revocations')
          .set({ failures: failures + 1 })
          .where('id', '=', id)
          .execute();
      }
    }),
  );
}
