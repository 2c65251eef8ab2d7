import type { Exercise } from '#core/catalog/exercise.ts';
import { groupOf, isStrength, STRENGTH_GROUPS } from '#core/catalog/groups.ts';
import { startingStage } from '#core/training/stage.ts';
import { itemFor, rangeOf } from './amounts.ts';
import { allowedMoves, constraintsFor } from './constraints.ts';
import type { Preferences } from './preferences.ts';
import { timed } from './timeline.ts';
import type { Phase, PlanItem, Workout } from './workout.ts';

const ROUNDS = 2;
const REST_SECONDS = 20;

type Slot = [phase: Phase, suits: (exercise: Exercise) => boolean];

const SLOTS: readonly Slot[] = [
  ['warmup', ({ bookend, pattern }) => bookend === 'warmup' && pattern === 'cardio'],
  ['warmup', ({ bookend, pattern }) => bookend === 'warmup' && pattern === 'mobility'],
  ...STRENGTH_GROUPS.map((group): Slot => ['main', (exercise) => groupOf(exercise) === group]),
  ['cooldown', ({ tags }) => tags.includes('breathing')],
];

/** Ten gentle minutes with only a chair and a wall, for a first plan with no connection. */
export function starterWorkout(preferences: Preferences): Workout {
  const constraints = constraintsFor(preferences, { position: 'no_floor', equipment: [] });
  let unused = allowedMoves(constraints)
    .filter(({ level }) => level === 1)
    .sort((a, b) => Number(a.accessory) - Number(b.accessory));
  const items: PlanItem[] = [];

  for (const [phase, suits] of SLOTS) {
    const exercise =
      unused.find(suits) ?? unused.find((other) => phase === 'main' || !isStrength(other));
    if (!exercise) continue;
    items.push(itemFor(exercise, phase, rangeOf(exercise).start));
    unused = unused.filter((other) => other !== exercise);
  }

  return timed({
    rounds: ROUNDS,
    difficulty: 1,
    restSeconds: REST_SECONDS,
    items,
    stage: startingStage(preferences),
  });
}
