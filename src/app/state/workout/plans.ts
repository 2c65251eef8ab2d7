import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { type Plan, readPlanOnTable } from '#app/data/workout/plans.ts';
import { liveAtom } from '#app/state/liveAtom.ts';
import { profileAtom } from '#app/state/profile.ts';
import { todayAtom } from '#app/state/time.ts';
import { type Constraints, constraintsFor } from '#core/plan/constraints.ts';
import type { Workout } from '#core/plan/workout.ts';
import { fitted } from '#core/session/fitted.ts';

/** Today's plan that waits to be started, or null. */
export const planOnTableAtom = liveAtom(['plan'], (records, get) =>
  readPlanOnTable(records, get(todayAtom)),
);

/** The plan that just passed the gate. The player opens paused on any other, as after a link. */
export const admittedPlanIdAtom = atom<string | null>(null);

/** Today's limits, together with what was asked of this plan. */
export function useConstraints({ wishes }: Plan): Constraints {
  const profile = useAtomValue(profileAtom);
  return useMemo(() => constraintsFor(profile, wishes), [profile, wishes]);
}

/** Holds no move that the limits have ruled out since. Null when they leave too little of it. */
export function useFittedWorkout(plan: Plan): Workout | null {
  return fitted(plan.workout, useConstraints(plan));
}
