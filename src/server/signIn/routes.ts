import { signedInContract } from '#core/api/account.ts';
import {
  emailSignInContract,
  providerSignInContract,
  sendSignInMailContract,
  signInNonceContract,
} from '#core/api/signIn.ts';
import { HOUR_MS } from '#core/time/day.ts';
import type { Api } from '#server/http/api.ts';
import type { Services } from '#server/services.ts';
import { sendSignInMail, signInByEmail } from './emailSignIn.ts';
import { readSignIn } from './identities.ts';
import { issueNonce, signInByProvider } from './providerSignIn.ts';

/** Below an address's own limit, so that one stranger cannot use up a member's mail. */
const MAILS_PER_ACCOUNT = { name: 'mails by account', max: 8, perMs: HOUR_MS };
const PROVIDER_TRIES = { name: 'provider sign-ins', max: 30, perMs: HOUR_MS };

export function signInRoutes(api: Api, services: Services): void {
  const { limiter } = services;

  api.serve(sendSignInMailContract, async ({ body, caller, ip }) => {
    await limiter.consume(MAILS_PER_ACCOUNT, caller.uid);
    await sendSignInMail(services, caller, { email: body.email, ip });
    return {};
  });

  api.serve(emailSignInContract, ({ body, caller }) =>
    signInByEmail(services, { ...caller, newToken: body.newToken }, body),
  );

  api.serve(signInNonceContract, async ({ caller }) => ({
    nonce: await issueNonce(services, caller),
  }));

  api.serve(providerSignInContract, async ({ body, caller }) => {
    await limiter.consume(PROVIDER_TRIES, caller.uid);
    return signInByProvider(services, { ...caller, newToken: body.newToken }, body);
  });

  api.serve(signedInContract, ({ caller }) => readSignIn(services, caller));
}
