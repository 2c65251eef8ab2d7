import type { Injection } from '#core/injections/nearby.ts';
import type { WeeklySlot } from '#core/records/kinds/injectionSchedule.ts';
import type { ClockTime, Day } from '#core/time/day.ts';
import { formatClockTime, formatDay, WEEKDAY_NAMES } from '#core/time/format.ts';
import { capitalised } from '#core/words.ts';
import { copy } from './copy.ts';

export type Place = Pick<Injection, 'site' | 'side'>;

/** "Left thigh" */
export function describePlace({ site, side }: Place): string {
  if (!site) return copy.noSite;
  return capitalised(side ? `${side} ${site}` : site);
}

/** "Fri 5 Jun at 9:05 am" */
export function describeTime(
  { date, time }: { date: Day; time: ClockTime | null },
  today: Day,
): string {
  const day = formatDay(date, today);
  return time ? `${day} at ${formatClockTime(time)}` : day;
}

/** "Fri 5 Jun at 9:05 am, left thigh" */
export function describeInjection(injection: Injection, today: Day): string {
  return `${describeTime(injection.taken, today)}, ${describePlace(injection).toLowerCase()}`;
}

/** "Fridays at 9:00 am" */
export function describeSlot({ weekday, time }: WeeklySlot): string {
  return copy.schedule.every(WEEKDAY_NAMES[weekday], formatClockTime(time));
}
