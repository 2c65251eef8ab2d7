import { isWithin } from '#core/language/denial.ts';
import {
  clausesOf,
  covers,
  inSameClause,
  inSameSentence,
  marksOf,
  overlaps,
  tagsOf,
  wordsOf,
  type Span,
} from '#core/language/marks.ts';
import { isNumber } from '#core/language/words.ts';
import { GRAVE_TAGS, standingOf, type Standing } from '#core/safety/standing.ts';
import { BODY_PARTS } from '#core/safety/vocabulary/bodyParts.ts';
import { READINGS } from '#core/safety/vocabulary/readings.ts';
import { SYMPTOMS } from '#core/safety/vocabulary/sensations.ts';
import { isAlarming, ordinaryTroubles } from './lowDay.ts';
import { isKnownWord, type CoachMark, type CoachReading, type Message } from './message.ts';
import { PLAIN_WORDS } from './vocabulary/everyday.ts';
import type { CoachTag } from './vocabulary/index.ts';

/** Words of a message that nothing harmless accounts for. Any of them stops a plan. */
export interface Leftover {
  /** A worrying word, the shape of a complaint, or simply words that were not understood. */
  cause: 'body' | 'mood' | 'complaint' | 'unread';
  span: Span;
}

const PARTS = tagsOf(BODY_PARTS);

const ALWAYS_WORRYING: readonly CoachTag[] = [
  ...[...PARTS, ...tagsOf(SYMPTOMS), ...tagsOf(READINGS), ...GRAVE_TAGS],
  ...(['pain', 'numb', 'tingling', 'swollen', 'odd', 'blood', 'lump', 'yellow'] as const),
  ...(['extreme', 'spreading', 'bodyWorry', 'moodWorry', 'accident'] as const),
];

/** Everyday words, such as "hot" and "heavy", until they are said of a part of the body. */
const WORRYING_IN_A_PART: readonly CoachTag[] = [
  ...(['pressure', 'weak', 'droop', 'inflamed', 'rigid', 'racing'] as const),
  ...(['blue', 'dark', 'pale', 'blow', 'severe'] as const),
];

/** Phrases that are harmless in every word. */
const HARMLESS: readonly CoachTag[] = [
  ...(['effort', 'verdict', 'energy', 'energyScore', 'offColour', 'focus', 'wholeBody'] as const),
  ...(['gear', 'anyGear', 'noGear', 'move', 'absentMove', 'exercise', 'care'] as const),
  ...(['joint', 'jointTrouble', 'looseTrouble', 'noJoint', 'lowImpact', 'quiet'] as const),
  ...(['mustSit', 'noFloor', 'noChair', 'chair', 'seat', 'upright', 'floor'] as const),
  ...(['aside', 'idiom', 'brief', 'smallTalk', 'appTopic', 'trainingTerm'] as const),
];

/** With those, everything that gives a clause a meaning that the coach knows. */
const MEANINGFUL: readonly CoachTag[] = [
  ...HARMLESS,
  ...(['minutes', 'hours', 'number', 'namedLength', 'otherCount', 'shorter', 'longer'] as const),
  ...(['halved', 'weekday', 'timesAWeek', 'extra', 'another', 'different', 'swap'] as const),
  ...(['place', 'dropThem', 'workout', 'ask', 'everyday', 'medicine', 'healthTopic'] as const),
  ...(['record', 'aboutMove', 'aboutPlan', 'recovered', 'allClear', 'otherCondition'] as const),
];

/** Words that only steer others. They are no leftovers, and give no meaning either. */
const STEERING: readonly CoachTag[] = [
  ...(['wanting', 'pastVerb', 'otherTime', 'refusal', 'refusedAfter', 'forGood', 'busy'] as const),
  ...(['ailing', 'sound', 'hedge', 'replaced', 'acquired', 'alreadyTrained', 'trainIt'] as const),
];

const DISMISSED: readonly Standing[] = ['figurative', 'denied', 'over'];

const MAX_STRAY_WORDS_ALONE = 1;
const MAX_STRAY_WORDS_BESIDE_MEANING = 4;
const MAX_UNKNOWN_SHARE = 0.3;

function isBeside(reading: CoachReading, mark: Span, tags: readonly CoachTag[]): boolean {
  return marksOf(reading, ...tags).some((other) => inSameClause(reading, other, mark));
}

/** An ache in a joint or a muscle is planned around, unless it is where a clot or the heart shows. */
function isPlannedAround(message: Message, mark: CoachMark): boolean {
  const { found, meant } = message;
  if (isAlarming(message, mark)) return false;
  if (isBeside(found, mark, ['calf', 'leftArm', 'belly', 'chest'])) return false;

  const isAiling = marksOf(meant, 'ailing', 'refusedAfter').some((cue) => overlaps(cue, mark));
  const isSlightSwelling = mark.tag === 'swollen' && isBeside(found, mark, ['mild']);
  const sites: CoachMark[] = marksOf(meant, 'joint', 'jointTrouble', 'looseTrouble');
  if (!isSlightSwelling) sites.push(...marksOf(meant, 'focus', 'move', 'exercise', 'floor'));

  return (isAiling || isSlightSwelling) && sites.some((site) => inSameSentence(meant, site, mark));
}

/** Reported words about the body, the mood or an accident that are no part of a harmless phrase. */
export function worriesIn(message: Message): CoachMark[] {
  const { found, meant } = message;
  const ordinary = ordinaryTroubles(message);
  const harmless = [...marksOf(meant, ...HARMLESS), ...ordinary];

  const isAccountedFor = (mark: CoachMark) => {
    if (PARTS.some((part) => part === mark.tag)) return harmless.some((one) => overlaps(one, mark));
    if (mark.tag === 'pain' && isBeside(found, mark, ['calf', 'leftArm'])) return false;
    if (mark.tag === 'pain' && isBeside(found, mark, ['belly'])) {
      return ordinary.some(({ tag }) => tag === 'belly');
    }
    return harmless.some((one) => covers(one, mark)) || isPlannedAround(message, mark);
  };

  const named = found.marks.filter(
    (mark) =>
      ALWAYS_WORRYING.includes(mark.tag) ||
      (WORRYING_IN_A_PART.includes(mark.tag) && isBeside(found, mark, [...PARTS, 'joint'])),
  );
  const dismissed = named.filter((mark) => DISMISSED.includes(standingOf(found, mark)));
  return named.filter(
    (mark) => !dismissed.some((one) => covers(one, mark)) && !isAccountedFor(mark),
  );
}

function meaningsIn(message: Message): CoachMark[] {
  const { found, meant } = message;
  const settled = marksOf(found, ...ALWAYS_WORRYING).filter(
    (mark) => standingOf(found, mark) !== 'reported',
  );
  return [...marksOf(meant, ...MEANINGFUL), ...ordinaryTroubles(message), ...settled];
}

/** "I can't…", "I keep…" and "I feel…" must lead to something that is known to be harmless. */
function openComplaint({ found }: Message, meanings: CoachMark[]): Span | undefined {
  const leadsTo = (complaint: Span, meaning: Span) =>
    meaning.end > complaint.start &&
    inSameClause(found, complaint, meaning) &&
    found.words.slice(complaint.end, meaning.start).every(({ text }) => PLAIN_WORDS.has(text));

  return marksOf(found, 'complaint').find(
    (complaint) => !meanings.some((meaning) => leadsTo(complaint, meaning)),
  );
}

function unreadClause({ found, meant }: Message, meanings: CoachMark[]): Span | undefined {
  const placed = [...meanings, ...marksOf(meant, ...STEERING)];

  return clausesOf(found).find((clause) => {
    const strays = wordsOf(found, clause).filter(
      ({ text }, at) =>
        !PLAIN_WORDS.has(text) && !isNumber(text) && !isWithin(placed, clause.start + at),
    );
    if (strays.length === 0) return false;

    // Something is said of "my leg", and it is neither a wish nor a known complaint.
    const isAboutTheBody =
      isBeside(meant, clause, ['ownPart']) &&
      !isBeside(meant, clause, ['wanting', 'ailing', 'sound', 'care', 'smallTalk', 'trainIt']);
    if (isAboutTheBody) return true;

    if (meanings.some((meaning) => overlaps(meaning, clause))) {
      return strays.length > MAX_STRAY_WORDS_BESIDE_MEANING;
    }
    return strays.length > MAX_STRAY_WORDS_ALONE || strays.some(({ text }) => !isKnownWord(text));
  });
}

/** Another language, or keys pressed at random. */
export function isUnreadable({ found: { words } }: Message): boolean {
  const unknown = words.filter(({ text }) => !isKnownWord(text));
  const isMostlyUnknown = unknown.length > 1 && unknown.length > words.length * MAX_UNKNOWN_SHARE;
  return isMostlyUnknown || unknown.length === words.length;
}

export function findLeftover(message: Message, worries: readonly CoachMark[]): Leftover | null {
  const mood = worries.find(({ tag }) => tag === 'moodWorry');
  if (mood) return { cause: 'mood', span: mood };
  if (worries[0]) return { cause: 'body', span: worries[0] };

  const meanings = meaningsIn(message);
  const complaint = openComplaint(message, meanings);
  if (complaint) return { cause: 'complaint', span: complaint };

  const clause = unreadClause(message, meanings);
  return clause ? { cause: 'unread', span: clause } : null;
}
