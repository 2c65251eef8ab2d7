import { STRENGTH_GROUPS, type StrengthGroup } from '#core/catalog/groups.ts';
import type { Preferences } from '#core/plan/preferences.ts';
import type { Energy } from '#core/plan/wishes.ts';
import type { Value } from '#core/records/kinds.ts';
import { addDays, type Day, weekdayOf, weekOf } from '#core/time/day.ts';
import type { DoneWorkout, TrainingHistory } from './history.ts';

export const ENERGY = { drained: 1, low: 2, okay: 3, good: 4 } as const;
export const MAX_STRENGTH_DAYS = 3;
const DAYS_AFTER_INJECTION = 2;

/** One member on one day. The week strip and the coach both read it, so that they agree. */
export interface TrainingDay {
  today: Day;
  preferences: Preferences;
  history: TrainingHistory;
}

export function checkInOn(day: Day, { checkIns }: TrainingHistory): Value<'checkIn'> | undefined {
  return checkIns.find(({ date }) => date === day);
}

export type GentleCause = 'drained' | 'lowDay' | 'afterInjection';

/** Why today is for gentle movement only, if it is. A good check-in outranks a marked low day. */
export function gentleCause(
  { today, preferences, history }: TrainingDay,
  energy: Energy | undefined,
): GentleCause | null {
  if (energy === ENERGY.drained) return 'drained';
  if (energy !== undefined && energy >= ENERGY.good) return null;
  if (preferences.lowDays.includes(weekdayOf(today))) return 'lowDay';
  if (energy !== ENERGY.low) return null;

  const since = addDays(today, -DAYS_AFTER_INJECTION);
  return history.injectionDays.some((day) => day >= since) ? 'afterInjection' : null;
}

/** The groups that worked yesterday or today, and so have not had their 48 hours. */
export function recoveringGroups({ today, history }: TrainingDay): StrengthGroup[] {
  const yesterday = addDays(today, -1);
  return STRENGTH_GROUPS.filter((group) =>
    history.workouts.some(({ date, groups }) => date >= yesterday && groups.includes(group)),
  );
}

export function workoutsThisWeek({ today, history }: TrainingDay): DoneWorkout[] {
  const { from, to } = weekOf(today);
  return history.workouts.filter(({ date }) => date >= from && date <= to);
}

export function countDays(workouts: readonly DoneWorkout[]): number {
  return new Set(workouts.map(({ date }) => date)).size;
}
