import { addMinutes } from 'date-fns/addMinutes';

import { findPointCrossings, isExactWindow, NEAR_CHANGE_MINUTES } from '@/lib/domain/astrology';
import type { Locale } from '@/lib/platform/i18n/locale';

import { formatBirthplaceTime } from './birth-clock';
import type { ProfileChart } from './types';

/** A note for an exact birth time close to a change of the ascendant's sign; otherwise null. */
export function describeNearbyAscendantChange(
  profileChart: ProfileChart,
  locale: Locale,
): string | null {
  const { t, names } = locale;
  const { chartWindow } = profileChart;
  if (!isExactWindow(chartWindow)) return null;
  const from = addMinutes(chartWindow.instant, -NEAR_CHANGE_MINUTES);
  const to = addMinutes(chartWindow.instant, NEAR_CHANGE_MINUTES);
  const [crossing] = findPointCrossings(
    'ascendant',
    { ...chartWindow, from, to },
    chartWindow.options,
  );
  if (!crossing) return null;
  return t('chart:details.nearAscendantChange', {
    from: names.getSignName(crossing.from),
    to: names.getSignName(crossing.to),
    time: formatBirthplaceTime(profileChart, crossing.instant, locale),
    minutes: NEAR_CHANGE_MINUTES,
  });
}
