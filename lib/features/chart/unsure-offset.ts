import { addSeconds } from 'date-fns/addSeconds';

import { listUnsureOffsets } from '@/lib/features/profiles/birth-time';
import { formatUtcOffset } from '@/lib/platform/i18n/format-place';
import type { Locale } from '@/lib/platform/i18n/locale';

import { formatBirthplaceTime } from './birth-clock';
import type { ProfileChart } from './types';

/** Says how to read the times of a window that covers several offsets. Null for any other window. */
export function describeUnsureOffset(profileChart: ProfileChart, locale: Locale): string | null {
  const { t, formatList } = locale;
  const { profile, chartWindow, clock } = profileChart;
  const offsets = listUnsureOffsets(profile);
  if (offsets.length === 0) return null;
  if (clock.transition || !chartWindow.hasBirthTime) {
    return t('chart:unsureOffset.clock', { offset: formatUtcOffset(clock.offset.seconds) });
  }
  const times = offsets.map((seconds) => {
    const instant = addSeconds(chartWindow.instant, clock.offset.seconds - seconds);
    return t('chart:unsureOffset.timeForOffset', {
      time: formatBirthplaceTime(profileChart, instant, locale),
      offset: formatUtcOffset(seconds),
    });
  });
  return t('chart:unsureOffset.statedTimes', { times: formatList(times) });
}
