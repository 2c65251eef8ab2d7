import { findExercise } from '#core/catalog/catalog.ts';
import type { Exercise, Level } from '#core/catalog/exercise.ts';
import { groupOf, isOnFloor, STRENGTH_GROUPS, type StrengthGroup } from '#core/catalog/groups.ts';
import { MIN_ITEMS } from '#core/plan/workout.ts';
import type { TrainingHistory } from '#core/training/history.ts';
import { isMastered } from './mastery.ts';
import type { PlanRequest } from './request.ts';

/** The floor has too few moves for longer workouts than these. */
const MAX_MINUTES = { mobility: 20, core: 20, wholeBody: 30 };
/** A shorter workout is not worth the trip down. */
const MIN_MINUTES_UNASKED = 7;
const MIN_OUTGROWN_MOVES = 2;
const UPRIGHT_WORKOUTS_BETWEEN = 2;

interface FloorQuestion {
  pool: readonly Exercise[];
  groups: readonly StrengthGroup[];
  difficulty: Level;
  minutes: number;
  getsDownEasily: boolean;
}

/** One workout in three, once upright moves have been outgrown whose next rung is on the floor. */
function isFloorDayDue(
  { moves, workouts }: TrainingHistory,
  floorMoves: readonly Exercise[],
): boolean {
  const floorIds = floorMoves.map(({ id }) => id);
  const outgrown = moves.filter((record) => {
    const move = findExercise(record.exerciseId);
    const next = floorMoves.find(({ id }) => id === move?.harderId);
    return move && next && next.level > move.level && isMastered(move, record);
  });
  const lately = workouts
    .filter(({ groups }) => groups.length > 0)
    .slice(-UPRIGHT_WORKOUTS_BETWEEN);
  const wasDownLately = lately.some(({ exerciseIds }) =>
    exerciseIds.some((id) => floorIds.includes(id)),
  );
  return outgrown.length >= MIN_OUTGROWN_MOVES && !wasDownLately;
}

/** Whether today's rounds are done on the floor. Most are not: getting down is hard for many. */
export function suitsFloor(
  { wishes, history }: PlanRequest,
  { pool, groups, difficulty, minutes, getsDownEasily }: FloorQuestion,
): boolean {
  const withinReach = pool.filter(
    (move) =>
      isOnFloor(move) &&
      move.level <= difficulty + 1 &&
      groups.some((group) => group === groupOf(move)),
  );
  const gearAsked = wishes.equipment ?? [];
  if (!gearAsked.every((gear) => withinReach.some(({ equipment }) => equipment.includes(gear)))) {
    return false;
  }
  if (wishes.position === 'floor' && wishes.focus === 'mobility' && gearAsked.length === 0) {
    // One stretch is kept for the cool-down.
    const stretches = pool.filter((move) => isOnFloor(move) && move.pattern === 'mobility');
    return stretches.length > MIN_ITEMS && minutes <= MAX_MINUTES.mobility;
  }
  if (wishes.position === 'floor') {
    const inFocus = withinReach.filter(
      ({ focus }) => !wishes.focus || focus.includes(wishes.focus),
    );
    return withinReach.length >= MIN_ITEMS && inFocus.length > MIN_ITEMS / 2;
  }
  if (!getsDownEasily || difficulty === 1 || minutes < MIN_MINUTES_UNASKED) return false;

  const moves = withinReach.filter(({ level }) => level <= difficulty);
  const countIn = (group: StrengthGroup) => moves.filter((move) => groupOf(move) === group).length;
  if (wishes.focus) {
    return wishes.focus === 'core' && minutes <= MAX_MINUTES.core && countIn('core') >= MIN_ITEMS;
  }

  const trainsAll = STRENGTH_GROUPS.every((group) => countIn(group) > 0);
  return trainsAll && minutes <= MAX_MINUTES.wholeBody && isFloorDayDue(history, moves);
}
