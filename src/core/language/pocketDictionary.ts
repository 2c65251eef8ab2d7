import lookalikes from './lookalikes.json' with { type: 'json' };
import { wordsIn, type Vocabulary } from './phrases.ts';
import type { Dictionary } from './spelling.ts';
import { wordSet } from './wordSet.ts';

/**
 * A whole dictionary is too heavy for the phone. This one holds only the words of SCOWL that would
 * otherwise be taken for a misspelling, such as "chess" for "chest". A test keeps the list current.
 */
export function pocketDictionary(corrected: Vocabulary<string>): Dictionary {
  const words = wordSet(lookalikes.join(' '));
  return { isRealWord: (word) => words.has(word), targets: wordsIn(corrected) };
}
