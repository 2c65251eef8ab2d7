import { z } from 'zod';
import { STRENGTH_GROUPS } from '#core/catalog/groups.ts';
import {
  difficultySchema,
  exerciseIdSchema,
  loadKgSchema,
  MAX_ITEMS,
  stageSchema,
} from '#core/plan/workout.ts';
import { checkIn } from '#core/records/kinds/checkIn.ts';
import { RATINGS } from '#core/records/kinds/feedback.ts';
import { stepDay } from '#core/records/kinds/stepDay.ts';
import { daySchema, WEEKDAYS, weekdaySchema } from '#core/time/day.ts';

/** Check-ins, steps and injections go back this far, today included. */
export const RECENT_DAYS = 7;
export const RECENT_WORKOUT_DAYS = 14;
export const MAX_RECENT_WORKOUTS = 40;
export const MAX_MOVE_RECORDS = 120;

const ratingSchema = z.enum(RATINGS).nullable();

const doneWorkoutSchema = z.object({
  date: daySchema,
  /** The minutes really done. */
  minutes: z.int().nonnegative(),
  rating: ratingSchema,
  /** Empty for a workout without strength work. */
  groups: z.array(z.enum(STRENGTH_GROUPS)).max(STRENGTH_GROUPS.length),
  /** The main moves really done. */
  exerciseIds: z.array(exerciseIdSchema).max(MAX_ITEMS),
});
export type DoneWorkout = z.infer<typeof doneWorkoutSchema>;

/** The last time that a strength move was done in a workout that had not been made lighter. */
const moveRecordSchema = z.object({
  exerciseId: exerciseIdSchema,
  date: daySchema,
  difficulty: difficultySchema,
  /** Reps or seconds, as the move is measured. */
  amount: z.int().positive(),
  loadKg: loadKgSchema.optional(),
  /** Null when the workout went unrated, or when sets of this move were skipped. */
  rating: ratingSchema,
  /** The time before had the same amount and load. */
  repeated: z.boolean(),
});
export type MoveRecord = z.infer<typeof moveRecordSchema>;

/** What the coach knows of a member's training. Its size does not grow. Lists run oldest first. */
export const trainingHistorySchema = z.object({
  checkIns: z.array(checkIn.schema).max(RECENT_DAYS),
  steps: z.array(stepDay.schema.omit({ source: true })).max(RECENT_DAYS),
  injectionDays: z.array(daySchema).max(RECENT_DAYS),
  workouts: z.array(doneWorkoutSchema).max(MAX_RECENT_WORKOUTS),
  /** However long ago. */
  lastWorkoutOn: daySchema.nullable(),
  /** Null before the first rating. */
  stage: stageSchema.nullable(),
  moves: z.array(moveRecordSchema).max(MAX_MOVE_RECORDS),
  /** The weekdays on which check-ins have kept coming in low, marked or not. */
  learnedLowDays: z.array(weekdaySchema).max(WEEKDAYS.length),
});
export type TrainingHistory = z.infer<typeof trainingHistorySchema>;

export const NO_HISTORY: TrainingHistory = {
  checkIns: [],
  steps: [],
  injectionDays: [],
  workouts: [],
  lastWorkoutOn: null,
  stage: null,
  moves: [],
  learnedLowDays: [],
};
