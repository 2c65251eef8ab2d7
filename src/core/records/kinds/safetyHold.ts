import { z } from 'zod';
import { daySchema } from '#core/time/day.ts';
import { defineKind } from '../defineKind.ts';

/** Marks a day on which the safety reply was shown. Its id is its date. */
export const safetyHold = defineKind({
  schema: z.object({ date: daySchema }),
  dayOf: ({ date }) => date,
});
