import { Body, Equator, Observer, SearchRiseSet } from 'astronomy-engine';
import { millisecondsInDay } from 'date-fns/constants';

import type { GeoPosition } from '../input-ranges';
import { createAstroTime } from './time-scale';

const SEARCH_DIRECTIONS = { sunrise: 1, sunset: -1 };

/** The first sunrise or sunset in `duration` ms: upper limb, 34′ of refraction, sea level. */
export function findSunEvent(
  event: keyof typeof SEARCH_DIRECTIONS,
  { latitude, longitude }: GeoPosition,
  from: Date,
  duration: number = millisecondsInDay,
): Date | null {
  const observer = new Observer(latitude, longitude, 0);
  const start = createAstroTime(from.getTime());
  const limitDays = duration / millisecondsInDay;
  return (
    SearchRiseSet(Body.Sun, observer, SEARCH_DIRECTIONS[event], start, limitDays)?.date ?? null
  );
}

/** For a date without a sunrise: `day` when the Sun is over the observer's hemisphere. */
export function getPolarSeason(
  { latitude, longitude }: GeoPosition,
  instant: Date,
): 'day' | 'night' {
  const observer = new Observer(latitude, longitude, 0);
  const { dec } = Equator(Body.Sun, createAstroTime(instant.getTime()), observer, true, true);
  return dec * latitude > 0 ? 'day' : 'night';
}
