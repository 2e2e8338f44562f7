import * as Notifications from 'expo-notifications';

import type { ReminderScheduler } from '@/lib/services/device';

// Scheduling under an existing identifier replaces that notification.
const DAILY_REMINDER_ID = 'daily-reflection';

export const reminders: ReminderScheduler = {
  isSupported: true,
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,

  async scheduleReminder({ hour, minute, title, body, channelName }) {
    await Notifications.setNotificationChannelAsync(DAILY_REMINDER_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    await Notifications.scheduleNotificationAsync({
      identifier: DAILY_REMINDER_ID,
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: DAILY_REMINDER_ID,
        hour,
        minute,
      },
    });
  },

  cancelReminder: () => Notifications.cancelScheduledNotificationAsync(DAILY_REMINDER_ID),

  subscribeToTaps(listener) {
    function handleTap(): void {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse()) handleTap();
    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },
};
