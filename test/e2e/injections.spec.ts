import { addDays } from '#core/time/day.ts';
import { expect, test } from './support/fixtures.ts';
import { FRIDAY_MORNING, fridaysAt, injectionOn, swipe } from './support/tracking.ts';

test('an injection logged from a cold start is one entry, which can be edited, on every screen', async ({
  phone,
  page,
}) => {
  const changes = [fridaysAt('18:00'), injectionOn('2026-05-29', { dose: 'Week 6 pen' })];
  await phone.openAsMember({ at: FRIDAY_MORNING, changes, path: '/log-injection' });
  await phone.sees('Last logged: Fri 29 May at 9:00 am, left thigh');
  await expect(page.getByRole('radio', { name: 'Left thigh, last site' })).toBeVisible();

  await phone.field('Time').fill('23:00');
  await phone.tap('Save');
  await phone.sees('Choose a time that has already passed.');
  await phone.sees('Choose abdomen, thigh or arm.');

  await phone.field('Time').fill('08:15');
  await phone.choose('Thigh');
  await phone.tap('Same as last time: Week 6 pen');
  await phone.tap('Save');
  await phone.sees('Logged today');

  await phone.tap('Injection log and schedule');
  await phone.tap('Today at 8:15 am, Thigh · Week 6 pen');
  await phone.choose('Arm');
  await phone.tap('Save');
  await expect(phone.button(/^Today at 8:15 am/)).toHaveAccessibleName(/Arm/);
  await phone.tap('Back');
  await phone.sees('Today at 8:15 am, arm');
});

test('a second log within 72 hours asks first, and a worrying note is saved and answered', async ({
  phone,
}) => {
  await phone.openAsMember({
    at: FRIDAY_MORNING,
    changes: [injectionOn('2026-06-03')],
    path: '/log-injection',
  });
  await phone.choose('Arm');
  await phone.field('Note (optional)').fill('I have chest pain');
  await phone.tap('Save');
  await phone.sees('Already logged within 72 hours');
  await phone.tap('Cancel');

  await phone.field('Date').fill('2026-06-03');
  await phone.tap('Save');
  await phone.sees('Already logged on this day');
  expect(await phone.stored('injection')).toHaveLength(1);

  await phone.tap('Save anyway');
  await phone.sees(/emergency services/);
  expect(await phone.stored('injection')).toMatchObject([
    { note: null },
    { note: 'I have chest pain' },
  ]);
});

test('the oldest of many injections can be reached and deleted, and the schedule stays', async ({
  phone,
  page,
}) => {
  const weekly = Array.from({ length: 24 }, (_, week) =>
    injectionOn(addDays('2026-05-29', -7 * week)),
  );
  const changes = [fridaysAt('18:00'), ...weekly];
  await phone.openAsMember({ at: FRIDAY_MORNING, changes, path: '/injections' });

  await phone.tap('Log injection');
  await phone.field('Date').fill('2025-12-02');
  await phone.choose('Abdomen');
  await phone.tap('Save');
  await phone.sees('Fridays at 6:00 pm');

  const oldest = phone.button(/^2 Dec 2025/);
  await phone.text('Last logged').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(oldest).toBeInViewport({ timeout: 300 });
  }).toPass();
  await swipe(oldest);
  await phone.tap('Delete');

  await phone.sees('Injection deleted');
  expect((await phone.stored('injection')).map(({ id }) => id)).toEqual(
    weekly.map(({ id }) => id).reverse(),
  );
  expect(await phone.stored('injectionSchedule')).toMatchObject([fridaysAt('18:00').values]);
});
