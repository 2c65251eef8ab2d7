import { distance } from 'fastest-levenshtein';

export interface Dictionary {
  /** A real word is never corrected, however much it looks like another. */
  isRealWord: (word: string) => boolean;
  /** What a misspelling may become. Of two that are equally near, the earlier wins. */
  targets: Iterable<string>;
}

const MIN_LENGTH = 4;
const MAX_LENGTH = 24;
/** A shorter word may lack a letter or have two swapped; any other slip is too likely another word. */
const MIN_LENGTH_FOR_ANY_SLIP = 5;
const MIN_LENGTH_FOR_TWO_SLIPS = 8;
const MAX_REMEMBERED = 2000;
const VOWELS = /[aeiouy]/g;
const PLAIN_LETTERS = /^[a-z]+$/;

/** Doubled letters are the commonest slip ("vommiting", "sooo"), so they cost nothing. */
function squeeze(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

function isSwapOf(typed: string, target: string): boolean {
  if (typed.length !== target.length) return false;
  let at = 0;
  while (at < typed.length && typed[at] === target[at]) at += 1;
  return (
    typed[at] === target[at + 1] &&
    typed[at + 1] === target[at] &&
    typed.slice(at + 2) === target.slice(at + 2)
  );
}

/** A wrong vowel is likelier than a wrong consonant: "seeted" is "seated", not "seemed". */
function likeness(typed: string, target: string): number {
  return typed.replace(VOWELS, '') === target.replace(VOWELS, '') ? 0.5 : 0;
}

function slipsAllowed(typed: string, target: string): number {
  if (typed.length >= MIN_LENGTH_FOR_TWO_SLIPS) return 2;
  return typed.length >= MIN_LENGTH_FOR_ANY_SLIP || target.length > typed.length ? 1 : 0;
}

/** Returns a function that gives the word that was meant, or the typed one if none is near. */
export function createSpeller({ isRealWord, targets }: Dictionary): (typed: string) => string {
  // People seldom miss the first letter, and relying on it keeps each search short.
  const byFirstLetter = new Map<string, { word: string; squeezed: string }[]>();
  for (const word of targets) {
    const shelf = byFirstLetter.get(word.charAt(0)) ?? [];
    shelf.push({ word, squeezed: squeeze(word) });
    byFirstLetter.set(word.charAt(0), shelf);
  }

  function nearest(typed: string): string {
    const squeezedTyped = squeeze(typed);
    let best = { word: typed, cost: Infinity };

    for (const { word, squeezed } of byFirstLetter.get(typed.charAt(0)) ?? []) {
      const allowed = slipsAllowed(typed, word);
      if (Math.abs(squeezed.length - squeezedTyped.length) > allowed) continue;

      const isSwap = isSwapOf(typed, word);
      const slips = isSwap ? 1 : distance(squeezedTyped, squeezed);
      if (slips > allowed) continue;

      const cost = isSwap ? slips : slips + distance(typed, word) - likeness(typed, word);
      if (cost < best.cost) best = { word, cost };
    }
    return best.word;
  }

  // The phone's small dictionary lacks most everyday words, so the same ones are searched for often.
  const remembered = new Map<string, string>();

  return (typed) => {
    const isCorrectable = typed.length >= MIN_LENGTH && typed.length <= MAX_LENGTH;
    if (!isCorrectable || isRealWord(typed) || !PLAIN_LETTERS.test(typed)) return typed;

    const meant = remembered.get(typed) ?? nearest(typed);
    if (remembered.size >= MAX_REMEMBERED) remembered.clear();
    remembered.set(typed, meant);
    return meant;
  };
}
