import { DateTime } from 'luxon';
import { distinct } from '#core/lists.ts';
import {
  type ClockTime,
  type Day,
  type DayRange,
  daysBetween,
  type Weekday,
  weekdayOf,
} from './day.ts';

// The app is in English, and names each month so that no date can be read two ways.
const ENGLISH = { zone: 'utc', locale: 'en-US' };

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
  7: 'Sunday',
};

const NEAR_DAYS: Partial<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function format(iso: string, pattern: string): string {
  return DateTime.fromISO(iso, ENGLISH).toFormat(pattern);
}

export function shortWeekday(weekday: Weekday): string {
  return WEEKDAY_NAMES[weekday].slice(0, 3);
}

/** "7 Jan" */
export function formatShortDate(day: Day): string {
  return format(day, 'd LLL');
}

/** "7 Jan 2027" */
export function formatFullDate(day: Day): string {
  return format(day, 'd LLL yyyy');
}

/** "7 Jan 2027 to 9 Mar 2027", or one date for a single day. */
export function formatDayRange({ from, to }: DayRange): string {
  return distinct([from, to]).map(formatFullDate).join(' to ');
}

/** "Thursday 7 January" */
export function formatLongDate(day: Day): string {
  return format(day, 'cccc d LLLL');
}

/** "January 2027" */
export function formatMonth(day: Day): string {
  return format(day, 'LLLL yyyy');
}

/** "Today", "Yesterday", "Mon 4 Jan", or with its year when that is another. */
export function formatDay(day: Day, today: Day): string {
  const near = NEAR_DAYS[daysBetween(today, day)];
  if (near) return near;
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return isThisYear
    ? `${shortWeekday(weekdayOf(day))} ${formatShortDate(day)}`
    : formatFullDate(day);
}

/** "7:30 pm" */
export function formatClockTime(time: ClockTime): string {
  return format(`2000-01-01T${time}`, 'h:mm a').toLowerCase();
}
