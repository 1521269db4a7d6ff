export interface Reminder {
  id: string;
  title: string;
  body: string;
  date: Date;
}

/** Local notifications, which the OS shows even when the app is closed. */
export interface Reminders {
  requestAccess(): Promise<boolean>;
  /** Replaces any reminder with the same id. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
}
