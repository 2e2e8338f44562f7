import { normalizeDegrees } from './angles';
import { assertFinite } from './input-ranges';
import { BODIES } from './zodiac';

export const CHART_POINTS = ['ascendant', ...BODIES] as const;
export type ChartPoint = (typeof CHART_POINTS)[number];

/** The natal point whose sign counts as the 1st house of a transit. */
export type HouseOrigin = 'ascendant' | 'moon';

export interface ZodiacPosition {
  /** Sidereal degrees, in [0, 360). */
  longitude: number;
  /** 0 (Aries) to 11. */
  sign: number;
  /** Degrees into the sign, in [0, 30). */
  degree: number;
  /** 0 (Ashwini) to 26. */
  nakshatra: number;
  /** 1 to 4. */
  pada: number;
}

const PADAS_PER_SIGN = 9;

export function locateInZodiac(siderealLongitude: number): ZodiacPosition {
  assertFinite('longitude', siderealLongitude);
  const longitude = normalizeDegrees(siderealLongitude);
  const sign = Math.floor(longitude / 30);
  const degree = longitude % 30;
  // Counting padas within the sign keeps sign and nakshatra consistent under rounding.
  const padaInSign = Math.min(Math.floor((degree * PADAS_PER_SIGN) / 30), PADAS_PER_SIGN - 1);
  const padaIndex = sign * PADAS_PER_SIGN + padaInSign;
  return {
    longitude,
    sign,
    degree,
    nakshatra: Math.floor(padaIndex / 4),
    pada: (padaIndex % 4) + 1,
  };
}
