import { millisecondsInMinute } from 'date-fns/constants';

import { ASCENDANT_SEARCH_HOURS, type Division } from '@/lib/domain/astrology';
import type { TimeSpan } from '@/lib/domain/time/time-span';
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
