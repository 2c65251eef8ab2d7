import { z } from 'zod';
import { energySchema } from '#core/plan/wishes.ts';
import { minutesSchema } from '#core/plan/workout.ts';
import { daySchema } from '#core/time/day.ts';
import { defineKind } from '../defineKind.ts';

/** Its id is its date. */
export const checkIn = defineKind({
  schema: z.object({ date: daySchema, energy: energySchema, minutesAvailable: minutesSchema }),
  dayOf: ({ date }) => date,
});
