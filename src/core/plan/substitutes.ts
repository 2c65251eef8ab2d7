import type { Exercise } from '#core/catalog/exercise.ts';
import { groupOf, isOnFloor, isStrength } from '#core/catalog/groups.ts';
import { amountOf, itemFor, rangeOf, stepAmount } from './amounts.ts';
import { allowedMoves, type Constraints, isAllowed } from './constraints.ts';
import { loadFactor, loadFor } from './loads.ts';
import { mainMoves, type PlannedMove } from './plannedMoves.ts';
import type { PlanItem } from './workout.ts';

const LIKENESS = {
  group: 8,
  pattern: 4,
  bookend: 4,
  mainMuscle: 4,
  size: 2,
  load: 2,
  level: 2,
  tag: 1,
  position: 1,
};

export function sharedTags(one: Exercise, other: Exercise): number {
  return one.tags.filter((tag) => other.tags.includes(tag)).length;
}

function likeness({ item, exercise }: PlannedMove, other: Exercise): number {
  return (
    LIKENESS.group * Number(groupOf(other) === groupOf(exercise)) +
    LIKENESS.pattern * Number(other.pattern === exercise.pattern) +
    LIKENESS.bookend * Number(other.bookend === item.phase) +
    LIKENESS.mainMuscle * Number(isStrength(other) && other.muscles[0] === exercise.muscles[0]) +
    LIKENESS.size * Number(other.accessory === exercise.accessory) +
    LIKENESS.load * Number((other.startKg === null) === (exercise.startKg === null)) +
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

/** An item for the new move, as far through its range as the old one was, at a matching weight. */
export function substituteItem(
  old: PlannedMove,
  exercise: Exercise,
  constraints: Constraints,
): PlanItem {
  const { start, top } = rangeOf(exercise);
  const oldRange = rangeOf(old.exercise);
  const steps = Math.round((amountOf(old.item, old.exercise) - oldRange.start) / oldRange.step);
  const most = exercise.level > old.exercise.level ? start : top;
  const loadKg = loadFor(
    exercise,
    loadFactor(old.exercise, old.item.loadKg),
    constraints.dumbbellsKg,
  );
  return itemFor(
    exercise,
    old.item.phase,
    Math.min(most, stepAmount(exercise, start, steps)),
    loadKg,
  );
}
