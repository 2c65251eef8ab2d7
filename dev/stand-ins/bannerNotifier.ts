import type { Clock } from '#app/ports/Clock.ts';
import type { Notifier, NotifierAccess, Reminder } from '#app/ports/Notifier.ts';
import { type Setting, setting } from './setting.ts';

/** Android's limit, which is the lower of the two. */
const MAX_PENDING = 50;

export interface BannerNotifier extends Notifier {
  granted: Setting<NotifierAccess>;
  /** Soonest first. */
  scheduled: Setting<Reminder[]>;
  /** The last reminder that fell due, until it is tapped or dismissed. */
  showing: Setting<Reminder | null>;
  deliverDue(): void;
}

/** A notification centre that says yes when asked, and refuses what a phone's would. */
export function bannerNotifier(clock: Pick<Clock, 'now'>, keep = setting): BannerNotifier {
  const granted = keep<NotifierAccess>('notifierAccess', { permission: 'unasked', isExact: true });
  const scheduled = keep<Reminder[]>('reminders', []);
  const showing = keep<Reminder | null>('banner', null);
  const without = (ids: string[]) => scheduled.get().filter(({ id }) => !ids.includes(id));

  function deliverDue() {
    const due = scheduled.get().filter(({ at }) => at <= clock.now());
    const newest = due.at(-1);
    if (!newest) return;
    scheduled.set(without(due.map(({ id }) => id)));
    if (granted.get().permission === 'granted') showing.set(newest);
  }

  function allow(change: Partial<NotifierAccess>) {
    granted.set({ ...granted.get(), ...change });
  }

  return {
    granted,
    scheduled,
    showing,
    deliverDue,
    access: () => Promise.resolve(granted.get()),
    requestAccess() {
      if (granted.get().permission === 'unasked') allow({ permission: 'granted' });
      return Promise.resolve(granted.get());
    },
    openSettings(page) {
      allow(page === 'notifications' ? { permission: 'granted' } : { isExact: true });
      return Promise.resolve();
    },
    pending() {
      deliverDue();
      return Promise.resolve(scheduled.get());
    },
    schedule(reminder) {
      const others = without([reminder.id]);
      if (reminder.at <= clock.now()) return Promise.reject(new Error('That time has passed'));
      if (others.length >= MAX_PENDING) return Promise.reject(new Error('Too many are pending'));
      scheduled.set([...others, reminder].sort((one, other) => one.at - other.at));
      return Promise.resolve();
    },
    cancel(ids) {
      scheduled.set(without(ids));
      return Promise.resolve();
    },
  };
}
