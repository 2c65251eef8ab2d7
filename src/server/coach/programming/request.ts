import type { Wishes } from '#core/plan/wishes.ts';
import type { Workout } from '#core/plan/workout.ts';
import type { TrainingDay } from '#core/training/readiness.ts';

export interface CurrentPlan {
  workout: Workout;
  /** `adjust` keeps as much of it as the wishes allow. `replace` looks for different moves. */
  change: 'adjust' | 'replace';
}

export interface PlanRequest extends TrainingDay {
  wishes: Wishes;
  /** The plan on the table, when the member is asking to change it. */
  current: CurrentPlan | null;
}

export interface Proposal {
  workout: Workout;
  /** One sentence for the member. */
  reason: string;
}
