import { NO_LIMITS } from '#core/limits/limits.ts';
import { CHECK_ANSWERS } from '#core/safety/wording.ts';
import { DAY_MS } from '#core/time/day.ts';
import { expect, test } from './support/fixtures.ts';
import { WORKOUT_DAY, WORKOUT_TIME } from './support/workout.ts';

test("the check-in fits today's plan, folds to a line and is asked again tomorrow", async ({
  phone,
}) => {
  await phone.openAsMember({ profile: { activityLevel: 'regular', sessionMinutes: 20 } });
  await phone.choose('Drained');
  await phone.tap('Time you have: less');
  await phone.tap('Check in');

  await phone.sees('Feeling drained · 15 min');
  await phone.sees('Review plan');
  const [{ workout }] = await phone.stored('plan');
  expect(workout.difficulty).toBe(1);
  expect(workout.totalMinutes).toBeLessThanOrEqual(16);

  await phone.advanceClock(DAY_MS);
  await phone.sees('How is your energy?');
  await expect(phone.button('Review plan')).toHaveCount(0);
});

test('a check-in that brings no plan says why, for as long as that is true', async ({ phone }) => {
  await phone.openAsMember({
    at: WORKOUT_TIME,
    profile: { limits: { ...NO_LIMITS, needsClearance: ['heart'] } },
    changes: [{ kind: 'safetyHold', id: WORKOUT_DAY, values: { date: WORKOUT_DAY } }],
  });
  const offlineNotice = phone.text('Coach needs a connection');
  async function checkIn() {
    await phone.openTab('Today');
    await phone.choose('Good');
    await phone.tap('Check in');
  }

  await checkIn();
  await phone.tap('My clinician has cleared me');
  await phone.sees('Your coach has one question');
  await phone.tap('Open the chat');
  await phone.tap(CHECK_ANSWERS.clear);
  await phone.sees('Review plan');

  await phone.setAirplaneMode(true);
  for (const outdateNotice of [
    () => phone.tap('Use the starter plan'),
    () => phone.advanceClock(DAY_MS),
    () => phone.setAirplaneMode(false),
  ]) {
    await phone.advanceClock(DAY_MS);
    await checkIn();
    await expect(offlineNotice).toBeVisible();
    await outdateNotice();
    await expect(offlineNotice).toHaveCount(0);
  }
});

test('a screen whose data cannot be read says so, and recovers', async ({
  phone,
  page,
  crashes,
}) => {
  const rename = (from, to) =>
    page.evaluate(
      async (statement) => (await window.phone.openSql()).execute(statement),
      `ALTER TABLE ${from} RENAME TO ${to}`,
    );
  await phone.openAsMember();
  await phone.sees('How is your energy?');

  await rename('records', 'away');
  await phone.openTab('Progress');
  await phone.sees("This couldn't be shown");
  await rename('away', 'records');
  await phone.tap('Try again');

  await phone.sees('No workouts yet');
  expect(crashes.splice(0).length).toBeGreaterThan(0);
});
