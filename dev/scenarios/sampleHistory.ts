import { v4 as uuid } from 'uuid';
import { momentOf } from '#app/data/moment.ts';
import { readProfile, readSchedule, saveProfile, saveSchedule } from '#app/data/profile.ts';
import type { Records } from '#app/data/store/records.ts';
import type { Clock } from '#app/ports/Clock.ts';
import { addDays, daysBetween, daysIn, lastDays } from '#core/time/day.ts';
import { NO_HISTORY } from '#core/training/history.ts';
import { planWorkout } from '#server/coach/programming/planWorkout.ts';
import { SAMPLE_SLOT, sampleDay } from './sampleDay.ts';

/** Fills the empty days before today, and finishes onboarding if that is still to do. */
export async function addSampleHistory(
  records: Records,
  clock: Clock,
  dayCount: number,
): Promise<void> {
  const { date: today, createdAt } = momentOf(clock);
  const zone = clock.zone();
  const profile = await readProfile(records);
  if (profile.createdAt === null) {
    await saveProfile(records, { createdAt, disclaimerAcceptedAt: createdAt, waterGoalGlasses: 8 });
  }
  if (!(await readSchedule(records)).slot)
    await saveSchedule(records, { slot: SAMPLE_SLOT, timezone: zone });

  const range = lastDays(dayCount, addDays(today, -1));
  const filled = new Set(await records.days('checkIn', range));
  const emptyDays = daysIn(range).filter((date) => !filled.has(date));

  await records.apply(
    emptyDays.flatMap((date) => {
      const proposal = planWorkout({
        today: date,
        preferences: profile,
        history: NO_HISTORY,
        wishes: {},
        current: null,
      });
      const day = proposal && {
        date,
        daysAgo: daysBetween(date, today),
        zone,
        workout: proposal.workout,
      };
      return day ? sampleDay(day, uuid()) : [];
    }),
  );
}
