import { SECOND_MS } from '#core/time/day.ts';
import type { Job } from '#server/jobs/runJobs.ts';
import { runDueChecks } from './checkSubscription.ts';

export const ENTITLEMENT_JOBS: Job[] = [
  { name: 'check subscriptions', everyMs: 5 * SECOND_MS, run: runDueChecks },
];
