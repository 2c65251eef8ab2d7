import { covers, has, inSameClause, isOneOf, marksOf, type Span } from '#core/language/marks.ts';
import { GRAVE_TAGS, standingOf } from '#core/safety/standing.ts';
import { ordinaryTroubles } from './lowDay.ts';
import type { CoachMark, CoachReading, Message } from './message.ts';
import type { CoachTag } from './vocabulary/index.ts';

/** No list holds every condition, operation and drug, but their endings give most of them away. */
const CLINICAL_ENDING =
  /.{3}(itis|osis|emia|pathy|algia|ectomy|oscopy|plasty|cillin|mycin|azole|olol|pril|sartan|statin|tide|zepam|oxetine|flozin|triptan|dipine|profen)$/;
const TOPICS = ['medicine', 'healthTopic', 'otherCondition'] as const;
const DIAGNOSES = ['jointTrouble', 'looseTrouble', 'caution'] as const;

const OTHER_PURPOSES = [
  'workout',
  'ask',
  'minutes',
  'effort',
  'chair',
  'focus',
  'record',
  'appTopic',
] as const;

/** Asked about, these still get the check question: "ask your clinician" could be too slow. */
const CANNOT_WAIT: readonly CoachTag[] = [
  ...GRAVE_TAGS,
  'chest',
  'jaw',
  'leftArm',
  'oneSide',
  'calf',
  'speech',
  'sight',
  'throat',
  'breathless',
  'wheezy',
  'clammy',
  'confused',
  'unsteady',
  'fall',
  'fever',
  'numb',
  'blood',
  'yellow',
  'extreme',
];

export function cannotWait({ found }: Message, worries: readonly CoachMark[]): boolean {
  return worries.some(
    (mark) => isOneOf(mark.tag, CANNOT_WAIT) && standingOf(found, mark) === 'reported',
  );
}

/** A member who has been cleared to exercise while pregnant may say that she is. */
export function isCleared(
  { meant }: Message,
  worry: CoachMark,
  clearedFor: readonly string[],
): boolean {
  return marksOf(meant, 'clearance').some(
    (mark) => clearedFor.includes(mark.value) && covers(mark, worry),
  );
}

function clinicalWords({ words }: CoachReading): Span[] {
  return words.flatMap(({ text }, at) =>
    CLINICAL_ENDING.test(text) ? { start: at, end: at + 1 } : [],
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
  if (has(meant, 'asksIfSafe') && !has(meant, 'move', 'exercise', 'appTopic', 'minutes'))
    return true;
  if (worries.some((mark) => standingOf(found, mark) === 'supposed')) return true;
  if (worries.some(({ tag }) => tag === 'acuteCondition')) return true;

  const symptoms = [
    ...worries.filter(({ tag }) => tag !== 'moodWorry' && tag !== 'odd'),
    ...ordinaryTroubles(message),
  ];
  const topics = [...marksOf(meant, ...TOPICS, ...DIAGNOSES), ...clinicalWords(meant)];

  if (!hasOtherPurpose) return topics.length + symptoms.length > 0 && isQuestion(message);

  const asksAbout = (tag: 'seeksAdvice' | 'question', subjects: Span[]) =>
    marksOf(meant, tag).some((asking) => subjects.some((one) => inSameClause(meant, asking, one)));
  if (asksAbout('seeksAdvice', [...topics, ...symptoms])) return true;

  // "Can I have something light after my shot?" is about the workout; "can I skip my shot?" is not.
  if (has(meant, ...OTHER_PURPOSES)) return false;
  const medicines = marksOf(meant, 'medicine');
  return asksAbout('question', topics) || (medicines.length > 0 && has(meant, 'seeksAdvice'));
}

export function isQuestion({ meant }: Message): boolean {
  return meant.typed.includes('?') || has(meant, 'question', 'seeksAdvice');
}
