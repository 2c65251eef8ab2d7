import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { isOnTable, type Plan } from '#app/data/workout/plans.ts';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { todayAtom } from '#app/state/time.ts';
import { useFittedWorkout } from '#app/state/workout/plans.ts';
import { Button } from '#app/ui/Button.tsx';
import { Card } from '#app/ui/Card.tsx';
import { LinkRow, RowGroup } from '#app/ui/rows.tsx';
import { STATUS_NAMES } from '#app/ui/workout/copy.ts';
import { WorkoutSummary } from '#app/ui/workout/WorkoutSummary.tsx';
import { copy } from './copy.ts';

/** A card while the plan waits to be started, and a single line after that. */
export function ProposedPlan({ plan }: { plan: Plan }): ReactNode {
  const navigation = useAppNavigation();
  const today = useAtomValue(todayAtom);
  const workout = useFittedWorkout(plan);
  const isWaiting = isOnTable(plan, today);
  const review = () => navigation.navigate('PlanReview', { planId: plan.id });

  if (!isWaiting || !workout) {
    return (
      <RowGroup>
        <LinkRow
          label={copy.pastPlan(plan.workout.totalMinutes)}
          detail={isWaiting ? copy.unfitPlan : STATUS_NAMES[plan.status]}
          onPress={review}
        />
      </RowGroup>
    );
  }
  return (
    <Card>
      <WorkoutSummary workout={workout} />
      <Button label={copy.review} onPress={review} />
    </Card>
  );
}
