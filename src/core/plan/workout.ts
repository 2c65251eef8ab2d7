import { z } from 'zod';
import { LEVELS } from '#core/catalog/exercise.ts';

export const MIN_MINUTES = 3;
export const MAX_MINUTES = 60;
export const MIN_ROUNDS = 1;
export const MAX_ROUNDS = 5;
export const MIN_ITEMS = 3;
export const MAX_ITEMS = 40;
export const MAX_LOAD_KG = 100;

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

/** What a plan asks for. The main items repeat each round; the others are done once. */
export const workoutSchema = z.object({
  rounds: z.int().min(MIN_ROUNDS).max(MAX_ROUNDS),
  difficulty: z.literal(LEVELS),
  totalMinutes: z.int().positive(),
  items: z.array(planItemSchema).max(MAX_ITEMS),
});
export type Workout = z.infer<typeof workoutSchema>;
