import { has } from '#core/language/marks.ts';
import type { ClearanceReason } from '#core/limits/limits.ts';
import { readClearance } from '#core/limits/readLimitations.ts';
import { findLeftover, isUnreadable, worriesIn, type Leftover } from './leftovers.ts';
import { cannotWait, isMedicalQuestion, isQuestion } from './medical.ts';
import type { Message } from './message.ts';
import { readRequest, type WorkoutRequest } from './request.ts';
import { readQuestion, readSmallTalk, type Topic } from './topic.ts';

export type Understanding =
  | { kind: 'medical'; needsClearance: ClearanceReason[] }
  /** `leftover` is null when the message as a whole could not be read. */
  | { kind: 'check'; leftover: Leftover | null; request: WorkoutRequest | null }
  | { kind: 'plan'; request: WorkoutRequest }
  | { kind: 'talk'; topic: Topic };

/**
 * Reads a message that the warning-sign screen has let through. A plan is the last resort, not the
 * default: it needs a request that was understood, with nothing left over.
 */
export function understand(
  message: Message,
  clearedFor: readonly ClearanceReason[],
): Understanding {
  const { meant } = message;
  const question = readQuestion(message);
  const request = readRequest(message, question?.marks ?? []);
  if (isUnreadable(message)) return { kind: 'check', leftover: null, request };

  const worries = worriesIn(message);
  const leftover = findLeftover(message, worries);
  if (cannotWait(message, worries)) return { kind: 'check', leftover, request };

  const needsClearance = readClearance(meant).filter((reason) => !clearedFor.includes(reason));
  const hasOtherPurpose = request !== null || question !== null;
  if (needsClearance.length > 0 || isMedicalQuestion(message, { worries, hasOtherPurpose })) {
    return { kind: 'medical', needsClearance };
  }

  if (request) return leftover ? { kind: 'check', leftover, request } : { kind: 'plan', request };
  if (worries.length > 0) return { kind: 'check', leftover, request };
  if (question) return { kind: 'talk', topic: question.topic };

  // No plan is at stake here, so words that are merely unfamiliar need no question.
  const smallTalk = readSmallTalk(message);
  const isChat =
    smallTalk !== null ||
    isQuestion(message) ||
    has(meant, 'everyday', 'weekday', 'timesAWeek', 'offTopic', 'allClear', 'accepts');
  if (!isChat || leftover?.cause === 'complaint') return { kind: 'check', leftover, request };

  const isOffTopic = has(meant, 'offTopic') || smallTalk === null;
  return { kind: 'talk', topic: isOffTopic ? { about: 'somethingElse' } : smallTalk };
}
