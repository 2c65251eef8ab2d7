import { describe, expect, test } from 'vitest';
import { guestLimitationsSlot } from '#app/data/account/adoptAccount.ts';
import { saveProfile } from '#app/data/profile.ts';
import { entitlementContract } from '#core/api/purchases.ts';
import { NO_LIMITS } from '#core/limits/limits.ts';
import { DAY_MS, instantAt } from '#core/time/day.ts';
import { purgeGuest } from '#server/account/purgeGuest.ts';
import { NETWORKS, testPhone } from '#test/support/testPhone.ts';
import { takeBackup } from './backup.ts';
import { household, syncInTurn } from './household.ts';

const { server, guestPhone, memberPhone, twoPhones, rowsOf, endSessions } = await household();

const KNEE = { limitations: 'bad knee', limits: { ...NO_LIMITS, protect: ['knee'] } };
const BACK = { limitations: 'sore back', limits: { ...NO_LIMITS, protect: ['back'] } };
const NONE = { limitations: '', limits: NO_LIMITS };

const uidOf = async (phone) => (await phone.owner()).uid;
const countAccounts = async () =>
  (await server.db.selectFrom('accounts').select('id').execute()).length;

async function trialDaysLeft({ api }): Promise<number> {
  const { trialEndsAt, checkedAt } = await api.call(entitlementContract);
  return Math.round((Date.parse(trialEndsAt) - Date.parse(checkedAt)) / DAY_MS);
}

describe('a guest', () => {
  test('sends nothing before accepting the disclaimer', async () => {
    const phone = await testPhone(server.url);
    await phone.sync();
    await expect(phone.api.call(entitlementContract)).rejects.toMatchObject({ code: 'no_consent' });
    await expect(phone.signIn('nobody')).rejects.toMatchObject({ code: 'no_consent' });
    expect([await phone.deleteData(), phone.requests]).toEqual(['done', []]);
  });

  test('registers once, through lost replies and calls made together', async () => {
    const before = await countAccounts();
    const phone = await guestPhone();
    phone.network = NETWORKS.losingReplies;
    await phone.sync();
    phone.network = NETWORKS.working;
    await Promise.all([phone.sync(), trialDaysLeft(phone), trialDaysLeft(phone)]);

    expect(phone.requests.filter((path) => path === '/v1/guests')).toHaveLength(2);
    expect(await countAccounts()).toBe(before + 1);
  });

  test.each([false, true])(
    'has a trial that began at onboarding (registered before it: %s)',
    async (isEarly) => {
      const phone = await testPhone(server.url);
      phone.clock.advance(-2000 * DAY_MS);
      await phone.acceptDisclaimer();
      if (isEarly) await trialDaysLeft(phone);

      await phone.onboard();
      phone.clock.advance(3 * DAY_MS);
      expect(await trialDaysLeft(phone)).toBe(4);
    },
  );

  test('whose token has lapsed carries on, and who was purged registers again and resends', async () => {
    const phone = await guestPhone();
    await phone.addWeight(90);
    await phone.sync();
    const uid = await uidOf(phone);

    await endSessions(uid);
    expect([await phone.sync(), await uidOf(phone)]).toEqual(['idle', uid]);

    await server.db.deleteFrom('accounts').where('id', '=', uid).execute();
    expect(await phone.sync()).toBe('idle');
    expect(await rowsOf(await uidOf(phone))).toHaveLength(2);
  });
});

describe('signing in to an existing account', () => {
  test("joins the logs, keeps the account's profile and earlier trial, and fills its blanks", async () => {
    const createdAt = instantAt(Date.now() - 5 * DAY_MS);
    const old = await memberPhone(undefined, { stepGoal: 9000, goalWeightKg: null, createdAt });
    await old.addWeight(95);
    const fresh = await guestPhone({ stepGoal: 6000, goalWeightKg: 85 });
    await fresh.addWeight(94);
    await syncInTurn(old, fresh);
    const guestUid = await uidOf(fresh);

    await fresh.addWeight(93);
    await saveProfile(fresh.records, { stepGoal: 7000, goalWeightKg: 80 });
    await fresh.signIn(old.name);
    await syncInTurn(fresh, old);

    for (const phone of [old, fresh]) {
      expect(await phone.profile()).toMatchObject({ stepGoal: 9000, goalWeightKg: 80, createdAt });
      expect([await phone.weights(), await trialDaysLeft(phone)]).toEqual([[93, 94, 95], 2]);
    }
    expect(await rowsOf(guestUid)).toEqual([]);
  });

  test.each([
    ['differ', KNEE, BACK, KNEE, BACK],
    ['agree', KNEE, KNEE, KNEE, null],
    ["are only the account's", KNEE, NONE, KNEE, null],
    ["are only the guest's", NONE, BACK, BACK, null],
  ])('when limitations %s', async (_, accounts, guests, inForce, askedAbout) => {
    const { name } = await memberPhone(undefined, accounts);
    const phone = await memberPhone(name, guests);

    expect(await phone.profile()).toMatchObject(inForce);
    expect(await guestLimitationsSlot.read(phone.database)).toEqual(askedAbout);
  });

  test('a sync that it overtakes neither overwrites the profile nor makes a stray guest', async () => {
    const old = await memberPhone(undefined, { stepGoal: 9000 });
    const before = await countAccounts();
    const fresh = await guestPhone({ stepGoal: 6000 });

    let overtaken;
    fresh.network = async (deliver, { path }) => {
      const response = await deliver();
      if (path.includes('sign-in')) {
        overtaken = fresh.sync();
        await new Promise(setImmediate);
      }
      return response;
    };
    await fresh.signIn(old.name);
    expect(await overtaken).toBe('idle');

    await old.sync();
    expect([(await old.profile()).stepGoal, await countAccounts()]).toEqual([9000, before]);
  });

  test('a sync that was already on its way does not overwrite the profile either', async () => {
    const old = await memberPhone(undefined, { stepGoal: 9000 });
    const fresh = await guestPhone({ stepGoal: 6000 });
    fresh.network = async (deliver, { path }) => {
      if (path === '/v1/sync') {
        fresh.network = NETWORKS.working;
        await fresh.signIn(old.name);
      }
      return deliver();
    };

    expect(await fresh.sync()).toBe('idle');
    await old.sync();
    expect((await old.profile()).stepGoal).toBe(9000);
  });

  test('with the server away leaves a working guest', async () => {
    const phone = await guestPhone();
    phone.network = NETWORKS.offline;
    await expect(phone.signIn('later')).rejects.toMatchObject({ reason: 'offline' });

    phone.network = NETWORKS.working;
    expect([await phone.sync(), (await phone.owner()).signedInAs]).toEqual(['idle', null]);
  });
});

describe('a sign-in that has lapsed', () => {
  async function lapsedPhone() {
    const phone = await memberPhone();
    await endSessions(await uidOf(phone));
    await phone.addWeight(90);
    return phone;
  }

  test('wipes nothing, and sends its queue after the next one', async () => {
    const phone = await lapsedPhone();
    expect([await phone.sync(), (await phone.owner()).hasLapsed]).toEqual(['signInNeeded', true]);

    expect([await phone.signIn(phone.name), await phone.sync()]).toEqual(['signedIn', 'idle']);
    expect(await rowsOf(await uidOf(phone))).toHaveLength(2);
  });

  test("never gives its records to someone else's account", async () => {
    const [phone, other] = [await lapsedPhone(), await memberPhone()];
    expect([await phone.signIn(other.name), await phone.sync()]).toEqual([
      'otherAccount',
      'signInNeeded',
    ]);

    await other.sync();
    expect([await phone.weights(), await other.weights()]).toEqual([[90], []]);
  });

  test('does not pretend to have deleted the account', async () => {
    const phone = await lapsedPhone();
    expect([await phone.deleteData(), await phone.weights()]).toEqual(['signInNeeded', [90]]);

    await phone.signIn(phone.name);
    expect([await phone.sync(), await phone.weights()]).toEqual(['idle', [90]]);
  });
});

describe('leaving', () => {
  test('signing out wipes the phone, revokes its token when it can, and keeps the account', async () => {
    const [a, b] = await twoPhones();
    const { session } = await a.device.keyring.read();
    await a.addWeight(90);
    await a.sync();

    a.network = NETWORKS.offline;
    await a.signOut();
    expect([await a.everyRecord(), await a.owner()]).toEqual([[], null]);

    a.network = NETWORKS.working;
    await syncInTurn(a, b);
    expect([(await server.call(entitlementContract, session)).status, await b.weights()]).toEqual([
      401,
      [90],
    ]);
    expect([...a.secrets.keychain.values()].join()).not.toContain(session.token);
  });

  test('an answer that arrives after signing out is not stored', async () => {
    const [a, b] = await twoPhones();
    await b.addWeight(90);
    await b.sync();
    a.network = async (deliver) => {
      const response = await deliver();
      await a.signOut();
      return response;
    };

    await a.sync();
    expect(
      await a.database.query('SELECT 1 FROM records UNION SELECT 1 FROM device_state'),
    ).toEqual([]);
  });

  test('nor does it leave a gap in the history of a member who signs straight back in', async () => {
    const phone = await memberPhone();
    await phone.addWeight(90);
    phone.network = async (deliver) => {
      const response = await deliver();
      phone.network = NETWORKS.working;
      await phone.signOut();
      await phone.acceptDisclaimer();
      await phone.signIn(phone.name);
      return response;
    };

    await syncInTurn(phone, phone);
    expect(await phone.weights()).toEqual([90]);
  });

  test('a phone that reconnects 120 days after a deletion is wiped, and uploads nothing', async () => {
    const [a, b] = await twoPhones();
    const uid = await uidOf(a);
    await b.addWeight(90);
    expect(await a.deleteData()).toBe('done');
    const before = await countAccounts();

    server.clock.advance(120 * DAY_MS);
    await syncInTurn(b, b);
    server.clock.advance(-120 * DAY_MS);

    expect([await a.everyRecord(), await b.everyRecord(), await b.owner()]).toEqual([[], [], null]);
    expect([await rowsOf(uid), await countAccounts()]).toEqual([[], before]);
  });

  test.each([
    ['guest', guestPhone],
    ['member', memberPhone],
  ])(
    "a %s's deletion made offline is completed later, and spares a fresh start",
    async (_, newPhone) => {
      const phone = await newPhone();
      await phone.addWeight(90);
      await phone.sync();
      const uid = await uidOf(phone);

      phone.network = NETWORKS.offline;
      expect([await phone.deleteData(), await phone.everyRecord()]).toEqual(['pending', []]);
      await (await (await phone.restart()).onboard()).addWeight(70);

      phone.network = NETWORKS.working;
      expect([await phone.sync(), await rowsOf(uid), await phone.weights()]).toEqual([
        'idle',
        [],
        [70],
      ]);
    },
  );

  test.each([
    ['signed in', (phone) => phone.signIn('moved on')],
    ['was purged', async (phone) => purgeGuest(server.services, await uidOf(phone))],
  ])(
    'a restore does not bring back a guest who %s, and then deleted their data',
    async (_, retire) => {
      await memberPhone('moved on');
      const phone = await guestPhone();
      await phone.sync();
      const guestUid = await uidOf(phone);
      const restore = await takeBackup(server);

      await retire(phone);
      await phone.deleteData();
      await restore();
      expect(await rowsOf(guestUid)).toEqual([]);
    },
  );

  test("a reinstall that finds the last member's Keychain does not open their account", async () => {
    const old = await memberPhone();
    await old.addWeight(90);
    await old.sync();

    const reinstalled = await (await testPhone(server.url, { secrets: old.secrets })).onboard();
    expect([await reinstalled.sync(), await reinstalled.weights()]).toEqual(['idle', []]);
  });
});
