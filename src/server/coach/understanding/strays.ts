import { isWithin } from '#core/language/denial.ts';
import { includes, isBeside, marksOf, wordsOf, type Span } from '#core/language/marks.ts';
import { oncePer } from '#core/language/oncePer.ts';
import { isNumber, type Word } from '#core/language/words.ts';
import { wordSet } from '#core/language/wordSet.ts';
import { sumOf } from '#core/lists.ts';
import { standingOf } from '#core/safety/standing.ts';
import { COMMON_WORDS, FAMILIAR_WORDS } from './english.ts';
import { MEANINGFUL, STEERING, WISHES } from './harmless.ts';
import { ordinaryTroubles } from './lowDay.ts';
import { isKnownWord, type CoachMark, type CoachReading, type Message } from './message.ts';
import { isOwnStory } from './statements.ts';
import { DOUBTFUL_WORDS, OMINOUS_WORDS } from './vocabulary/doubtful.ts';
import type { CoachTag } from './vocabulary/index.ts';
import { LOADED_WORDS, PLAIN_WORDS } from './vocabulary/neutral.ts';
import { WORRYING } from './worries.ts';

const DESCRIPTIONS: readonly CoachTag[] = ['ailing', 'refusedAfter'];
const EXPLAIN_LITTLE: readonly CoachTag[] = [
  'complaint',
  'everyday',
  'neutral',
  'commonIllness',
  'healthTopic',
];

/** What a stray word adds, by how easily it could be describing a symptom. */
const DOUBT = { common: 0.25, familiar: 0.5, rare: 0.75, doubtful: 1.5, ominous: 4 } as const;

/** An unfamiliar noun is likely some thing in the member's day. A verb or adjective may be a symptom. */
const DESCRIBES = /(ed|ing|less|ous|ish|ness)$/;
const ARTICLES = wordSet('a an the my our some');
const PREPOSITIONS = wordSet('for at from as before after about during until till than by');
const NAME = /^[A-Z][a-z]/;
/** In a message typed In Title Case, a capital marks no name. */
const LOWER_CASE_WORD = /\s[a-z]/;
const LATIN_LETTER = /[a-z]/;
const GRUNT = /^[a-z]{1,3}$/;

/** Everything in the message that the coach can put a harmless meaning to. */
export const meaningsIn = oncePer((message: Message): readonly CoachMark[] => {
  const { found, meant } = message;
  const settled = found.marks.filter(
    (mark) => WORRYING.has(mark.tag) && standingOf(found, mark) !== 'reported',
  );
  const known = meant.marks.filter(({ tag }) => MEANINGFUL.has(tag));
  return [...known, ...ordinaryTroubles(message), ...settled];
});

const placedIn = oncePer((message: Message): readonly CoachMark[] => {
  const { found, meant } = message;
  // "Weak" and "broken" are understood of a wrist or a band, but not of nothing in particular.
  const steering = marksOf(meant, ...STEERING).filter(
    (mark) => !DESCRIPTIONS.includes(mark.tag) || isBeside(meant, mark, ...WISHES, 'everyday'),
  );
  return [
    ...meaningsIn(message),
    ...steering,
    ...marksOf(found, 'stiff', 'commonIllness', 'complaint'),
  ];
});

export function isName({ text, afterPause, from, to }: Word, typed: string): boolean {
  const isSignature = typed.slice(to).trim().length <= 1 && from > 0;
  const hasCapital =
    (!afterPause || isSignature) && NAME.test(typed.slice(from, to)) && LOWER_CASE_WORD.test(typed);
  return hasCapital && !(afterPause ? FAMILIAR_WORDS : COMMON_WORDS).has(text);
}

function isPlain(word: Word, typed: string): boolean {
  return PLAIN_WORDS.has(word.text) || isNumber(word.text) || isName(word, typed);
}

/** The words of a span that are no part of any phrase with a meaning. */
export function straysIn(message: Message, span: Span): Word[] {
  const { found } = message;
  const isPlaced = ({ text }: Word, at: number) =>
    placedIn(message).some(
      (mark) =>
        includes(mark, { start: at, end: at + 1 }) &&
        !(OMINOUS_WORDS.has(text) && EXPLAIN_LITTLE.includes(mark.tag)),
    );
  return wordsOf(found, span).filter(
    (word, at) => !isPlain(word, found.typed) && !isPlaced(word, span.start + at),
  );
}

/** "For the regatta" and "as a goalpost" name things. "Had a wobbler" may not. */
function namesAThing({ words }: CoachReading, word: Word): boolean {
  const before = words.slice(0, words.indexOf(word)).findLast(({ text }) => !ARTICLES.has(text));
  return !word.afterPause && PREPOSITIONS.has(before?.text ?? '');
}

function doubtOver(reading: CoachReading, word: Word): number {
  const { text, isGuess } = word;
  if (OMINOUS_WORDS.has(text) || !LATIN_LETTER.test(text)) return DOUBT.ominous;
  if (DOUBTFUL_WORDS.has(text)) return DOUBT.doubtful;
  if (namesAThing(reading, word)) return DOUBT.common;
  if (isGuess) return DOUBT.doubtful;
  if (COMMON_WORDS.has(text)) return DOUBT.common;
  if (FAMILIAR_WORDS.has(text) || GRUNT.test(text)) return DOUBT.familiar;
  return isKnownWord(text) && !DESCRIBES.test(text) ? DOUBT.rare : DOUBT.doubtful;
}

/** In the member's own story or denial, even plain words can be grave: "went down in the shop". */
function undertonesIn(message: Message, statement: Span): number {
  if (!isOwnStory(message, statement)) return 0;

  const sayings = meaningsIn(message).filter(({ start, end }) => end - start > 1);
  return wordsOf(message.found, statement).filter(
    ({ text }, at) => LOADED_WORDS.has(text) && !isWithin(sayings, statement.start + at),
  ).length;
}

export function doubtIn(message: Message, statement: Span): number {
  const strays = sumOf(straysIn(message, statement), (word) => doubtOver(message.found, word));
  return strays + undertonesIn(message, statement) * DOUBT.doubtful;
}
