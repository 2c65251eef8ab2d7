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
import { COMBINATIONS, type Combination } from './combinations.ts';
import { GRAVE_TAGS, standingOf } from './standing.ts';
import { hasAlarmingReading } from './vitalSigns.ts';
import { BODY_PARTS } from './vocabulary/bodyParts.ts';
import { SAFETY_VOCABULARY, type SafetyTag } from './vocabulary/index.ts';
import { CHECK_ANSWERS, SAFETY_REPLY, SAFETY_REPLY_WITH_CRISIS_LINE } from './wording.ts';

const PARTS = tagsOf(BODY_PARTS);
const MAX_WORDS_APART = 12;

const reader = createReader(SAFETY_VOCABULARY, pocketDictionary);

/** A sensation belongs to the parts in its own clause or, if that names none, to those close by. */
function isFeltIn(reading: Reading<SafetyTag>, felt: Mark, part: Mark): boolean {
  if (wordsBetween(felt, part) > MAX_WORDS_APART) return false;
  if (inSameClause(reading, felt, part)) return true;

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

/** The fixed reply if the text reports a warning sign, or else null. */
export function safetyReplyTo(text: string): string | null {
  const reading = reader.read(text);
  const reported = keepMarks(
    reading,
    (mark) => standingOf(reading, mark) === 'reported' && !isPlayedDown(reading, mark),
  );

  // The check question names self-harm among its signs, so a yes to it may mean that.
  if (has(reported, 'selfHarm') || text.trim() === CHECK_ANSWERS.warning) {
    return SAFETY_REPLY_WITH_CRISIS_LINE;
  }

  const tags = new Set(reported.marks.map(({ tag }) => tag));
  const isWarning =
    has(reported, ...GRAVE_TAGS) ||
    hasAlarmingReading(reported) ||
    COMBINATIONS.some(
      (combination) =>
        combination.felt.some((tag) => tags.has(tag)) && shows(reported, combination),
    );
  return isWarning ? SAFETY_REPLY : null;
}
