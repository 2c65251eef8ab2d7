import type { SignedInAs, SignInResult } from '#core/api/account.ts';
import {
  completeSignIn,
  readAccountSettings,
  type SigningIn,
} from '#server/account/completeSignIn.ts';
import type { Caller } from '#server/auth/authenticate.ts';
import { pseudonymOf } from '#server/auth/sessions.ts';
import { Refusal } from '#server/http/Refusal.ts';
import type { Services } from '#server/services.ts';

/**
 * Signs the caller in to the identity's account, which is the caller's own if the identity is new.
 * `services.db` is the transaction that used up the proof.
 */
export async function signInAs(
  services: Services,
  caller: SigningIn,
  subject: string,
  signedInAs: SignedInAs,
): Promise<SignInResult> {
  const { db } = services;
  const { method, email } = signedInAs;

  if (caller.isGuest) {
    await db
      .insertInto('identities')
      .values({ method, subject, email, uid: caller.uid })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const { uid } = await db
    .selectFrom('identities')
    .select('uid')
    .where((is) => is.and({ method, subject }))
    .executeTakeFirstOrThrow(() => new Refusal('already_signed_in'));

  const result = await completeSignIn(services, caller, { uid, signedInAs });
  if (email !== null) {
    await db
      .updateTable('identities')
      .set({ email })
      .where((is) => is.and({ method, subject }))
      .execute();
  }
  return result;
}

export async function readSignIn(
  { db, keys }: Services,
  { uid }: Caller,
): Promise<Omit<SignInResult, 'token'>> {
  const signedInAs = await db
    .selectFrom('identities')
    .select(['method', 'email'])
    .where('uid', '=', uid)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  const settings = await readAccountSettings(db, uid);
  return { uid, pseudonym: pseudonymOf(keys, uid), signedInAs, settings };
}
