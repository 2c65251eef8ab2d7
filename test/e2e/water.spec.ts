import { expect, test } from './support/fixtures.ts';
import { countTaps, FRIDAY_MORNING, stepsOn } from './support/tracking.ts';

test('acceptance 7: eight glasses, at one tap each, do not advance the streak', async ({
  phone,
  page,
}) => {
  const changes = ['2026-06-02', '2026-06-03', '2026-06-04'].map((date) => stepsOn(date, 7000));
  await phone.openAsMember({ at: FRIDAY_MORNING, profile: { waterGoalGlasses: 8 }, changes });
  await phone.sees('3 days in a row');

  const taps = await countTaps(phone, async () => {
    for (let glass = 0; glass < 10; glass++) await phone.tap('Add a glass');
    await phone.sees('10 of 8 glasses');
  });
  expect(taps).toBe(10);

  await page.mouse.down();
  await phone.sees('9 of 8 glasses');
  await page.mouse.up();
  await phone.tap('Remove a glass');
  await phone.sees('8 of 8 glasses');
  await phone.sees('3 days in a row');

  await phone.moveClockTo('2026-06-05T23:00:00Z');
  await phone.sees(/^0 of 8 glasses/);
  await expect(phone.text(/[1-9] days? in a row/)).toBeHidden();
  await expect.poll(() => phone.stored('waterGlass')).toHaveLength(8);
});
