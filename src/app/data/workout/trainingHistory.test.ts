import { expect, test } from 'vitest';
import type { Change } from '#app/data/store/applyChanges.ts';
import { starterWorkout } from '#core/plan/starter.ts';
import { addDays } from '#core/time/day.ts';
import { NO_HISTORY, trainingHistorySchema } from '#core/training/history.ts';
import { member, MONDAY, storedAsCompleted } from '#test/simulation/requests.ts';
import { testStore } from '#test/support/testStore.ts';
import { readTrainingHistory } from './trainingHistory.ts';

const STARTER = starterWorkout(member());

test('a new member has no history', async () => {
  const { records } = await testStore();
  expect(await readTrainingHistory(records, MONDAY)).toEqual(NO_HISTORY);
});

test('a year away keeps the level and the reps', async () => {
  const { records } = await testStore();
  await records.apply(
    ['2024-11-04', '2024-11-06', '2024-11-08'].flatMap((date) =>
      storedAsCompleted(STARTER, date, 'easy'),
    ),
  );

  const history = await readTrainingHistory(records, MONDAY);
  expect(history).toMatchObject({
    workouts: [],
    lastWorkoutOn: '2024-11-08',
    stage: { difficulty: 2 },
  });
  expect(history.moves).toHaveLength(4);
});

test('months of daily records, some dated ahead by a flight west, fit the contract', async () => {
  const { records } = await testStore();
  const days = Array.from({ length: 100 }, (_, index) => addDays(MONDAY, 1 - index));
  await records.apply(
    days.flatMap((date): Change[] => [
      ...storedAsCompleted(STARTER, date),
      { kind: 'checkIn', id: date, values: { date, energy: 3, minutesAvailable: 10 } },
      {
        kind: 'stepDay',
        id: `phone ${date}`,
        values: { date, steps: 300, source: 'health', goal: 6000 },
      },
      {
        kind: 'stepDay',
        id: `watch ${date}`,
        values: { date, steps: 7200, source: 'health', goal: 6000 },
      },
    ]),
  );

  const history = trainingHistorySchema.parse(await readTrainingHistory(records, MONDAY));
  expect(history.checkIns.at(-1)?.date).toBe(MONDAY);
  expect(history.steps.map(({ steps }) => steps)).toEqual(Array(7).fill(7200));
});
