import type { SignInResult } from '#core/api/account.ts';
import { LINK_PATHS } from '#core/links.ts';
import type { SigningIn } from '#server/account/completeSignIn.ts';
import type { Caller } from '#server/auth/authenticate.ts';
import { askVendor } from '#server/http/askVendor.ts';
import type { Services } from '#server/services.ts';
import { answerChallenge, type Asker, openChallenge, type Proof } from './challenges.ts';
import { signInAs } from './identities.ts';
import { signInMail } from './mails.ts';

function askerOf({ tokenHash }: Caller): Asker {
  return { purpose: 'signIn', key: tokenHash.toString('hex'), tokenHash };
}

/** It does the same whether or not the address has an account, so it gives neither away. */
export async function sendSignInMail(
  services: Services,
  caller: Caller,
  request: { email: string; ip: string },
): Promise<void> {
  const { code, linkSecret } = await openChallenge(services, askerOf(caller), request);
  // A browser sends no fragment, so a mail scanner that follows the link uses nothing up.
  const link = `${services.settings.PUBLIC_URL}/${LINK_PATHS.signIn}#${linkSecret}`;
  await askVendor(services, services.mailer, (mailer) =>
    mailer.send(signInMail(request.email, link, code)),
  );
}

export function signInByEmail(
  services: Services,
  caller: SigningIn,
  proof: Proof,
): Promise<SignInResult> {
  return answerChallenge(services, askerOf(caller), proof, (db, email) =>
    signInAs({ ...services, db }, caller, email, { method: 'email', email }),
  );
}
