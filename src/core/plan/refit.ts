import { type Constraints, isAllowed } from './constraints.ts';
import { plannedMoves } from './plannedMoves.ts';
import { substituteItem, substitutesFor } from './substitutes.ts';
import { validateWorkout } from './validate.ts';
import type { PlanItem, Workout } from './workout.ts';

/**
 * Makes an older plan obey today's limits. A move that is now ruled out gives way to the most
 * alike one that is no harder, or is dropped. Null when too little is left.
 */
export function refit(workout: Workout, constraints: Constraints): Workout | null {
  const items: PlanItem[] = [];

  for (const move of plannedMoves(workout.items)) {
    if (isAllowed(move.exercise, constraints)) {
      items.push(move.item);
      continue;
    }
    const substitute = substitutesFor(move, [...workout.items, ...items], constraints).find(
      ({ level }) => level <= workout.difficulty,
    );
    if (substitute) items.push(substituteItem(move, substitute, constraints));
  }

  const hasMainMove = items.some(({ phase }) => phase === 'main');
  return hasMainMove ? validateWorkout({ ...workout, items }) : null;
}
