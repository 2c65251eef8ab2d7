import type { z } from 'zod';
import { isRefusal } from '#app/data/api/ApiError.ts';
import { send } from '#app/data/api/send.ts';
import type { Transaction } from '#app/data/store/database.ts';
import { defineSlot } from '#app/data/store/deviceState.ts';
import { createRecordReader } from '#app/data/store/recordReader.ts';
import { readRows, writeRows } from '#app/data/store/recordRows.ts';
import { startSyncAfresh } from '#app/data/sync/position.ts';
import { type Session, signedInContract, type SignInResult } from '#core/api/account.ts';
import { ONLY_ID } from '#core/records/defineKind.ts';
import { profile } from '#core/records/kinds/profile.ts';
import { keyText, type StampedRecord } from '#core/records/stamped.ts';
import { isSameValue } from '#core/sameValue.ts';
import { isBlank, mergeGuestRecord } from '#core/sync/merge.ts';
import type { Device } from './device.ts';
import { SIGNED_OUT } from './keyring.ts';
import { wipePhone } from './leave.ts';
import { type Owner, ownerSlot } from './owner.ts';

/** `otherAccount`: the phone holds a different member's records, and must be signed out first. */
export type SignInOutcome = 'signedIn' | 'otherAccount';

const limitationsSchema = profile.schema.pick({ limitations: true, limits: true });
export type Limitations = z.infer<typeof limitationsSchema>;

/** What this phone's guest had said, where the account says otherwise, until the member has chosen. */
export const guestLimitationsSlot = defineSlot(
  'guestLimitations',
  limitationsSchema.nullable(),
  null,
);

async function readStoredLimitations(transaction: Transaction): Promise<Limitations | null> {
  const stored = await createRecordReader(transaction).get('profile', ONLY_ID);
  return stored && { limitations: stored.limitations, limits: stored.limits };
}

async function joinAccount(transaction: Transaction, settings: StampedRecord[]): Promise<void> {
  const guestsLimitations = await readStoredLimitations(transaction);

  const guestsSettings = await readRows(transaction, settings);
  const merged = settings.map((accounts) => {
    const guests = guestsSettings.get(keyText(accounts));
    return guests ? mergeGuestRecord(accounts, guests) : accounts;
  });
  await writeRows(transaction, merged);
  await startSyncAfresh(transaction);

  const wereReplaced = !isSameValue(guestsLimitations, await readStoredLimitations(transaction));
  if (wereReplaced && !isBlank(guestsLimitations)) {
    await guestLimitationsSlot.write(transaction, guestsLimitations);
  }
}

/** The same address under a new uid is the same member, on a server restored from before they joined. */
function isSomeoneElse(owner: Owner | null, { uid, signedInAs }: SignInResult): boolean {
  if (!owner?.signedInAs || owner.uid === uid) return false;
  return signedInAs.email === null || !isSameValue(signedInAs, owner.signedInAs);
}

export async function adoptAccount(
  { database, keyring }: Device,
  result: SignInResult,
): Promise<SignInOutcome> {
  const { uid, token, pseudonym, signedInAs, settings } = result;
  const owner = await ownerSlot.read(database);

  if (isSomeoneElse(owner, result)) {
    const { farewells } = await keyring.read();
    const farewell = { action: 'signOut', token, guestSecret: null } as const;
    await keyring.update({ guestSecret: null, visitor: null, farewells: [...farewells, farewell] });
    return 'otherAccount';
  }

  // The owner first: a crash before the token is kept then only asks for another sign-in.
  await database.transaction(async (transaction) => {
    if (owner?.uid !== uid) await joinAccount(transaction, settings);
    const isTrialReported = owner?.isTrialReported ?? false;
    await ownerSlot.write(transaction, {
      uid,
      pseudonym,
      signedInAs,
      hasLapsed: false,
      isTrialReported,
    });
  });
  await keyring.update({ ...SIGNED_OUT, session: { uid, token, pseudonym } });
  return 'signedIn';
}

/** Finishes a guest's sign-in that reached the server, if its answer never came back. */
export async function resumeSignIn(device: Device): Promise<Session | null> {
  const { newToken: token } = await device.keyring.read();
  if (token === null) return null;

  try {
    const result = { ...(await send(device.http, signedInContract, undefined, token)), token };
    await adoptAccount(device, result);
    return result;
  } catch (error) {
    if (isRefusal(error, 'unauthenticated')) return null;
    if (isRefusal(error, 'account_deleted')) await wipePhone(device);
    throw error;
  }
}
