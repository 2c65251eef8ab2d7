import type * as Notifee from '@notifee/react-native';
import type { Linking } from 'react-native';
import type { Notifier, NotifierAccess, Reminder } from '#app/ports/Notifier.ts';
import type { Ports } from '#app/ports/Ports.ts';
import { SECOND_MS } from '#core/time/day.ts';
import { CHANNEL, notificationFor, reminderIn } from './reminderNotification.ts';

const HAS_ASKED = 'hasAskedToNotify';

interface Parts extends Pick<Ports, 'secrets' | 'clock'> {
  library: typeof Notifee;
  system: 'ios' | 'android';
  linking: Pick<Linking, 'openSettings'>;
}

export function notifeeNotifier({ library, system, linking, secrets, clock }: Parts): Notifier {
  const { default: notifee, AlarmType, AuthorizationStatus } = library;
  const isAndroid = system === 'android';
  let areAlarmsExact: boolean | undefined;

  async function permissionFrom(
    status: Notifee.AuthorizationStatus,
  ): Promise<NotifierAccess['permission']> {
    if (status === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
    if (status === AuthorizationStatus.DENIED) {
      // Android says the same before the question as after a refusal.
      return isAndroid && (await secrets.get(HAS_ASKED)) === null ? 'unasked' : 'denied';
    }
    return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted';
  }

  async function access(): Promise<NotifierAccess> {
    const { authorizationStatus, android } = await notifee.getNotificationSettings();
    return {
      permission: await permissionFrom(authorizationStatus),
      isExact: android.alarm !== library.AndroidNotificationSetting.DISABLED,
    };
  }

  async function arm(reminder: Reminder, isExact: boolean) {
    await notifee.createChannel({
      ...CHANNEL,
      importance: library.AndroidImportance.HIGH,
      sound: 'default',
    });
    // The library throws for a time that has passed, as one can while the calls above are made.
    if (reminder.at < clock.now() + SECOND_MS) return;

    // An exact alarm without leave to set one is dropped in silence.
    const type = isExact
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(notificationFor(reminder), {
      type: library.TriggerType.TIMESTAMP,
      timestamp: reminder.at,
      alarmManager: { type },
    });
  }

  /**
   * Android drops an app's alarms when it is force-stopped or loses exact timing, yet the library
   * goes on listing them. So they are set again once per start, and when the timing changes.
   */
  async function rearm(reminders: Reminder[]) {
    const { isExact } = await access();
    if (isExact === areAlarmsExact) return;
    for (const reminder of reminders) await arm(reminder, isExact);
    areAlarmsExact = isExact;
  }

  return {
    access,

    async requestAccess() {
      await notifee.requestPermission();
      if (isAndroid) await secrets.set(HAS_ASKED, 'yes');
      return access();
    },

    openSettings(page) {
      if (!isAndroid) return linking.openSettings();
      return page === 'exactAlarms'
        ? notifee.openAlarmPermissionSettings()
        : notifee.openNotificationSettings();
    },

    async pending() {
      const reminders = (await notifee.getTriggerNotifications())
        .flatMap(({ notification }) => reminderIn(notification) ?? [])
        .filter(({ at }) => at > clock.now());
      if (isAndroid) await rearm(reminders);
      return reminders;
    },

    schedule: async (reminder) => arm(reminder, (await access()).isExact),

    async cancel(ids) {
      if (ids.length > 0) await notifee.cancelTriggerNotifications(ids);
    },
  };
}
