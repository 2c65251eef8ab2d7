import { useMemo, useState } from 'react';
import { approvePlan, discardPlan, type Plan, proposePlan, revisePlan } from '#app/data/plans.ts';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { useRecords } from '#app/state/services.ts';
import { useToast } from '#app/state/toast.ts';
import { useAction } from '#app/state/useAction.ts';
import type { Constraints } from '#core/plan/constraints.ts';
import { lighten } from '#core/plan/lighten.ts';
import type { Workout } from '#core/plan/workout.ts';
import { fitted } from '#core/session/fitted.ts';
import { copy } from './copy.ts';
import { usePlanNavigation } from './usePlanNavigation.ts';

interface ProposalUnderReview {
  /** Within today's limits. Null when they leave too little of the plan. */
  workout: Workout | null;
  isRefitted: boolean;
  makeLighter: () => void;
  takeSwap: (swapped: Workout) => void;
  approve: (workout: Workout) => void;
  discard: () => void;
}

export function useProposal(plan: Plan, constraints: Constraints): ProposalUnderReview {
  const records = useRecords();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { play } = usePlanNavigation();

  // An edit shows at once, and is taken back if it cannot be saved.
  const [edited, setEdited] = useState<Workout | null>(null);
  const draft = edited ?? plan.workout;
  const workout = useMemo(() => fitted(draft, constraints), [draft, constraints]);

  const revise = useAction(
    async (next: Workout) => {
      setEdited(next);
      await revisePlan(records, plan.id, next).catch((error: unknown) => {
        setEdited(null);
        throw error;
      });
    },
    { allowsRepeats: true },
  );

  function edit(next: Workout, text: string) {
    revise.run(next);
    toast({ text, action: { label: copy.undo, onPress: () => revise.run(draft) } });
  }

  const approve = useAction(async (approved: Workout) => {
    await approvePlan(records, plan.id, approved);
    play(plan.id);
  });

  // A plan's status only moves forward, so undoing a discard proposes it afresh.
  const restore = useAction(() => {
    const { id, ...values } = plan;
    return proposePlan(records, { ...values, workout: draft });
  });

  const discard = useAction(async () => {
    await discardPlan(records, plan.id);
    navigation.goBack();
    toast({ text: copy.review.discarded, action: { label: copy.undo, onPress: restore.run } });
  });

  return {
    workout,
    isRefitted: workout !== draft,
    makeLighter() {
      const lighter = lighten(draft, constraints);
      if (lighter) edit(lighter, copy.review.lightened(lighter));
      else toast({ text: copy.review.lightest });
    },
    takeSwap: (swapped) => edit(swapped, copy.review.swapped),
    approve: approve.run,
    discard: discard.run,
  };
}
