import type { CoachReply } from '#core/api/coach.ts';
import { replyOf } from '#core/coach/replyOf.ts';
import { asTyped, clausesOf, covers } from '#core/language/marks.ts';
import { CLEARANCE_PHRASES, NO_LIMITS, type ClearanceReason } from '#core/limits/limits.ts';
import type { Preferences } from '#core/plan/preferences.ts';
import { CHECK_ANSWERS, CHECK_QUESTION, CRISIS_LINE } from '#core/safety/wording.ts';
import { listed } from '#core/words.ts';
import type { Leftover } from '../understanding/leftovers.ts';
import type { Message } from '../understanding/message.ts';

export const CHECK_OPENINGS = {
  afterSafety: 'You mentioned a warning sign earlier today, so I need to ask first.',
  unanswered: 'I still need your answer to one question.',
  unreadable: 'I could not read that. I understand English only.',
} as const;

const MEDICAL_REPLY =
  'That is one for your clinician or pharmacist: I cannot give medical advice, and that includes ' +
  'doses, side effects and diet. If anything feels severe or is getting worse, contact them or ' +
  'emergency services now.';

const MAX_QUOTE_LENGTH = 80;

export function checkReply(opening: string, closing = ''): CoachReply {
  return replyOf('check', `${opening} ${CHECK_QUESTION}${closing}`, {
    answers: [CHECK_ANSWERS.clear, CHECK_ANSWERS.warning],
  });
}

/** Says which words it could not place. */
export function leftoverReply(leftover: Leftover | null, { found }: Message): CoachReply {
  if (!leftover) return checkReply(CHECK_OPENINGS.unreadable);
  if (leftover.cause === 'mood') {
    return checkReply(
      'That sounds heavy, and I want to be sure that you are safe.',
      `\n\n${CRISIS_LINE}`,
    );
  }

  const clause = clausesOf(found).find((span) => covers(span, leftover.span)) ?? leftover.span;
  const words = asTyped(found, clause);
  const quote = words.length <= MAX_QUOTE_LENGTH ? `“${words}”` : 'part of that';
  return checkReply(`I am not sure what to make of ${quote}, and I would rather ask than guess.`);
}

function needsClinician(reasons: readonly ClearanceReason[]): string {
  const condition = listed(reasons.map((reason) => CLEARANCE_PHRASES[reason]));
  return `With ${condition}, your clinician needs to say what exercise is right for you.`;
}

export function medicalReply(
  reasons: readonly ClearanceReason[],
  { limits }: Preferences,
): CoachReply {
  if (reasons.length === 0) return replyOf('medical', MEDICAL_REPLY);

  const needsClearance = reasons.filter((reason) => !limits.needsClearance.includes(reason));
  const isNews = needsClearance.length > 0;
  const change = { limits: { ...NO_LIMITS, needsClearance } };
  return replyOf(
    'medical',
    `${needsClinician(reasons)} I cannot give medical advice, so please ask them first, and make sure that your prescriber knows too.`,
    { offer: isNews ? { label: 'Hold my plans until I am cleared', change } : null },
  );
}

export function clearanceReply({ limits: { needsClearance } }: Preferences): CoachReply {
  return replyOf(
    'medical',
    `${needsClinician(needsClearance)} Once they have cleared you, confirm it here and ask me again.`,
    { offer: { label: 'A clinician has cleared me', change: { clearedFor: needsClearance } } },
  );
}
