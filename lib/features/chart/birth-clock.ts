import type { Uncertain } from '@/lib/domain/astrology';
import { convertToLocal } from '@/lib/domain/time/local-time';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import { formatUtcOffset } from '@/lib/platform/i18n/format-place';
import type { Locale } from '@/lib/platform/i18n/locale';

import type { BirthClock, ProfileChart } from './types';

function getClockOffset({ offset, transition }: BirthClock, instant: Date): number {
  if (!transition) return offset.seconds;
  return instant.getTime() < transition.timestamp
    ? transition.secondsBefore
    : transition.secondsAfter;
}

/**
 * The birthplace's clock time at an instant of the birth window. It adds the date when that is not
 * the birth date, and the offset when the clocks changed during the window.
 */
export function formatBirthplaceTime(
  { profile, clock }: ProfileChart,
  instant: Date,
  { t, formatTimeAtOffset }: Locale,
): string {
  const offsetSeconds = getClockOffset(clock, instant);
  let time = formatTimeAtOffset(instant, offsetSeconds, 'time');
  if (!convertToLocal(instant, offsetSeconds).startsWith(profile.birthDate)) {
    const date = formatTimeAtOffset(instant, offsetSeconds, 'dayMonth');
    time = t('chart:uncertainty.timeOnDate', { time, date });
  }
  if (!clock.transition) return time;
  return t('chart:uncertainty.timeWithOffset', {
    time,
    offset: formatUtcOffset(offsetSeconds),
  });
}

/** For example "Swati until 18:33, then Vishakha". */
export function describeCandidates(
  profileChart: ProfileChart,
  { candidates }: Uncertain<string>,
  locale: Locale,
): string {
  const phrases = candidates.map(({ value, to }, index) =>
    index === candidates.length - 1
      ? value
      : locale.t('chart:uncertainty.valueUntil', {
          value,
          time: formatBirthplaceTime(profileChart, to, locale),
        }),
  );
  return phrases.join(locale.t('chart:uncertainty.separator'));
}

/** For example "until 18:33", "18:33 to 19:02" or "from 19:02". */
export function describeTimeSpan(
  profileChart: ProfileChart,
  span: TimeSpan,
  locale: Locale,
): string {
  const { t } = locale;
  const from = formatBirthplaceTime(profileChart, span.from, locale);
  const to = formatBirthplaceTime(profileChart, span.to, locale);
  if (span.from <= profileChart.chartWindow.from) return t('chart:uncertainty.until', { to });
  if (span.to >= profileChart.chartWindow.to) return t('chart:uncertainty.from', { from });
  return t('chart:uncertainty.between', { from, to });
}
