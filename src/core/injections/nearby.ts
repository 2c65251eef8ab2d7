import type { Value } from '#core/records/kinds.ts';
import { addDays, type Day, type DayRange, HOUR_MS } from '#core/time/day.ts';

export type Injection = Value<'injection'>;
export type Taken = Injection['taken'];
export type Timed = Pick<Injection, 'taken'>;

/** Within this time of one another, two logs may well be the same week's injection. */
export const NEARBY_HOURS = 72;
const NEARBY_MS = NEARBY_HOURS * HOUR_MS;

/** Three days, and two more for the widest gap between the dates of two zones. */
const NEARBY_DAYS = 5;

/** The dates to read in order to find every injection within 72 hours of any moment of `day`. */
export function daysAround(day: Day): DayRange {
  return { from: addDays(day, -NEARBY_DAYS), to: addDays(day, NEARBY_DAYS) };
}

function nearestTo<T extends Timed>(moment: number, injections: readonly T[]): T | undefined {
  const distance = ({ taken }: T) => Math.abs(Date.parse(taken.at) - moment);
  return [...injections].sort((one, other) => distance(one) - distance(other))[0];
}

/** The last injection in the 72 hours up to `moment`. */
export function loggedShortlyBefore<T extends Timed>(
  moment: number,
  injections: readonly T[],
): T | undefined {
  const earlier = injections.filter(({ taken }) => {
    const age = moment - Date.parse(taken.at);
    return age >= 0 && age <= NEARBY_MS;
  });
  return nearestTo(moment, earlier);
}

/** The nearest other injection on the same date, or within 72 hours either way. */
export function possibleDuplicate<T extends Timed>(
  { at, date }: Taken,
  others: readonly T[],
): T | undefined {
  const moment = Date.parse(at);
  const sameDay = others.filter(({ taken }) => taken.date === date);
  const close = others.filter(({ taken }) => Math.abs(Date.parse(taken.at) - moment) <= NEARBY_MS);
  return nearestTo(moment, sameDay) ?? nearestTo(moment, close);
}
