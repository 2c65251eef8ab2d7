import type { z } from 'zod';
import { call } from '#app/data/api/createApi.ts';
import type { Transaction } from '#app/data/store/database.ts';
import { defineSlot } from '#app/data/store/deviceState.ts';
import { createRecordReader } from '#app/data/store/recordReader.ts';
import { readRows, writeRows } from '#app/data/store/recordRows.ts';
import { startSyncAfresh } from '#app/data/sync/position.ts';
import type { SignInResult, signInResultSchema } from '#core/api/account.ts';
import type { BodyOf, Contract } from '#core/api/contract.ts';
import { ONLY_ID } from '#core/records/defineKind.ts';
import { profile } from '#core/records/kinds/profile.ts';
import { keyText, type StampedRecord } from '#core/records/stamped.ts';
import { isSameValue } from '#core/sameValue.ts';
import { isBlank, mergeGuestRecord } from '#core/sync/merge.ts';
import type { Device } from './device.ts';
import { SIGNED_OUT } from './keyring.ts';
import { type Owner, ownerSlot } from './owner.ts';

export type SignInContract = Contract<z.ZodType, typeof signInResultSchema, 'signIn'>;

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
  if (wereReplaced && !isBlank(guestsLimitations))
    await guestLimitationsSlot.write(transaction, guestsLimitations);
}

/** The same address under a new uid is the same member, on a server restored from before they joined. */
function isSomeoneElse(owner: Owner | null, { uid, signedInAs }: SignInResult): boolean {
  if (!owner?.signedInAs || owner.uid === uid) return false;
  return signedInAs.email === null || !isSameValue(signedInAs, owner.signedInAs);
}

async function adopt({ database, keyring }: Device, result: SignInResult): Promise<SignInOutcome> {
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

/** Makes the call that completes a sign-in, and takes on the account that it gives. */
export function signIn<C extends SignInContract>(
  device: Device,
  contract: C,
  body: BodyOf<C>,
): Promise<SignInOutcome> {
  return device.inTurn(async () => {
    const holdingTheTurn: Device = { ...device, inTurn: (work) => work() };
    return adopt(device, await call<SignInContract>(holdingTheTurn, contract, body));
  });
}
