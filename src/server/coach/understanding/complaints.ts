import { isWithin } from '#core/language/denial.ts';
import { covers, marksOf, overlaps, type Span } from '#core/language/marks.ts';
import { LENGTHS, WISHES } from './harmless.ts';
import type { CoachMark, Message } from './message.ts';
import { holds, isAboutAJoint, isAboutSomeoneElse } from './statements.ts';
import { meaningsIn } from './strays.ts';
import type { CoachTag } from './vocabulary/index.ts';

/** "I can't keep my tablets in" is not made harmless by the tablets. */
export const EXPLAIN_NOTHING: readonly CoachTag[] = [
  'medicine',
  'healthTopic',
  'number',
  'otherCount',
];
/** "I wouldn't mind if a bus hit me" is not about the bus. */
const ENDS_A_WHAT_IF: readonly CoachTag[] = [
  ...WISHES.filter((tag) => tag !== 'floor'),
  ...LENGTHS,
  'number',
  'brief',
  'workout',
  'ask',
];

const MAX_WORDS_TO_A_JOINT = 7;

/** The member's own complaints in a statement. The "can't" of "can't get on the floor" is none. */
export function complaintsIn(message: Message, statement: Span): CoachMark[] {
  const { found, meant } = message;
  const isSpokenFor = (complaint: CoachMark) =>
    meaningsIn(message).some((mark) => mark.tag !== 'everyday' && covers(mark, complaint));
  const hasOtherSubject = (complaint: CoachMark) =>
    isAboutAJoint(message, {
      ...statement,
      end: Math.min(statement.end, complaint.end + MAX_WORDS_TO_A_JOINT),
    }) ||
    holds(meant, statement, 'aboutMove', 'appTopic', 'offTopic', 'fromTraining') ||
    (complaint.value === 'opening' && isAboutSomeoneElse(found, complaint));

  return marksOf(found, 'complaint').filter(
    (complaint) =>
      isWithin([statement], complaint.start) &&
      !isSpokenFor(complaint) &&
      (complaint.value === 'whole' || !hasOtherSubject(complaint)),
  );
}

/** "I can't…", "I keep…" and "I feel…" must lead to something that is known to be harmless. */
export function endsHarmlessly(message: Message, complaint: CoachMark, statement: Span): boolean {
  const { found } = message;
  const { value: shape, start } = complaint;
  if (shape === 'whole') return false;

  const reach = shape === 'opening' ? { ...statement, start } : statement;
  const endings = [...meaningsIn(message), ...marksOf(found, 'stiff', 'neutral')].filter((mark) =>
    overlaps(mark, reach),
  );
  if (shape === 'whatIf') return endings.some(({ tag }) => ENDS_A_WHAT_IF.includes(tag));

  // "I can't do legs" is a wish. "I can't trust my legs" is not.
  const isOwnBody = (mark: CoachMark) =>
    mark.tag === 'focus' &&
    found.words[mark.start - 1]?.text === 'my' &&
    found.words[start]?.text === 'cannot';
  if (endings.some(isOwnBody)) return false;

  return endings.some(
    (mark) =>
      !EXPLAIN_NOTHING.includes(mark.tag) &&
      mark.value !== 'agreement' &&
      (mark.tag !== 'neutral' || mark.start === complaint.end),
  );
}
