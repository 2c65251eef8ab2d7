import type { CoachReply } from '#core/api/coach.ts';
import type { ReplyKind } from './conversation.ts';

export function replyOf(
  kind: ReplyKind,
  reply: string,
  rest: Partial<CoachReply> = {},
): CoachReply {
  return { kind, reply, understood: {}, plan: null, answers: [], offer: null, ...rest };
}
