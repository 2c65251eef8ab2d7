import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NO_LIMITS } from '#core/limits/limits.ts';
import { stampChanges } from '#core/records/stampChanges.ts';
import { valuesOf } from '#core/records/stamped.ts';
import { mergeGuestRecord, mergeRecords } from './merge.ts';

const record = (fields, kind = 'weight', id = 'a') => ({ kind, id, fields, deleted: false });
const profile = (fields) => record(fields, 'profile', 'only');
const TOMBSTONE = { ...record({}), deleted: true };

const anyField = fc.tuple(
  fc.constantFrom(null, 1, 2, 'a', [1], { a: 1, b: 2 }, { b: 2, a: 1 }),
  fc.nat(2),
);
const anyRecord = fc.oneof(
  {
    weight: 5,
    arbitrary: fc
      .dictionary(fc.constantFrom('kg', 'date', 'time'), anyField)
      .map((fields) => record({ ...fields })),
  },
  { weight: 1, arbitrary: fc.constant(TOMBSTONE) },
);

test('neither order, grouping nor repetition changes a merge', () => {
  fc.assert(
    fc.property(anyRecord, anyRecord, anyRecord, (a, b, c) => {
      const merged = mergeRecords(a, b);
      expect(merged).toEqual(mergeRecords(b, a));
      expect(mergeRecords(merged, c)).toEqual(mergeRecords(a, mergeRecords(b, c)));
      expect(mergeRecords(merged, b)).toBe(merged);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a later edit wins even when its clock is years behind', () => {
  const first = record(stampChanges('weight', {}, { kg: 90 }, Date.parse('2030-01-01')));
  const second = record(stampChanges('weight', first.fields, { kg: 89 }, Date.parse('2020-01-01')));
  expect(valuesOf(mergeRecords(first, second).fields)).toEqual({ kg: 89 });
});

test('a completed plan stays completed, though another phone discards it later', () => {
  const completed = record(stampChanges('plan', {}, { status: 'completed' }, 1), 'plan');
  const discarded = record(stampChanges('plan', {}, { status: 'discarded' }, 2), 'plan');

  expect(valuesOf(mergeRecords(completed, discarded).fields)).toEqual({ status: 'completed' });
  expect(stampChanges('plan', completed.fields, { status: 'approved' }, 3)).toBeNull();
});

const KNEES = { ...NO_LIMITS, protect: ['knee'] };

test.each([
  ['an answer stands', 8000, 6000, 8000],
  ['a switch that is off stands', false, true, false],
  ['limits stand', KNEES, { ...NO_LIMITS, lowImpact: true }, KNEES],
  ['null is filled', null, 80, 80],
  ['empty text is filled', '', 'bad knee', 'bad knee'],
  ['no limits are filled', NO_LIMITS, KNEES, KNEES],
])("when a guest joins, in the account's profile %s", (_, accounts, guests, result) => {
  const own = profile({ field: [accounts, 5] });
  for (const stamp of [1, 9]) {
    const joined = mergeGuestRecord(own, profile({ field: [guests, stamp] }));
    expect(valuesOf(mergeRecords(own, joined).fields)).toEqual({ field: result });
  }
});
