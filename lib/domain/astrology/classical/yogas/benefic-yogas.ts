import { type Body, SIGN_RULERS } from '../../zodiac';
import type { ChartSigns } from '../chart-signs';
import { KENDRA_HOUSES, TRIKONA_HOUSES, UPACHAYA_HOUSES } from '../house-groups';
import { getRelationship } from '../relationships';
import {
  createHouseRule,
  filterDignified,
  findInHouses,
  FLANKING_HOUSES,
  requireAll,
  YOGA_BENEFICS,
  YOGA_MALEFICS,
  type YogaPlacement,
  type YogaRule,
} from './yoga-placement';

const ASCENDANT_AND_MOON = ['ascendant', 'moon'] as const;
const MIN_ADHI_BENEFICS = 2;
const SARASWATI_HOUSES = [...KENDRA_HOUSES, ...TRIKONA_HOUSES, 2];

export function findAdhi(signs: ChartSigns): YogaPlacement[] {
  const benefics = findInHouses(signs, YOGA_BENEFICS, [6, 7, 8], 'moon');
  return benefics.length >= MIN_ADHI_BENEFICS ? benefics : [];
}

export function findAmala(signs: ChartSigns): YogaPlacement[] {
  return ASCENDANT_AND_MOON.filter(
    (origin) => findInHouses(signs, YOGA_MALEFICS, [10], origin).length === 0,
  ).flatMap((origin) => findInHouses(signs, YOGA_BENEFICS, [10], origin));
}

export function findVasumati(signs: ChartSigns): YogaPlacement[] {
  return ASCENDANT_AND_MOON.flatMap((origin) => {
    const benefics = findInHouses(signs, YOGA_BENEFICS, UPACHAYA_HOUSES, origin);
    return benefics.length === YOGA_BENEFICS.length ? benefics : [];
  });
}

/** Both houses beside the ascendant hold one of `planets`. */
export function createKartariRule(planets: Body[]): YogaRule {
  return createHouseRule((signs) =>
    requireAll(...FLANKING_HOUSES.map((house) => findInHouses(signs, planets, [house]))),
  );
}

export function findParvata(signs: ChartSigns): YogaPlacement[] {
  const malefics = findInHouses(signs, YOGA_MALEFICS, [...KENDRA_HOUSES, 8]);
  return malefics.length === 0 ? findInHouses(signs, YOGA_BENEFICS, KENDRA_HOUSES) : [];
}

export function findSaraswati(signs: ChartSigns): YogaPlacement[] {
  const benefics = findInHouses(signs, YOGA_BENEFICS, SARASWATI_HOUSES);
  if (benefics.length < YOGA_BENEFICS.length) return [];
  // Jupiter's own and exaltation signs also have a ruler that it regards as a friend.
  if (getRelationship('jupiter', SIGN_RULERS[signs.jupiter]) !== 'friend') return [];
  return benefics.map((placement) =>
    placement.planet === 'jupiter'
      ? (filterDignified([placement])[0] ?? { ...placement, note: { kind: 'friend' } })
      : placement,
  );
}
