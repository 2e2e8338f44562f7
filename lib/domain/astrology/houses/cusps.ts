import { DEG2RAD, RAD2DEG } from 'astronomy-engine';

import { normalizeDegrees } from '../angles';
import { type CalculationOptions, DEFAULT_CALCULATION_OPTIONS } from '../calculation-options';
import type { ChartInput } from '../cast-chart';
import { computeAscendantMotion, computeSiderealAngle } from '../ephemeris/ascendant';
import { createSiderealFrame, type SiderealFrame } from '../ephemeris/sidereal-frame';
import { assertGeoPosition, assertInRange, assertInstant, type GeoPosition } from '../input-ranges';

export const HOUSE_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** Inside the polar circles part of the ecliptic never rises, so quadrant houses are undefined. */
const MAX_LATITUDE = 66.5;
const TOLERANCE_RADIANS = 1e-8;

export function hasQuadrantHouses({ latitude }: GeoPosition): boolean {
  return Math.abs(latitude) <= MAX_LATITUDE;
}

/** The sidereal longitude of the ecliptic point at `rightAscension`, which is in radians. */
function projectOntoEcliptic(rightAscension: number, frame: SiderealFrame): number {
  const x = Math.cos(rightAscension) * Math.cos(frame.trueObliquity * DEG2RAD);
  return normalizeDegrees(Math.atan2(Math.sin(rightAscension), x) * RAD2DEG - frame.trueAyanamsa);
}

/** The sidereal longitude of the ecliptic point on the upper meridian. */
export function computeMidheaven(frame: SiderealFrame, { longitude }: GeoPosition): number {
  return projectOntoEcliptic(computeSiderealAngle(frame.time, longitude) * DEG2RAD, frame);
}

/** The sidereal longitude at which `house` (1 to 12) begins. Needs `hasQuadrantHouses`. */
export function computePlacidusCusp(
  house: number,
  frame: SiderealFrame,
  position: GeoPosition,
): number {
  if (house === 1) return computeAscendantMotion(frame, position).angle;
  if (house >= 4 && house <= 9) {
    return normalizeDegrees(computePlacidusCusp(((house + 5) % 12) + 1, frame, position) + 180);
  }

  // Each house east of the meridian adds a third of the cusp's own diurnal or nocturnal semi-arc.
  const housesFromMidheaven = (house + 2) % 12;
  const share = 1 - Math.abs(housesFromMidheaven - 3) / 3;
  const siderealAngle = computeSiderealAngle(frame.time, position.longitude);
  const equatorialCusp = (siderealAngle + 30 * housesFromMidheaven) * DEG2RAD;
  const tilt = Math.tan(position.latitude * DEG2RAD) * Math.tan(frame.trueObliquity * DEG2RAD);
  let rightAscension = equatorialCusp;
  let previous: number;
  // The iteration contracts by a factor of at most `share`, which is 2/3 or less.
  do {
    previous = rightAscension;
    rightAscension = equatorialCusp + share * Math.asin(tilt * Math.sin(previous));
  } while (Math.abs(rightAscension - previous) > TOLERANCE_RADIANS);
  return projectOntoEcliptic(rightAscension, frame);
}

/** Sidereal longitudes of cusps 1 to 12. Throws a RangeError for a latitude beyond ±66.5°. */
export function computePlacidusCusps(
  input: ChartInput,
  options: CalculationOptions = DEFAULT_CALCULATION_OPTIONS,
): number[] {
  assertInstant('instant', input.instant);
  assertGeoPosition(input);
  assertInRange('The latitude for Placidus houses', input.latitude, -MAX_LATITUDE, MAX_LATITUDE);
  const frame = createSiderealFrame(input.instant.getTime(), options.ayanamsa);
  return HOUSE_NUMBERS.map((house) => computePlacidusCusp(house, frame, input));
}
