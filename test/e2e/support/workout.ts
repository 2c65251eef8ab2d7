import { expect } from '@playwright/test';
import { totalSeconds } from '#core/plan/timeline.ts';
import { SECOND_MS } from '#core/time/day.ts';
import { movesDoneIn } from '#dev/scenarios/movesDoneIn.ts';
import { SAMPLE_WORKOUT } from '#test/support/sampleWorkout.ts';
import type { Phone } from './Phone.ts';

/** A Wednesday morning, far from midnight. Open the phone `at` this time to use `planRecord`. */
export const WORKOUT_TIME = '2027-03-10T09:00:00.000Z';
export const WORKOUT_DAY = '2027-03-10';

export function planRecord({ id = 'plan', date = WORKOUT_DAY, ...values } = {}) {
  const proposal = {
    source: 'chat',
    status: 'proposed',
    workout: SAMPLE_WORKOUT,
    wishes: {},
    reason: 'Today is a good day for strength.',
    completion: null,
  };
  return {
    kind: 'plan',
    id,
    values: { ...proposal, date, createdAt: `${date}T08:00:00.000Z`, ...values },
  };
}

/** A workout that was done in full on that day, and its feedback. */
export function completedRecords(date: string, { workout = SAMPLE_WORKOUT, ...feedback } = {}) {
  const id = `done-${date}`;
  const completedAt = `${date}T08:30:00.000Z`;
  const moves = movesDoneIn(workout);
  const completion = { date, completedAt, secondsDone: Math.round(totalSeconds(workout)), moves };
  return [
    planRecord({ id, date, workout, status: 'completed', completion }),
    {
      kind: 'feedback',
      id,
      values: {
        rating: 'right',
        note: null,
        loadsKg: {},
        date,
        createdAt: completedAt,
        ...feedback,
      },
    },
  ];
}

/** From Plan Review to a running player. */
export async function approve(phone: Phone) {
  await phone.tap('Approve');
  await expect(phone.button('Pause')).toBeVisible();
}

/** Lets a running player reach Feedback with no touch, by moving the clock. */
export async function playToEnd(phone: Phone) {
  await expect(phone.button('Pause')).toBeVisible();
  const { workout } = (await phone.stored('plan')).find(({ status }) => status === 'in_progress');
  await phone.advanceClock(totalSeconds(workout) * SECOND_MS);
  await phone.sees('Workout complete');
}

/** From a running player, through Feedback, to Today. */
export async function finishWorkout(phone: Phone, rating = 'Just right') {
  await playToEnd(phone);
  await phone.choose(rating);
  await phone.tap('Save');
  await phone.sees('Done for today');
}
