import { NO_LIMITS } from '#core/limits/limits.ts';
import { MINUTE_MS } from '#core/time/day.ts';
import type { Stack } from '#dev/stack.ts';
import { latestSignInMail } from '#test/support/accounts.ts';
import {
  askForMail,
  endSignInsAs,
  logWeight,
  SUBSCRIBE_YEARLY,
  syncUp,
} from './support/account.ts';
import { expect, test } from './support/fixtures.ts';
import type { Phone } from './support/Phone.ts';
import { FRIDAY_MORNING, fridaysAt, weightOn } from './support/tracking.ts';

const WELCOME = 'I understand and agree';

const rowsOf = ({ server }: Stack, table: string) =>
  server.services.db.selectFrom(table).selectAll().execute();
const remindersOn = ({ page }: Phone) => page.evaluate(() => window.phone.notifier.pending());

async function openSignInAsNewcomer(phone: Phone) {
  await phone.tap('I already have an account');
  await phone.page.getByRole('dialog').getByRole('button', { name: WELCOME }).click();
}

async function signInFromSettings(phone: Phone, provider: string) {
  await phone.tap('Sign in');
  await phone.tap(`Continue with ${provider}`);
}

async function deleteData(phone: Phone) {
  await phone.tap('Delete data');
  await phone.sees('This does not cancel billing');
  await phone.tap('Delete my data');
  await phone.tap('Delete everything');
  await expect(phone.button(WELCOME)).toBeVisible();
}

test('acceptance 10: a weight logged in airplane mode is saved, and synced after reconnecting', async ({
  phone,
  stack,
}) => {
  await phone.openAsMember();
  await syncUp(phone);

  await phone.setAirplaneMode(true);
  await logWeight(phone, '104.6');
  expect(await phone.stored('weight')).toMatchObject([{ kg: 104.6 }]);
  await phone.openTab('Settings');
  await phone.sees('1 change waiting');

  await phone.setAirplaneMode(false);
  await phone.sees(/^0 changes waiting/);
  const weights = (await rowsOf(stack, 'records')).filter(({ kind }) => kind === 'weight');
  expect(weights).toMatchObject([{ fields: expect.stringContaining('104.6') }]);
});

test('acceptance 11: Pro and history follow a new account to a second phone', async ({
  phone,
  secondPhone,
  stack,
}) => {
  await phone.openAsMember({
    at: FRIDAY_MORNING,
    changes: [weightOn('2026-06-03', 104.6)],
    path: '/settings',
  });
  await phone.tap('See plans');
  await phone.tap(SUBSCRIBE_YEARLY);
  await phone.openLink((await askForMail(phone, stack, 'pat@example.com')).link);
  await phone.sees('Signed in with email');
  await syncUp(phone);

  await secondPhone.open();
  await openSignInAsNewcomer(secondPhone);
  const { link } = await askForMail(secondPhone, stack, 'Pat@Example.com');
  // Loading the link starts the app anew, as on a phone that closed it while the mail was read.
  await secondPhone.page.goto(link);

  await secondPhone.openTab('Progress');
  await secondPhone.sees('104.6');
  await secondPhone.openTab('Settings');
  await secondPhone.sees('Pro is active');
  await secondPhone.sees('Yearly, renews on 5 Jun 2027');
});

test('a refusal says "Couldn\'t sign in", and a sign-in with no connection waits and retries', async ({
  phone,
  stack,
}) => {
  await phone.openAsMember({ path: '/settings' });
  await endSignInsAs(phone, 'expired');
  await signInFromSettings(phone, 'Google');
  await phone.sees("Couldn't sign in");
  await endSignInsAs(phone, 'cancelled');
  await phone.tap('Continue with Apple');
  await expect(phone.text("Couldn't sign in")).toHaveCount(0);
  await expect(phone.button('Continue with Apple')).toBeVisible();

  await phone.field('Email').fill('pat@example');
  await phone.tap('Email me a link');
  await phone.sees('Enter an email address');

  const { code } = await askForMail(phone, stack, 'pat@example.com');
  await phone.field('Code').fill(code === '00000000' ? '11111111' : '00000000');
  await phone.tap('Continue');
  await phone.sees("That code isn't right.");
  await phone.advanceClock(11 * MINUTE_MS);
  await phone.field('Code').fill(code);
  await phone.tap('Continue');
  await phone.sees('has expired');
  await phone.tap('Send a new email');
  await phone.sees('A new email is on its way');

  await phone.setAirplaneMode(true);
  const fresh = await latestSignInMail(stack.server);
  await phone.field('Code').fill(`${fresh.code.slice(0, 4)} ${fresh.code.slice(4)}`);
  await phone.tap('Continue');
  await phone.sees("We'll keep trying.");
  await phone.tap('Back');
  await phone.sees("You're a guest");
  await phone.setAirplaneMode(false);
  await phone.sees('Signed in with email');
});

test('a guest joins an account, chooses limitations, and is warned before signing out', async ({
  phone,
  secondPhone,
}) => {
  const memberWith = (limitations, joint, weight) => ({
    profile: { limitations, limits: { ...NO_LIMITS, protect: [joint] } },
    changes: [weight],
    path: '/settings',
  });
  await phone.openAsMember(memberWith('Sore knees', 'knee', weightOn('2026-06-01', 105)));
  await signInFromSettings(phone, 'Google');
  await phone.sees('Signed in with Google');
  await syncUp(phone);

  await secondPhone.openAsMember(memberWith('Bad back', 'back', weightOn('2026-06-02', 104)));
  await signInFromSettings(secondPhone, 'Google');
  await secondPhone.sees('Sore knees');
  await secondPhone.sees('Bad back');
  await secondPhone.tap('Keep both');
  await expect
    .poll(() => secondPhone.stored('profile'))
    .toMatchObject([{ limits: { protect: ['knee', 'back'] } }]);
  await syncUp(secondPhone);
  expect(await secondPhone.stored('weight')).toMatchObject([{ kg: 105 }, { kg: 104 }]);

  await secondPhone.setAirplaneMode(true);
  await logWeight(secondPhone, '103');
  await secondPhone.openTab('Settings');
  await secondPhone.tap('Sign out');
  await secondPhone.sees("This phone has 1 change that your account doesn't.");
  await secondPhone.setAirplaneMode(false);
  await secondPhone.tap('Sign out of this phone');
  await expect(secondPhone.button(WELCOME)).toBeVisible();
  expect(await secondPhone.stored('weight')).toEqual([]);

  await openSignInAsNewcomer(secondPhone);
  await secondPhone.tap('Continue with Apple');
  await secondPhone.sees('This account has no history yet');
  await secondPhone.tap('Try another account');
  await secondPhone.tap('Continue with Google');
  await secondPhone.openTab('Progress');
  await expect.poll(() => secondPhone.stored('weight')).toHaveLength(3);
});

test("deleting data wipes both phones and the server, and revokes Apple's grant", async ({
  phone,
  secondPhone,
  stack,
}) => {
  await phone.openAsMember({
    at: FRIDAY_MORNING,
    changes: [weightOn('2026-06-03', 104.6), fridaysAt('18:00')],
    path: '/settings',
  });
  await phone.page.evaluate(() => window.phone.notifier.requestAccess());
  await phone.advanceClock(0);
  await expect.poll(() => remindersOn(phone)).not.toEqual([]);
  await signInFromSettings(phone, 'Apple');
  await phone.sees('Signed in with Apple');
  await syncUp(phone);

  await secondPhone.open();
  await openSignInAsNewcomer(secondPhone);
  await secondPhone.tap('Continue with Apple');
  await expect.poll(() => secondPhone.stored('weight')).toHaveLength(1);
  await secondPhone.setAirplaneMode(true);
  await logWeight(secondPhone, '103');

  const apple = await stack.server.accountServices.appleId();
  const grant = [...apple.liveGrants].at(-1);
  await deleteData(phone);
  await phone.sees('Your data has been deleted');
  await expect.poll(() => remindersOn(phone)).toEqual([]);

  await secondPhone.setAirplaneMode(false);
  await expect(secondPhone.button(WELCOME)).toBeVisible();
  expect([await phone.stored('weight'), await secondPhone.stored('weight')]).toEqual([[], []]);
  expect(await rowsOf(stack, 'accounts')).toEqual([]);
  await stack.server.jobs.runAll();
  expect(apple.liveGrants.has(grant)).toBe(false);
});

test('a guest deletes offline, and the server follows on reconnecting, after a restart too', async ({
  phone,
  stack,
}) => {
  await phone.openAsMember({ changes: [weightOn('2026-06-03', 104.6)] });
  await syncUp(phone);

  await phone.setAirplaneMode(true);
  await deleteData(phone);
  await phone.sees('Deleted from this phone.');
  expect(await phone.stored('weight')).toEqual([]);
  expect(await rowsOf(stack, 'accounts')).toHaveLength(1);

  await phone.reload();
  await phone.setAirplaneMode(false);
  await expect.poll(() => rowsOf(stack, 'accounts')).toEqual([]);
});
