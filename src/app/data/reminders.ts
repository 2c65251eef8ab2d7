import type { NotifierAccess } from '#app/ports/Notifier.ts';
import type { Ports } from '#app/ports/Ports.ts';
import { daysAround } from '#core/injections/nearby.ts';
import {
  isSameReminder,
  plannedReminders,
  type Reminder,
} from '#core/reminders/plannedReminders.ts';
import { dayAt, HOUR_MS } from '#core/time/day.ts';
import { createQueue } from './createQueue.ts';
import { readSchedule } from './profile.ts';
import type { Records } from './store/records.ts';

/** Android may hold an inexact alarm this long, and opening the app meanwhile must not lose it. */
const LATE_DELIVERY_MS = HOUR_MS;

export interface ReminderKeeper {
  /** Makes the phone's pending reminders the planned ones. Calls run one at a time. */
  reconcile(): Promise<NotifierAccess>;
}

function missingFrom(others: readonly Reminder[], reminders: readonly Reminder[]): Reminder[] {
  return reminders.filter((reminder) => !others.some((other) => isSameReminder(reminder, other)));
}

export function createReminderKeeper(
  records: Records,
  { notifier, clock }: Pick<Ports, 'notifier' | 'clock'>,
): ReminderKeeper {
  const inTurn = createQueue();
  // Android drops alarms on a force stop or a change of alarm access, and still lists them. So all
  // are set again once per launch, and whenever that access differs from what they were set with.
  let armedWith: NotifierAccess | undefined;

  async function readPlanned(): Promise<Reminder[]> {
    const zone = clock.zone();
    const now = clock.now();
    const [schedule, injections] = await Promise.all([
      readSchedule(records),
      records.between('injection', daysAround(dayAt(now, zone))),
    ]);
    return plannedReminders({ schedule, injections, after: now - LATE_DELIVERY_MS, zone });
  }

  async function reconcile(): Promise<NotifierAccess> {
    const [access, pending, planned] = await Promise.all([
      notifier.access(),
      notifier.pending(),
      readPlanned(),
    ]);

    const stale = missingFrom(planned, pending);
    if (stale.length > 0) await notifier.cancel(stale.map(({ id }) => id));
    if (access.permission !== 'granted') return access;

    const unset = armedWith?.isExact === access.isExact ? missingFrom(pending, planned) : planned;
    for (const reminder of unset) {
      if (reminder.at > clock.now()) await notifier.schedule(reminder);
    }
    armedWith = access;
    return access;
  }

  return { reconcile: () => inTurn(reconcile) };
}
