import {
  type AstroTime,
  Body,
  C_AUDAY,
  e_tilt,
  Ecliptic,
  HelioState,
  Spherical,
  Vector,
  VectorFromSphere,
} from 'astronomy-engine';

import type { AyanamsaId } from '../calculation-options';
import { createAstroTime, getJulianCenturies } from './time-scale';

/** The sidereal zodiac at one instant. Angles are in degrees. */
export interface SiderealFrame {
  time: AstroTime;
  /** Subtract it from longitudes on the mean equinox of date. */
  meanAyanamsa: number;
  /** Includes nutation: subtract it from longitudes on the true equinox of date. */
  trueAyanamsa: number;
  trueObliquity: number;
}

const MEAN_AYANAMSA_AT_J2000 = {
  lahiri: 23.85709233,
  raman: 22.41079103,
  krishnamurti: 23.76024003,
};

/** Hipparcos position (ICRS, J2000) in degrees, and its rates in degrees per Julian century. */
const SPICA = {
  rightAscension: 201.29824738,
  declination: -11.16131947,
  rightAscensionRate: -0.00119907,
  declinationRate: -0.00085194,
};

/** Apparent longitude of Spica (Chitra) on the true equinox of date, with annual aberration. */
function computeSpicaLongitude(time: AstroTime): number {
  const centuries = getJulianCenturies(time);
  const declination = SPICA.declination + SPICA.declinationRate * centuries;
  const rightAscension = SPICA.rightAscension + SPICA.rightAscensionRate * centuries;
  const ray = VectorFromSphere(new Spherical(declination, rightAscension, C_AUDAY), time);
  const earth = HelioState(Body.Earth, time);
  return Ecliptic(new Vector(ray.x + earth.vx, ray.y + earth.vy, ray.z + earth.vz, time)).elon;
}

/** General precession in longitude since J2000, in degrees. */
function computePrecession(time: AstroTime): number {
  const centuries = getJulianCenturies(time);
  return (centuries * (5028.796195 + 1.1054348 * centuries)) / 3600;
}

export function createSiderealFrame(timestamp: number, ayanamsa: AyanamsaId): SiderealFrame {
  const time = createAstroTime(timestamp);
  const tilt = e_tilt(time);
  const nutation = tilt.dpsi / 3600;
  const meanAyanamsa =
    ayanamsa === 'trueChitra'
      ? computeSpicaLongitude(time) - 180 - nutation
      : MEAN_AYANAMSA_AT_J2000[ayanamsa] + computePrecession(time);
  return { time, meanAyanamsa, trueAyanamsa: meanAyanamsa + nutation, trueObliquity: tilt.tobl };
}
