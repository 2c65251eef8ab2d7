import type { Taken } from '#core/injections/nearby.ts';
import { type Day, weekdayOf } from '#core/time/day.ts';
import { formatClockTime, formatLongDate, WEEKDAY_NAMES } from '#core/time/format.ts';

const TITLE = 'Your injection log';

/** Reminders ask for a log. They never tell anyone to inject, and they name no medicine. */
export const wording = {
  weekly: { title: TITLE, body: 'This is your weekly reminder. Tap to add to your log.' },

  // A notification can sit unread for days, so it gives the date and never "yesterday".
  alreadyLogged: ({ date, time }: Taken) => {
    const when = formatLongDate(date) + (time ? ` at ${formatClockTime(time)}` : '');
    return { title: TITLE, body: `You already logged an injection on ${when}.` };
  },

  followUp: (scheduledDay: Day, shownOn: Day) => {
    const day = shownOn === scheduledDay ? 'today' : WEEKDAY_NAMES[weekdayOf(scheduledDay)];
    return { title: TITLE, body: `Nothing is logged for ${day} yet.` };
  },
};
