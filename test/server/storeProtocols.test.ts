import { decodeJwt } from 'jose';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { MINUTE_MS } from '#core/time/day.ts';
import { makeAppleSigner } from '#dev/stand-ins/vendors/appleCertificates.ts';
import { entitlementOf, testShop } from '#test/support/accounts.ts';
import { testServer, type TestServer } from '#test/support/testServer.ts';

let server: TestServer;
beforeAll(async () => void (server = await testServer()));
afterAll(() => server.close());

const standing = (account) => entitlementOf(server, account);

describe('App Store', () => {
  test.each(['Production', 'Sandbox', 'Xcode', 'LocalTesting'])(
    "a %s receipt under a stranger's root is refused",
    async (environment) => {
      const [shop, guest] = [await testShop(server, 'apple'), await server.guest()];
      const { receipt } = await shop.sell(guest);
      const forged = await (await makeAppleSigner()).sign({ ...decodeJwt(receipt), environment });
      expect(await shop.redeem(guest, forged)).toBe('invalid');
    },
  );

  test("another app's receipt is refused, and so is one that Apple has no record of", async () => {
    const [shop, guest] = [await testShop(server, 'apple'), await server.guest()];
    const { id } = await shop.sell(guest);
    for (const changes of [{ bundleId: 'com.other.app' }, { originalTransactionId: '1' }]) {
      expect(await shop.redeem(guest, await shop.sales.receiptOf(id, changes))).toBe('invalid');
    }
  });

  test("App Review's sandbox purchases and notifications work on the live server", async () => {
    const [sandbox, guest] = [await testShop(server, 'apple', 'Sandbox'), await server.guest()];
    const { id } = await sandbox.subscribe(guest);
    expect((await standing(guest)).pro).toBe(true);
    await sandbox.announce(id, 'expire');
    expect((await standing(guest)).pro).toBe(false);
  });

  test('a notification must be signed by Apple, inside and out, and may be of any type', async () => {
    const shop = await testShop(server, 'apple');
    const { id } = await shop.sell(await server.guest());
    const genuine = await shop.sales.notificationAbout(id, 'A_TYPE_FROM_NEXT_YEAR');
    const forged = {
      signedPayload: await (await makeAppleSigner()).sign(decodeJwt(genuine.signedPayload)),
    };
    const junkInside = await shop.sales.notificationAbout(id, 'DID_RENEW', {
      signedTransactionInfo: 'junk',
    });
    const ping = await shop.sales.notificationAbout('no sale', 'TEST');

    const statuses = await Promise.all(
      [genuine, ping, forged, junkInside, {}].map((body) => shop.deliver({ body })),
    );
    expect(statuses).toEqual([200, 200, 403, 403, 403]);
  });
});

describe('Google Play', () => {
  let shop;
  beforeAll(async () => void (shop = await testShop(server, 'google')));
  const isAcknowledged = async (id) => (await shop.sales.find(id)).isAcknowledged;

  test('an acknowledgement that did not get through is made later, by another instance', async () => {
    const first = await testServer({ databaseUrl: server.databaseUrl });
    const [firstShop, guest] = [await testShop(first, 'google'), await server.guest()];
    firstShop.vendor.breakDown(/acknowledge/);
    const { id } = await firstShop.subscribe(guest);
    await first.close();
    expect((await standing(guest)).pro).toBe(true);
    expect(await isAcknowledged(id)).toBe(false);

    server.clock.advance(5 * MINUTE_MS);
    await server.jobs.runAll();
    expect(await isAcknowledged(id)).toBe(true);
  });

  test('a pending purchase gives no Pro and is not acknowledged until it is paid', async () => {
    const guest = await server.guest();
    const { id } = await shop.sell(guest, 'monthly', { state: 'pending' });
    expect(await shop.redeem(guest, id)).toBe('pending');
    expect(await standing(guest)).toMatchObject({ pro: false, payment: 'pending' });
    expect(await isAcknowledged(id)).toBe(false);

    await shop.announce(id, 'pay');
    await server.jobs.runAll();
    expect(await isAcknowledged(id)).toBe(true);
    expect(await standing(guest)).toMatchObject({ pro: true, payment: null });
  });

  test('a purchase that reaches nobody is left for Google to refund', async () => {
    const { id } = await shop.sell({ uid: crypto.randomUUID() });
    await shop.announce(id, 'pay');
    await server.jobs.runAll();
    expect(await isAcknowledged(id)).toBe(false);
  });

  test('a change of plan retires the old token once it is paid, and not before', async () => {
    const guest = await server.guest();
    const old = await shop.subscribe(guest, 'monthly');
    const change = await shop.sell(guest, 'yearly', {
      state: 'pending',
      replaces: old.id,
      buyer: null,
    });
    await shop.redeem(guest, change.id);
    expect(await standing(guest)).toMatchObject({ pro: true, plan: 'monthly' });

    await shop.announce(change.id, 'pay');
    expect(await standing(guest)).toMatchObject({ pro: true, plan: 'yearly' });
    expect(await shop.redeem(await server.guest(), old.id)).toBe('lapsed');
  });

  test('a return made in the Play Store finds the earlier owner', async () => {
    const guest = await server.guest();
    const old = await shop.subscribe(guest);
    await shop.announce(old.id, 'expire');
    await shop.announce(
      (await shop.sell(guest, 'yearly', { resumes: old.id, buyer: null })).id,
      'pay',
    );
    await server.jobs.runAll();
    expect(await standing(guest)).toMatchObject({ pro: true, plan: 'yearly' });
  });

  test('a voided purchase is checked, and a test message is taken and dropped', async () => {
    const guest = await server.guest();
    const { id } = await shop.subscribe(guest);
    await shop.sales.befall(id, 'refund');
    expect(await shop.deliver(await shop.sales.pushAbout(id, { testNotification: {} }))).toBe(200);
    expect((await standing(guest)).pro).toBe(true);
    await shop.deliver(
      await shop.sales.pushAbout(id, { voidedPurchaseNotification: { purchaseToken: id } }),
    );
    expect((await standing(guest)).pro).toBe(false);
  });

  test("a push needs Google's token for our own service account", async () => {
    const { body } = await shop.newsOf('1');
    const { email, audience: aud } = shop.vendor.settings.push;
    const google = await server.accountServices.googleId();
    const proofs = [
      await google.signIn('another-customer@example.com', { aud }),
      await google.signIn(email, { aud, email_verified: false }),
      await google.signIn(email, { aud: 'another audience' }),
    ];

    expect(await shop.deliver({ body })).toBe(403);
    for (const { idToken } of proofs) {
      expect(await shop.deliver({ body, headers: { authorization: `Bearer ${idToken}` } })).toBe(
        403,
      );
    }
  });
});
