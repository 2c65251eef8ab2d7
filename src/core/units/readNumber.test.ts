import { expect, test } from 'vitest';
import { meaningsOf, readCount, readNumber } from './readNumber.ts';

test.each([
  ['104.6', 104.6],
  ['104,6', 104.6],
  [' 104 , 6 ', 104.6],
  ['104.', 104],
  [',5', 0.5],
  ['0,500', 0.5],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['12 500', 12500],
  ['12\u202f500', 12500],
  ['12’500', 12500],
  ['１０４．６', 104.6],
  ['١٠٤٫٦', 104.6],
  ['۱۰۴', 104],
])('%j can only mean %d', (text, value) => expect(meaningsOf(text)).toEqual([value]));

test.each(['', '.', 'ten', '-5', '1e2', '0x50', '10 4', '1.2.3', '10,4,6', 'Infinity'])(
  '%j is no number',
  (text) => expect(meaningsOf(text)).toEqual([]),
);

test('the range settles a separator, and the member is asked where it cannot', () => {
  expect(readNumber('104,650', { min: 30, max: 350 }, 'No')).toEqual({ value: 104.65 });
  expect(readNumber('1,250', { min: 0, max: 5000 }, 'No').problem).toContain('1250 or 1.25');
});

test.each([
  ['6000', 6000],
  ['6,000', 6000],
  ['6.000', 6000],
  ['0', 0],
  ['100 000', 100_000],
  ['100001', undefined],
  ['6.5', undefined],
  ['6.00', undefined],
  ['6,0000', undefined],
  ['', undefined],
])('%j as a count of steps is %s', (text, value) => {
  expect(readCount(text, { min: 0, max: 100_000 }, 'No').value).toBe(value);
});
