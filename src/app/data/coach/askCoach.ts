import { ApiError } from '#app/data/api/ApiError.ts';
import type { Api } from '#app/data/api/createApi.ts';
import type { Records } from '#app/data/store/records.ts';
import type { CoachReply } from '#core/api/coach.ts';
import { coachReplyContract } from '#core/api/coachReply.ts';
import { replyOf } from '#core/coach/replyOf.ts';
import type { Preferences } from '#core/plan/preferences.ts';
import { starterWorkout } from '#core/plan/starter.ts';
import { validateWorkout } from '#core/plan/validate.ts';
import type { Day } from '#core/time/day.ts';
import { readCoachRequest } from './coachRequest.ts';

export type CoachProblem = 'offline' | 'busy' | 'unusable' | 'locked';

export type CoachOutcome =
  { reply: CoachReply; problem?: never } | { reply?: never; problem: CoachProblem };

function problemOf({ reason, code }: ApiError): CoachProblem {
  if (reason === 'offline' || reason === 'busy') return reason;
  return code === 'pro_required' ? 'locked' : 'unusable';
}

/** The server's catalog may be newer than this app's, so its plan is checked against ours. */
function checked(reply: CoachReply): CoachOutcome {
  if (reply.kind !== 'plan') return { reply: { ...reply, plan: null } };
  const plan = reply.plan && validateWorkout(reply.plan);
  return plan ? { reply: { ...reply, plan } } : { problem: 'unusable' };
}

export async function askCoach(
  api: Api,
  records: Records,
  question: { text: string | null; today: Day },
): Promise<CoachOutcome> {
  try {
    const request = await readCoachRequest(records, question);
    const reply = await api.call(coachReplyContract, request);

    // A warning sign is answered at once, so it can overtake a plan that is on its way.
    const wasOvertaken =
      reply.plan && !request.safetyHold && (await records.get('safetyHold', question.today));
    return wasOvertaken ? await askCoach(api, records, question) : checked(reply);
  } catch (error) {
    if (error instanceof ApiError) return { problem: problemOf(error) };
    throw error;
  }
}

export function starterReply(preferences: Preferences): CoachOutcome {
  return checked(
    replyOf(
      'plan',
      'Here is a gentle starter plan that keeps to your limits and needs no connection.',
      { plan: starterWorkout(preferences) },
    ),
  );
}
