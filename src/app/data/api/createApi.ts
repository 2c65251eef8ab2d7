import type { Device } from '#app/data/session/device.ts';
import { wipePhone } from '#app/data/session/leave.ts';
import { reportTrialStart, sessionFor } from '#app/data/session/sessions.ts';
import type { Session } from '#core/api/account.ts';
import type { BodyOf, Contract, ResponseOf } from '#core/api/contract.ts';
import { ApiError, isRefusal } from './ApiError.ts';
import { send } from './send.ts';

export interface Api {
  /** Registers a guest if need be, and throws `ApiError`. */
  call<C extends Contract>(
    contract: C,
    ...body: undefined extends BodyOf<C> ? [body?: BodyOf<C>] : [body: BodyOf<C>]
  ): Promise<ResponseOf<C>>;
}

async function callAs<C extends Contract>(
  device: Device,
  session: Session,
  contract: C,
  body: BodyOf<C>,
): Promise<ResponseOf<C>> {
  const { http, keyring, inTurn } = device;
  try {
    await reportTrialStart(device, session);
    const response = await send(http, contract, body, session.token);
    // An answer that outlived a wipe must not be stored for whoever uses the phone next.
    if (await keyring.isSignedOut()) throw new ApiError('refused', 'no_consent');
    return response;
  } catch (error) {
    if (isRefusal(error, 'account_deleted')) {
      await inTurn(async () => {
        if ((await keyring.read()).session?.token === session.token) await wipePhone(device);
      });
    }
    throw error;
  }
}

export async function call<C extends Contract>(
  device: Device,
  contract: C,
  body: BodyOf<C>,
): Promise<ResponseOf<C>> {
  const session = await device.inTurn(() => sessionFor(device, contract.audience));
  try {
    return await callAs(device, session, contract, body);
  } catch (error) {
    if (!isRefusal(error, 'unauthenticated')) throw error;
    const renewed = await device.inTurn(() => sessionFor(device, contract.audience, session));
    return callAs(device, renewed, contract, body);
  }
}

export function createApi(device: Device): Api {
  return { call: (contract, ...[body]) => call(device, contract, body as BodyOf<typeof contract>) };
}
