import { loggedShortlyBefore, type Timed } from '#core/injections/nearby.ts';
import { nextSlotDay } from '#core/injections/status.ts';
import { appLink } from '#core/links.ts';
import type { InjectionSchedule } from '#core/records/kinds/injectionSchedule.ts';
import { addDays, type Day, DAY_MS, dayAt, HOUR_MS, WEEKDAYS } from '#core/time/day.ts';
import { epochAt } from '#core/time/epochAt.ts';
import { wording } from './wording.ts';

/** Two a week stays under Android's limit of 50 pending notifications, and the 64 of iOS. */
const WEEKS_AHEAD = 22;
export const FOLLOW_UP_HOURS = 3;

export interface Reminder {
  /** Scheduling an id again replaces the earlier reminder. */
  id: string;
  /** Milliseconds since the epoch. */
  at: number;
  title: string;
  body: string;
  /** Opened when the reminder is tapped. */
  link: string;
}

interface Situation {
  schedule: InjectionSchedule;
  /** At least those of the last 72 hours. */
  injections: readonly Timed[];
  /** Milliseconds since the epoch. */
  after: number;
  /** The phone's zone now, wherever the schedule was set. */
  zone: string;
}

/**
 * Every reminder that should be pending, soonest first. Each is a one-shot at its own instant,
 * because a repeating alarm on Android moves by an hour when the clocks change.
 */
export function plannedReminders({ schedule, injections, after, zone }: Situation): Reminder[] {
  const { slot, remindersOn, followUpOn } = schedule;
  if (!slot || !remindersOn) return [];
  const link = appLink('logInjection');
  const isFollowUpNextDay = (parseInt(slot.time, 10) + FOLLOW_UP_HOURS) * HOUR_MS >= DAY_MS;

  const remindersFor = (day: Day): Reminder[] => {
    const at = epochAt(day, slot.time, zone);
    const followUpAt = at + FOLLOW_UP_HOURS * HOUR_MS;
    const logged = loggedShortlyBefore(followUpAt, injections);

    const words = logged ? wording.alreadyLogged(logged.taken) : wording.weekly;
    const weekly = { id: `injection-${day}`, at, link, ...words };
    if (logged || !followUpOn) return [weekly];

    const followUpWords = isFollowUpNextDay
      ? wording.followUpAbout(slot.weekday)
      : wording.followUp;
    return [weekly, { id: `${weekly.id}-follow-up`, at: followUpAt, link, ...followUpWords }];
  };

  // Starting from yesterday keeps a late evening's follow-up, which falls after midnight.
  const firstDay = nextSlotDay(slot, addDays(dayAt(after, zone), -1));
  return Array.from({ length: WEEKS_AHEAD }, (_, week) => addDays(firstDay, week * WEEKDAYS.length))
    .flatMap(remindersFor)
    .filter(({ at }) => at > after);
}

export function isSameReminder(one: Reminder, other: Reminder): boolean {
  return (
    one.id === other.id &&
    one.at === other.at &&
    one.title === other.title &&
    one.body === other.body &&
    one.link === other.link
  );
}
