import { expect, test } from 'vitest';
import { clockErrorSlot } from '#app/data/store/clockError.ts';
import { markUnsent, writeRows } from '#app/data/store/recordRows.ts';
import { DAY_MS, MINUTE_MS } from '#core/time/day.ts';
import { NETWORKS, weightOf } from '#test/support/testPhone.ts';
import { takeBackup } from './backup.ts';
import { household, syncInTurn } from './household.ts';

const { server, guestPhone, twoPhones } = await household();

const refusing = (status: number, code: string) => async () =>
  Response.json({ code, message: '' }, { status });

function addWeights(phone, count: number, prefix = 'w') {
  return phone.records.apply(
    Array.from({ length: count }, (_, index) => ({
      kind: 'weight',
      id: prefix + index,
      values: weightOf(90),
    })),
  );
}

/** As a faulty release might, past the store's own checks. */
function plant(phone, id: string, fields: object) {
  const record = { kind: 'weight', id, fields, deleted: false };
  return phone.database.transaction(async (transaction) => {
    await writeRows(transaction, [record]);
    await markUnsent(transaction, [record]);
  });
}

test('an entry logged offline is counted until the server has confirmed it', async () => {
  const [a, b] = await twoPhones();
  await a.addWeight(90);
  for (a.network of [NETWORKS.offline, NETWORKS.losingReplies]) {
    expect([await a.sync(), (await a.outbox()).pendingOps]).toEqual(['offline', 1]);
  }

  a.network = NETWORKS.working;
  await syncInTurn(a, b);
  expect([(await a.outbox()).pendingOps, await b.weights()]).toEqual([0, [90]]);
});

test('an edit made while its record is on the way is sent too', async () => {
  const [a, b] = await twoPhones();
  const id = await a.addWeight(90);
  a.network = async (deliver) => {
    await a.records.put('weight', id, { kg: 91 });
    return deliver();
  };
  await syncInTurn(a, b);
  expect(await b.weights()).toEqual([91]);
});

test('a deleted entry stays gone when a phone that holds and edits it reconnects', async () => {
  const [a, b] = await twoPhones();
  const id = await a.addWeight(90);
  await syncInTurn(a, b);

  await a.records.remove('weight', id);
  await b.records.put('weight', id, { kg: 91 });
  await syncInTurn(a, b, a);
  expect([await a.weights(), await b.weights()]).toEqual([[], []]);
});

test('of two edits to one field the later wins, though the other phone is years fast', async () => {
  const [fast, right] = await twoPhones();
  const id = await right.addWeight(90);
  fast.clock.advance(1000 * DAY_MS);
  await syncInTurn(right, fast);
  expect(Math.round((await clockErrorSlot.read(fast.database)) / DAY_MS)).toBe(1000);

  await fast.records.put('weight', id, { kg: 91, time: '08:00' });
  right.clock.advance(10 * MINUTE_MS);
  await right.records.put('weight', id, { kg: 92 });
  await syncInTurn(right, fast, right);

  for (const phone of [fast, right]) {
    expect(await phone.records.get('weight', id)).toMatchObject({ kg: 92, time: '08:00' });
  }
});

test('long histories cross in batches, in both directions at once', async () => {
  const [a, b] = await twoPhones();
  await Promise.all([addWeights(a, 1700, 'a'), addWeights(b, 1100, 'b')]);
  await syncInTurn(a, b, a);

  expect(await a.weights()).toHaveLength(2800);
  expect(await b.everyRecord()).toEqual(await a.everyRecord());
});

test('a restore is noticed even after another phone has pushed past the cursor', async () => {
  const [a, b] = await twoPhones();
  const restore = await takeBackup(server);
  await a.addWeight(80);
  await a.sync();

  await restore();
  await addWeights(b, 3);
  await syncInTurn(b, a, b);
  expect([await a.weights(), await b.weights()]).toEqual(Array(2).fill([80, 90, 90, 90]));
});

test('a phone whose mark the server has forgotten catches up', async () => {
  const [a, b] = await twoPhones();
  await a.addWeight(80);
  await a.sync();
  await server.db.deleteFrom('sync_marks').execute();

  expect([await b.sync(), await b.weights()]).toEqual(['idle', [80]]);
});

test('calls made during a sync share one more run', async () => {
  const phone = await guestPhone();
  await phone.sync();
  phone.requests.length = 0;

  const others = [];
  phone.network = (deliver) => {
    if (others.length === 0) others.push(phone.sync(), phone.sync(), phone.sync());
    return deliver();
  };
  await phone.sync();
  await Promise.all(others);
  expect(phone.requests).toEqual(['/v1/sync', '/v1/sync']);
});

test.each([
  ['an outage', refusing(500, 'server_error'), 'retrying'],
  ['a rate limit', refusing(429, 'rate_limited'), 'retrying'],
  ['a server that wants a newer app', refusing(426, 'upgrade_required'), 'upgradeNeeded'],
  ['a server that never knows its history', refusing(409, 'history_changed'), 'retrying'],
  ["a proxy's own 410", async () => new Response('Gone', { status: 410 }), 'retrying'],
])('%s keeps the whole queue', async (_, network, outcome) => {
  const phone = await guestPhone();
  await phone.sync();
  await addWeights(phone, 3);

  phone.network = network;
  for (let tries = 0; tries < 5; tries++) expect(await phone.sync()).toBe(outcome);
  expect((await phone.outbox()).pendingOps).toBeGreaterThanOrEqual(3);

  phone.network = NETWORKS.working;
  await phone.sync();
  expect([await phone.outbox(), await phone.weights()]).toEqual([
    { pendingOps: 0, refused: 0 },
    [90, 90, 90],
  ]);
});

const choking =
  (answer) =>
  (deliver, { body }) =>
    body.includes('poison') ? answer() : deliver();
const POISON = { note: ['poison', 1] };

test.each([
  ['is out of range', { kg: [400, 1] }, NETWORKS.working],
  [
    'is nested too deeply for a body',
    { x: [JSON.parse('['.repeat(99) + ']'.repeat(99)), 1] },
    NETWORKS.working,
  ],
  ['makes the parser refuse the body', { x: [JSON.parse('{"__proto__":1}'), 1] }, NETWORKS.working],
  [
    'is too large for a proxy',
    POISON,
    choking(async () => new Response('Too large', { status: 413 })),
  ],
  ['makes the server fail', POISON, choking(refusing(500, 'server_error'))],
])('a record that %s holds up no other', async (_, fields, network) => {
  const [a, b] = await twoPhones();
  await addWeights(a, 20);
  await plant(a, 'w5-bad', fields);

  a.network = network;
  await syncInTurn(a, a, b);
  expect(await b.weights()).toHaveLength(20);
  expect(await a.outbox()).toEqual({ pendingOps: 0, refused: 1 });
  expect(await a.everyRecord()).toContainEqual(expect.objectContaining({ id: 'w5-bad' }));
});

test('a refused record is tried again after an edit, and when asked', async () => {
  const [a, b] = await twoPhones();
  await plant(a, 'edited', { kg: [400, 1] });
  await plant(a, 'waiting', POISON);
  a.network = choking(refusing(400, 'invalid_request'));
  await a.sync();

  a.network = NETWORKS.working;
  await a.records.put('weight', 'edited', weightOf(140));
  await syncInTurn(a, b);
  expect([await b.weights(), (await a.outbox()).refused]).toEqual([[140], 1]);

  await a.sync({ retriesRefused: true });
  expect(await a.outbox()).toEqual({ pendingOps: 0, refused: 0 });
});

test('a server that can read but not write is not asked about every record in turn', async () => {
  const phone = await guestPhone();
  await phone.sync();
  await addWeights(phone, 200);
  phone.network = (deliver, { body }) =>
    JSON.parse(body).records.length > 0 ? refusing(500, 'server_error')() : deliver();

  await phone.sync();
  expect(await phone.sync()).toBe('retrying');
  expect(phone.requests.length).toBeLessThan(25);
  expect((await phone.outbox()).pendingOps).toBeGreaterThanOrEqual(199);
});
