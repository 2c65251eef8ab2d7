import type { Exercise } from '#core/catalog/exercise.ts';
import { GROUP_OF_PATTERN, groupOf, isOnFloor, isStrength } from '#core/catalog/groups.ts';
import type { PlannedMove } from '#core/plan/plannedMoves.ts';
import type { Brief } from './brief.ts';
import type { Candidate } from './candidates.ts';
import { fillCycle, slotsFor } from './slots.ts';

/** Below this a move is only worth doing where nothing else trains its group. */
const MIN_MERIT = -4.5;
const FILL_CYCLES = 3;
const PATTERN_POINTS = 4;

type Suits = (exercise: Exercise) => boolean;

/** The main moves in the order in which they deserve a place, starting with those already given. */
export function lineUp(
  given: readonly PlannedMove[],
  candidates: readonly Candidate[],
  brief: Brief,
): PlannedMove[] {
  const { focus, onFloor } = brief;
  const { gearAsked } = brief.constraints;
  const line = [...given];
  const open = candidates.filter(({ exercise }) => isOnFloor(exercise) === onFloor);

  const take = (suits: Suits, minMerit = -Infinity): boolean => {
    const index = open.findIndex(({ exercise, merit }) => merit >= minMerit && suits(exercise));
    if (index >= 0) line.push(...open.splice(index, 1));
    return index >= 0;
  };
  const takeAll = (suits: Suits, minMerit?: number) => {
    while (take(suits, minMerit));
  };
  const has = (suits: Suits) => line.some(({ exercise }) => suits(exercise));
  const bestScore = (suits: Suits) =>
    open.find(({ exercise }) => suits(exercise))?.score ?? -Infinity;
  const isInFocus = (exercise: Exercise) => !focus || exercise.focus.includes(focus);
  const usesGear = ({ equipment }: Exercise) => gearAsked.some((gear) => equipment.includes(gear));

  for (const gear of gearAsked) {
    const uses = ({ equipment }: Exercise) => equipment.includes(gear);
    if (!has(uses) && !take((move) => uses(move) && isInFocus(move))) take(uses);
  }

  const slots = slotsFor(brief);
  for (const { exercise } of line) {
    if (slots.includes(exercise.pattern)) slots.splice(slots.indexOf(exercise.pattern), 1);
  }

  for (const pattern of slots) {
    const group = GROUP_OF_PATTERN[pattern];
    const fits = (exercise: Exercise) => exercise.pattern === pattern;
    const isInGroup = (exercise: Exercise) => groupOf(exercise) === group;
    if (gearAsked.length > 0 && take((move) => fits(move) && usesGear(move))) continue;
    if (!group || has(isInGroup)) {
      take(fits, MIN_MERIT);
      continue;
    }
    // A group's first move comes from another of its patterns if this one has nothing as good.
    take(bestScore(fits) + PATTERN_POINTS >= bestScore(isInGroup) ? fits : isInGroup);
  }

  if (focus) {
    takeAll(({ pattern }) => pattern === focus, MIN_MERIT);
    takeAll(isInFocus, MIN_MERIT);
    takeAll(isInFocus);
  }
  for (let cycle = 0; cycle < FILL_CYCLES; cycle++) {
    for (const pattern of fillCycle(brief)) take((move) => move.pattern === pattern, MIN_MERIT);
  }
  return line.concat(
    open.filter(({ exercise }) => !isStrength(exercise)),
    open.filter(({ exercise }) => isStrength(exercise)),
  );
}
