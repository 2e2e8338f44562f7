import { millisecondsInDay } from 'date-fns/constants';

import { getArcDistance, getMidpoint } from '../../angles';
import type { Planet } from '../../zodiac';
import type { ShadbalaFactors } from './factors';

/** Julian day 2415020.289, the midnight that began 1900 at Ujjain, in days since 1970-01-01. */
const EPOCH_DAYS = -25_567.211;

/** Raman's mean longitudes at the epoch, and degrees per day. Modern ones miss his worked figures. */
const MEAN_ELEMENTS = {
  sun: { longitude: 257.457, rate: 0.9856027 },
  mars: { longitude: 270.22, rate: 0.524019 },
  mercury: { longitude: 170.67, rate: 4.092314 },
  jupiter: { longitude: 216.71, rate: 0.083078 },
  venus: { longitude: 323.51, rate: 1.602144 },
  saturn: { longitude: 241.74, rate: 0.033442 },
};

/** The cheshta kendra: 0° when a planet is fastest, 180° in mid-retrograde. 0 for the Sun and Moon. */
export function getCheshtaAngle(planet: Planet, { instant, longitudes }: ShadbalaFactors): number {
  if (planet === 'sun' || planet === 'moon') return 0;
  const days = instant.getTime() / millisecondsInDay - EPOCH_DAYS;
  const [meanSun, meanPlanet] = [MEAN_ELEMENTS.sun, MEAN_ELEMENTS[planet]].map(
    ({ longitude, rate }) => longitude + rate * days,
  );
  const isInferior = planet === 'mercury' || planet === 'venus';
  const [apogee, mean] = isInferior ? [meanPlanet, meanSun] : [meanSun, meanPlanet];
  return getArcDistance(apogee, getMidpoint(longitudes[planet], mean));
}
