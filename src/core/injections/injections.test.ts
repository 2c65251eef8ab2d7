import { describe, expect, test } from 'vitest';
import { possibleDuplicate } from './nearby.ts';
import { injectionStatus } from './status.ts';
import { problemWithTaken, takenFrom } from './taken.ts';

const zone = 'Europe/London';
const fridayNoon = { now: Date.parse('2026-06-05T11:00Z'), zone };
const takenAt = (date, time) => takenFrom({ date, time }, null, fridayNoon);
const logged = (date, time) => ({ taken: takenAt(date, time) });

test.each([
  ['2026-06-01', '23:59', true],
  ['2026-05-29', '09:00', true],
  ['2026-05-29', '08:59', false],
  ['2026-06-04', '09:00', true],
  ['2026-06-04', '09:01', false],
])('beside 1 June at 09:00, is %s at %s a possible duplicate? %s', (date, time, isDuplicate) => {
  const found = possibleDuplicate(takenAt(date, time), [logged('2026-06-01', '09:00')]);
  expect(found !== undefined).toBe(isDuplicate);
});

test.each([
  ['2026-06-05', logged('2026-05-29', '19:00'), { name: 'scheduledToday', time: '19:00' }],
  ['2026-06-05', logged('2026-06-04', '19:00'), { name: 'loggedEarly' }],
  ['2026-06-05', logged('2026-06-05', '08:00'), { name: 'loggedToday' }],
  ['2026-06-06', null, { name: 'upcoming', day: '2026-06-12', time: '19:00' }],
])('the status of a Friday schedule on %s (%#)', (today, last, status) => {
  expect(injectionStatus({ slot: { weekday: 5, time: '19:00' }, last, today, zone })).toEqual(
    status,
  );
});

describe('the time of an entry', () => {
  const untouched = { date: null, time: null };

  test('is the present until the member sets it', () => {
    expect(takenFrom(untouched, null, fridayNoon)).toEqual({
      at: '2026-06-05T11:00:00.000Z',
      date: '2026-06-05',
      time: '12:00',
    });
  });

  test('is not rewritten or refused when the entry is edited in another zone', () => {
    const stored = takenAt('2026-06-05', '00:30');
    const losAngeles = { now: Date.parse('2026-06-05T03:00Z'), zone: 'America/Los_Angeles' };
    const taken = takenFrom(untouched, stored, losAngeles);
    expect(taken).toEqual(stored);
    expect(problemWithTaken(taken, stored, losAngeles)).toBeUndefined();
  });

  test.each([
    ['2026-06-05', '12:00', undefined],
    ['2026-06-05', '12:01', 'Choose a time that has already passed.'],
    ['2026-06-06', '09:00', 'Choose today or an earlier date.'],
    ['0026-06-01', '09:00', 'Check the year of this date.'],
    ['20260-06-01', '09:00', 'Check the year of this date.'],
  ])('%s at %s gives %s', (date, time, problem) => {
    expect(problemWithTaken(takenAt(date, time), null, fridayNoon)).toBe(problem);
  });
});
