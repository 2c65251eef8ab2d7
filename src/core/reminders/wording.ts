import type { Taken } from '#core/injections/nearby.ts';
import type { Weekday } from '#core/time/day.ts';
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

  followUp: { title: TITLE, body: 'Nothing is logged for today yet.' },

  followUpAbout: (weekday: Weekday) => ({
    title: TITLE,
    body: `Nothing is logged for ${WEEKDAY_NAMES[weekday]} yet.`,
  }),
};
