import { readSchedule } from '#app/data/profile.ts';
import type { Records } from '#app/data/store/records.ts';
import { takeTurns } from '#app/data/takeTurns.ts';
import type { Ports } from '#app/ports/Ports.ts';
import { daysAround } from '#core/injections/nearby.ts';
import {
  isSameReminder,
  plannedReminders,
  type Reminder,
} from '#core/reminders/plannedReminders.ts';
import { dayAt } from '#core/time/day.ts';

export interface ReminderKeeper {
  /** Makes the phone's pending reminders the planned ones. Calls run one at a time. */
  reconcile(): Promise<void>;
}

function missingFrom(others: readonly Reminder[], reminders: readonly Reminder[]): Reminder[] {
  return reminders.filter((reminder) => !others.some((other) => isSameReminder(reminder, other)));
}

export function createReminderKeeper(
  records: Records,
  { notifier, clock }: Pick<Ports, 'notifier' | 'clock'>,
): ReminderKeeper {
  const inTurn = takeTurns();

  async function readPlanned(): Promise<Reminder[]> {
    const zone = clock.zone();
    const now = clock.now();
    const [schedule, injections] = await Promise.all([
      readSchedule(records),
      records.between('injection', daysAround(dayAt(now, zone))),
    ]);
    return plannedReminders({ schedule, injections, after: now, zone });
  }

  async function reconcile(): Promise<void> {
    // Planning comes first, so that a reminder falling due meanwhile is never taken for stale.
    const planned = await readPlanned();
    const [{ permission }, pending] = await Promise.all([notifier.access(), notifier.pending()]);

    const stale = missingFrom(planned, pending);
    if (stale.length > 0) await notifier.cancel(stale.map(({ id }) => id));
    if (permission !== 'granted') return;

    for (const reminder of missingFrom(pending, planned)) {
      if (reminder.at > clock.now()) await notifier.schedule(reminder);
    }
  }

  return { reconcile: () => inTurn(reconcile) };
}
