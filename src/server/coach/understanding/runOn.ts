import { isWithin } from '#core/language/denial.ts';
import { has, marksOf } from '#core/language/marks.ts';
import type { Reading } from '#core/language/reader.ts';
import { wordSet } from '#core/language/wordSet.ts';
import type { CoachTag } from './vocabulary/index.ts';

const JOINERS = wordSet(`a an the both some of for with and or to in on us do only just about like
  than maybe got have then mostly so but is today please you what when where how why which if`);
const STANCES = ['refusal', 'wanting', 'pastVerb', 'ailing', 'care', 'effort'] as const;
const FELT = ['pain', 'pressure', 'numb', 'tingling', 'weak', 'swollen', 'inflamed'] as const;
const LISTED = ['minutes', 'focus', 'chair', 'gear'] as const;

/** Where a bare list of wishes, such as "legs 20 min", ends at the start or starts at the end. */
function edgesOfLists(reading: Reading<CoachTag>): number[] {
  const { words } = reading;
  const wishes = marksOf(reading, ...LISTED);
  const isList = (from: number, to: number) =>
    new Set(wishes.filter(({ start }) => from <= start && start < to).map(({ tag }) => tag)).size >
    1;

  let end = 0;
  while (isWithin(wishes, end) && words[end]?.clause === words[0]?.clause) end += 1;
  let start = words.length;
  while (isWithin(wishes, start - 1) && !words[start]?.afterPause) start -= 1;

  const isOwned = words[start - 1]?.text === 'my';
  return [isList(0, end) ? end : [], isList(start, words.length) && !isOwned ? start : []].flat();
}

/**
 * In "I keep nearly going legs 20 min", the request would vouch for the words that it is run into.
 * Gives the text with the comma that was left out, or null if none was.
 */
export function withRequestSetApart(reading: Reading<CoachTag>): string | null {
  const { typed, words } = reading;
  // A comma must never part what is felt from where it is felt: "numb legs 20 min".
  if (has(reading, ...FELT)) return null;

  const seam = [
    ...edgesOfLists(reading),
    ...marksOf(reading, 'opener').map(({ start }) => start),
  ].find(
    (at) =>
      words[at]?.afterPause === false &&
      !reading.marks.some(({ start, end }) => start < at && at < end) &&
      !JOINERS.has(words[at - 1]?.text ?? '') &&
      !isWithin(marksOf(reading, ...STANCES, 'openQuestion'), at - 1),
  );

  const place = seam === undefined ? undefined : words[seam - 1]?.to;
  return place === undefined ? null : `${typed.slice(0, place)},${typed.slice(place)}`;
}
