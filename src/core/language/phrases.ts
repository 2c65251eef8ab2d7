import { inflect } from './inflect.ts';
import { isNumber, type Word } from './words.ts';
import { wordSet } from './wordSet.ts';

/**
 * Phrases by what they mean, with commas or line breaks between them. Within a phrase:
 *
 *   `pass|black`  either word          `faint~`  with its regular endings
 *   `out?`        may be left out      `#`       a number
 *   `..`          up to four words     `^`, `$`  the start or the end of a clause
 *
 * Filler words may stand between any two words, so `face droop~` finds "face has started drooping".
 * A word written `+word` allows none before it.
 *
 * A meaning with several values, as `joint` has, lists its phrases by value.
 */
export type Vocabulary<Tag extends string> = Readonly<
  Record<Tag, string | Readonly<Record<string, string>>>
>;

/** The words from `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** A phrase that was found. */
export interface Mark<Tag extends string = string> extends Span {
  tag: Tag;
  value: string;
  /** The words that `..` passed over. They lie within the phrase without being part of it. */
  gaps: readonly Span[];
}

interface Slot {
  words: ReadonlySet<string>;
  isOptional: boolean;
  skips: 'nothing' | 'fillers' | 'anything';
}

interface Phrase<Tag extends string> {
  tag: Tag;
  value: string;
  slots: Slot[];
  opensClause: boolean;
  closesClause: boolean;
}

export const ANY_NUMBER = '#';
const MAX_SKIPPED = 4;
const BETWEEN_PHRASES = /\s*[,\n]\s*/;
const SIGNS = wordSet('^ $ ..');

const FILLERS = wordSet(`
  a an the my his her their your our am is are was were be been being has have had keep keeps kept
  go goes going gone went get gets getting got gotten feel feels feeling felt look looks looking
  seems turned turning started starting really just even so very all bit quite pretty kinda still
  suddenly completely totally literally actually absolutely honestly rather also now super proper
  hardly plumb`);

/** For a vocabulary entry that is a plain list of single words. */
export function eachOf(list: string): string {
  return list.trim().replace(/\s+/g, '|');
}

/** The same, for words that all take their regular endings. */
export function anyFormOf(list: string): string {
  return `${list.trim().replace(/\s+/g, '~|')}~`;
}

/** Many phrases have the same slot, and can share its words. */
const wordsBySlot = new Map<string, ReadonlySet<string>>();

function wordsOfSlot(source: string): ReadonlySet<string> {
  let words = wordsBySlot.get(source);
  if (!words) {
    const choices = source.replace(/^\+|\?$/g, '').split('|');
    words = new Set(
      choices.flatMap((word) => (word.endsWith('~') ? inflect(word.slice(0, -1)) : word)),
    );
    wordsBySlot.set(source, words);
  }
  return words;
}

function parseSlot(source: string, previous: string | undefined): Slot {
  const slot = { words: wordsOfSlot(source), isOptional: source.endsWith('?') };

  if (source.startsWith('+')) return { ...slot, skips: 'nothing' };
  return { ...slot, skips: previous === '..' ? 'anything' : 'fillers' };
}

function parsePhrase<Tag extends string>(tag: Tag, value: string, source: string): Phrase<Tag> {
  const parts = source.split(' ');
  return {
    tag,
    value,
    slots: parts.flatMap((part, at) => (SIGNS.has(part) ? [] : parseSlot(part, parts[at - 1]))),
    opensClause: parts[0] === '^',
    closesClause: parts.at(-1) === '$',
  };
}

export function parseVocabulary<Tag extends string>(vocabulary: Vocabulary<Tag>): Phrase<Tag>[] {
  return (Object.keys(vocabulary) as Tag[]).flatMap((tag) => {
    const entry: string | Record<string, string> = vocabulary[tag];
    const lists = typeof entry === 'string' ? { [tag]: entry } : entry;

    return Object.entries(lists).flatMap(([value, list]) =>
      list
        .trim()
        .split(BETWEEN_PHRASES)
        .map((source) => parsePhrase(tag, value, source)),
    );
  });
}

/** Every word that some phrase uses, in the vocabulary's order. */
export function wordsIn(vocabulary: Vocabulary<string>): string[] {
  return parseVocabulary(vocabulary).flatMap(({ slots }) =>
    slots.flatMap(({ words }) => [...words]),
  );
}

function fills({ text }: Word, { words }: Slot): boolean {
  return words.has(text) || (isNumber(text) && words.has(ANY_NUMBER));
}

function isClauseEdge(words: readonly Word[], at: number): boolean {
  return words[at - 1]?.clause !== words[at]?.clause;
}

/** Where the phrase ends, if its slots from `next` on fit the words from `from` on. */
function fit(
  phrase: Phrase<string>,
  next: number,
  words: readonly Word[],
  from: number,
): Pick<Mark, 'end' | 'gaps'> | null {
  const slot = phrase.slots[next];
  if (!slot) {
    return !phrase.closesClause || isClauseEdge(words, from) ? { end: from, gaps: [] } : null;
  }

  for (let at = from; at <= from + MAX_SKIPPED; at += 1) {
    const word = words[at];
    if (!word || word.afterPause) break;

    const rest = fills(word, slot) ? fit(phrase, next + 1, words, at + 1) : null;
    if (rest) {
      const hasGap = slot.skips === 'anything' && at > from;
      return hasGap ? { ...rest, gaps: [{ start: from, end: at }, ...rest.gaps] } : rest;
    }

    const isFiller = FILLERS.has(word.text) && !isClauseEdge(words, at);
    if (slot.skips === 'nothing' || (slot.skips === 'fillers' && !isFiller)) break;
  }
  return slot.isOptional ? fit(phrase, next + 1, words, from) : null;
}

export function markAt<Tag extends string>(
  phrase: Phrase<Tag>,
  words: readonly Word[],
  start: number,
): Mark<Tag> | null {
  const first = phrase.slots[0];
  const word = words[start];
  if (!first || !word || !fills(word, first)) return null;
  if (phrase.opensClause && !isClauseEdge(words, start)) return null;

  const rest = fit(phrase, 1, words, start + 1);
  return rest && { tag: phrase.tag, value: phrase.value, start, end: rest.end, gaps: rest.gaps };
}
