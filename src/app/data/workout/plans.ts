import type { Moment } from '#app/data/moment.ts';
import type { Records } from '#app/data/store/records.ts';
import type { Workout } from '#core/plan/workout.ts';
import type { Entry, Value } from '#core/records/kinds.ts';
import { PLAN_STATUSES, type PlanStatus } from '#core/records/kinds/plan.ts';
import type { Playback } from '#core/session/playback.ts';
import { workDone } from '#core/session/workDone.ts';
import { addDays, type Day, type DayRange } from '#core/time/day.ts';

export type Plan = Entry<'plan'>;
export type Proposal = Omit<Value<'plan'>, 'status' | 'completion'>;
export type Revision = Pick<Plan, 'workout' | 'reason'>;

const WAITING: PlanStatus[] = ['proposed', 'approved'];

async function newestPlan(records: Records, statuses: PlanStatus[]): Promise<Plan | null> {
  const newestOfEach = await Promise.all(
    statuses.map((facet) => records.latest('plan', 1, { facet })),
  );
  return newestOfEach.flat().sort((a, b) => b.createdAt.localeCompare(a.createdAt))[0] ?? null;
}

/** Whether a plan waits to be started. It was fitted to one day, and lapses with that day. */
export function isOnTable({ status, date }: Plan, today: Day): boolean {
  // After a flight west, a plan made an hour ago can carry tomorrow's date.
  return WAITING.includes(status) && [today, addDays(today, 1)].includes(date);
}

export async function readPlanOnTable(records: Records, today: Day): Promise<Plan | null> {
  const plan = await newestPlan(records, WAITING);
  return plan && isOnTable(plan, today) ? plan : null;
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
    const earlier = await newestPlan(inside, WAITING);
    if (earlier) await inside.put('plan', earlier.id, { status: 'discarded' });
    return inside.add('plan', { ...proposal, status: 'proposed', completion: null });
  });
}

/** Changes nothing if the plan has moved on meanwhile, as it may have on another phone. */
function changeFrom(
  records: Records,
  planId: string,
  statuses: PlanStatus[],
  changes: Partial<Value<'plan'>>,
): Promise<void> {
  return records.transaction(async (inside) => {
    const plan = await inside.get('plan', planId);
    if (plan && statuses.includes(plan.status)) await inside.put('plan', planId, changes);
  });
}

export function revisePlan(
  records: Records,
  planId: string,
  { workout, reason }: Revision,
): Promise<void> {
  return changeFrom(records, planId, WAITING, { workout, reason });
}

export function approvePlan(records: Records, planId: string, workout: Workout): Promise<void> {
  return changeFrom(records, planId, WAITING, { workout, status: 'approved' });
}

export function discardPlan(records: Records, planId: string): Promise<void> {
  return changeFrom(records, planId, WAITING, { status: 'discarded' });
}

export function abandonPlan(records: Records, planId: string): Promise<void> {
  return changeFrom(records, planId, ['approved', 'in_progress'], { status: 'abandoned' });
}

/** Only one workout is under way at a time, so starting one ends any other. */
export function startPlan(records: Records, planId: string): Promise<void> {
  return records.transaction(async (inside) => {
    const other = await readPlanInProgress(inside);
    if (other && other.id !== planId) await abandonPlan(inside, other.id);
    await changeFrom(inside, planId, ['approved'], { status: 'in_progress' });
  });
}

/** The first completion stands, so finishing again on another phone moves no streak day. */
export function completePlan(
  records: Records,
  planId: string,
  { workout, log }: Playback,
  moment: Moment,
): Promise<void> {
  const completion = { ...workDone(log), date: moment.date, completedAt: moment.createdAt };
  const unfinished = PLAN_STATUSES.filter((status) => status !== 'completed');
  return changeFrom(records, planId, unfinished, { status: 'completed', workout, completion });
}

export function readCompletedPlans(records: Records, days: DayRange): Promise<Plan[]> {
  return records.between('plan', days, { facet: 'completed' });
}
