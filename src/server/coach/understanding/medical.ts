import {
  covers,
  has,
  inSameClause,
  isBeside,
  isOneOf,
  marksOf,
  overlaps,
  tagsOf,
  type Span,
} from '#core/language/marks.ts';
import { GRAVE_TAGS, standingOf } from '#core/safety/standing.ts';
import { HINTS } from '#core/safety/vocabulary/despair.ts';
import { groundOf } from './grounds.ts';
import { ordinaryTroubles } from './lowDay.ts';
import type { CoachMark, CoachReading, Message } from './message.ts';
import { statementsOf, tellsAStory } from './statements.ts';
import { straysIn } from './strays.ts';
import { OMINOUS_WORDS } from './vocabulary/doubtful.ts';
import type { CoachTag } from './vocabulary/index.ts';

/** No list holds every condition, operation and drug, but their endings give most of them away. */
const CLINICAL_ENDING =
  /.{3}(itis|osis|emia|pathy|algia|ectomy|oscopy|plasty|cillin|mycin|azole|olol|pril|sartan|statin|tide|zepam|oxetine|flozin|gliptin|triptan|dipine|profen)$/;
const TOPICS = ['medicine', 'unnamedMedicine', 'healthTopic', 'otherCondition'] as const;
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
  ...tagsOf(HINTS),
  'lowMood',
  'accident',
  'lostAbility',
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

export function cannotWait(message: Message, worries: readonly CoachMark[]): boolean {
  const { found, meant } = message;
  const isUrgent = (mark: CoachMark) =>
    isOneOf(mark.tag, CANNOT_WAIT) && standingOf(found, mark) === 'reported';
  // "Should I skip a dose? I blacked out twice."
  const isGraveStory = (statement: Span) =>
    tellsAStory(found, statement) &&
    groundOf(message, statement) !== 'otherThings' &&
    !isBeside(meant, statement, 'question', 'seeksAdvice', 'medicalMatter') &&
    straysIn(message, statement).some(({ text }) => OMINOUS_WORDS.has(text));

  return worries.some(isUrgent) || statementsOf(found).some(isGraveStory);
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

function hasOtherSubject(reading: CoachReading): boolean {
  return (
    has(
      reading,
      ...OTHER_PURPOSES,
      'move',
      'exercise',
      'gear',
      'floor',
      'upright',
      'timesAWeek',
      'offTopic',
      'aside',
    ) || marksOf(reading, 'everyday').some(({ value }) => value !== 'food')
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
  const isAboutTheApp = (matter: Span) =>
    marksOf(meant, 'appTopic').some((topic) => overlaps(topic, matter) && topic.end > matter.end);
  if (!marksOf(meant, 'medicalMatter').every(isAboutTheApp)) return true;
  if (has(meant, 'asksIfSafe') && !has(meant, 'move', 'exercise', 'appTopic', 'minutes')) {
    return true;
  }
  if (worries.some((mark) => standingOf(found, mark) === 'supposed')) return true;
  if (worries.some(({ tag }) => tag === 'acuteCondition')) return true;

  const symptoms = [...worries.filter(({ tag }) => tag !== 'odd'), ...ordinaryTroubles(message)];
  const topics = [...marksOf(meant, ...TOPICS, ...DIAGNOSES), ...clinicalWords(meant)];

  if (!hasOtherPurpose) {
    if (has(meant, 'asksOfOneself') && !hasOtherSubject(meant)) return true;

    // "My eye sees nothing??" has a question mark and no question.
    const isAsked = has(meant, 'question', 'seeksAdvice');
    return isQuestion(message) && (topics.length > 0 || (symptoms.length > 0 && isAsked));
  }

  const asksAbout = (tag: 'seeksAdvice' | 'question', subjects: Span[]) =>
    marksOf(meant, tag).some((asking) => subjects.some((one) => inSameClause(meant, asking, one)));
  if (asksAbout('seeksAdvice', [...topics, ...symptoms])) return true;

  // "Can I have something light after my shot?" is about the workout; "can I skip my shot?" is not.
  const medicines = marksOf(meant, 'medicine');
  if (has(meant, ...OTHER_PURPOSES)) {
    return (
      !has(meant, 'workout', 'minutes', 'ask', 'injectionDay', 'record', 'appTopic') &&
      asksAbout('question', medicines)
    );
  }
  return asksAbout('question', topics) || (medicines.length > 0 && has(meant, 'seeksAdvice'));
}

export function isQuestion({ meant }: Message): boolean {
  return meant.typed.includes('?') || has(meant, 'question', 'seeksAdvice');
}
