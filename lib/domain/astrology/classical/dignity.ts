import { getSignOfHouse, SIGN_RULERS, type Planet } from '../zodiac';
import { locateInZodiac } from '../zodiac-position';
import { getRelationship, type Relationship } from './relationships';

export type Dignity = 'exalted' | 'moolatrikona' | 'own' | Relationship | 'debilitated';

/** `degree` is the point of deepest exaltation. */
export const EXALTATION_POINTS: Record<Planet, { sign: number; degree: number }> = {
  sun: { sign: 0, degree: 10 },
  moon: { sign: 1, degree: 3 },
  mars: { sign: 9, degree: 28 },
  mercury: { sign: 5, degree: 15 },
  jupiter: { sign: 3, degree: 5 },
  venus: { sign: 11, degree: 27 },
  saturn: { sign: 6, degree: 20 },
};

/** Degrees within the sign; `from` is inclusive and `to` exclusive. */
export const MOOLATRIKONA_RANGES: Record<Planet, { sign: number; from: number; to: number }> = {
  sun: { sign: 4, from: 0, to: 20 },
  moon: { sign: 1, from: 3, to: 30 },
  mars: { sign: 0, from: 0, to: 12 },
  mercury: { sign: 5, from: 15, to: 20 },
  jupiter: { sign: 8, from: 0, to: 10 },
  venus: { sign: 6, from: 0, to: 15 },
  saturn: { sign: 10, from: 0, to: 20 },
};

export function getDebilitationSign(planet: Planet): number {
  return getSignOfHouse(7, EXALTATION_POINTS[planet].sign);
}

/** `longitude` is sidereal, in [0, 360). */
export function getDignity(planet: Planet, longitude: number): Dignity {
  const { sign, degree } = locateInZodiac(longitude);

  // Checked first, because the Moon's and Mercury's ranges lie inside their signs of exaltation.
  const moolatrikona = MOOLATRIKONA_RANGES[planet];
  if (sign === moolatrikona.sign && degree >= moolatrikona.from) {
    return degree < moolatrikona.to ? 'moolatrikona' : 'own';
  }
  if (sign === EXALTATION_POINTS[planet].sign) return 'exalted';
  if (sign === getDebilitationSign(planet)) return 'debilitated';
  return SIGN_RULERS[sign] === planet ? 'own' : getRelationship(planet, SIGN_RULERS[sign]);
}

/** The degrees of `sign` over which `planet` has `dignity`. */
export function getDignityDegrees(
  planet: Planet,
  sign: number,
  dignity: Dignity,
): { from: number; to: number } {
  const { sign: moolatrikonaSign, from, to } = MOOLATRIKONA_RANGES[planet];
  if (sign !== moolatrikonaSign) return { from: 0, to: 30 };
  if (dignity === 'moolatrikona') return { from, to };
  return dignity === 'exalted' ? { from: 0, to: from } : { from: to, to: 30 };
}
