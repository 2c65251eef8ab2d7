import { ANY_NUMBER, markAt, parseVocabulary, type Mark, type Vocabulary } from './phrases.ts';
import { isNumber, type Word } from './words.ts';

interface PhraseBook<Tag extends string> {
  /** Every word that some phrase uses. */
  words: ReadonlySet<string>;
  /** In the order of the text and then of the vocabulary, overlaps included. */
  find: (words: readonly Word[]) => Mark<Tag>[];
}

/** Where a word is used: each phrase's place in the book, and a bit for the slot that it fills. */
interface Uses {
  phrases: number[];
  slotBits: number[];
}

/**
 * Of the thousands of phrases, only those that have a word of the text for every required slot are
 * tried, which is a handful for most texts.
 */
export function createPhraseBook<Tag extends string>(vocabulary: Vocabulary<Tag>): PhraseBook<Tag> {
  const phrases = parseVocabulary(vocabulary);
  const requiredSlots = new Uint16Array(phrases.length);
  const unfilledSlots = new Uint16Array(phrases.length);
  const index = new Map<string, Uses>();

  phrases.forEach(({ slots }, place) => {
    const bits = slots.map(({ isOptional }, at) => (isOptional ? 0 : 1 << at));
    requiredSlots[place] = bits.reduce((all, bit) => all | bit);

    slots.forEach(({ words, isOptional }, at) => {
      for (const word of words) {
        const uses = index.get(word) ?? { phrases: [], slotBits: [] };
        index.set(word, uses);
        if (isOptional) continue;

        uses.phrases.push(place);
        uses.slotBits.push(1 << at);
      }
    });
  });

  function candidatesFor(words: readonly Word[]): number[] {
    const keys = words.map(({ text }) => text);
    if (keys.some(isNumber)) keys.push(ANY_NUMBER);

    const places: number[] = [];
    unfilledSlots.set(requiredSlots);
    for (const key of new Set(keys)) {
      const uses = index.get(key);
      for (let at = 0; uses && at < uses.phrases.length; at += 1) {
        const place = uses.phrases[at] ?? 0;
        const before = unfilledSlots[place] ?? 0;
        const after = before & ~(uses.slotBits[at] ?? 0);
        unfilledSlots[place] = after;
        if (before !== 0 && after === 0) places.push(place);
      }
    }
    return places.sort((one, other) => one - other);
  }

  function find(words: readonly Word[]): Mark<Tag>[] {
    const marks: Mark<Tag>[] = [];
    for (const place of candidatesFor(words)) {
      const phrase = phrases[place];
      for (let start = 0; phrase && start < words.length; start += 1) {
        const mark = markAt(phrase, words, start);
        if (mark) marks.push(mark);
      }
    }
    return marks.sort((one, other) => one.start - other.start);
  }

  return { words: new Set(index.keys()), find };
}
