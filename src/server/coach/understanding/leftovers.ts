import { isWithin } from '#core/language/denial.ts';
import {
  clausesOf,
  inSameClause,
  isBeside,
  marksOf,
  overlaps,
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

/** How many words that it does not understand the coach lets pass in one statement. */
const STRAYS_ALLOWED: Record<Exclude<Subject, 'medicine'>, number> = {
  body: 0,
  oneself: 0.5,
  lowDay: 1,
  nothingKnown: 1.5,
  ownDay: 2,
  workout: 3,
  otherThings: 5,
};
/** A common word that could hardly describe a symptom counts as this much of a stray. */
const INNOCENT_WORD = 0.25;
const MAX_WORDS_WITHOUT_MEANING = 5;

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
  const leadsTo = (complaint: Span, meaning: Span) =>
    meaning.end > complaint.start &&
    inSameClause(found, complaint, meaning) &&
    found.words.slice(complaint.end, meaning.start).every(({ text }) => PLAIN_WORDS.has(text));

  // "I can't do legs" is a wish. "I can't use my legs" is not.
  const isOwnBody = ({ tag, start }: CoachMark) =>
    tag === 'focus' && found.words[start - 1]?.text === 'my';

  const endings = [
    ...meanings.filter((mark) => !ENDS_NO_COMPLAINT.includes(mark.tag) && !isOwnBody(mark)),
    ...marksOf(found, 'ailing', 'sound').filter((mark) => isBeside(found, mark, 'joint', 'focus')),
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
  const placed = [...meanings, ...marksOf(meant, ...STEERING)];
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

function doubtIn(strays: readonly Word[]): number {
  const isInnocent = (text: string) => COMMON_WORDS.has(text) && !DOUBTFUL_WORDS.has(text);
  return strays.reduce((sum, { text }) => sum + (isInnocent(text) ? INNOCENT_WORD : 1), 0);
}

function unreadClause(message: Message, meanings: CoachMark[]): Span | undefined {
  return statementsOf(message.found).find((statement) => {
    const subject = subjectOf(message, statement);
    if (subject === 'medicine') return true;

    const strays = straysIn(message, meanings, statement);

    // "They tell me I was gone for a minute" is told in the plainest of words.
    const isUntold =
      subject === 'oneself' &&
      statement.end - statement.start > MAX_WORDS_WITHOUT_MEANING &&
      !meanings.some((meaning) => overlaps(meaning, statement));
    const isGarbled = subject === 'nothingKnown' && strays.some(({ text }) => !isKnownWord(text));

    const isOminous =
      subject !== 'otherThings' && strays.some(({ text }) => OMINOUS_WORDS.has(text));

    return isUntold || isGarbled || isOminous || doubtIn(strays) > STRAYS_ALLOWED[subject];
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

  const clause = unreadClause(message, meanings);
  return clause ? { cause: 'unread', span: clause } : null;
}
