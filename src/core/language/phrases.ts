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

/** A phrase that was found. It covers the words from `start` up to, but not including, `end`. */
export interface Mark<Tag extends string = string> {
  tag: Tag;
  value: string;
  start: number;
  end: number;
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

export interface PhraseBook<Tag extends string> {
  /** Every word that some phrase uses, in the vocabulary's order. */
  words: ReadonlySet<string>;
  find(words: readonly Word[]): Mark<Tag>[];
}

const ANY_NUMBER = '#';
const MAX_SKIPPED = 4;
const BETWEEN_PHRASES = /\s*[,\n]\s*/;
const SIGNS = wordSet('^ $ ..');

const FILLERS = wordSet(`
  a an the my his her their your our am is are was were be been being has have had keep keeps kept
  go goes going gone went get gets getting got gotten feel feels feeling felt look looks looking
  seems turned turning started starting really just even so very all bit quite pretty kinda still
  suddenly completely totally literally actually absolutely honestly rather also now super proper`);

/** For a vocabulary entry that is a plain list of single words. */
export function eachOf(list: string): string {
  return list.trim().replace(/\s+/g, ',');
}

function parseSlot(source: string, previous: string | undefined): Slot {
  const words = source
    .replace(/^\+|\?$/g, '')
    .split('|')
    .flatMap((word) => (word.endsWith('~') ? inflect(word.slice(0, -1)) : word));
  const slot = { words: new Set(words), isOptional: source.endsWith('?') };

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

function parseVocabulary<Tag extends string>(vocabulary: Vocabulary<Tag>): Phrase<Tag>[] {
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

function keyOf({ text }: Word): string {
  return isNumber(text) ? ANY_NUMBER : text;
}

function isClauseEdge(words: readonly Word[], at: number): boolean {
  return words[at - 1]?.clause !== words[at]?.clause;
}

/** Where the phrase ends, if its slots from `next` on fit the words from `from` on. */
function endOf(
  phrase: Phrase<string>,
  next: number,
  words: readonly Word[],
  from: number,
): number | null {
  const slot = phrase.slots[next];
  if (!slot) return !phrase.closesClause || isClauseEdge(words, from) ? from : null;

  for (let at = from; at <= from + MAX_SKIPPED; at += 1) {
    const word = words[at];
    if (!word || word.afterPause) break;

    if (slot.words.has(word.text) || slot.words.has(keyOf(word))) {
      const end = endOf(phrase, next + 1, words, at + 1);
      if (end !== null) return end;
    }
    if (slot.skips === 'nothing' || (slot.skips === 'fillers' && !FILLERS.has(word.text))) break;
  }
  return slot.isOptional ? endOf(phrase, next + 1, words, from) : null;
}

export function createPhraseBook<Tag extends string>(vocabulary: Vocabulary<Tag>): PhraseBook<Tag> {
  const byFirstWord = new Map<string, Phrase<Tag>[]>();
  const known = new Set<string>();

  for (const phrase of parseVocabulary(vocabulary)) {
    for (const slot of phrase.slots) slot.words.forEach((word) => known.add(word));
    for (const word of phrase.slots[0]?.words ?? []) {
      const shelf = byFirstWord.get(word) ?? [];
      shelf.push(phrase);
      byFirstWord.set(word, shelf);
    }
  }

  function phrasesFrom({ text }: Word): Phrase<Tag>[] {
    const phrases = byFirstWord.get(text) ?? [];
    return isNumber(text) ? [...phrases, ...(byFirstWord.get(ANY_NUMBER) ?? [])] : phrases;
  }

  function find(words: readonly Word[]): Mark<Tag>[] {
    const marks: Mark<Tag>[] = [];
    words.forEach((word, start) => {
      for (const phrase of phrasesFrom(word)) {
        if (phrase.opensClause && !isClauseEdge(words, start)) continue;
        const end = endOf(phrase, 1, words, start + 1);
        if (end !== null) marks.push({ tag: phrase.tag, value: phrase.value, start, end });
      }
    });
    return marks;
  }

  return { words: known, find };
}
