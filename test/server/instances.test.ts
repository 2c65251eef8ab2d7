import { afterAll, beforeAll, expect, test } from 'vitest';
import { entitlementContract } from '#core/api/purchases.ts';
import { DAY_MS, MINUTE_MS } from '#core/time/day.ts';
import { runJobs } from '#server/jobs/runJobs.ts';
import { testPhone, TRUSTING_SIGN_IN } from '#test/support/testPhone.ts';
import { type TestServer, testServer } from '#test/support/testServer.ts';
import { throwawayDatabase } from '#test/support/throwawayDatabase.ts';

const REQUEST_LIMIT = 60;
const GUEST_LIMIT = 10;

let database;
let instances: TestServer[];
beforeAll(async () => {
  database = await throwawayDatabase();
  const settings = {
    REQUESTS_PER_ACCOUNT_MINUTE: `${REQUEST_LIMIT}`,
    GUESTS_PER_ADDRESS_HOUR: `${GUEST_LIMIT}`,
  };
  // Started together on an empty database, so that both try to migrate it.
  instances = await Promise.all(
    [1, 2].map(() => testServer({ databaseUrl: database.url, ports: TRUSTING_SIGN_IN, settings })),
  );
});
afterAll(async () => {
  await Promise.all(instances.map((instance) => instance.close()));
  await database.drop();
});

const onBoth = (count: number, work) =>
  Array.from({ length: count }, (_, turn) => work(instances[turn % 2]));

test('two phones stay in step, and are both wiped, whichever instance takes each request', async () => {
  let turn = 0;
  const transport = (path, init) => fetch(instances[turn++ % 2].url + path, init);
  const phones = [await testPhone('', { transport }), await testPhone('', { transport })];
  for (const phone of phones) await phone.onboard();
  await Promise.all(phones.map((phone) => phone.signIn('member')));

  await Promise.all(
    phones.map(async (phone, index) => {
      for (let kg = 80 + index; kg < 100; kg += 2) {
        await phone.addWeight(kg);
        await phone.sync();
      }
    }),
  );
  for (const phone of phones) {
    await phone.sync();
    expect(await phone.weights()).toEqual(Array.from({ length: 20 }, (_, index) => 80 + index));
  }

  await phones[0].deleteData();
  await phones[1].sync();
  expect(await phones[1].everyRecord()).toEqual([]);
});

test("an account's limit is shared, spares other accounts and lifts after a minute", async () => {
  for (const { clock } of instances) clock.advance(MINUTE_MS - (clock.now() % MINUTE_MS));
  const [eager, other] = await Promise.all(onBoth(2, (instance) => instance.guest()));
  const answers = await Promise.all(
    onBoth(REQUEST_LIMIT + 10, (instance) => instance.call(entitlementContract, eager)),
  );

  const refused = answers.filter(({ status }) => status === 429);
  expect(refused).toHaveLength(10);
  expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await instances[0].call(entitlementContract, other)).status).toBe(200);

  instances[0].clock.advance(MINUTE_MS);
  expect((await instances[0].call(entitlementContract, eager)).status).toBe(200);
});

test('the limit on new guests is shared', async () => {
  await instances[0].db.deleteFrom('rate_limits').execute();
  const tries = await Promise.allSettled(onBoth(GUEST_LIMIT + 6, (instance) => instance.guest()));
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(GUEST_LIMIT);
});

test("the addresses of one customer's IPv6 network count as one", async () => {
  const limit = { name: 'test', max: 1, perMs: MINUTE_MS };
  await instances[0].services.limiter.consume(limit, '2001:db8:0:1::1');
  await instances[1].services.limiter.consume(limit, '2001:db8:0:2::1');
  await expect(
    instances[1].services.limiter.consume(limit, '2001:db8:0:1::2'),
  ).rejects.toMatchObject({ code: 'rate_limited' });
});

test('a job runs on one instance at a time, and again after it has thrown', async () => {
  let runs = 0;
  const job = {
    name: 'test',
    everyMs: DAY_MS,
    async run() {
      if (++runs === 1) await runners[1].runAll();
      throw new Error('A fault in the job');
    },
  };
  const runners = instances.map(({ services }) => runJobs([job], services));

  await runners[0].runAll();
  expect(runs).toBe(1);
  await runners[1].runAll();
  expect(runs).toBe(2);
  await Promise.all(runners.map((runner) => runner.stop()));
});
