import type { BirthProfile } from '@/lib/contract/records';
import { DEFAULT_DASHA_YEAR } from '@/lib/domain/astrology';
import { padTwoDigits } from '@/lib/domain/input/normalize-input';
import { listUnsureOffsets } from '@/lib/features/profiles/birth-time';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import {
  describePossibleOffsets,
  describeUtcOffset,
  formatCoordinates,
} from '@/lib/platform/i18n/format-place';
import type { Locale } from '@/lib/platform/i18n/locale';

import { formatBirthDateTime } from './birth-line';
import type { BirthClock, ProfileChart } from './types';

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

function describeChartOffset(
  profile: BirthProfile,
  { offset, isOffsetUnconfirmed }: BirthClock,
  locale: Locale,
): string {
  const offsetText = describeUtcOffset(offset, locale);
  if (isOffsetUnconfirmed)
    return locale.t('chart:unsureOffset.unconfirmed', { offset: offsetText });
  const otherOffsets = listUnsureOffsets(profile).filter((seconds) => seconds !== offset.seconds);
  if (otherOffsets.length === 0) return offsetText;
  return locale.t('chart:unsureOffset.fact', {
    offset: offsetText,
    others: describePossibleOffsets(otherOffsets, locale),
  });
}

/** Every input and convention that can make another program's chart differ from this one. */
export function buildCalculationFacts(
  { profile, chartWindow, clock }: ProfileChart,
  locale: Locale,
): CalculationFact[] {
  const { t } = locale;
  const values: Record<CalculationFact['id'], string> = {
    time: chartWindow.hasBirthTime
      ? formatBirthDateTime(profile, locale)
      : t('chart:calculation.noon'),
    zone: profile.timeZoneId,
    offset: describeChartOffset(profile, clock, locale),
    universalTime: t('chart:calculation.universalTime', {
      time: locale.formatTimeAtOffset(chartWindow.instant, 0, 'dateTime'),
      seconds: padTwoDigits(chartWindow.instant.getUTCSeconds()),
    }),
    coordinates: formatCoordinates(profile.latitude, profile.longitude, locale),
    zodiac: t('chart:calculation.zodiac'),
    ayanamsa: t('chart:calculation.ayanamsa', {
      name: t(`chart:ayanamsas.${chartWindow.options.ayanamsa}`),
      value: formatDegree(chartWindow.chart.ayanamsa, 'second'),
    }),
    houses: t('chart:calculation.houses'),
    node: t(`chart:nodes.${chartWindow.options.node}`),
    dashaYear: t(`chart:dashaYears.${chartWindow.options.dashaYear ?? DEFAULT_DASHA_YEAR}`),
  };
  const needsBirthTime = (id: CalculationFact['id']): boolean =>
    id === 'houses' || id === 'dashaYear';
  return FACT_IDS.filter((id) => chartWindow.hasBirthTime || !needsBirthTime(id)).map((id) => ({
    id,
    label: t(`chart:calculation.labels.${id}`),
    value: values[id],
  }));
}
