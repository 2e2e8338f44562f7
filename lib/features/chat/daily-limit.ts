import { getDeviceDate } from '@/lib/domain/time/calendar-date';
import type { Settings } from '@/lib/platform/settings/settings';
import { updateSettings, useSettings } from '@/lib/platform/settings/settings-store';

export const DAILY_MESSAGE_LIMIT = 20;

function getSentCount({ aiDailyCount, aiCountDate }: Settings, today: string): number {
  return aiCountDate === today ? aiDailyCount : 0;
}

/** `today` is the device's local date as `YYYY-MM-DD`. */
export function getRemainingCount(settings: Settings, today: string): number {
  return Math.max(0, DAILY_MESSAGE_LIMIT - getSentCount(settings, today));
}

export function isDailyLimitReached(): boolean {
  return getRemainingCount(useSettings.getState(), getDeviceDate(new Date())) === 0;
}

export function countSentMessage(): Promise<void> {
  const today = getDeviceDate(new Date());
  const aiDailyCount = getSentCount(useSettings.getState(), today) + 1;
  return updateSettings({ aiDailyCount, aiCountDate: today });
}
