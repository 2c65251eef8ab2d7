import { z } from 'zod';
import { exerciseIdSchema, loadKgSchema } from '#core/plan/workout.ts';
import { chairStand } from '#core/records/kinds/chairStand.ts';
import { INJECTION_SIDES, INJECTION_SITES } from '#core/records/kinds/injection.ts';
import { weeklySlotSchema } from '#core/records/kinds/injectionSchedule.ts';
import { DEFAULT_PROFILE } from '#core/records/kinds/profile.ts';
import { stepGoalSchema } from '#core/records/kinds/stepDay.ts';
import { daySchema } from '#core/time/day.ts';
import { WEIGHT_UNITS, weightKgSchema } from '#core/units/units.ts';

const count = z.int().nonnegative();
const weighInSchema = z.object({ date: daySchema, kg: weightKgSchema });
const chairStandSchema = chairStand.schema.pick({ date: true, count: true });
const effortSchema = z.object({
  date: daySchema,
  amount: z.int().positive(),
  loadKg: loadKgSchema.optional(),
});

export const MAX_GAINS = 2;

/** What the coach needs, beyond training history, to answer questions about the member's records. */
export const factsSchema = z.object({
  streakDays: count,
  stepGoal: stepGoalSchema,
  weightUnit: z.enum(WEIGHT_UNITS),
  goalWeightKg: weightKgSchema.nullable(),
  weighIns: z.object({ first: weighInSchema, latest: weighInSchema }).nullable(),
  glassesToday: count,
  waterGoalGlasses: count.nullable(),
  lastInjection: z
    .object({
      date: daySchema,
      site: z.enum(INJECTION_SITES).nullable(),
      side: z.enum(INJECTION_SIDES).nullable(),
    })
    .nullable(),
  injectionSlot: weeklySlotSchema.nullable(),
  /** The most practised moves whose sets have grown over the latest workouts. */
  gains: z
    .array(z.object({ exerciseId: exerciseIdSchema, first: effortSchema, latest: effortSchema }))
    .max(MAX_GAINS),
  chairStands: z.object({ first: chairStandSchema, latest: chairStandSchema }).nullable(),
});
export type Facts = z.infer<typeof factsSchema>;

export const NO_FACTS: Facts = {
  streakDays: 0,
  stepGoal: DEFAULT_PROFILE.stepGoal,
  weightUnit: DEFAULT_PROFILE.weightUnit,
  goalWeightKg: null,
  weighIns: null,
  glassesToday: 0,
  waterGoalGlasses: null,
  lastInjection: null,
  injectionSlot: null,
  gains: [],
  chairStands: null,
};
