import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { NO_SCHEDULE } from '#core/records/kinds/injectionSchedule.ts';
import { DAY_MS, HOUR_MS, instantAt } from '#core/time/day.ts';
import { plannedReminders } from './plannedReminders.ts';

const [MONDAY, FRIDAY, SUNDAY] = [1, 5, 7];

function plan(weekday, time, after, { zone = 'Europe/London', injections = [], ...switches } = {}) {
  const schedule = { ...NO_SCHEDULE, slot: { weekday, time }, ...switches };
  return plannedReminders({ schedule, injections, after: Date.parse(after), zone });
}

const isWeekly = ({ id }) => !id.endsWith('follow-up');
const times = (reminders, count = 2) =>
  reminders.slice(0, count).map(({ at }) => instantAt(at).slice(0, 16));
const loggedAt = (date, time) => [
  { taken: { at: instantAt(Date.parse(`${date}T${time}+01:00`)), date, time } },
];

test('the reminder keeps its wall-clock time when the clocks go back', () => {
  const weekly = plan(MONDAY, '09:00', '2026-10-18T00:00Z').filter(isWeekly);
  expect(times(weekly)).toEqual(['2026-10-19T08:00', '2026-10-26T09:00']);
});

test.each([
  ['skipped', '2026-03-28T00:00Z', ['2026-03-29T01:30', '2026-04-05T00:30']],
  ['repeated', '2026-10-24T00:00Z', ['2026-10-25T00:30', '2026-11-01T01:30']],
])('a time that is %s by a clock change gets one reminder', (_, after, expected) => {
  expect(times(plan(SUNDAY, '01:30', after).filter(isWeekly))).toEqual(expected);
});

test('a late follow-up survives midnight, and names the day that it is about', () => {
  const [followUp] = plan(FRIDAY, '22:30', '2026-06-05T23:30Z');
  expect(followUp).toMatchObject({
    at: Date.parse('2026-06-06T00:30Z'),
    body: 'Nothing is logged for Friday yet.',
  });
});

test('a log in the 72 hours before the follow-up drops it, and the reminder says when that was', () => {
  const reminders = plan(FRIDAY, '09:00', '2026-06-04T12:00Z', {
    injections: loggedAt('2026-06-02', '12:00'),
  });
  expect(times(reminders, 3)).toEqual(['2026-06-05T08:00', '2026-06-12T08:00', '2026-06-12T11:00']);
  expect(reminders[0].body).toBe('You already logged an injection on Tuesday 2 June at 12:00 pm.');
});

test('a log one minute earlier than that leaves the follow-up', () => {
  const reminders = plan(FRIDAY, '09:00', '2026-06-04T12:00Z', {
    injections: loggedAt('2026-06-02', '11:59'),
  });
  expect(reminders[1]).toMatchObject({
    at: Date.parse('2026-06-05T11:00Z'),
    body: 'Nothing is logged for today yet.',
  });
});

test('each switch turns its own reminders off', () => {
  expect(plan(FRIDAY, '09:00', '2026-06-04T12:00Z', { remindersOn: false })).toEqual([]);
  expect(times(plan(FRIDAY, '09:00', '2026-06-04T12:00Z', { followUpOn: false }))).toEqual([
    '2026-06-05T08:00',
    '2026-06-12T08:00',
  ]);
});

test('no reminder tells anyone to inject, or names a dose or a medicine', () => {
  const reminders = plan(FRIDAY, '09:00', '2026-06-04T12:00Z', {
    injections: loggedAt('2026-06-04', '08:00'),
  });
  const words = reminders.map(({ title, body }) => `${title} ${body}`).join(' ');
  expect(words).not.toMatch(/\b(inject|take|due|missed|dose|semaglutide|tirzepatide|glp)\b/i);
});

test('in any zone and season there is one reminder a week, on time, for over 12 weeks', () => {
  // Clock changes fall in the small hours, so half of the times do too.
  const hours = fc.oneof(fc.integer({ min: 0, max: 3 }), fc.integer({ min: 0, max: 23 }));
  const awkwardZones = [
    'Australia/Lord_Howe',
    'America/Santiago',
    'America/Havana',
    'Africa/Cairo',
    'Pacific/Chatham',
    'America/Nuuk',
  ];
  const situations = fc.record({
    zone: fc.oneof(
      fc.constantFrom(...awkwardZones),
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    ),
    weekday: fc.oneof(fc.constant(SUNDAY), fc.integer({ min: 1, max: 7 })),
    time: fc
      .tuple(hours, fc.constantFrom('00', '15', '30'))
      .map(([hour, minute]) => `${String(hour).padStart(2, '0')}:${minute}`),
    after: fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2029-01-01') }),
  });

  const property = fc.property(situations, ({ zone, weekday, time, after }) => {
    const reminders = plan(weekday, time, instantAt(after), { zone });
    const weekly = reminders.filter(isWeekly).map(({ at }) => at);
    const local = (at) => DateTime.fromMillis(at, { zone });
    const isOnTime = (at) => local(at).toFormat('c HH:mm') === `${weekday} ${time}`;
    const followsSkippedHour = (at) => local(at).offset > local(at - 2 * HOUR_MS).offset;
    const weeksApart = weekly
      .slice(1)
      .map((at, index) => Math.round((at - weekly[index]) / DAY_MS));

    expect(reminders.length).toBeLessThanOrEqual(50);
    expect(new Set(reminders.map(({ id }) => id)).size).toBe(reminders.length);
    expect(reminders[0].at).toBeGreaterThan(after);
    expect(weekly[0] - after).toBeLessThanOrEqual(7 * DAY_MS + 2 * HOUR_MS);
    expect(weekly.at(-1) - after).toBeGreaterThan(12 * 7 * DAY_MS);
    expect(new Set(weeksApart)).toEqual(new Set([7]));
    expect(weekly.filter((at) => !isOnTime(at) && !followsSkippedHour(at))).toEqual([]);
    expect(reminders.map(({ at }) => at)).toEqual(
      expect.arrayContaining(weekly.map((at) => at + 3 * HOUR_MS)),
    );
  });
  fc.assert(property, { seed: 7, numRuns: 150 });
});
