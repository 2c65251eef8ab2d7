import { DateTime } from 'luxon';
import type { ClockTime, Day } from './day.ts';

/**
 * The moment at which a zone's clocks show this day and time. A time that a clock change skips
 * moves on by the hour that was skipped, and one that comes twice means the first.
 */
export function epochAt(day: Day, time: ClockTime, zone: string): number {
  // Left to itself, luxon settles a repeated time by the season in which the code happens to run.
  const moments = DateTime.fromISO(`${day}T${time}`, { zone }).getPossibleOffsets();
  return Math.min(...moments.map((moment) => moment.toMillis()));
}
