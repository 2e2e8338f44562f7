import { millisecondsInDay, secondsInDay } from 'date-fns/constants';

import { SECONDS_PER_DEGREE } from '@/lib/domain/astrology/date-line';
import { assertGeoPosition } from '@/lib/domain/astrology/input-ranges';
import { convertToInstant } from '@/lib/domain/time/local-time';
import type { TimeSpan } from '@/lib/domain/time/time-span';

import type { LocalTimeAtPlace, UtcOffset, ZonedPlace } from './types';
import { getZoneHistory, type OffsetPeriod } from './zone-history';

// In this file a `clockTime` is a local time in epoch milliseconds, as if the clock showed UTC.

function getPlaceHistory(place: ZonedPlace): OffsetPeriod[] {
  assertGeoPosition(place);
  return getZoneHistory(place.zone);
}

/** Replaces the mean time of the zone's city with that of `longitude`, on the same calendar day. */
export function getPeriodOffset({ seconds, kind }: UtcOffset, longitude: number): UtcOffset {
  if (kind !== 'localMeanTime') return { seconds, kind };
  const meanSeconds = Math.round(longitude * SECONDS_PER_DEGREE);
  const dayCount = Math.round((seconds - meanSeconds) / secondsInDay);
  // Adding 0 turns a negative zero into 0.
  return { seconds: meanSeconds + dayCount * secondsInDay + 0, kind };
}

function isStartedBy(period: OffsetPeriod, clockTime: number): boolean {
  return period.start + period.seconds * 1000 <= clockTime;
}

function isEndedBy(period: OffsetPeriod, clockTime: number): boolean {
  return period.end + period.seconds * 1000 <= clockTime;
}

/**
 * The offsets at which clocks showed `local`: none if that time was skipped, and two if it came
 * twice, earlier instant first. Throws a RangeError for an invalid time, zone or coordinate.
 */
export function listUtcOffsets({ local, ...place }: LocalTimeAtPlace): UtcOffset[] {
  const clockTime = convertToInstant(local, 0).getTime();
  return getPlaceHistory(place)
    .filter((period) => isStartedBy(period, clockTime) && !isEndedBy(period, clockTime))
    .map((period) => getPeriodOffset(period, place.longitude))
    .sort((first, second) => second.seconds - first.seconds)
    .filter((offset, index, offsets) => offset.seconds !== offsets[index - 1]?.seconds);
}

/** For a skipped `local` time, the offsets before and after the clocks went forward. */
export function getOffsetsAroundGap({ local, ...place }: LocalTimeAtPlace): UtcOffset[] {
  const clockTime = convertToInstant(local, 0).getTime();
  const history = getPlaceHistory(place);
  const nextIndex = history.findIndex((period) => !isEndedBy(period, clockTime));
  return history
    .slice(nextIndex - 1, nextIndex + 1)
    .map((period) => getPeriodOffset(period, place.longitude));
}

export function getOffsetAt(instant: Date, place: ZonedPlace): UtcOffset {
  const period = getPlaceHistory(place).find(({ end }) => instant.getTime() < end);
  if (!period) throw new RangeError('instant must be a valid Date');
  return getPeriodOffset(period, place.longitude);
}

/** The first instant at which clocks showed `clockTime` or a later time. */
function findFirstInstant(clockTime: number, place: ZonedPlace): Date {
  const history = getPlaceHistory(place);
  const period = history[history.findIndex((candidate) => !isEndedBy(candidate, clockTime))];
  if (!isStartedBy(period, clockTime)) return new Date(period.start);
  return new Date(clockTime - getPeriodOffset(period, place.longitude).seconds * 1000);
}

/**
 * The instants at which the local day `date` (`YYYY-MM-DD`) and the next one start. They are equal
 * for a day that was skipped at the date line.
 */
export function getLocalDayBounds(date: string, place: ZonedPlace): TimeSpan {
  const midnight = convertToInstant(`${date}T00:00`, 0).getTime();
  return {
    from: findFirstInstant(midnight, place),
    to: findFirstInstant(midnight + millisecondsInDay, place),
  };
}
