import { type ClockTime, clockTimeAt, type Day, dayAt, instantAt } from '#core/time/day.ts';
import { epochAt } from '#core/time/epochAt.ts';
import { problemWithLoggedDay } from '#core/time/loggedDay.ts';
import type { Taken } from './nearby.ts';

/** Places an imported entry that has no time. */
export const UNKNOWN_TIME = '12:00';

/** What the member has set on the form. Null is a field that they have left alone. */
export interface ChosenTime {
  date: Day | null;
  time: ClockTime | null;
}

export interface Present {
  now: number;
  zone: string;
}

/** A field that was left alone keeps the stored entry's value, or follows the clock for a new one. */
export function takenFrom(chosen: ChosenTime, stored: Taken | null, { now, zone }: Present): Taken {
  const start = stored ?? {
    at: instantAt(now),
    date: dayAt(now, zone),
    time: clockTimeAt(now, zone),
  };
  const date = chosen.date ?? start.date;
  const time = chosen.time ?? start.time;
  if (date === start.date && time === start.time) return start;

  const moment = epochAt(date, time ?? UNKNOWN_TIME, zone);
  // A half-typed year names no moment. It is shown as typed, and refused on saving.
  return { at: Number.isNaN(moment) ? start.at : instantAt(moment), date, time };
}

/** A stored time always passes, although after a flight west it may lie ahead of the clock. */
export function problemWithTaken(
  taken: Taken,
  stored: Taken | null,
  { now, zone }: Present,
): string | undefined {
  if (taken === stored) return undefined;
  const isAhead = taken.time !== null && Date.parse(taken.at) > now;
  return (
    problemWithLoggedDay(taken.date, dayAt(now, zone)) ??
    (isAhead ? 'Choose a time that has already passed.' : undefined)
  );
}
