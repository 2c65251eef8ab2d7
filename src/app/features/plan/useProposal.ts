import { useMemo, useState } from 'react';
import { momentOf } from '#app/data/moment.ts';
import {
  approvePlan,
  discardPlan,
  type Plan,
  proposePlan,
  type Revision,
  revisePlan,
} from '#app/data/workout/plans.ts';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { usePorts, useRecords } from '#app/state/services.ts';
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
  reason: string;
  isRefitted: boolean;
  makeLighter: () => void;
  takeSwap: (swapped: Workout) => void;
  approve: (workout: Workout) => void;
  discard: () => void;
}

export function useProposal(plan: Plan, constraints: Constraints): ProposalUnderReview {
  const records = useRecords();
  const navigation = useAppNavigation();
  const { clock } = usePorts();
  const toast = useToast();
  const { play } = usePlanNavigation();

  // An edit shows at once, and is taken back if it cannot be saved.
  const [edited, setEdited] = useState<Revision | null>(null);
  const draft = edited ?? { workout: plan.workout, reason: plan.reason };
  const workout = useMemo(() => fitted(draft.workout, constraints), [draft.workout, constraints]);

  const revise = useAction(
    async (next: Revision) => {
      setEdited(next);
      await revisePlan(records, plan.id, next).catch((error: unknown) => {
        setEdited(null);
        throw error;
      });
    },
    { allowsRepeats: true },
  );

  function edit(next: Revision, text: string) {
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
    return proposePlan(records, { ...values, ...edited, ...momentOf(clock) });
  });

  const discard = useAction(async () => {
    await discardPlan(records, plan.id);
    navigation.goBack();
    toast({ text: copy.review.discarded, action: { label: copy.undo, onPress: restore.run } });
  });

  return {
    workout,
    reason: draft.reason,
    isRefitted: workout !== draft.workout,
    makeLighter() {
      const lighter = lighten(draft.workout, constraints);
      if (!lighter) {
        toast({ text: copy.review.lightest });
        return;
      }
      // The coach's reason spoke of the minutes and effort that were just changed.
      edit({ workout: lighter, reason: copy.review.lighterReason }, copy.review.lightened(lighter));
    },
    takeSwap: (swapped) => edit({ workout: swapped, reason: draft.reason }, copy.review.swapped),
    approve: approve.run,
    discard: discard.run,
  };
}
