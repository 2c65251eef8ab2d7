import type { CoachReply, CoachRequest } from '#core/api/coach.ts';
import { replyOf } from '#core/coach/replyOf.ts';
import { has } from '#core/language/marks.ts';
import { distinct } from '#core/lists.ts';
import { awaitsClearance } from '#core/plan/preferences.ts';
import { safetyReplyToReading } from '#core/safety/warningSigns.ts';
import { SAFETY_REPLY_WITH_CRISIS_LINE } from '#core/safety/wording.ts';
import type { Coach } from '#server/ports/Coach.ts';
import { withSecondOpinion } from './caution/secondOpinion.ts';
import { answerIn, combineRequests, heldRequests } from './openCheck.ts';
import {
  CHECK_OPENINGS,
  checkReply,
  clearanceReply,
  leftoverReply,
  medicalReply,
} from './replies/cautionReplies.ts';
import { offerFor } from './replies/offers.ts';
import { planReply } from './replies/planReply.ts';
import { INVITATION } from './replies/stockAnswers.ts';
import { say, talkReply } from './replies/talkReply.ts';
import { readMessage, type Message } from './understanding/message.ts';
import { ANY_WORKOUT, type WorkoutRequest } from './understanding/request.ts';
import { understand } from './understanding/understand.ts';

const AFTER_ALL_CLEAR = `Thank you. If something keeps bothering you, tell your clinician. ${INVITATION}`;
const CAN_BE_SAVED = 'I can plan your weeks around that, if you would like it saved.';

function planOnceCleared(asked: WorkoutRequest, request: CoachRequest): CoachReply {
  const { preferences } = request;
  return awaitsClearance(preferences) ? clearanceReply(preferences) : planReply(asked, request);
}

/** Every way to a plan but an all-clear answer goes through here. */
function planOnceChecked(asked: WorkoutRequest, request: CoachRequest): CoachReply {
  if (request.safetyHold) return checkReply(CHECK_OPENINGS.afterSafety);
  if (heldRequests(request.thread)) return checkReply(CHECK_OPENINGS.unanswered);
  return planOnceCleared(asked, request);
}

function acceptsInvitation({ found }: Message, { thread }: CoachRequest): boolean {
  return has(found, 'accepts') && thread.at(-1)?.text.endsWith(INVITATION) === true;
}

function replyToMessage(message: Message, request: CoachRequest): CoachReply {
  const held = heldRequests(request.thread);
  const answer = held && answerIn(message);
  if (answer === 'warning') return replyOf('safety', SAFETY_REPLY_WITH_CRISIS_LINE);

  const { clearedFor } = request.preferences;
  const understood = withSecondOpinion(understand(message, clearedFor), message, clearedFor);
  // The weights cannot tell one sign from another, so this one may be self-harm.
  if (understood.kind === 'safety') return replyOf('safety', SAFETY_REPLY_WITH_CRISIS_LINE);
  if (understood.kind === 'check') return leftoverReply(understood.leftover, message);
  if (understood.kind === 'medical') {
    return medicalReply(understood.needsClearance, request.preferences);
  }

  const asked = understood.kind === 'plan' ? understood.request : null;
  const offer = offerFor(message, asked, request);
  const withOffer = (reply: CoachReply) => (reply.kind === 'plan' ? { ...reply, offer } : reply);

  if (held && answer === 'clear') {
    const resumed = combineRequests([...held, asked]);
    return resumed ? withOffer(planOnceCleared(resumed, request)) : say(AFTER_ALL_CLEAR);
  }
  if (understood.kind === 'plan') return withOffer(planOnceChecked(understood.request, request));
  if (acceptsInvitation(message, request)) return planOnceChecked(ANY_WORKOUT, request);
  return offer ? { ...say(CAN_BE_SAVED), offer } : talkReply(understood.topic, request);
}

function replyTo(request: CoachRequest): CoachReply {
  if (request.text === null) return planOnceChecked(ANY_WORKOUT, request);

  const message = readMessage(request.text);
  const safetyReply = distinct([message.asTyped, message.found])
    .map(safetyReplyToReading)
    .find(Boolean);
  return safetyReply ? replyOf('safety', safetyReply) : replyToMessage(message, request);
}

export function ruleBasedCoach(): Coach {
  return { reply: (request) => Promise.resolve(replyTo(request)) };
}
