import type { DailyReminder, ReminderScheduler } from '@/lib/platform/services/device';
import type { Settings } from '@/lib/platform/settings/settings';
import { updateSettings, useSettings } from '@/lib/platform/settings/settings-store';
import { getLocale } from '@/lib/platform/settings/use-locale';

import { parseReminderTime } from './reminder-time';

/** The text is the same for everyone, because it can appear on a lock screen. */
function buildReminder(time: string): DailyReminder {
  return {
    ...parseReminderTime(time),
    title: getLocale().t('settings:reminders.notification.title'),
    body: getLocale().t('settings:reminders.notification.body'),
    channelName: getLocale().t('settings:reminders.label'),
  };
}

function revertReminders(reminderFailure: Settings['reminderFailure']): Promise<void> {
  return updateSettings({ remindersOn: false, reminderFailure });
}

/** The only function that prompts for notification permission. */
export async function enableReminders(scheduler: ReminderScheduler): Promise<void> {
  try {
    const isGranted = await scheduler.requestPermission(getLocale().t('settings:reminders.label'));
    if (isGranted) await updateSettings({ remindersOn: true, reminderFailure: null });
    else await revertReminders('permission');
  } catch {
    await revertReminders('scheduling');
  }
}

/** Turns reminders off if their permission has been withdrawn. */
export async function verifyReminderPermission(scheduler: ReminderScheduler): Promise<void> {
  if (!useSettings.getState().remindersOn) return;
  try {
    if (!(await scheduler.hasPermission())) await revertReminders('permission');
  } catch {
    await revertReminders('scheduling');
  }
}

/** Schedules or cancels the notification so that it matches the current settings. */
export async function applyReminderSettings(scheduler: ReminderScheduler): Promise<void> {
  await verifyReminderPermission(scheduler);
  const { remindersOn, reminderTime } = useSettings.getState();
  try {
    if (remindersOn) await scheduler.scheduleReminder(buildReminder(reminderTime));
    else await scheduler.cancelReminder();
  } catch {
    await revertReminders('scheduling');
  }
}
