import {
  coachReplySchema,
  coachRequestSchema,
  MAX_THREAD_LENGTH,
  type CoachReply,
  type CoachRequest,
  type ThreadMessage,
} from '#core/api/coach.ts';
import { newMemberAsks } from '#dev/tools/coach/newMember.ts';
import { ruleBasedCoach } from '#server/coach/ruleBasedCoach.ts';

/** Gives a function that sends one message, keeping the thread and the plan as the app does. */
export function startChat(member: Partial<CoachRequest> = {}) {
  const coach = ruleBasedCoach();
  let state = { ...newMemberAsks(null), ...member };

  return async (text: string | null): Promise<CoachReply> => {
    const request = coachRequestSchema.parse({ ...state, text });
    const answer = coachReplySchema.parse(await coach.reply(request));
    const { kind, reply, understood, plan } = answer;

    const said: ThreadMessage[] = text
      ? [{ role: 'user', text, kind: null, understood: null }]
      : [];
    said.push({ role: 'coach', text: reply, kind, understood });
    state = {
      ...state,
      thread: [...state.thread, ...said].slice(-MAX_THREAD_LENGTH),
      current: plan ? { workout: plan, wishes: understood, reason: reply } : state.current,
      safetyHold: state.safetyHold || kind === 'safety',
    };
    return answer;
  };
}
