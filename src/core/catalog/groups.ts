import type { Exercise, Pattern } from './exercise.ts';

/** What a balanced week trains twice, and what needs two days between hard efforts. */
export const STRENGTH_GROUPS = ['legs', 'push', 'pull', 'core'] as const;
export type StrengthGroup = (typeof STRENGTH_GROUPS)[number];

export const GROUP_OF_PATTERN: Readonly<Record<Pattern, StrengthGroup | null>> = {
  squat: 'legs',
  hinge: 'legs',
  lunge: 'legs',
  calf: 'legs',
  push: 'push',
  pull: 'pull',
  core: 'core',
  cardio: null,
  balance: null,
  mobility: null,
};

export function groupOf({ pattern }: Exercise): StrengthGroup | null {
  return GROUP_OF_PATTERN[pattern];
}

export function isStrength(exercise: Exercise): boolean {
  return groupOf(exercise) !== null;
}

export function isOnFloor({ position }: Exercise): boolean {
  return position === 'floor';
}
