import type { Focus } from '#core/catalog/exercise.ts';
import { STRENGTH_GROUPS, type StrengthGroup } from '#core/catalog/groups.ts';
import type { Wishes } from '#core/plan/wishes.ts';
import { addDays, daysBetween, weekdayOf } from '#core/time/day.ts';
import {
  checkInOn,
  countDays,
  ENERGY,
  type GentleCause,
  gentleCause,
  MAX_STRENGTH_DAYS,
  recoveringGroups,
  workoutsThisWeek,
} from '#core/training/readiness.ts';
import type { PlanRequest } from './request.ts';

export const BREAK_DAYS = 14;
const MIN_STRENGTH_DAYS = 2;

const GROUPS_OF_FOCUS: Partial<Record<Focus, readonly StrengthGroup[]>> = {
  upper: ['push', 'pull'],
  lower: ['legs'],
  core: ['core'],
};

export type Cause =
  | GentleCause
  | 'extra'
  | 'lowEnergy'
  | 'lowLately'
  | 'afterBreak'
  | 'atGentlest'
  | 'stillRecovering'
  | 'secondOfWeek'
  | 'recovery'
  | 'partRecovery'
  | 'weekDone'
  | 'ordinary';

/** What kind of day it is, before any move is chosen. */
export interface Outlook {
  /** `eased` is the usual plan made lighter. `gentle` has no strength work at all. */
  effort: 'usual' | 'eased' | 'gentle';
  /** The groups that may work today. */
  groups: readonly StrengthGroup[];
  cause: Cause;
}

function asksForStrength({ focus, equipment = [], effort }: Wishes): boolean {
  return Boolean(focus && GROUPS_OF_FOCUS[focus]) || equipment.length > 0 || effort === 'harder';
}

function causeToEase({ today, preferences, history, wishes }: PlanRequest): Cause | null {
  const energy = wishes.energy ?? checkInOn(today, history)?.energy;
  if (energy !== undefined && energy <= ENERGY.low) return 'lowEnergy';
  if (wishes.extra) return 'extra';
  if (daysBetween(history.lastWorkoutOn ?? today, today) >= BREAK_DAYS) return 'afterBreak';
  if (history.stage?.change === 'atGentlest') return 'atGentlest';

  const unexpectedLows = history.checkIns.filter(
    (checkIn) =>
      checkIn.energy <= ENERGY.low && !preferences.lowDays.includes(weekdayOf(checkIn.date)),
  );
  const isRunDown = unexpectedLows.length > 1 && unexpectedLows.at(-1)?.date === addDays(today, -1);
  return energy === undefined && isRunDown ? 'lowLately' : null;
}

/** Rests the groups that need it, unless the member asked for them or the week would go without. */
function outlookForMuscles(request: PlanRequest): Outlook {
  const { today, preferences, wishes } = request;
  const week = workoutsThisWeek(request);
  const recovering = recoveringGroups(request);
  const daysTrained = (group: StrengthGroup) =>
    countDays(week.filter(({ groups }) => groups.includes(group)));
  const ready = STRENGTH_GROUPS.filter(
    (group) => !recovering.includes(group) && daysTrained(group) < MAX_STRENGTH_DAYS,
  );

  const gearNeedsMore =
    Boolean(wishes.equipment?.length) && ready.every((group) => group === 'core');
  const asked =
    (wishes.focus && GROUPS_OF_FOCUS[wishes.focus]) ?? (gearNeedsMore && STRENGTH_GROUPS);
  if (asked) {
    const groups = [...new Set([...asked, ...ready])];
    return asked.some((group) => recovering.includes(group))
      ? { effort: 'eased', groups, cause: 'stillRecovering' }
      : { effort: 'usual', groups, cause: 'ordinary' };
  }

  const needsNoStrength =
    (wishes.focus === 'cardio' || wishes.focus === 'mobility') && !wishes.equipment?.length;
  if (needsNoStrength) return { effort: 'usual', groups: [], cause: 'ordinary' };
  if (wishes.focus || ready.length === STRENGTH_GROUPS.length) {
    return { effort: 'usual', groups: ready, cause: 'ordinary' };
  }

  const ordinaryDays = countDays(
    week.filter(({ date }) => !preferences.lowDays.includes(weekdayOf(date))),
  );
  const isBehind = recovering.some((group) => daysTrained(group) < MIN_STRENGTH_DAYS);
  if (isBehind && ordinaryDays >= MIN_STRENGTH_DAYS && week.every(({ date }) => date < today)) {
    return { effort: 'eased', groups: STRENGTH_GROUPS, cause: 'secondOfWeek' };
  }

  if (ready.length > 0) return { effort: 'usual', groups: ready, cause: 'partRecovery' };
  return { effort: 'usual', groups: [], cause: recovering.length > 0 ? 'recovery' : 'weekDone' };
}

export function outlookFor(request: PlanRequest): Outlook {
  const { today, history, wishes } = request;
  const energy = wishes.energy ?? checkInOn(today, history)?.energy;

  const gentle = gentleCause(request, energy) ?? (wishes.extra ? 'extra' : null);
  if (gentle && !asksForStrength(wishes)) return { effort: 'gentle', groups: [], cause: gentle };

  const outlook = outlookForMuscles(request);
  const cause = causeToEase(request);
  return cause ? { ...outlook, effort: 'eased', cause } : outlook;
}
