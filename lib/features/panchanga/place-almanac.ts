import { computeDayAlmanac, type Almanac, type CalculationOptions } from '@/lib/domain/astrology';
import { getWeekday } from '@/lib/domain/time/calendar-date';
import { convertToLocal } from '@/lib/domain/time/local-time';
import type { UtcOffset } from '@/lib/domain/zones';
import type { StoredPlace } from '@/lib/features/pickers/place-input';
import type { Zones } from '@/lib/features/pickers/use-zones';
import { describeUtcOffset, formatCoordinates } from '@/lib/platform/i18n/format-place';
import type { Locale } from '@/lib/platform/i18n/locale';

/** One date's almanac, with the clock of its place. */
export interface PlaceAlmanac extends Almanac {
  /** The clock time, followed by its date when that is not the almanac's. */
  formatTime: (instant: Date) => string;
  /** The zone and its offset, or both offsets when the clocks change. */
  clockDescription: string;
}

function getPlaceOffset(instant: Date, place: StoredPlace, zones: Zones): UtcOffset {
  return zones.getOffsetAt(instant, { ...place, zone: place.timeZoneId });
}

/** The time on a clock `offsetSeconds` east of UTC, followed by its date unless that is `date`. */
export function formatTimeOnDate(
  instant: Date,
  offsetSeconds: number,
  date: string | null,
  { t, formatTimeAtOffset }: Locale,
): string {
  const time = formatTimeAtOffset(instant, offsetSeconds, 'time');
  if (convertToLocal(instant, offsetSeconds).slice(0, 10) === date) return time;
  const otherDate = formatTimeAtOffset(instant, offsetSeconds, 'dayMonth');
  return t('chart:uncertainty.timeOnDate', { time, date: otherDate });
}

export function getPlaceName(
  { placeLabel, latitude, longitude }: StoredPlace,
  locale: Locale,
): string {
  return placeLabel || formatCoordinates(latitude, longitude, locale);
}

/** Null for a date that the place skipped when it moved across the date line. */
export function computePlaceAlmanac(
  date: string,
  place: StoredPlace,
  zones: Zones,
  locale: Locale,
  options?: CalculationOptions,
): PlaceAlmanac | null {
  const { t } = locale;
  const { latitude, longitude, timeZoneId: zone } = place;
  const { from, to } = zones.getLocalDayBounds(date, { latitude, longitude, zone });
  if (from >= to) return null;

  const almanac = computeDayAlmanac(
    { dayStart: from, dayEnd: to, weekday: getWeekday(date), latitude, longitude },
    options,
  );

  const formatTime = (instant: Date): string =>
    formatTimeOnDate(instant, getPlaceOffset(instant, place, zones).seconds, date, locale);

  const offset = describeUtcOffset(getPlaceOffset(almanac.start, place, zones), locale);
  const nextOffset = describeUtcOffset(getPlaceOffset(almanac.end, place, zones), locale);
  const clockDescription =
    offset === nextOffset
      ? t('panchanga:clock.fixed', { zone, offset })
      : t('panchanga:clock.changing', { zone, offset, nextOffset });
  return { ...almanac, formatTime, clockDescription };
}
