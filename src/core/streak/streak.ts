import { addDays, type Day } from '#core/time/day.ts';

/** Consecutive days with a completed workout or a met step goal. Today still has time to count. */
export function streakOf(activeDays: ReadonlySet<Day>, today: Day): number {
  // After a flight west, the latest active day can be tomorrow.
  const latest = [1, 0, -1]
    .map((offset) => addDays(today, offset))
    .find((day) => activeDays.has(day));
  if (!latest) return 0;

  let length = 1;
  while (activeDays.has(addDays(latest, -length))) length += 1;
  return length;
}
