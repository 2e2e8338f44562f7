import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/lib/platform/services/services-context';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { useLocale } from '@/lib/platform/settings/use-locale';

import { applyReminderSettings, verifyReminderPermission } from './reminder-schedule';

/** Applies the reminder settings at launch and on change, and rechecks permission on resume. */
export function useReminderSchedule(): void {
  const { reminders } = useServices();
  const remindersOn = useSettings((settings) => settings.remindersOn);
  const reminderTime = useSettings((settings) => settings.reminderTime);
  const { language } = useLocale();
  // Mutations in one scope run serially, so a slow schedule call cannot outlive a later cancel.
  const { mutate: applySettings } = useMutation({
    mutationFn: () => applyReminderSettings(reminders),
    scope: { id: 'reminder-schedule' },
  });

  useEffect(() => applySettings(), [applySettings, remindersOn, reminderTime, language]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void verifyReminderPermission(reminders);
    });
    return () => subscription.remove();
  }, [reminders]);
}
