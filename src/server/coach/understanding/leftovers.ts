import { isWithin } from '#core/language/denial.ts';
import {
  clausesOf,
  inSameClause,
  isBeside,
  marksOf,
  overlaps,
  wordsBetween,
  wordsOf,
  type Span,
} from '#core/language/marks.ts';
import { isNumber, type Word } from '#core/language/words.ts';
import { standingOf } from '#core/safety/standing.ts';
import { COMMON_WORDS } from './english.ts';
import { MEANINGFUL, STEERING, WISHES } from './harmless.ts';
import { ordinaryTroubles } from './lowDay.ts';
import { isKnownWord, type CoachMark, type Message } from './message.ts';
import { statementsOf, subjectOf, type Subject } from './statements.ts';
import { PLAIN_WORDS } from './vocabulary/neutral.ts';
import { DOUBTFUL_WORDS, OMINOUS_WORDS } from './vocabulary/doubtful.ts';
import type { CoachTag } from './vocabulary/index.ts';
import { WORRYING } from './worries.ts';

/** Words of a message that nothing harmless accounts for. Any of them stops a plan. */
export interface Leftover {
  /** A worrying word, the shape of a complaint, or simply words that were not understood. */
  cause: 'body' | 'mood' | 'complaint' | 'unread';
  span: Span;
}

/** "I feel like a car is parked on me" is not about the car. */
const ENDS_NO_COMPLAINT: readonly CoachTag[] = ['everyday', 'workout', 'medicine', 'healthTopic'];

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

const DESCRIPTIONS: readonly CoachTag[] = ['ailing', 'refusedAfter'];

/** What a stray word adds, by how easily it could be describing a symptom. */
const DOUBT = { little: 0.25, some: 1, much: 1.75 } as const;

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
const MAX_LETTERS_IN_A_GRUNT = 3;
const MAX_GRAVE_DOUBTS = 1;
const MAX_WORDS_TO_AN_ENDING = 3;
const MAX_WORDS_WITHOUT_MEANING = 5;

/** An unfamiliar noun is likely some thing in the member's day. A verb or adjective may be a symptom. */
const DESCRIBES = /(ed|ing|less|ous|ish|ness)$/;
const NAME = /^[A-Z][a-z]/;
const MAX_UNKNOWN_SHARE = 0.3;

function meaningsIn(message: Message): CoachMark[] {
  const { found, meant } = message;
  const settled = marksOf(found, ...WORRYING).filter(
    (mark) => standingOf(found, mark) !== 'reported',
  );
  return [...marksOf(meant, ...MEANINGFUL), ...ordinaryTroubles(message), ...settled];
}

/** "I can't…", "I keep…" and "I feel…" must lead to something that is known to be harmless. */
function openComplaint({ found }: Message, meanings: CoachMark[]): Span | undefined {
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

function isPlain({ text, afterPause, from, to }: Word, typed: string): boolean {
  const isName = !afterPause && NAME.test(typed.slice(from, to));
  return PLAIN_WORDS.has(text) || isNumber(text) || (isName && !COMMON_WORDS.has(text));
}

function straysIn({ found, meant }: Message, meanings: CoachMark[], span: Span): Word[] {
  // "Weak" and "broken" are understood of a wrist or a band, but not of nothing in particular.
  const steering = marksOf(meant, ...STEERING).filter(
    (mark) => !DESCRIPTIONS.includes(mark.tag) || isBeside(meant, mark, ...WISHES, 'everyday'),
  );
  const placed = [...meanings, ...steering, ...marksOf(found, 'stiff')];
  return wordsOf(found, span).filter(
    (word, at) => !isPlain(word, found.typed) && !isWithin(placed, span.start + at),
  );
}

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

function doubtOver({ text }: Word): number {
  const isGarbled = text.length > MAX_LETTERS_IN_A_GRUNT && !isKnownWord(text);
  const isRareDescription = !COMMON_WORDS.has(text) && DESCRIBES.test(text);
  if (OMINOUS_WORDS.has(text) || isGarbled || isRareDescription) return DOUBT.much;
  return COMMON_WORDS.has(text) && !DOUBTFUL_WORDS.has(text) ? DOUBT.little : DOUBT.some;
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
    if (subject !== 'otherThings')
      graveDoubts += doubts.filter((doubt) => doubt === DOUBT.much).length;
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
