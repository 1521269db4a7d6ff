import * as Notifications from 'expo-notifications';
import { t } from 'i18next';

import type { Reminders } from '../reminders';

const CHANNEL_ID = 'reminders';

// Without a handler, a reminder that is due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const nativeReminders: Reminders = {
  async requestAccess() {
    // Android shows the permission prompt only once a channel exists. iOS ignores this call.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('plan.reminderChannel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async scheduleReminder({ id, title, body, date }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        channelId: CHANNEL_ID,
        date,
      },
    });
  },

  cancelReminder: Notifications.cancelScheduledNotificationAsync,
};
