import type { Page } from 'playwright-core';
import { ONLY_ID } from '#core/records/defineKind.ts';
import { SECOND_MS } from '#core/time/day.ts';

/** A Wednesday, which is one of the sample member's strength days. */
const TODAY = '2027-03-10';
const NOW = `${TODAY}T16:00:00.000Z`;
const STEPS_SO_FAR = 4280;
const SECONDS_INTO_MOVE = 13;

const PROFILE = {
  createdAt: NOW,
  disclaimerAcceptedAt: NOW,
  activityLevel: 'some',
  sessionMinutes: 20,
  gear: ['band', 'dumbbells'],
  dumbbellsKg: [2, 4],
};
const SEED = { sampleDays: 84, changes: [{ kind: 'profile', id: ONLY_ID, values: PROFILE }] };

/** Uses the app as a member of twelve weeks would, and gives its main screens from left to right. */
export async function takeScreens(page: Page, appUrl: string): Promise<Buffer[]> {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const openTab = (name: string) => page.getByRole('tab', { name }).click();

  async function takeOnceShowing(text: string | RegExp): Promise<Buffer> {
    await page.getByText(text).filter({ visible: true }).last().waitFor();
    await page.evaluate('Promise.allSettled([...document.images].map((image) => image.decode()))');
    return page.screenshot({ style: '* { outline: none }' });
  }

  await page.request.put(`${appUrl}/dev/clock`, {
    data: { offsetMs: Date.parse(NOW) - Date.now() },
  });
  await page.addInitScript(
    (seed) => localStorage.setItem('preview.seed', seed),
    JSON.stringify(SEED),
  );
  await page.goto(appUrl);
  await page.waitForFunction('window.phone');

  await page.evaluate(`phone.steps.walk('${TODAY}', ${STEPS_SO_FAR})`);
  await button('Connect').click();
  await page.getByRole('radio', { name: 'Good' }).click();
  await button('Check in').click();
  await button('Review plan').waitFor();
  await page
    .getByRole('heading', { name: 'Today', exact: true })
    .evaluate((title) => title.scrollIntoView({ block: 'end' }));
  const today = await takeOnceShowing('Review plan');

  await openTab('Progress');
  const progress = await takeOnceShowing('Trend');

  await openTab('Coach');
  await page.getByRole('textbox', { name: 'Message' }).fill('15 minutes, and go easy on my knees');
  await button('Send').click();
  const coach = await takeOnceShowing(/^1[456] minutes$/);

  await button('Review plan').last().click();
  const review = await takeOnceShowing('From your coach');

  await button('Approve').click();
  await button('Pause').waitFor();
  const repCounter = page.getByRole('timer', { name: /^Rep/ });
  const round = page.getByText(/^Round 1 of/);
  while (!(await repCounter.isVisible()) || !(await round.isVisible())) {
    await button('Skip').click();
  }
  await page.evaluate(`phone.clock.moveTo(phone.clock.now() + ${SECONDS_INTO_MOVE * SECOND_MS})`);
  const player = await takeOnceShowing(/^Next: /);

  return [today, coach, review, player, progress];
}
