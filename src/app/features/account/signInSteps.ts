import { atom, type Getter, type Setter } from 'jotai';
import { pendingMailSlot } from '#app/data/account/pendingMail.ts';
import { ApiError } from '#app/data/api/ApiError.ts';
import { accountActionsAtom } from '#app/state/account/account.ts';
import { apiAtom } from '#app/state/account/backend.ts';
import { memberAtom } from '#app/state/memberAtom.ts';
import { servicesAtom } from '#app/state/services.ts';
import { toastAtom } from '#app/state/toast.ts';
import type { IdentityProvider } from '#core/access/signIn.ts';
import type { BodyOf } from '#core/api/contract.ts';
import {
  emailSignInContract,
  providerSignInContract,
  sendSignInMailContract,
  signInNonceContract,
} from '#core/api/signIn.ts';
import { signInCopy as copy, type SignInProblem } from './copy.ts';
import { problemOf } from './signInProblems.ts';
import { readSignInStage } from './signInStage.ts';

/** One request to the server, kept as data so that it can be sent again. */
export type SignInStep =
  | { kind: 'mail'; email: string }
  | { kind: 'email'; proof: BodyOf<typeof emailSignInContract> }
  | { kind: 'provider'; proof: BodyOf<typeof providerSignInContract> };

export type SignInStatus =
  | { state: 'idle' }
  | { state: 'working'; kind: SignInStep['kind'] }
  | { state: 'waiting'; step: SignInStep; tries: number }
  | { state: 'stopped'; problem: SignInProblem };

const MAX_TRIES = 6;

export const signInStatusAtom = memberAtom<SignInStatus>({ state: 'idle' });

export const workingOnAtom = atom((get) => {
  const status = get(signInStatusAtom);
  return status.state === 'working' ? status.kind : null;
});

/** Outlives its form, so that a slip in the address can be corrected and leaving loses nothing. */
export const typedEmailAtom = memberAtom('');

async function perform(get: Getter, set: Setter, step: SignInStep): Promise<SignInStatus> {
  const { database, ports } = get(servicesAtom);

  if (step.kind === 'mail') {
    const { email } = step;
    const isResent = (await pendingMailSlot.read(database))?.email === email;
    await get(apiAtom).call(sendSignInMailContract, { email });
    await pendingMailSlot.write(database, { email, sentAtMs: ports.clock.now() });
    if (isResent) set(toastAtom, { text: copy.resent });
    return { state: 'idle' };
  }

  // A sync may have finished the sign-in while this step waited to be tried again.
  const { name } = await readSignInStage(get(servicesAtom));
  if (name === 'signedIn' || name === 'noHistory') return { state: 'idle' };

  const { signIn } = get(accountActionsAtom);
  const outcome = await (step.kind === 'email'
    ? signIn(emailSignInContract, step.proof)
    : signIn(providerSignInContract, step.proof));
  await pendingMailSlot.write(database, null);
  if (outcome === 'otherAccount') return { state: 'stopped', problem: outcome };
  set(typedEmailAtom, '');
  set(toastAtom, { text: copy.signedIn });
  return { state: 'idle' };
}

function explain(get: Getter, error: unknown, kind: SignInStep['kind']): SignInProblem {
  if (!(error instanceof ApiError)) get(servicesAtom).ports.crashes.report(error);
  return problemOf(error, kind === 'email' ? 'expired' : 'refused');
}

/** With the server away the member stays a guest, and the step waits to be tried again. */
export const takeStepAtom = atom(
  null,
  async (get, set, step: SignInStep): Promise<SignInStatus> => {
    const before = get(signInStatusAtom);
    if (before.state === 'working') return before;
    const tries = before.state === 'waiting' && before.step === step ? before.tries + 1 : 1;

    set(signInStatusAtom, { state: 'working', kind: step.kind });
    const status = await perform(get, set, step).catch((error: unknown): SignInStatus => {
      const problem = explain(get, error, step.kind);
      return problem === 'unreachable' && tries < MAX_TRIES
        ? { state: 'waiting', step, tries }
        : { state: 'stopped', problem };
    });
    set(signInStatusAtom, status);
    return status;
  },
);

/** The provider's sheet is never opened by a retry, since it would come as a surprise. */
export const askProviderAtom = atom(
  null,
  async (get, set, provider: IdentityProvider): Promise<void> => {
    if (get(signInStatusAtom).state === 'working') return;
    set(signInStatusAtom, { state: 'working', kind: 'provider' });
    try {
      const { nonce } = await get(apiAtom).call(signInNonceContract, {});
      const proof = await get(servicesAtom).ports.identity[provider]?.ask(nonce);
      set(signInStatusAtom, { state: 'idle' });
      if (proof) await set(takeStepAtom, { kind: 'provider', proof: { ...proof, provider } });
    } catch (error) {
      set(signInStatusAtom, { state: 'stopped', problem: explain(get, error, 'provider') });
    }
  },
);

export const forgetProblemAtom = atom(null, (get, set) => {
  if (get(signInStatusAtom).state === 'stopped') set(signInStatusAtom, { state: 'idle' });
});

export const startOverAtom = atom(null, async (get, set): Promise<void> => {
  if (get(signInStatusAtom).state !== 'working') set(signInStatusAtom, { state: 'idle' });
  await pendingMailSlot.write(get(servicesAtom).database, null);
});
