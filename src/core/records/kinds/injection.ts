import { z } from 'zod';
import { clockTimeSchema, daySchema, instantSchema } from '#core/time/day.ts';
import { defineKind, noteSchema } from '../defineKind.ts';

export const INJECTION_SITES = ['abdomen', 'thigh', 'arm'] as const;
export const INJECTION_SIDES = ['left', 'right'] as const;
export const MAX_DOSE_LENGTH = 60;

export const injection = defineKind({
  schema: z.object({
    /** The date and time are the member's own at that moment, which travel never rewrites. */
    taken: z.object({ at: instantSchema, date: daySchema, time: clockTimeSchema.nullable() }),
    /** Null only where an imported file named no site. */
    site: z.enum(INJECTION_SITES).nullable(),
    side: z.enum(INJECTION_SIDES).nullable(),
    dose: z.string().max(MAX_DOSE_LENGTH).nullable(),
    note: noteSchema,
    createdAt: instantSchema,
  }),
  defaults: { site: null, side: null },
  dayOf: ({ taken }) => taken.date,
  orderOf: ({ taken }) => taken.at,
});
