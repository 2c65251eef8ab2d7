import { describeMinutes } from '#app/ui/workout/describe.ts';
import { LEVEL_NAMES } from '#core/catalog/names.ts';
import type { Workout } from '#core/plan/workout.ts';
import { capitalised, counted } from '#core/words.ts';

export const copy = {
  title: "Today's plan",
  extra: 'Extra workout',
  undo: 'Undo',
  resume: 'Resume workout',
  rate: 'Rate workout',
  getPlan: "Get today's plan",
  card: {
    invitation: 'A workout that fits your energy, your time and your body today.',
    locks: {
      ended: {
        message: 'New plans need Pro. Your logs, charts and past workouts stay free.',
        action: 'See Pro',
      },
      unconfirmed: {
        message:
          'New plans wait until we have checked your subscription, which needs a connection.',
        action: 'Check subscription',
      },
    },
    review: 'Review plan',
    pausedTitle: 'Workout paused',
    left: (minutes: number) => `${counted(minutes, 'minute')} left`,
    end: 'End it here',
    doneTitle: 'Done for today',
    rateTitle: 'How did it feel?',
    minutes: (minutes: number) => capitalised(describeMinutes(minutes)),
    movedToday: (workouts: number) =>
      workouts === 1 ? 'of movement today' : `of movement, in ${workouts} workouts`,
    rateReason: 'Your answer shapes the next plan.',
  },
  review: {
    lighter: 'Lighter',
    approve: 'Approve',
    discard: 'Discard',
    swap: 'Swap',
    swapMove: (name: string) => `Swap ${name}`,
    rounds: (rounds: number) => counted(rounds, 'round'),
    main: (rounds: number) => (rounds === 1 ? 'Main moves' : `Main moves, ${rounds} times through`),
    reason: 'From your coach',
    lightened: ({ totalMinutes, rounds, difficulty }: Workout) =>
      `Now ${counted(totalMinutes, 'minute')}, ${counted(rounds, `${LEVEL_NAMES[difficulty].toLowerCase()} round`)}.`,
    lighterReason: 'You made this plan lighter. It counts just the same.',
    lightest: 'This is the lightest plan. Resting today is fine too.',
    swapped: 'Move swapped.',
    discarded: 'Plan discarded.',
    refitted: 'Some moves were changed to fit your limits as they are now.',
    unfit: 'This plan no longer fits your limits.',
    askAgain: 'Ask for a new plan',
    browse: 'Browse all moves',
  },
  past: {
    title: 'Workout',
    felt: 'How it felt',
    repeat: 'Do this again',
    takeUp: 'Use this plan today',
    takeUpReason: (date: string) => `Your plan from ${date}.`,
    repeatReason: (date: string) => `A repeat of your workout from ${date}.`,
  },
};
