import type { Day } from './day.ts';

/** Far enough back for anyone's history, and it catches a year typed as "26". */
const EARLIEST_DAY = '1970-01-01';

/** The message for a date that nothing can be logged on, or undefined when it is fine. */
export function problemWithLoggedDay(day: Day, today: Day): string | undefined {
  if (day.length !== today.length || day < EARLIEST_DAY) return 'Check the year of this date.';
  return day > today ? 'Choose today or an earlier date.' : undefined;
}
