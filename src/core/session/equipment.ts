import { EQUIPMENT, type Equipment } from '#core/catalog/exercise.ts';
import { plannedMoves } from '#core/plan/plannedMoves.ts';
import type { Workout } from '#core/plan/workout.ts';

/** What to have at hand before a workout starts. */
export function equipmentFor({ items }: Workout): Equipment[] {
  const needed = plannedMoves(items).flatMap(({ exercise }) => exercise.equipment);
  return EQUIPMENT.filter((item) => needed.includes(item));
}
