export type NotificationChannelId = 'scofflaw' | 'expiry' | 'chalk';

export interface AppNotification {
  /** A notification replaces an earlier one with the same ID. */
  id: string;
  /** `name` appears in the system settings. */
  channel: {id: NotificationChannelId; name: string};
  title: string;
  body: string;
  /** Returned when the user presses the notification. */
  data: Record<string, string>;
}

export interface NotificationPress {
  id: string;
  data: unknown;
}

export interface Notifications {
  showNotification(notification: AppNotification): Promise<void>;
  /** The system shows it after `delayMs`, whether or not the app is running. */
  scheduleNotification(notification: AppNotification, delayMs: number): Promise<void>;
  /** Lists the shown and the scheduled notifications. */
  listNotificationIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  /** False when the system may delay a scheduled notification to save power. */
  hasExactAlarmPermission(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** The press that launched the app. It may repeat a press that was already reported. */
  getLaunchPress(): Promise<NotificationPress | null>;
  /** Reports presses in the foreground and the background. Returns a function that removes `listener`. */
  addPressListener(listener: (press: NotificationPress) => void): () => void;
}
