import { findExercise } from '#core/catalog/catalog.ts';
import type { Focus, Pattern } from '#core/catalog/exercise.ts';
import { GROUP_OF_PATTERN, groupOf, STRENGTH_GROUPS } from '#core/catalog/groups.ts';
import type { Brief } from './brief.ts';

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

  const afterHinge = difficulty > 1 ? 'lunge' : 'squat';
  const slots: Pattern[] =
    ledLastTime?.pattern === 'squat'
      ? ['hinge', 'push', 'pull', 'core', afterHinge, 'push', 'balance', 'pull', 'hinge', 'core']
      : ['squat', 'push', 'pull', 'core', 'hinge', 'pull', 'calf', 'balance', 'lunge', 'push'];

  if (walking === 'little') slots.splice(STRENGTH_GROUPS.length, 0, 'cardio');
  if (walking !== 'much') return slots;
  return slots.filter((pattern, place) => place === 0 || GROUP_OF_PATTERN[pattern] !== 'legs');
}

/** What fills the time that is left, taken in turn. */
export function fillCycle({ effort, cause }: Brief): readonly Pattern[] {
  if (effort === 'usual') return ACTIVE_FILL;
  return effort === 'gentle' && cause !== 'extra' ? LOW_DAY_FILL : EASY_FILL;
}

/** The patterns that today's plan should hold, most important first. */
export function slotsFor(brief: Brief): Pattern[] {
  return brief.focus ? [...FOCUS_SLOTS[brief.focus]] : wholeBodySlots(brief);
}
