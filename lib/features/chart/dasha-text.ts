import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import {
  type DashaLord,
  type DashaRange,
  type DashaTimeline,
  type InstantRange,
  isSignLord,
  listDashaPeriods,
  mapUncertain,
  resolvePlacement,
  SIGN_IDS,
} from '@/lib/domain/astrology';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import { formatTextRange } from '@/lib/platform/i18n/format-range';
import type { Locale } from '@/lib/platform/i18n/locale';

import { describeCandidates } from './birth-clock';
import type { ProfileChart } from './types';

/** Indexed by a period's `level`. */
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

/** The planet's or sign's name, unless the system's `lordNames` in study.json replaces it. */
export function getDashaLordName(
  { system }: DashaTimeline,
  lord: DashaLord,
  { t, names }: Locale,
): string {
  const name = isSignLord(lord)
    ? names.getSignName(SIGN_IDS.indexOf(lord))
    : names.getBodyName(lord);
  return t(`study:entries.${system.id}.lordNames.${lord}`, { name, defaultValue: name });
}

/** For example "Saturn antardasha". */
export function getDashaPeriodName(
  timeline: DashaTimeline,
  { lord, level }: DashaRange,
  locale: Locale,
): string {
  const name = getDashaLordName(timeline, lord, locale);
  return locale.t(`chart:dasha.periodNames.${DASHA_LEVELS[level]}`, { name });
}

/** In dasha years, twelfths of them, and days. Parts that are zero are left out. */
function formatDashaLength(
  { daysPerYear }: DashaTimeline,
  { from, to }: TimeSpan,
  smallestUnit: 'months' | 'days',
  { t }: Locale,
): string {
  // Rounded, because `from` and `to` are truncated and can fall a millisecond short of a whole year.
  const minuteCount = Math.round((to.getTime() - from.getTime()) / millisecondsInMinute);
  const dayCount = minuteCount / minutesInDay;
  const daysPerMonth = daysPerYear / 12;
  const counts = {
    years: Math.floor(dayCount / daysPerYear),
    months: Math.floor((dayCount % daysPerYear) / daysPerMonth),
    days: smallestUnit === 'days' ? Math.floor(dayCount % daysPerMonth) : 0,
  };
  const parts = (['years', 'months', 'days'] as const)
    .filter((unit) => counts[unit] > 0)
    .map((unit) => t(`chart:dasha.${unit}`, { count: counts[unit] }));
  return parts.join(' ') || t(`chart:dasha.${smallestUnit}`, { count: 0 });
}

/** For example "2 years 1 month 18 days". Null when the birth time changes the length. */
export function describeDashaLength(
  timeline: DashaTimeline,
  { start, end }: DashaRange,
  locale: Locale,
): string | null {
  const getLength = (bound: keyof InstantRange): number =>
    end[bound].getTime() - start[bound].getTime();
  if (getLength('earliest') !== getLength('latest')) return null;
  return formatDashaLength(timeline, { from: start.earliest, to: end.earliest }, 'days', locale);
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

/** For example "Rahu, 6 years 4 days". Null for a system whose first period starts at birth. */
export function describeDashaBalance(timeline: DashaTimeline, locale: Locale): string | null {
  const { system, birth } = timeline;
  if (!system.getElapsedFraction) return null;
  const [{ lord, end }] = listDashaPeriods(timeline);
  const smallestUnit = isWideRange(end) ? 'months' : 'days';
  const [min, max] = [
    { from: birth.latest, to: end.earliest },
    { from: birth.earliest, to: end.latest },
  ].map((span) => formatDashaLength(timeline, span, smallestUnit, locale));
  return locale.t('chart:dasha.balance', {
    name: getDashaLordName(timeline, lord, locale),
    duration: min === max ? min : locale.t('chart:dasha.durationRange', { min, max }),
  });
}

/** Whether the birth window moves the dates by more than a day. */
export function hasDateRanges({ cycleStart }: DashaTimeline): boolean {
  return cycleStart.latest.getTime() - cycleStart.earliest.getTime() > millisecondsInDay;
}
