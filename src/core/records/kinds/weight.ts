import { z } from 'zod';
import { clockTimeSchema, daySchema, instantSchema } from '#core/time/day.ts';
import { WEIGHT_UNITS, weightKgSchema } from '#core/units/units.ts';
import { defineKind } from '../defineKind.ts';

export const weight = defineKind({
  schema: z.object({
    date: daySchema,
    time: clockTimeSchema.nullable(),
    /** Never rounded, so that pounds and stones come back as they were typed. */
    kg: weightKgSchema,
    typedIn: z.enum(WEIGHT_UNITS).optional(),
    createdAt: instantSchema,
  }),
  dayOf: ({ date }) => date,
  orderOf: ({ time, createdAt }) => `${time ?? '00:00'} ${createdAt}`,
});
