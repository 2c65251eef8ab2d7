import type { Entry, Value } from '#core/records/kinds.ts';
import type { PlanStatus } from '#core/records/kinds/plan.ts';
import { addDays, type Day } from '#core/time/day.ts';
import type { Records } from './store/records.ts';

export type Plan = Entry<'plan'>;
export type Proposal = Omit<Value<'plan'>, 'status' | 'completion'>;

async function newestPlan(records: Records, statuses: PlanStatus[]): Promise<Plan | null> {
  const newestOfEach = await Promise.all(
    statuses.map((facet) => records.latest('plan', 1, { facet })),
  );
  return newestOfEach.flat().sort((a, b) => b.createdAt.localeCompare(a.createdAt))[0] ?? null;
}

/** The plan that waits to be started. It was fitted to one day, and lapses with that day. */
export async function readPlanOnTable(records: Records, today: Day): Promise<Plan | null> {
  const plan = await newestPlan(records, ['proposed', 'approved']);
  // After a flight west, a plan made an hour ago can carry tomorrow's date.
  return plan && [today, addDays(today, 1)].includes(plan.date) ? plan : null;
}

export function readPlanInProgress(records: Records): Promise<Plan | null> {
  return newestPlan(records, ['in_progress']);
}

/** The newest plan that the member approved, whatever became of it. */
export function readLastApprovedPlan(records: Records): Promise<Plan | null> {
  return newestPlan(records, ['approved', 'in_progress', 'abandoned', 'completed']);
}

/** Puts a plan on the table in place of any earlier proposal, and gives its id. */
export function proposePlan(records: Records, proposal: Proposal): Promise<string> {
  return records.transaction(async (inside) => {
    const earlier = await newestPlan(inside, ['proposed', 'approved']);
    if (earlier) await inside.put('plan', earlier.id, { status: 'discarded' });
    return inside.add('plan', { ...proposal, status: 'proposed', completion: null });
  });
}
