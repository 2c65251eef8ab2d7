import { randomBytes } from 'node:crypto';
import type { SignInResult } from '#core/api/account.ts';
import type { BodyOf } from '#core/api/contract.ts';
import type { providerSignInContract } from '#core/api/signIn.ts';
import { MINUTE_MS } from '#core/time/day.ts';
import type { SigningIn } from '#server/account/completeSignIn.ts';
import type { Caller } from '#server/auth/authenticate.ts';
import { hashOf } from '#server/auth/sessions.ts';
import type { Db } from '#server/db/tables.ts';
import { askVendor } from '#server/http/askVendor.ts';
import { Refusal } from '#server/http/Refusal.ts';
import type { AppleGrant } from '#server/ports/AppleGrants.ts';
import type { IdClaims } from '#server/ports/IdTokens.ts';
import type { Services } from '#server/services.ts';
import { keepAppleGrant } from './appleGrants.ts';
import { signInAs } from './identities.ts';

const NONCE_BYTES = 32;
const NONCE_LIFE_MS = 15 * MINUTE_MS;

/** It belongs to the caller's session, and so ends with it at sign-in. */
export async function issueNonce({ db, clock }: Services, { tokenHash }: Caller): Promise<string> {
  const nonce = randomBytes(NONCE_BYTES).toString('hex');
  // The phone sends Apple this same hash, and Apple puts it in the token.
  const row = {
    nonce_hash: hashOf(nonce).toString('hex'),
    expires_at: new Date(clock.now() + NONCE_LIFE_MS),
  };
  await db
    .insertInto('sign_in_nonces')
    .values({ ...row, token_hash: tokenHash })
    .onConflict((conflict) => conflict.column('token_hash').doUpdateSet(row))
    .execute();
  return nonce;
}

async function grantFromApple(
  services: Services,
  caller: Caller,
  claims: IdClaims,
  code: string | null,
): Promise<AppleGrant> {
  const issued = await services.db
    .selectFrom('sign_in_nonces')
    .select('nonce_hash')
    .where('token_hash', '=', caller.tokenHash)
    .where('expires_at', '>', new Date(services.clock.now()))
    .executeTakeFirst();
  if (code === null || issued?.nonce_hash !== claims.nonce) throw new Refusal('sign_in_refused');

  const grant = await askVendor(services, services.appleGrants, (apple) =>
    apple.exchange(code, claims.audience),
  );
  if (!grant) throw new Refusal('sign_in_refused');
  return grant;
}

async function spend(db: Db, idToken: string, { expiresAtMs }: IdClaims): Promise<void> {
  // One signature can be spelled in several ways, so a token is known by what was signed.
  const hash = hashOf(idToken.slice(0, idToken.lastIndexOf('.')));
  await db
    .insertInto('spent_id_tokens')
    .values({ hash, expires_at: new Date(expiresAtMs) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('hash')
    .executeTakeFirstOrThrow(() => new Refusal('sign_in_refused'));
}

export async function signInByProvider(
  services: Services,
  caller: SigningIn,
  { provider, idToken, authorizationCode }: BodyOf<typeof providerSignInContract>,
): Promise<SignInResult> {
  const claims = await askVendor(services, services.idTokens[provider], (tokens) =>
    tokens.verify(idToken),
  );
  if (!claims) throw new Refusal('sign_in_refused');
  const grant =
    provider === 'apple' ? await grantFromApple(services, caller, claims, authorizationCode) : null;

  return services.db.transaction().execute(async (db) => {
    await spend(db, idToken, claims);
    const result = await signInAs({ ...services, db }, caller, claims.subject, {
      method: provider,
      email: claims.email,
    });
    if (grant) await keepAppleGrant({ ...services, db }, result.uid, grant);
    return result;
  });
}
