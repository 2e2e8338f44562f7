import { getHouse, getSignOfHouse, PLANETS, SIGN_RULERS, type Planet } from '../zodiac';
import { hasAspectOnSign } from './aspects';
import type { ChartSigns } from './chart-signs';
import { EXALTATION_POINTS } from './dignity';
import { KENDRA_HOUSES } from './house-groups';

/** A placement that helps to meet a yoga's rule. */
export interface YogaPlacement {
  planet: Planet;
  sign: number;
  /** Set when the rule counts houses from `origin`. */
  position?: { house: number; origin: 'ascendant' | 'sun' | 'moon' };
  /** Set when the planet takes part as the ruler of this house. */
  ruledHouse?: number;
}

export interface YogaRule {
  needsAscendant: boolean;
  /** Returns an empty list when the yoga is not formed. */
  findPlacements: (signs: ChartSigns) => YogaPlacement[];
}

const FLANKING_HOUSES = [2, 12];
const FLANKING_PLANETS: Planet[] = ['mars', 'mercury', 'jupiter', 'venus', 'saturn'];

function findInHouses(
  signs: ChartSigns,
  planets: Planet[],
  houses: readonly number[],
  origin: 'ascendant' | 'sun' | 'moon',
): YogaPlacement[] {
  return planets
    .map((planet) => ({
      planet,
      sign: signs[planet],
      position: { house: getHouse(signs[planet], signs[origin]), origin },
    }))
    .filter(({ position }) => houses.includes(position.house));
}

function hasSignExchange(signs: ChartSigns, first: Planet, second: Planet): boolean {
  return (
    first !== second && SIGN_RULERS[signs[first]] === second && SIGN_RULERS[signs[second]] === first
  );
}

function hasMutualAspect(signs: ChartSigns, first: Planet, second: Planet): boolean {
  return (
    hasAspectOnSign({ body: first, sign: signs[first] }, signs[second]) &&
    hasAspectOnSign({ body: second, sign: signs[second] }, signs[first])
  );
}

function createMahapurushaRule(planet: Planet): YogaRule {
  return {
    needsAscendant: true,
    findPlacements(signs) {
      const sign = signs[planet];
      const isDignified = SIGN_RULERS[sign] === planet || EXALTATION_POINTS[planet].sign === sign;
      return isDignified ? findInHouses(signs, [planet], KENDRA_HOUSES, 'ascendant') : [];
    },
  };
}

function createConjunctionRule(first: Planet, second: Planet): YogaRule {
  return {
    needsAscendant: false,
    findPlacements: (signs) =>
      signs[first] === signs[second]
        ? [first, second].map((planet) => ({ planet, sign: signs[planet] }))
        : [],
  };
}

/** Of the two signs beside `origin`, exactly `occupiedHouses` must hold a planet. */
function createFlankingRule(origin: 'sun' | 'moon', occupiedHouses: number[]): YogaRule {
  return {
    needsAscendant: false,
    findPlacements(signs) {
      const isOccupied = (house: number): boolean =>
        findInHouses(signs, FLANKING_PLANETS, [house], origin).length > 0;
      const isFormed = FLANKING_HOUSES.every(
        (house) => isOccupied(house) === occupiedHouses.includes(house),
      );
      return isFormed ? findInHouses(signs, FLANKING_PLANETS, occupiedHouses, origin) : [];
    },
  };
}

function findGajaKesari(signs: ChartSigns): YogaPlacement[] {
  const [jupiter] = findInHouses(signs, ['jupiter'], KENDRA_HOUSES, 'moon');
  return jupiter ? [{ planet: 'moon', sign: signs.moon }, jupiter] : [];
}

function findDharmaKarmadhipati(signs: ChartSigns): YogaPlacement[] {
  const [ninth, tenth] = [9, 10].map((ruledHouse) => {
    const planet = SIGN_RULERS[getSignOfHouse(ruledHouse, signs.ascendant)];
    return { planet, sign: signs[planet], ruledHouse };
  });
  // Saturn rules both houses for a Taurus ascendant, and one planet is not an association.
  if (ninth.planet === tenth.planet) return [];
  const isAssociated =
    ninth.sign === tenth.sign ||
    hasSignExchange(signs, ninth.planet, tenth.planet) ||
    hasMutualAspect(signs, ninth.planet, tenth.planet);
  return isAssociated ? [ninth, tenth] : [];
}

/** The two planets of each exchange are listed next to each other. */
function findParivartana(signs: ChartSigns): YogaPlacement[] {
  return PLANETS.flatMap((first, index) => {
    const second = PLANETS.slice(index).find((other) => hasSignExchange(signs, first, other));
    return second ? [first, second].map((planet) => ({ planet, sign: signs[planet] })) : [];
  });
}

export const YOGA_RULES = {
  ruchaka: createMahapurushaRule('mars'),
  bhadra: createMahapurushaRule('mercury'),
  hamsa: createMahapurushaRule('jupiter'),
  malavya: createMahapurushaRule('venus'),
  shasha: createMahapurushaRule('saturn'),
  'gaja-kesari': { needsAscendant: false, findPlacements: findGajaKesari },
  'budha-aditya': createConjunctionRule('sun', 'mercury'),
  'chandra-mangala': createConjunctionRule('moon', 'mars'),
  'dharma-karmadhipati': { needsAscendant: true, findPlacements: findDharmaKarmadhipati },
  parivartana: { needsAscendant: false, findPlacements: findParivartana },
  sunapha: createFlankingRule('moon', [2]),
  anapha: createFlankingRule('moon', [12]),
  durudhara: createFlankingRule('moon', [2, 12]),
  vesi: createFlankingRule('sun', [2]),
  vasi: createFlankingRule('sun', [12]),
  ubhayachari: createFlankingRule('sun', [2, 12]),
} satisfies Record<string, YogaRule>;

export type YogaId = keyof typeof YOGA_RULES;
export const YOGA_IDS = Object.keys(YOGA_RULES) as YogaId[];
