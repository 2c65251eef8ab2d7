import { describeMinutes } from '#app/ui/workout/describe.ts';
import { counted } from '#core/words.ts';

export const copy = {
  title: 'Workouts',
  empty: {
    title: 'No workouts yet',
    message: 'Each workout you finish is kept here.',
    action: 'Go to Today',
  },
  all: 'All workouts',
  moves: 'Browse all moves',
  routine: {
    title: 'Your routine',
    earlier: 'Earlier month',
    later: 'Later month',
    summary: (workouts: number, minutes: number) =>
      `${counted(workouts, 'workout')}, ${describeMinutes(minutes)} of movement.`,
    marks: { workout: 'Workout', steps: 'Step goal met' },
  },
};
