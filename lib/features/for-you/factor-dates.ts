import { daysInWeek, daysInYear, monthsInYear } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { isExactWindow, type InstantRange } from '@/lib/domain/astrology';
import type { PersonalFactor } from '@/lib/domain/readings/personal';
import { getDeviceDate } from '@/lib/domain/time/calendar-date';
import { convertToLocal } from '@/lib/domain/time/local-time';
import { formatDashaDate } from '@/lib/features/chart/dasha-text';
import type { ProfileChart } from '@/lib/features/chart/types';
import { formatTextRange, formatTimeSpan } from '@/lib/platform/i18n/format-range';
import type { Locale } from '@/lib/platform/i18n/locale';

/** A change at most this far away is announced, and counted in days or weeks. */
export const MAX_IMMINENT_DAYS = 60;
const MAX_COUNTDOWN_DAYS = 2 * daysInYear;

/** Both dates are `YYYY-MM-DD`. */
export function countDaysUntil(date: string, today: string): number {
  return differenceInCalendarDays(parseISO(date), parseISO(today));
}

/** The `YYYY-MM-DD` date that Dasha shows for `range`, or null if it shows a range of dates. */
export function getDashaDate({ clock }: ProfileChart, range: InstantRange): string | null {
  const [earliest, latest] = [range.earliest, range.latest].map((instant) =>
    convertToLocal(instant, clock.offset.seconds).slice(0, 10),
  );
  return earliest === latest ? earliest : null;
}

/** For example "in 4 weeks". Null for a negative `dayCount`, and beyond two years. */
export function describeCountdown(dayCount: number, { t }: Locale): string | null {
  if (dayCount < 0 || dayCount > MAX_COUNTDOWN_DAYS) return null;
  if (dayCount < 2)
    return t(dayCount === 0 ? 'forYou:countdown.today' : 'forYou:countdown.tomorrow');
  if (dayCount < 2 * daysInWeek) return t('forYou:countdown.days', { count: dayCount });
  return dayCount <= MAX_IMMINENT_DAYS
    ? t('forYou:countdown.weeks', { count: Math.round(dayCount / daysInWeek) })
    : t('forYou:countdown.months', { count: Math.round((dayCount / daysInYear) * monthsInYear) });
}

/** A period is dated on the birthplace's clock, as in Dasha, and the rest on the device's. */
export function formatFactorDates(
  factor: PersonalFactor,
  profileChart: ProfileChart,
  locale: Locale,
): string {
  const { t, formatDeviceTime } = locale;
  if (factor.kind === 'eclipse') return formatDeviceTime(factor.eclipse.peak, 'dateTime');
  if (factor.kind === 'moon') return formatTimeSpan(factor, 'dateTime', locale);
  if (factor.kind === 'period') {
    const start = formatDashaDate(profileChart, factor.antardasha.start, locale);
    const end = formatDashaDate(profileChart, factor.antardasha.end, locale);
    return isExactWindow(profileChart.chartWindow)
      ? formatTextRange(start, end, locale)
      : t('forYou:dates.bounds', { start, end });
  }
  return factor.from < profileChart.chartWindow.from
    ? t('forYou:dates.sinceBirth', { end: formatDeviceTime(factor.to, 'medium') })
    : formatTimeSpan(factor, 'medium', locale);
}

/** The factor's dates, then a line for each later stay of the same transit. */
export function listFactorDateLines(
  factor: PersonalFactor,
  profileChart: ProfileChart,
  locale: Locale,
): string[] {
  const laterStays = 'laterStays' in factor ? factor.laterStays : [];
  return [
    formatFactorDates(factor, profileChart, locale),
    ...laterStays.map((stay) =>
      locale.t('forYou:dates.again', { dates: formatTimeSpan(stay, 'medium', locale) }),
    ),
  ];
}

/** For example "Ends in 4 weeks". Null unless a long-running factor stops soon, on a known date. */
export function describeImminentEnd(
  factor: PersonalFactor,
  profileChart: ProfileChart,
  today: string,
  locale: Locale,
): string | null {
  if (factor.kind === 'eclipse' || factor.kind === 'moon') return null;
  const isPeriod = factor.kind === 'period';
  const endDate = isPeriod
    ? getDashaDate(profileChart, factor.antardasha.end)
    : getDeviceDate(factor.to);
  const dayCount = endDate ? countDaysUntil(endDate, today) : Infinity;
  const countdown = dayCount <= MAX_IMMINENT_DAYS ? describeCountdown(dayCount, locale) : null;
  const stage = isPeriod || factor.laterStays.length === 0 ? 'ends' : 'pauses';
  return countdown && locale.t(`forYou:dates.${stage}`, { countdown });
}
