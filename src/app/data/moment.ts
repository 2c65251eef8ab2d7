import type { Clock } from '#app/ports/Clock.ts';
import { type Day, dayAt, type Instant, instantAt } from '#core/time/day.ts';

export interface Moment {
  date: Day;
  createdAt: Instant;
}

/** The two time fields of a record that is made now. */
export function momentOf(clock: Clock): Moment {
  const now = clock.now();
  return { date: dayAt(now, clock.zone()), createdAt: instantAt(now) };
}
