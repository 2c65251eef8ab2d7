import type { Exercise } from '#core/catalog/exercise.ts';
import { groupOf } from '#core/catalog/groups.ts';
import { type Constraints, isAllowed } from './constraints.ts';
import { type PlannedMove, plannedMoves } from './plannedMoves.ts';
import { sharedTags, substituteItem, substitutesFor } from './substitutes.ts';
import { timed } from './timeline.ts';
import type { Workout } from './workout.ts';

const MAX_CHOICES = 8;

function moveAt({ items }: Workout, itemIndex: number): PlannedMove | undefined {
  return plannedMoves(items.slice(itemIndex, itemIndex + 1))[0];
}

function preferring(moves: Exercise[], isPreferred: (move: Exercise) => boolean): Exercise[] {
  return moves.some(isPreferred) ? moves.filter(isPreferred) : moves;
}

/** Allowed moves with a matching tag, best match first. */
export function swapChoices(
  workout: Workout,
  itemIndex: number,
  constraints: Constraints,
): Exercise[] {
  const move = moveAt(workout, itemIndex);
  if (!move) return [];

  const level = Math.max(workout.difficulty, move.exercise.level);
  const matching = substitutesFor(move, workout.items, constraints).filter(
    (other) => sharedTags(move.exercise, other) > 0 && other.level <= level + 1,
  );
  const balanced = preferring(matching, (other) => groupOf(other) === groupOf(move.exercise));
  return preferring(balanced, (other) => other.level <= level).slice(0, MAX_CHOICES);
}

/** A move that the constraints rule out leaves the workout as it was. */
export function swapMove(
  workout: Workout,
  itemIndex: number,
  exercise: Exercise,
  constraints: Constraints,
): Workout {
  const move = moveAt(workout, itemIndex);
  if (!move || !isAllowed(exercise, constraints)) return workout;

  const swapped = substituteItem(move, exercise, constraints);
  const items = workout.items.map((item, index) => (index === itemIndex ? swapped : item));
  return timed({ ...workout, items });
}
