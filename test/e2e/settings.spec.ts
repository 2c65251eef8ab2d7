import { expect, test } from './support/fixtures.ts';

test('every onboarding answer can be changed in Settings', async ({ phone, page }) => {
  const chip = (name) => page.getByRole('checkbox', { name, exact: true });
  await phone.openAsMember({ path: '/settings', profile: { hiddenMoves: ['plank'] } });
  await phone.choose('Pounds');
  await phone.sees('Imperial');

  await phone.tap(/^Goals/);
  await phone.field('Goal weight (optional)').fill('187,5');
  await phone.field('Daily step goal').fill('8 000');
  await page.getByRole('switch', { name: 'Water goal' }).click();
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Save');
  await phone.sees('8,000 steps · 8 glasses');

  await phone.tap(/^Workouts and equipment/);
  await phone.choose('30 min');
  await chip('Dumbbells').click();
  await chip('10 lb').click();
  await phone.field('Another dumbbell weight').fill('17.5');
  await phone.tap('Save');
  await phone.sees('30 minutes · Dumbbells');

  await phone.tap(/^Limitations/);
  await chip('Neck').click();
  await phone.field('Limitations (optional)').fill('sciatica');
  await phone.tap('Save');
  await phone.sees('Back · Neck');

  await phone.tap(/^Hidden moves/);
  await phone.tap(/^Show again/);
  await phone.sees('No hidden moves');

  const [profile] = await phone.stored('profile');
  expect(profile.goalWeightKg).toBeCloseTo(85.049, 3);
  expect(profile.dumbbellsKg).toEqual([expect.closeTo(4.536), expect.closeTo(7.938)]);
});
