import type * as Notifee from '@notifee/react-native';
import type { Links } from '#app/ports/Links.ts';
import { reminderIn } from '../reminderNotification.ts';

/**
 * A tap that starts the app arrives as the initial notification, as an event, or as both, by
 * system and by timing. A reminder can be tapped only once, so any repeat of it is dropped.
 */
export function reminderTaps({ default: notifee, EventType }: typeof Notifee): Links {
  const tapped = new Set<string>();

  function linkOnce(notification: Notifee.Notification | undefined): string | null {
    const reminder = reminderIn(notification);
    if (!reminder) return null;

    const tap = `${reminder.id} ${reminder.at}`;
    if (tapped.has(tap)) return null;
    tapped.add(tap);
    return reminder.link;
  }

  return {
    initial: async () => linkOnce((await notifee.getInitialNotification())?.notification),

    subscribe(onLink) {
      function onEvent({ type, detail }: Notifee.Event) {
        const link = type === EventType.PRESS ? linkOnce(detail.notification) : null;
        if (link) onLink(link);
      }
      // The library keeps one background handler, for as long as the process lives.
      notifee.onBackgroundEvent((event) => Promise.resolve(event).then(onEvent));
      return notifee.onForegroundEvent(onEvent);
    },
  };
}
