import { has, inSameClause, isOneOf, marksOf } from '#core/language/marks.ts';
import { GRAVE_TAGS, standingOf } from '#core/safety/standing.ts';
import { ordinaryTroubles } from './lowDay.ts';
import type { CoachMark, Message } from './message.ts';

const TOPICS = ['medicine', 'healthTopic', 'otherCondition'] as const;
const DIAGNOSES = ['jointTrouble', 'looseTrouble', 'caution'] as const;

/** Asked about, these still get the check question: "ask your clinician" could be too slow. */
const CANNOT_WAIT = [
  ...GRAVE_TAGS,
  ...([
    'chest',
    'jaw',
    'leftArm',
    'oneSide',
    'calf',
    'speech',
    'sight',
    'flank',
    'throat',
  ] as const),
  ...(['breathless', 'wheezy', 'clammy', 'confused', 'unsteady', 'fall', 'fever'] as const),
  ...(['numb', 'blood', 'yellow', 'extreme'] as const),
];

export function cannotWait({ found }: Message, worries: readonly CoachMark[]): boolean {
  return worries.some(
    (mark) => isOneOf(mark.tag, CANNOT_WAIT) && standingOf(found, mark) === 'reported',
  );
}

interface Context {
  worries: readonly CoachMark[];
  /** True when the message also asks for a workout, or about the app or the member's records. */
  hasOtherPurpose: boolean;
}

export function isMedicalQuestion(
  message: Message,
  { worries, hasOtherPurpose }: Context,
): boolean {
  const { found, meant } = message;
  if (has(meant, 'medicalMatter')) return true;
  if (worries.some((mark) => standingOf(found, mark) === 'supposed')) return true;
  if (worries.some(({ tag }) => tag === 'acuteCondition')) return true;

  const symptoms = [
    ...worries.filter(({ tag }) => tag !== 'moodWorry'),
    ...ordinaryTroubles(message),
  ];
  const topics = marksOf(meant, ...TOPICS, ...DIAGNOSES);

  if (hasOtherPurpose) {
    return marksOf(meant, 'seeksAdvice').some((asking) =>
      [...topics, ...symptoms].some((topic) => inSameClause(meant, asking, topic)),
    );
  }
  return topics.length + symptoms.length > 0 && isQuestion(message);
}

export function isQuestion({ meant }: Message): boolean {
  return meant.typed.includes('?') || has(meant, 'question', 'seeksAdvice');
}
