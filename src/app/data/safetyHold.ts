import type { Day } from '#core/time/day.ts';
import type { Records } from './store/records.ts';

/** For the rest of that day, every way to a workout first asks about warning signs. */
export function placeSafetyHold(records: Records, date: Day): Promise<void> {
  return records.put('safetyHold', date, { date });
}
