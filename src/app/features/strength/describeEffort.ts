import { describeSet } from '#app/ui/workout/describe.ts';
import type { Exercise } from '#core/catalog/exercise.ts';
import { itemFor } from '#core/plan/amounts.ts';
import type { Effort } from '#core/training/strengthTrends.ts';
import type { WeightUnit } from '#core/units/units.ts';

/** "8 reps · 4 kg" */
export function describeEffort(
  exercise: Exercise,
  { amount, loadKg }: Effort,
  weightUnit: WeightUnit,
): string {
  return describeSet({ exercise, item: itemFor(exercise, 'main', amount, loadKg) }, weightUnit);
}
