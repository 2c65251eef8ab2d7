import { isWithin } from '#core/language/denial.ts';
import { isBeside, marksOf, wordsOf, type Span } from '#core/language/marks.ts';
import { isNumber, type Word } from '#core/language/words.ts';
import { standingOf } from '#core/safety/standing.ts';
import { COMMON_WORDS } from './english.ts';
import { MEANINGFUL, STEERING, WISHES } from './harmless.ts';
import { ordinaryTroubles } from './lowDay.ts';
import { isKnownWord, type CoachMark, type Message } from './message.ts';
import { DOUBTFUL_WORDS, OMINOUS_WORDS } from './vocabulary/doubtful.ts';
import type { CoachTag } from './vocabulary/index.ts';
import { PLAIN_WORDS } from './vocabulary/neutral.ts';
import { WORRYING } from './worries.ts';

const DESCRIPTIONS: readonly CoachTag[] = ['ailing', 'refusedAfter'];

/** What a stray word adds, by how easily it could be describing a symptom. */
export const DOUBT = { little: 0.25, some: 1, much: 1.75 } as const;

/** An unfamiliar noun is likely some thing in the member's day. A verb or adjective may be a symptom. */
const DESCRIBES = /(ed|ing|less|ous|ish|ness)$/;
const NAME = /^[A-Z][a-z]/;
/** In a message typed In Title Case, a capital marks no name. */
const LOWER_CASE_WORD = /\s[a-z]/;
const GRUNT = /^[a-z]{1,3}$/;

/** Everything in the message that the coach can put a harmless meaning to. */
export function meaningsIn(message: Message): CoachMark[] {
  const { found, meant } = message;
  const settled = marksOf(found, ...WORRYING).filter(
    (mark) => standingOf(found, mark) !== 'reported',
  );
  return [...marksOf(meant, ...MEANINGFUL), ...ordinaryTroubles(message), ...settled];
}

function isPlain({ text, afterPause, from, to }: Word, typed: string): boolean {
  const isName = !afterPause && NAME.test(typed.slice(from, to)) && LOWER_CASE_WORD.test(typed);
  return PLAIN_WORDS.has(text) || isNumber(text) || (isName && !COMMON_WORDS.has(text));
}

export function straysIn({ found, meant }: Message, meanings: CoachMark[], span: Span): Word[] {
  // "Weak" and "broken" are understood of a wrist or a band, but not of nothing in particular.
  const steering = marksOf(meant, ...STEERING).filter(
    (mark) => !DESCRIPTIONS.includes(mark.tag) || isBeside(meant, mark, ...WISHES, 'everyday'),
  );
  const placed = [...meanings, ...steering, ...marksOf(found, 'stiff')];
  return wordsOf(found, span).filter(
    (word, at) => !isPlain(word, found.typed) && !isWithin(placed, span.start + at),
  );
}

export function doubtOver({ text }: Word): number {
  const isGarbled = !isKnownWord(text) && !GRUNT.test(text);
  const isRareDescription = !COMMON_WORDS.has(text) && DESCRIBES.test(text);
  if (OMINOUS_WORDS.has(text) || isGarbled || isRareDescription) return DOUBT.much;
  return COMMON_WORDS.has(text) && !DOUBTFUL_WORDS.has(text) ? DOUBT.little : DOUBT.some;
}
