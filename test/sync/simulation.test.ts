import { afterAll, beforeAll, expect, test } from 'vitest';
import { recordOf } from '#server/sync/recordRows.ts';
import { NETWORKS, testPhone, TRUSTING_SIGN_IN } from '#test/support/testPhone.ts';
import { type TestServer, testServer } from '#test/support/testServer.ts';
import { PowerCut } from './simulation/crashablePhone.ts';
import { MEMBER, startStory } from './simulation/story.ts';

const SEEDS = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 8) }, (_, index) => index + 1);
const STEPS = 150;

let server: TestServer;
beforeAll(async () => {
  server = await testServer({
    ports: TRUSTING_SIGN_IN,
    settings: { GUESTS_PER_ADDRESS_HOUR: '1000000' },
  });
});
afterAll(() => server.close());

const everyRowOf = (table) => server.db.selectFrom(table).selectAll().execute();

async function settle({ phones, events }) {
  for (const phone of phones) {
    phone.network = NETWORKS.working;
    await phone.sync();
    await events.signIn(phone);
    await phone.sync();
  }
  for (const phone of phones) expect(await phone.sync()).toBe('idle');
}

async function expectConvergence({ phones, ledger }) {
  const newPhone = await testPhone(server.url);
  await newPhone.acceptDisclaimer();
  await newPhone.signIn(MEMBER);
  await newPhone.sync();

  const rows = await server.db
    .selectFrom('records')
    .selectAll()
    .orderBy('kind')
    .orderBy('id')
    .execute();
  const records = rows.map(recordOf);
  ledger.expectToMatch(records);

  for (const phone of [...phones, newPhone]) {
    expect(await phone.everyRecord()).toEqual(records);
    expect(await phone.outbox()).toEqual({ pendingOps: 0, refused: 0 });
    expect(phone.crashes.filter((error) => !(error instanceof PowerCut))).toEqual([]);
  }
}

async function expectLastingDeletion({ phones: [deleter, ...others], dice, events }) {
  deleter.network = dice.pick(Object.values(NETWORKS));
  await deleter.deleteData();
  await deleter.reboot();
  deleter.network = NETWORKS.working;
  await deleter.sync();
  expect(await deleter.everyRecord()).toEqual([]);

  const isRestored = dice.pick([true, false]);
  if (isRestored) await events.restore();

  for (const phone of others) {
    await events.edit(phone);
    // A session that is newer than the backup is unknown, and that alone never wipes a phone.
    if ((await phone.sync()) === 'signInNeeded') expect(isRestored).toBe(true);
    else expect(await phone.everyRecord()).toEqual([]);
  }
  expect(await everyRowOf('records')).toEqual([]);
  expect(await everyRowOf('identities')).toEqual([]);
}

test.each(SEEDS)('seed %i: nothing is lost, revived or left unconverged', async (seed) => {
  server.logLines.length = 0;
  const story = await startStory(server, seed);
  for (let step = 0; step < STEPS; step++) await story.step();

  await settle(story);
  await expectConvergence(story);
  await expectLastingDeletion(story);
  expect(server.logLines.filter((line) => line.includes('request failed'))).toEqual([]);
});
