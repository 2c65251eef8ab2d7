import { findExercise } from './catalog.ts';
import type { Exercise } from './exercise.ts';

function follow(exercise: Exercise, link: 'easierId' | 'harderId'): Exercise[] {
  const id = exercise[link];
  const next = id === null ? undefined : findExercise(id);
  return next ? [next, ...follow(next, link)] : [];
}

/** Nearest first. */
export function easierRungs(exercise: Exercise): Exercise[] {
  return follow(exercise, 'easierId');
}

/** Nearest first. */
export function harderRungs(exercise: Exercise): Exercise[] {
  return follow(exercise, 'harderId');
}

/** The nearest harder move that can be used. Someone who lifts dumbbells keeps lifting them. */
export function nextRung(
  exercise: Exercise,
  isUsable: (rung: Exercise) => boolean,
): Exercise | undefined {
  const keepsLoad = (rung: Exercise) => exercise.startKg === null || rung.startKg !== null;
  return harderRungs(exercise).find((rung) => isUsable(rung) && keepsLoad(rung));
}
