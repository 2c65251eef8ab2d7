import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createPro, entitlementSlot } from '#app/data/account/pro.ts';
import { APP_ID, PRODUCT_IDS } from '#core/access/products.ts';
import { redeemReceiptContract } from '#core/api/purchases.ts';
import { localStorefront } from '#dev/stand-ins/localStorefront.ts';
import { iapStorefront } from '#native/account/iapStorefront.ts';
import { storeEntitlements } from '#native/account/storeEntitlements.ts';
import { fakeIap } from '#test/native/libraries/fakeIap.ts';
import { testShop } from '#test/support/accounts.ts';
import { memorySql } from '#test/support/memorySql.ts';
import { NETWORKS, testPhone, TRUSTING_SIGN_IN } from '#test/support/testPhone.ts';
import { testServer, type TestServer } from '#test/support/testServer.ts';

let server: TestServer;
beforeAll(async () => void (server = await testServer({ ports: TRUSTING_SIGN_IN })));
afterAll(() => server.close());

async function localStore() {
  const sql = memorySql();
  const storefront = localStorefront({
    http: { baseUrl: server.url, fetch },
    openSql: async () => sql,
  });
  return { ...storefront, storefront };
}

async function realStore(name: 'apple' | 'google') {
  const iap = fakeIap(name, (await testShop(server, name)).sales);
  return { ...iap, storefront: iapStorefront(iap.library, name) };
}

/** A fresh install of the app, on a phone that is signed in to this store. */
async function install({ storefront }) {
  const phone = await (await testPhone(server.url)).onboard();
  const sheetsShown = [];
  function buy(plan, uid) {
    sheetsShown.push(plan);
    return storefront.buy(plan, uid);
  }
  const pro = createPro(phone.device, phone.api, storeEntitlements({ ...storefront, buy }));
  const cached = async () => (await entitlementSlot.read(phone.database))?.entitlement;
  return { ...pro, phone, sheetsShown, cached };
}

describe.each([
  ['the local store', localStore],
  ['the App Store', () => realStore('apple')],
  ['Google Play', () => realStore('google')],
])('%s', (_, openStore) => {
  test('offers both plans at their standing prices', async () => {
    expect(await (await openStore()).storefront.offers()).toEqual([
      { plan: 'monthly', price: '$12.99', amount: 12.99 },
      { plan: 'yearly', price: '$79.99', amount: 79.99 },
    ]);
  });

  test('a guest buys Pro, and is not sold it again', async () => {
    const store = await openStore();
    const app = await install(store);
    expect(await app.purchase('yearly')).toBe('active');
    expect(await app.cached()).toMatchObject({ pro: true, plan: 'yearly' });
    expect(await store.storefront.unfinished()).toEqual([]);

    expect(await app.purchase('monthly')).toBe('active');
    expect(app.sheetsShown).toEqual(['yearly']);
  });

  test.each(['refused', 'cancelled'])(
    'a %s purchase gives nothing, and nothing to restore',
    async (ending) => {
      const store = await openStore();
      const app = await install(store);
      store.endCheckoutsAs(ending);
      expect(await app.purchase('monthly')).toBe(ending);
      expect(await app.restore()).toBe('nothing');
    },
  );

  test('a pending purchase turns into Pro by itself once it is paid', async () => {
    const store = await openStore();
    const app = await install(store);
    store.endCheckoutsAs('pending');
    expect(await app.purchase('monthly')).toBe('pending');
    expect((await app.check()).pro).toBe(false);

    await store.befall('pay');
    await expect.poll(app.cached, { timeout: 20_000 }).toMatchObject({ pro: true });
  });

  test('nothing is sold while our server is away', async () => {
    const app = await install(await openStore());
    await app.check();
    app.phone.network = NETWORKS.offline;
    expect([await app.purchase('monthly'), await app.restore()]).toEqual([
      'unreachable',
      'unreachable',
    ]);
    expect(app.sheetsShown).toEqual([]);
  });

  test('a purchase is finished only after the server has validated it', async () => {
    const store = await openStore();
    const app = await install(store);
    app.phone.network = (deliver, { path }) =>
      path === redeemReceiptContract.path ? NETWORKS.offline() : deliver();
    expect(await app.purchase('monthly')).toBe('unconfirmed');
    expect(await store.storefront.unfinished()).toHaveLength(1);
    expect(await app.purchase('monthly')).toBe('unconfirmed');
    expect(app.sheetsShown).toHaveLength(1);

    app.phone.network = NETWORKS.working;
    expect((await app.check()).pro).toBe(true);
    expect(await store.storefront.unfinished()).toEqual([]);
  });

  test.each(['purchase', 'restore'])(
    'after a reinstall, %s brings Pro back with no second charge',
    async (call) => {
      const store = await openStore();
      await (await install(store)).purchase('monthly');
      const reinstalled = await install(store);
      expect(await reinstalled[call]('yearly')).toBe('active');
      expect(await reinstalled.cached()).toMatchObject({ pro: true, plan: 'monthly' });
      expect(reinstalled.sheetsShown).toEqual([]);
    },
  );

  test('signing in as someone else after a reinstall moves nothing', async () => {
    const store = await openStore();
    const buyer = await install(store);
    await buyer.phone.addWeight(90);
    await buyer.purchase('monthly');
    await buyer.phone.sync();

    const other = await install(store);
    await other.check();
    await other.phone.signIn(crypto.randomUUID());
    await other.phone.sync();
    expect([(await buyer.check()).pro, (await other.check()).pro]).toEqual([true, false]);
    expect(await other.phone.weights()).toEqual([]);
  });

  test('Pro follows the account to a phone with another store account, and restore asks for sign-in', async () => {
    const [store, name] = [await openStore(), crypto.randomUUID()];
    const first = await install(store);
    await first.purchase('yearly');
    await first.phone.signIn(name);
    expect((await first.check()).pro).toBe(true);
    expect(await (await install(store)).restore()).toBe('ownedElsewhere');

    const second = await install(await openStore());
    await second.check();
    await second.phone.signIn(name);
    expect((await second.check()).pro).toBe(true);
  });

  test('after Delete data the cache is gone, and the subscription returns to the new guest', async () => {
    const app = await install(await openStore());
    await app.purchase('monthly');
    await app.phone.deleteData();
    expect(await app.cached()).toBeUndefined();
    await app.phone.onboard();
    expect((await app.check()).pro).toBe(true);
  });
});

test.each(['apple', 'google'])(
  "%s: a store that is away hides no word of the server's, and is tried again",
  async (name) => {
    const store = await realStore(name);
    const app = await install(store);
    store.phone.isStoreAvailable = false;
    expect((await app.check()).pro).toBe(false);
    expect(await app.purchase('monthly')).toBe('unreachable');
    await expect(store.storefront.offers()).rejects.toThrow();

    store.phone.isStoreAvailable = true;
    expect(await app.purchase('monthly')).toBe('active');
    await store.storefront.manage('monthly');
    expect(store.phone.openedPages).toEqual([
      { packageNameAndroid: APP_ID, skuAndroid: PRODUCT_IDS.monthly },
    ]);
  },
);

describe.each(['apple', 'google'] as const)('a checkout with %s is not ended by', (name) => {
  test('an earlier failure to reach the store', async () => {
    const store = await realStore(name);
    const app = await install(store);
    store.phone.isStoreAvailable = false;
    await app.check();

    store.phone.isStoreAvailable = true;
    expect(await app.purchase('monthly')).toBe('active');
  });

  test('earlier news of a subscription that has ended', async () => {
    const { storefront, befall } = await realStore(name);
    const uid = crypto.randomUUID();
    storefront.subscribe(() => undefined);
    const ended = await storefront.buy('monthly', uid);
    await befall('expire');

    const bought = await storefront.buy('yearly', uid);
    expect(bought).toHaveProperty('id');
    expect(bought.id).not.toBe(ended.id);
  });
});
