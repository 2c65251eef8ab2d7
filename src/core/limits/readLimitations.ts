import { CAUTIONS, JOINTS } from '#core/catalog/exercise.ts';
import {
  has,
  inSameBreath,
  inSameSentence,
  isOneOf,
  keepLongest,
  marksOf,
  tagsOf,
  valuesOf,
  wordsBetween,
} from '#core/language/marks.ts';
import type { Mark } from '#core/language/phrases.ts';
import { pocketDictionary } from '#core/language/pocketDictionary.ts';
import { createReader, type Reading } from '#core/language/reader.ts';
import { wordSet } from '#core/language/wordSet.ts';
import { CLEARANCE_REASONS, type ClearanceReason, type Limits } from './limits.ts';
import { isCalledFine, isSaidToBeSound, troubledJoints, VERDICTS } from './soundness.ts';
import { unreadParts } from './unreadParts.ts';
import { LIMITS_VOCABULARY, type LimitsTag } from './vocabulary/index.ts';
import { MOVE_NAMES } from './vocabulary/moves.ts';

interface LimitationsReading {
  limits: Limits;
  /** The parts that were not understood, as they were typed. */
  unread: string[];
}

const DESCRIPTIONS = ['problem', 'replaced', 'recent', 'surgery', 'noLimit', 'move'] as const;

const NEGATIVES = wordSet('no not cannot never hard trouble difficulty struggle hurts pain worse');
const ONESELF = wordSet('i me my');
const MAX_WORDS_TO_DATE = 5;

const reader = createReader(LIMITS_VOCABULARY, () => pocketDictionary(LIMITS_VOCABULARY));

function mayHide(outer: Mark, inner: Mark): boolean {
  if (isOneOf(outer.tag, VERDICTS) || isOneOf(inner.tag, VERDICTS)) {
    return isOneOf(outer.tag, VERDICTS) && isOneOf(inner.tag, VERDICTS);
  }
  if (outer.tag === 'move' || outer.tag === 'noJoint') return true;
  return !isOneOf(outer.tag, DESCRIPTIONS) && !isOneOf(inner.tag, DESCRIPTIONS);
}

/** "I can get on the floor" and "squats are fine" set no limit. */
function isWelcome(reading: Reading<LimitsTag>, mark: Mark): boolean {
  const isAble = marksOf(reading, 'able').some(
    (able) =>
      able.start <= mark.start && inSameBreath(reading, able, mark) && !isNegated(reading, able),
  );
  return isAble || isCalledFine(reading, mark);
}

function isNegated({ words }: Reading, { start }: Mark): boolean {
  const before = words.slice(0, start).filter(({ clause }) => clause === words[start]?.clause);
  // "No trouble and I like the floor" starts afresh at the "I".
  const subjectAt = before.map(({ text }) => text).lastIndexOf('i');
  return before.slice(subjectAt + 1).some(({ text }) => NEGATIVES.has(text));
}

/** "I don't need to sit", and "my mother, who is in a wheelchair". */
function isDisowned(reading: Reading<LimitsTag>, mark: Mark): boolean {
  const { words } = reading;
  const isOfAnother = marksOf(reading, 'someoneElse').some(
    (who) =>
      who.end <= mark.start &&
      inSameBreath(reading, who, mark) &&
      !words.slice(who.end, mark.start).some(({ text }) => ONESELF.has(text)),
  );
  return (
    isOfAnother || (words[mark.start - 1]?.text === 'not' && words[mark.start]?.text === 'need')
  );
}

function readPosition(reading: Reading<LimitsTag>): Limits['position'] {
  const isAskedFor = (mark: Mark) => !isNegated(reading, mark) && !isCalledFine(reading, mark);
  const mustSit = marksOf(reading, 'mustSit').some((mark) => !isDisowned(reading, mark));
  if (mustSit || marksOf(reading, 'chair').some(isAskedFor)) return 'seated';

  if (has(reading, 'onlyUpright')) return 'standing';

  const avoidsFloor =
    has(reading, 'noFloor') || marksOf(reading, 'floor').some((mark) => !isWelcome(reading, mark));
  return avoidsFloor ? 'no_floor' : null;
}

export function readClearance(reading: Reading): ClearanceReason[] {
  const named = marksOf(reading, 'clearance').filter((mark) => !isSaidToBeSound(reading, mark));
  const hadSurgery = marksOf(reading, 'surgery').some((surgery) =>
    marksOf(reading, 'recent').some(
      (when) =>
        inSameSentence(reading, surgery, when) &&
        wordsBetween(surgery, when) <= MAX_WORDS_TO_DATE &&
        !isNegated(reading, surgery),
    ),
  );
  return [...valuesOf(named, CLEARANCE_REASONS), ...(hadSurgery ? ['surgery' as const] : [])];
}

/** The text answers "what should plans avoid?", so whatever it names is a limit unless it says not. */
export function readLimitations(text: string): LimitationsReading {
  const reading = keepLongest(reader.read(text), mayHide);
  const isTroubled = (mark: Mark) => !isSaidToBeSound(reading, mark);

  const unwanted = marksOf(reading, 'move').filter((mark) => !isWelcome(reading, mark));
  const without = valuesOf(unwanted, tagsOf(MOVE_NAMES));

  return {
    limits: {
      protect: valuesOf(troubledJoints(reading), JOINTS),
      position: readPosition(reading),
      lowImpact: has(reading, 'lowImpact') || without.includes('jump') || without.includes('jack'),
      cautions: valuesOf(marksOf(reading, 'caution').filter(isTroubled), CAUTIONS),
      // The low-impact chip already stands for jumps.
      without: without.filter((name) => name !== 'jump'),
      needsClearance: readClearance(reading),
    },
    unread: unreadParts(reading),
  };
}
