export type DailyReminder = {
  hour: number;
  minute: number;
  title: string;
  body: string;
  /** The name of the notification channel in Android's settings. */
  channelName: string;
};

export type ReminderScheduler = {
  /** Resolves to whether notifications are permitted, without a prompt. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system allows it, and resolves to whether permission is granted. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Replaces the scheduled reminder, so that at most one exists. */
  scheduleReminder(reminder: DailyReminder): Promise<void>;
  cancelReminder(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /**
   * Calls `listener` for each tap on the reminder, including the tap that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribeToTaps(listener: () => void): () => void;
};
