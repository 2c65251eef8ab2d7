import { coachReplySchema, coachRequestSchema } from './coach.ts';
import { defineContract } from './contract.ts';

export const coachReplyContract = defineContract({
  method: 'POST',
  path: '/v1/coach/replies',
  summary: 'Ask the coach. Needs the trial or Pro, except for the safety reply',
  audience: 'member',
  body: coachRequestSchema,
  response: coachReplySchema,
});
