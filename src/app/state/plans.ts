import { readPlanOnTable } from '#app/data/plans.ts';
import { liveAtom } from './liveAtom.ts';
import { todayAtom } from './time.ts';

/** Today's plan that waits to be started, or null. */
export const planOnTableAtom = liveAtom(['plan'], (records, get) =>
  readPlanOnTable(records, get(todayAtom)),
);
