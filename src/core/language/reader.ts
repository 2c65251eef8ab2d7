import { createPhraseBook } from './phraseBook.ts';
import type { Mark, Vocabulary } from './phrases.ts';
import { createSpeller, type Dictionary } from './spelling.ts';
import { isNumber, splitWords, type Word } from './words.ts';

/** A text as words, and every phrase of a vocabulary that was found in it, in order. */
export interface Reading<Tag extends string = string> {
  typed: string;
  words: readonly Word[];
  marks: readonly Mark<Tag>[];
}

export interface Reader<Tag extends string> {
  read: (typed: string) => Reading<Tag>;
  knows: (word: string) => boolean;
}

function buildReader<Tag extends string>(
  vocabulary: Vocabulary<Tag>,
  dictionary: Dictionary,
): Reader<Tag> {
  const book = createPhraseBook(vocabulary);
  const knows = (word: string) =>
    book.words.has(word) || isNumber(word) || dictionary.isRealWord(word);
  const spell = createSpeller({ isRealWord: knows, targets: new Set(dictionary.targets) });

  function read(typed: string): Reading<Tag> {
    const words = splitWords(typed);
    for (const word of words) {
      const meant = spell(word.text);
      word.isGuess = meant !== word.text;
      word.text = meant;
    }
    return { typed, words, marks: book.find(words) };
  }

  return { read, knows };
}

/** The tables are built on first use, so that they cost the app nothing at start-up. */
export function createReader<Tag extends string>(
  vocabulary: Vocabulary<Tag>,
  loadDictionary: () => Dictionary,
): Reader<Tag> {
  let built: Reader<Tag> | undefined;
  const reader = () => (built ??= buildReader(vocabulary, loadDictionary()));

  return { read: (typed) => reader().read(typed), knows: (word) => reader().knows(word) };
}
