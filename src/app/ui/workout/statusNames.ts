import type { PlanStatus } from '#core/records/kinds/plan.ts';

const NOT_STARTED = 'Not started';

export const STATUS_NAMES: Record<PlanStatus, string> = {
  proposed: NOT_STARTED,
  approved: NOT_STARTED,
  discarded: NOT_STARTED,
  in_progress: 'Paused',
  abandoned: 'Stopped early',
  completed: 'Completed',
};
