import { getArcDistance } from '../../angles';
import { type ChartAngles, getSripatiMiddle } from '../../houses/sripati';
import type { Planet } from '../../zodiac';
import { DIRECTIONAL_HOUSES } from '../directional-houses';
import type { ShadbalaFactors } from './factors';

/** The sidereal longitude at which `planet` has full directional strength. */
export function getDigPoint(planet: Planet, angles: ChartAngles): number {
  return getSripatiMiddle(DIRECTIONAL_HOUSES[planet], angles);
}

export function getDigDistance(planet: Planet, factors: ShadbalaFactors): number {
  return getArcDistance(factors.longitudes[planet], getDigPoint(planet, factors));
}

/** Directional strength, in virupas. */
export function computeDig(planet: Planet, factors: ShadbalaFactors): number {
  return 60 - getDigDistance(planet, factors) / 3;
}
