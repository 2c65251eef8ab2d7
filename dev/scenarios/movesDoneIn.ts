import type { Workout } from '#core/plan/workout.ts';
import type { Completion } from '#core/records/kinds/plan.ts';

/** What a plan records when none of its workout was skipped. */
export function movesDoneIn({ items, rounds }: Workout): Completion['moves'] {
  return items.map((item) => ({ ...item, sets: item.phase === 'main' ? rounds : 1 }));
}
