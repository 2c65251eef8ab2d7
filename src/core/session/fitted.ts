import { findExercise } from '#core/catalog/catalog.ts';
import { type Constraints, isAllowed } from '#core/plan/constraints.ts';
import { refit } from '#core/plan/refit.ts';
import type { Workout } from '#core/plan/workout.ts';

/**
 * The very same workout while it still obeys the limits, so a caller can tell that nothing
 * changed. Otherwise it is refitted, or null when too little of it would be left.
 */
export function fitted(workout: Workout, constraints: Constraints): Workout | null {
  const stillFits = workout.items.every(({ exerciseId }) => {
    const exercise = findExercise(exerciseId);
    return exercise !== undefined && isAllowed(exercise, constraints);
  });
  return stillFits ? workout : refit(workout, constraints);
}
