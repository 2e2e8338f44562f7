import {
  Body,
  C_AUDAY,
  CombineRotation,
  MassProduct,
  RAD2DEG,
  RotateState,
  Rotation_ECL_EQJ,
  Rotation_EQJ_ECT,
  type RotationMatrix,
  StateVector,
} from 'astronomy-engine';

import { normalizeDegrees } from '../angles';
import type { AngularMotion } from '../search/track';
import type { Planet } from '../zodiac';
import { computeHeliocentricState, getVectorLength } from './heliocentric-state';
import type { SiderealFrame } from './sidereal-frame';

/** The part of the calculation that the Sun and all planets share at one instant. */
export interface Geocenter {
  frame: SiderealFrame;
  earth: StateVector;
  /** From the J2000 ecliptic to the true ecliptic of date. */
  rotation: RotationMatrix;
}

const ECLIPTIC_TO_EQUATOR = Rotation_ECL_EQJ();
const SUN_MASS_PRODUCT = MassProduct(Body.Sun);

export function createGeocenter(frame: SiderealFrame): Geocenter {
  return {
    frame,
    earth: computeHeliocentricState('earth', frame.time),
    rotation: CombineRotation(ECLIPTIC_TO_EQUATOR, Rotation_EQJ_ECT(frame.time)),
  };
}

/** Multiplied by a heliocentric position, it gives the solar acceleration there in AU/day². */
function getAccelerationFactor({ x, y, z }: StateVector): number {
  const radius = getVectorLength(x, y, z);
  return radius === 0 ? 0 : -SUN_MASS_PRODUCT / (radius * radius * radius);
}

/** The state relative to Earth one light time ago, which accounts for aberration too. */
function computeApparentState(target: StateVector, earth: StateVector): StateVector {
  const x = target.x - earth.x;
  const y = target.y - earth.y;
  const z = target.z - earth.z;
  const vx = target.vx - earth.vx;
  const vy = target.vy - earth.vy;
  const vz = target.vz - earth.vz;
  const lightDays = getVectorLength(x, y, z) / C_AUDAY;
  const targetFactor = getAccelerationFactor(target);
  const earthFactor = getAccelerationFactor(earth);
  return new StateVector(
    x - vx * lightDays,
    y - vy * lightDays,
    z - vz * lightDays,
    vx - (targetFactor * target.x - earthFactor * earth.x) * lightDays,
    vy - (targetFactor * target.y - earthFactor * earth.y) * lightDays,
    vz - (targetFactor * target.z - earthFactor * earth.z) * lightDays,
    earth.t,
  );
}

/** Apparent geocentric sidereal longitude of the Sun or a planet, and its rate. */
export function computePlanetMotion(
  planet: Exclude<Planet, 'moon'>,
  { frame, earth, rotation }: Geocenter,
): AngularMotion {
  const target =
    planet === 'sun'
      ? new StateVector(0, 0, 0, 0, 0, 0, frame.time)
      : computeHeliocentricState(planet, frame.time);
  const { x, y, vx, vy } = RotateState(rotation, computeApparentState(target, earth));
  return {
    angle: normalizeDegrees(Math.atan2(y, x) * RAD2DEG - frame.trueAyanamsa),
    rate: ((x * vy - y * vx) / (x * x + y * y)) * RAD2DEG,
  };
}
