import { dayAlmanac, type Almanac, type CalculationOptions, type Limb } from '@/lib/astrology';
import { formatTimeAtOffset } from '@/lib/i18n/format-date';
import { i18n } from '@/lib/i18n/i18n';
import { describeUtcOffset, formatCoordinates } from '@/lib/places/format-place';
import type { StoredPlace } from '@/lib/places/place-input';
import type { Zones } from '@/lib/places/use-zones';
import type { TimeSpan } from '@/lib/timeline/time-span';
import type { UtcOffset } from '@/lib/zones';
import { convertToLocal } from '@/lib/zones/local-time';

/** One date's almanac, with the clock of its place. */
export interface PlaceAlmanac extends Almanac {
  formatClockTime: (instant: Date) => string;
  /** The clock time, followed by its date when that is not the almanac's. */
  formatTime: (instant: Date) => string;
  /** The zone and its offset, or both offsets when the clocks change. */
  clockDescription: string;
}

export interface LimbPeriod extends TimeSpan {
  index: number;
}

function getPlaceOffset(instant: Date, place: StoredPlace, zones: Zones): UtcOffset {
  return zones.getOffsetAt(instant, { ...place, zone: place.timeZoneId });
}

/** The date at `place` at `instant`, as `YYYY-MM-DD`. */
export function getPlaceDate(instant: Date, place: StoredPlace, zones: Zones): string {
  return convertToLocal(instant, getPlaceOffset(instant, place, zones).seconds).slice(0, 10);
}

export function getPlaceName({ placeLabel, latitude, longitude }: StoredPlace): string {
  return placeLabel || formatCoordinates(latitude, longitude);
}

/** Null for a date that the place skipped when it moved across the date line. */
export function computePlaceAlmanac(
  date: string,
  place: StoredPlace,
  zones: Zones,
  options?: CalculationOptions,
): PlaceAlmanac | null {
  const { latitude, longitude, timeZoneId: zone } = place;
  const { start, end } = zones.getLocalDayBounds(date, { latitude, longitude, zone });
  if (start >= end) return null;

  const weekday = new Date(date).getUTCDay();
  const almanac = dayAlmanac(
    { dayStart: start, dayEnd: end, weekday, latitude, longitude },
    options,
  );

  function formatClockTime(instant: Date): string {
    return formatTimeAtOffset(instant, getPlaceOffset(instant, place, zones).seconds, 'time');
  }

  function formatTime(instant: Date): string {
    const { seconds } = getPlaceOffset(instant, place, zones);
    const time = formatClockTime(instant);
    if (convertToLocal(instant, seconds).startsWith(date)) return time;
    const otherDate = formatTimeAtOffset(instant, seconds, 'dayMonth');
    return i18n.t('chart:uncertainty.timeOnDate', { time, date: otherDate });
  }

  const offset = describeUtcOffset(getPlaceOffset(almanac.start, place, zones));
  const nextOffset = describeUtcOffset(getPlaceOffset(almanac.end, place, zones));
  const clockDescription =
    offset === nextOffset
      ? i18n.t('panchanga:clock.fixed', { zone, offset })
      : i18n.t('panchanga:clock.changing', { zone, offset, nextOffset });
  return { ...almanac, formatClockTime, formatTime, clockDescription };
}

/** The first period is clipped to the almanac's start. The last one keeps its real end. */
export function listLimbPeriods(almanac: Almanac, limb: Limb): LimbPeriod[] {
  const spans = almanac[`${limb}s`];
  return spans.map(({ index, end }, spanIndex) => ({
    index,
    from: spans[spanIndex - 1]?.end ?? almanac.start,
    to: end,
  }));
}

/** When the almanac's daylight ends: at once in polar night, and never in polar day. */
export function getDaylightEnd({ polar, sunset, start, end }: Almanac): Date {
  return polar === 'night' ? start : (sunset ?? end);
}
