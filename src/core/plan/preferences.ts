import { z } from 'zod';
import { GEAR } from '#core/catalog/exercise.ts';
import {
  CLEARANCE_REASONS,
  limitsSchema,
  moveNamesSchema,
  NO_LIMITS,
} from '#core/limits/limits.ts';
import { WEEKDAYS, weekdaySchema } from '#core/time/day.ts';
import { loadKgSchema, minutesSchema } from './workout.ts';

export const SESSION_LENGTHS = [10, 20, 30] as const;
export const ACTIVITY_LEVELS = ['new', 'some', 'regular'] as const;
export const MAX_DUMBBELLS = 30;

const weekdaysSchema = z.array(weekdaySchema).max(WEEKDAYS.length);

/** The part of the profile that shapes plans. */
export const preferencesSchema = z.object({
  sessionMinutes: minutesSchema,
  activityLevel: z.enum(ACTIVITY_LEVELS),
  limits: limitsSchema,
  /** What the member has confirmed that a clinician cleared them to exercise with. */
  clearedFor: z.array(z.enum(CLEARANCE_REASONS)).max(CLEARANCE_REASONS.length),
  gear: z.array(z.enum(GEAR)).max(GEAR.length),
  /** May be empty for someone who owns dumbbells and has not said which. */
  dumbbellsKg: z.array(loadKgSchema).max(MAX_DUMBBELLS),
  /** "Don't show this move again", and lasting wishes such as "I never want planks". */
  hiddenMoves: moveNamesSchema,
  lowDays: weekdaysSchema,
  busyDays: weekdaysSchema,
  weeklyWorkoutGoal: z.int().min(1).max(WEEKDAYS.length),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  sessionMinutes: 10,
  activityLevel: 'new',
  limits: NO_LIMITS,
  clearedFor: [],
  gear: [],
  dumbbellsKg: [],
  hiddenMoves: [],
  lowDays: [],
  busyDays: [],
  weeklyWorkoutGoal: 3,
};

export function awaitsClearance({ limits, clearedFor }: Preferences): boolean {
  return limits.needsClearance.some((reason) => !clearedFor.includes(reason));
}
