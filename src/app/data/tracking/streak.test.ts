import fc from 'fast-check';
import { expect, test } from 'vitest';
import { momentOf } from '#app/data/moment.ts';
import { DEFAULT_PREFERENCES } from '#core/plan/preferences.ts';
import { starterWorkout } from '#core/plan/starter.ts';
import { addDays, DAY_MS, HOUR_MS } from '#core/time/day.ts';
import { testClock, testStore } from '#test/support/testStore.ts';
import { readStreak } from './streak.ts';

const TODAY = '2026-03-30';
const createdAt = '2026-03-30T08:00:00.000Z';
const workout = starterWorkout(DEFAULT_PREFERENCES);

function plan(date, status) {
  const completion =
    status === 'completed' ? { date, completedAt: createdAt, secondsDone: 0, moves: [] } : null;
  return {
    kind: 'plan',
    id: date,
    values: {
      source: 'chat',
      status,
      workout,
      wishes: {},
      reason: '',
      date,
      createdAt,
      completion,
    },
  };
}

function steps(date, count, source = 'health', goal = 6000) {
  return { kind: 'stepDay', id: `${date}-${source}`, values: { date, steps: count, source, goal } };
}

const COUNTING = {
  workout: (date) => [plan(date, 'completed')],
  walk: (date) => [steps(date, 6000)],
  walkToAnOlderGoal: (date) => [steps(date, 3000, 'health', 3000)],
  correctedUpwards: (date) => [steps(date, 10), steps(date, 7000, 'manual')],
};
const NOT_COUNTING = {
  nothing: () => [],
  shortWalk: (date) => [steps(date, 5999)],
  stoppedEarly: (date) => [plan(date, 'abandoned')],
  water: (date) => [{ kind: 'waterGlass', id: date, values: { date, createdAt } }],
  correctedDownwards: (date) => [steps(date, 9000), steps(date, 10, 'manual')],
};

test('the streak is the unbroken run that ends today or yesterday', async () => {
  const counting = fc.constantFrom(...Object.values(COUNTING));
  const quiet = fc.constantFrom(...Object.values(NOT_COUNTING));
  const any = fc.oneof(counting, quiet);
  const run = fc.array(counting, { maxLength: 60, size: 'max' });

  await fc.assert(
    fc.asyncProperty(
      any,
      run,
      quiet,
      fc.array(any),
      async (today, untilYesterday, gap, earlier) => {
        const { records } = await testStore();
        const days = [today, ...untilYesterday, gap, ...earlier];
        await records.apply(days.flatMap((log, daysAgo) => log(addDays(TODAY, -daysAgo))));

        const todayCounts = Object.values(COUNTING).includes(today);
        expect(await readStreak(records, TODAY)).toBe(untilYesterday.length + Number(todayCounts));
      },
    ),
    { seed: 1, numRuns: 120 },
  );
});

test('a flight from London to Los Angeles keeps the streak', async () => {
  const clock = testClock('2026-05-30T23:30:00Z', 'Europe/London');
  const { records } = await testStore({ clock });
  for (let night = 0; night < 3; night += 1) {
    clock.advance(DAY_MS);
    await records.apply([plan(momentOf(clock).date, 'completed')]);
  }

  clock.travelTo('America/Los_Angeles');
  expect(momentOf(clock).date).toBe('2026-06-02');
  expect(await readStreak(records, '2026-06-02')).toBe(3);

  clock.advance(20 * HOUR_MS);
  expect(momentOf(clock).date).toBe('2026-06-03');
  expect(await readStreak(records, '2026-06-03')).toBe(3);
});
