import { z } from 'zod';
import {
  answersSchema,
  MAX_MESSAGE_LENGTH,
  MAX_REPLY_LENGTH,
  offerSchema,
  REPLY_KINDS,
} from '#core/coach/conversation.ts';
import { factsSchema } from '#core/coach/facts.ts';
import { preferencesSchema } from '#core/plan/preferences.ts';
import { wishesSchema } from '#core/plan/wishes.ts';
import { workoutSchema } from '#core/plan/workout.ts';
import { daySchema } from '#core/time/day.ts';
import { trainingHistorySchema } from '#core/training/history.ts';

export const MAX_THREAD_LENGTH = 12;

const threadMessageSchema = z.object({
  role: z.enum(['user', 'coach']),
  text: z.string().max(MAX_REPLY_LENGTH),
  kind: z.enum(REPLY_KINDS).nullable(),
  understood: wishesSchema.nullable(),
});
export type ThreadMessage = z.infer<typeof threadMessageSchema>;

/** Carries everything that a reply depends on, so that a reply never waits for sync. */
export const coachRequestSchema = z.object({
  /** Null when the app itself asks for today's plan, as after onboarding or a check-in. */
  text: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH).nullable(),
  today: daySchema,
  preferences: preferencesSchema,
  history: trainingHistorySchema,
  facts: factsSchema,
  /** Today's latest messages, oldest first, without this one. */
  thread: z.array(threadMessageSchema).max(MAX_THREAD_LENGTH),
  /** The plan on the table, which a follow-up such as "shorter" changes. */
  current: z
    .object({
      workout: workoutSchema,
      wishes: wishesSchema,
      reason: z.string().max(MAX_REPLY_LENGTH),
    })
    .nullable(),
  /** True after a safety reply today: every way to a plan then starts with the check question. */
  safetyHold: z.boolean(),
});
export type CoachRequest = z.infer<typeof coachRequestSchema>;

export const coachReplySchema = z.object({
  kind: z.enum(REPLY_KINDS),
  reply: z.string().min(1).max(MAX_REPLY_LENGTH),
  /** After a follow-up, it holds the earlier wishes too. */
  understood: wishesSchema,
  plan: workoutSchema.nullable(),
  answers: answersSchema,
  offer: offerSchema.nullable(),
});
export type CoachReply = z.infer<typeof coachReplySchema>;
