import type { Exercise, Focus, Pattern } from '#core/catalog/exercise.ts';
import {
  GROUP_OF_PATTERN,
  groupOf,
  isOnFloor,
  isStrength,
  STRENGTH_GROUPS,
} from '#core/catalog/groups.ts';
import { findExercise } from '#core/catalog/catalog.ts';
import type { PlannedMove } from '#core/plan/plannedMoves.ts';
import type { Brief } from './brief.ts';
import type { Candidate } from './candidates.ts';

/** Below this a move is only worth doing where nothing else trains its group. */
const MIN_MERIT = -4.5;
const FILL_CYCLES = 3;
const PATTERN_POINTS = 4;

type Suits = (exercise: Exercise) => boolean;

const FOCUS_SLOTS: Record<Focus, readonly Pattern[]> = {
  upper: ['push', 'pull', 'push', 'pull', 'pull', 'push', 'pull', 'push'],
  lower: ['squat', 'hinge', 'lunge', 'hinge', 'calf', 'squat', 'hinge'],
  core: ['core', 'core', 'core', 'core', 'core', 'core'],
  cardio: [],
  balance: [],
  mobility: [],
};

const ACTIVE_FILL: readonly Pattern[] = ['cardio', 'balance', 'cardio', 'mobility'];
const EASY_FILL: readonly Pattern[] = ['mobility', 'cardio', 'mobility', 'balance'];
/** Someone flat or queasy may be light-headed too, so balance work waits. */
const LOW_DAY_FILL: readonly Pattern[] = ['cardio', 'mobility'];

/** Legs, push, pull and core come first, so that even a short plan trains all four. */
function wholeBodySlots({ request, walking, difficulty, groups }: Brief): Pattern[] {
  if (groups.length === 0) return [];

  const lastLegs = request.history.workouts.findLast(({ groups }) => groups.includes('legs'));
  const ledLastTime = lastLegs?.exerciseIds
    .map(findExercise)
    .find((move) => move && groupOf(move) === 'legs');

  const slots: Pattern[] =
    ledLastTime?.pattern === 'squat'
      ? [
          'hinge',
          'push',
          'pull',
          'core',
          difficulty > 1 ? 'lunge' : 'squat',
          'push',
          'balance',
          'pull',
          'hinge',
          'core',
        ]
      : ['squat', 'push', 'pull', 'core', 'hinge', 'pull', 'calf', 'balance', 'lunge', 'push'];

  if (walking === 'little') slots.splice(STRENGTH_GROUPS.length, 0, 'cardio');
  if (walking !== 'much') return slots;
  return slots.filter((pattern, place) => place === 0 || GROUP_OF_PATTERN[pattern] !== 'legs');
}

function fillCycle({ effort, cause }: Brief): readonly Pattern[] {
  if (effort === 'usual') return ACTIVE_FILL;
  return effort === 'gentle' && cause !== 'extra' ? LOW_DAY_FILL : EASY_FILL;
}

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

  const slots = focus ? [...FOCUS_SLOTS[focus]] : wholeBodySlots(brief);
  for (const { exercise } of line) {
    if (slots.includes(exercise.pattern)) slots.splice(slots.indexOf(exercise.pattern), 1);
  }

  for (const pattern of slots) {
    const group = GROUP_OF_PATTERN[pattern];
    const fits = (exercise: Exercise) => exercise.pattern === pattern;
    const isInGroup = (exercise: Exercise) => groupOf(exercise) === group;
    if (take((move) => fits(move) && usesGear(move))) continue;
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
  takeAll((exercise) => !isStrength(exercise));
  return [...line, ...open];
}
