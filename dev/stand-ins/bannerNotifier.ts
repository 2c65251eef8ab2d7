import type { Clock } from '#app/ports/Clock.ts';
import type { Notifier, NotifierAccess, Reminder } from '#app/ports/Notifier.ts';
import { setting } from './setting.ts';

export function bannerNotifier(clock: Clock): Notifier {
  const access = setting<NotifierAccess>('notifierAccess', {
    permission: 'unasked',
    isExact: true,
  });
  const scheduled = setting<Reminder[]>('reminders', []);
  const allow = () => Promise.resolve(access.set({ permission: 'granted', isExact: true }));
  const without = (ids: string[]) => scheduled.get().filter(({ id }) => !ids.includes(id));
  return {
    access: () => Promise.resolve(access.get()),
    requestAccess: () => allow().then(access.get),
    openSettings: allow,
    pending: () => Promise.resolve(scheduled.get().filter(({ at }) => at > clock.now())),
    schedule: (reminder) => Promise.resolve(scheduled.set([...without([reminder.id]), reminder])),
    cancel: (ids) => Promise.resolve(scheduled.set(without(ids))),
  };
}
