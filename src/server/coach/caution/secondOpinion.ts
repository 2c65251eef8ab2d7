import { isOneOf, marksOf, type Span } from '#core/language/marks.ts';
import { wordSet } from '#core/language/wordSet.ts';
import type { ClearanceReason } from '#core/limits/limits.ts';
import { cannotWait } from '../understanding/medical.ts';
import type { Message } from '../understanding/message.ts';
import type { Understanding } from '../understanding/understand.ts';
import { worriesIn } from '../understanding/worries.ts';
import { MODEL } from './model.ts';
import { scoresOf } from './scores.ts';

/** The score above which each change is made. They were chosen on cases that the fit had not seen. */
const THRESHOLDS = {
  /** A plan is the worst answer to a warning sign, so it is the easiest to stop. */
  check: { plan: -1.8, other: -1.4 },
  /** It takes more to overrule a message that the rules understood than one that they doubted. */
  safety: { doubted: -0.6, understood: 0.5 },
  medical: { doubted: -1.5, understood: -0.5 },
} as const;

/** "Ask your clinician" is too slow for a warning sign, so it must be far the likelier reading. */
const MEDICAL_LEAD = 1.5;
const MIN_WORDS_IN_A_NAME = 3;
const LEADS_TO_A_CONDITION = wordSet('i am have had got a my');

function verdictOn(understood: Understanding): 'doubted' | 'understood' {
  const hasAnswer =
    understood.kind === 'plan' ||
    (understood.kind === 'talk' && !['remark', 'somethingElse'].includes(understood.topic.about));
  return hasAnswer ? 'understood' : 'doubted';
}

/** A pregnancy that the member has been cleared for, and the calf of a "wall calf stretch". */
function settledIn({ meant }: Message, clearedFor: readonly ClearanceReason[]): Span[] {
  const withItsSubject = ({ start, end }: Span) => ({
    start:
      meant.words.slice(0, start).findLastIndex(({ text }) => !LEADS_TO_A_CONDITION.has(text)) + 1,
    end,
  });
  return [
    ...marksOf(meant, 'clearance', 'surgery')
      .filter(({ value }) => isOneOf(value, clearedFor))
      .map(withItsSubject),
    ...marksOf(meant, 'exercise').filter(({ start, end }) => end - start >= MIN_WORDS_IN_A_NAME),
  ];
}

/**
 * Learned word weights review what the rules made of a message. They make different mistakes, so a
 * sign has to get past both. They never give a plan or small talk that the rules did not.
 */
export function withSecondOpinion(
  understood: Understanding,
  message: Message,
  clearedFor: readonly ClearanceReason[],
): Understanding | { kind: 'safety' } {
  const { worry, sign, medical } = scoresOf(message.found, MODEL, settledIn(message, clearedFor));
  const verdict = verdictOn(understood);
  const check: Understanding = {
    kind: 'check',
    leftover: { cause: 'unread', span: { start: 0, end: message.found.words.length } },
  };

  if (sign > Math.max(THRESHOLDS.safety[verdict], medical)) return { kind: 'safety' };

  if (understood.kind === 'medical') {
    const mayBeUrgent = sign > Math.max(THRESHOLDS.check.other, medical);
    // An all-clear to a check would lead to a plan without the clearance that the member needs.
    return mayBeUrgent && understood.needsClearance.length === 0 ? check : understood;
  }

  const soundsMedical = medical > Math.max(THRESHOLDS.medical[verdict], sign + MEDICAL_LEAD);
  if (soundsMedical && !cannotWait(message, worriesIn(message))) {
    return { kind: 'medical', needsClearance: [] };
  }

  const threshold = understood.kind === 'plan' ? THRESHOLDS.check.plan : THRESHOLDS.check.other;
  return understood.kind !== 'check' && worry > threshold ? check : understood;
}
