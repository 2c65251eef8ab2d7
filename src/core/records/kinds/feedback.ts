import { z } from 'zod';
import { exerciseIdSchema, loadKgSchema } from '#core/plan/workout.ts';
import { daySchema, instantSchema } from '#core/time/day.ts';
import { defineKind, noteSchema } from '../defineKind.ts';

export const RATINGS = ['easy', 'right', 'hard'] as const;
export type Rating = (typeof RATINGS)[number];

/** Its id is its plan's id. */
export const feedback = defineKind({
  schema: z.object({
    rating: z.enum(RATINGS),
    note: noteSchema,
    /** The dumbbell really used, by exercise id. */
    loadsKg: z.record(exerciseIdSchema, loadKgSchema),
    date: daySchema,
    createdAt: instantSchema,
  }),
  dayOf: ({ date }) => date,
  orderOf: ({ createdAt }) => createdAt,
});
