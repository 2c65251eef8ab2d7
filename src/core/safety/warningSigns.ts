import {
  has,
  inSameClause,
  keepMarks,
  marksOf,
  overlaps,
  sentenceOf,
  tagsOf,
  wordsBetween,
} from '#core/language/marks.ts';
import type { Mark } from '#core/language/phrases.ts';
import { pocketDictionary } from '#core/language/pocketDictionary.ts';
import { createReader, type Reading } from '#core/language/reader.ts';
import { COMBINATIONS, HINTS_OF_SELF_HARM, type Combination } from './combinations.ts';
import { addsUpToWarning } from './gravity.ts';
import { GRAVE_TAGS, isReported } from './standing.ts';
import { hasAlarmingReading } from './vitalSigns.ts';
import { BODY_PARTS } from './vocabulary/bodyParts.ts';
import { KEY_VOCABULARY, SAFETY_VOCABULARY, type SafetyTag } from './vocabulary/index.ts';
import { CHECK_ANSWERS, SAFETY_REPLY, SAFETY_REPLY_WITH_CRISIS_LINE } from './wording.ts';

const PARTS = tagsOf(BODY_PARTS);
const MAX_WORDS_APART = 12;

const reader = createReader(SAFETY_VOCABULARY, () => pocketDictionary(KEY_VOCABULARY));

/** A sensation belongs to the parts in its own clause or, if that names none, to those close by. */
function isFeltIn(reading: Reading<SafetyTag>, felt: Mark, part: Mark): boolean {
  if (wordsBetween(felt, part) > MAX_WORDS_APART) return false;
  if (inSameClause(reading, felt, part)) return true;
  // In "shoulder, right side, hurts", the side is the shoulder's.
  if (part.tag === 'flank' && marksOf(reading, 'frame').some(({ end }) => end === part.start)) {
    return false;
  }

  const hasOwnPart = marksOf(reading, ...PARTS).some((own) => inSameClause(reading, felt, own));
  return !hasOwnPart && Math.abs(sentenceOf(reading, felt) - sentenceOf(reading, part)) <= 1;
}

function shows(reading: Reading<SafetyTag>, combination: Combination): boolean {
  const { in: parts, with: besides = [] } = combination;

  return marksOf(reading, ...combination.felt).some((felt) => {
    const isMore = (other: Mark) => !overlaps(other, felt);
    return (
      (!parts || marksOf(reading, ...parts).some((part) => isFeltIn(reading, felt, part))) &&
      besides.every((tags) => marksOf(reading, ...tags).some(isMore))
    );
  });
}

/** "A slight tummy ache since the jab" has gone on for a while, but is no lasting pain yet. */
function isPlayedDown(reading: Reading<SafetyTag>, mark: Mark): boolean {
  return (
    mark.tag === 'ongoing' &&
    marksOf(reading, 'mild').some((mild) => inSameClause(reading, mild, mark))
  );
}

function showsAny(reading: Reading<SafetyTag>, combinations: readonly Combination[]): boolean {
  if (reading.marks.length === 0) return false;

  const tags = new Set(reading.marks.map(({ tag }) => tag));
  return combinations.some(
    (combination) => combination.felt.some((tag) => tags.has(tag)) && shows(reading, combination),
  );
}

function signsReportedIn(reading: Reading): Reading<SafetyTag> {
  const marks = reading.marks.filter(
    (mark): mark is Mark<SafetyTag> => mark.tag in SAFETY_VOCABULARY,
  );
  const signs = { ...reading, marks };
  return keepMarks(signs, (mark) => isReported(reading, mark) && !isPlayedDown(signs, mark));
}

function replyToNamedSign(reported: Reading<SafetyTag>): string | null {
  // The check question names self-harm among its signs, so a yes to it may mean that.
  const isAboutSelfHarm =
    has(reported, 'selfHarm') ||
    showsAny(reported, HINTS_OF_SELF_HARM) ||
    reported.typed.trim() === CHECK_ANSWERS.warning;
  if (isAboutSelfHarm) return SAFETY_REPLY_WITH_CRISIS_LINE;

  const isWarning =
    has(reported, ...GRAVE_TAGS) ||
    hasAlarmingReading(reported) ||
    showsAny(reported, COMBINATIONS);
  return isWarning ? SAFETY_REPLY : null;
}

/** For a text that was read with a vocabulary that includes the safety one. */
export function safetyReplyToReading(reading: Reading): string | null {
  const reported = signsReportedIn(reading);
  return replyToNamedSign(reported) ?? (addsUpToWarning(reported) ? SAFETY_REPLY : null);
}

/** The fixed reply if a message or a note reports a warning sign, or else null. */
export function safetyReplyTo(text: string): string | null {
  return safetyReplyToReading(reader.read(text));
}

/** A list of long-standing troubles is no emergency, however long it is. */
export function safetyReplyToLimitations(text: string): string | null {
  return replyToNamedSign(signsReportedIn(reader.read(text)));
}
