import { NO_LIMITS } from '#core/limits/limits.ts';
import { appLink } from '#core/links.ts';
import { plannedMoves } from '#core/plan/plannedMoves.ts';
import { CHECK_ANSWERS, CHECK_QUESTION, SAFETY_REPLY } from '#core/safety/wording.ts';
import { expect, test } from './support/fixtures.ts';
import {
  approve,
  completedRecords,
  finishWorkout,
  planRecord,
  WORKOUT_DAY,
  WORKOUT_TIME,
} from './support/workout.ts';

const storedPlan = async (phone) => (await phone.stored('plan')).at(-1);

test('acceptance 2: approving, finishing and rating a plan completes it, for a streak of 1', async ({
  phone,
}) => {
  await phone.openAsMember({ at: WORKOUT_TIME });
  await phone.tap("Get today's plan");
  await expect(phone.button('Review plan')).toBeVisible();
  await phone.openTab('Today');

  await test.step('Today to a playing workout takes two taps', async () => {
    await phone.tap('Review plan');
    await approve(phone);
  });
  await finishWorkout(phone, 'Just right');
  await phone.sees('1 day in a row');

  await phone.reload();
  await phone.sees('1 day in a row');
  const { id, status, workout } = await storedPlan(phone);
  expect(status).toBe('completed');
  expect(await phone.stored('feedback')).toMatchObject([{ id, rating: 'right' }]);
  await phone.sees(`${workout.totalMinutes} minutes`);
});

test('acceptance 3: Lighter takes a difficulty 2 plan to difficulty 1, and then cuts a round', async ({
  phone,
}) => {
  await phone.openAsMember({
    at: WORKOUT_TIME,
    profile: { activityLevel: 'regular', sessionMinutes: 20 },
  });
  await phone.tap("Get today's plan");
  await phone.tap('Review plan');
  const { difficulty, rounds } = (await storedPlan(phone)).workout;
  expect(difficulty).toBe(2);

  await phone.setAirplaneMode(true);
  await phone.tap('Lighter');
  await phone.sees(/^Gentle$/);
  await expect
    .poll(() => storedPlan(phone))
    .toMatchObject({ status: 'proposed', workout: { difficulty: 1, rounds } });

  await phone.tap('Lighter');
  await expect.poll(() => storedPlan(phone)).toMatchObject({ workout: { rounds: rounds - 1 } });
  await phone.tap('Undo');
  await expect.poll(() => storedPlan(phone)).toMatchObject({ workout: { difficulty: 1, rounds } });
});

test('a move is swapped and hidden, and a discarded plan can be brought back', async ({
  phone,
}) => {
  await phone.openAsMember({ at: WORKOUT_TIME, changes: [planRecord()], path: '/start-workout' });
  await phone.tap('Swap Wall push-up');
  await phone.page.getByRole('switch', { name: "Don't show this move again" }).click();
  await phone.page.getByRole('dialog').getByRole('button', { name: /·/ }).last().click();
  const pushMove = async () => plannedMoves((await storedPlan(phone)).workout.items)[2].exercise;
  await expect.poll(pushMove).not.toMatchObject({ id: 'wall-push-up' });

  const swapped = await storedPlan(phone);
  const { name, pattern } = await pushMove();
  expect(pattern).toBe('push');
  await expect(phone.button(`Swap ${name}`)).toBeVisible();
  expect(await phone.stored('profile')).toMatchObject([{ hiddenMoves: ['wall-push-up'] }]);

  await phone.tap('Discard');
  await expect(phone.button("Get today's plan")).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.button('Review plan')).toBeVisible();
  expect(await phone.stored('plan')).toMatchObject([
    { status: 'discarded' },
    { status: 'proposed', workout: swapped.workout },
  ]);
});

test('a plan that lapses at midnight can be taken up, and a double tap does not approve it', async ({
  phone,
  page,
}) => {
  await phone.openAsMember({ at: WORKOUT_TIME, changes: [planRecord()], path: '/plans/plan' });
  const { x, y, width, height } = await phone.button('Approve').boundingBox();
  await phone.moveClockTo('2027-03-11T00:00:00Z');
  await phone.tap('Use this plan today');
  await expect(phone.button('Approve')).toBeVisible();

  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await phone.tap('Lighter');
  await expect
    .poll(() => storedPlan(phone))
    .toMatchObject({ date: '2027-03-11', status: 'proposed', workout: { difficulty: 1 } });
});

test('a link cannot skip approval, which waits for clearance and obeys newer limits', async ({
  phone,
}) => {
  const limits = { ...NO_LIMITS, position: 'seated', needsClearance: ['heart'] };
  await phone.openAsMember({
    at: WORKOUT_TIME,
    profile: { limits },
    changes: [planRecord()],
    path: '/plans/plan/play',
  });
  await phone.sees('Some moves were changed to fit your limits');

  await phone.tap('Approve');
  const confirm = phone.page.getByRole('dialog').getByRole('button', { name: /cleared/ });
  await expect(confirm).toBeVisible();
  expect((await storedPlan(phone)).status).toBe('proposed');

  await confirm.click();
  await expect(phone.button('Pause')).toBeVisible();
  const moves = plannedMoves((await storedPlan(phone)).workout.items);
  expect(moves.filter(({ exercise }) => exercise.position !== 'seated')).toEqual([]);
});

test('after a safety reply, repeating, approving, resuming and the shortcut each ask first', async ({
  phone,
}) => {
  const hold = { kind: 'safetyHold', id: WORKOUT_DAY, values: { date: WORKOUT_DAY } };
  await phone.openAsMember({
    at: WORKOUT_TIME,
    changes: [hold, ...completedRecords('2027-03-08')],
    path: '/plans/done-2027-03-08',
  });

  await phone.tap('Do this again');
  await phone.tap(CHECK_ANSWERS.clear);
  await expect(phone.button('Approve')).toBeVisible();
  await phone.tap('Back');

  await phone.tap('Review plan');
  await phone.tap('Approve');
  await phone.tap(CHECK_ANSWERS.warning);
  await phone.sees(SAFETY_REPLY);
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  expect((await storedPlan(phone)).status).toBe('proposed');

  await phone.tap('Approve');
  await phone.tap(CHECK_ANSWERS.clear);
  await phone.tap('Quit workout');
  await phone.tap('Finish later');
  await phone.tap('Resume workout');
  await phone.sees(CHECK_QUESTION);
  await phone.page.keyboard.press('Escape');

  await phone.openLink(appLink('startWorkout'));
  await phone.tap('Resume');
  await phone.tap(CHECK_ANSWERS.clear);
  await expect(phone.button('Pause')).toBeVisible();
});
