import type { Exercise, Focus, Pattern } from '#core/catalog/exercise.ts';
import { GROUP_OF_PATTERN, groupOf, isOnFloor, isStrength } from '#core/catalog/groups.ts';
import { findExercise } from '#core/catalog/catalog.ts';
import type { PlannedMove } from '#core/plan/plannedMoves.ts';
import type { Brief } from './brief.ts';
import type { Candidate } from './candidates.ts';

/** Below this a move is only worth doing where nothing else trains its group. */
const MIN_MERIT = -4.5;
const MAX_FILLERS = 12;

const FOCUS_SLOTS: Record<Focus, readonly Pattern[]> = {
  upper: ['push', 'pull', 'push', 'pull', 'pull', 'push', 'pull', 'push'],
  lower: ['squat', 'hinge', 'lunge', 'hinge', 'calf', 'squat', 'hinge'],
  core: ['core', 'core', 'core', 'core', 'core', 'core'],
  cardio: [],
  balance: [],
  mobility: [],
};

const ACTIVE_FILL: readonly Pattern[] = ['cardio', 'balance', 'cardio', 'mobility'];
const GENTLE_FILL: readonly Pattern[] = ['mobility', 'cardio', 'mobility', 'balance'];

/** Legs, push, pull and core come first, so that even a short plan trains all four. */
function wholeBodySlots({ request, walking }: Brief): Pattern[] {
  const lastLegs = request.history.workouts.findLast(({ groups }) => groups.includes('legs'));
  const ledLastTime = lastLegs?.exerciseIds
    .map(findExercise)
    .find((move) => move && groupOf(move) === 'legs');
  const [lead, second]: [Pattern, Pattern] =
    ledLastTime?.pattern === 'squat' ? ['hinge', 'squat'] : ['squat', 'hinge'];

  const essentials: Pattern[] = [lead, 'push', 'pull', 'core'];
  if (walking === 'much') return [...essentials, 'pull', 'push', 'mobility', 'core', 'balance'];
  if (walking === 'little')
    return [...essentials, 'cardio', second, 'pull', 'balance', 'lunge', 'push'];
  return [...essentials, second, 'pull', 'balance', 'lunge', 'push', 'calf', 'core'];
}

function fillSlots({ effort }: Brief): Pattern[] {
  const cycle = effort === 'usual' ? ACTIVE_FILL : GENTLE_FILL;
  return Array.from({ length: MAX_FILLERS / cycle.length }, () => cycle).flat();
}

/** The main moves in the order in which they deserve a place, starting with those already given. */
export function lineUp(
  given: readonly PlannedMove[],
  candidates: readonly Candidate[],
  brief: Brief,
): PlannedMove[] {
  const { focus, gearAsked, onFloor } = brief;
  const line = [...given];
  const open = candidates.filter(({ exercise }) => isOnFloor(exercise) === onFloor);

  const take = (suits: (exercise: Exercise) => boolean, minMerit = -Infinity): boolean => {
    const index = open.findIndex(({ exercise, merit }) => merit >= minMerit && suits(exercise));
    if (index >= 0) line.push(...open.splice(index, 1));
    return index >= 0;
  };
  const takeAll = (suits: (exercise: Exercise) => boolean, minMerit?: number) => {
    while (take(suits, minMerit));
  };
  const has = (suits: (exercise: Exercise) => boolean) =>
    line.some(({ exercise }) => suits(exercise));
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
    if (take((move) => fits(move) && usesGear(move)) || take(fits, MIN_MERIT)) continue;
    if (group && !has(isInGroup)) take(isInGroup);
  }

  if (focus) {
    takeAll(({ pattern }) => pattern === focus, MIN_MERIT);
    takeAll(isInFocus, MIN_MERIT);
    takeAll(isInFocus);
  }
  for (const pattern of fillSlots(brief)) take((exercise) => exercise.pattern === pattern);
  takeAll((exercise) => !isStrength(exercise));
  return [...line, ...open];
}
