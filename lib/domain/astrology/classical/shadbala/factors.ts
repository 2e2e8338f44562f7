import { DEG2RAD, RAD2DEG } from 'astronomy-engine';

import { getArcDistance, normalizeDegrees } from '../../angles';
import { computeSiderealAngle } from '../../ephemeris/ascendant';
import type { SiderealFrame } from '../../ephemeris/sidereal-frame';
import type { SiderealSky } from '../../ephemeris/sidereal-sky';
import { findHalfDay, type HalfDay } from '../../half-days';
import { computeMidheaven } from '../../houses/cusps';
import type { ChartAngles } from '../../houses/sripati';
import type { GeoPosition } from '../../input-ranges';
import { type Planet, PLANETS } from '../../zodiac';
import { mapPlanets } from '../chart-signs';

/** Everything that Shadbala reads from one birth. Angles are in degrees, and longitudes sidereal. */
export interface ShadbalaFactors extends ChartAngles {
  instant: Date;
  halfDay: HalfDay;
  longitudes: Record<Planet, number>;
  signs: Record<Planet, number>;
  ayanamsa: number;
  /** 0 at apparent noon, in [0, 360). */
  sunHourAngle: number;
}

/** For a point of the ecliptic at a sidereal `longitude`. */
function computeRightAscension(longitude: number, frame: SiderealFrame): number {
  const tropicalLongitude = (longitude + frame.trueAyanamsa) * DEG2RAD;
  const y = Math.sin(tropicalLongitude) * Math.cos(frame.trueObliquity * DEG2RAD);
  return Math.atan2(y, Math.cos(tropicalLongitude)) * RAD2DEG;
}

export function measureChartAngles(sky: SiderealSky, position: GeoPosition): ChartAngles {
  return {
    ascendant: sky.getPointMotion('ascendant', position).angle,
    midheaven: computeMidheaven(sky.frame, position),
  };
}

export function measureShadbalaFactors(
  sky: SiderealSky,
  position: GeoPosition,
  halfDays: readonly HalfDay[],
): ShadbalaFactors {
  const { time, trueAyanamsa } = sky.frame;
  const longitudes = mapPlanets((planet) => sky.getBodyMotion(planet).angle);
  const siderealAngle = computeSiderealAngle(time, position.longitude);
  return {
    ...measureChartAngles(sky, position),
    instant: time.date,
    halfDay: findHalfDay(halfDays, time.date),
    longitudes,
    signs: mapPlanets((planet) => Math.floor(longitudes[planet] / 30)),
    ayanamsa: trueAyanamsa,
    sunHourAngle: normalizeDegrees(
      siderealAngle - computeRightAscension(longitudes.sun, sky.frame),
    ),
  };
}

/** The Moon's distance from the Sun, from 0° to 180°. */
export function getMoonElongation({ longitudes }: ShadbalaFactors): number {
  return getArcDistance(longitudes.moon, longitudes.sun);
}

/** The Moon's nature follows its phase, and Mercury's follows the other planets in its sign. */
export function isShadbalaBenefic(planet: Planet, factors: ShadbalaFactors): boolean {
  if (planet === 'moon') return getMoonElongation(factors) >= 90;
  if (planet !== 'mercury') return planet === 'jupiter' || planet === 'venus';

  const { signs } = factors;
  const companions = PLANETS.filter((other) => other !== planet && signs[other] === signs[planet]);
  const beneficCount = companions.filter((other) => isShadbalaBenefic(other, factors)).length;
  return beneficCount >= companions.length - beneficCount;
}
