import { type AstroTime, DEG2RAD, RAD2DEG, SiderealTime } from 'astronomy-engine';

import { normalizeDegrees } from '../angles';
import type { GeoPosition } from '../input-ranges';
import type { AngularMotion } from '../search/track';
import type { SiderealFrame } from './sidereal-frame';

export const SIDEREAL_DEGREES_PER_DAY = 360.985647;

/** Local apparent sidereal time in degrees, in [0, 360). */
export function computeSiderealAngle(time: AstroTime, longitude: number): number {
  return normalizeDegrees(SiderealTime(time) * 15 + longitude);
}

/**
 * Sidereal longitude of the ecliptic point on the eastern horizon. Inside the polar circles it
 * runs backwards for part of each day, and jumps by 180° whenever its rate changes sign.
 */
export function computeAscendantMotion(frame: SiderealFrame, position: GeoPosition): AngularMotion {
  const siderealAngle = computeSiderealAngle(frame.time, position.longitude) * DEG2RAD;
  const obliquity = frame.trueObliquity * DEG2RAD;
  const latitudeTerm = Math.tan(position.latitude * DEG2RAD) * Math.sin(obliquity);
  const y = Math.cos(siderealAngle);
  const x = -(Math.sin(siderealAngle) * Math.cos(obliquity) + latitudeTerm);
  const slope = (Math.cos(obliquity) + latitudeTerm * Math.sin(siderealAngle)) / (x * x + y * y);
  const tropicalLongitude = Math.atan2(y, x) * RAD2DEG + (slope < 0 ? 180 : 0);
  return {
    angle: normalizeDegrees(tropicalLongitude - frame.trueAyanamsa),
    rate: slope * SIDEREAL_DEGREES_PER_DAY,
  };
}
