import { isWithin } from '#core/language/denial.ts';
import { asTyped, clausesOf, isOneOf, overlaps, wordsOf, type Span } from '#core/language/marks.ts';
import type { Reading } from '#core/language/reader.ts';
import { isNumber } from '#core/language/words.ts';
import { wordSet } from '#core/language/wordSet.ts';
import { distinct } from '#core/lists.ts';
import type { LimitsTag } from './vocabulary/index.ts';

/** These only describe something else, so alone they leave their clause unread. */
const DESCRIPTIONS = ['ailing', 'problem', 'replaced', 'recent', 'hedge', 'able'] as const;

const SAYS_NOTHING_NEW =
  wordSet(`i am is are was it they a the my both left right side sides l r too
  also as well please thanks only just really though but so otherwise anyway and or on off in at of
  for since years year months ago now sometimes occasionally especially mainly bit very mild severe
  chronic touch knock wood that all sadly unfortunately honestly one worse bad sore painful etc`);

/** Clauses, cut again at each "and" that stands outside a phrase. */
function partsOf(reading: Reading): Span[] {
  const isJoiner = (at: number) =>
    reading.words[at]?.text === 'and' && !isWithin(reading.marks, at);
  return clausesOf(reading, (at) => isJoiner(at) || isJoiner(at - 1));
}

function isUnread(reading: Reading<LimitsTag>, part: Span): boolean {
  const tags = reading.marks.filter((mark) => overlaps(mark, part)).map(({ tag }) => tag);
  if (tags.includes('otherCondition')) return true;
  if (tags.some((tag) => !isOneOf(tag, DESCRIPTIONS))) return false;
  return wordsOf(reading, part).some(({ text }) => !SAYS_NOTHING_NEW.has(text) && !isNumber(text));
}

export function unreadParts(reading: Reading<LimitsTag>): string[] {
  const unread = partsOf(reading).filter((part) => isUnread(reading, part));
  return distinct(unread.map((part) => asTyped(reading, part)));
}
