import { findExercise } from '#core/catalog/catalog.ts';
import type { Caution, Joint } from '#core/catalog/exercise.ts';
import { constraintsFor, isAllowed } from '#core/plan/constraints.ts';
import type { Preferences } from '#core/plan/preferences.ts';
import { type Day, daysBetween } from '#core/time/day.ts';
import { checkInOn, ENERGY, gentleCause, type TrainingDay } from './readiness.ts';

export const CHAIR_STAND_SECONDS = 30;
export const CHAIR_STAND_INTERVAL_DAYS = 28;
export const CHAIR_STAND_MOVE_ID = 'chair-sit-to-stand';

const JOINTS_AT_RISK: readonly Joint[] = ['knee', 'hip'];
const CAUTIONS_AT_RISK: readonly Caution[] = ['balance', 'bloodPressure'];

/** The count is brisk and nobody is watching, so it is offered to fewer people than the slow move. */
export function mayCountChairStands(preferences: Preferences): boolean {
  const { protect, cautions, needsClearance } = preferences.limits;
  const move = findExercise(CHAIR_STAND_MOVE_ID);
  return (
    move !== undefined &&
    isAllowed(move, constraintsFor(preferences, {})) &&
    needsClearance.length === 0 &&
    !protect.some((joint) => JOINTS_AT_RISK.includes(joint)) &&
    !cautions.some((caution) => CAUTIONS_AT_RISK.includes(caution))
  );
}

/**
 * Due from the day after the first workout, then four weeks after the last count or "Not now".
 * It waits for a day with some energy and fresh legs, so that counts can be compared.
 */
export function isChairStandDue(member: TrainingDay, lastAnsweredOn: Day | null): boolean {
  const { today, preferences, history } = member;
  const energy = checkInOn(today, history)?.energy;
  return (
    mayCountChairStands(preferences) &&
    history.lastWorkoutOn !== null &&
    history.lastWorkoutOn < today &&
    energy !== ENERGY.low &&
    gentleCause(member, energy) === null &&
    (lastAnsweredOn === null || daysBetween(lastAnsweredOn, today) >= CHAIR_STAND_INTERVAL_DAYS)
  );
}
