import { findExercise } from '#core/catalog/catalog.ts';
import type { Exercise } from '#core/catalog/exercise.ts';
import type { PlanItem } from './workout.ts';

/** A plan's item beside its catalog entry. */
export interface PlannedMove<Item extends PlanItem = PlanItem> {
  item: Item;
  exercise: Exercise;
}

/** Leaves out the items that the catalog does not know. */
export function plannedMoves<Item extends PlanItem>(items: readonly Item[]): PlannedMove<Item>[] {
  const moves: PlannedMove<Item>[] = [];
  for (const item of items) {
    const exercise = findExercise(item.exerciseId);
    if (exercise) moves.push({ item, exercise });
  }
  return moves;
}

export function mainMoves<Item extends PlanItem>(items: readonly Item[]): PlannedMove<Item>[] {
  return plannedMoves(items.filter(({ phase }) => phase === 'main'));
}
