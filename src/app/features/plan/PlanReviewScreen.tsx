import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { isOnTable } from '#app/data/workout/plans.ts';
import type { ScreenProps } from '#app/navigation/routes.ts';
import { useEntry } from '#app/state/entries/useEntry.ts';
import { todayAtom } from '#app/state/time.ts';
import { useWorkoutGate } from '#app/state/workout/useWorkoutGate.ts';
import { GateSheet } from '#app/ui/workout/GateSheet.tsx';
import { MissingPlan } from '#app/ui/workout/MissingPlan.tsx';
import { PastPlan } from './PastPlan.tsx';
import { ProposalReview } from './ProposalReview.tsx';

export function PlanReviewScreen({ route }: ScreenProps<'PlanReview'>): ReactNode {
  const plan = useEntry('plan', route.params.planId);
  const today = useAtomValue(todayAtom);
  // One gate for both views, so that repeating a plan and then approving it asks once.
  const gate = useWorkoutGate();
  if (!plan) return <MissingPlan isLoading={plan === undefined} />;

  const Review = isOnTable(plan, today) ? ProposalReview : PastPlan;
  return (
    <>
      <Review key={plan.id} plan={plan} gate={gate} />
      {gate.question && <GateSheet {...gate.question} />}
    </>
  );
}
