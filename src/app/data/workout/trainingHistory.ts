import type { Records } from '#app/data/store/records.ts';
import { readStepTotals } from '#app/data/tracking/steps.ts';
import { type Day, lastDays } from '#core/time/day.ts';
import { RECENT_DAYS, type TrainingHistory } from '#core/training/history.ts';
import { LOW_DAY_WINDOW_DAYS } from '#core/training/lowDays.ts';
import { type Session, sessionsOf } from '#core/training/sessions.ts';
import { SESSIONS_READ, summariseTraining } from '#core/training/summarise.ts';

/** The latest completed workouts with their feedback, oldest first. */
export async function readSessions(records: Records): Promise<Session[]> {
  const [plans, feedback] = await Promise.all([
    records.latest('plan', SESSIONS_READ, { facet: 'completed' }),
    records.latest('feedback', SESSIONS_READ),
  ]);
  return sessionsOf(plans, feedback);
}

export async function readTrainingHistory(records: Records, today: Day): Promise<TrainingHistory> {
  const recent = lastDays(RECENT_DAYS, today);
  const [sessions, checkIns, steps, injections] = await Promise.all([
    readSessions(records),
    records.between('checkIn', lastDays(LOW_DAY_WINDOW_DAYS, today)),
    readStepTotals(records, recent),
    records.between('injection', recent),
  ]);
  const injectionDays = injections.map(({ taken }) => taken.date);
  return summariseTraining({ sessions, checkIns, steps, injectionDays }, today);
}
