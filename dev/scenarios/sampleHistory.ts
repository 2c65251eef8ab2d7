import { v4 as uuid } from 'uuid';
import { momentOf } from '#app/data/moment.ts';
import { readProfile, readSchedule, saveProfile, saveSchedule } from '#app/data/profile.ts';
import type { Records } from '#app/data/store/records.ts';
import { readTrainingHistory } from '#app/data/workout/trainingHistory.ts';
import type { Clock } from '#app/ports/Clock.ts';
import { isOnboarded } from '#core/records/kinds/profile.ts';
import { addDays, daysBetween, daysIn, lastDays } from '#core/time/day.ts';
import { NO_HISTORY } from '#core/training/history.ts';
import { planWorkout } from '#server/coach/programming/planWorkout.ts';
import { isWorkoutDay, SAMPLE_SLOT, trackerLogs, workoutLogs } from './sampleDay.ts';

/** Only the latest plans build on one another, which keeps ten years quick to make. */
const DAYS_OF_PROGRESS = 84;

/** Fills the empty days before today, and finishes onboarding if that is still to do. */
export async function addSampleHistory(
  records: Records,
  clock: Clock,
  dayCount: number,
): Promise<void> {
  const { date: today, createdAt } = momentOf(clock);
  const zone = clock.zone();
  const profile = await readProfile(records);
  if (!isOnboarded(profile)) {
    await saveProfile(records, { createdAt, disclaimerAcceptedAt: createdAt, waterGoalGlasses: 8 });
  }
  if (!(await readSchedule(records)).slot) {
    await saveSchedule(records, { slot: SAMPLE_SLOT, timezone: zone });
  }

  const range = lastDays(dayCount, addDays(today, -1));
  const filled = new Set(await records.days('checkIn', range));
  const days = daysIn(range)
    .filter((date) => !filled.has(date))
    .map((date) => ({ date, zone, daysAgo: daysBetween(date, today) }));

  await records.transaction(async (inside) => {
    await inside.apply(days.flatMap((day) => trackerLogs(day, uuid())));

    for (const day of days.filter(({ date }) => isWorkoutDay(date))) {
      const history =
        day.daysAgo > DAYS_OF_PROGRESS ? NO_HISTORY : await readTrainingHistory(inside, day.date);
      const proposal = planWorkout({
        today: day.date,
        preferences: profile,
        history,
        wishes: {},
        current: null,
      });
      if (proposal) await inside.apply(workoutLogs(day, uuid(), proposal));
    }
  });
}
