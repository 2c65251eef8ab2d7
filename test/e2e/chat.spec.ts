import { NO_LIMITS } from '#core/limits/limits.ts';
import { CHECK_ANSWERS, SAFETY_REPLY } from '#core/safety/wording.ts';
import { DAY_MS } from '#core/time/day.ts';
import { expect, test } from './support/fixtures.ts';
import { say } from './support/onboarding.ts';
import { planRecord, WORKOUT_DAY, WORKOUT_TIME } from './support/workout.ts';

const REPLIES = '**/v1/coach/replies';

test('acceptance 12: "chest pain" gets the fixed safety reply and no plan', async ({
  phone,
  page,
}) => {
  await phone.openAsMember({ path: '/coach' });
  await say(phone, 'chest pain');

  await expect(page.getByRole('alert')).toContainText(SAFETY_REPLY);
  expect(await phone.stored('plan')).toEqual([]);

  await phone.tap('Extra workout');
  await phone.sees(CHECK_ANSWERS.warning);
  expect(await phone.stored('plan')).toEqual([]);
  await phone.tap(CHECK_ANSWERS.clear);
  await phone.sees('Review plan');
});

test('offline, a message waits for a tap, and a warning sign is still answered', async ({
  phone,
}) => {
  await phone.openAsMember({ path: '/coach' });
  await phone.setAirplaneMode(true);
  await say(phone, '15 minutes seated');
  await phone.sees('Coach needs a connection');
  await phone.sees('Not sent');

  await phone.setAirplaneMode(false);
  await phone.reload();
  await phone.sees('Not sent');
  expect(await phone.stored('chatMessage')).toEqual([]);
  await say(phone, 'zorblax quindle');
  await phone.tap(CHECK_ANSWERS.clear);
  await phone.tap('Send again');
  await phone.sees('Review plan');
  await expect(phone.text('15 minutes seated')).toHaveCount(1);

  await phone.setAirplaneMode(true);
  await say(phone, 'I nearly fainted');
  await phone.sees(SAFETY_REPLY);
});

test('a busy coach says so and offers the last approved plan', async ({ phone, page }) => {
  await page.clock.install();
  await phone.openAsMember({ sampleDays: 7, path: '/coach' });

  for (const status of [429, 503]) {
    await page.route(REPLIES, (route) => route.fulfill({ status }), { times: 1 });
    await say(phone, '10 minutes');
    await phone.sees('Coach is busy, try again');
    await phone.tap('Remove');
    await expect(phone.text('Coach is busy')).toHaveCount(0);
  }

  await page.route(REPLIES, () => undefined);
  await Promise.all([page.waitForRequest(REPLIES), say(phone, '10 minutes')]);
  await page.clock.fastForward(20_000);
  await phone.sees('Coach is busy, try again');
  await phone.tap('Use my last approved plan');
  await phone.sees('Do this again');
});

test('unknown moves are dropped, and a plan left with under three asks for a retry', async ({
  phone,
  page,
}) => {
  const keepKnown = (count) => async (route) => {
    const json = await (await route.fetch()).json();
    json.plan.items.slice(count).forEach((item) => (item.exerciseId = 'from-a-newer-catalog'));
    await route.fulfill({ json });
  };
  await phone.openAsMember({ path: '/coach' });

  await page.route(REPLIES, keepKnown(2), { times: 1 });
  await phone.tap("Get today's plan");
  await phone.sees("That reply didn't come through whole");
  expect(await phone.stored('plan')).toEqual([]);

  await page.route(REPLIES, keepKnown(4), { times: 1 });
  await phone.tap('Try again');
  await phone.sees('Review plan');
  expect((await phone.stored('plan'))[0].workout.items).toHaveLength(4);
});

test('a follow-up changes the plan, a lasting wish can be saved, and length is limited', async ({
  phone,
}) => {
  await phone.openAsMember({ path: '/coach' });
  await say(phone, '20 minutes for my legs');
  await say(phone, 'same but seated');
  await expect
    .poll(() => phone.stored('plan'))
    .toMatchObject([
      { status: 'discarded' },
      { status: 'proposed', wishes: { minutes: 20, focus: 'lower', position: 'seated' } },
    ]);
  await expect(phone.button('Review plan')).toBeInViewport();

  await say(phone, 'I never want planks');
  await phone.tap(/plank/i);
  await phone.sees('Saved for future plans');
  expect((await phone.stored('profile'))[0].hiddenMoves).toEqual(['plank']);

  await phone.field('Message').fill('a'.repeat(1000));
  await phone.sees('1,000 of 1,000 characters');
  await phone.field('Message').fill('a'.repeat(1001));
  await phone.sees('Shorten it to 1,000');
  await expect(phone.button('Send')).toBeDisabled();

  await phone.field('Message').fill('');
  await phone.advanceClock(DAY_MS);
  await expect(phone.button("Get today's plan")).toBeInViewport({ ratio: 1 });
});

test("a plan's card pictures no move that the limits have ruled out since", async ({
  phone,
  page,
}) => {
  const limits = { ...NO_LIMITS, without: ['push-up'] };
  const reply = {
    kind: 'chatMessage',
    id: 'reply',
    values: {
      role: 'coach',
      text: 'Here is your plan.',
      planId: 'plan',
      date: WORKOUT_DAY,
      createdAt: WORKOUT_TIME,
    },
  };
  await phone.openAsMember({
    at: WORKOUT_TIME,
    profile: { limits },
    changes: [planRecord(), reply],
    path: '/coach',
  });

  await expect(page.locator('img[src*="chair-sit-to-stand"]').first()).toBeAttached();
  await expect(page.locator('img[src*="push-up"]')).toHaveCount(0);
});
