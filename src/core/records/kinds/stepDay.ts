import { z } from 'zod';
import { daySchema } from '#core/time/day.ts';
import { defineKind } from '../defineKind.ts';

export const STEPS = { min: 0, max: 100_000 } as const;
export const STEP_GOAL = { min: 100, max: STEPS.max } as const;

export const stepGoalSchema = z.int().min(STEP_GOAL.min).max(STEP_GOAL.max);

/** One reading of a day. Each phone keeps its own, and readings are never added together. */
export const stepDay = defineKind({
  schema: z.object({
    date: daySchema,
    steps: z.int().min(STEPS.min).max(STEPS.max),
    source: z.enum(['health', 'manual']),
    /** The goal that applied on that day. */
    goal: stepGoalSchema,
  }),
  dayOf: ({ date }) => date,
});
