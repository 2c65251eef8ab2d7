import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { deleteAccountContract } from '#core/api/account.ts';
import { DAY_MS, HOUR_MS } from '#core/time/day.ts';
import { authenticate } from '#server/auth/authenticate.ts';
import { checkSubscription } from '#server/entitlements/checkSubscription.ts';
import { isEntitled } from '#server/entitlements/isEntitled.ts';
import { entitlementOf, signInByEmail, testShop } from '#test/support/accounts.ts';
import { testServer, type TestServer } from '#test/support/testServer.ts';

describe.each(['apple', 'google'])('%s', (store) => {
  let server: TestServer;
  let shop;
  beforeAll(async () => {
    server = await testServer();
    shop = await testShop(server, store);
  });
  afterAll(() => server.close());

  const pastTrial = () => server.guest({ onboardedMsAgo: 8 * DAY_MS });
  const signUp = (guest) => signInByEmail(server, guest, `${guest.uid}@example.com`);
  const standing = (account) => entitlementOf(server, account);

  /** What the phone is told, which must be what the coach's gate sees. */
  async function hasPro(account) {
    const { pro } = await standing(account);
    const caller = await authenticate(server.services, `Bearer ${account.token}`);
    expect(isEntitled(caller, server.clock.now())).toBe(pro);
    return pro;
  }

  test('a purchase that the phone never handed in reaches its buyer by notification', async () => {
    const guest = await pastTrial();
    const { id } = await shop.sell(guest);
    expect(await shop.deliver(await shop.newsOf(id))).toBe(200);
    await server.jobs.runAll();
    expect(await hasPro(guest)).toBe(true);
  });

  test('a receipt gives Pro, and can be sent again', async () => {
    const guest = await pastTrial();
    expect(await hasPro(guest)).toBe(false);
    const { receipt } = await shop.sell(guest, 'yearly');
    expect(await shop.redeem(guest, receipt)).toBe('active');
    expect(await shop.redeem(guest, receipt)).toBe('active');
    expect(await standing(guest)).toMatchObject({
      pro: true,
      plan: 'yearly',
      store,
      willRenew: true,
    });
  });

  test('a made-up receipt, or one for another product, is refused', async () => {
    const guest = await pastTrial();
    const { receipt } = await shop.sell(guest, 'monthly', { productId: 'com.glp1coach.app.other' });
    for (const forged of [receipt, 'made-up', '..', '../../orders', 'a b', 'a\u0000']) {
      expect(await shop.redeem(guest, forged)).toBe('invalid');
    }
    expect(await hasPro(guest)).toBe(false);
  });

  test('a refund ends Pro, and the receipt saved before it does not bring Pro back', async () => {
    const guest = await pastTrial();
    const { id, receipt } = await shop.subscribe(guest);
    await shop.announce(id, 'refund');
    expect(await hasPro(guest)).toBe(false);
    expect(await shop.redeem(guest, receipt)).toBe('lapsed');
    expect(await hasPro(guest)).toBe(false);
  });

  test('notifications that come twice, or in the wrong order, change nothing', async () => {
    const guest = await pastTrial();
    const { id } = await shop.subscribe(guest);
    const sent = [];

    for (const [event, isPro] of [
      ['pay', true],
      ['expire', false],
      ['pay', true],
      ['refund', false],
    ]) {
      await shop.sales.befall(id, event);
      sent.unshift(await shop.newsOf(id));
      for (const news of [sent[0], ...sent]) {
        expect(await shop.deliver(news)).toBe(200);
        expect(await hasPro(guest)).toBe(isPro);
      }
    }
  });

  test('a slow answer from the store cannot undo a newer one', async () => {
    const guest = await pastTrial();
    const { id } = await shop.subscribe(guest);
    const real = server.services.receipts[store];
    async function lookUp(key) {
      const beforeRefund = await real.lookUp(key);
      await shop.announce(id, 'refund');
      await standing(guest);
      return beforeRefund;
    }

    const key = store === 'apple' ? `Production:${id}` : id;
    await checkSubscription(
      { ...server.services, receipts: { [store]: { lookUp } } },
      { store, key },
    );
    expect(await hasPro(guest)).toBe(false);
  });

  test('a guest who reinstalls gets it back by asking, and never unasked', async () => {
    const [before, after] = [await pastTrial(), await pastTrial()];
    const { id, receipt } = await shop.subscribe(before);
    expect(await shop.redeem(after, receipt, 'automatic')).toBe('ownedElsewhere');
    expect(await hasPro(before)).toBe(true);

    expect(await shop.redeem(after, receipt, 'asked')).toBe('active');
    await shop.announce(id, 'pay');
    expect([await hasPro(before), await hasPro(after)]).toEqual([false, true]);
  });

  test("a member's subscription never moves, until the member deletes the account", async () => {
    const owner = await signUp(await pastTrial());
    const other = await signUp(await pastTrial());
    const { id, receipt } = await shop.subscribe(owner);
    expect(await shop.redeem(other, receipt)).toBe('ownedElsewhere');
    expect([await hasPro(owner), await hasPro(other)]).toEqual([true, false]);

    await server.call(deleteAccountContract, owner);
    await shop.announce(id, 'pay');
    await server.jobs.runAll();
    for (const table of ['subscriptions', 'store_checks']) {
      expect(
        await server.db.selectFrom(table).selectAll().where('key', 'like', `%${id}`).execute(),
      ).toEqual([]);
    }
    expect(await shop.redeem(other, receipt)).toBe('active');
  });

  test('a receipt that someone else hands in first still goes to the member who paid', async () => {
    const buyer = await signUp(await pastTrial());
    const { receipt } = await shop.sell(buyer);
    expect(await shop.redeem(await pastTrial(), receipt)).toBe('ownedElsewhere');
    expect(await hasPro(buyer)).toBe(true);
  });

  test('of several who claim it at once, one has it', async () => {
    const guests = await Promise.all([1, 2, 3, 4].map(pastTrial));
    const { receipt } = await shop.sell(guests[0], 'monthly', { buyer: null });
    await Promise.all(guests.map((guest) => shop.redeem(guest, receipt)));
    expect((await Promise.all(guests.map(hasPro))).filter(Boolean)).toHaveLength(1);
  });

  test('Pro follows a guest into an existing account', async () => {
    const member = await signUp(await pastTrial());
    const guest = await pastTrial();
    await shop.subscribe(guest);
    await signInByEmail(server, guest, member.signedInAs.email);
    expect(await hasPro(member)).toBe(true);
  });

  test('cancelling keeps Pro to the end of the period', async () => {
    const guest = await pastTrial();
    await shop.announce((await shop.subscribe(guest)).id, 'cancel');
    server.clock.advance(27 * DAY_MS);
    expect(await standing(guest)).toMatchObject({ pro: true, willRenew: false });
    server.clock.advance(4 * DAY_MS);
    expect(await hasPro(guest)).toBe(false);
  });

  test('a declined renewal keeps Pro through the grace period, and paying brings it back', async () => {
    const guest = await pastTrial();
    const { id } = await shop.subscribe(guest);
    await shop.announce(id, 'decline');
    expect(await standing(guest)).toMatchObject({ pro: true, payment: 'overdue' });
    server.clock.advance(3 * DAY_MS);
    expect(await standing(guest)).toMatchObject({ pro: false, payment: 'overdue' });
    await shop.announce(id, 'pay');
    expect(await standing(guest)).toMatchObject({ pro: true, payment: null });
  });

  test('a renewal and a refund are found although their notifications were lost', async () => {
    const guest = await pastTrial();
    const { id } = await shop.subscribe(guest);
    server.clock.advance(40 * DAY_MS);
    expect(await hasPro(guest)).toBe(true);
    await shop.sales.befall(id, 'refund');
    server.clock.advance(DAY_MS);
    expect(await hasPro(guest)).toBe(false);
  });

  test('while the store is away a renewal is assumed for a day, and a receipt is not refused', async () => {
    const guest = await pastTrial();
    const { receipt } = await shop.subscribe(guest);
    const periodLeftMs = Date.parse((await standing(guest)).expiresAt) - server.clock.now();

    shop.vendor.breakDown(/./);
    expect(await shop.redeem(guest, receipt)).toBe('unavailable');
    server.clock.advance(periodLeftMs + HOUR_MS);
    expect(await hasPro(guest)).toBe(true);
    server.clock.advance(DAY_MS);
    expect(await hasPro(guest)).toBe(false);

    shop.vendor.breakDown(null);
    server.clock.advance(HOUR_MS);
    expect(await hasPro(guest)).toBe(true);
    expect(server.logLines.join('')).not.toContain(receipt);
  });
});
