import type { Reminders } from '@/lib/device/reminders';

const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

const timersById = new Map<string, ReturnType<typeof setTimeout>>();

/** A browser cannot schedule a notification, so these fire only while the page is open. */
export const browserReminders: Reminders = {
  requestAccess: async () => (await Notification.requestPermission()) === 'granted',
  async scheduleReminder({ id, title, body, date }) {
    clearTimeout(timersById.get(id));
    const delayMs = Math.min(date.getTime() - Date.now(), MAX_TIMER_DELAY_MS);
    timersById.set(
      id,
      setTimeout(() => new Notification(title, { body }), delayMs),
    );
  },
  cancelReminder: async (id) => clearTimeout(timersById.get(id)),
};
