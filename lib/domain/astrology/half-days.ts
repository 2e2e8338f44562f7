import { millisecondsInDay } from 'date-fns/constants';

import { findSpanIndex, getInstantAtFraction, type TimeSpan } from '@/lib/domain/time/time-span';

import { getAlmanacStart } from './day-almanac';
import { Horizon } from './ephemeris/horizon';
import { createLuminaries } from './ephemeris/luminaries';
import type { GeoPosition } from './input-ranges';

/** From sunrise to sunset, or from sunset to the next sunrise. */
export interface HalfDay extends TimeSpan {
  isNight: boolean;
  /** The start of the whole day, which for a night is that of the daylight before it. */
  sunrise: Date;
  /** The civil date of `sunrise`, in days since 1970-01-01. */
  dayNumber: number;
  /** The weekday of that date, 0 for Sunday. */
  weekday: number;
  /** Without a sunrise the day starts at 06:00, and without both events its halves are equal. */
  isPolar: boolean;
}

/** The contiguous half days that touch `span`. Dates follow a clock `offsetSeconds` east of UTC. */
export function listHalfDays(span: TimeSpan & GeoPosition, offsetSeconds: number): HalfDay[] {
  const horizon = new Horizon(createLuminaries(), span);
  const getDayNumber = (instant: Date): number =>
    Math.floor((instant.getTime() + offsetSeconds * 1000) / millisecondsInDay);
  const getMidnight = (dayNumber: number): Date =>
    new Date(dayNumber * millisecondsInDay - offsetSeconds * 1000);
  const findSunrise = (dayNumber: number): Date | null =>
    horizon.findRise('sun', { from: getMidnight(dayNumber), to: getMidnight(dayNumber + 1) });

  const halfDays: HalfDay[] = [];
  for (
    let dayNumber = getDayNumber(span.from) - 1;
    dayNumber <= getDayNumber(span.to);
    dayNumber++
  ) {
    const sunrise = findSunrise(dayNumber);
    const from = getAlmanacStart(sunrise, getMidnight(dayNumber));
    const to = getAlmanacStart(findSunrise(dayNumber + 1), getMidnight(dayNumber + 1));
    const sunset = sunrise && horizon.findSet('sun', { from, to });
    const nightfall = sunset ?? getInstantAtFraction({ from, to }, 1 / 2);
    const weekday = new Date(dayNumber * millisecondsInDay).getUTCDay();
    const day = { sunrise: from, dayNumber, weekday, isPolar: sunset === null };
    halfDays.push(
      { ...day, from, to: nightfall, isNight: false },
      { ...day, from: nightfall, to, isNight: true },
    );
  }
  return halfDays.filter(({ from, to }) => from <= span.to && to > span.from);
}

export function findHalfDay(halfDays: readonly HalfDay[], instant: Date): HalfDay {
  return halfDays[findSpanIndex(halfDays, instant)];
}
