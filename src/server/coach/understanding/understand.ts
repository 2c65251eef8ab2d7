import { has, type Span } from '#core/language/marks.ts';
import type { ClearanceReason } from '#core/limits/limits.ts';
import { readClearance } from '#core/limits/readLimitations.ts';
import { findLeftover, hasPlainWish, isUnreadable, type Leftover } from './leftovers.ts';
import { cannotWait, isCleared, isMedicalQuestion, isQuestion } from './medical.ts';
import type { Message } from './message.ts';
import { hasWish } from './purpose.ts';
import { asksOutright, readRequest, type WorkoutRequest } from './request.ts';
import { holds, tellsAStory } from './statements.ts';
import { newsIn, readQuestion, readSmallTalk, type Topic } from './topic.ts';
import { worriesIn } from './worries.ts';

export type Understanding =
  | { kind: 'medical'; needsClearance: ClearanceReason[] }
  /** `leftover` is null when the message as a whole could not be read. */
  | { kind: 'check'; leftover: Leftover | null }
  | { kind: 'plan'; request: WorkoutRequest }
  | { kind: 'talk'; topic: Topic };

/** "Arms" and "bit queasy today" ask for nothing, so they count only when no word is in doubt. */
function isHint(message: Message): boolean {
  return !has(message.meant, 'openQuestion') && hasPlainWish(message);
}

function chatTopic(message: Message): Topic {
  const { meant } = message;
  if (has(meant, 'offTopic')) return { about: 'somethingElse' };

  const isRemark = !isQuestion(message) && !has(meant, 'wanting');
  return readSmallTalk(message) ?? { about: isRemark ? 'remark' : 'somethingElse' };
}

/**
 * Reads a message that the warning-sign screen has let through. A plan or small talk is the last
 * resort, not the default: every statement must first be recognised as harmless.
 */
export function understand(
  message: Message,
  clearedFor: readonly ClearanceReason[],
): Understanding {
  const { meant } = message;
  if (isUnreadable(message)) return { kind: 'check', leftover: null };

  const question = readQuestion(message);
  const wished = readRequest(message, question?.marks, newsIn(message));
  const isOutright = wished !== null && asksOutright(message, wished);
  const request = isOutright || (wished && isHint(message)) ? wished : null;
  const worries = worriesIn(message).filter((worry) => !isCleared(message, worry, clearedFor));

  const needsClearance = readClearance(meant).filter((one) => !clearedFor.includes(one));
  const hasOtherPurpose = question !== null || isOutright;
  const isMedical =
    needsClearance.length > 0 || isMedicalQuestion(message, { worries, hasOtherPurpose });
  if (isMedical && !cannotWait(message, worries)) return { kind: 'medical', needsClearance };

  const leftover = findLeftover(message, worries);
  // A story about the medicine may be about taking too much. Anything else is for a clinician.
  const isNoMishap = (span: Span) =>
    !tellsAStory(meant, span) && !has(message.found, 'complaint', 'excess');
  const isAboutMedicine =
    leftover?.cause === 'unread' &&
    holds(meant, leftover.span, 'medicine') &&
    isNoMishap(leftover.span) &&
    (request === null || isQuestion(message));
  if (isAboutMedicine) return { kind: 'medical', needsClearance };
  if (leftover) return { kind: 'check', leftover };

  if (request && hasWish(message)) return { kind: 'plan', request };
  return { kind: 'talk', topic: question?.topic ?? chatTopic(message) };
}
