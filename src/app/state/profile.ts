import { atom } from 'jotai';
import { readProfile, readSchedule, saveProfile } from '#app/data/profile.ts';
import { DEFAULT_PROFILE, isOnboarded, type Profile } from '#core/records/kinds/profile.ts';
import { liveAtom } from './liveAtom.ts';
import { memberAtom, wipeCountAtom } from './memberAtom.ts';
import { useRecords } from './services.ts';
import { useAction } from './useAction.ts';

const storedProfileAtom = liveAtom(['profile'], readProfile);

/** Screens mount only once this is true, so they never see the default profile by mistake. */
export const isProfileLoadedAtom = atom(
  // After a wipe the default profile is the right one.
  (get) => get(storedProfileAtom) !== undefined || get(wipeCountAtom) > 0,
);

export const profileAtom = atom((get) => get(storedProfileAtom) ?? DEFAULT_PROFILE);

export const isOnboardedAtom = atom((get) => isOnboarded(get(profileAtom)));

export const scheduleAtom = liveAtom(['injectionSchedule'], readSchedule);

/** True when onboarding was finished in this run of the app, which then opens on the coach. */
export const isNewcomerAtom = memberAtom(false);

export function useSaveProfile(): (changes: Partial<Profile>) => void {
  const records = useRecords();
  const save = (changes: Partial<Profile>) => saveProfile(records, changes);
  return useAction(save, { allowsRepeats: true }).run;
}
