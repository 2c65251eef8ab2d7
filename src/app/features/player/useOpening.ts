import { useStore } from 'jotai';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { type Plan, startPlan } from '#app/data/workout/plans.ts';
import { readPlayback } from '#app/data/workout/playback.ts';
import { useAppNavigation } from '#app/navigation/routes.ts';
import { servicesAtom } from '#app/state/services.ts';
import type { AtomStore } from '#app/state/startState.ts';
import { toastAtom } from '#app/state/toast.ts';
import { admittedPlanIdAtom } from '#app/state/workout/plans.ts';
import { type Playback, resume } from '#core/session/playback.ts';

interface Opening {
  plan: Plan;
  initial: Playback;
}

async function open(state: AtomStore, planId: string): Promise<Opening | null> {
  const services = state.get(servicesAtom);
  const isAdmitted = state.get(admittedPlanIdAtom) === planId;
  state.set(admittedPlanIdAtom, null);
  // An offer to undo an edit of the plan would cover the controls, and comes too late now.
  state.set(toastAtom, null);

  const plan = await services.records.get('plan', planId);
  if (plan?.status !== 'approved' && plan?.status !== 'in_progress') return null;
  const playback = await readPlayback(services, plan);
  if (!playback) return null;

  await startPlan(services.records, planId);
  return { plan, initial: isAdmitted ? resume(playback, services.ports.clock.now()) : playback };
}

/**
 * Reads a workout once, so that no sync or expiry can take it away part-way through. A plan that
 * cannot be played, such as one that was never approved, opens in its review instead.
 */
export function useOpening(planId: string): Opening | undefined {
  const state = useStore();
  const navigation = useAppNavigation();
  const { showBoundary } = useErrorBoundary();
  const [opening, setOpening] = useState<Opening | null>();

  useEffect(() => {
    open(state, planId).then(setOpening, showBoundary);
  }, [state, planId, showBoundary]);

  useEffect(() => {
    if (opening === null) navigation.popTo('PlanReview', { planId });
  }, [opening, navigation, planId]);

  return opening ?? undefined;
}
