import { expect, test } from 'vitest';
import { addDays, clockTimeAt, dayAt, daysIn, lastDays, weekOf } from './day.ts';
import { formatClockTime, formatDay } from './format.ts';

test.each([
  ['2026-06-01T23:10:00Z', 'Europe/London', '2026-06-02 00:10'],
  ['2026-01-01T23:10:00Z', 'Europe/London', '2026-01-01 23:10'],
  ['2026-01-01T03:00:00Z', 'America/Los_Angeles', '2025-12-31 19:00'],
  ['2026-06-01T18:20:00Z', 'Asia/Kathmandu', '2026-06-02 00:05'],
])('%s in %s is %s', (instant, zone, local) => {
  const epochMs = Date.parse(instant);
  expect(`${dayAt(epochMs, zone)} ${clockTimeAt(epochMs, zone)}`).toBe(local);
});

test('days are counted across leap days, clock changes and years', () => {
  expect(daysIn(lastDays(3, '2028-03-01'))).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  expect(addDays('2026-03-28', 2)).toBe('2026-03-30');
  expect(weekOf('2027-01-03')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
});

test.each([
  ['2027-01-07', 'Today'],
  ['2027-01-06', 'Yesterday'],
  ['2027-01-04', 'Mon 4 Jan'],
  ['2026-12-30', '30 Dec 2026'],
])('%s reads as %s', (day, text) => expect(formatDay(day, '2027-01-07')).toBe(text));

test('the hours after midnight and noon read as twelve', () => {
  expect(['00:20', '12:05'].map(formatClockTime)).toEqual(['12:20 am', '12:05 pm']);
});
