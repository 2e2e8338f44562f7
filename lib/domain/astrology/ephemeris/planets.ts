import {
  C_AUDAY,
  CombineRotation,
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
import { computeHeliocentricState, type HeliocentricState } from './heliocentric-state';
import type { SiderealFrame } from './sidereal-frame';
import { getVectorLength, subtractVectors } from './vectors';

/** The part of the calculation that the Sun and all planets share at one instant. */
export interface Geocenter {
  frame: SiderealFrame;
  earth: HeliocentricState;
  /** From the J2000 ecliptic to the true ecliptic of date. */
  rotation: RotationMatrix;
}

export type SunOrPlanet = Exclude<Planet, 'moon'>;

/** Upper bound on the error of the rate from `estimatePlanetMotion`, in degrees per day. */
export const MAX_RATE_ERROR = 0.01;

const ECLIPTIC_TO_EQUATOR = Rotation_ECL_EQJ();
const ZERO_VECTOR = { x: 0, y: 0, z: 0 };
const SUN_STATE: HeliocentricState = { position: ZERO_VECTOR, velocity: ZERO_VECTOR };

export function createGeocenter(frame: SiderealFrame): Geocenter {
  return {
    frame,
    earth: computeHeliocentricState('earth', frame.time),
    rotation: CombineRotation(ECLIPTIC_TO_EQUATOR, Rotation_EQJ_ECT(frame.time)),
  };
}

/** The apparent geocentric sidereal longitude at full accuracy, with an approximate rate. */
export function estimatePlanetMotion(
  planet: SunOrPlanet,
  { frame, earth, rotation }: Geocenter,
): AngularMotion {
  const target = planet === 'sun' ? SUN_STATE : computeHeliocentricState(planet, frame.time);
  const position = subtractVectors(target.position, earth.position);
  const velocity = subtractVectors(target.velocity, earth.velocity);
  // Stepping the relative position back by the light time accounts for aberration too.
  const lightDays = getVectorLength(position) / C_AUDAY;
  const apparentState = new StateVector(
    position.x - velocity.x * lightDays,
    position.y - velocity.y * lightDays,
    position.z - velocity.z * lightDays,
    velocity.x,
    velocity.y,
    velocity.z,
    frame.time,
  );
  const { x, y, vx, vy } = RotateState(rotation, apparentState);
  return {
    angle: normalizeDegrees(Math.atan2(y, x) * RAD2DEG - frame.trueAyanamsa),
    rate: ((x * vy - y * vx) / (x * x + y * y)) * RAD2DEG,
  };
}
