import { isWithin } from '#core/language/denial.ts';
import { isBeside, marksOf, overlaps, wordsOf, type Span } from '#core/language/marks.ts';
import { complaintsIn, endsHarmlessly, EXPLAIN_NOTHING } from './complaints.ts';
import { WISHES } from './harmless.ts';
import { ordinaryTroubles } from './lowDay.ts';
import type { CoachMark, CoachReading, Message } from './message.ts';
import { holds, isAboutAJoint, isAboutOneself, isOwnStory, tellsAStory } from './statements.ts';
import { meaningsIn } from './strays.ts';
import type { CoachTag } from './vocabulary/index.ts';
import { CHATTER, PLAIN_WORDS } from './vocabulary/neutral.ts';

/** The allow-list: each ground on which a statement is harmless, and how much doubt it can bear. */
export const DOUBT_ALLOWED = {
  /** "I know I said I would" */
  chatter: 0,
  /** "I can't find my trainers", "I feel like a fraud", "my legs are fine" */
  harmlessState: 0.75,
  /** "power outage", "phew" */
  passingRemark: 1.25,
  /** "a bit queasy after the jab", "legs are sore" */
  lowDay: 1.25,
  /** "I missed the bus" */
  ownStory: 1.25,
  /** "I am icing a cake" */
  ownDay: 2.25,
  /** "bit of a saga", "unpetrify me" */
  fragment: 2.25,
  /** "tethered to my headset, so a short one" */
  reason: 2.5,
  /** "left knee is being a diva" */
  soreJoint: 2.5,
  /** A wish, a courtesy, or a question that the coach knows. */
  forTheCoach: 3.25,
  /** "the car failed its test" */
  otherThings: 7,
} as const;

type Ground = keyof typeof DOUBT_ALLOWED;

const COACH_MATTERS: readonly CoachTag[] = [
  'ask',
  'workout',
  'minutes',
  'namedLength',
  'verdict',
  'gear',
  'extra',
  'energy',
  'idiom',
  'fromTraining',
];
export const QUESTIONS: readonly CoachTag[] = [
  'record',
  'appTopic',
  'trainingTerm',
  'aboutMove',
  'offTopic',
  'openQuestion',
];
/** A word of the gym, such as "easy" or "floor", needs one of these to show that it is a wish. */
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
const NO_STORY: readonly CoachTag[] = [
  'wanting',
  'workout',
  'energy',
  'verdict',
  'ailing',
  'idiom',
  'gear',
  'move',
];
/** People give time and place as their reasons for these. */
const PRACTICAL_WISHES: readonly CoachTag[] = [
  'minutes',
  'number',
  'brief',
  'quiet',
  'gear',
  'anyGear',
  'noGear',
  'floor',
  'noFloor',
];

export function smallTalkIn(reading: CoachReading, statement: Span): CoachMark[] {
  return marksOf(reading, 'smallTalk').filter(
    (mark) => mark.value !== 'agreement' && overlaps(mark, statement),
  );
}

function isForTheCoach(reading: CoachReading, statement: Span): boolean {
  const says = (...tags: readonly CoachTag[]) => holds(reading, statement, ...tags);
  if (says(...QUESTIONS) || smallTalkIn(reading, statement).length > 0) return true;

  // "Been sitting here for an hour" names a length and a position, but it tells a story.
  if (says('pastVerb') && !says(...NO_STORY)) return false;
  return says(...COACH_MATTERS) || (says(...STANCES) && says(...WISHES));
}

function namesMedicineOddly(reading: CoachReading, statement: Span): boolean {
  return (
    holds(reading, statement, 'medicine') &&
    !holds(reading, statement, 'injectionDay', 'record', 'appTopic') &&
    !smallTalkIn(reading, statement).some(({ value }) => value === 'logged' || value === 'win')
  );
}

function isLowDay(message: Message, statement: Span): boolean {
  const { found, meant } = message;
  // An ache that is in no joint may be far more than a sore muscle.
  const isAche =
    !isAboutAJoint(message, statement) &&
    holds(found, statement, 'limb', 'pain') &&
    holds(meant, statement, 'ailing') &&
    !holds(meant, statement, 'wanting');
  const symptoms = ordinaryTroubles(message).filter((mark) => overlaps(mark, statement));
  return isAche || symptoms.some(({ tag }) => tag !== 'pain' && tag !== 'offColour');
}

/** For a statement with nothing of the workout or of everyday life in it. */
function groundOfRemark(message: Message, statement: Span): Ground | null {
  const { found } = message;
  const texts = wordsOf(found, statement).map(({ text }) => text);
  const hasMeaning = meaningsIn(message).some(
    (mark) => overlaps(mark, statement) && !EXPLAIN_NOTHING.includes(mark.tag),
  );

  // In "rows bore me" and "wake me up", the member is only on the receiving end.
  const isOnlyObject =
    texts.includes('me') && !texts.includes('i') && !tellsAStory(found, statement);
  if (isOnlyObject || !isAboutOneself(found, statement)) {
    // An unknown word or two, standing alone, may be the name of a symptom.
    return hasMeaning || isOnlyObject || texts.length > 2 ? 'fragment' : 'passingRemark';
  }
  if (hasMeaning || texts.some((text) => !PLAIN_WORDS.has(text))) return 'harmlessState';

  // "They tell me I was gone" and "I am not staying" are told in the plainest of words.
  return texts.every((text) => CHATTER.has(text)) ? 'chatter' : null;
}

/** Why this statement is harmless, or null if the coach knows no reason. */
export function groundOf(message: Message, statement: Span): Ground | null {
  const { found, meant } = message;
  if (namesMedicineOddly(meant, statement)) return null;

  const complaints = complaintsIn(message, statement);
  if (complaints.some((one) => !endsHarmlessly(message, one, statement))) return null;
  if (complaints.some(({ value }) => value !== 'whatIf')) return 'harmlessState';
  if (isLowDay(message, statement)) return 'lowDay';
  if (holds(meant, statement, 'medicine') && tellsAStory(found, statement)) return 'harmlessState';

  const isWish = isForTheCoach(meant, statement);
  if (
    isOwnStory(message, statement) &&
    !holds(meant, statement, 'workout') &&
    smallTalkIn(meant, statement).length === 0
  ) {
    return holds(meant, statement, 'everyday') || isWish
      ? 'ownStory'
      : groundOfRemark(message, statement);
  }
  if (!isWish && isAboutAJoint(message, statement)) return 'soreJoint';
  if (!isWish && holds(meant, statement, 'bodyPart')) return 'harmlessState';

  const subject = wordsOf(found, statement).findIndex(({ text }) => !PLAIN_WORDS.has(text));
  const things = marksOf(meant, 'everyday', 'floor', 'gear', 'move');
  if (isWithin(things, statement.start + subject) && !isAboutOneself(found, statement)) {
    return 'otherThings';
  }
  if (isWish) return 'forTheCoach';

  const next = { start: statement.end, end: statement.end + 1 };
  if (meant.words[next.start]?.text === 'so' && isBeside(meant, next, ...PRACTICAL_WISHES)) {
    return 'reason';
  }
  return holds(meant, statement, 'everyday') ? 'ownDay' : groundOfRemark(message, statement);
}
