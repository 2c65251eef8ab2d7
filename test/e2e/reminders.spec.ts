import { instantAt } from '#core/time/day.ts';
import { expect, test } from './support/fixtures.ts';
import { countTaps, FRIDAY_MORNING, fridaysAt } from './support/tracking.ts';

/** The UTC times of the reminders that are pending for today. */
function pendingToday({ page }) {
  return expect.poll(async () => {
    const pending = await page.evaluate(() => window.phone.notifier.pending());
    const instants = pending.map(({ at }) => instantAt(at));
    return instants.filter((at) => at.startsWith('2026-06-05')).map((at) => at.slice(11, 16));
  });
}

test('acceptance 5: a reminder appears on time, and logs an injection in three taps', async ({
  phone,
}) => {
  await phone.openAsMember({ at: FRIDAY_MORNING, path: '/injection-schedule' });
  await phone.tap('Save');
  await phone.sees('Choose a day.');
  await phone.choose('Friday');
  await phone.field('Injection time').fill('18:00');
  await phone.tap('Save');
  await pendingToday(phone).toEqual(['17:00', '20:00']);

  const notification = phone.button(/^Your injection log/);
  await expect(notification).toBeHidden();
  await phone.moveClockTo('2026-06-05T17:00:00Z');

  const taps = await countTaps(phone, async () => {
    await notification.click();
    await expect(phone.page.getByRole('heading', { name: 'Log injection' })).toBeVisible();
    await phone.choose('Right abdomen');
    await phone.tap('Save');
    await phone.sees('Injection saved');
  });

  expect(taps).toBe(3);
  expect(await phone.stored('injection')).toMatchObject([
    { site: 'abdomen', side: 'right', taken: { date: '2026-06-05' } },
  ]);
  await pendingToday(phone).toEqual([]);
});

test('acceptance 6: editing the time moves the reminder and its follow-up', async ({ phone }) => {
  await phone.openAsMember({
    at: FRIDAY_MORNING,
    changes: [fridaysAt('18:00')],
    path: '/injections',
  });
  await phone.tap('Allow notifications');
  await pendingToday(phone).toEqual(['17:00', '20:00']);

  await phone.tap('Injection schedule, Fridays at 6:00 pm');
  await phone.field('Injection time').fill('19:30');
  await phone.tap('Save');
  await pendingToday(phone).toEqual(['18:30', '21:30']);

  await phone.travelTo('Europe/Athens');
  await pendingToday(phone).toEqual(['16:30', '19:30']);

  await phone.tap('Injection schedule, Fridays at 7:30 pm');
  await phone.tap('Clear schedule');
  await pendingToday(phone).toEqual([]);
  await phone.tap('Undo');
  await pendingToday(phone).toEqual(['16:30', '19:30']);

  await phone.moveClockTo('2026-06-05T19:30:00Z');
  await expect(phone.button(/Nothing is logged for today yet/)).toBeVisible();
});

test('reminders follow the permissions, each switch and a deletion of all data', async ({
  phone,
  page,
}) => {
  await phone.openAsMember({ at: FRIDAY_MORNING, path: '/settings' });
  await page.evaluate(() =>
    window.phone.notifier.granted.set({ permission: 'denied', isExact: false }),
  );
  await phone.tap(/^Set injection day/);
  await phone.choose('Friday');
  await phone.field('Injection time').fill('18:00');
  await phone.tap('Save');
  await phone.sees("Schedule saved. Reminders can't appear.");

  await phone.tap('Open settings');
  await phone.sees('Reminders may be late');
  await pendingToday(phone).toEqual(['17:00', '20:00']);
  await phone.tap('Allow exact timing');
  await expect(phone.text('Reminders may be late')).toBeHidden();

  await page.getByRole('switch', { name: 'Follow-up reminder' }).click();
  await pendingToday(phone).toEqual(['17:00']);
  await page.getByRole('switch', { name: 'Weekly reminder' }).click();
  await pendingToday(phone).toEqual([]);

  await page.getByRole('switch', { name: 'Weekly reminder', checked: false }).click();
  await pendingToday(phone).toEqual(['17:00']);
  for (const step of ['Delete data', 'Delete my data', 'Delete everything']) await phone.tap(step);
  await pendingToday(phone).toEqual([]);
});
