import { measureDistanceKm } from './great-circle';
import type { LocalTimeAtPlace, UtcOffset } from './types';
import { findZoneId } from './zone-names';

const CITY_RADIUS_KM = 40;
/** Before this year every Indian town is on its own mean time. */
const FIRST_YEAR = 1906;

const CITY_CLOCKS = [
  // +04:51
  { kind: 'bombayTime', seconds: 17_460, lastYear: 1955, latitude: 19.0728, longitude: 72.8826 },
  // +05:53:20
  { kind: 'calcuttaTime', seconds: 21_200, lastYear: 1948, latitude: 22.5626, longitude: 88.363 },
] as const;

/** The city time that Bombay or Calcutta kept beside Indian Standard Time, where one applies. */
export function findCityTime(time: LocalTimeAtPlace): UtcOffset | null {
  const year = Number(time.local.slice(0, 4));
  if (year < FIRST_YEAR || findZoneId(time.zone) !== 'Asia/Kolkata') return null;
  const clock = CITY_CLOCKS.find(
    (city) => year <= city.lastYear && measureDistanceKm(city, time) <= CITY_RADIUS_KM,
  );
  return clock ? { seconds: clock.seconds, kind: clock.kind } : null;
}
