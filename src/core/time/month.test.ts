import { expect, test } from 'vitest';
import { monthOf, weeksOf } from './month.ts';

test.each([
  ['2027-01-31', '2027-01-01', '2027-01-31'],
  ['2027-02-10', '2027-02-01', '2027-02-28'],
  ['2028-02-01', '2028-02-01', '2028-02-29'],
  ['2026-12-25', '2026-12-01', '2026-12-31'],
])('the month of %s runs from %s to %s', (day, from, to) => {
  expect(monthOf(day)).toEqual({ from, to });
});

test('a month that starts on a Saturday is padded to whole weeks', () => {
  const weeks = weeksOf(monthOf('2026-08-15'));
  expect(weeks).toHaveLength(6);
  expect(weeks[0]).toEqual([null, null, null, null, null, '2026-08-01', '2026-08-02']);
  expect(weeks[5]).toEqual(['2026-08-31', null, null, null, null, null, null]);
});
