import { has, inSameClause, isOneOf, marksOf } from '#core/language/marks.ts';
import { wordSet } from '#core/language/wordSet.ts';
import { GRAVE_TAGS, standingOf } from '#core/safety/standing.ts';
import { ordinaryTroubles } from './lowDay.ts';
import type { CoachMark, Message } from './message.ts';

/** "Omeprazole or Pepcid" is a question, with or without its mark. */
const CHOICES = wordSet('or vs versus');
const TOPICS = ['medicine', 'healthTopic', 'otherCondition'] as const;
const DIAGNOSES = ['jointTrouble', 'looseTrouble', 'caution'] as const;

const OTHER_PURPOSES = [
  'workout',
  'ask',
  'minutes',
  'effort',
  'chair',
  'record',
  'appTopic',
] as const;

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
    ...worries.filter(({ tag }) => tag !== 'moodWorry' && tag !== 'odd'),
    ...ordinaryTroubles(message),
  ];
  const topics = marksOf(meant, ...TOPICS, ...DIAGNOSES);

  if (!hasOtherPurpose) {
    const isChoice = marksOf(meant, 'medicine').some(({ end }) =>
      CHOICES.has(meant.words[end]?.text ?? ''),
    );
    return topics.length + symptoms.length > 0 && (isChoice || isQuestion(message));
  }

  const asksAbout = (tag: 'seeksAdvice' | 'question', subjects: CoachMark[]) =>
    marksOf(meant, tag).some((asking) => subjects.some((one) => inSameClause(meant, asking, one)));
  if (asksAbout('seeksAdvice', [...topics, ...symptoms])) return true;

  // "Can I have something light after my shot?" is about the workout; "can I skip my shot?" is not.
  if (has(meant, ...OTHER_PURPOSES)) return false;
  const medicines = marksOf(meant, 'medicine');
  return asksAbout('question', medicines) || (medicines.length > 0 && has(meant, 'seeksAdvice'));
}

export function isQuestion({ meant }: Message): boolean {
  return meant.typed.includes('?') || has(meant, 'question', 'seeksAdvice');
}
