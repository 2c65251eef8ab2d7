import type { Reminder } from '#core/reminders/plannedReminders.ts';

export type { Reminder };

export interface NotifierAccess {
  permission: 'granted' | 'denied' | 'unasked';
  /** False where Android withholds exact alarms, so that a reminder may be late. */
  isExact: boolean;
}

export interface Notifier {
  access(): Promise<NotifierAccess>;
  requestAccess(): Promise<NotifierAccess>;
  openSettings(page: 'notifications' | 'exactAlarms'): Promise<void>;
  /** Those still to come, each exactly as it was scheduled. */
  pending(): Promise<Reminder[]>;
  /** Throws for a time that has passed. A tap delivers the link through `Links`. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(ids: string[]): Promise<void>;
}
