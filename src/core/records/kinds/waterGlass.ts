import { z } from 'zod';
import { daySchema, instantSchema } from '#core/time/day.ts';
import { defineKind } from '../defineKind.ts';

export const MAX_GLASSES_A_DAY = 50;

/** One record per glass, so that glasses logged on two phones add up. */
export const waterGlass = defineKind({
  schema: z.object({ date: daySchema, createdAt: instantSchema }),
  dayOf: ({ date }) => date,
  orderOf: ({ createdAt }) => createdAt,
});
