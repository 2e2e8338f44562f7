import { DEG2RAD, KM_PER_AU, RAD2DEG, type Spherical } from 'astronomy-engine';
import { millisecondsInDay } from 'date-fns/constants';

import { normalizeDegrees } from '../angles';
import {
  type AyanamsaId,
  type CalculationOptions,
  DEFAULT_CALCULATION_OPTIONS,
} from '../calculation-options';
import { computeSiderealAngle } from './ascendant';
import { interpolateDaily, memoizeByDay } from './interpolate-daily';
import { computeMoonPosition } from './moon';
import { createGeocenter, estimatePlanetMotion } from './planets';
import { createSiderealFrame, type SiderealFrame } from './sidereal-frame';
import { getVectorLength } from './vectors';

export type Luminary = 'sun' | 'moon';

/** Apparent geocentric angles in degrees, as functions of Unix milliseconds. */
interface LuminaryPath {
  /** Sidereal, in [0, 360). */
  getLongitude: (timestamp: number) => number;
  /** At Greenwich, not normalised. */
  getHourAngle: (timestamp: number) => number;
  getDeclination: (timestamp: number) => number;
  getParallax: (timestamp: number) => number;
}

export type Luminaries = Record<Luminary, LuminaryPath>;

type Sample = Record<'longitude' | 'hourAngle' | 'declination' | 'parallax', number>;

const EARTH_RADIUS_AU = 6378.137 / KM_PER_AU;

/** `lat`, `lon` and `dist` are on the true ecliptic and equinox of date. */
function createSample({ lat, lon, dist }: Spherical, frame: SiderealFrame): Sample {
  const obliquity = frame.trueObliquity * DEG2RAD;
  const x = Math.cos(lat * DEG2RAD) * Math.cos(lon * DEG2RAD);
  const y = Math.cos(lat * DEG2RAD) * Math.sin(lon * DEG2RAD);
  const z = Math.sin(lat * DEG2RAD);
  const rightAscension = Math.atan2(y * Math.cos(obliquity) - z * Math.sin(obliquity), x) * RAD2DEG;
  return {
    longitude: lon - frame.trueAyanamsa,
    hourAngle: computeSiderealAngle(frame.time, 0) - rightAscension,
    declination: Math.asin(y * Math.sin(obliquity) + z * Math.cos(obliquity)) * RAD2DEG,
    parallax: Math.asin(EARTH_RADIUS_AU / dist) * RAD2DEG,
  };
}

function sampleLuminaries(timestamp: number, ayanamsa: AyanamsaId): Record<Luminary, Sample> {
  const frame = createSiderealFrame(timestamp, ayanamsa);
  const geocenter = createGeocenter(frame);
  const sunPosition = {
    // The Sun's ecliptic latitude stays under 1.2″.
    lat: 0,
    lon: estimatePlanetMotion('sun', geocenter).angle + frame.trueAyanamsa,
    dist: getVectorLength(geocenter.earth.position),
  };
  return {
    sun: createSample(sunPosition, frame),
    moon: createSample(computeMoonPosition(frame.time), frame),
  };
}

/**
 * The Sun and the Moon for searches that evaluate them many times. The full ephemeris runs once for
 * each day at 00:00 UT, on first use, so a result does not depend on what was computed before it.
 */
export function createLuminaries({
  ayanamsa,
}: CalculationOptions = DEFAULT_CALCULATION_OPTIONS): Luminaries {
  const getSamples = memoizeByDay((day) => sampleLuminaries(day * millisecondsInDay, ayanamsa));

  function createPath(body: Luminary): LuminaryPath {
    const getLongitude = interpolateDaily((day) => getSamples(day)[body].longitude);
    const getMidnightHourAngle = interpolateDaily((day) => getSamples(day)[body].hourAngle);
    return {
      getLongitude: (timestamp) => normalizeDegrees(getLongitude(timestamp)),
      // Samples 24 hours apart omit the Earth's daily rotation of 360°, so it is added here.
      getHourAngle: (timestamp) =>
        getMidnightHourAngle(timestamp) + 360 * ((timestamp / millisecondsInDay) % 1),
      getDeclination: interpolateDaily((day) => getSamples(day)[body].declination),
      getParallax: interpolateDaily((day) => getSamples(day)[body].parallax),
    };
  }

  return { sun: createPath('sun'), moon: createPath('moon') };
}
