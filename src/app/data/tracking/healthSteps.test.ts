import { expect, test, vi } from 'vitest';
import { momentOf } from '#app/data/moment.ts';
import { saveProfile } from '#app/data/profile.ts';
import { DAY_MS } from '#core/time/day.ts';
import { scriptedSteps } from '#dev/stand-ins/scriptedSteps.ts';
import { randomIds } from '#native/randomIds.ts';
import { memorySetting } from '#test/support/memorySetting.ts';
import { testClock, testStore } from '#test/support/testStore.ts';
import { connectHealthSteps, refreshHealthSteps } from './healthSteps.ts';
import { applyStepGoal, clearManualSteps, readStepTotals, saveManualSteps } from './steps.ts';

async function phoneAt(start) {
  const { clock, records, database } = await testStore({ clock: testClock(start) });
  const steps = scriptedSteps(memorySetting);
  const services = { records, database, ports: { clock, steps, ids: randomIds() } };

  async function setGoal(stepGoal) {
    await saveProfile(records, { stepGoal, createdAt: momentOf(clock).createdAt });
    await applyStepGoal(services, momentOf(clock).date);
  }
  async function june() {
    const totals = await readStepTotals(records, { from: '2026-06-01', to: '2026-06-30' });
    return totals.map(({ date, steps, goal }) => `${date.slice(-2)}: ${steps} of ${goal}`);
  }

  await setGoal(6000);
  return { services, records, clock, steps, setGoal, june };
}

test('nothing is read before asking, and then 30 local days are', async () => {
  const { services, steps, june } = await phoneAt('2026-06-01T23:25:00Z');
  const read = vi.spyOn(steps, 'dailyTotals');
  steps.walk('2026-06-02', 800);

  expect(await refreshHealthSteps(services)).toBe('unasked');
  expect(await connectHealthSteps(services)).toBe('connected');
  expect(read.mock.calls).toEqual([[{ from: '2026-05-04', to: '2026-06-02' }, 'Europe/London']]);
  expect(await june()).toEqual(['02: 800 of 6000']);
});

test.each([
  ['denied', 'denied'],
  ['hidden', 'empty'],
  ['missing', 'unavailable'],
])('access that is %s is remembered as %s', async (access, link) => {
  const { services, steps, june } = await phoneAt('2026-06-02T09:00:00Z');
  steps.walk('2026-06-02', 800);
  steps.access.set(access);

  expect(await connectHealthSteps(services)).toBe(link);
  expect(await refreshHealthSteps(services)).toBe(link);
  expect(await june()).toEqual([]);
});

test('access given or withdrawn in system settings is noticed, and read days are kept', async () => {
  const { services, steps, june } = await phoneAt('2026-06-02T09:00:00Z');
  steps.walk('2026-06-02', 800);
  steps.access.set('denied');
  await connectHealthSteps(services);

  steps.access.set('allowed');
  expect(await refreshHealthSteps(services)).toBe('connected');
  steps.access.set('denied');
  expect(await refreshHealthSteps(services)).toBe('unreadable');
  expect(await june()).toEqual(['02: 800 of 6000']);
});

test('a new goal applies from today, even to earlier days whose steps arrive after it', async () => {
  const { services, clock, steps, setGoal, june } = await phoneAt('2026-06-02T09:00:00Z');
  steps.walk('2026-06-02', 5000);
  await connectHealthSteps(services);

  clock.advance(3 * DAY_MS);
  steps.walk('2026-06-05', 500);
  await refreshHealthSteps(services);
  await setGoal(3000);

  for (const day of ['2026-06-01', '2026-06-02', '2026-06-03']) steps.walk(day, 400);
  await refreshHealthSteps(services);
  await saveManualSteps(services, { date: '2026-06-04', steps: 4000 }, '2026-06-05');

  expect(await june()).toEqual([
    '01: 400 of 6000',
    '02: 5400 of 6000',
    '03: 400 of 6000',
    '04: 4000 of 6000',
    '05: 500 of 3000',
  ]);
});

test("days counted before a flight are not recounted between the new zone's midnights", async () => {
  const { services, clock, steps, june } = await phoneAt('2026-06-03T18:00:00Z');
  for (const day of ['2026-06-01', '2026-06-02', '2026-06-03']) steps.walk(day, 6000);
  await connectHealthSteps(services);

  clock.travelTo('America/Los_Angeles');
  steps.walk('2026-06-01', 900);
  steps.walk('2026-06-02', -900);
  steps.walk('2026-06-03', 250);
  await refreshHealthSteps(services);
  clock.advance(DAY_MS);
  await refreshHealthSteps(services);

  expect(await june()).toEqual(['01: 6000 of 6000', '02: 6000 of 6000', '03: 6250 of 6000']);
});

test('a fraction or a wild count from the health store is stored within the limits', async () => {
  const { services, steps, june } = await phoneAt('2026-06-02T09:00:00Z');
  steps.walk('2026-06-01', 250_000);
  steps.walk('2026-06-02', 812.6);
  await connectHealthSteps(services);
  expect(await june()).toEqual(['01: 100000 of 6000', '02: 813 of 6000']);
});

test('a manual count can be corrected downwards, and removed to show the measured one', async () => {
  const { services, records, steps, june } = await phoneAt('2026-06-02T09:00:00Z');
  const date = '2026-06-02';
  steps.walk(date, 5000);
  await connectHealthSteps(services);

  await saveManualSteps(services, { date, steps: 9000 }, date);
  await saveManualSteps(services, { date, steps: 900 }, date);
  expect(await june()).toEqual(['02: 900 of 6000']);

  await clearManualSteps(records, date);
  expect(await june()).toEqual(['02: 5000 of 6000']);
});
