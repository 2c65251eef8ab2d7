import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { deleteAccountContract } from '#core/api/account.ts';
import { syncContract } from '#core/api/sync.ts';
import {
  MAX_ACCOUNT_LENGTH,
  MAX_BATCH_BYTES,
  MAX_BATCH_RECORDS,
  MAX_RECORD_LENGTH,
} from '#core/sync/limits.ts';
import { readPage } from '#server/sync/readPage.ts';
import { readRows } from '#server/sync/recordRows.ts';
import { type TestServer, testServer } from '#test/support/testServer.ts';

let server: TestServer;
beforeAll(async () => {
  server = await testServer();
});
afterAll(() => server.close());

const record = (id: string, fields: object, kind = 'weight') => ({
  kind,
  id,
  fields,
  deleted: false,
});
const weight = (id: string, kg = 90, stamp = 1) => record(id, { kg: [kg, stamp] });
const tombstone = (id: string) => ({ ...record(id, {}), deleted: true });
const weights = (count: number) => Array.from({ length: count }, () => weight(randomUUID()));

async function sync({ token, uid }, records = [], { cursor = 0, mark = null } = {}) {
  return (await server.call(syncContract, { token, body: { uid, cursor, mark, records } })).body;
}

async function pagesOf(guest) {
  const pages = [await sync(guest)];
  while (pages.at(-1).hasMore) pages.push(await sync(guest, [], pages.at(-1)));
  return pages;
}

test("no account can read or change another's records", async () => {
  const [member, other] = [await server.guest(), await server.guest()];
  const position = await sync(member, [weight('a'), weight('b')]);

  expect((await sync(other)).records).toEqual([]);
  expect((await sync({ ...other, uid: member.uid })).code).toBe('wrong_account');
  await sync(other, [weight('a', 200, 9), tombstone('b')]);
  expect((await sync(other, [], position)).code).toBe('history_changed');
  await server.call(deleteAccountContract, other);

  expect((await sync(member)).records).toEqual([weight('a'), weight('b')]);
});

test('a phone is not sent its own records back, and sending them again changes nothing', async () => {
  const guest = await server.guest();
  const first = await sync(guest, [weight('a')]);
  const again = await sync(guest, [weight('a')], first);

  expect(first.records).toEqual([]);
  expect(again).toMatchObject({ records: [], cursor: first.cursor, mark: first.mark });
});

test('a record that comes twice in one batch is merged with itself', async () => {
  const guest = await server.guest();
  await sync(guest, [weight('a', 91, 2), record('a', { kg: [90, 1], time: ['08:00', 1] })]);
  expect((await sync(guest)).records).toEqual([record('a', { kg: [91, 2], time: ['08:00', 1] })]);
});

test('a deletion erases the values, and no later edit undoes it', async () => {
  const guest = await server.guest();
  for (const change of [weight('a'), { ...weight('a'), deleted: true }, weight('a', 95, 99)]) {
    await sync(guest, [change]);
  }
  expect((await sync(guest)).records).toEqual([tombstone('a')]);
});

test.each([
  ['400 kg', weight('bad', 400), 'invalid'],
  ['a deleted profile', { ...tombstone('only'), kind: 'profile' }, 'invalid'],
  ['null', null, 'malformed'],
  ['a field with no stamp', record('bad', { kg: 90 }), 'malformed'],
  ['a stamp too large to count from', weight('bad', 90, 1e300), 'malformed'],
  ['U+0000 in an id', weight('b\0d'), 'malformed'],
  ['a line break in an id', weight('bad\n'), 'malformed'],
  ['a quote in a kind', record('bad', {}, 'weight"'), 'malformed'],
  ['a field named toString', record('bad', { toString: [1, 1] }), 'malformed'],
  [
    'a deeply nested value',
    record('bad', { x: [JSON.parse('['.repeat(20) + ']'.repeat(20)), 1] }),
    'malformed',
  ],
  ['an oversized value', record('bad', { x: ['x'.repeat(MAX_RECORD_LENGTH), 1] }), 'too_large'],
])('%s is refused alone', async (_, bad, reason) => {
  const guest = await server.guest();
  const { refused } = await sync(guest, [weight('a'), bad, weight('b')]);

  expect(refused).toEqual([{ index: 1, reason }]);
  expect((await sync(guest, [bad])).records).toEqual([weight('a'), weight('b')]);
});

test.each([
  ['an unknown kind', record('a', { grams: [30, 1] }, 'protein')],
  ['an unknown field', record('a', { kg: [90, 1], scale: [{ brand: ['x'] }, 1] })],
  ['an unknown choice', record('a', { site: ['calf', 1] }, 'injection')],
  [
    'U+0000, line breaks and half an emoji',
    record('a', { note: ['a\0\n\r\u2028"\\ \ud83d', 1] }, 'injection'),
  ],
  ['quotes and SQL in an id', weight(`"'); DROP TABLE records; -- \\`)],
  ['every digit of a weight', weight('a', 112.17339310100002)],
  ['a stamp from a clock that is years fast', weight('a', 90, Date.parse('2099-01-01'))],
])('%s comes back untouched', async (_, sent) => {
  const guest = await server.guest();
  await sync(guest, [sent]);
  expect((await sync(guest)).records).toEqual([sent]);
});

test('pages are bounded by count and by size, and miss nothing', async () => {
  const guest = await server.guest();
  const large = () => record(randomUUID(), { x: ['é'.repeat(100_000), 1] });
  const batches = [weights(MAX_BATCH_RECORDS), weights(20), [large(), large()], [large(), large()]];
  for (const batch of batches) await sync(guest, batch);

  const pages = await pagesOf(guest);
  expect(pages.map(({ records }) => records.length)).toEqual([MAX_BATCH_RECORDS, 23, 1]);
  expect(pages.flatMap(({ records }) => records)).toEqual(batches.flat());
  expect(Buffer.byteLength(JSON.stringify(pages[1]))).toBeLessThan(2 * MAX_BATCH_BYTES);
  expect((await sync(guest, weights(MAX_BATCH_RECORDS + 1))).code).toBe('invalid_request');
});

test('a reader among three writers misses nothing', async () => {
  const guest = await server.guest();
  const seen = new Set();
  let position;
  async function read() {
    position = await sync(guest, [], position);
    for (const { id } of position.records) seen.add(id);
  }
  async function repeat(work) {
    for (let turn = 0; turn < 25; turn++) await work();
  }

  await Promise.all([read, ...Array(3).fill(() => sync(guest, weights(2)))].map(repeat));
  await read();
  expect(seen.size).toBe(150);
});

test('a full account takes no more, but can still delete', async () => {
  const guest = await server.guest();
  await sync(guest, [weight('a')]);
  await server.db
    .updateTable('accounts')
    .set({ stored_length: MAX_ACCOUNT_LENGTH })
    .where('id', '=', guest.uid)
    .execute();

  const { refused } = await sync(guest, [weight('b'), tombstone('a')]);
  expect(refused).toEqual([{ index: 0, reason: 'account_full' }]);
  expect((await sync(guest)).records).toEqual([tombstone('a')]);
});

test('a sync does not walk a large account, even where statistics say that all are small', async () => {
  const { uid } = await server.guest();
  const walked = await server.db.transaction().execute(async (db) => {
    await sql`
      TRUNCATE records;
      WITH small AS (INSERT INTO accounts (created_at) SELECT now() FROM generate_series(1, 3000) RETURNING id)
      INSERT INTO records SELECT id, 1, false, 'weight', id, '{}' FROM small;
      ANALYZE records`.execute(db);
    await sql`INSERT INTO records SELECT ${uid}, n, false, 'weight', n, '{}' FROM generate_series(1, 1000) AS n`.execute(
      db,
    );
    await db.updateTable('accounts').set({ sync_version: 1000 }).where('id', '=', uid).execute();

    const rowsRead = sql`SELECT sum(pg_stat_get_xact_tuples_returned(oid))::int FROM pg_class WHERE relname LIKE 'records%'`;
    const before = await rowsRead.execute(db);
    await readRows(db, uid, [weight('1'), weight('new')]);
    await readPage(db, { uid, cursor: 995, mark: null });
    return (await rowsRead.execute(db)).rows[0].sum - before.rows[0].sum;
  });
  expect(walked).toBeLessThan(20);
});
