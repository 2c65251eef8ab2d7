import { z } from 'zod';
import { MAX_REPLY_LENGTH } from '#core/coach/conversation.ts';
import { wishesSchema } from '#core/plan/wishes.ts';
import { MAX_ITEMS, MAX_ROUNDS, planItemSchema, workoutSchema } from '#core/plan/workout.ts';
import { daySchema, instantSchema } from '#core/time/day.ts';
import { defineKind } from '../defineKind.ts';

const PLAN_SOURCES = ['onboarding', 'chat', 'extra'] as const;

/** In rank order: a plan only moves forward, so repeating one makes a new plan. */
export const PLAN_STATUSES = [
  'proposed',
  'approved',
  'discarded',
  'in_progress',
  'abandoned',
  'completed',
] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

/** What was really done, skips left out. */
export const completionSchema = z.object({
  completedAt: instantSchema,
  date: daySchema,
  secondsDone: z.int().nonnegative(),
  moves: z
    .array(planItemSchema.extend({ sets: z.int().min(1).max(MAX_ROUNDS) }))
    .max(MAX_ITEMS * MAX_ROUNDS),
});
export type Completion = z.infer<typeof completionSchema>;

export const plan = defineKind({
  schema: z.object({
    source: z.enum(PLAN_SOURCES),
    status: z.enum(PLAN_STATUSES),
    workout: workoutSchema,
    /** What was asked of this plan. Swaps and lighter versions keep to it. */
    wishes: wishesSchema,
    /** Why the coach proposed it. */
    reason: z.string().max(MAX_REPLY_LENGTH),
    date: daySchema,
    createdAt: instantSchema,
    completion: completionSchema.nullable(),
  }),
  defaults: { source: 'chat', wishes: {}, completion: null },
  dayOf: ({ completion, date }) => completion?.date ?? date,
  orderOf: ({ completion, createdAt }) => completion?.completedAt ?? createdAt,
  facetOf: ({ status }) => status,
  ranks: { status: PLAN_STATUSES },
});
