import { useEffect } from 'react';

import { openRoute } from '@/components/navigation/open-route';
import { useReminderSchedule } from '@/lib/features/reminders/use-reminder-schedule';
import { useServices } from '@/lib/platform/services/services-context';

/** Keeps the daily reminder scheduled, and opens today's horoscope when it is tapped. */
export function ReminderObserver(): null {
  const { reminders } = useServices();
  useReminderSchedule();

  useEffect(() => reminders.subscribeToTaps(() => openRoute('/horoscope?period=day')), [reminders]);

  return null;
}
