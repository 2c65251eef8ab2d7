import { atom } from 'jotai';
import { liveAtom } from '#app/state/liveAtom.ts';
import { scheduleAtom } from '#app/state/profile.ts';
import { todayAtom, zoneAtom } from '#app/state/time.ts';
import { reminderObstacleAtom } from '#app/state/tracking/reminders.ts';
import { injectionStatus } from '#core/injections/status.ts';
import { weekdayOf } from '#core/time/day.ts';

/** Undefined while loading, and null for an empty log. */
export const lastInjectionAtom = liveAtom(
  ['injection'],
  async (records) => (await records.latest('injection', 1))[0] ?? null,
);

export const statusAtom = atom((get) => {
  const schedule = get(scheduleAtom);
  const last = get(lastInjectionAtom);
  if (!schedule || last === undefined) return undefined;
  return injectionStatus({ slot: schedule.slot, last, today: get(todayAtom), zone: get(zoneAtom) });
});

/** True all day, logged or not, so that the card does not move when it has just been used. */
export const isInjectionDayAtom = atom(
  (get) => get(scheduleAtom)?.slot?.weekday === weekdayOf(get(todayAtom)),
);

/** Null too when no reminder is wanted, since there is then nothing to fix. */
export const obstacleAtom = atom((get) => {
  const schedule = get(scheduleAtom);
  return schedule?.slot && schedule.remindersOn ? get(reminderObstacleAtom) : null;
});
