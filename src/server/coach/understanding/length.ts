import numbered from 'numbered';
import {
  has,
  inSameClause,
  marksOf,
  overlaps,
  wordsBetween,
  wordsOf,
} from '#core/language/marks.ts';
import { isNumber, numberIn } from '#core/language/words.ts';
import { wordSet } from '#core/language/wordSet.ts';
import { MAX_MINUTES, MIN_MINUTES } from '#core/plan/workout.ts';
import { WISHES } from './harmless.ts';
import type { CoachMark, CoachReading } from './message.ts';
import { isAboutAnotherTime, isRefused } from './stance.ts';

/** How long the workout should be: so many minutes, or some change to what it would have been. */
export type Length = { minutes: number } | { moreMinutes: number } | { factor: number } | 'brief';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DIAL = 12 * MINUTES_PER_HOUR;
const SHORTER = 2 / 3;
const LONGER = 1.5;
const HALF = 0.5;

const BEFORE_BARE_MINUTES =
  wordSet(`today with but so no in you us make said under day get take sweaty think do it got have want need only just maybe about quick easy gentle light me for
  to say not like try manage spare actually that or another extra of sorry mean meant a full than go now normal usual standard solid`);
const AFTER_BARE_MINUTES =
  wordSet(`rather fat not please today tonight max tops instead then is would will and of
  with seated standing or this now ish only for if before in on thanks might should could sounds seems while at
  i but ta coach just no left more plenty that yay`);
/** "In 20 minutes" and "after 20 minutes" say when, not how long. */
const BEFORE_A_MOMENT = wordSet('in after every from');

function amountIn(reading: CoachReading, mark: CoachMark): number {
  const texts = wordsOf(reading, mark).map(({ text }) => text);
  const [first = ''] = texts;
  if (!isNumber(first)) return numbered.parse(texts.join(' '));

  const [top = '', bottom] = first.split('/');
  return bottom && mark.tag === 'hours' ? numberIn(top) / numberIn(bottom) : numberIn(top);
}

/** "From 2:00 to 2:20" */
function minutesBetween(reading: CoachReading, mark: CoachMark): number {
  const [from = 0, to = 0] = wordsOf(reading, mark)
    .filter(({ text }) => isNumber(text))
    .map(({ text }) => text.split(/[:.]/).map(Number))
    .map(([hour = 0, minute = 0]) => hour * MINUTES_PER_HOUR + minute);
  return (to - from + MINUTES_PER_DIAL) % MINUTES_PER_DIAL;
}

function minutesIn(reading: CoachReading, mark: CoachMark): number {
  if (mark.tag === 'namedLength') return Number(mark.value);
  if (mark.tag === 'clockSpan') return minutesBetween(reading, mark);
  return Math.round(amountIn(reading, mark) * (mark.tag === 'hours' ? MINUTES_PER_HOUR : 1));
}

export function countIn(reading: CoachReading, mark: CoachMark): number {
  const number = wordsOf(reading, mark).find(({ text }) => isNumber(text));
  return number ? numberIn(number.text) : amountIn(reading, mark);
}

/** "Let's do 20" and "not 30, 20" leave the unit out. */
function standsForMinutes(reading: CoachReading, mark: CoachMark): boolean {
  const minutes = minutesIn(reading, mark);
  if (minutes < MIN_MINUTES || minutes > MAX_MINUTES) return false;
  if (wordsOf(reading, mark).some(({ text }) => /[.:/]/.test(text))) return false;

  const neighbour = (at: number) =>
    inSameClause(reading, mark, { start: at, end: at }) ? reading.words[at]?.text : undefined;
  const before = neighbour(mark.start - 1);
  const after = neighbour(mark.end);
  // "15 to switch off", but not "15 to 20".
  const isPurpose = after === 'to' && !isNumber(neighbour(mark.end + 1) ?? '');
  const wishes = marksOf(reading, ...WISHES, 'correction', 'neutral', 'workout', 'wholeBody');

  return (
    (!before || BEFORE_BARE_MINUTES.has(before) || wishes.some(({ end }) => end === mark.start)) &&
    (!after ||
      AFTER_BARE_MINUTES.has(after) ||
      isPurpose ||
      wishes.some(({ start }) => start === mark.end))
  );
}

/** "30 is too long" names the length that is not wanted. */
function isFoundWanting(reading: CoachReading, mark: CoachMark): boolean {
  return marksOf(reading, 'shorter', 'longer', 'verdict').some(
    (verdict) =>
      verdict.start > mark.end &&
      inSameClause(reading, mark, verdict) &&
      ['too', 'bit'].includes(reading.words[verdict.start]?.text ?? ''),
  );
}

/** The last one stands, because people correct themselves. */
function statedLength(reading: CoachReading): CoachMark | undefined {
  const wanted = marksOf(reading, 'minutes', 'hours', 'namedLength', 'number', 'clockSpan').filter(
    (mark) =>
      (mark.tag !== 'clockSpan' || minutesIn(reading, mark) <= MAX_MINUTES) &&
      (mark.tag !== 'number' || standsForMinutes(reading, mark)) &&
      !isFoundWanting(reading, mark) &&
      // "30, no 15" corrects itself, where "15, not 30" refuses.
      (reading.words[mark.start - 1]?.text === 'no' || !isRefused(reading, mark)) &&
      !isAboutAnotherTime(reading, mark),
  );
  const lengths = wanted.filter(
    ({ start }) => !BEFORE_A_MOMENT.has(reading.words[start - 1]?.text ?? ''),
  );
  return lengths.at(-1) ?? wanted.at(-1);
}

export function readLength(reading: CoachReading): Length | null {
  const change = marksOf(reading, 'shorter', 'longer').findLast(
    (mark) => !isRefused(reading, mark),
  );
  const stated = statedLength(reading);

  if (stated) {
    const minutes = minutesIn(reading, stated);
    const isDifference =
      change &&
      inSameClause(reading, change, stated) &&
      (overlaps(change, stated) ||
        wordsBetween(change, stated) === 0 ||
        reading.words[stated.start - 1]?.text === 'by');
    if (isDifference) return { moreMinutes: change.tag === 'longer' ? minutes : -minutes };
    return { minutes };
  }

  if (has(reading, 'halved')) return { factor: HALF };
  if (change) return { factor: change.tag === 'longer' ? LONGER : SHORTER };

  const isBrief = marksOf(reading, 'brief').some((mark) => !isAboutAnotherTime(reading, mark));
  return isBrief ? 'brief' : null;
}
