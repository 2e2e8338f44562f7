import type { Uncertain } from '@/lib/domain/astrology';
import { padTwoDigits } from '@/lib/domain/input/normalize-input';
import { ceilToMinute, convertToLocal } from '@/lib/domain/time/local-time';
import type { TimeSpan } from '@/lib/domain/time/time-span';
import { formatUtcOffset } from '@/lib/platform/i18n/format-place';
import type { Locale } from '@/lib/platform/i18n/locale';

import type { BirthClock, ProfileChart } from './types';

type ClockPrecision = 'minute' | 'second';

export function getClockOffset({ offset, transition }: BirthClock, instant: Date): number {
  if (!transition) return offset.seconds;
  return instant.getTime() < transition.timestamp
    ? transition.secondsBefore
    : transition.secondsAfter;
}

function ceilToClockMinute({ clock }: ProfileChart, instant: Date): Date {
  return ceilToMinute(instant, getClockOffset(clock, instant));
}

/** The precision to which the birth time was stated. */
function getBirthPrecision(profileChart: ProfileChart): ClockPrecision {
  const { instant } = profileChart.chartWindow;
  return ceilToClockMinute(profileChart, instant) > instant ? 'second' : 'minute';
}

/**
 * The birthplace's clock time at an instant of the birth window, truncated. It adds the date when
 * that is not the birth date, and the offset when the clocks changed during the window.
 */
export function formatBirthplaceTime(
  profileChart: ProfileChart,
  instant: Date,
  { t, formatTimeAtOffset }: Locale,
  precision: ClockPrecision = getBirthPrecision(profileChart),
): string {
  const { profile, clock } = profileChart;
  const offsetSeconds = getClockOffset(clock, instant);
  let time = formatTimeAtOffset(instant, offsetSeconds, 'time');
  if (precision === 'second') {
    const seconds = new Date(instant.getTime() + offsetSeconds * 1000).getUTCSeconds();
    time = t('chart:uncertainty.timeWithSeconds', { time, seconds: padTwoDigits(seconds) });
  }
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

/** The first whole minute or second at which a value that starts at `change` holds. */
export function formatChangeTime(
  profileChart: ProfileChart,
  change: Date,
  locale: Locale,
  precision: ClockPrecision = getBirthPrecision(profileChart),
): string {
  const instant =
    precision === 'minute'
      ? ceilToClockMinute(profileChart, change)
      : new Date(Math.ceil(change.getTime() / 1000) * 1000);
  return formatBirthplaceTime(profileChart, instant, locale, precision);
}

/** The first and last clock times inside `span`, with seconds if it holds no whole minute. */
export function formatSpanBounds(
  profileChart: ProfileChart,
  { from, to }: TimeSpan,
  locale: Locale,
): Record<keyof TimeSpan, string> {
  const firstMinute = ceilToClockMinute(profileChart, from);
  // A tolerance includes its last minute, but a whole day excludes the following midnight.
  const hasWholeMinute = profileChart.chartWindow.hasBirthTime
    ? firstMinute <= to
    : firstMinute < to;
  const precision = hasWholeMinute ? getBirthPrecision(profileChart) : 'second';
  return {
    from: formatChangeTime(profileChart, from, locale, precision),
    to: formatBirthplaceTime(profileChart, to, locale, precision),
  };
}

/** For example "Swati until 18:33, then Vishakha". */
export function describeCandidates(
  profileChart: ProfileChart,
  { candidates }: Uncertain<string>,
  locale: Locale,
): string {
  const phrases = candidates.map(({ value, ...span }, index) =>
    index === candidates.length - 1
      ? value
      : locale.t('chart:uncertainty.valueUntil', {
          value,
          time: formatSpanBounds(profileChart, span, locale).to,
        }),
  );
  return phrases.join(locale.t('chart:uncertainty.separator'));
}

/** For example "until 18:33", "18:34 to 19:02" or "from 19:03". */
export function describeTimeSpan(
  profileChart: ProfileChart,
  span: TimeSpan,
  locale: Locale,
): string {
  const { t } = locale;
  const { from, to } = formatSpanBounds(profileChart, span, locale);
  if (span.from <= profileChart.chartWindow.from) return t('chart:uncertainty.until', { to });
  if (span.to >= profileChart.chartWindow.to) return t('chart:uncertainty.from', { from });
  return t('chart:uncertainty.between', { from, to });
}
