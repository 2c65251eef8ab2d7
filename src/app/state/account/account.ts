import { atom, useAtomValue } from 'jotai';
import {
  guestLimitationsSlot,
  type Limitations,
  type SignInOutcome,
} from '#app/data/account/adoptAccount.ts';
import { deleteData, type DeletionOutcome, signOut } from '#app/data/account/leave.ts';
import { ownerSlot } from '#app/data/account/owner.ts';
import { signIn, type SignInContract } from '#app/data/account/signIn.ts';
import { saveProfile } from '#app/data/profile.ts';
import { slotAtom } from '#app/state/liveAtom.ts';
import type { BodyOf } from '#core/api/contract.ts';
import { deviceAtom } from './backend.ts';

/** Undefined while first loading, and null until the phone has registered. */
export const accountAtom = slotAtom(ownerSlot);

export const isSignedInAtom = atom((get) => Boolean(get(accountAtom)?.signedInAs));

/** Set after a sign-in that replaced this phone's limitations with different ones of the account's. */
export const guestLimitationsAtom = slotAtom(guestLimitationsSlot);

export interface AccountActions {
  /** Throws `ApiError`, and then the phone stays as it was. */
  signIn: <C extends SignInContract>(contract: C, body: BodyOf<C>) => Promise<SignInOutcome>;
  /** Answers `guestLimitationsAtom`. Null keeps the account's. */
  settleLimitations: (chosen: Limitations | null) => Promise<void>;
  /** Wipes the phone, so warn first if anything is unsent. */
  signOut: () => Promise<void>;
  deleteData: () => Promise<DeletionOutcome>;
}

export const accountActionsAtom = atom((get): AccountActions => {
  const device = get(deviceAtom);
  return {
    signIn: (contract, body) => signIn(device, contract, body),
    async settleLimitations(chosen) {
      if (chosen) await saveProfile(device.records, chosen);
      await guestLimitationsSlot.write(device.database, null);
    },
    signOut: () => signOut(device),
    deleteData: () => deleteData(device),
  };
});

export function useAccountActions(): AccountActions {
  return useAtomValue(accountActionsAtom);
}
