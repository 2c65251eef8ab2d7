import { findExercise } from '#core/catalog/catalog.ts';
import { appLink } from '#core/links.ts';
import { SAFETY_REPLY } from '#core/safety/wording.ts';
import { expect, test } from './support/fixtures.ts';
import { onboard, say } from './support/onboarding.ts';

async function movesOfOnlyPlan(phone) {
  await phone.sees('Review plan');
  const plans = await phone.stored('plan');
  expect(plans).toMatchObject([{ source: 'onboarding', status: 'proposed' }]);
  return plans[0].workout.items.map(({ exerciseId }) => findExercise(exerciseId));
}

test('acceptance 1: onboarding ends in a first plan, with no sign-in', async ({ phone, page }) => {
  const calls = [];
  page.on('request', (request) => request.url().includes('/v1/') && calls.push(request.url()));
  const chip = (name) => page.getByRole('checkbox', { name, exact: true });

  await phone.open();
  await phone.sees('independent of the medication brands');
  expect(calls).toEqual([]);
  await phone.tap('I understand and agree');

  await phone.choose('Stones');
  await phone.field(/^Current weight.*stones/).fill('90');
  await phone.tap('Continue');
  await phone.sees(/Enter a weight from/);
  await phone.field(/^Current weight.*stones/).fill('19');
  await phone.field(/^Current weight.*pounds/).fill('9');
  await phone.field('Daily step goal').fill('4,500');
  await phone.tap('Continue');

  await phone.choose('20 min');
  await phone.tap('Continue');

  await phone
    .field('Limitations (optional)')
    .fill("arthritic knees, can't get on the floor. zorblax");
  await expect(chip('Knees')).toBeChecked();
  await expect(chip('No floor work')).toBeChecked();
  await phone.sees(/can't allow for “zorblax”/);
  await chip('Wrists').click();
  await phone.tap('Continue');

  await phone.choose('Friday');
  await phone.tap('Allow notifications');
  await phone.sees('Notifications are on');
  await phone.tap('See my first plan');

  const moves = await movesOfOnlyPlan(phone);
  await expect(page.getByRole('tab', { name: 'Coach' })).toHaveAttribute('aria-selected', 'true');
  expect(calls).toContain(`${phone.appUrl}/v1/coach/replies`);
  expect(moves.length).toBeGreaterThanOrEqual(3);
  expect(moves.map(({ position }) => position)).not.toContain('floor');
  expect(moves.flatMap(({ stresses }) => stresses).join()).not.toMatch(/knee|wrist/);
  expect(await phone.stored('profile')).toMatchObject([
    {
      stepGoal: 4500,
      sessionMinutes: 20,
      units: 'imperial',
      disclaimerAcceptedAt: expect.any(String),
    },
  ]);
  expect((await phone.stored('weight'))[0].kg).toBeCloseTo(124.738, 3);
  expect((await phone.stored('injectionSchedule'))[0].slot.weekday).toBe(5);
});

test('with no connection the first plan is a starter that keeps to the chips, and reminders are set', async ({
  phone,
}) => {
  await phone.open();
  await phone.setAirplaneMode(true);
  await onboard(phone, { limitations: 'wheelchair', injectionDay: 'Friday' });

  const moves = await movesOfOnlyPlan(phone);
  await phone.sees('starter plan');
  expect(new Set(moves.map(({ position }) => position))).toEqual(new Set(['seated']));
  await expect
    .poll(() => phone.page.evaluate(() => window.phone.notifier.access()))
    .toMatchObject({ permission: 'granted' });
});

test('a heart condition holds the first plan until a clinician has cleared it', async ({
  phone,
}) => {
  await phone.open();
  await onboard(phone, { limitations: 'I have a heart condition' });

  await phone.sees('Check with your clinician first');
  expect(await phone.stored('plan')).toEqual([]);
  await say(phone, '10 minutes');
  await phone.sees('your clinician needs to say');
  await expect(phone.button(/cleared me/)).toHaveCount(1);
  await phone.tap('My clinician has cleared me');
  await phone.sees('Review plan');
});

test('a warning sign in the limitations is saved, and gets the notice and no plan', async ({
  phone,
}) => {
  await phone.open();
  await onboard(phone, { limitations: 'chest pain on the stairs' });

  await phone.sees(SAFETY_REPLY);
  await phone.tap('I understand');
  await phone.sees('No, none of these');
  expect(await phone.stored('plan')).toEqual([]);
  expect((await phone.stored('profile'))[0].limitations).toBe('chest pain on the stairs');
});

test('a shortcut that arrives before onboarding waits for it', async ({ phone, page }) => {
  await phone.open();
  await phone.sees('Not a medical device');
  await phone.openLink(appLink('addWeight'));
  await onboard(phone);

  await expect(page.getByRole('heading', { name: 'Add weight' })).toBeVisible();
});
