import type { WeeklySlot } from '#core/records/kinds/injectionSchedule.ts';
import { addDays, type ClockTime, type Day, weekdayOf, WEEKDAYS } from '#core/time/day.ts';
import { epochAt } from '#core/time/epochAt.ts';
import { loggedShortlyBefore, type Timed } from './nearby.ts';

/** The first day on or after `from` that falls on the slot's weekday. */
export function nextSlotDay({ weekday }: WeeklySlot, from: Day): Day {
  return addDays(from, (weekday - weekdayOf(from) + WEEKDAYS.length) % WEEKDAYS.length);
}

/** What the log and the schedule say about today. Nothing here is ever "late" or "missed". */
export type InjectionStatus =
  | { name: 'unscheduled' }
  | { name: 'loggedToday' }
  | { name: 'loggedEarly' }
  | { name: 'scheduledToday'; time: ClockTime }
  | { name: 'upcoming'; day: Day; time: ClockTime };

interface Situation {
  slot: WeeklySlot | null;
  last: Timed | null;
  today: Day;
  zone: string;
}

export function injectionStatus({ slot, last, today, zone }: Situation): InjectionStatus {
  // After a flight west, the last entry can carry tomorrow's date.
  if (last && last.taken.date >= today) return { name: 'loggedToday' };
  if (!slot) return { name: 'unscheduled' };

  const day = nextSlotDay(slot, today);
  if (day !== today) return { name: 'upcoming', day, time: slot.time };

  const isLoggedEarly = last && loggedShortlyBefore(epochAt(day, slot.time, zone), [last]);
  return isLoggedEarly ? { name: 'loggedEarly' } : { name: 'scheduledToday', time: slot.time };
}
