import { expect, test } from 'vitest';
import { dayAt } from '#core/time/day.ts';
import { engineZone } from './engineZone.ts';

test('the zone follows the system as the phone travels', () => {
  const journey = ['Asia/Kolkata', 'US/Pacific', 'Asia/Kolkata'];
  const stops = [...journey];
  const zone = engineZone(() => stops.shift());
  expect([zone(), zone(), zone()]).toEqual(journey);
});

test("a name that the engine refuses still gives the phone's own day", () => {
  const lateEvening = new Date(2027, 0, 7, 23, 30).getTime();
  const zone = engineZone(() => 'GMT+08:00');
  expect(() => dayAt(lateEvening, 'GMT+08:00')).toThrow(RangeError);
  expect(dayAt(lateEvening, zone())).toBe('2027-01-07');
});
