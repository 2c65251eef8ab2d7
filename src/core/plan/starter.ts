import { type Exercise, isGear } from '#core/catalog/exercise.ts';
import { groupOf, isStrength, STRENGTH_GROUPS } from '#core/catalog/groups.ts';
import { startingStage } from '#core/training/stage.ts';
import { itemFor, rangeOf } from './amounts.ts';
import { allowedMoves, constraintsFor } from './constraints.ts';
import { loadFor } from './loads.ts';
import type { Preferences } from './preferences.ts';
import { validateWorkout } from './validate.ts';
import { MIN_ITEMS, type Phase, type PlanItem, type Workout } from './workout.ts';

const ROUNDS = 2;
const REST_SECONDS = 20;

type Slot = [phase: Phase, suits: (exercise: Exercise) => boolean];

const SLOTS: readonly Slot[] = [
  ['warmup', ({ bookend, pattern }) => bookend === 'warmup' && pattern === 'cardio'],
  ['warmup', ({ bookend, pattern }) => bookend === 'warmup' && pattern === 'mobility'],
  ...STRENGTH_GROUPS.map((group): Slot => ['main', (exercise) => groupOf(exercise) === group]),
  ['cooldown', ({ tags }) => tags.includes('breathing')],
];

/** Gentle moves with no gear. If nearly all are hidden, the next easiest make up a workout. */
function starterMoves(preferences: Preferences): Exercise[] {
  const allowed = allowedMoves(
    constraintsFor(preferences, { position: 'no_floor', lowImpact: true }),
  )
    .filter(({ level }) => level < 3)
    .sort((a, b) => a.level - b.level || Number(a.accessory) - Number(b.accessory));
  const gentle = allowed.filter(({ level, equipment }) => level === 1 && !equipment.some(isGear));

  return [...new Set([...gentle, ...allowed])].slice(0, Math.max(MIN_ITEMS, gentle.length));
}

/**
 * Ten gentle minutes with only a chair and a wall, for a first plan with no connection. Null when
 * the limits leave fewer than three moves for it.
 */
export function starterWorkout(preferences: Preferences): Workout | null {
  const { dumbbellsKg } = constraintsFor(preferences, {});
  let unused = starterMoves(preferences);
  const items: PlanItem[] = [];

  for (const [phase, suits] of SLOTS) {
    const exercise =
      unused.find(suits) ?? unused.find((other) => phase === 'main' || !isStrength(other));
    if (!exercise) continue;
    items.push(
      itemFor(exercise, phase, rangeOf(exercise).start, loadFor(exercise, 1, dumbbellsKg)),
    );
    unused = unused.filter((other) => other !== exercise);
  }

  return validateWorkout({
    rounds: ROUNDS,
    difficulty: 1,
    restSeconds: REST_SECONDS,
    items,
    stage: startingStage(preferences),
  });
}
