import {
  has,
  includes,
  inSameBreath,
  inSameSentence,
  isBeside,
  isOneOf,
  marksOf,
  overlaps,
  tagsOf,
  wordsBetween,
} from '#core/language/marks.ts';
import { isCalledFine } from '#core/limits/soundness.ts';
import { GRAVE_TAGS, standingOf, type Standing } from '#core/safety/standing.ts';
import { BODY_PARTS } from '#core/safety/vocabulary/bodyParts.ts';
import { HINTS } from '#core/safety/vocabulary/despair.ts';
import { READINGS } from '#core/safety/vocabulary/readings.ts';
import { SENSATIONS, SYMPTOMS } from '#core/safety/vocabulary/sensations.ts';
import { TROUBLES } from '#core/safety/vocabulary/troubles.ts';
import { HARMLESS } from './harmless.ts';
import { isAlarming, ordinaryTroubles } from './lowDay.ts';
import type { CoachMark, CoachReading, Message } from './message.ts';
import { isAboutSomeoneElse } from './statements.ts';
import type { CoachTag } from './vocabulary/index.ts';

const PARTS = tagsOf(BODY_PARTS);
const FEELINGS = [
  ...tagsOf(SENSATIONS),
  'physical',
  'shaky',
  'snap',
  'illness',
  'accident',
  'extreme',
] as const;
/** "No pain" is good news. "No urine" is not. */
const MUST_GO_ON = ['urine', 'stool', 'breath', 'sight'] as const;
const ANY_PART: readonly CoachTag[] = [...PARTS, 'joint'];

export const MOOD_TAGS: readonly CoachTag[] = [...tagsOf(HINTS), 'lowMood'];

export const WORRYING: ReadonlySet<CoachTag> = new Set([
  ...PARTS,
  ...tagsOf(SENSATIONS).filter((tag) => !['closing', 'blurred', 'stiff', 'pale'].includes(tag)),
  ...tagsOf(SYMPTOMS).filter((tag) => tag !== 'sweaty'),
  ...tagsOf(READINGS),
  ...tagsOf(TROUBLES),
  ...GRAVE_TAGS,
  ...MOOD_TAGS,
  'vitals',
  'extreme',
  'spreading',
]);

/** Everyday words, such as "hot" and "heavy", until they are said of a part of the body. */
const ONLY_IN_A_PART: readonly CoachTag[] = [
  'pressure',
  'weak',
  'droop',
  'inflamed',
  'rigid',
  'racing',
  'blue',
  'dark',
  'blow',
  'severe',
  'physical',
  'yellow',
];
const MAX_WORDS_TO_A_PART = 4;
const ONLY_IN_ONESELF: readonly CoachTag[] = ['odd', 'snap', 'swollen'];

const SORENESS: readonly CoachTag[] = ['pain', 'pressure', 'physical', 'shaky', 'weak'];

const TRUNK_MATTERS: readonly CoachTag[] = [
  'wanting',
  'trainIt',
  'wholeBody',
  'workout',
  'minutes',
  'refusal',
  'care',
  'offColour',
  'ailing',
  'smallTalk',
  'neutral',
  'aboutMove',
  'medicine',
  'idiom',
];

const DISMISSED: readonly Standing[] = ['figurative', 'denied', 'over'];

/** The "back" of "got back" and the "feet" of "rushed off my feet" are no parts of the body. */
function isSaidOfAPart(reading: CoachReading, mark: CoachMark): boolean {
  const sayings = marksOf(reading, 'noJoint', 'idiom');
  const isNear = (part: CoachMark) =>
    inSameBreath(reading, part, mark) && wordsBetween(part, mark) <= MAX_WORDS_TO_A_PART;
  return marksOf(reading, ...(mark.tag === 'physical' ? PARTS : ANY_PART)).some(
    (part) => isNear(part) && !sayings.some((saying) => includes(saying, part)),
  );
}

function couldWorry(reading: CoachReading, mark: CoachMark): boolean {
  if (ONLY_IN_A_PART.includes(mark.tag)) {
    // "Skip legs" and "drop the arm work" are wishes.
    const isRefusal = marksOf(reading, 'refusal').some(({ start }) => start === mark.start);
    return isSaidOfAPart(reading, mark) && !(isRefusal && reading.words[mark.start]?.afterPause);
  }
  if (ONLY_IN_ONESELF.includes(mark.tag)) {
    return isSaidOfAPart(reading, mark) || isBeside(reading, mark, 'ofOneself');
  }
  if (mark.tag === 'sweaty') return has(reading, 'nausea', 'heartburn', 'atRest', 'weak');
  if (!WORRYING.has(mark.tag)) return false;

  const isHyperbole = marksOf(reading, 'hyperbole').some((one) => includes(one, mark));
  return (
    !isHyperbole || marksOf(reading, ...PARTS).some((part) => inSameSentence(reading, part, mark))
  );
}

function isDismissed(reading: CoachReading, mark: CoachMark): boolean {
  const standing = standingOf(reading, mark);
  const hasStopped =
    standing === 'denied' && isOneOf(mark.tag, MUST_GO_ON) && !isBeside(reading, mark, 'problem');
  return DISMISSED.includes(standing) && !hasStopped;
}

/** A child's flu and a husband's old heart attack are no news of the member. */
function isSomeoneElses({ found }: Message, mark: CoachMark): boolean {
  const isCommon = marksOf(found, 'commonIllness').some((illness) => overlaps(illness, mark));
  const isNotUrgent = isCommon || mark.tag === 'pregnant' || standingOf(found, mark) === 'history';
  return isNotUrgent && isAboutSomeoneElse(found, mark);
}

/** "Breathing was fine". A symptom cannot be fine, so only the names of things can. */
function isSaidToBeWell({ meant }: Message, mark: CoachMark): boolean {
  if (!isOneOf(mark.tag, [...PARTS, 'illness', 'vitals'])) return false;
  return isCalledFine(meant, mark) || (mark.tag !== 'illness' && isBeside(meant, mark, 'goodNews'));
}

/** An ache in a joint or a muscle is planned around, unless it is where a clot or the heart shows. */
function isPlannedAround(message: Message, mark: CoachMark): boolean {
  const { found, meant } = message;
  if (isBeside(found, mark, 'calf', 'oneLimb', 'belly', 'chest')) return false;
  if (!isOneOf(mark.tag, FEELINGS) || isAlarming(message, mark)) return false;

  // "Legs like concrete after yesterday"
  if (SORENESS.includes(mark.tag) && isBeside(meant, mark, 'fromTraining')) return true;

  const isAiling = marksOf(meant, 'ailing', 'refusedAfter').some((cue) => overlaps(cue, mark));
  const isSlightSwelling = mark.tag === 'swollen' && isBeside(found, mark, 'mild');
  const sites: CoachMark[] = marksOf(meant, 'joint', 'jointTrouble', 'looseTrouble');
  if (!isSlightSwelling) sites.push(...marksOf(meant, 'focus', 'move', 'exercise', 'floor'));

  return (isAiling || isSlightSwelling) && sites.some((site) => inSameSentence(meant, site, mark));
}

/** "Chest" may be a wish. "My chest" is one only with a word that says so. */
function isTrunkSpokenOf(reading: CoachReading, mark: CoachMark): boolean {
  return (
    isOneOf(mark.tag, ['chest', 'belly']) &&
    reading.words[mark.start - 1]?.text === 'my' &&
    !isBeside(reading, mark, ...TRUNK_MATTERS)
  );
}

/** Reported words about the body, the mood or an accident that are no part of a harmless phrase. */
export function worriesIn(message: Message): CoachMark[] {
  const { found, meant } = message;
  const named = found.marks.filter((mark) => couldWorry(found, mark));
  if (named.length === 0) return [];

  const ordinary = ordinaryTroubles(message);
  const harmless = [...marksOf(meant, ...HARMLESS), ...ordinary];
  const dismissed = named.filter(
    (mark) =>
      isDismissed(found, mark) || isSomeoneElses(message, mark) || isSaidToBeWell(message, mark),
  );

  const isAccountedFor = (mark: CoachMark) => {
    if (dismissed.some((one) => includes(one, mark))) return true;
    if (isOneOf(mark.tag, PARTS)) {
      if (isTrunkSpokenOf(meant, mark)) return false;
      return harmless.some(
        (one) => overlaps(one, mark) && !one.gaps.some((gap) => overlaps(gap, mark)),
      );
    }
    // "Can't stand up for long" is a wish to sit. "Can't stand up" may not be.
    if (mark.tag === 'lostAbility') {
      return harmless.some(
        (one) => includes(one, mark) && !(one.tag === 'mustSit' && one.end === mark.end),
      );
    }
    if (mark.tag === 'pain' && isBeside(found, mark, 'calf', 'leftArm')) return false;
    if (mark.tag === 'pain' && isBeside(found, mark, 'belly')) {
      return ordinary.some(({ tag }) => tag === 'belly');
    }
    return harmless.some((one) => includes(one, mark)) || isPlannedAround(message, mark);
  };
  return named.filter((mark) => !isAccountedFor(mark));
}
