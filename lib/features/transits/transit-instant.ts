import type { CalculationOptions } from '@/lib/domain/astrology';
import { DEVICE_CLOCK, getLocalNoon, NOON } from '@/lib/domain/time/local-clock';
import { convertToInstant } from '@/lib/domain/time/local-time';
import { describeMethod } from '@/lib/features/chart/describe-method';
import { formatUtcOffset } from '@/lib/platform/i18n/format-place';
import type { Locale } from '@/lib/platform/i18n/locale';

/** Noon on the device's clock on `date` (`YYYY-MM-DD`). */
export function getTransitInstant(date: string): Date {
  return getLocalNoon(date, DEVICE_CLOCK);
}

/** The device clock's offset at the transit instant of `date`, in seconds east of UTC. */
export function getTransitOffsetSeconds(date: string): number {
  // `getTimezoneOffset` drops the seconds of a local mean time, so the offset is derived instead.
  const clockTime = convertToInstant(`${date}T${NOON}`, 0);
  return (clockTime.getTime() - getTransitInstant(date).getTime()) / 1000;
}

/** States the instant, the ayanamsa and the node behind a day's positions. */
export function describeTransitBasis(
  offsetSeconds: number,
  options: CalculationOptions,
  locale: Locale,
): string {
  return locale.t('transits:planets.basis', {
    time: NOON,
    offset: formatUtcOffset(offsetSeconds),
    method: describeMethod(options, locale),
  });
}
