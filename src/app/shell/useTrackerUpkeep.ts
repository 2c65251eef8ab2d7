import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import type { Topic } from '#app/data/store/database.ts';
import { servicesAtom } from '#app/state/services.ts';
import { nowAtom, todayAtom, zoneAtom } from '#app/state/time.ts';
import { reconcileRemindersAtom } from '#app/state/tracking/reminders.ts';
import { refreshStepsAtom } from '#app/state/tracking/steps.ts';
import { MINUTE_MS } from '#core/time/day.ts';

/** Every zone's midnight is a multiple of this, so a new day is read at once. */
const STEP_READ_INTERVAL_MS = 5 * MINUTE_MS;

const REMINDER_TOPICS: Topic[] = ['injection', 'injectionSchedule', 'everything'];
const STEP_TOPICS: Topic[] = ['profile', 'everything'];

const placeAndDayAtom = atom((get) => `${get(zoneAtom)} ${get(todayAtom)}`);
const stepIntervalAtom = atom((get) => Math.floor(get(nowAtom) / STEP_READ_INTERVAL_MS));

/**
 * Runs `work` at launch, on a return to the foreground, in each new `period`, and after any commit
 * to `topics`, whether a screen, a sync, an import or a wipe made it.
 */
function useUpkeep(
  work: () => Promise<void>,
  topics: readonly Topic[],
  period: string | number,
): void {
  const { database, ports } = useAtomValue(servicesAtom);

  useEffect(() => {
    const run = () => void work().catch((error: unknown) => ports.crashes.report(error));
    run();
    const leaveClock = ports.clock.subscribe(run);
    const leaveDatabase = database.subscribe((changed) => {
      if (topics.some((topic) => changed.has(topic))) run();
    });
    return () => {
      leaveClock();
      leaveDatabase();
    };
  }, [work, topics, period, database, ports]);
}

export function useTrackerUpkeep(): void {
  useUpkeep(useSetAtom(reconcileRemindersAtom), REMINDER_TOPICS, useAtomValue(placeAndDayAtom));
  useUpkeep(useSetAtom(refreshStepsAtom), STEP_TOPICS, useAtomValue(stepIntervalAtom));
}
