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
import type { AstrologyNames } from '@/lib/platform/i18n/astrology-names';
import { formatTimeAtOffset } from '@/lib/platform/i18n/format-date';
import { formatTextRange } from '@/lib/platform/i18n/format-range';
import { i18n } from '@/lib/platform/i18n/i18n';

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

export function formatDashaDate({ clock }: ProfileChart, range: InstantRange): string {
  const style = isWideRange(range) ? 'shortMonthYear' : 'medium';
  const formatBound = (instant: Date): string =>
    formatTimeAtOffset(instant, clock.offset.seconds, style);
  return formatTextRange(formatBound(range.earliest), formatBound(range.latest));
}

export function buildDashaRows(
  dashas: readonly DashaRange[],
  profileChart: ProfileChart,
  names: AstrologyNames,
): DashaRow[] {
  return dashas.map(({ lord, start, end, periods }) => ({
    lord,
    name: names.getBodyName(lord),
    start: formatDashaDate(profileChart, start),
    end: formatDashaDate(profileChart, end),
    periods: buildDashaRows(periods, profileChart, names),
  }));
}

/** In dasha years, twelfths of them, and days. Parts that are zero are left out. */
function formatDashaLength(from: Date, to: Date, smallestUnit: 'months' | 'days'): string {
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
    .map((unit) => i18n.t(`chart:dasha.${unit}`, { count: counts[unit] }));
  return parts.join(' ') || i18n.t(`chart:dasha.${smallestUnit}`, { count: 0 });
}

/** For example "2 years 1 month 18 days". Null when the birth time changes the length. */
export function describeDashaLength(
  { chartWindow }: ProfileChart,
  { start, end }: DashaRange,
): string | null {
  const canStartAtBirth = start.earliest <= chartWindow.from;
  if (canStartAtBirth && !isExactWindow(chartWindow)) return null;
  return formatDashaLength(start.earliest, end.earliest, 'days');
}

/** Why a chart whose `dashas` is null has none. */
export function describeHiddenDasha(profileChart: ProfileChart, names: AstrologyNames): string {
  if (!profileChart.chartWindow.hasBirthTime) return i18n.t('chart:dasha.needsBirthTime');
  const { nakshatra } = resolvePlacement(profileChart.chartWindow, 'moon');
  return i18n.t('chart:dasha.needsNakshatra', {
    candidates: describeCandidates(profileChart, mapUncertain(nakshatra, names.getNakshatraName)),
  });
}

/** For example "Rahu, 6 years 4 days". */
export function describeDashaBalance(profileChart: ProfileChart, names: AstrologyNames): string {
  const { chartWindow, dashas } = profileChart;
  if (!dashas) return describeHiddenDasha(profileChart, names);
  const [{ lord, end }] = dashas;
  const smallestUnit = isWideRange(end) ? 'months' : 'days';
  const min = formatDashaLength(chartWindow.to, end.earliest, smallestUnit);
  const max = formatDashaLength(chartWindow.from, end.latest, smallestUnit);
  const duration = isExactWindow(chartWindow)
    ? min
    : i18n.t('chart:dasha.durationRange', { min, max });
  return i18n.t('chart:dasha.balance', { name: names.getBodyName(lord), duration });
}
