import { z } from 'zod';
import {
  answersSchema,
  MAX_REPLY_LENGTH,
  offerSchema,
  REPLY_KINDS,
} from '#core/coach/conversation.ts';
import { wishesSchema } from '#core/plan/wishes.ts';
import { daySchema, instantSchema } from '#core/time/day.ts';
import { defineKind, recordIdSchema } from '../defineKind.ts';

export const chatMessage = defineKind({
  schema: z.object({
    role: z.enum(['user', 'coach']),
    text: z.string().max(MAX_REPLY_LENGTH),
    /** Null on the member's own messages, as are the other parts of a reply. */
    kind: z.enum(REPLY_KINDS).nullable(),
    planId: recordIdSchema.nullable(),
    understood: wishesSchema.nullable(),
    answers: answersSchema,
    offer: offerSchema.nullable(),
    date: daySchema,
    createdAt: instantSchema,
  }),
  defaults: { kind: null, planId: null, understood: null, answers: [], offer: null },
  // Filed by the UTC day, so that flying west cannot shuffle the thread.
  dayOf: ({ createdAt }) => createdAt.slice(0, 10),
  orderOf: ({ createdAt }) => createdAt,
});
