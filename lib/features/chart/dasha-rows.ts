import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import {
  type Body,
  type DashaRange,
  DAYS_PER_DASHA_YEAR,
  type InstantRange,
  isExactWindow,
  mapUncertain,
  resolvePlacement,
} from '@/lib/domain/astrology';
import { formatTextRange } from '@/lib/platform/i18n/format-range';
import type { Locale } from '@/lib/platform/i18n/locale';

import { describeCandidates } from './birth-clock';
import type { ProfileChart } from './types';

/** `start` and `end` are dates, or date ranges for an approximate birth time. */
export interface DashaRow {
  lord: Body;
  name: string;
  start: string;
  end: string;
  periods: DashaRow[];
}

/** Indexed by depth, from 0. */
export const DASHA_LEVELS = ['mahadasha', 'antardasha', 'pratyantardasha'] as const;

/** A wider range is given in months, because days would suggest a precision that it lacks. */
const MAX_DAY_PRECISION_RANGE_MS = 60 * millisecondsInDay;

function isWideRange({ earliest, latest }: InstantRange): boolean {
  return latest.getTime() - earliest.getTime() > MAX_DAY_PRECISION_RANGE_MS;
}

export function formatDashaDate(
  { clock }: ProfileChart,
  range: InstantRange,
  locale: Locale,
): string {
  const style = isWideRange(range) ? 'shortMonthYear' : 'medium';
  const formatBound = (instant: Date): string =>
    locale.formatTimeAtOffset(instant, clock.offset.seconds, style);
  return formatTextRange(formatBound(range.earliest), formatBound(range.latest), locale);
}

export function buildDashaRows(
  dashas: readonly DashaRange[],
  profileChart: ProfileChart,
  locale: Locale,
): DashaRow[] {
  return dashas.map(({ lord, start, end, periods }) => ({
    lord,
    name: locale.names.getBodyName(lord),
    start: formatDashaDate(profileChart, start, locale),
    end: formatDashaDate(profileChart, end, locale),
    periods: buildDashaRows(periods, profileChart, locale),
  }));
}

/** In dasha years, twelfths of them, and days. Parts that are zero are left out. */
function formatDashaLength(
  from: Date,
  to: Date,
  smallestUnit: 'months' | 'days',
  { t }: Locale,
): string {
  // Rounded, because `from` and `to` are truncated and can fall a millisecond short of a whole year.
  const minuteCount = Math.round((to.getTime() - from.getTime()) / millisecondsInMinute);
  const dayCount = minuteCount / minutesInDay;
  const daysPerMonth = DAYS_PER_DASHA_YEAR / 12;
  const counts = {
    years: Math.floor(dayCount / DAYS_PER_DASHA_YEAR),
    months: Math.floor((dayCount % DAYS_PER_DASHA_YEAR) / daysPerMonth),
    days: smallestUnit === 'days' ? Math.floor(dayCount % daysPerMonth) : 0,
  };
  const parts = (['years', 'months', 'days'] as const)
    .filter((unit) => counts[unit] > 0)
    .map((unit) => t(`chart:dasha.${unit}`, { count: counts[unit] }));
  return parts.join(' ') || t(`chart:dasha.${smallestUnit}`, { count: 0 });
}

/** For example "2 years 1 month 18 days". Null when the birth time changes the length. */
export function describeDashaLength(
  { chartWindow }: ProfileChart,
  { start, end }: DashaRange,
  locale: Locale,
): string | null {
  const canStartAtBirth = start.earliest <= chartWindow.from;
  if (canStartAtBirth && !isExactWindow(chartWindow)) return null;
  return formatDashaLength(start.earliest, end.earliest, 'days', locale);
}

/** Why a chart whose `dashas` is null has none. */
export function describeHiddenDasha(profileChart: ProfileChart, locale: Locale): string {
  const { t, names } = locale;
  if (!profileChart.chartWindow.hasBirthTime) return t('chart:dasha.needsBirthTime');
  const { nakshatra } = resolvePlacement(profileChart.chartWindow, 'moon');
  return t('chart:dasha.needsNakshatra', {
    candidates: describeCandidates(
      profileChart,
      mapUncertain(nakshatra, names.getNakshatraName),
      locale,
    ),
  });
}

/** For example "Rahu, 6 years 4 days". */
export function describeDashaBalance(profileChart: ProfileChart, locale: Locale): string {
  const { t, names } = locale;
  const { chartWindow, dashas } = profileChart;
  if (!dashas) return describeHiddenDasha(profileChart, locale);
  const [{ lord, end }] = dashas;
  const smallestUnit = isWideRange(end) ? 'months' : 'days';
  const min = formatDashaLength(chartWindow.to, end.earliest, smallestUnit, locale);
  const max = formatDashaLength(chartWindow.from, end.latest, smallestUnit, locale);
  const duration = isExactWindow(chartWindow) ? min : t('chart:dasha.durationRange', { min, max });
  return t('chart:dasha.balance', { name: names.getBodyName(lord), duration });
}
