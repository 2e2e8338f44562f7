import type { Uncertain } from '@/lib/domain/astrology';
import { convertToLocal } from '@/lib/domain/time/local-time';
import { formatTimeAtOffset } from '@/lib/platform/i18n/format-date';
import { formatUtcOffset } from '@/lib/platform/i18n/format-place';
import { i18n } from '@/lib/platform/i18n/i18n';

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
export function formatBirthplaceTime({ profile, clock }: ProfileChart, instant: Date): string {
  const offsetSeconds = getClockOffset(clock, instant);
  let time = formatTimeAtOffset(instant, offsetSeconds, 'time');
  if (!convertToLocal(instant, offsetSeconds).startsWith(profile.birthDate)) {
    const date = formatTimeAtOffset(instant, offsetSeconds, 'dayMonth');
    time = i18n.t('chart:uncertainty.timeOnDate', { time, date });
  }
  if (!clock.transition) return time;
  return i18n.t('chart:uncertainty.timeWithOffset', {
    time,
    offset: formatUtcOffset(offsetSeconds),
  });
}

/** For example "Swati until 18:33, then Vishakha". */
export function describeCandidates(
  profileChart: ProfileChart,
  { candidates }: Uncertain<string>,
): string {
  const phrases = candidates.map(({ value, to }, index) =>
    index === candidates.length - 1
      ? value
      : i18n.t('chart:uncertainty.valueUntil', {
          value,
          time: formatBirthplaceTime(profileChart, to),
        }),
  );
  return phrases.join(i18n.t('chart:uncertainty.separator'));
}

/** For example "until 18:33", "18:33 to 19:02" or "from 19:02". */
export function describeTimeSpan(
  profileChart: ProfileChart,
  span: { from: Date; to: Date },
): string {
  const from = formatBirthplaceTime(profileChart, span.from);
  const to = formatBirthplaceTime(profileChart, span.to);
  if (span.from <= profileChart.chartWindow.from) return i18n.t('chart:uncertainty.until', { to });
  if (span.to >= profileChart.chartWindow.to) return i18n.t('chart:uncertainty.from', { from });
  return i18n.t('chart:uncertainty.between', { from, to });
}
