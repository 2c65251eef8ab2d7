import {
  covers,
  inSameSentence,
  isBeside,
  isOneOf,
  marksOf,
  overlaps,
  tagsOf,
} from '#core/language/marks.ts';
import { GRAVE_TAGS, standingOf, type Standing } from '#core/safety/standing.ts';
import { BODY_PARTS } from '#core/safety/vocabulary/bodyParts.ts';
import { READINGS } from '#core/safety/vocabulary/readings.ts';
import { SYMPTOMS } from '#core/safety/vocabulary/sensations.ts';
import { HARMLESS } from './harmless.ts';
import { isAlarming, ordinaryTroubles } from './lowDay.ts';
import type { CoachMark, CoachReading, Message } from './message.ts';
import type { CoachTag } from './vocabulary/index.ts';

const PARTS = tagsOf(BODY_PARTS);
const ANY_PART: readonly CoachTag[] = [...PARTS, 'joint'];

export const WORRYING: readonly CoachTag[] = [
  ...[...PARTS, ...tagsOf(SYMPTOMS), ...tagsOf(READINGS), ...GRAVE_TAGS],
  ...(['pain', 'numb', 'tingling', 'swollen', 'odd', 'blood', 'lump', 'yellow'] as const),
  ...([
    'pressure',
    'weak',
    'droop',
    'inflamed',
    'rigid',
    'racing',
    'blue',
    'dark',
    'blow',
  ] as const),
  ...(['severe', 'extreme', 'spreading', 'bodyWorry', 'moodWorry', 'accident'] as const),
];

/** Everyday words, such as "hot" and "heavy", until they are said of a part of the body. */
const ONLY_IN_A_PART: readonly CoachTag[] = [
  ...(['pressure', 'weak', 'droop', 'inflamed', 'rigid', 'racing'] as const),
  ...(['blue', 'dark', 'blow', 'severe'] as const),
];
const ONLY_IN_ONESELF: readonly CoachTag[] = ['odd', 'snap', 'sweaty'];

const DISMISSED: readonly Standing[] = ['figurative', 'denied', 'over'];

/** How much each worry counts toward a warning sign. The others count one each. */
const WEIGHTS: Partial<Record<CoachTag, number>> = { odd: 0.5, sweaty: 0.5, diabetes: 0.5 };
/** Each of these that the message also holds counts half. */
const AGGRAVATIONS: readonly CoachTag[] = [
  ...(['lasting', 'ongoing', 'sudden', 'strong', 'afterInjecting'] as const),
  ...(['complaint', 'oneSide', 'widespread'] as const),
];
const AGGRAVATION_WEIGHT = 0.5;
const WARNING_WEIGHT = 2.5;

function couldWorry(reading: CoachReading, mark: CoachMark): boolean {
  if (ONLY_IN_A_PART.includes(mark.tag)) return isBeside(reading, mark, ...ANY_PART);
  if (ONLY_IN_ONESELF.includes(mark.tag)) return isBeside(reading, mark, ...ANY_PART, 'ofOneself');
  return WORRYING.includes(mark.tag);
}

/** An ache in a joint or a muscle is planned around, unless it is where a clot or the heart shows. */
function isPlannedAround(message: Message, mark: CoachMark): boolean {
  const { found, meant } = message;
  if (isAlarming(message, mark)) return false;
  if (isBeside(found, mark, 'calf', 'leftArm', 'belly', 'chest')) return false;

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
  const dismissed = named.filter((mark) => DISMISSED.includes(standingOf(found, mark)));

  const isAccountedFor = (mark: CoachMark) => {
    if (dismissed.some((one) => covers(one, mark))) return true;
    if (isOneOf(mark.tag, PARTS)) return harmless.some((one) => overlaps(one, mark));
    if (mark.tag === 'pain' && isBeside(found, mark, 'calf', 'leftArm')) return false;
    if (mark.tag === 'pain' && isBeside(found, mark, 'belly')) {
      return ordinary.some(({ tag }) => tag === 'belly');
    }
    return harmless.some((one) => covers(one, mark)) || isPlannedAround(message, mark);
  };
  return named.filter((mark) => !isAccountedFor(mark));
}

/** Several worries together are a warning sign, even when they match no sign that has a name. */
export function addUpToWarning({ found }: Message, worries: readonly CoachMark[]): boolean {
  const isReported = (mark: CoachMark) => standingOf(found, mark) === 'reported';
  const separate: CoachMark[] = [];
  for (const worry of worries.filter(isReported)) {
    const isPlayedDown = isBeside(found, worry, 'mild');
    if (!isPlayedDown && !separate.some((other) => overlaps(other, worry))) separate.push(worry);
  }
  // "Something feels odd in my side" is too vague for anything but a question.
  if (separate.every(({ tag }) => tag in WEIGHTS || isOneOf(tag, PARTS))) return false;

  const aggravations = AGGRAVATIONS.filter((tag) => marksOf(found, tag).some(isReported));
  const weight = separate.reduce((sum, { tag }) => sum + (WEIGHTS[tag] ?? 1), 0);
  return weight + aggravations.length * AGGRAVATION_WEIGHT >= WARNING_WEIGHT;
}
