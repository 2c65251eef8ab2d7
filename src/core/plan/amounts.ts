import type { Exercise } from '#core/catalog/exercise.ts';
import type { Phase, PlanItem } from './workout.ts';

/** Reps or seconds in one set, per side. A move is outgrown at `top`, if there is a way on. */
export interface AmountRange {
  least: number;
  start: number;
  top: number;
  most: number;
  step: number;
}

const REPS: AmountRange = { least: 5, start: 8, top: 12, most: 20, step: 1 };
const LONG_REPS: AmountRange = { least: 4, start: 6, top: 10, most: 15, step: 1 };
const HOLD: AmountRange = { least: 10, start: 20, top: 40, most: 60, step: 5 };
const ONE_SIDED_HOLD: AmountRange = { least: 10, start: 20, top: 35, most: 45, step: 5 };
const FLOW: AmountRange = { least: 20, start: 40, top: 50, most: 75, step: 5 };
const CARDIO: AmountRange = { least: 20, start: 40, top: 60, most: 120, step: 5 };

const LONG_REP_SECONDS = 5;

export function rangeOf({ measure, sides, pattern, durationSec }: Exercise): AmountRange {
  if (measure === 'reps') {
    return sides === 'both' && durationSec <= LONG_REP_SECONDS ? REPS : LONG_REPS;
  }
  if (sides === 'each') return ONE_SIDED_HOLD;
  if (pattern === 'cardio') return CARDIO;
  return pattern === 'mobility' || pattern === 'balance' ? FLOW : HOLD;
}

/** Moves an amount up or down by whole steps, staying in the move's range. */
export function stepAmount(exercise: Exercise, amount: number, steps: number): number {
  const { least, most, step } = rangeOf(exercise);
  return Math.min(most, Math.max(least, amount + steps * step));
}

export function amountOf(item: Pick<PlanItem, 'reps' | 'seconds'>, exercise: Exercise): number {
  return item[exercise.measure] ?? rangeOf(exercise).start;
}

export function itemFor(
  exercise: Exercise,
  phase: Phase,
  amount: number,
  loadKg?: number,
): PlanItem {
  const { id: exerciseId, measure } = exercise;
  const item: PlanItem =
    measure === 'reps'
      ? { exerciseId, phase, reps: amount }
      : { exerciseId, phase, seconds: amount };
  if (loadKg !== undefined) item.loadKg = loadKg;
  return item;
}
