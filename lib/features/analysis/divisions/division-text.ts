import { millisecondsInMinute } from 'date-fns/constants';

import {
  ASCENDANT_SEARCH_HOURS,
  type AscendantInterval,
  type Division,
} from '@/lib/domain/astrology';
import { i18n } from '@/lib/platform/i18n/i18n';

const t = i18n.getFixedT(null, 'divisions');

/** For example "Navamsa (D9)". */
export function getDivisionLabel(division: Division): string {
  return t('label', { name: t(`charts.${division}.name`), division });
}

function formatIntervalLength(interval: AscendantInterval | null): string {
  if (!interval) return t('duration.overHours', { hours: ASCENDANT_SEARCH_HOURS });
  const minutes = (interval.to.getTime() - interval.from.getTime()) / millisecondsInMinute;
  return minutes < 1
    ? t('duration.underMinute')
    : t('duration.minutes', { count: Math.round(minutes) });
}

/** For example "Ascendant holds for about 15 minutes". */
export function describeAscendantInterval(interval: AscendantInterval | null): string {
  return t('ascendant.summary', { duration: formatIntervalLength(interval) });
}
