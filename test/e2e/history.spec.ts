import { NO_LIMITS } from '#core/limits/limits.ts';
import { addDays, DAY_MS } from '#core/time/day.ts';
import { SAMPLE_WORKOUT } from '#test/support/sampleWorkout.ts';
import { expect, test } from './support/fixtures.ts';
import { completedRecords, WORKOUT_DAY, WORKOUT_TIME } from './support/workout.ts';

test('past workouts fill the calendar and the list, stay free, and repeat within new limits', async ({
  phone,
}) => {
  const days = Array.from({ length: 30 }, (_, index) => addDays(WORKOUT_DAY, -1 - 2 * index));
  const changes = days.flatMap((day) =>
    completedRecords(day, { rating: 'easy', note: `Note of ${day}` }),
  );
  const limits = { ...NO_LIMITS, without: ['push-up'] };
  await phone.openAsMember({ at: WORKOUT_TIME, profile: { limits }, changes, path: '/progress' });

  await phone.sees(`5 workouts, ${5 * SAMPLE_WORKOUT.totalMinutes} minutes of movement.`);
  await expect(phone.page.getByRole('img', { name: 'Tuesday 9 March: Workout' })).toBeVisible();
  await phone.tap('Earlier month');
  await expect(phone.page.getByRole('img', { name: /February: Workout/ })).toHaveCount(14);

  await phone.tap('All workouts');
  await phone.tap(/^Yesterday, .* Too easy/);
  await phone.sees('Note of 2027-03-09');
  await expect(phone.button('Wall push-up, 2 sets · 8 reps')).toBeVisible();
  await phone.tap('Do this again');
  await expect(phone.button('Approve')).toBeVisible();
  await expect(phone.button(/push-up/)).toHaveCount(0);
  await phone.tap('Back');

  await phone.advanceClock(8 * DAY_MS);
  const oldest = phone.button(/^Sun 10 Jan,/);
  await expect(async () => {
    await phone.page.mouse.move(200, 500);
    await phone.page.mouse.wheel(0, 2000);
    await expect(oldest).toBeInViewport({ timeout: 200 });
  }).toPass();
  await oldest.click();
  await phone.sees('Note of 2027-01-10');
  await phone.tap('Do this again');
  await expect(phone.page).toHaveURL(/\/pro$/);
});

test('Progress says when there are no workouts yet', async ({ phone }) => {
  await phone.openAsMember({ path: '/progress' });
  await phone.sees('No workouts yet');
  await phone.tap('Go to Today');
  await expect(phone.button("Get today's plan")).toBeVisible();
});
