export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  /** Scheduling an id again replaces its notification. */
  id: string;
  /** Android's settings list the channel under `name`. The rest channel is delivered on the exact second. */
  channel: { id: 'rest' | 'reminders'; name: string };
  title: string;
  body: string;
  fireAt: Date;
  /** The route that a tap opens. */
  path: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** False when the system may deliver the rest channel late. It is always true on iOS. */
  isExactAlarmAllowed(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  schedule(notification: ScheduledNotification): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Calls `listener` with the path of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
