import type { Value } from '#core/records/kinds.ts';
import { daysBetween, type Weekday, weekdayOf, WEEKDAYS } from '#core/time/day.ts';
import { ENERGY } from './readiness.ts';

/** How far back check-ins are read for a pattern. */
export const LOW_DAY_WINDOW_DAYS = 42;
const MIN_SPAN_DAYS = 21;
const MIN_LOW_CHECK_INS = 2;
const USUALLY = 2 / 3;
const SELDOM = 1 / 3;
const MAX_LEARNED_DAYS = 3;

type CheckIn = Value<'checkIn'>;

function countLow(checkIns: readonly CheckIn[]): number {
  return checkIns.filter(({ energy }) => energy <= ENERGY.low).length;
}

/**
 * The weekdays that are usually low while the others seldom are, once the check-ins (oldest first)
 * span three weeks. Someone who is low all week has no pattern.
 */
export function learnLowDays(checkIns: readonly CheckIn[]): Weekday[] {
  const [first] = checkIns;
  const last = checkIns.at(-1);
  if (!first || !last || daysBetween(first.date, last.date) + 1 < MIN_SPAN_DAYS) return [];

  const lowDays = WEEKDAYS.filter((weekday) => {
    const onThatDay = checkIns.filter(({ date }) => weekdayOf(date) === weekday);
    return countLow(onThatDay) >= Math.max(MIN_LOW_CHECK_INS, onThatDay.length * USUALLY);
  });
  const others = checkIns.filter(({ date }) => !lowDays.includes(weekdayOf(date)));
  const standOut = others.length > 0 && countLow(others) <= others.length * SELDOM;

  return standOut && lowDays.length <= MAX_LEARNED_DAYS ? lowDays : [];
}

/** The learned days that the member has neither marked nor been asked about. */
export function lowDaysToOffer(
  learned: readonly Weekday[],
  marked: readonly Weekday[],
  answered: readonly Weekday[],
): Weekday[] {
  return learned.filter((weekday) => !marked.includes(weekday) && !answered.includes(weekday));
}
