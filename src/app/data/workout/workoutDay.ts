import type { Records } from '#app/data/store/records.ts';
import { addDays, type Day, lastDays } from '#core/time/day.ts';
import { type Plan, readCompletedPlans, readPlanInProgress, readPlanOnTable } from './plans.ts';

/** After that, nobody remembers how a workout felt. It can still be rated from its own page. */
const DAYS_TO_ASK_FOR_RATING = 2;

export interface WorkoutDay {
  /** The workout to carry on with, or else the plan to review. */
  next: Plan | null;
  unrated: Plan | null;
  doneToday: Plan[];
}

export async function readWorkoutDay(records: Records, today: Day): Promise<WorkoutDay> {
  // After a flight west, a workout done an hour ago can carry tomorrow's date.
  const recentDays = { ...lastDays(DAYS_TO_ASK_FOR_RATING, today), to: addDays(today, 1) };
  const [inProgress, onTable, recent] = await Promise.all([
    readPlanInProgress(records),
    readPlanOnTable(records, today),
    readCompletedPlans(records, recentDays),
  ]);
  const last = recent.at(-1);
  const isUnrated = last !== undefined && !(await records.get('feedback', last.id));

  return {
    // A workout left over from another day does not stand in the way of today's plan.
    next: inProgress?.date === today ? inProgress : (onTable ?? inProgress),
    unrated: isUnrated ? last : null,
    doneToday: recent.filter(({ completion }) => completion && completion.date >= today),
  };
}
