import { addMinutes } from 'date-fns/addMinutes';

import { findPointCrossings, getNearChangeMinutes, isExactWindow } from '@/lib/domain/astrology';
import type { Locale } from '@/lib/platform/i18n/locale';

import { formatChangeTime } from './birth-clock';
import type { ProfileChart } from './types';

/** A note for an exact birth time close to a change of the ascendant's sign; otherwise null. */
export function describeNearbyAscendantChange(
  profileChart: ProfileChart,
  locale: Locale,
): string | null {
  const { t, names } = locale;
  const { chartWindow, profile } = profileChart;
  if (!isExactWindow(chartWindow)) return null;
  const minutes = getNearChangeMinutes(profile.isPositionApproximate);
  const from = addMinutes(chartWindow.instant, -minutes);
  const to = addMinutes(chartWindow.instant, minutes);
  const [crossing] = findPointCrossings(
    'ascendant',
    { ...chartWindow, from, to },
    chartWindow.options,
  );
  if (!crossing) return null;
  const key = profile.isPositionApproximate
    ? 'nearAscendantChangeApproximate'
    : 'nearAscendantChange';
  return t(`chart:details.${key}`, {
    from: names.getSignName(crossing.from),
    to: names.getSignName(crossing.to),
    time: formatChangeTime(profileChart, crossing.instant, locale),
    minutes,
  });
}
