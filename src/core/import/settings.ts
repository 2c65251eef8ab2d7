import { NO_LIMITS } from '#core/limits/limits.ts';
import type { Profile } from '#core/records/kinds/profile.ts';
import { isSameValue } from '#core/sameValue.ts';

export function hasLimitations({ limitations, limits }: Profile): boolean {
  return limitations !== '' || !isSameValue(limits, NO_LIMITS);
}

/**
 * What an export may change in a profile. Never when it began, since the trial is counted from that,
 * and never limitations that the member has given here: older ones could allow an unsafe plan.
 */
export function restorableProfile(exported: Profile, current: Profile): Partial<Profile> {
  const { createdAt, disclaimerAcceptedAt, ...settings } = exported;
  const { limitations, limits, clearedFor, ...otherSettings } = settings;
  return hasLimitations(current) ? otherSettings : settings;
}
