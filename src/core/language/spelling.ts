import { distance } from 'fastest-levenshtein';
import { misHitsOf, swapsOf } from './slips.ts';
import { wordSet } from './wordSet.ts';

export interface Dictionary {
  /** A real word is never corrected, however much it looks like another. */
  isRealWord: (word: string) => boolean;
  /** What a misspelling may become. Of two that are equally near, the earlier wins. */
  targets: Iterable<string>;
}

interface Target {
  word: string;
  squeezed: string;
  rank: number;
}

interface Guess {
  target: Target;
  cost: number;
}

const MIN_LENGTH = 3;
const MAX_LENGTH = 24;
/** In a shorter word, a wrong or extra letter too easily makes some other word. */
const MIN_LENGTH_FOR_ANY_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** Any other edit costs 2, or 1.5 if it is only a vowel: "seeted" is "seated", not "seemed". */
const COSTS = {
  droppedG: 0,
  swap: 1,
  misHit: 1.75,
  vowelDiscount: 0.5,
  graveDiscount: 1.25,
} as const;

/** To miss one of these costs more than to imagine it: "heatt" is "heart", not "heat". */
const GRAVE_WORDS = wordSet('chest heart pulse tongue throat breath breathe blood vomiting dizzy');

const MAX_REMEMBERED = 2000;
const VOWELS = /[aeiouy]/g;
const PLAIN_LETTERS = /^[a-z]+$/;

/** Doubled letters are the commonest slip ("vommiting", "sooo"), so they use up no edit. */
function squeeze(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

function editsAllowed(typed: string, target: string): number {
  if (typed.length >= MIN_LENGTH_FOR_TWO_EDITS) return 2;
  return typed.length >= MIN_LENGTH_FOR_ANY_EDIT || target.length > typed.length ? 1 : 0;
}

function guessByEdits(typed: string, targets: readonly Target[]): Guess[] {
  const squeezedTyped = squeeze(typed);
  const guesses: Guess[] = [];

  for (const target of targets) {
    const { word, squeezed } = target;
    const allowed = editsAllowed(typed, word);
    if (Math.abs(squeezed.length - squeezedTyped.length) > allowed) continue;

    const edits = distance(squeezedTyped, squeezed);
    if (edits > allowed) continue;

    const isOnlyVowels = typed.replace(VOWELS, '') === word.replace(VOWELS, '');
    const cost = edits + distance(typed, word) - (isOnlyVowels ? COSTS.vowelDiscount : 0);
    guesses.push({ target, cost });
  }
  return guesses;
}

function costOf({ cost, target }: Guess): number {
  return GRAVE_WORDS.has(target.word) ? cost - COSTS.graveDiscount : cost;
}

/** Returns a function that gives the word that was meant, or the typed one if none is near. */
export function createSpeller({ isRealWord, targets }: Dictionary): (typed: string) => string {
  const byWord = new Map<string, Target>();
  // A misspelling seldom has the wrong first letter, and relying on that keeps each search short.
  const byFirstLetter = new Map<string, Target[]>();

  for (const word of targets) {
    const target = { word, squeezed: squeeze(word), rank: byWord.size };
    const shelf = byFirstLetter.get(word.charAt(0)) ?? [];
    shelf.push(target);
    byFirstLetter.set(word.charAt(0), shelf);
    byWord.set(word, target);
  }

  function guessAmong(words: string[], cost: number): Guess[] {
    return words.flatMap((word) => byWord.get(word) ?? []).map((target) => ({ target, cost }));
  }

  function nearest(typed: string): string {
    // Three letters are as likely an abbreviation, so only a dropped letter is put back.
    const isShort = typed.length === MIN_LENGTH;
    const [best] = [
      ...guessAmong([`${typed}g`], COSTS.droppedG),
      ...guessAmong(isShort ? [] : swapsOf(typed), COSTS.swap),
      ...guessAmong(isShort ? [] : misHitsOf(typed), COSTS.misHit),
      ...guessByEdits(typed, byFirstLetter.get(typed.charAt(0)) ?? []),
    ].sort((one, other) => costOf(one) - costOf(other) || one.target.rank - other.target.rank);
    return best?.target.word ?? typed;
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
