import { router } from 'expo-router';

import type { ReadingPeriod } from '@/lib/domain/readings';
import { isSamePeriod } from '@/lib/domain/readings/period-span';
import { getDeviceDate } from '@/lib/domain/time/calendar-date';
import type { Settings } from '@/lib/platform/settings/settings';
import { updateSettings } from '@/lib/platform/settings/settings-store';

/** The current period has no date in the URL, so that the screen follows the device's date. */
export function showReading(period: ReadingPeriod, date: string): void {
  const isCurrent = isSamePeriod(period, date, getDeviceDate(new Date()));
  router.setParams({ period, date: isCurrent ? undefined : date });
}

export function updateSignSettings(
  changes: Partial<Pick<Settings, 'horoscopeSign' | 'horoscopeBasis'>>,
): void {
  void updateSettings(changes);
  // A sign in the URL takes precedence over the settings.
  router.setParams({ sign: undefined });
}
