import type { WeeklySlot } from '#core/records/kinds/injectionSchedule.ts';
import { addDays, type Day, weekdayOf, WEEKDAYS } from '#core/time/day.ts';

/** The first day on or after `from` that falls on the slot's weekday. */
export function nextSlotDay({ weekday }: WeeklySlot, from: Day): Day {
  return addDays(from, (weekday - weekdayOf(from) + WEEKDAYS.length) % WEEKDAYS.length);
}
