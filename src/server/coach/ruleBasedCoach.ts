import type { CoachReply, CoachRequest } from '#core/api/coach.ts';
import { safetyReplyTo } from '#core/safety/warningSigns.ts';
import type { Coach } from '#server/ports/Coach.ts';
import { planWorkout } from './programming/planWorkout.ts';

function replyTo({ text, today, preferences, history }: CoachRequest): CoachReply {
  const blank = { understood: {}, plan: null, answers: [], offer: null };
  const safetyReply = safetyReplyTo(text ?? '');
  if (safetyReply !== null) return { ...blank, kind: 'safety', reply: safetyReply };

  const planned = planWorkout({ today, preferences, history, wishes: {}, current: null });
  if (planned === null) return { ...blank, kind: 'talk', reply: 'Too few moves fit your limits.' };
  return { ...blank, kind: 'plan', reply: planned.reason, plan: planned.workout };
}

export function ruleBasedCoach(): Coach {
  return { reply: (request) => Promise.resolve(replyTo(request)) };
}
