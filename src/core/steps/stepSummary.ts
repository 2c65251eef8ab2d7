import { sumOf } from '#core/lists.ts';
import type { Day } from '#core/time/day.ts';
import { isGoalMet, type StepTotal } from './stepTotals.ts';

export interface StepSummary {
  average: number;
  daysMet: number;
}

/**
 * Needs at least one total. The average leaves out days with no reading, which are unknown rather
 * than zero, and leaves out today while it is unfinished, unless there is nothing else.
 */
export function stepSummary(totals: readonly StepTotal[], today: Day): StepSummary {
  const finished = totals.filter(({ date }) => date !== today);
  const counted = finished.length > 0 ? finished : totals;
  const sum = sumOf(counted, ({ steps }) => steps);
  return { average: Math.round(sum / counted.length), daysMet: totals.filter(isGoalMet).length };
}
