import { afterAll, beforeAll, expect, test } from 'vitest';
import { TRIAL_MS } from '#core/access/entitlement.ts';
import { startTrialContract } from '#core/api/account.ts';
import { entitlementContract } from '#core/api/purchases.ts';
import { DAY_MS } from '#core/time/day.ts';
import { hashOf, SESSION_IDLE_MS } from '#server/auth/sessions.ts';
import { entitlementOf, signInByEmail, testShop } from '#test/support/accounts.ts';
import { type TestServer, testServer } from '#test/support/testServer.ts';

let server: TestServer;
beforeAll(async () => {
  server = await testServer();
});
afterAll(() => server.close());

async function trialDaysLeft(guest): Promise<number> {
  const { trialEndsAt } = await entitlementOf(server, guest);
  return Math.abs(Math.round((Date.parse(trialEndsAt) - server.clock.now()) / DAY_MS));
}

const statusFor = async (guest) => (await server.call(entitlementContract, guest)).status;

test('one secret gives one account, however many times at once it is registered', async () => {
  const secret = 'ab'.repeat(32);
  const guests = await Promise.all([1, 2, 3, 4].map(() => server.guest({ secret })));

  expect(new Set(guests.map(({ uid }) => uid)).size).toBe(1);
  expect(new Set(guests.map(({ token }) => token)).size).toBe(4);
  expect((await server.guest()).pseudonym).not.toBe(guests[0].pseudonym);
});

test('only hashes of the secret and the token are stored', async () => {
  const { uid, secret, token } = await server.guest();
  const row = await server.db
    .selectFrom('accounts')
    .innerJoin('sessions', 'uid', 'id')
    .selectAll()
    .where('id', '=', uid)
    .executeTakeFirst();

  expect(row).toMatchObject({ guest_secret_hash: hashOf(secret), token_hash: hashOf(token) });
  expect(Object.values(row).join()).not.toMatch(new RegExp(`${secret}|${token}`));
});

test.each([
  [0, 7],
  [3 * DAY_MS, 4],
  [Number.MAX_SAFE_INTEGER, 0],
])('onboarding %i ms before registration leaves %i days of trial', async (onboardedMsAgo, days) => {
  expect(await trialDaysLeft(await server.guest({ onboardedMsAgo }))).toBe(days);
});

test('neither registering again nor reporting again renews a trial', async () => {
  const { secret } = await server.guest({ onboardedMsAgo: TRIAL_MS });
  const again = await server.guest({ secret, onboardedMsAgo: 0 });
  await server.call(startTrialContract, { ...again, body: { onboardedMsAgo: 0 } });
  expect(await trialDaysLeft(again)).toBe(0);
});

test('a guest who registered before onboarding gets the whole trial from then', async () => {
  const guest = await server.guest({ onboardedMsAgo: null });
  server.clock.advance(10 * DAY_MS);
  await server.call(startTrialContract, { ...guest, body: { onboardedMsAgo: DAY_MS } });
  expect(await trialDaysLeft(guest)).toBe(6);
});

test("after sign-in, neither the guest's tokens nor its secret open the account", async () => {
  const guest = await server.guest();
  const twin = await server.guest(guest);
  const member = await signInByEmail(server, guest, 'promoted@example.com');

  expect(member.uid).toBe(guest.uid);
  expect([await statusFor(member), await statusFor(guest), await statusFor(twin)]).toEqual([
    200, 401, 401,
  ]);
  expect((await server.guest(guest)).uid).not.toBe(guest.uid);
});

test('a guest is purged after an idle year, unless they came back, pay or signed in', async () => {
  const [idle, returning, paying, member] = await Promise.all(
    [1, 2, 3, 4].map(() => server.guest()),
  );
  await signInByEmail(server, member, 'idle@example.com');
  await (await testShop(server, 'google')).subscribe(paying, 'yearly');
  const paidUntil = new Date(server.clock.now() + 2 * SESSION_IDLE_MS);
  await server.db.updateTable('subscriptions').set({ expires_at: paidUntil }).execute();
  await server.db.deleteFrom('store_checks').execute();

  server.clock.advance(SESSION_IDLE_MS - DAY_MS);
  expect(await statusFor(returning)).toBe(200);
  server.clock.advance(2 * DAY_MS);
  await server.jobs.runAll();

  const left = await server.db
    .selectFrom('accounts')
    .select('id')
    .where(
      'id',
      'in',
      [idle, returning, paying, member].map(({ uid }) => uid),
    )
    .execute();
  expect(left.map(({ id }) => id).sort()).toEqual([returning.uid, paying.uid, member.uid].sort());
  expect([await statusFor(returning), await statusFor(idle)]).toEqual([200, 401]);
});
