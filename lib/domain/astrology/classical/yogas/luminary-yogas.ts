import type { Planet } from '../../zodiac';
import type { ChartSigns } from '../chart-signs';
import { DUSTHANA_HOUSES, KENDRA_HOUSES } from '../house-groups';
import { createDistanceRule } from './planet-yogas';
import {
  createSignRule,
  findInHouses,
  FLANKING_HOUSES,
  locatePlanets,
  type YogaPlacement,
  type YogaRule,
} from './yoga-placement';

const FLANKING_PLANETS: Planet[] = ['mars', 'mercury', 'jupiter', 'venus', 'saturn'];

/** Of the two signs beside `origin`, exactly `occupiedHouses` must hold a planet. */
export function createFlankingRule(origin: 'sun' | 'moon', occupiedHouses: number[]): YogaRule {
  return createSignRule((signs) => {
    const isOccupied = (house: number): boolean =>
      findInHouses(signs, FLANKING_PLANETS, [house], origin).length > 0;
    const isFormed = FLANKING_HOUSES.every(
      (house) => isOccupied(house) === occupiedHouses.includes(house),
    );
    return isFormed ? findInHouses(signs, FLANKING_PLANETS, occupiedHouses, origin) : [];
  });
}

function findAngularMoon(signs: ChartSigns): YogaPlacement[] {
  return findInHouses(signs, ['moon'], KENDRA_HOUSES);
}

/** Needs the ascendant for its cancellations, as `SHAKATA_RULE` does. */
export const KEMADRUMA_RULE: YogaRule = {
  needsAscendant: true,
  findPlacements(signs) {
    const neighbors = findInHouses(signs, FLANKING_PLANETS, FLANKING_HOUSES, 'moon');
    return neighbors.length === 0 ? locatePlanets(signs, ['moon']) : [];
  },
  findCancellations(signs) {
    const angularPlanets = FLANKING_PLANETS.flatMap((planet) => {
      const fromMoon = findInHouses(signs, [planet], KENDRA_HOUSES, 'moon');
      return fromMoon.length > 0 ? fromMoon : findInHouses(signs, [planet], KENDRA_HOUSES);
    });
    return [...findAngularMoon(signs), ...angularPlanets];
  },
};

export const SHAKATA_RULE: YogaRule = {
  ...createDistanceRule('moon', DUSTHANA_HOUSES, 'jupiter'),
  needsAscendant: true,
  findCancellations: findAngularMoon,
};
