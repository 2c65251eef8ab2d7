import type { ReactNode } from 'react';
import type { Plan } from '#app/data/plans.ts';
import { useConstraints } from '#app/state/plans.ts';
import { Text } from '#app/ui/Text.tsx';
import { WorkoutSummary } from '#app/ui/workout/WorkoutSummary.tsx';
import { fitted } from '#core/session/fitted.ts';
import { copy } from './copy.ts';

/** Shows no move that the limits have ruled out since the plan was made. */
export function FittedSummary({ plan }: { plan: Plan }): ReactNode {
  const workout = fitted(plan.workout, useConstraints(plan));
  return workout ? <WorkoutSummary workout={workout} /> : <Text>{copy.review.unfit}</Text>;
}
