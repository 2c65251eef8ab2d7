import { spreadDays } from '#core/charts/axes.ts';
import { type Day, type DayRange, daysBetween, daysIn, weekdayOf } from '#core/time/day.ts';
import { formatFullDate, formatShortDate, shortWeekday } from '#core/time/format.ts';
import type { DayLabel } from './ChartFrame.tsx';

/** Past this many days, a month and its year say more than a day and its month. */
const MAX_DAYS_WITHOUT_YEAR = 300;
const DATE_WIDTH = 76;
const WEEKDAY_WIDTH = 33;

function monthAndYear(day: Day): string {
  return formatFullDate(day).replace(/^\d+ /, '');
}

/** The dates at both ends of the axis, and in its middle where that fits. */
export function dateLabels(days: DayRange, xOf: (day: Day) => number): DayLabel[] {
  const format =
    daysBetween(days.from, days.to) > MAX_DAYS_WITHOUT_YEAR ? monthAndYear : formatShortDate;
  if (days.from === days.to) return [{ x: xOf(days.to), text: format(days.to), anchor: 'middle' }];

  const start = xOf(days.from);
  const end = xOf(days.to);
  const isClearOfEnds = (day: Day) =>
    Math.min(xOf(day) - start, end - xOf(day)) >= 1.4 * DATE_WIDTH;
  const middle = spreadDays(days, 3).filter(isClearOfEnds);
  return [
    { x: start, text: format(days.from), anchor: 'start' },
    ...middle.map((day): DayLabel => ({ x: xOf(day), text: format(day), anchor: 'middle' })),
    { x: end, text: format(days.to), anchor: 'end' },
  ];
}

/** A weekday under each day, cut to its initial where days are `dayWidth` apart and that is tight. */
export function weekdayLabels(
  days: DayRange,
  xOf: (day: Day) => number,
  dayWidth: number,
): DayLabel[] {
  return daysIn(days).map((day) => {
    const name = shortWeekday(weekdayOf(day));
    return {
      x: xOf(day),
      text: dayWidth < WEEKDAY_WIDTH ? name.charAt(0) : name,
      anchor: 'middle',
    };
  });
}
