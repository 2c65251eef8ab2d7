import { CATALOG, findExercise } from '#core/catalog/catalog.ts';
import { expect, test } from './support/fixtures.ts';

test('a move is found by filter and search, watched, hidden and shown again', async ({ phone }) => {
  const pushUp = findExercise('wall-push-up');
  const harder = findExercise(pushUp.harderId);
  const seatedWithBand = CATALOG.filter(
    ({ position, equipment }) => position === 'seated' && equipment.includes('band'),
  );
  const search = phone.page.getByLabel('Search moves');

  await phone.openAsMember({ path: '/moves' });
  await phone.sees(`${CATALOG.length} moves`);
  await phone.tap('Filters');
  await phone.page.getByRole('checkbox', { name: 'Seated' }).click();
  await phone.page.getByRole('checkbox', { name: 'Resistance band' }).click();
  await phone.tap(`Show ${seatedWithBand.length} moves`);

  await search.fill('wall pushups');
  await phone.sees('No moves match');
  await phone.tap('Show all moves');
  await search.pressSequentially('wall pushups');
  await phone.tap(/^Wall push-up,/);
  for (const line of [...pushUp.steps, ...pushUp.cues]) await phone.sees(line);
  // These tests run with reduced motion, under which a clip waits to be started.
  await phone.tap('Play video');
  await expect
    .poll(() => phone.page.locator('video').evaluate((clip) => clip.currentTime))
    .toBeGreaterThan(0);

  await phone.tap("Don't show this move again");
  await expect.poll(() => phone.stored('profile')).toMatchObject([{ hiddenMoves: [pushUp.id] }]);
  await phone.tap('Show this move again');
  await expect.poll(() => phone.stored('profile')).toMatchObject([{ hiddenMoves: [] }]);

  await phone.tap(/, Harder/);
  await expect(phone.page.getByRole('heading', { name: harder.name })).toBeVisible();
});
