import { DateTime } from 'luxon';
import { z } from 'zod';

/** A local calendar date, YYYY-MM-DD. Days sort as text and belong to no zone. */
export const daySchema = z.iso.date();
export type Day = string;

/** A moment in UTC, as `instantAt` writes it, so that instants sort as text too. */
export const instantSchema = z.iso.datetime();
export type Instant = string;

/** A time on the wall clock, HH:mm. */
export const clockTimeSchema = z.iso.time({ precision: -1 });
export type ClockTime = string;

/** Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export const weekdaySchema = z.literal(WEEKDAYS);
export type Weekday = (typeof WEEKDAYS)[number];

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function instantAt(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

/** Shifting by the offset keeps the phone's locale, digits and calendar out of stored text. */
function wallClockAt(epochMs: number, zone: string): string {
  return instantAt(epochMs + DateTime.fromMillis(epochMs, { zone }).offset * MINUTE_MS);
}

export function dayAt(epochMs: number, zone: string): Day {
  return wallClockAt(epochMs, zone).slice(0, 10);
}

export function clockTimeAt(epochMs: number, zone: string): ClockTime {
  return wallClockAt(epochMs, zone).slice(11, 16);
}

export function addDays(day: Day, count: number): Day {
  return instantAt(Date.parse(day) + count * DAY_MS).slice(0, 10);
}

/** Positive when `to` is the later day. */
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function weekdayOf(day: Day): Weekday {
  return (new Date(day).getUTCDay() || 7) as Weekday;
}

export function oneDay(day: Day): DayRange {
  return { from: day, to: day };
}

/** The `count` days that end with `today`. */
export function lastDays(count: number, today: Day): DayRange {
  return { from: addDays(today, 1 - count), to: today };
}

/** Monday to Sunday. */
export function weekOf(day: Day): DayRange {
  const from = addDays(day, 1 - weekdayOf(day));
  return { from, to: addDays(from, WEEKDAYS.length - 1) };
}

export function daysIn({ from, to }: DayRange): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}
