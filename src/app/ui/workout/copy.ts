import type { Phase } from '#core/plan/workout.ts';
import type { Rating } from '#core/records/kinds/feedback.ts';
import type { PlanStatus } from '#core/records/kinds/plan.ts';
import type { WeekPlan } from '#core/training/week.ts';
import { counted } from '#core/words.ts';

export const PHASE_NAMES: Record<Phase, string> = {
  warmup: 'Warm-up',
  main: 'Main moves',
  cooldown: 'Cool-down',
};

export const RATING_NAMES: Record<Rating, string> = {
  easy: 'Too easy',
  right: 'Just right',
  hard: 'Too hard',
};

const NOT_STARTED = 'Not started';

export const STATUS_NAMES: Record<PlanStatus, string> = {
  proposed: NOT_STARTED,
  approved: NOT_STARTED,
  discarded: NOT_STARTED,
  in_progress: 'Paused',
  abandoned: 'Stopped early',
  completed: 'Completed',
};

export const copy = {
  clip: {
    label: (name: string) => `Video of ${name}`,
    missing: 'No video right now. Follow these steps.',
  },
  swap: {
    title: 'Swap this move',
    intro: (name: string) => `Choose a move in place of ${name.toLowerCase()}.`,
    none: 'No other move like this one fits your limits and equipment.',
    hide: "Don't show this move again",
    hideDetail: 'Undo this in Settings.',
  },
  routine: {
    streak: (days: number) => (days > 0 ? `${counted(days, 'day')} in a row` : 'Start a streak'),
    week: ({ workoutsDone, goal }: WeekPlan) =>
      workoutsDone >= goal ? 'Weekly goal met' : `${workoutsDone} of ${goal} this week`,
  },
  gate: { title: 'Before you start' },
  stopSigns: 'Stop if you notice',
  done: {
    title: 'What you did',
    sets: (count: number) => counted(count, 'set'),
    nothing: 'Every move was skipped.',
  },
  quit: {
    title: 'End this workout?',
    message: "A workout that ends early isn't added to your completed workouts.",
    end: 'End workout',
    ended: "Stopping is fine. Come back when you're ready.",
  },
  gone: {
    title: "This plan isn't on this phone",
    message: 'If it was made on another phone, it will be here after the next sync.',
  },
};
