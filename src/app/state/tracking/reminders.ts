import { atom, useAtomValue, useSetAtom } from 'jotai';
import { createReminderKeeper } from '#app/data/tracking/reminders.ts';
import type { NotifierAccess } from '#app/ports/Notifier.ts';
import { servicesAtom } from '#app/state/services.ts';

const keeperAtom = atom((get) => {
  const { records, ports } = get(servicesAtom);
  return createReminderKeeper(records, ports);
});

/** The system remembers the answer and the member can change it there, so it is never stored. */
const accessAtom = atom<NotifierAccess | undefined>(undefined);

/** True when the phone refused the last attempt to set the reminders. */
const areRemindersStuckAtom = atom(false);

export type ReminderObstacle = 'unasked' | 'denied' | 'stuck' | 'inexact';

/** What would keep a reminder from arriving on time on this phone, if anything. */
export const reminderObstacleAtom = atom((get): ReminderObstacle | null => {
  const access = get(accessAtom);
  if (access && access.permission !== 'granted') return access.permission;
  if (get(areRemindersStuckAtom)) return 'stuck';
  return access?.isExact === false ? 'inexact' : null;
});

export const reconcileRemindersAtom = atom(null, async (get, set) => {
  const { notifier, crashes } = get(servicesAtom).ports;
  try {
    set(accessAtom, await notifier.access());
    await get(keeperAtom).reconcile();
    set(areRemindersStuckAtom, false);
  } catch (error) {
    crashes.report(error);
    set(areRemindersStuckAtom, true);
  }
});

const requestAtom = atom(null, async (get, set) => {
  const access = await get(servicesAtom).ports.notifier.requestAccess();
  set(accessAtom, access);
  void set(reconcileRemindersAtom);
  return access;
});

export interface NotificationAccess {
  /** Undefined while first loading. */
  access: NotifierAccess | undefined;
  /** Asks the system, and sets the reminders if it agrees. */
  request: () => Promise<NotifierAccess>;
}

export function useNotificationAccess(): NotificationAccess {
  return { access: useAtomValue(accessAtom), request: useSetAtom(requestAtom) };
}
