import type { ReactNode } from 'react';
import type { Plan } from '#app/data/workout/plans.ts';
import { useFittedWorkout } from '#app/state/workout/plans.ts';
import { Text } from '#app/ui/Text.tsx';
import { WorkoutSummary } from '#app/ui/workout/WorkoutSummary.tsx';
import { copy } from './copy.ts';

export function FittedSummary({ plan }: { plan: Plan }): ReactNode {
  const workout = useFittedWorkout(plan);
  return workout ? <WorkoutSummary workout={workout} /> : <Text>{copy.review.unfit}</Text>;
}
