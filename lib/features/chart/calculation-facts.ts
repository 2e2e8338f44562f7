import { DAYS_PER_DASHA_YEAR } from '@/lib/domain/astrology';
import { padTwoDigits } from '@/lib/domain/input/normalize-input';
import { formatTimeAtOffset } from '@/lib/platform/i18n/format-date';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import { describeUtcOffset, formatCoordinates } from '@/lib/platform/i18n/format-place';
import { i18n } from '@/lib/platform/i18n/i18n';

import { formatBirthDateTime } from './birth-line';
import type { ProfileChart } from './types';

const FACT_IDS = [
  'time',
  'zone',
  'offset',
  'universalTime',
  'coordinates',
  'zodiac',
  'ayanamsa',
  'houses',
  'node',
  'dashaYear',
] as const;

export interface CalculationFact {
  id: (typeof FACT_IDS)[number];
  label: string;
  value: string;
}

/** Every input and convention that can make another program's chart differ from this one. */
export function buildCalculationFacts({
  profile,
  chartWindow,
  clock,
}: ProfileChart): CalculationFact[] {
  const t = i18n.getFixedT(null, 'chart');
  const values: Record<CalculationFact['id'], string> = {
    time: chartWindow.hasBirthTime ? formatBirthDateTime(profile) : t('calculation.noon'),
    zone: profile.timeZoneId,
    offset: describeUtcOffset(clock.offset),
    universalTime: t('calculation.universalTime', {
      time: formatTimeAtOffset(chartWindow.instant, 0, 'dateTime'),
      seconds: padTwoDigits(chartWindow.instant.getUTCSeconds()),
    }),
    coordinates: formatCoordinates(profile.latitude, profile.longitude),
    zodiac: t('calculation.zodiac'),
    ayanamsa: t('calculation.ayanamsa', {
      name: t(`ayanamsas.${chartWindow.options.ayanamsa}`),
      value: formatDegree(chartWindow.chart.ayanamsa, 'second'),
    }),
    houses: t('calculation.houses'),
    node: t(`nodes.${chartWindow.options.node}`),
    dashaYear: t('calculation.dashaYear', { days: DAYS_PER_DASHA_YEAR }),
  };
  const needsBirthTime = (id: CalculationFact['id']): boolean =>
    id === 'houses' || id === 'dashaYear';
  return FACT_IDS.filter((id) => chartWindow.hasBirthTime || !needsBirthTime(id)).map((id) => ({
    id,
    label: t(`calculation.labels.${id}`),
    value: values[id],
  }));
}
