import { z } from 'zod';
import { readProfile } from '#app/data/profile.ts';
import { defineSlot } from '#app/data/store/deviceState.ts';
import type { Store } from '#app/data/store/openStore.ts';
import type { Records } from '#app/data/store/records.ts';
import { isOnboarded } from '#core/records/kinds/profile.ts';
import { stepGoalSchema } from '#core/records/kinds/stepDay.ts';
import { goalOn, withGoal } from '#core/steps/goalHistory.ts';
import { type StepTotal, stepTotals } from '#core/steps/stepTotals.ts';
import { type Day, type DayRange, daySchema, oneDay } from '#core/time/day.ts';

/** Gives the right goal to a past day whose steps arrive late. */
const goalHistorySlot = defineSlot(
  'stepGoals',
  z.array(z.object({ from: daySchema, goal: stepGoalSchema })),
  [],
);

export async function readStepTotals(records: Records, days: DayRange): Promise<StepTotal[]> {
  return stepTotals(await records.between('stepDay', days));
}

/** Makes the profile's goal the one for today, and leaves every earlier day as it was. */
export async function applyStepGoal({ records, database }: Store, today: Day): Promise<void> {
  const profile = await readProfile(records);
  if (!isOnboarded(profile)) return;
  const { stepGoal } = profile;

  const history = await goalHistorySlot.read(database);
  const updated = withGoal(history, today, stepGoal);
  if (updated !== history) await goalHistorySlot.write(database, updated);

  await records.transaction(async (inside) => {
    const readings = await inside.between('stepDay', oneDay(today));
    for (const { id, goal } of readings) {
      if (goal !== stepGoal) await inside.put('stepDay', id, { goal: stepGoal });
    }
  });
}

/** Gives the goal that applied on any of `days`. */
export async function readStepGoals(
  { records, database }: Store,
  days: DayRange,
  today: Day,
): Promise<(day: Day) => number> {
  const [{ stepGoal }, history, totals, [earlier]] = await Promise.all([
    readProfile(records),
    goalHistorySlot.read(database),
    readStepTotals(records, days),
    records.asOf('stepDay', [days.from]),
  ]);
  const oldestKnown = earlier?.goal ?? history[0]?.goal ?? stepGoal;

  return (day) => {
    if (day >= today) return stepGoal;
    const nearest = totals.findLast(({ date }) => date <= day);
    if (nearest?.date === day) return nearest.goal;
    return goalOn(history, day) ?? nearest?.goal ?? oldestKnown;
  };
}

/** The day's measured count, if it has one, stands again. */
export function clearManualSteps(records: Records, date: Day): Promise<void> {
  return records.transaction(async (inside) => {
    for (const { id, source } of await inside.between('stepDay', oneDay(date))) {
      if (source === 'manual') await inside.remove('stepDay', id);
    }
  });
}

export async function saveManualSteps(
  store: Store,
  { date, steps }: Pick<StepTotal, 'date' | 'steps'>,
  today: Day,
): Promise<void> {
  const goalOf = await readStepGoals(store, oneDay(date), today);
  await store.records.transaction(async (inside) => {
    await clearManualSteps(inside, date);
    await inside.add('stepDay', { date, steps, source: 'manual', goal: goalOf(date) });
  });
}
