import fc from 'fast-check';
import { expect, test } from 'vitest';
import { zoneClock } from '#core/import/csv/zoneClock.ts';
import { clockTimeAt, dayAt, MINUTE_MS } from '#core/time/day.ts';
import { epochAt } from '#core/time/epochAt.ts';
import { entriesIn, readCsv } from './support.ts';

const fileOf = (dates: string[]) =>
  ['Date\tWeight (kg)', ...dates.map((date) => `${date}\t95`)].join('\n');

async function momentsIn(dates: string[], answers = {}, zone?: string) {
  return (await entriesIn(fileOf(dates), answers, zone)).map((entry) => entry.replace(/ 95$/, ''));
}

test.each([
  '2026-06-21',
  '2026/6/21',
  '2026. 6. 21.',
  '20260621',
  '21/06/2026',
  '6/21/2026',
  '6/21/26',
  '21.06.26',
  '21-Jun-26',
  '21JUN2026',
  'June 21st, 2026',
  'Sunday, 21st of June 2026',
  "Sun 21 Jun '26",
  '2026-Jun-21',
  '21. Juni 2026',
  'dimanche 21 juin 2026',
  '21 de junio de 2026',
  '2026年6月21日',
  '46194',
  '2026-06-21 00:00:00',
  '="2026-06-21"',
  "'2026-06-21",
])('%s is 21 June 2026', async (date) => {
  expect(await momentsIn([date])).toEqual(['2026-06-21']);
});

test.each([
  '2026-06-21 19:05',
  '2026-06-21T19:05:59.999',
  '2026-06-21T18:05:00Z',
  '2026-06-21T20:05:00+02:00',
  '2026-06-21 11:05:00 -0700',
  '2026-06-22 03:35:00+09:30',
  '2026-06-21 18:05:00+00',
  '2026-06-21 18:05:00 UTC',
  '20260621T180500Z',
  '20260621190500',
  '6/21/2026 7:05:00 PM',
  '6/21/26, 7:05\u202fpm',
  'Jun 21, 2026 at 7:05 p.m.',
  '7:05 PM 21/06/2026',
  '19:05 - 21/06/2026',
  '21.06.2026 19.05',
  '21.6.2026 19.05.30',
  '21.06.2026, 19:05 Uhr',
  '21/06/2026 19h05',
  '2026/06/21 下午7:05',
  'Sun, 21 Jun 2026 18:05:00 GMT',
  'Sun Jun 21 2026 14:05:00 GMT-0400 (Eastern Daylight Time)',
  'Sun Jun 21 19:05:00 BST 2026',
  '1782065100',
  '1782065100000',
  '46194.79513889',
  '46194,7951',
])('%s is 19:05 that day in London', async (date) => {
  expect(await momentsIn([date])).toEqual(['2026-06-21 19:05']);
});

test.each([
  ['12:05 AM', '00:05'],
  ['12:05 PM', '12:05'],
  ['7pm', '19:00'],
  ['7.30', '07:30'],
  ['0730', '07:30'],
  ['0.3125', '07:30'],
  ['1899-12-30 07:30:00', '07:30'],
  ['00:00', '00:00'],
])('%s in a column of its own is %s', async (cell, time) => {
  const entries = await entriesIn(`Date,Time,kg\n2026-06-21,${cell},95`);
  expect(entries).toEqual([`2026-06-21 ${time} 95`]);
});

test.each([
  ['a day above twelve', ['02/06/2026', '15/06/2026'], '2026-06-02'],
  ['the same, month first', ['02/06/2026', '02/15/2026'], '2026-02-06'],
  ['dots', ['02.06.2026'], '2026-06-02'],
  ['the other order being in the future', ['06/02/2026', '06/09/2026'], '2026-06-02'],
  ['a day that equals its month', ['06/06/2026'], '2026-06-06'],
  ['a short year that comes first', ['26-06-02', '26-06-03'], '2026-06-02'],
])('the order of day and month is settled by %s', async (_, dates, first) => {
  expect((await momentsIn(dates))[0]).toBe(first);
});

test('a heading can give the order', async () => {
  expect(await entriesIn('Date (MM/DD/YYYY),kg\n02/06/2026,95')).toEqual(['2026-02-06 95']);
  expect(await entriesIn('Date (dd/mm/yy),kg\n02/06/26,95')).toEqual(['2026-06-02 95']);
});

test('an order that nothing settles is asked for', async () => {
  const dates = ['02/06/2026', '03/06/2026'];
  const { history, questions } = await readCsv(fileOf(dates));
  expect(history).toBeNull();
  expect(questions[0].options.map(({ label }) => label)).toEqual([
    'Day first: 2 Jun 2026',
    'Month first: 6 Feb 2026',
  ]);
  expect(await momentsIn(dates, { dateOrder: 'mdy' })).toEqual(['2026-02-06', '2026-03-06']);
});

test('a column with both orders asks about the dates that could be either', async () => {
  const dates = ['15/06/2026', '06/16/2026', '02/06/2026'];
  expect((await readCsv(fileOf(dates))).history).toBeNull();
  expect(await momentsIn(dates, { dateOrder: 'dmy' })).toEqual([
    '2026-06-15',
    '2026-06-16',
    '2026-06-02',
  ]);
});

test('dates written as midnight in UTC stay on their day further west', async () => {
  const dates = ['2026-06-01T00:00:00Z', '2026-06-02T00:00:00Z'];
  expect(await momentsIn(dates, {}, 'America/Chicago')).toEqual(['2026-06-01', '2026-06-02']);
});

test('the cached clock agrees with the exact one around clock changes', () => {
  const change = fc.constantFrom(
    ['Europe/London', '2026-03-29T01:00Z'],
    ['Europe/London', '2025-10-26T01:00Z'],
    ['America/Los_Angeles', '2025-11-02T09:00Z'],
    ['Australia/Lord_Howe', '2026-04-04T15:00Z'],
  );
  const minutes = fc.oneof(
    fc.integer({ min: -150, max: 150 }),
    fc.integer({ min: -2e4, max: 2e4 }),
  );
  fc.assert(
    fc.property(change, minutes, ([zone, at], offset) => {
      const ms = Date.parse(at) + offset * MINUTE_MS;
      const [date, time] = [dayAt(ms, zone), clockTimeAt(ms, zone)];
      expect(zoneClock(zone).wallClockAt(ms)).toEqual({ date, time });
      expect(zoneClock(zone).epochAt(date, time)).toBe(epochAt(date, time, zone));
    }),
    { seed: 5, numRuns: 300 },
  );
});
