import { describe, expect, test } from 'vitest';
import { asTyped, keepLongest } from './marks.ts';
import { wordsIn } from './phrases.ts';
import { createReader } from './reader.ts';
import { splitWords } from './words.ts';

const REAL_WORDS = ['chess', 'paint', 'hoping'];
const isRealWord = (word: string) => REAL_WORDS.includes(word);

const readerOf = (vocabulary: Record<string, string>) =>
  createReader(vocabulary, () => ({ isRealWord, targets: wordsIn(vocabulary) }));

function found(phrases: string, text: string): string[] {
  const reading = readerOf({ any: phrases }).read(text);
  return reading.marks.map((mark) => asTyped(reading, mark));
}

describe('splitWords', () => {
  test.each([
    ['I can’t, I cant, I can not', 'i cannot i cannot i cannot'],
    ["I don't, I do not", 'i not i not'],
    ["I'll rest, my heart's fine", 'i will rest my heart fine'],
    ['20mins w/o squats & w/ band', '20 mins without squats and with band'],
    ['L4-L5, A1c 6,4', 'l4 l5 a1c 6,4'],
  ])('writes out %s', (text, words) => {
    expect(splitWords(text).map((word) => word.text)).toEqual(words.split(' '));
  });

  test('starts a clause at "but" and "so", unless "so" means "very"', () => {
    const clauses = (text: string) => splitWords(text).map(({ clause }) => clause);
    expect(clauses('tired so legs but slowly')).toEqual([1, 2, 2, 3, 3]);
    expect(clauses('feeling so tired')).toEqual([1, 1, 1]);
  });
});

test.each([
  ['whole words only', 'stroke', 'backstroke', []],
  ['regular endings', 'hop~', 'hopping, hoping, hopped', ['hopping', 'hopped']],
  ['over filler words', 'face droop~', 'face has started drooping', ['face has started drooping']],
  ['no filler before a +word', 'face +droop~', 'face is drooping', []],
  ['nothing across punctuation', 'pass~ out', 'I passed. Out now', []],
  ['optional words', 'pass~ clean? out', 'passed out', ['passed out']],
  ['numbers', '# bpm', '148 bpm', ['148 bpm']],
  ['across a gap', 'cannot .. down', 'cant keep water down', ['cant keep water down']],
  ['a whole clause', '^ no $', 'no squats, no', ['no']],
  ['swapped letters', 'chest pain', 'chset pian', ['chset pian']],
  ['doubled letters', 'vomiting', 'vommitting', ['vommitting']],
  ['no real word in place of another', 'chest, pain', 'chess and paint', []],
])('a phrase matches %s', (_, phrases, text, matches) => {
  expect(found(phrases, text)).toEqual(matches);
});

test('a longer phrase hides the words that it is made of, but not those in its gap', () => {
  const vocabulary = { long: 'lower back, no .. impact', short: 'lower, squats' };
  const reading = readerOf(vocabulary).read('lower back. no squats or impact');

  const short = keepLongest(reading).marks.filter(({ tag }) => tag === 'short');
  expect(short.map((mark) => asTyped(reading, mark))).toEqual(['squats']);
});
