import type { Records } from '#app/data/store/records.ts';
import type { Day } from '#core/time/day.ts';

/** For the rest of that day, every way to a workout first asks about warning signs. */
export function placeSafetyHold(records: Records, date: Day): Promise<void> {
  return records.put('safetyHold', date, { date });
}
