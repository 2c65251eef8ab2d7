import type { Device } from '#app/data/account/device.ts';
import { wipePhone } from '#app/data/account/leave.ts';
import { reportTrialStart, sessionFor } from '#app/data/account/sessions.ts';
import type { Session } from '#core/api/account.ts';
import type { Audience, BodyOf, Contract, ResponseOf } from '#core/api/contract.ts';
import { ApiError, isRefusal } from './ApiError.ts';
import { send, TIMEOUT_MS } from './send.ts';

export interface Api {
  /** Registers a guest if need be, and throws `ApiError`. */
  call<C extends Contract>(
    contract: C,
    ...body: undefined extends BodyOf<C> ? [body?: BodyOf<C>] : [body: BodyOf<C>]
  ): Promise<ResponseOf<C>>;
}

/** A refused token is replaced once. Only the server's word that the account was deleted wipes the phone. */
async function withSession<T>(
  device: Device,
  audience: Audience,
  request: (token: string) => Promise<T>,
  refused?: Session,
): Promise<T> {
  const session = await device.inTurn(() => sessionFor(device, audience, refused));
  try {
    await reportTrialStart(device, session);
    return await request(session.token);
  } catch (error) {
    if (isRefusal(error, 'unauthenticated') && !refused) {
      return withSession(device, audience, request, session);
    }
    if (isRefusal(error, 'account_deleted')) {
      await device.inTurn(async () => {
        if ((await device.keyring.read()).session?.token === session.token) await wipePhone(device);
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
  let wasWiped = false;
  const unsubscribe = device.database.subscribe(
    (topics) => (wasWiped ||= topics.has('everything')),
  );

  // Neither a request nor its answer may pass to whoever uses the phone after a wipe.
  function assertSameMember(): void {
    if (wasWiped) throw new ApiError('refused', 'no_consent');
  }

  try {
    return await withSession(device, contract.audience, async (token) => {
      assertSameMember();
      const response = await send(device.http, contract, body, token);
      assertSameMember();
      return response;
    });
  } finally {
    unsubscribe();
  }
}

/** A call may have to register first, or wait for a sync that is doing so. A screen waits no longer for that. */
function withinTimeout<T>(answer: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new ApiError('busy')), TIMEOUT_MS);
    answer.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

export function createApi(device: Device): Api {
  return {
    call: (contract, ...[body]) =>
      withinTimeout(call(device, contract, body as BodyOf<typeof contract>)),
  };
}
