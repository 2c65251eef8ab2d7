import type { Control } from 'react-hook-form';
import type { WeeklySlot } from '#core/records/kinds/injectionSchedule.ts';
import type { Profile } from '#core/records/kinds/profile.ts';
import { STEP_GOAL } from '#core/records/kinds/stepDay.ts';
import { type AmountDraft, readAmount } from '#core/units/readAmount.ts';
import { readCount, type Reading } from '#core/units/readNumber.ts';
import { HEIGHT_UNIT_OF } from '#core/units/units.ts';
import { copy } from './copy.ts';

/** The answers as onboarding and Settings hold them while they are being typed. */
export interface ProfileDraft extends Omit<Profile, 'goalWeightKg' | 'heightCm' | 'stepGoal'> {
  goalWeightKg: AmountDraft;
  heightCm: AmountDraft;
  stepGoal: string;
  /** Asked in onboarding only, and stored as records of their own. */
  firstEntries: { weightKg: AmountDraft; slot: WeeklySlot | null };
}

export interface ProfileFieldsProps {
  control: Control<ProfileDraft>;
}

export function readStepGoal(text: string): Reading {
  return readCount(text, STEP_GOAL, copy.stepGoalRange);
}

export function draftOf(profile: Profile): ProfileDraft {
  return {
    ...profile,
    stepGoal: String(profile.stepGoal),
    firstEntries: { weightKg: null, slot: null },
  };
}

/** For a draft whose fields have passed their checks. */
export function profileOf({ firstEntries, ...draft }: ProfileDraft): Partial<Profile> {
  return {
    ...draft,
    goalWeightKg: readAmount(draft.goalWeightKg, 'weight', draft.weightUnit).value ?? null,
    heightCm: readAmount(draft.heightCm, 'height', HEIGHT_UNIT_OF[draft.units]).value ?? null,
    stepGoal: readStepGoal(draft.stepGoal).value,
    limitations: draft.limitations.trim(),
    dumbbellsKg: draft.gear.includes('dumbbells') ? draft.dumbbellsKg : [],
    // A clearance ends with its reason, so that a later operation or pregnancy asks again.
    clearedFor: draft.clearedFor.filter((reason) => draft.limits.needsClearance.includes(reason)),
  };
}
