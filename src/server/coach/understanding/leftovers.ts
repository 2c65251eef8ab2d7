import { clausesOf, isBeside, marksOf, overlaps, type Span } from '#core/language/marks.ts';
import { openComplaint } from './complaints.ts';
import { WISHES } from './harmless.ts';
import { ordinaryTroubles } from './lowDay.ts';
import { isKnownWord, type CoachMark, type Message } from './message.ts';
import { statementsOf, subjectOf, type Subject } from './statements.ts';
import { DOUBT, doubtOver, meaningsIn, straysIn } from './strays.ts';
import type { CoachTag } from './vocabulary/index.ts';

/** Words of a message that nothing harmless accounts for. Any of them stops a plan. */
export interface Leftover {
  /** A worrying word, the shape of a complaint, or simply words that were not understood. */
  cause: 'body' | 'mood' | 'complaint' | 'unread';
  span: Span;
}

/** These are wishes or feelings whatever stands beside them. */
const SELF_EVIDENT: readonly CoachTag[] = [
  'energy',
  'ailing',
  'offColour',
  'refusal',
  'care',
  'wholeBody',
  'trainIt',
];

/** How much doubt the coach lets pass in one statement, by what the statement is about. */
const DOUBT_ALLOWED: Record<Exclude<Subject, 'medicine'>, number> = {
  body: 0,
  oneself: 0.5,
  lowDay: 1,
  nothingKnown: 1.5,
  ownDay: 1.5,
  workout: 3,
  otherThings: 5,
};
const MAX_GRAVE_DOUBTS = 1;
const MAX_WORDS_WITHOUT_MEANING = 5;

const MAX_UNKNOWN_SHARE = 0.3;

/** True when some clause states a wish or a feeling with no doubtful word beside it. */
export function hasPlainWish(message: Message): boolean {
  const { meant } = message;
  const meanings = meaningsIn(message);
  const troubles = ordinaryTroubles(message);

  return clausesOf(meant).some((clause) => {
    const holdsWish =
      isBeside(meant, clause, ...WISHES) || troubles.some((trouble) => overlaps(trouble, clause));
    return (
      holdsWish &&
      (isBeside(meant, clause, ...SELF_EVIDENT) || straysIn(message, meanings, clause).length === 0)
    );
  });
}

/** "They tell me I was gone for a minute" is told in the plainest of words. */
function isUntold({ meant }: Message, meanings: CoachMark[], statement: Span): boolean {
  return (
    statement.end - statement.start > MAX_WORDS_WITHOUT_MEANING &&
    marksOf(meant, 'pastVerb', 'refusal').some((mark) => overlaps(mark, statement)) &&
    !meanings.some((meaning) => overlaps(meaning, statement))
  );
}

function unreadStatement(message: Message, meanings: CoachMark[]): Span | undefined {
  // A sign can be spread thinly over several statements, so the gravest doubts add up.
  let graveDoubts = 0;

  return statementsOf(message.found).find((statement) => {
    const subject = subjectOf(message, statement);
    if (subject === 'medicine') return true;
    if (subject === 'oneself' && isUntold(message, meanings, statement)) return true;

    const doubts = straysIn(message, meanings, statement).map(doubtOver);
    const grave = doubts.filter((doubt) => doubt === DOUBT.much);
    if (subject !== 'otherThings') graveDoubts += grave.length;

    const total = doubts.reduce((sum, doubt) => sum + doubt, 0);
    return total > DOUBT_ALLOWED[subject] || graveDoubts > MAX_GRAVE_DOUBTS;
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

  const statement = unreadStatement(message, meanings);
  return statement ? { cause: 'unread', span: statement } : null;
}
