import type { Value } from '#core/records/kinds.ts';
import type { Day } from '#core/time/day.ts';

/** A day's count, with the goal that applied on that day. */
export type StepTotal = Value<'stepDay'>;

function outranks(reading: StepTotal, other: StepTotal): boolean {
  if (reading.source !== other.source) return reading.source === 'manual';
  if (reading.steps !== other.steps) return reading.steps > other.steps;
  // Every phone must pick the same reading, in whichever order it holds them.
  return reading.goal < other.goal;
}

/**
 * One total for each day that has a reading, oldest first: the manual count if there is one, and
 * otherwise the largest. Two phones in one pocket count the same walk, so nothing is ever added.
 */
export function stepTotals(readings: readonly StepTotal[]): StepTotal[] {
  const totals = new Map<Day, StepTotal>();
  for (const { date, steps, goal, source } of readings) {
    const reading = { date, steps, goal, source };
    const best = totals.get(date);
    if (!best || outranks(reading, best)) totals.set(date, reading);
  }
  return [...totals.values()].sort((one, other) => (one.date < other.date ? -1 : 1));
}

export function isGoalMet({ steps, goal }: Pick<StepTotal, 'steps' | 'goal'>): boolean {
  return steps >= goal;
}
