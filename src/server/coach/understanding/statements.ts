import { isWithin } from '#core/language/denial.ts';
import { clausesOf, has, marksOf, overlaps, wordsOf, type Span } from '#core/language/marks.ts';
import { wordSet } from '#core/language/wordSet.ts';
import { WISHES } from './harmless.ts';
import { ordinaryTroubles } from './lowDay.ts';
import type { CoachReading, Message } from './message.ts';
import type { CoachTag } from './vocabulary/index.ts';
import { PLAIN_WORDS } from './vocabulary/neutral.ts';

export type Subject =
  | 'body'
  /** The medicine, named for some other reason than the usual ones. */
  | 'medicine'
  | 'lowDay'
  | 'workout'
  /** The member, and nothing that the coach knows of. */
  | 'oneself'
  /** The member and something everyday: "I burnt the toast". */
  | 'ownDay'
  /** Something everyday, with the member left out: "the car failed its test". */
  | 'otherThings'
  | 'nothingKnown';

/** Any of these makes a statement one about a workout. */
const WORKOUT_MATTERS: readonly CoachTag[] = [
  'ask',
  'workout',
  'minutes',
  'namedLength',
  'verdict',
  'gear',
  'extra',
  'energy',
  'record',
  'idiom',
];
/** So does a wish, but only with one of these to show that it is meant as one. */
const STANCES: readonly CoachTag[] = [
  'wanting',
  'refusal',
  'refusedAfter',
  'trainIt',
  'wholeBody',
  'ailing',
  'sound',
  'care',
];

const ONESELF = wordSet('i me myself');
/** People leave out the "I": "been having these turns". */
const OPENS_A_STORY = wordSet('been went came had woke nearly almost keep kept not never');
const NEW_SUBJECTS = wordSet('i it he she they my now then there');

function opensAStory(text: string): boolean {
  return OPENS_A_STORY.has(text) || (text.endsWith('ed') && !PLAIN_WORDS.has(text));
}

/** Clauses, cut again wherever "and" brings in a new subject. */
export function statementsOf(reading: CoachReading): Span[] {
  return clausesOf(
    reading,
    (at) =>
      reading.words[at]?.text === 'and' && NEW_SUBJECTS.has(reading.words[at + 1]?.text ?? ''),
  );
}

/** A word of the gym, such as "easy" or "floor", does not by itself make a statement a request. */
export function subjectOf(message: Message, statement: Span): Subject {
  const { found, meant } = message;
  const words = wordsOf(found, statement);
  const holds = (...tags: readonly CoachTag[]) =>
    meant.marks.some((mark) => overlaps(mark, statement) && tags.includes(mark.tag));

  const isGoodNews = marksOf(meant, 'smallTalk').some(
    (mark) => mark.value !== 'agreement' && overlaps(mark, statement),
  );
  // "Been sitting here for an hour" names a length and a position, but it tells a story.
  const isStory =
    holds('pastVerb') &&
    !holds('wanting', 'workout', 'energy', 'verdict', 'ailing', 'idiom', 'gear', 'move');
  const isAboutWorkout =
    isGoodNews ||
    (!isStory && (holds(...WORKOUT_MATTERS) || (holds(...STANCES) && holds(...WISHES))));

  // Queasiness is ordinary only when little more is said of it.
  const symptoms = ordinaryTroubles(message).filter(
    ({ tag }) => tag !== 'pain' && tag !== 'offColour',
  );
  if (symptoms.some((symptom) => overlaps(symptom, statement))) return 'lowDay';
  if (holds('medicine') && !holds('injectionDay', 'record', 'appTopic')) return 'medicine';
  if (holds('bodyPart') && !isAboutWorkout) return 'body';

  const isAboutOneself =
    words.some(({ text }) => ONESELF.has(text)) || opensAStory(words[0]?.text ?? '');
  const subjectAt = statement.start + words.findIndex(({ text }) => !PLAIN_WORDS.has(text));
  const isAboutThings = isWithin(marksOf(meant, 'everyday', 'floor', 'gear', 'move'), subjectAt);

  if (isAboutThings && !isAboutOneself) return 'otherThings';
  if (isAboutWorkout) return 'workout';
  if (holds('everyday')) return 'ownDay';
  // In "rows bore me", the member is only on the receiving end.
  const isOnlyObject =
    (holds('move', 'effort', 'refusal') || (words[0]?.text === 'they' && has(meant, 'move'))) &&
    words.every(({ text }) => text !== 'i');
  return isAboutOneself && !isOnlyObject ? 'oneself' : 'nothingKnown';
}
