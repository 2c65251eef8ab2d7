import { AuthorizationStatus, EventType } from '@notifee/react-native/dist/types/Notification.js';
import {
  AndroidImportance,
  AndroidNotificationSetting,
} from '@notifee/react-native/dist/types/NotificationAndroid.js';
import { AlarmType, TriggerType } from '@notifee/react-native/dist/types/Trigger.js';

const { AUTHORIZED, DENIED, NOT_DETERMINED } = AuthorizationStatus;
const INEXACT_ALARMS = [AlarmType.SET, AlarmType.SET_AND_ALLOW_WHILE_IDLE];

/** Notifee as its source behaves, faults included, on a phone that a test controls. */
export function fakeNotifee(system: 'ios' | 'android', clock: { now(): number }) {
  const isAndroid = system === 'android';
  const listed = new Map();
  const channels = new Set();
  const phone = {
    status: isAndroid ? DENIED : NOT_DETERMINED,
    agrees: true,
    allowsExactAlarms: true,
    isChannelBlocked: false,
    /** What the system will really show, which need not be what the library lists. */
    alarms: new Map(),
    startedBy: null,
    opened: [] as string[],
    handlers: {},
    tap: (where: 'foreground' | 'background', notification) =>
      phone.handlers[where]({ type: EventType.PRESS, detail: { notification } }),
  };

  const notifee = {
    getNotificationSettings: async () => ({
      authorizationStatus: phone.status,
      android: {
        alarm: AndroidNotificationSetting[phone.allowsExactAlarms ? 'ENABLED' : 'DISABLED'],
      },
    }),
    requestPermission: async () => (phone.status = phone.agrees ? AUTHORIZED : DENIED),
    createChannel: async ({ id }) => channels.add(id),
    isChannelBlocked: async () => phone.isChannelBlocked,

    async createTriggerNotification(notification, trigger) {
      if (trigger.timestamp <= clock.now()) throw new Error('date must be in the future');
      listed.set(notification.id, { notification, trigger });

      const isExact = !INEXACT_ALARMS.includes(trigger.alarmManager.type);
      const isDropped =
        !channels.has(notification.android.channelId) || (isExact && !phone.allowsExactAlarms);
      if (isAndroid && isDropped) return;
      phone.alarms.set(notification.id, { at: trigger.timestamp, isExact });
    },
    getTriggerNotifications: async () => [...listed.values()],
    async cancelTriggerNotifications(ids) {
      for (const id of ids) {
        listed.delete(id);
        phone.alarms.delete(id);
      }
    },

    openNotificationSettings: async () => phone.opened.push('notifications'),
    openAlarmPermissionSettings: async () => phone.opened.push('alarms'),
    getInitialNotification: async () => phone.startedBy && { notification: phone.startedBy },
    onBackgroundEvent: (handler) => (phone.handlers.background = handler),
    onForegroundEvent: (handler) => (phone.handlers.foreground = handler),
  };

  const enums = {
    AlarmType,
    AndroidImportance,
    AndroidNotificationSetting,
    AuthorizationStatus,
    EventType,
    TriggerType,
  };
  return { phone, library: { default: notifee, ...enums } };
}
