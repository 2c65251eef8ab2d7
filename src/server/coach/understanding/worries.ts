import {
  has,
  includes,
  inSameClause,
  inSameSentence,
  isBeside,
  isOneOf,
  marksOf,
  overlaps,
  tagsOf,
} from '#core/language/marks.ts';
import { isCalledFine } from '#core/limits/soundness.ts';
import { GRAVE_TAGS, standingOf, type Standing } from '#core/safety/standing.ts';
import { BODY_PARTS } from '#core/safety/vocabulary/bodyParts.ts';
import { READINGS } from '#core/safety/vocabulary/readings.ts';
import { SENSATIONS, SYMPTOMS } from '#core/safety/vocabulary/sensations.ts';
import { HARMLESS } from './harmless.ts';
import { isAlarming, ordinaryTroubles } from './lowDay.ts';
import type { CoachMark, CoachReading, Message } from './message.ts';
import type { CoachTag } from './vocabulary/index.ts';

const PARTS = tagsOf(BODY_PARTS);
const ANY_PART: readonly CoachTag[] = [...PARTS, 'joint'];

export const WORRYING: readonly CoachTag[] = [
  ...PARTS,
  ...tagsOf(SENSATIONS).filter((tag) => !['closing', 'blurred', 'stiff', 'pale'].includes(tag)),
  ...tagsOf(SYMPTOMS).filter((tag) => tag !== 'sweaty'),
  ...tagsOf(READINGS),
  ...GRAVE_TAGS,
  'extreme',
  'spreading',
  'bodyWorry',
  'moodWorry',
  'accident',
];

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
];
const ONLY_IN_ONESELF: readonly CoachTag[] = ['faintWorry', 'odd', 'snap', 'swollen'];

const DISMISSED: readonly Standing[] = ['figurative', 'denied', 'over'];

/** The "back" of "got back" and the "feet" of "rushed off my feet" are no parts of the body. */
function isSaidOfAPart(reading: CoachReading, mark: CoachMark): boolean {
  const sayings = marksOf(reading, 'noJoint', 'idiom');
  return marksOf(reading, ...ANY_PART).some(
    (part) =>
      inSameClause(reading, part, mark) && !sayings.some((saying) => includes(saying, part)),
  );
}

function couldWorry(reading: CoachReading, mark: CoachMark): boolean {
  if (ONLY_IN_A_PART.includes(mark.tag)) return isSaidOfAPart(reading, mark);
  if (ONLY_IN_ONESELF.includes(mark.tag)) {
    return isSaidOfAPart(reading, mark) || isBeside(reading, mark, 'ofOneself');
  }
  if (marksOf(reading, 'hyperbole').some((one) => includes(one, mark))) {
    return marksOf(reading, ...PARTS).some((part) => inSameSentence(reading, part, mark));
  }
  if (mark.tag === 'sweaty') return has(reading, 'nausea', 'heartburn', 'atRest', 'weak');
  if (mark.tag === 'excess') return has(reading, 'medicine');
  return WORRYING.includes(mark.tag);
}

/** "Breathing was fine". A symptom cannot be fine, so only the names of things can. */
function isSaidToBeWell({ found, meant }: Message, mark: CoachMark): boolean {
  // A husband's heart attack years ago, or a friend's pregnancy, is no news of the member's body.
  const isNotUrgent = mark.tag === 'pregnant' || standingOf(found, mark) === 'history';
  if (isNotUrgent && isBeside(meant, mark, 'someoneElse')) return true;

  return (mark.tag === 'bodyWorry' || isOneOf(mark.tag, PARTS)) && isCalledFine(meant, mark);
}

/** An ache in a joint or a muscle is planned around, unless it is where a clot or the heart shows. */
function isPlannedAround(message: Message, mark: CoachMark): boolean {
  const { found, meant } = message;
  if (isBeside(found, mark, 'calf', 'oneLimb', 'belly', 'chest')) return false;
  if (isAlarming(message, mark)) return false;

  const isAiling = marksOf(meant, 'ailing', 'refusedAfter').some((cue) => overlaps(cue, mark));
  const isSlightSwelling = mark.tag === 'swollen' && isBeside(found, mark, 'mild');
  const sites: CoachMark[] = marksOf(meant, 'joint', 'jointTrouble', 'looseTrouble');
  if (!isSlightSwelling) sites.push(...marksOf(meant, 'focus', 'move', 'exercise', 'floor'));

  return (isAiling || isSlightSwelling) && sites.some((site) => inSameSentence(meant, site, mark));
}

/** Reported words about the body, the mood or an accident that are no part of a harmless phrase. */
export function worriesIn(message: Message): CoachMark[] {
  const { found, meant } = message;
  const named = found.marks.filter((mark) => couldWorry(found, mark));
  if (named.length === 0) return [];

  const ordinary = ordinaryTroubles(message);
  const harmless = [...marksOf(meant, ...HARMLESS), ...ordinary];
  const dismissed = named.filter(
    (mark) => DISMISSED.includes(standingOf(found, mark)) || isSaidToBeWell(message, mark),
  );

  const isAccountedFor = (mark: CoachMark) => {
    if (dismissed.some((one) => includes(one, mark))) return true;
    if (isOneOf(mark.tag, PARTS)) {
      return harmless.some(
        (one) => overlaps(one, mark) && !one.gaps.some((gap) => overlaps(gap, mark)),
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
