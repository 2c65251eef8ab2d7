import { marksOf, overlaps, type Span } from '#core/language/marks.ts';
import { complaintsIn } from './complaints.ts';
import { QUESTIONS, smallTalkIn } from './grounds.ts';
import { CHANGES, LENGTHS, WISHES } from './harmless.ts';
import { ordinaryTroubles } from './lowDay.ts';
import type { CoachMark, Message } from './message.ts';
import { holds, statementsOf, tellsAStory } from './statements.ts';
import type { CoachTag } from './vocabulary/index.ts';

/** These ask for a workout wherever they stand. */
const SELF_EVIDENT: readonly CoachTag[] = [
  'ask',
  'effort',
  'verdict',
  'energy',
  'care',
  'extra',
  'trainedToday',
  'swap',
  'noGear',
  'noFloor',
  'mustSit',
  'jointTrouble',
  'acquired',
  'unearthed',
];
const WISHABLE: readonly CoachTag[] = [
  ...WISHES,
  ...LENGTHS,
  ...CHANGES,
  'workout',
  'brief',
  'number',
  'busy',
  'place',
];
const STANCES: readonly CoachTag[] = ['wanting', 'ailing', 'refusal', 'trainIt', 'gear', 'joint'];
const POSTURES: readonly CoachTag[] = ['chair', 'upright'];

/** The "sat" of "sat in the garage last night" and the hour of "since an hour" are no wishes. */
function statesAWish(message: Message, statement: Span): boolean {
  const { meant } = message;
  const isHere = (mark: Span) => overlaps(mark, statement);
  if (holds(meant, statement, ...SELF_EVIDENT) || ordinaryTroubles(message).some(isHere)) {
    return true;
  }

  const isComplaint = complaintsIn(message, statement).length > 0;
  const isIncidental = (wish: CoachMark) => {
    const before = meant.words[wish.start - 1]?.text;
    if (
      (before === 'since' && !meant.words[wish.start]?.afterPause) ||
      (isComplaint && POSTURES.includes(wish.tag))
    ) {
      return true;
    }
    if (wish.tag === 'focus' && before === 'my' && isComplaint) return true;
    const isPast =
      tellsAStory(meant, { ...statement, end: wish.start }) || holds(meant, statement, 'otherTime');
    return isPast && wish.end < statement.end && !holds(meant, statement, ...STANCES);
  };
  return marksOf(meant, ...WISHABLE).some((wish) => isHere(wish) && !isIncidental(wish));
}

/** A plan needs one. */
export function hasWish(message: Message): boolean {
  return statementsOf(message.found).some((statement) => statesAWish(message, statement));
}

export function hasPurpose(message: Message): boolean {
  const { meant } = message;
  const whole = { start: 0, end: meant.words.length };
  return (
    holds(meant, whole, ...QUESTIONS, 'mood', 'goodNews') ||
    smallTalkIn(meant, whole).length > 0 ||
    hasWish(message)
  );
}
