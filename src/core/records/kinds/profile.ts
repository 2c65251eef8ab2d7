import { z } from 'zod';
import { MAX_LIMITATIONS_LENGTH } from '#core/limits/limits.ts';
import { DEFAULT_PREFERENCES, preferencesSchema } from '#core/plan/preferences.ts';
import { instantSchema } from '#core/time/day.ts';
import { HEIGHT_CM, UNIT_SYSTEMS, WEIGHT_UNITS, weightKgSchema } from '#core/units/units.ts';
import { defineKind } from '../defineKind.ts';
import { stepGoalSchema } from './stepDay.ts';

export const WATER_GOAL_GLASSES = { min: 4, max: 16 } as const;

/** The account id and the trial's start are the server's to set, so they are not synced fields. */
const schema = preferencesSchema.extend({
  units: z.enum(UNIT_SYSTEMS),
  weightUnit: z.enum(WEIGHT_UNITS),
  heightCm: z.number().min(HEIGHT_CM.min).max(HEIGHT_CM.max).nullable(),
  goalWeightKg: weightKgSchema.nullable(),
  stepGoal: stepGoalSchema,
  waterGoalGlasses: z.int().min(WATER_GOAL_GLASSES.min).max(WATER_GOAL_GLASSES.max).nullable(),
  limitations: z.string().max(MAX_LIMITATIONS_LENGTH),
  disclaimerAcceptedAt: instantSchema.nullable(),
  /** Null until onboarding is finished. */
  createdAt: instantSchema.nullable(),
});
export type Profile = z.infer<typeof schema>;

export const DEFAULT_PROFILE: Profile = {
  ...DEFAULT_PREFERENCES,
  units: 'metric',
  weightUnit: 'kg',
  heightCm: null,
  goalWeightKg: null,
  stepGoal: 6000,
  waterGoalGlasses: null,
  limitations: '',
  disclaimerAcceptedAt: null,
  createdAt: null,
};

export function isOnboarded({ createdAt }: Profile): boolean {
  return createdAt !== null;
}

export const profile = defineKind({ schema, defaults: DEFAULT_PROFILE });
