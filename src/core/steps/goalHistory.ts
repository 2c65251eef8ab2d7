import type { Day } from '#core/time/day.ts';

const MAX_CHANGES = 100;

export interface GoalChange {
  from: Day;
  goal: number;
}

/** Notes the goal in force today. Gives the same list back when that is no change. */
export function withGoal(history: GoalChange[], today: Day, goal: number): GoalChange[] {
  if (history.at(-1)?.goal === goal) return history;
  // The first goal stays even if it is changed that same day: earlier days are measured by it.
  const kept = history.filter(({ from }, index) => index === 0 || from < today);
  return [...kept, { from: today, goal }].slice(-MAX_CHANGES);
}

/** Undefined for a day before the history began. */
export function goalOn(history: readonly GoalChange[], day: Day): number | undefined {
  return history.findLast(({ from }) => from <= day)?.goal;
}
