import { getArcDistance } from '../../angles';
import { getHouse, type Planet, SIGN_RULERS } from '../../zodiac';
import { EXALTATION_POINTS, getDebilitationSign, MOOLATRIKONA_RANGES } from '../dignity';
import { type Division, getDivisionalSign, NAVAMSA } from '../divisions';
import { type CompoundRelationship, getFriendship } from '../relationships';
import type { ShadbalaFactors } from './factors';

export const STHANA_PARTS = ['uchcha', 'saptavargaja', 'ojayugma', 'kendradi', 'drekkana'] as const;
export const SAPTAVARGA_DIVISIONS: readonly Division[] = [1, 2, 3, 7, 9, 12, 30];

export type VargaDignity = 'moolatrikona' | 'own' | CompoundRelationship;

export const VARGA_VIRUPAS: Record<VargaDignity, number> = {
  moolatrikona: 45,
  own: 30,
  greatFriend: 22.5,
  friend: 15,
  neutral: 7.5,
  enemy: 3.75,
  greatEnemy: 1.875,
};

/** For angular, succedent and cadent houses. */
const KENDRADI_VIRUPAS = [60, 30, 15];

// prettier-ignore
const STRONG_DECANS: Record<Planet, number> = {
  sun: 1, moon: 3, mars: 1, mercury: 2, jupiter: 1, venus: 3, saturn: 2,
};

/** Degrees from the planet's point of deepest debilitation. */
export function getDebilitationDistance(planet: Planet, { longitudes }: ShadbalaFactors): number {
  const point = 30 * getDebilitationSign(planet) + EXALTATION_POINTS[planet].degree;
  return getArcDistance(longitudes[planet], point);
}

/** Moolatrikona counts in D1 only, and there for its whole sign. Friendships are those of D1. */
export function getVargaDignity(
  planet: Planet,
  division: Division,
  { longitudes, signs }: ShadbalaFactors,
): VargaDignity {
  const sign = getDivisionalSign(longitudes[planet], division);
  if (division === 1 && sign === MOOLATRIKONA_RANGES[planet].sign) return 'moolatrikona';
  const ruler = SIGN_RULERS[sign];
  return ruler === planet ? 'own' : getFriendship(planet, ruler, signs).compound;
}

export function getWholeSignHouse(planet: Planet, { signs, ascendant }: ShadbalaFactors): number {
  return getHouse(signs[planet], Math.floor(ascendant / 30));
}

/** The planet's third of its sign, from 1 to 3. */
export function getDecan(planet: Planet, { longitudes }: ShadbalaFactors): number {
  return Math.floor((longitudes[planet] % 30) / 10) + 1;
}

/** Positional strength, in virupas. */
export function computeSthanaParts(
  planet: Planet,
  factors: ShadbalaFactors,
): Record<(typeof STHANA_PARTS)[number], number> {
  // Aries, sign 0, is odd in the tradition's count.
  const strongRemainder = planet === 'moon' || planet === 'venus' ? 1 : 0;
  const signs = [factors.signs[planet], getDivisionalSign(factors.longitudes[planet], NAVAMSA)];
  return {
    uchcha: getDebilitationDistance(planet, factors) / 3,
    saptavargaja: SAPTAVARGA_DIVISIONS.reduce(
      (sum, division) => sum + VARGA_VIRUPAS[getVargaDignity(planet, division, factors)],
      0,
    ),
    ojayugma: 15 * signs.filter((sign) => sign % 2 === strongRemainder).length,
    kendradi: KENDRADI_VIRUPAS[(getWholeSignHouse(planet, factors) - 1) % 3],
    drekkana: getDecan(planet, factors) === STRONG_DECANS[planet] ? 15 : 0,
  };
}
