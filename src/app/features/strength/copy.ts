import { CHAIR_STANDS } from '#core/records/kinds/chairStand.ts';
import type { Day } from '#core/time/day.ts';
import { formatFullDate, formatShortDate } from '#core/time/format.ts';
import { CHAIR_STAND_SECONDS } from '#core/training/chairStand.ts';
import { counted, plural } from '#core/words.ts';

const stands = (count: number) => counted(count, 'stand');

export const copy = {
  title: 'Strength',
  empty: {
    title: 'Your strength will show here',
    message: 'Finish a workout to see your reps and weights over time.',
  },
  views: { label: 'What to show', moves: 'Moves', stands: 'Chair stands' },
  moves: {
    all: (count: number) => `Show all ${count} moves`,
    fewer: 'Show fewer moves',
    detail: (latest: string, first: string) =>
      latest === first ? latest : `${latest}\nWas ${first}`,
    since: (first: string, firstDay: Day, latest: string, latestDay: Day) =>
      first === latest
        ? `${latest} since ${formatShortDate(firstDay)}.`
        : `From ${first} on ${formatShortDate(firstDay)} to ${latest} on ${formatShortDate(latestDay)}.`,
    axes: { load: 'Dumbbell weight', reps: 'Reps in a set', seconds: 'Seconds in a set' },
    note: 'From your recent workouts, leaving out the lighter ones.',
  },
  stands: {
    title: 'Chair stand count',
    count: stands,
    caption: (count: number) => `${plural(count, 'stand')} in ${CHAIR_STAND_SECONDS} seconds`,
    first: (day: Day) => `Your starting point, from ${formatFullDate(day)}.`,
    change(difference: number, since: Day) {
      const direction = difference > 0 ? 'Up' : 'Down';
      const change =
        difference === 0 ? 'No change' : `${direction} ${stands(Math.abs(difference))}`;
      return `${change} since ${formatFullDate(since)}.`;
    },
    invitation: `See how many times you can rise from a chair in ${CHAIR_STAND_SECONDS} seconds. A count every four weeks shows how your legs are doing.`,
    open: 'Do a count',
    list: 'See your counts',
    putOff: 'Not now',
    steps: [
      'Set a firm chair against a wall, then march on the spot for a minute to warm up.',
      'Sit in the middle of the seat with your feet flat. Rise without your hands if you can, and do it the same way at every count.',
      'Stand all the way up and sit down again, as often as you comfortably can. Count each stand.',
    ],
    start: 'Start the timer',
    enter: 'Enter a count without the timer',
    notOffered: {
      title: 'This count is left out for you',
      message:
        'It asks for brisk standing and sitting, which your limits rule out. Progress still shows your reps and weights.',
    },
    earlier: 'Your counts',
    remove: (count: string, day: string) => `Delete ${count}, ${day}`,
    removed: 'Count deleted.',
  },
  timer: {
    ready: 'Sit down and get ready',
    go: 'Stand up, sit down, and count',
    label: 'Time gone',
    cancel: 'Stop',
    stopped: 'The timer stopped. Start again whenever you like.',
    spoken: { ready: 'Get ready', go: 'Go', finish: 'Stop. Sit and catch your breath.' },
  },
  form: {
    question: 'How many times did you stand?',
    hint: 'Sit and catch your breath first.',
    label: 'Stands',
    problem: `Enter a count from ${CHAIR_STANDS.min} to ${CHAIR_STANDS.max}.`,
    save: 'Save',
    saved: (count: number) => `${stands(count)} saved. You can find it in Progress.`,
  },
};
