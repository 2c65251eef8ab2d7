import { amountOf, itemFor } from './amounts.ts';
import { type PlannedMove, plannedMoves } from './plannedMoves.ts';
import { timed, type UntimedWorkout } from './timeline.ts';
import { MIN_ITEMS, type PlanItem, type Workout } from './workout.ts';

function withOneAmount({ item, exercise }: PlannedMove): PlanItem {
  const hasOne = (item.reps === undefined) !== (item.seconds === undefined);
  return hasOne ? item : itemFor(exercise, item.phase, amountOf(item, exercise), item.loadKg);
}

/** Drops the moves that the catalog does not know. Null when too few remain to make a workout. */
export function validateWorkout(workout: UntimedWorkout): Workout | null {
  const items = plannedMoves(workout.items).map(withOneAmount);
  return items.length < MIN_ITEMS ? null : timed({ ...workout, items });
}
