import type { Exercise } from '#core/catalog/exercise.ts';
import { groupOf, isOnFloor, isStrength } from '#core/catalog/groups.ts';
import { itemFor, rangeOf } from './amounts.ts';
import { allowedMoves, type Constraints, isAllowed } from './constraints.ts';
import { loadFactor, loadFor } from './loads.ts';
import { mainMoves, type PlannedMove } from './plannedMoves.ts';
import { setSeconds } from './timeline.ts';
import type { PlanItem } from './workout.ts';

const LIKENESS = { group: 8, pattern: 4, bookend: 4, size: 2, level: 2, tag: 1, position: 1 };

export function sharedTags(one: Exercise, other: Exercise): number {
  return one.tags.filter((tag) => other.tags.includes(tag)).length;
}

function likeness({ item, exercise }: PlannedMove, other: Exercise): number {
  return (
    LIKENESS.group * Number(groupOf(other) === groupOf(exercise)) +
    LIKENESS.pattern * Number(other.pattern === exercise.pattern) +
    LIKENESS.bookend * Number(other.bookend === item.phase) +
    LIKENESS.size * Number(other.accessory === exercise.accessory) +
    LIKENESS.position * Number(other.position === exercise.position) +
    LIKENESS.tag * sharedTags(exercise, other) -
    LIKENESS.level * Math.abs(other.level - exercise.level)
  );
}

/**
 * Every allowed move that could take this one's place, most alike first. None adds a trip to the
 * floor, and none turns gentle movement into strength work.
 */
export function substitutesFor(
  move: PlannedMove,
  items: readonly PlanItem[],
  constraints: Constraints,
): Exercise[] {
  const isMain = move.item.phase === 'main';
  const staysOnFloor =
    isMain &&
    isOnFloor(move.exercise) &&
    mainMoves(items).some(
      ({ exercise }) => isOnFloor(exercise) && isAllowed(exercise, constraints),
    );

  return allowedMoves(constraints)
    .filter((other) => isOnFloor(other) === staysOnFloor)
    .filter((other) => isStrength(move.exercise) || !isStrength(other))
    .filter((other) => other.lowImpact && (isMain || other.level === 1))
    .filter((other) => !items.some(({ exerciseId }) => exerciseId === other.id))
    .map((other) => ({ other, score: likeness(move, other) }))
    .sort((a, b) => b.score - a.score)
    .map(({ other }) => other);
}

/** An item for the new move that takes no longer than the old one, where its range allows. */
export function substituteItem(
  old: PlannedMove,
  exercise: Exercise,
  constraints: Constraints,
): PlanItem {
  const { least, start, top, most, step } = rangeOf(exercise);
  const factor = loadFactor(old.exercise, old.item.loadKg);
  const loadKg = loadFor(exercise, factor, constraints.dumbbellsKg);
  const itemWith = (amount: number) => itemFor(exercise, old.item.phase, amount, loadKg);

  const fullAmount = isStrength(exercise) ? top : most;
  let amount = exercise.level > old.exercise.level ? start : fullAmount;
  while (amount > least && setSeconds({ item: itemWith(amount), exercise }) > setSeconds(old)) {
    amount -= step;
  }
  return itemWith(amount);
}
