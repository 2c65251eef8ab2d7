import { MINUTE_MS } from '#core/time/day.ts';
import { expect, test } from './support/fixtures.ts';
import { FRIDAY_MORNING, swipe } from './support/tracking.ts';

const ring = ({ page }) => page.getByRole('progressbar', { name: /steps$/ });

test('a refusal that iOS hides keeps the Connect banner until steps arrive', async ({
  phone,
  page,
}) => {
  await phone.openAsMember({ at: FRIDAY_MORNING });
  await page.evaluate(() => {
    window.phone.steps.access.set('hidden');
    window.phone.steps.walk('2026-06-05', 4200);
  });

  await phone.tap('Connect');
  await phone.sees('No steps came from your health app.');
  await expect(phone.button('Enter steps')).toBeVisible();

  await phone.tap('Connect');
  await expect(ring(phone)).toHaveAccessibleName('4,200 of 6,000 steps');
  await expect(phone.button('Connect')).toBeHidden();

  await page.evaluate(() => window.phone.steps.walk('2026-06-05', 1800));
  await phone.advanceClock(5 * MINUTE_MS);
  await phone.sees('Goal met');
  await phone.sees('1 day in a row');

  await phone.tap('Steps history');
  await phone.tap('6,000 steps, Today · Goal met');
  await phone.field('Steps').fill('2500');
  await phone.tap('Save');
  await swipe(phone.button('2,500 steps, Today · Entered by hand'));
  await phone.tap('Delete');
  await expect(phone.button('6,000 steps, Today · Goal met')).toBeVisible();
  await expect(phone.button('Edit')).toBeHidden();
});

test('without a health module, steps are entered by hand', async ({ phone, page }) => {
  await phone.openAsMember({ at: FRIDAY_MORNING });
  await page.evaluate(() => window.phone.steps.access.set('missing'));
  await phone.tap('Connect');
  await phone.sees('You can enter steps by hand.');

  await phone.tap('Enter steps');
  await phone.field('Steps').fill('100001');
  await phone.tap('Save');
  await phone.sees('Enter a whole number of steps from 0 to 100,000.');
  await phone.field('Steps').fill('6.500');
  await phone.tap('Save');
  await expect(ring(phone)).toHaveAccessibleName('6,500 of 6,000 steps');
});
