import { addDays, type Day, type DayRange, daysIn, weekdayOf, weekOf } from './day.ts';

const LONGEST_MONTH_DAYS = 31;

function firstOfMonth(day: Day): Day {
  return `${day.slice(0, 'YYYY-MM'.length)}-01`;
}

export function monthOf(day: Day): DayRange {
  const from = firstOfMonth(day);
  return { from, to: addDays(firstOfMonth(addDays(from, LONGEST_MONTH_DAYS)), -1) };
}

/** A calendar's rows, Monday to Sunday, with null for the days of other months. */
export function weeksOf(month: DayRange): (Day | null)[][] {
  const days = daysIn(month);
  return days
    .filter((day) => day === month.from || weekdayOf(day) === 1)
    .map((first) => daysIn(weekOf(first)).map((day) => (days.includes(day) ? day : null)));
}
