import type { ReminderScheduler } from '@/lib/platform/services/device';

// Browsers cannot schedule a local notification for a page that is closed.
export const reminders: ReminderScheduler = {
  isSupported: false,
  hasPermission: async () => false,
  requestPermission: async () => false,
  scheduleReminder: () => Promise.reject(new Error('scheduleReminder is unsupported on the web')),
  cancelReminder: async () => {},
  subscribeToTaps: () => () => {},
};
