import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderScheduler } from '@/lib/platform/services/device';

// Scheduling under an existing identifier replaces that notification.
const NOTIFICATION_ID = 'daily-reflection';
const CHANNEL_ID = 'daily-reflection';

// Without a handler, a notification that fires while the app is in the foreground is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Expo Go registers no channel provider, and posts to the library's fallback channel instead. */
function supportsChannels(): boolean {
  return Platform.OS === 'android' && !isRunningInExpoGo();
}

async function createChannel(name: string): Promise<void> {
  if (!supportsChannels()) return;
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
}

/** Android users can block one channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (!supportsChannels()) return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function hasPermission(): Promise<boolean> {
  // Unlike `granted`, `status` also reflects Android's switch for all of an app's notifications.
  const { status, ios } = await Notifications.getPermissionsAsync();
  if (ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return true;
  return status === 'granted' && !(await isChannelBlocked());
}

export const reminders: ReminderScheduler = {
  isSupported: true,
  hasPermission,

  async requestPermission(channelName) {
    // Android 13 shows its permission prompt only after a channel exists.
    await createChannel(channelName);
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return hasPermission();
  },

  async scheduleReminder({ hour, minute, title, body, channelName }) {
    await createChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: CHANNEL_ID,
        hour,
        minute,
      },
    });
  },

  async cancelReminder() {
    await Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID);
    await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
  },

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
