export interface Reminder {
  /** Scheduling an id again replaces the earlier reminder. */
  id: string;
  /** Milliseconds since the epoch. */
  at: number;
  title: string;
  body: string;
  /** Delivered through `Links` when the reminder is tapped. */
  link: string;
}

export interface NotifierAccess {
  permission: 'granted' | 'denied' | 'unasked';
  /** False where Android withholds exact alarms, so that a reminder may be late. */
  isExact: boolean;
}

export interface Notifier {
  access(): Promise<NotifierAccess>;
  requestAccess(): Promise<NotifierAccess>;
  openSettings(page: 'notifications' | 'exactAlarms'): Promise<void>;
  pending(): Promise<Reminder[]>;
  schedule(reminder: Reminder): Promise<void>;
  cancel(ids: string[]): Promise<void>;
}
