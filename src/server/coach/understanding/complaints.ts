import {
  inSameClause,
  isBeside,
  marksOf,
  overlaps,
  wordsBetween,
  wordsOf,
  type Span,
} from '#core/language/marks.ts';
import type { CoachMark, Message } from './message.ts';
import { DOUBT, doubtOver } from './strays.ts';
import type { CoachTag } from './vocabulary/index.ts';
import { PLAIN_WORDS } from './vocabulary/neutral.ts';

/** "I feel like a car is parked on me" is not about the car. */
const ENDS_NO_COMPLAINT: readonly CoachTag[] = ['everyday', 'workout', 'medicine', 'healthTopic'];

const MAX_WORDS_TO_AN_ENDING = 3;

/** "I can't…", "I keep…" and "I feel…" must lead to something that is known to be harmless. */
export function openComplaint({ found }: Message, meanings: CoachMark[]): Span | undefined {
  const leadsTo = (complaint: CoachMark, meaning: Span) =>
    (complaint.value === 'opening' || overlaps(complaint, meaning)) &&
    meaning.end > complaint.start &&
    inSameClause(found, complaint, meaning) &&
    (found.words[complaint.start]?.text === 'cannot' ||
      wordsBetween(complaint, meaning) <= MAX_WORDS_TO_AN_ENDING) &&
    found.words.slice(complaint.end, meaning.start).every(({ text }) => PLAIN_WORDS.has(text));

  // "I can't do legs" is a wish. "I can't use my legs" is not.
  const isOwnBody = ({ tag, start }: CoachMark) =>
    tag === 'focus' && found.words[start - 1]?.text === 'my';

  const endings = [
    ...meanings.filter(
      (mark) =>
        !ENDS_NO_COMPLAINT.includes(mark.tag) && mark.value !== 'agreement' && !isOwnBody(mark),
    ),
    ...marksOf(found, 'ailing', 'sound').filter((mark) => isBeside(found, mark, 'joint', 'focus')),
    ...marksOf(found, 'stiff'),
    ...marksOf(found, 'neutral').filter(
      (mark) =>
        found.words[mark.start - 1]?.text === 'cannot' &&
        wordsOf(found, mark).every((word) => doubtOver(word) === DOUBT.little),
    ),
  ];
  return marksOf(found, 'complaint').find(
    (complaint) => !endings.some((meaning) => leadsTo(complaint, meaning)),
  );
}
