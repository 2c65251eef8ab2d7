import { findExercise } from '#core/catalog/catalog.ts';
import type { Exercise } from '#core/catalog/exercise.ts';
import type { Preferences } from '#core/plan/preferences.ts';
import { mainMoves } from '#core/plan/plannedMoves.ts';
import { timelineOf } from '#core/plan/timeline.ts';
import type { Wishes } from '#core/plan/wishes.ts';
import type { Workout } from '#core/plan/workout.ts';

function faultsOf(
  move: Exercise,
  { limits, hiddenMoves, gear }: Preferences,
  wishes: Wishes,
): string[] {
  const protect = [...limits.protect, ...(wishes.protect ?? [])];
  const unwanted = [...limits.without, ...hiddenMoves, ...(wishes.without ?? [])];
  const atHand = ['chair', 'wall', 'mat', ...(wishes.equipment ?? gear)];
  const positions = [limits.position, wishes.position];
  const mustStand = wishes.position === 'standing' && limits.position !== 'seated';

  return Object.entries({
    joint: move.stresses.some((joint) => protect.includes(joint)),
    caution: move.cautions.some((caution) => limits.cautions.includes(caution)),
    unwanted: [move.id, ...move.tags].some((name) => unwanted.includes(name)),
    equipment: move.equipment.some((item) => !atHand.includes(item)),
    impact: !move.lowImpact && (limits.lowImpact || wishes.lowImpact),
    seated: positions.includes('seated') && move.position !== 'seated',
    floor: positions.includes('no_floor') && move.position === 'floor',
    standing: mustStand && move.position !== 'standing',
  }).flatMap(([limit, isBroken]) => (isBroken ? [`${move.id}: ${limit}`] : []));
}

/** Every limit that a plan breaks. It shares no code with the rules that it checks. */
export function brokenLimits(
  workout: Workout,
  preferences: Preferences,
  wishes: Wishes = {},
): string[] {
  return workout.items.flatMap(({ exerciseId }) => {
    const move = findExercise(exerciseId);
    return move ? faultsOf(move, preferences, wishes) : [`${exerciseId}: unknown`];
  });
}

export function mainExercises(workout: Workout): Exercise[] {
  return mainMoves(workout.items).map(({ exercise }) => exercise);
}

export function floorTrips(workout: Workout): number {
  const positions = timelineOf(workout).map(({ exercise }) => exercise.position);
  return positions.filter(
    (position, index) => position === 'floor' && positions[index - 1] !== 'floor',
  ).length;
}

/** The seconds of work in the rounds, times each move's level and load. */
function workload(workout: Workout): number {
  return timelineOf(workout)
    .filter(({ kind, phase }) => kind === 'work' && phase === 'main')
    .reduce(
      (sum, { seconds, exercise, item }) =>
        sum + seconds * exercise.level * (1 + (item.loadKg ?? 0)),
      0,
    );
}

function totalKg({ items }: Workout): number {
  return items.reduce((sum, { loadKg = 0 }) => sum + loadKg, 0);
}

export function isHarder(one: Workout, other: Workout): boolean {
  if (one.difficulty !== other.difficulty) return one.difficulty > other.difficulty;
  // A heavier dumbbell is a step up even though its reps start again.
  return (
    one.rounds > other.rounds || totalKg(one) > totalKg(other) || workload(one) > workload(other)
  );
}

export function isOnTime({ totalMinutes }: Workout, askedMinutes: number): boolean {
  return Math.abs(totalMinutes - askedMinutes) <= Math.max(1, askedMinutes / 10);
}
