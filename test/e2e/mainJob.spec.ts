import { expect, test } from './support/fixtures.ts';
import { onboard } from './support/onboarding.ts';
import { approve, finishWorkout } from './support/workout.ts';

const movesOf = ({ items }) => items.map(({ exerciseId }) => exerciseId);

test('a newcomer gets a plan, changes it, follows it on video and finds it all after a reload', async ({
  phone,
  page,
}) => {
  const workout = async () => (await phone.stored('plan'))[0].workout;

  await test.step('the first plan comes from the server, with no sign-in', async () => {
    const reply = page.waitForResponse('**/v1/coach/replies', { timeout: 0 });
    await phone.open();
    await onboard(phone);
    await phone.tap('Review plan');
    expect(movesOf(await workout())).toEqual(movesOf((await (await reply).json()).plan));
  });

  await test.step('it is made lighter', async () => {
    const { totalMinutes } = await workout();
    await phone.tap('Lighter');
    await expect.poll(async () => (await workout()).totalMinutes).toBeLessThan(totalMinutes);
  });

  await test.step('a move is swapped', async () => {
    const before = movesOf(await workout());
    await phone
      .button(/^Swap /)
      .first()
      .click();
    await page.getByRole('dialog').getByRole('button', { name: /·/ }).first().click();
    await expect.poll(async () => movesOf(await workout())).not.toEqual(before);
  });
  const changed = await workout();

  await test.step('it is approved, followed on video and rated', async () => {
    await approve(phone);
    await phone.tap('Skip');
    const video = page.locator('video:not([aria-hidden="true"] *)');
    await expect.poll(() => video.evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(0);
    await finishWorkout(phone, 'Just right');
    await phone.sees('1 day in a row');
  });

  await test.step('it is all there after a reload', async () => {
    await phone.reload();
    await phone.sees('1 day in a row');
    await phone.sees('Done for today');
    await phone.openTab('Coach');
    await phone.tap(new RegExp(`^${changed.totalMinutes}-minute plan`));
    await phone.sees('Just right');
    const plans = await phone.stored('plan');
    expect(plans).toMatchObject([{ source: 'onboarding', status: 'completed', workout: changed }]);

    await phone.open(`/plans/${plans[0].id}/feedback`);
    await expect(page.getByRole('radio', { name: 'Just right' })).toBeChecked();
  });
});
