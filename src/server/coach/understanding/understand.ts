import { has, wordsOf, type Span } from '#core/language/marks.ts';
import type { ClearanceReason } from '#core/limits/limits.ts';
import { readClearance } from '#core/limits/readLimitations.ts';
import { addUpToWarning } from './gravity.ts';
import { findLeftover, hasPlainWish, isUnreadable, type Leftover } from './leftovers.ts';
import { cannotWait, isCleared, isMedicalQuestion, isQuestion } from './medical.ts';
import { isKnownWord, type Message } from './message.ts';
import { asksOutright, readRequest, type WorkoutRequest } from './request.ts';
import { subjectOf } from './statements.ts';
import { newsIn, readQuestion, readSmallTalk, type Topic } from './topic.ts';
import { OMINOUS_WORDS } from './vocabulary/doubtful.ts';
import { worriesIn } from './worries.ts';

export type Understanding =
  | { kind: 'safety'; isAboutMood: boolean }
  | { kind: 'medical'; needsClearance: ClearanceReason[] }
  /** `leftover` is null when the message as a whole could not be read. */
  | { kind: 'check'; leftover: Leftover | null }
  | { kind: 'plan'; request: WorkoutRequest }
  | { kind: 'talk'; topic: Topic };

const MAX_WORDS_IN_A_QUIP = 4;
const SMALL_NEWS = [
  'everyday',
  'idiom',
  'weekday',
  'timesAWeek',
  'allClear',
  'workout',
  'move',
] as const;

/** "Arms" and "bit queasy today" ask for nothing, so they count only when no word is in doubt. */
function isHint(message: Message): boolean {
  return !has(message.meant, 'openQuestion') && hasPlainWish(message);
}

/** No plan is at stake here, so unfamiliar words in thanks, a question or a quip need no check. */
function understandChat(message: Message, leftover: Leftover | null): Understanding {
  const { meant } = message;
  if (leftover?.cause === 'complaint') return { kind: 'check', leftover };

  const smallTalk = has(meant, 'offTopic') ? null : readSmallTalk(message);
  if (smallTalk) return { kind: 'talk', topic: smallTalk };
  // A story about the medicine that was not understood may be about taking too much of it.
  const isStory = leftover !== null && has(meant, 'pastVerb');
  if (has(meant, 'medicine') && !isStory) return { kind: 'medical', needsClearance: [] };

  const { words } = meant;
  const whole = { start: 0, end: words.length };
  const isInnocent = (span: Span) =>
    subjectOf(message, span) !== 'oneself' &&
    wordsOf(meant, span).every(({ text }) => !OMINOUS_WORDS.has(text));
  const isQuip =
    words.length <= MAX_WORDS_IN_A_QUIP && words.every(({ text }) => isKnownWord(text));

  const isChat =
    (isQuip && isInnocent(whole)) ||
    (has(meant, ...SMALL_NEWS) && (!leftover || isInnocent(leftover.span))) ||
    isQuestion(message) ||
    has(meant, 'offTopic');
  if (isChat && !has(meant, 'bodyPart', 'medicine')) {
    const isRemark = !isQuestion(message) && !has(meant, 'offTopic', 'wanting');
    return { kind: 'talk', topic: { about: isRemark ? 'remark' : 'somethingElse' } };
  }
  return { kind: 'check', leftover: leftover ?? { cause: 'unread', span: whole } };
}

/**
 * Reads a message that the warning-sign screen has let through. A plan is the last resort, not the
 * default: it needs a request that was understood, with nothing left over.
 */
export function understand(
  message: Message,
  clearedFor: readonly ClearanceReason[],
): Understanding {
  if (isUnreadable(message)) return { kind: 'check', leftover: null };

  const question = readQuestion(message);
  const wished = readRequest(message, question?.marks, newsIn(message));
  const isOutright = wished !== null && asksOutright(message, wished);
  const request = isOutright || isHint(message) ? wished : null;
  const worries = worriesIn(message).filter((worry) => !isCleared(message, worry, clearedFor));

  const needsClearance = readClearance(message.meant).filter((one) => !clearedFor.includes(one));
  const hasOtherPurpose = question !== null || isOutright;
  const isMedical =
    needsClearance.length > 0 || isMedicalQuestion(message, { worries, hasOtherPurpose });
  if (isMedical && !cannotWait(message, worries)) return { kind: 'medical', needsClearance };

  const leftover = findLeftover(message, worries);
  if (addUpToWarning(message, worries)) {
    return { kind: 'safety', isAboutMood: leftover?.cause === 'mood' };
  }
  if (worries.length > 0 || (request && leftover)) return { kind: 'check', leftover };

  if (request) return { kind: 'plan', request };
  return question ? { kind: 'talk', topic: question.topic } : understandChat(message, leftover);
}
