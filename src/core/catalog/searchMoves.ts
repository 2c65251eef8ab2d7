import { distance } from 'fastest-levenshtein';
import { CATALOG } from './catalog.ts';
import type { Exercise } from './exercise.ts';
import { EQUIPMENT_NAMES, FOCUS_NAMES, LEVEL_NAMES, MUSCLE_NAMES } from './names.ts';

const MAX_QUERY_LENGTH = 100;
const MIN_LENGTH_FOR_TYPOS = 4;

const OTHER_WORDS: Readonly<Record<string, string>> = {
  'push-up': 'press-up pressup',
  seated: 'sitting',
  dumbbells: 'weights',
  abs: 'stomach tummy belly',
  glutes: 'bum butt',
  mobility: 'flexibility',
  stretch: 'stretching',
};

type Matcher = (typed: string, word: string) => boolean;

const beginsWord: Matcher = (typed, word) => word.startsWith(typed);
const nearlySpells: Matcher = (typed, word) =>
  beginsWord(typed, word) || (typed.length >= MIN_LENGTH_FOR_TYPOS && distance(typed, word) <= 1);

function wordsOf(text: string): string[] {
  const words = text.toLowerCase().match(/[^\s,.;/-]+/g) ?? [];
  return words.map((word) => word.replace(/(ch|ss)es$/, '$1').replace(/(.[^s])s$/, '$1'));
}

function describe(exercise: Exercise): string {
  const { tags, muscles, equipment, focus, position, level } = exercise;
  const terms = [...tags, ...muscles, ...equipment, position];
  return [
    exercise.name,
    LEVEL_NAMES[level],
    ...terms.flatMap((term) => [term, term.replaceAll('-', ''), OTHER_WORDS[term] ?? '']),
    ...muscles.map((muscle) => MUSCLE_NAMES[muscle]),
    ...equipment.map((item) => EQUIPMENT_NAMES[item]),
    ...focus.map((area) => FOCUS_NAMES[area]),
  ].join(' ');
}

/** Built at the first search, to keep it out of the app's start. */
let index: { exercise: Exercise; name: string[]; description: string[] }[] | undefined;

function matching(typedWords: string[], matches: Matcher): Exercise[] {
  index ??= CATALOG.map((exercise) => ({
    exercise,
    name: wordsOf(exercise.name),
    description: [...new Set(wordsOf(describe(exercise)))],
  }));
  const areIn = (words: string[]) =>
    typedWords.every((typed) => words.some((word) => matches(typed, word)));

  const byName = index.filter(({ name }) => areIn(name));
  const byDescription = index.filter(({ description }) => areIn(description));
  return [...new Set([...byName, ...byDescription])].map(({ exercise }) => exercise);
}

/** Moves that match every word, those with the words in their name first. No words gives all. */
export function searchMoves(query: string): Exercise[] {
  const typedWords = wordsOf(query.slice(0, MAX_QUERY_LENGTH));
  const found = matching(typedWords, beginsWord);
  return found.length > 0 ? found : matching(typedWords, nearlySpells);
}
