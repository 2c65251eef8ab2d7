import { z } from 'zod';
import { type Level, LEVELS } from '#core/catalog/exercise.ts';
import { instantSchema } from '#core/time/day.ts';

export const MIN_MINUTES = 3;
export const MAX_MINUTES = 60;
export const MIN_ROUNDS = 1;
export const MAX_ROUNDS = 5;
export const MIN_ITEMS = 3;
export const MAX_ITEMS = 40;
export const MAX_LOAD_KG = 100;
export const MAX_REST_SECONDS = 180;

export const minutesSchema = z.int().min(MIN_MINUTES).max(MAX_MINUTES);
export const exerciseIdSchema = z.string().max(60);
/** The weight of one dumbbell. */
export const loadKgSchema = z.number().positive().max(MAX_LOAD_KG);

export const PHASES = ['warmup', 'main', 'cooldown'] as const;
export type Phase = (typeof PHASES)[number];

/** Reps and seconds are per side for a move that is done on each side. */
export const planItemSchema = z.object({
  exerciseId: exerciseIdSchema,
  phase: z.enum(PHASES),
  reps: z.int().min(1).max(100).optional(),
  seconds: z.int().min(5).max(600).optional(),
  loadKg: loadKgSchema.optional(),
});
export type PlanItem = z.infer<typeof planItemSchema>;

const roundsSchema = z.int().min(MIN_ROUNDS).max(MAX_ROUNDS);
export const difficultySchema = z.literal(LEVELS);

/** Where all of a member's ratings, up to `ratedAt`, have brought them. */
export const stageSchema = z.object({
  difficulty: difficultySchema,
  /** Above 1 once Strong has been too easy. */
  minRounds: roundsSchema,
  /** "Too easy" ratings in a row count up from zero, and "too hard" ones count down. */
  run: z.int(),
  /** Full strength workouts at this difficulty since one was too hard. */
  steadyWorkouts: z.int().nonnegative(),
  /** What the last rating brought about. */
  change: z.enum(['raised', 'outgrown', 'roundAdded', 'lowered', 'atGentlest']).nullable(),
  ratedAt: instantSchema.nullable(),
});
export type Stage = z.infer<typeof stageSchema>;

/** What a plan asks for. The main items repeat each round; the others are done once. */
export const workoutSchema = z.object({
  rounds: roundsSchema,
  difficulty: difficultySchema,
  totalMinutes: z.int().positive(),
  items: z.array(planItemSchema).max(MAX_ITEMS),
  /** Between one main move and the next. */
  restSeconds: z.int().min(5).max(MAX_REST_SECONDS).optional(),
  /** Lighter than the member's usual, so later plans do not build on its reps and loads. */
  eased: z.boolean().optional(),
  /** The member's stage when this was planned. It saves reading older ratings again. */
  stage: stageSchema.optional(),
});
export type Workout = z.infer<typeof workoutSchema>;

export function levelBelow(level: Level): Level {
  return level === 3 ? 2 : 1;
}

export function levelAbove(level: Level): Level {
  return level === 1 ? 2 : 3;
}
