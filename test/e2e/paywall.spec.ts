import { DAY_MS, HOUR_MS } from '#core/time/day.ts';
import {
  endCheckoutsAs,
  happenInStore,
  logWeight,
  SUBSCRIBE_YEARLY,
  syncUp,
} from './support/account.ts';
import { expect, test } from './support/fixtures.ts';

test('acceptance 4: on day 8 the coach shows the paywall, and weight logging still works', async ({
  phone,
}) => {
  await phone.openAsMember();
  await syncUp(phone);
  await phone.openTab('Today');
  await expect(phone.text('left in your free trial')).toHaveCount(0);

  await phone.advanceClock(7 * DAY_MS - HOUR_MS);
  await phone.sees('1 day left in your free trial');
  await phone.openTab('Coach');
  await expect(phone.field('Message')).toBeVisible();

  await phone.openTab('Today');
  await phone.advanceClock(2 * HOUR_MS);
  await phone.openTab('Coach');
  await phone.sees('Your free trial has ended');
  await phone.sees('Logging, charts, reminders and past plans stay free.');
  await phone.sees('contact a health professional or emergency services');
  await expect(phone.field('Message')).toHaveCount(0);
  await phone.choose('Monthly, $12.99 a month');
  await phone.sees('Pro renews at $12.99 each month until you cancel.');

  await phone.tap('Close');
  await expect(phone.page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
  await logWeight(phone, '104.6');
  expect(await phone.stored('weight')).toMatchObject([{ kg: 104.6 }]);
});

test('refused, cancelled and pending purchases stay on the paywall, until the store is paid', async ({
  phone,
}) => {
  const createdAt = new Date(Date.now() - 8 * DAY_MS).toISOString();
  await phone.openAsMember({ profile: { createdAt }, path: '/coach' });

  await phone.tap('Restore purchases');
  await phone.sees('No subscription found');

  await phone.setAirplaneMode(true);
  await phone.tap(SUBSCRIBE_YEARLY);
  await phone.sees('Nothing was charged.');
  await phone.setAirplaneMode(false);

  await endCheckoutsAs(phone, 'refused');
  await phone.tap(SUBSCRIBE_YEARLY);
  await phone.sees("The purchase didn't go through");

  await endCheckoutsAs(phone, 'cancelled');
  await phone.tap(SUBSCRIBE_YEARLY);
  await expect(phone.button(SUBSCRIBE_YEARLY)).not.toHaveAttribute('aria-busy', 'true');
  await expect(phone.text("The purchase didn't go through")).toHaveCount(0);

  await endCheckoutsAs(phone, 'pending');
  await phone.tap(SUBSCRIBE_YEARLY);
  await phone.sees('Your payment is pending');
  await phone.reload();
  await phone.sees('Your payment is pending');

  await happenInStore(phone, 'pay');
  await expect(phone.field('Message')).toBeVisible();
  await happenInStore(phone, 'refund');
  await phone.sees('Your Pro subscription has ended');
});

test('Pro needs no account, holds for 72 hours offline, and then asks for a connection', async ({
  phone,
}) => {
  await phone.openAsMember({
    at: '2026-06-01T09:00:00Z',
    profile: { createdAt: '2026-05-01T09:00:00.000Z' },
    path: '/settings',
  });
  await phone.tap('See plans');
  await phone.tap(SUBSCRIBE_YEARLY);
  await phone.tap('Not now');
  await phone.sees('Yearly, renews on 1 Jun 2027');

  await phone.setAirplaneMode(true);
  await phone.advanceClock(71 * HOUR_MS);
  await phone.openTab('Coach');
  await expect(phone.field('Message')).toBeVisible();

  await phone.advanceClock(2 * HOUR_MS);
  await phone.sees('Waiting to check your subscription');
  await expect(phone.button(SUBSCRIBE_YEARLY)).toHaveCount(0);
  await phone.setAirplaneMode(false);
  await expect(phone.field('Message')).toBeVisible();
});
