import type { SignedInAs, SignInResult } from '#core/api/account.ts';
import { ONLY_ID } from '#core/records/defineKind.ts';
import { KINDS } from '#core/records/kinds.ts';
import type { StampedRecord } from '#core/records/stamped.ts';
import type { Caller } from '#server/auth/authenticate.ts';
import { openSession, revokeSession } from '#server/auth/sessions.ts';
import type { Db } from '#server/db/tables.ts';
import { Refusal } from '#server/http/Refusal.ts';
import type { Services } from '#server/services.ts';
import { readRows, recordOf } from '#server/sync/recordRows.ts';
import { journal } from './journal.ts';
import { lockAccount } from './lockAccount.ts';
import { lockBoth, mergeGuest } from './mergeGuest.ts';

export interface SigningIn extends Caller {
  /** The token that the phone has chosen for the account. */
  newToken: string | undefined;
}

export interface ProvenIdentity {
  /** The account that owns the identity: the caller's own, if the identity is new. */
  uid: string;
  signedInAs: SignedInAs;
}

const SETTINGS_KEYS = KINDS.map((kind) => ({ kind, id: ONLY_ID }));

export async function readAccountSettings(db: Db, uid: string): Promise<StampedRecord[]> {
  return [...(await readRows(db, uid, SETTINGS_KEYS)).values()].map(recordOf);
}

/** Nothing that opened the guest may open the account. */
async function promoteGuest(db: Db, uid: string): Promise<void> {
  await db.updateTable('accounts').set({ guest_secret_hash: null }).where('id', '=', uid).execute();
  await db.deleteFrom('sessions').where('uid', '=', uid).execute();
}

/**
 * Makes the caller a member of the identity's account, with a new token. `services.db` is the
 * transaction in which the identity was found or attached.
 */
export async function completeSignIn(
  services: Services,
  caller: SigningIn,
  { uid, signedInAs }: ProvenIdentity,
): Promise<SignInResult> {
  const { db } = services;
  await lockBoth(db, caller.uid, uid);
  const own = await lockAccount(db, caller.uid);

  // Another sign-in may have ended this session while we waited for the lock.
  if (!(await revokeSession(db, caller.tokenHash))) throw new Refusal('unauthenticated');
  const isGuest = own.guest_secret_hash !== null;
  if (!isGuest && uid !== own.id) throw new Refusal('already_signed_in');

  // Read before the merge: the phone fills the same blanks, from a copy that may be newer than ours.
  const settings = await readAccountSettings(db, uid);

  if (isGuest) {
    await (uid === own.id ? promoteGuest(db, uid) : mergeGuest(services, own, uid));
    journal(services.log, 'retirement', own.id);
  }
  return { ...(await openSession(services, uid, caller.newToken)), signedInAs, settings };
}
