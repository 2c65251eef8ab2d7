import { ApiError, isRefusal } from '#app/data/api/ApiError.ts';
import { send } from '#app/data/api/send.ts';
import { wipe } from '#app/data/store/wipe.ts';
import type { Http } from '#app/ports/Http.ts';
import {
  deleteAccountContract,
  registerGuestContract,
  signOutContract,
} from '#core/api/account.ts';
import type { Device } from './device.ts';
import { type Farewell, SIGNED_OUT } from './keyring.ts';
import { ownerSlot, updateOwner } from './owner.ts';

/**
 * `pending`: the phone is wiped, and the server's copy goes as soon as it can be reached.
 * `signInNeeded`: nothing is wiped, because the server no longer takes this phone's token.
 */
export type DeletionOutcome = 'done' | 'pending' | 'signInNeeded';

/** A phone with no owner ignores its old session, so a crash between the two steps does no harm. */
export async function wipePhone({ database, keyring }: Device): Promise<void> {
  await wipe(database);
  await keyring.update(SIGNED_OUT);
}

async function tellServer(
  http: Http,
  { action, token, guestSecret }: Farewell,
): Promise<DeletionOutcome> {
  const contract = action === 'delete' ? deleteAccountContract : signOutContract;
  try {
    // A guest's token may have lapsed, but its secret always gives a new one.
    const guest =
      guestSecret === null
        ? null
        : await send(http, registerGuestContract, { secret: guestSecret, onboardedMsAgo: null });
    const bearer = guest?.token ?? token;
    if (bearer) await send(http, contract, undefined, bearer);
    return 'done';
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (isRefusal(error, 'account_deleted')) return 'done';
    return isRefusal(error, 'unauthenticated') && !guestSecret ? 'signInNeeded' : 'pending';
  }
}

/** The farewell is kept first, so that it is completed even if the app is closed this instant. */
async function keepFarewell(
  { database, keyring }: Device,
  action: Farewell['action'],
): Promise<Farewell> {
  const { session, guestSecret, farewells } = await keyring.read();
  const owner = await ownerSlot.read(database);
  const farewell = owner?.signedInAs
    ? { action, token: session?.token ?? null, guestSecret: null }
    : { action, token: null, guestSecret };
  await keyring.update({ farewells: [...farewells, farewell] });
  return farewell;
}

async function dropFarewell({ keyring }: Device, farewell: Farewell): Promise<void> {
  const { farewells } = await keyring.read();
  await keyring.update({ farewells: farewells.filter((other) => other !== farewell) });
}

export function deleteData(device: Device): Promise<DeletionOutcome> {
  return device.inTurn(async () => {
    const owner = await ownerSlot.read(device.database);
    const { session } = await device.keyring.read();
    if (owner?.signedInAs && (owner.hasLapsed || session?.uid !== owner.uid)) return 'signInNeeded';

    const farewell = await keepFarewell(device, 'delete');
    const outcome = await tellServer(device.http, farewell);

    if (outcome !== 'signInNeeded') await wipePhone(device);
    else if (owner) await updateOwner(device.database, owner.uid, { hasLapsed: true });

    if (outcome !== 'pending') await dropFarewell(device, farewell);
    return outcome;
  });
}

/** Wipes the phone at once, unsent changes included. `finishFarewells` then revokes the token. */
export function signOut(device: Device): Promise<void> {
  return device.inTurn(async () => {
    await keepFarewell(device, 'signOut');
    await wipePhone(device);
  });
}

/** Gives false if any is still waiting for the server. */
export async function finishFarewells(device: Device): Promise<boolean> {
  const { farewells } = await device.inTurn(() => device.keyring.read());
  for (const farewell of farewells) {
    if ((await tellServer(device.http, farewell)) === 'pending') return false;
    await device.inTurn(() => dropFarewell(device, farewell));
  }
  return true;
}
