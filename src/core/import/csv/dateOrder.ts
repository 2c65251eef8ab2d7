import { eachInSlices, type Pace } from '#core/pace.ts';
import type { Day } from '#core/time/day.ts';
import { DATE_ORDERS, type DateOrder, type WrittenDate } from './moments.ts';

const MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
/** Two-digit years run from 1970 to 2069. */
const FIRST_SHORT_YEAR = 70;
const DOTTED = /\d\. ?\d+\. ?\d/;

function fullYear(year: number): number {
  if (year >= 100) return year;
  return year + (year < FIRST_SHORT_YEAR ? 2000 : 1900);
}

function yearMonthDay([a, b, c]: WrittenDate['numbers'], order: DateOrder): WrittenDate['numbers'] {
  if (order === 'ymd') return [fullYear(a), b, c];
  return order === 'dmy' ? [fullYear(c), b, a] : [fullYear(c), a, b];
}

/** Null where the calendar has no such day. */
export function dayIn(date: WrittenDate, order: DateOrder): Day | null {
  const [year, month, day] = yearMonthDay(date.numbers, date.order ?? order);
  const length = month === 2 && year % 4 !== 0 ? 28 : (MONTH_LENGTHS[month - 1] ?? 0);
  if (day < 1 || day > length) return null;
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export interface OrderEvidence {
  /** The orders in which the file's dates can be read. */
  possible: DateOrder[];
  /** The one that the file points to, if any does. */
  likely: DateOrder | null;
  /** A date that the possible orders read differently, if there is one. */
  example: WrittenDate | null;
}

interface Tally {
  order: DateOrder;
  real: number;
  future: number;
  years: Set<number>;
}

/** "15-06-26" could be in 2015, but nobody's log is further in the past than it needs to be. */
function isYearFirstCredible(yearFirst: Tally, others: Tally[]): boolean {
  const startOf = ({ years }: Tally) => Math.min(...years);
  return yearFirst.future === 0 && others.every((other) => startOf(yearFirst) >= startOf(other));
}

function likelyAmong(tallies: Tally[], example: WrittenDate): DateOrder | null {
  const [past, otherPast] = tallies.filter(({ future }) => future === 0);
  if (past && !otherPast) return past.order;

  const yearFirst = tallies.find(({ order }) => order === 'ymd');
  // Countries that write dates with dots put the day before the month.
  if (!yearFirst) return DOTTED.test(example.text) ? 'dmy' : null;
  const hasFewestYears = tallies.every(
    (tally) => tally === yearFirst || tally.years.size > yearFirst.years.size,
  );
  return hasFewestYears ? 'ymd' : null;
}

/** Weighs all of a file's dates together: one "15/06/2026" settles every "02/06/2026". */
export async function weighDateOrders(
  dates: readonly WrittenDate[],
  today: Day,
  pace: Pace,
): Promise<OrderEvidence> {
  const open = dates.filter(({ order }) => order === null);
  const tallies = DATE_ORDERS.map((order): Tally => {
    return { order, real: 0, future: 0, years: new Set() };
  });
  const proven = new Set<DateOrder>();

  await eachInSlices(open, pace, (date) => {
    const fitting: DateOrder[] = [];
    for (const tally of tallies) {
      const day = dayIn(date, tally.order);
      if (!day) continue;
      tally.real += 1;
      tally.future += Number(day > today);
      tally.years.add(parseInt(day, 10));
      if (tally.order !== 'ymd') fitting.push(tally.order);
    }
    if (fitting[0] && fitting.length === 1) proven.add(fitting[0]);
  });

  // A spreadsheet in another locale can turn some of a column's dates round and leave the rest.
  const isMixed = proven.size > 1;
  const yearLast = tallies.filter(({ order, real }) => order !== 'ymd' && real > 0);
  const credible = tallies.filter(
    (tally) => tally.order !== 'ymd' || isYearFirstCredible(tally, yearLast),
  );
  const most = Math.max(...credible.map(({ real }) => real));
  const best = isMixed ? yearLast : credible.filter(({ real }) => real === most);

  const possible = best.map(({ order }) => order);
  const readsTwoWays = (date: WrittenDate) =>
    new Set(possible.map((order) => dayIn(date, order)).filter(Boolean)).size > 1;
  const example = possible.length > 1 ? open.find(readsTwoWays) : undefined;
  if (!example) return { possible, likely: possible[0] ?? 'dmy', example: null };
  return { possible, likely: isMixed ? null : likelyAmong(best, example), example };
}
