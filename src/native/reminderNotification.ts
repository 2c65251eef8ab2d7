import type { Notification } from '@notifee/react-native';
import type { Reminder } from '#app/ports/Notifier.ts';

export const CHANNEL = { id: 'reminders', name: 'Reminders' };

export function notificationFor({ id, at, title, body, link }: Reminder): Notification {
  return {
    id,
    title,
    body,
    // As text, because Android hands a number back in whichever type it happened to store.
    data: { link, at: String(at) },
    ios: { sound: 'default' },
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
  };
}

export function reminderIn(notification: Notification | undefined): Reminder | null {
  const { id, title = '', body = '', data } = notification ?? {};
  if (id === undefined || typeof data?.link !== 'string') return null;
  return { id, at: Number(data.at), title, body, link: data.link };
}
