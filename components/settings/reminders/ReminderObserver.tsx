import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { openRoute } from '@/components/navigation/open-route';
import { useReminderSchedule } from '@/lib/reminders/use-reminder-schedule';
import { useServices } from '@/lib/services/services-context';

/** Keeps the daily reminder scheduled, and opens today's horoscope when it is tapped. */
export function ReminderObserver(): null {
  const { reminders } = useServices();
  // The tap that launched the app must be handled after the start route's own redirect.
  const isRedirecting = usePathname() === '/';
  useReminderSchedule();

  useEffect(() => {
    if (isRedirecting) return;
    return reminders.subscribeToTaps(() => openRoute('/horoscope?period=day'));
  }, [reminders, isRedirecting]);

  return null;
}
