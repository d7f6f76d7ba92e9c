export type NotificationPermission = 'granted' | 'denied';

export interface Reminders {
  /** Reads the permission without prompting. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the schedule with a daily reminder at `time`, given as local HH:mm. */
  schedule(time: string, options?: { shouldSkipToday: boolean }): Promise<void>;
  cancel(): Promise<void>;
  openSystemSettings(): Promise<void>;
}
