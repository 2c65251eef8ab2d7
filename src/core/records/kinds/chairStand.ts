import { z } from 'zod';
import { daySchema, instantSchema } from '#core/time/day.ts';
import { defineKind } from '../defineKind.ts';

export const CHAIR_STANDS = { min: 0, max: 60 } as const;

/** How many times the member rose from a chair in 30 seconds. */
export const chairStand = defineKind({
  schema: z.object({
    date: daySchema,
    count: z.int().min(CHAIR_STANDS.min).max(CHAIR_STANDS.max),
    createdAt: instantSchema,
  }),
  dayOf: ({ date }) => date,
  orderOf: ({ createdAt }) => createdAt,
});
