import { ApiError, isRefusal } from '#app/data/api/ApiError.ts';
import { send } from '#app/data/api/send.ts';
import { readProfile } from '#app/data/profile.ts';
import { startSyncAfresh } from '#app/data/sync/position.ts';
import { registerGuestContract, type Session, startTrialContract } from '#core/api/account.ts';
import type { Audience } from '#core/api/contract.ts';
import { resumeSignIn } from './adoptAccount.ts';
import type { Device } from './device.ts';
import { wipePhone } from './leave.ts';
import { type Owner, ownerSlot, updateOwner } from './owner.ts';

async function msSinceOnboarding({ records, clock }: Device): Promise<number | null> {
  const { createdAt } = await readProfile(records);
  return createdAt === null ? null : Math.max(Math.round(clock.now() - Date.parse(createdAt)), 0);
}

/** The secret is kept before it is sent, so that a lost reply leads to the same guest next time. */
async function register(device: Device, onboardedMsAgo: number | null): Promise<Session> {
  const { records, keyring, ids, http } = device;
  const { disclaimerAcceptedAt } = await readProfile(records);
  if (disclaimerAcceptedAt === null) throw new ApiError('refused', 'no_consent');

  const secret = (await keyring.read()).guestSecret ?? ids.secret();
  await keyring.update({ guestSecret: secret });
  return send(http, registerGuestContract, { secret, onboardedMsAgo });
}

async function becomeGuest(device: Device, owner: Owner | null): Promise<Session> {
  const onboardedMsAgo = await msSinceOnboarding(device);
  const session = await register(device, onboardedMsAgo).catch(async (error: unknown) => {
    // Without an owner, the secret is left from an earlier install, and says nothing of these records.
    if (isRefusal(error, 'account_deleted')) {
      await (owner ? wipePhone(device) : device.keyring.update({ guestSecret: null }));
    }
    throw error;
  });
  const { uid, pseudonym } = session;
  if (owner?.uid !== uid) await device.keyring.update({ newToken: null });

  await device.database.transaction(async (transaction) => {
    // A new uid means that the server has purged the old guest, or lost it in a restore.
    if (owner && owner.uid !== uid) await startSyncAfresh(transaction);
    const isTrialReported = onboardedMsAgo !== null;
    await ownerSlot.write(transaction, {
      uid,
      pseudonym,
      signedInAs: null,
      hasLapsed: false,
      isTrialReported,
    });
  });
  await device.keyring.update({ session });
  return session;
}

async function replaceSession(
  device: Device,
  audience: Audience,
  owner: Owner | null,
): Promise<Session> {
  if (!owner) return becomeGuest(device, owner);
  if (!owner.signedInAs) return (await resumeSignIn(device)) ?? becomeGuest(device, owner);

  if (audience === 'signIn') {
    const visitor = await register(device, await msSinceOnboarding(device));
    await device.keyring.update({ visitor });
    return visitor;
  }

  // The token is kept, since only by it can the server say that the account has been deleted.
  if (!owner.hasLapsed) await updateOwner(device.database, owner.uid, { hasLapsed: true });
  throw new ApiError('refused', 'unauthenticated');
}

/** The session to call with, other than one that the server has just refused. */
export async function sessionFor(
  device: Device,
  audience: Audience,
  refused?: Session,
): Promise<Session> {
  const owner = await ownerSlot.read(device.database);
  const { session, visitor } = await device.keyring.read();

  // The Keychain outlives an uninstall, so a session counts only beside its owner's records.
  const ownSession = session?.uid === owner?.uid ? session : null;
  const held = audience === 'signIn' && owner?.signedInAs ? visitor : ownSession;
  return held && held.token !== refused?.token ? held : replaceSession(device, audience, owner);
}

/** A phone that registered to sign in, and then went through onboarding after all, says so once. */
export async function reportTrialStart(device: Device, { uid, token }: Session): Promise<void> {
  const owner = await ownerSlot.read(device.database);
  if (owner?.uid !== uid || owner.isTrialReported) return;

  const onboardedMsAgo = await msSinceOnboarding(device);
  if (onboardedMsAgo === null) return;
  await send(device.http, startTrialContract, { onboardedMsAgo }, token);
  await updateOwner(device.database, uid, { isTrialReported: true });
}
