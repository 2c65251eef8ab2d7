import { describe, expect, test } from 'vitest';
import { addDays } from '#core/time/day.ts';
import { memorySql } from '#test/support/memorySql.ts';
import { ALL_DAYS, weightOf } from '#test/support/testPhone.ts';
import { testStore } from '#test/support/testStore.ts';
import { clockErrorSlot } from './clockError.ts';
import { migrate, MIGRATIONS } from './migrations.ts';
import { readRows, writeRows } from './recordRows.ts';
import { wipe } from './wipe.ts';

const june = (day: number) => addDays('2026-05-31', day);
const kgOf = (entries) => entries.map(({ kg }) => kg);
const stamped = (values) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, [value, 1]]));
const fieldsOf = async (database, id) =>
  (await readRows(database, [{ kind: 'weight', id }])).get(`weight/${id}`).fields;

async function storeWithWeights(...days: number[]) {
  const store = await testStore();
  for (const day of days) await store.records.add('weight', weightOf(80 + day, june(day)));
  return store;
}

describe('reading', () => {
  test('entries come in date order, however they were added', async () => {
    const { records } = await storeWithWeights(9, 1, 5, 5);

    expect(kgOf(await records.between('weight', { from: june(1), to: june(5) }))).toEqual([
      81, 85, 85,
    ]);
    expect(kgOf(await records.latest('weight', 2))).toEqual([89, 85]);
    expect((await records.earliest('weight')).kg).toBe(81);
    expect(kgOf(await records.asOf('weight', [june(0), june(2), june(3), june(30)]))).toEqual([
      81, 89,
    ]);
    expect(await records.days('weight', { from: june(2), to: june(9) })).toEqual([
      june(5),
      june(9),
    ]);
  });

  test('pages neither skip nor repeat entries of the same moment', async () => {
    const { records } = await storeWithWeights(1, 1, 1, 1, 1, 1);
    const pages = [await records.page('weight', 2)];
    while (pages.at(-1).next) {
      pages.push(await records.page('weight', 2, { before: pages.at(-1).next }));
    }

    expect(pages).toHaveLength(3);
    expect(new Set(pages.flatMap(({ entries }) => entries.map(({ id }) => id))).size).toBe(6);
  });

  test('no query at start-up, in a read or in a write scans or sorts the history', async () => {
    const sql = memorySql();
    const steps = [];
    async function execute(statement, parameters) {
      if (/^\s*SELECT.*records/s.test(statement)) {
        steps.push(...(await sql.execute(`EXPLAIN QUERY PLAN ${statement}`, parameters)));
      }
      return sql.execute(statement, parameters);
    }

    const { records } = await testStore({ sql: { execute } });
    await records.get('weight', await records.add('weight', weightOf(90)));
    for (const filter of [{}, { facet: 'waist' }]) {
      await records.between('measurement', ALL_DAYS, filter);
      await records.days('measurement', ALL_DAYS, filter);
      await records.earliest('measurement', filter);
      await records.page('measurement', 5, { ...filter, before: [june(1), '', ''] });
    }

    expect(steps.length).toBeGreaterThan(10);
    expect(
      steps.map(({ detail }) => detail).filter((detail) => /SCAN records|TEMP B-TREE/.test(detail)),
    ).toEqual([]);
  });
});

describe('writing', () => {
  test('only changed fields are stamped, by the clock as the server corrected it', async () => {
    const { records, database, clock } = await testStore();
    const start = clock.now();
    const id = await records.add('weight', weightOf(90));

    clock.advance(60_000);
    await clockErrorSlot.write(database, 10_000);
    await records.put('weight', id, weightOf(91));

    expect(await fieldsOf(database, id)).toMatchObject({
      kg: [91, start + 50_000],
      date: [june(1), start],
    });
  });

  test('a write that changes nothing is neither queued nor announced', async () => {
    const { records, database } = await testStore();
    const announced = [];
    database.subscribe((topics) => announced.push([...topics]));
    await records.put('weight', 'a', weightOf(90));
    await records.put('weight', 'a', weightOf(90));

    expect(announced).toEqual([['weight', 'outbox']]);
    expect(await database.query('SELECT revision FROM outbox')).toEqual([{ revision: 1 }]);
  });

  test('an invalid value undoes its transaction, and stays out of the error', async () => {
    const { records, database } = await testStore();
    const saving = records.transaction(async (inside) => {
      await inside.add('weight', weightOf(90));
      await inside.add('weight', weightOf(400));
    });
    const readMeanwhile = records.between('weight', ALL_DAYS);

    await expect(saving).rejects.toThrow(/^Invalid weight: kg$/);
    expect(await readMeanwhile).toEqual([]);
    expect(await database.query('SELECT * FROM outbox')).toEqual([]);
  });

  test('a deleted record keeps no values and takes no more', async () => {
    const { records, database } = await testStore();
    const id = await records.add('weight', weightOf(90));
    await records.remove('weight', id);

    expect([await records.get('weight', id), await fieldsOf(database, id)]).toEqual([null, {}]);
    await expect(records.put('weight', id, weightOf(91))).rejects.toThrow('was deleted');
  });

  test('text and numbers come back exactly', async () => {
    const { records } = await testStore();
    const feedback = {
      rating: 'right',
      note: `'); --\0\n"\\ é 💪 \ud83d`,
      loadsKg: { 'row-01': 4.535923700000001 },
      date: june(1),
      createdAt: weightOf(90).createdAt,
    };
    await records.put('feedback', '12', feedback);
    expect(await records.get('feedback', '12')).toEqual({ ...feedback, id: '12' });
  });

  test('a wipe leaves no row and no free page', async () => {
    const { records, database } = await testStore();
    await records.apply(
      Array.from({ length: 200 }, (_, id) => ({
        kind: 'weight',
        id: `${id}`,
        values: weightOf(90),
      })),
    );
    await clockErrorSlot.write(database, 1);
    await wipe(database);

    const left = await database.query(
      'SELECT 1 FROM records UNION SELECT 1 FROM outbox UNION SELECT 1 FROM device_state',
    );
    expect([left, await database.query('PRAGMA freelist_count')]).toEqual([
      [],
      [{ freelist_count: 0 }],
    ]);
  });
});

describe('across releases', () => {
  const receive = (database, ...records) =>
    database.transaction((transaction) =>
      writeRows(
        transaction,
        records.map((record) => ({ kind: 'weight', deleted: false, ...record })),
      ),
    );

  test("a newer release's fields survive an edit, and its unreadable records join no list", async () => {
    const { records, database } = await testStore();
    await receive(
      database,
      { id: 'a', fields: stamped({ ...weightOf(90), scale: 'home' }) },
      { id: 'b', fields: stamped({ ...weightOf(90), kg: { low: 90, high: 91 } }) },
    );
    await records.put('weight', 'a', { kg: 91 });

    expect((await fieldsOf(database, 'a')).scale).toEqual(['home', 1]);
    expect(kgOf(await records.latest('weight', 5))).toEqual([91]);
  });

  test('records that an older release could not place are listed after an upgrade', async () => {
    const { database, sql } = await testStore();
    await receive(
      database,
      ...Array.from({ length: 600 }, (_, id) => ({ id: `${id}`, fields: stamped(weightOf(90)) })),
    );
    await receive(
      database,
      { kind: 'protein', id: 'a', fields: {} },
      { id: 'unreadable', fields: {} },
    );
    await database.query('UPDATE records SET day = NULL, is_placed = 0');

    const upgraded = await testStore({ sql });
    expect(await upgraded.records.between('weight', ALL_DAYS)).toHaveLength(600);
    expect(await database.query('SELECT id FROM records WHERE NOT is_placed')).toEqual([
      { id: 'a' },
      { id: 'unreadable' },
    ]);
    expect(await database.query('SELECT * FROM outbox')).toEqual([]);
  });

  test('a migration runs once, and whole or not at all', async () => {
    const { records, database } = await storeWithWeights(1);
    await expect(
      migrate(database, [...MIGRATIONS, ['DELETE FROM records', 'NOT SQL']]),
    ).rejects.toThrow();

    const later = [...MIGRATIONS, ['CREATE TABLE later (id)']];
    await migrate(database, later);
    await migrate(database, later);

    expect(kgOf(await records.latest('weight', 5))).toEqual([81]);
    await expect(migrate(database)).rejects.toThrow('newer release');
  });
});
