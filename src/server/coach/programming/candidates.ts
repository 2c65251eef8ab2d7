import { CATALOG, findExercise } from '#core/catalog/catalog.ts';
import type { Exercise } from '#core/catalog/exercise.ts';
import { groupOf, isOnFloor, isStrength } from '#core/catalog/groups.ts';
import { harderRungs } from '#core/catalog/rungs.ts';
import type { PlannedMove } from '#core/plan/plannedMoves.ts';
import { DAY_MS } from '#core/time/day.ts';
import type { Brief } from './brief.ts';
import { firstGo, nextAfter, placeOnLadder } from './progression.ts';

/** A move as it would be prescribed today, and how well it suits. */
export interface Candidate extends PlannedMove {
  /** How much the member would get from it, whatever they did lately. */
  merit: number;
  score: number;
  /** Higher on its ladder than the member has climbed. */
  isAhead: boolean;
}

const POINTS = {
  outgrown: -6.5,
  notReached: -9,
  perRungFurther: -2,
  /** For a move with no dumbbells that is none, one or two levels below the member's. */
  levelsBelow: [0, -1.5, -3.5],
  accessory: -3,
  dumbbells: 1.5,
  band: 1,
  sittingNeedlessly: -1.5,
  onlyBreathing: -2.5,
  standingWhenDrained: -8,
  doneLastTime: -2,
  doneTimeBefore: 0.6,
  onTheTable: { adjust: 3, replace: -8.5 },
  variety: 0.5,
};

const LADDERS: readonly (readonly Exercise[])[] = CATALOG.filter(
  ({ easierId }) => easierId === null,
).map((first) => [first, ...harderRungs(first)]);

/** From 0 to 1, fixed for a day and a place in the list. It only breaks ties. */
function variety(dayNumber: number, place: number): number {
  const turns = dayNumber * (place + 1) * Math.SQRT2;
  return turns - Math.floor(turns);
}

function meritOf(exercise: Exercise, { difficulty, prefers }: Brief): number {
  const isLoaded = exercise.startKg !== null;
  const hasBand = exercise.equipment.includes('band');
  const isSeated = exercise.position === 'seated';
  const gainsFromSeat = (isLoaded || hasBand) && groupOf(exercise) !== 'legs';

  return (
    POINTS.standingWhenDrained * Number(prefers === 'seated' && !isSeated) +
    POINTS.sittingNeedlessly * Number(prefers === 'standing' && isSeated && !gainsFromSeat) +
    POINTS.onlyBreathing * Number(exercise.tags.includes('breathing')) +
    POINTS.accessory * Number(exercise.accessory) +
    POINTS.band * Number(hasBand) +
    (isLoaded
      ? POINTS.dumbbells
      : (POINTS.levelsBelow[Math.max(0, difficulty - exercise.level)] ?? 0))
  );
}

/**
 * Leans away from last time's moves and toward those of the time before. Two workouts then take
 * turns, which gives variety and still repeats each move often enough to get better at it.
 */
function rotationOf({ request }: Brief): ReadonlyMap<string, number> {
  const { history, current } = request;
  const strength = history.workouts.filter(({ groups }) => groups.length > 0);
  const points = new Map<string, number>();

  for (const id of strength.at(-2)?.exerciseIds ?? []) {
    const exercise = findExercise(id);
    if (exercise && isStrength(exercise)) points.set(id, POINTS.doneTimeBefore);
  }
  for (const last of [strength.at(-1), history.workouts.at(-1)]) {
    for (const id of last?.exerciseIds ?? []) points.set(id, POINTS.doneLastTime);
  }
  if (!current) return points;

  for (const { exerciseId } of current.workout.items) {
    points.set(exerciseId, POINTS.onTheTable[current.change]);
  }
  return points;
}

/** A strength move may be one level up, for when nothing else trains its group or uses the gear. */
function isOpen(exercise: Exercise, { difficulty, groups, onFloor }: Brief): boolean {
  const group = groupOf(exercise);
  if (!group) return exercise.level <= difficulty && (onFloor || !isOnFloor(exercise));
  return (
    exercise.level <= difficulty + 1 && isOnFloor(exercise) === onFloor && groups.includes(group)
  );
}

/** Every move that today's plan could hold, best first. */
export function candidatesFor(brief: Brief): Candidate[] {
  const { today, history } = brief.request;
  const records = new Map(history.moves.map((record) => [record.exerciseId, record]));
  const rotation = rotationOf(brief);
  const dayNumber = Date.parse(today) / DAY_MS;
  const candidates: Candidate[] = [];

  const onItsOwn = (exercise: Exercise) => {
    const record = records.get(exercise.id);
    return record ? nextAfter(exercise, record, [], brief) : firstGo(exercise, brief);
  };

  for (const ladder of LADDERS) {
    const rungs = ladder.filter((rung) => isOpen(rung, brief) && brief.pool.includes(rung));
    const isClimbed = rungs.some(isStrength);
    const place = isClimbed ? placeOnLadder(rungs, records, brief) : undefined;
    let offPlace = place ? POINTS.outgrown : POINTS.notReached;

    for (const exercise of rungs) {
      const isPlace = exercise === place?.exercise;
      const { item } = isPlace ? place : onItsOwn(exercise);
      const merit = meritOf(exercise, brief) + (isClimbed && !isPlace ? offPlace : 0);
      const score =
        merit +
        (rotation.get(exercise.id) ?? 0) +
        POINTS.variety * variety(dayNumber, candidates.length);
      const isAhead = isClimbed && offPlace <= POINTS.notReached;
      candidates.push({ exercise, item, merit, score, isAhead });
      if (isPlace) offPlace = POINTS.notReached;
      if (isAhead) offPlace += POINTS.perRungFurther;
    }
  }
  return candidates.sort((a, b) => b.score - a.score);
}

export function without(
  candidates: readonly Candidate[],
  used: readonly PlannedMove[],
): Candidate[] {
  const exercises = used.map(({ exercise }) => exercise);
  return candidates.filter(({ exercise }) => !exercises.includes(exercise));
}
