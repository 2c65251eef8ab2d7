import { z } from 'zod';
import { daySchema, instantSchema } from '#core/time/day.ts';
import { LENGTH_UNITS, MEASUREMENT_CM } from '#core/units/units.ts';
import { defineKind } from '../defineKind.ts';

export const MEASUREMENT_KINDS = ['waist', 'hips', 'chest', 'thigh', 'arm'] as const;
export type MeasurementKind = (typeof MEASUREMENT_KINDS)[number];

export const measurement = defineKind({
  schema: z.object({
    date: daySchema,
    kind: z.enum(MEASUREMENT_KINDS),
    cm: z.number().min(MEASUREMENT_CM.min).max(MEASUREMENT_CM.max),
    typedIn: z.enum(LENGTH_UNITS).optional(),
    createdAt: instantSchema,
  }),
  dayOf: ({ date }) => date,
  orderOf: ({ createdAt }) => createdAt,
  facetOf: ({ kind }) => kind,
});
