import { readProfile, readSchedule } from '#app/data/profile.ts';
import type { Records } from '#app/data/store/records.ts';
import { readStreak } from '#app/data/tracking/streak.ts';
import { readGlassCount } from '#app/data/tracking/water.ts';
import { readPlanOnTable } from '#app/data/workout/plans.ts';
import { readSessions, readTrainingHistory } from '#app/data/workout/trainingHistory.ts';
import { type CoachRequest, MAX_THREAD_LENGTH, type ThreadMessage } from '#core/api/coach.ts';
import type { Facts } from '#core/coach/facts.ts';
import { gainsIn } from '#core/coach/gains.ts';
import { preferencesSchema } from '#core/plan/preferences.ts';
import type { Profile } from '#core/records/kinds/profile.ts';
import type { Day } from '#core/time/day.ts';

async function readWeighIns(records: Records): Promise<Facts['weighIns']> {
  const [first, [latest]] = await Promise.all([
    records.earliest('weight'),
    records.latest('weight', 1),
  ]);
  if (!first || !latest) return null;
  return {
    first: { date: first.date, kg: first.kg },
    latest: { date: latest.date, kg: latest.kg },
  };
}

async function readChairStands(records: Records): Promise<Facts['chairStands']> {
  const [first, [latest]] = await Promise.all([
    records.earliest('chairStand'),
    records.latest('chairStand', 1),
  ]);
  if (!first || !latest) return null;
  return {
    first: { date: first.date, count: first.count },
    latest: { date: latest.date, count: latest.count },
  };
}

async function readFacts(records: Records, profile: Profile, today: Day): Promise<Facts> {
  const [streakDays, weighIns, glassesToday, [injection], schedule, sessions, chairStands] =
    await Promise.all([
      readStreak(records, today),
      readWeighIns(records),
      readGlassCount(records, today),
      records.latest('injection', 1),
      readSchedule(records),
      readSessions(records),
      readChairStands(records),
    ]);

  return {
    streakDays,
    stepGoal: profile.stepGoal,
    weightUnit: profile.weightUnit,
    goalWeightKg: profile.goalWeightKg,
    weighIns,
    glassesToday,
    waterGoalGlasses: profile.waterGoalGlasses,
    lastInjection: injection
      ? { date: injection.taken.date, site: injection.site, side: injection.side }
      : null,
    injectionSlot: schedule.slot,
    gains: gainsIn(sessions),
    chairStands,
  };
}

/** Yesterday's sore knee and yesterday's unanswered question have no say today. */
async function readThread(records: Records, today: Day): Promise<ThreadMessage[]> {
  const newestFirst = await records.latest('chatMessage', MAX_THREAD_LENGTH);
  return newestFirst
    .filter(({ date }) => date >= today)
    .map(({ role, text, kind, understood }) => ({ role, text, kind, understood }))
    .reverse();
}

/** Call it before the new message is stored, so that the thread holds only what came earlier. */
export async function readCoachRequest(
  records: Records,
  { text, today }: Pick<CoachRequest, 'text' | 'today'>,
): Promise<CoachRequest> {
  const profile = await readProfile(records);
  const [history, facts, thread, plan, hold] = await Promise.all([
    readTrainingHistory(records, today),
    readFacts(records, profile, today),
    readThread(records, today),
    readPlanOnTable(records, today),
    records.get('safetyHold', today),
  ]);

  return {
    text,
    today,
    // Parsing leaves out the rest of the profile, which the coach has no need to see.
    preferences: preferencesSchema.parse(profile),
    history,
    facts,
    thread,
    current: plan && { workout: plan.workout, wishes: plan.wishes, reason: plan.reason },
    safetyHold: hold !== null,
  };
}
