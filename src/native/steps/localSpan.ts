import { DateTime } from 'luxon';
import { addDays, type Day, type DayRange } from '#core/time/day.ts';

/** From the local midnight that opens the first day to the one that closes the last. */
export function localSpan({ from, to }: DayRange, zone: string): { start: Date; end: Date } {
  const startOf = (day: Day) => DateTime.fromISO(day, { zone }).toJSDate();
  return { start: startOf(from), end: startOf(addDays(to, 1)) };
}
