import type { z } from 'zod';
import { call } from '#app/data/api/createApi.ts';
import type { signInResultSchema } from '#core/api/account.ts';
import type { BodyOf, Contract } from '#core/api/contract.ts';
import { adoptAccount, resumeSignIn, type SignInOutcome } from './adoptAccount.ts';
import type { Device } from './device.ts';
import { ownerSlot } from './owner.ts';
import { sessionFor } from './sessions.ts';

export type SignInContract = Contract<
  z.ZodType<object, object>,
  typeof signInResultSchema,
  'signIn'
>;

/** Makes the call that completes a sign-in, and takes on the account that it gives. */
export function signIn<C extends SignInContract>(
  device: Device,
  contract: C,
  proof: BodyOf<C>,
): Promise<SignInOutcome> {
  const { database, keyring, ids } = device;
  const holdingTheTurn: Device = { ...device, inTurn: (work) => work() };
  const complete = async (body: object) =>
    adoptAccount(device, await call<SignInContract>(holdingTheTurn, contract, body));

  return device.inTurn(async () => {
    if ((await ownerSlot.read(database))?.signedInAs) return complete(proof);

    // Registering first drops any token that an earlier install left in the Keychain.
    await sessionFor(device, 'signIn');
    if (await resumeSignIn(device)) return 'signedIn';

    const newToken = (await keyring.read()).newToken ?? ids.secret();
    await keyring.update({ newToken });
    return complete({ ...proof, newToken });
  });
}
