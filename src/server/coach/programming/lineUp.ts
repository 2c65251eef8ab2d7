import type { Exercise } from '#core/catalog/exercise.ts';
import { GROUP_OF_PATTERN, groupOf, isOnFloor, isStrength } from '#core/catalog/groups.ts';
import type { PlannedMove } from '#core/plan/plannedMoves.ts';
import { MIN_ITEMS } from '#core/plan/workout.ts';
import type { Brief } from './brief.ts';
import type { Candidate } from './candidates.ts';
import { fillCycle, slotsFor } from './slots.ts';

/** Below this a move is only worth doing where nothing else trains its group. */
const MIN_MERIT = -4.5;
const FILL_CYCLES = 3;
const PATTERN_POINTS = 4;
/** Moves that the member has not reached only make up the numbers, to three or in a long plan five. */
const LONG_PLAN = { minutes: 30, fewestMoves: 5 };
/** How much of a workout one cardio, balance or mobility move can fill without growing dull. */
const MINUTES_PER_GENTLE_MOVE = 5;

type Suits = (exercise: Exercise) => boolean;
type Standard = (candidate: Candidate) => boolean;

const isAny: Standard = () => true;
const isReached: Standard = ({ isAhead }) => !isAhead;
const isWorthwhile: Standard = ({ merit }) => merit >= MIN_MERIT;

/** The main moves in the order in which they deserve a place, starting with those already given. */
export function lineUp(
  given: readonly PlannedMove[],
  candidates: readonly Candidate[],
  brief: Brief,
): PlannedMove[] {
  const { focus, onFloor, minutes } = brief;
  const fewestMoves = minutes >= LONG_PLAN.minutes ? LONG_PLAN.fewestMoves : MIN_ITEMS;
  const { gearAsked } = brief.constraints;
  const line = [...given];
  const open = candidates.filter(({ exercise }) => isOnFloor(exercise) === onFloor);

  const take = (suits: Suits, passes = isAny): boolean => {
    const index = open.findIndex((candidate) => passes(candidate) && suits(candidate.exercise));
    if (index >= 0) line.push(...open.splice(index, 1));
    return index >= 0;
  };
  const takeAll = (suits: Suits, passes: Standard) => {
    while (take(suits, passes));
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
    const fitsWithGear = (exercise: Exercise) => fits(exercise) && usesGear(exercise);
    if (gearAsked.length > 0 && take(fitsWithGear, has(fitsWithGear) ? isWorthwhile : isAny)) {
      continue;
    }
    if (!group || has(isInGroup)) {
      take(fits, isWorthwhile);
      continue;
    }
    // A group's first move comes from another of its patterns if this one has nothing as good.
    const leads = bestScore(fits) + PATTERN_POINTS >= bestScore(isInGroup) ? fits : isInGroup;
    // With a curl as its only pull, a plan would leave out the back.
    if (!take((move) => leads(move) && !move.tags.includes('biceps'), isReached)) take(leads);
  }

  if (focus) {
    takeAll(({ pattern }) => pattern === focus, isWorthwhile);
    takeAll(isInFocus, isWorthwhile);
    takeAll(isInFocus, isReached);
    while (
      line.filter(({ exercise }) => isInFocus(exercise)).length < fewestMoves &&
      take(isInFocus)
    );

    const gentle = line.filter(
      ({ exercise }) => exercise.pattern === focus && !isStrength(exercise),
    );
    if (gentle.length >= Math.max(MIN_ITEMS, minutes / MINUTES_PER_GENTLE_MOVE)) return line;
  }
  for (let cycle = 0; cycle < FILL_CYCLES; cycle++) {
    for (const pattern of fillCycle(brief)) take((move) => move.pattern === pattern, isWorthwhile);
  }
  const reached = line.concat(
    open.filter(({ exercise }) => !isStrength(exercise)),
    open.filter(({ exercise, isAhead }) => isStrength(exercise) && !isAhead),
  );
  if (reached.length >= fewestMoves) return reached;
  return reached.concat(open.filter(({ isAhead }) => isAhead)).slice(0, fewestMoves);
}
