import type { Records } from '#app/data/store/records.ts';
import { isGoalMet } from '#core/steps/stepTotals.ts';
import { streakOf } from '#core/streak/streak.ts';
import { addDays, type Day, type DayRange, daysBetween } from '#core/time/day.ts';
import { readStepTotals } from './steps.ts';

const FIRST_PAGE_DAYS = 7;

export async function readActiveDays(records: Records, range: DayRange): Promise<Set<Day>> {
  const [workoutDays, stepDays] = await Promise.all([
    records.days('plan', range, { facet: 'completed' }),
    readStepTotals(records, range),
  ]);
  const walkedDays = stepDays.filter(isGoalMet);
  return new Set([...workoutDays, ...walkedDays.map(({ date }) => date)]);
}

/** Pages back, twice as far each time, and stops at the streak's first gap. */
export async function readStreak(records: Records, today: Day): Promise<number> {
  const activeDays = new Set<Day>();
  let page = { from: addDays(today, -FIRST_PAGE_DAYS), to: addDays(today, 1) };

  for (;;) {
    for (const day of await readActiveDays(records, page)) activeDays.add(day);
    const streak = streakOf(activeDays, today);
    const daysRead = daysBetween(page.from, today);
    if (streak < daysRead) return streak;
    page = { from: addDays(page.from, -daysRead), to: addDays(page.from, -1) };
  }
}
