import { readProfile } from '#app/data/profile.ts';
import type { Change } from '#app/data/store/applyChanges.ts';
import type { Records } from '#app/data/store/records.ts';
import type { Incoming } from '#core/import/incoming.ts';
import { hasLimitations, restorableProfile } from '#core/import/settings.ts';
import { ONLY_ID } from '#core/records/defineKind.ts';
import { definitionOf } from '#core/records/kinds.ts';
import { isSameValue } from '#core/sameValue.ts';

export interface SettingsPlan {
  /** Empty when the file has no settings, or the same ones as this phone. */
  changes: Change[];
  /** The export is from before this profile began, so its settings are the ones that were lost. */
  isFromAnotherStart: boolean;
  keepsLimitations: boolean;
}

/** Settings are the kinds with one record, which an import replaces rather than adds to. */
export async function planSettings(
  records: Records,
  offered: readonly Incoming[],
): Promise<SettingsPlan> {
  const profile = await readProfile(records);
  const changes: Change[] = [];
  let isFromAnotherStart = false;

  for (const { kind, value } of offered.filter(({ kind }) => !definitionOf(kind).dayOf)) {
    if (kind === 'profile') isFromAnotherStart = value.createdAt !== profile.createdAt;
    // An export with no schedule has none to restore, and must not switch reminders off.
    if (kind === 'injectionSchedule' && value.slot === null) continue;

    const values = kind === 'profile' ? restorableProfile(value, profile) : value;
    const stored = await records.get(kind, ONLY_ID);
    const isSame = isSameValue({ ...stored, ...values }, stored);
    if (!isSame) changes.push({ kind, id: ONLY_ID, values } as Change);
  }
  return { changes, isFromAnotherStart, keepsLimitations: hasLimitations(profile) };
}
