import { ONLY_ID } from '#core/records/defineKind.ts';
import { type InjectionSchedule, NO_SCHEDULE } from '#core/records/kinds/injectionSchedule.ts';
import { DEFAULT_PROFILE, type Profile } from '#core/records/kinds/profile.ts';
import type { Records } from './store/records.ts';

export async function readProfile(records: Records): Promise<Profile> {
  return (await records.get('profile', ONLY_ID)) ?? DEFAULT_PROFILE;
}

export function saveProfile(records: Records, changes: Partial<Profile>): Promise<void> {
  return records.put('profile', ONLY_ID, changes);
}

export async function readSchedule(records: Records): Promise<InjectionSchedule> {
  return (await records.get('injectionSchedule', ONLY_ID)) ?? NO_SCHEDULE;
}

export function saveSchedule(records: Records, changes: Partial<InjectionSchedule>): Promise<void> {
  return records.put('injectionSchedule', ONLY_ID, changes);
}
