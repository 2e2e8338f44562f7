import { millisecondsInMinute } from 'date-fns/constants';

import {
  ASCENDANT_SEARCH_HOURS,
  type Division,
  getNearChangeMinutes,
  isExactWindow,
  isNearAscendantChange,
} from '@/lib/domain/astrology';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import type { ProfileChart } from '@/lib/features/chart/types';
import type { Locale } from '@/lib/platform/i18n/locale';

/** For example "Navamsa (D9)". */
export function getDivisionLabel(division: Division, { t }: Locale): string {
  return t('divisions:label', { name: t(`divisions:charts.${division}.name`), division });
}

function formatIntervalLength(interval: TimeSpan | null, { t }: Locale): string {
  if (!interval) return t('divisions:duration.overHours', { hours: ASCENDANT_SEARCH_HOURS });
  const minutes = (interval.to.getTime() - interval.from.getTime()) / millisecondsInMinute;
  return minutes < 1
    ? t('divisions:duration.underMinute')
    : t('divisions:duration.minutes', { count: Math.round(minutes) });
}

/** For example "Ascendant holds for about 15 minutes". */
export function describeAscendantInterval(interval: TimeSpan | null, locale: Locale): string {
  return locale.t('divisions:ascendant.summary', {
    duration: formatIntervalLength(interval, locale),
  });
}

/** A warning for an exact birth time close to either end of `interval`; otherwise null. */
export function describeNearbyDivisionChange(
  { profile, chartWindow }: ProfileChart,
  interval: TimeSpan | null,
  { t }: Locale,
): string | null {
  if (!interval || !isExactWindow(chartWindow)) return null;
  const minutes = getNearChangeMinutes(profile.isPositionApproximate);
  if (!isNearAscendantChange(interval, chartWindow.instant, minutes)) return null;
  const key = profile.isPositionApproximate ? 'nearChangeApproximate' : 'nearChange';
  return t(`divisions:ascendant.${key}`, { minutes });
}
