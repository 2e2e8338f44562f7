import { containsPosition, type GeoBounds } from '@/lib/domain/astrology/geo-bounds';
import type { GeoPosition } from '@/lib/domain/astrology/input-ranges';

import { measureDistanceKm } from '../great-circle';
import type { ZonedPlace } from '../types';
import { getZoneCityPosition } from '../zone-search';

/** Tests whether a place is in an area. `place.zone` must be a current zone id. */
export type Area = (place: ZonedPlace) => boolean;

const CITY_TIME_RADIUS_KM = 40;
/** Within this distance of a zone's main city, the zone's history before 1970 is trusted. */
const MAIN_CITY_RADIUS_KM = 25;

/** The union of rectangles, in degrees. It may overshoot, because a rule also matches the zone. */
export function createArea(...rectangles: GeoBounds[]): Area {
  return (place) => rectangles.some((bounds) => containsPosition(bounds, place));
}

export function createCityArea(center: GeoPosition): Area {
  return (place) => measureDistanceKm(center, place) <= CITY_TIME_RADIUS_KM;
}

export function isOutsideMainCity(place: ZonedPlace): boolean {
  const city = getZoneCityPosition(place.zone);
  return !city || measureDistanceKm(city, place) > MAIN_CITY_RADIUS_KM;
}
