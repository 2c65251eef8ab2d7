import { describe, expect, test } from 'vitest';
import { dayAt } from '#core/time/day.ts';
import { scriptedSteps } from '#dev/stand-ins/scriptedSteps.ts';
import { healthConnectSteps } from '#native/steps/healthConnectSteps.ts';
import { healthKitSteps } from '#native/steps/healthKitSteps.ts';
import { fakeHealthConnect, fakeHealthKit } from '#test/native/libraries/fakeHealthStores.ts';
import { memorySetting } from '#test/support/memorySetting.ts';

const LONDON = 'Europe/London';
const JUNE = { from: '2026-06-01', to: '2026-06-30' };

function phoneWith(walks: Record<string, number>, { zone = LONDON, agrees = true } = {}) {
  return {
    zone,
    agrees,
    walks: Object.entries(walks).map(([at, steps]) => ({ at: Date.parse(at), steps })),
  };
}

function standIn({ zone, walks, agrees }) {
  const source = scriptedSteps(memorySetting);
  for (const { at, steps } of walks) source.walk(dayAt(at, zone), steps);
  if (!agrees) source.access.set('hidden');
  return source;
}

describe.each([
  ['the stand-in', standIn],
  ['HealthKit', (phone) => healthKitSteps(fakeHealthKit(phone))],
  ['Health Connect', (phone) => healthConnectSteps(fakeHealthConnect(phone))],
])('%s', (_, create) => {
  async function totals(phone, days = JUNE) {
    const source = create(phone);
    await source.requestAccess();
    return source.dailyTotals(days, phone.zone);
  }

  test('sums by local day, and leaves out days with no reading', async () => {
    const phone = phoneWith({
      '2026-06-02T00:10+01:00': 800,
      '2026-06-02T18:00+01:00': 3400,
      '2026-06-04T12:00+01:00': 50,
    });
    expect(await totals(phone)).toEqual([
      { date: '2026-06-02', steps: 4200 },
      { date: '2026-06-04', steps: 50 },
    ]);
  });

  test.each([
    ['Pacific/Auckland', '+12:00'],
    ['America/Los_Angeles', '-07:00'],
  ])('takes in both ends of the range and no more, in %s', async (zone, offset) => {
    const times = ['05-31T23:59', '06-01T00:00', '06-30T23:59', '07-01T00:00'];
    const walks = Object.fromEntries(
      times.map((time, index) => [`2026-${time}${offset}`, index + 1]),
    );
    expect(await totals(phoneWith(walks, { zone }))).toEqual([
      { date: '2026-06-01', steps: 2 },
      { date: '2026-06-30', steps: 3 },
    ]);
  });

  test('counts the last hour of a 25-hour day', async () => {
    const phone = phoneWith({ '2026-10-25T23:30Z': 600 });
    expect(await totals(phone, { from: '2026-10-24', to: '2026-10-25' })).toEqual([
      { date: '2026-10-25', steps: 600 },
    ]);
  });

  test('gives nothing after a refusal', async () => {
    expect(await totals(phoneWith({ '2026-06-02T12:00Z': 800 }, { agrees: false }))).toEqual([]);
  });
});

describe.each([
  ['HealthKit', healthKitSteps, fakeHealthKit],
  ['Health Connect', healthConnectSteps, fakeHealthConnect],
])('%s', (_, adapter, library) => {
  test('does not query before it has asked', async () => {
    const source = adapter(library(phoneWith({ '2026-06-02T12:00Z': 800 })));
    expect(await source.dailyTotals(JUNE, LONDON)).toEqual([]);
  });

  test('is unavailable when the methods of its module are missing', async () => {
    const source = adapter({});
    expect(await source.requestAccess()).toBe('unavailable');
    expect(await source.dailyTotals(JUNE, LONDON)).toEqual([]);
  });
});

test('HealthKit drops the sliver of a day before the range', async () => {
  const sliver = { startDate: new Date('2026-05-31T00:00+01:00'), sumQuantity: { quantity: 40 } };
  const source = healthKitSteps({
    ...fakeHealthKit(phoneWith({})),
    queryStatisticsCollectionForQuantity: async () => [sliver],
  });
  await source.requestAccess();
  expect(await source.dailyTotals(JUNE, LONDON)).toEqual([]);
});

test('Health Connect reports a refusal', async () => {
  const source = healthConnectSteps(fakeHealthConnect(phoneWith({}, { agrees: false })));
  expect(await source.requestAccess()).toBe('denied');
});

test('Health Connect reads in a later launch without asking again', async () => {
  const library = fakeHealthConnect(phoneWith({ '2026-06-02T12:00Z': 800 }));
  await healthConnectSteps(library).requestAccess();
  library.restartApp();
  expect(await healthConnectSteps(library).dailyTotals(JUNE, LONDON)).toHaveLength(1);
});
