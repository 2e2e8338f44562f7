import {
  type AstroTime,
  EclipticGeoMoon,
  GeoMoon,
  RAD2DEG,
  RotateVector,
  Rotation_EQJ_ECT,
  type Spherical,
  type Vector,
} from 'astronomy-engine';

import { normalizeDegrees, subtractDegrees } from '../angles';
import type { NodeType } from '../calculation-options';
import type { AngularMotion } from '../search/track';
import { estimateMoonRate } from './moon-rate';
import type { SiderealFrame } from './sidereal-frame';
import { getJulianCenturies } from './time-scale';

/** Degrees per day. The mean node moves uniformly. */
const NODE_MEAN_RATE = -0.053;

/** `GeoMoonState` differences over 1.7 s, which is too noisy to give the true node's direction. */
const ORBIT_SAMPLE_DAYS = 0.02;

/** Geocentric, on the true ecliptic and equinox of date, in degrees and AU. */
export function computeMoonPosition(time: AstroTime): Spherical {
  const centuries = getJulianCenturies(time);
  // Fitted to Swiss Ephemeris (DE431).
  const secularArcseconds = 0.1 + centuries * (1.01 - 1.64 * centuries);
  const { lat, lon, dist } = EclipticGeoMoon(time);
  return { lat, lon: lon + secularArcseconds / 3600, dist };
}

export function computeMoonMotion({ time, trueAyanamsa }: SiderealFrame): AngularMotion {
  const angle = normalizeDegrees(computeMoonPosition(time).lon - trueAyanamsa);
  return { angle, rate: estimateMoonRate(time.tt) };
}

function computeMeanNodeMotion({ time, meanAyanamsa }: SiderealFrame): AngularMotion {
  const centuries = getJulianCenturies(time);
  const tropicalLongitude =
    125.0445479 + centuries * (-1934.1362891 + centuries * (0.0020754 + centuries / 467_441));
  return { angle: normalizeDegrees(tropicalLongitude - meanAyanamsa), rate: NODE_MEAN_RATE };
}

/** Ascending node of the plane through two successive ecliptic positions. */
function computeNodeLongitude(earlier: Vector, later: Vector): number {
  const normalX = earlier.y * later.z - earlier.z * later.y;
  const normalY = earlier.z * later.x - earlier.x * later.z;
  return Math.atan2(normalX, -normalY) * RAD2DEG;
}

function computeTrueNodeMotion({ time, trueAyanamsa }: SiderealFrame): AngularMotion {
  const rotation = Rotation_EQJ_ECT(time);
  const [previous, current, next] = [-ORBIT_SAMPLE_DAYS, 0, ORBIT_SAMPLE_DAYS].map((days) =>
    RotateVector(rotation, GeoMoon(time.AddDays(days))),
  );
  const earlierNode = computeNodeLongitude(previous, current);
  const change = subtractDegrees(computeNodeLongitude(current, next), earlierNode);
  return {
    angle: normalizeDegrees(earlierNode + change / 2 - trueAyanamsa),
    rate: change / ORBIT_SAMPLE_DAYS,
  };
}

export function computeRahuMotion(frame: SiderealFrame, node: NodeType): AngularMotion {
  return node === 'true' ? computeTrueNodeMotion(frame) : computeMeanNodeMotion(frame);
}
