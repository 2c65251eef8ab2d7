import { appLink } from '#core/links.ts';
import { expect, test } from './support/fixtures.ts';
import { chart, countTaps, dotsOf, FRIDAY_MORNING, swipe } from './support/tracking.ts';

test('acceptance 8: three weights are plotted in date order, and deleting one leaves two', async ({
  phone,
}) => {
  await phone.openAsMember({ at: FRIDAY_MORNING, path: '/progress' });
  await phone.sees('Add your first weight');
  await phone.sees('No workouts yet');

  for (const [date, typed] of [
    ['2026-06-03', '104,6'],
    ['2026-05-14', '107'],
    ['2026-05-30', '105.2'],
  ]) {
    await phone.tap('Add weight');
    await phone.field('Weight').fill(typed);
    await phone.field('Date').fill(date);
    await phone.tap('Save');
  }

  const dots = () => dotsOf(chart(phone, 'Weight'));
  await expect.poll(dots).toHaveLength(3);
  const [first, second, third] = await dots();
  expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(16 / 20);
  expect(first.x < third.x && first.y < second.y && second.y < third.y).toBe(true);
  await phone.sees('Down 2.4 kg over 20 days.');

  await swipe(phone.button('105.2 kg, Sat 30 May'));
  await phone.tap('Delete');
  await expect.poll(dots).toHaveLength(2);
  await phone.tap('Undo');
  await expect.poll(dots).toEqual([first, second, third]);
});

test('acceptance 9: 400 kg gets an inline error and is not saved', async ({ phone }) => {
  await phone.openAsMember({ at: FRIDAY_MORNING, path: '/add-weight' });
  await phone.field('Weight').fill('400');
  await phone.tap('Save');
  await phone.sees('Enter a weight from 30 to 350 kg.');

  await phone.field('Weight').fill('100');
  await phone.field('Date').fill('2026-06-06');
  await phone.tap('Save');
  await phone.sees('Choose today or an earlier date.');
  await phone.tap('Close');
  await phone.sees('Leave without saving?');
  expect(await phone.stored('weight')).toEqual([]);
});

test('a weight takes one tap plus its digits, and stays as it was typed', async ({
  phone,
  page,
}) => {
  await phone.openAsMember({ at: FRIDAY_MORNING, profile: { weightUnit: 'st' }, path: '/weights' });
  await phone.sees('Add your first weight');

  const taps = await countTaps(phone, async () => {
    await phone.openLink(appLink('addWeight'));
    await expect(phone.field('Weight, stones')).toBeFocused();
    await page.keyboard.type('199');
    await phone.tap('Save');
    await expect(phone.button(/^19 st 9 lb, Today/)).toBeAttached();
  });
  expect(taps).toBe(1);

  await phone.tap('Add weight');
  await phone.choose('lb');
  await phone.field('Weight').fill('247.3');
  await phone.tap('Save');
  await phone.tap(/entered as 247.3 lb/);
  const before = await phone.stored('weight');
  expect(before[0].kg).toBeCloseTo(124.738, 3);

  for (let round = 0; round < 5; round++) {
    await phone.choose('lb');
    await expect(phone.field('Weight')).toHaveValue('247.3');
    await phone.choose('kg');
  }
  await expect(phone.field('Weight')).toHaveValue('112.2');
  await phone.tap('Save');
  await expect(phone.button(/entered as 247.3 lb/)).toBeAttached();
  expect(await phone.stored('weight')).toEqual(before);
});
