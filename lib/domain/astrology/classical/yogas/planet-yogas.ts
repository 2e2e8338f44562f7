import { type Body, type Planet, PLANETS, SIGN_RULERS } from '../../zodiac';
import type { ChartSigns } from '../chart-signs';
import { EXALTATION_POINTS, getDebilitationSign } from '../dignity';
import { KENDRA_HOUSES } from '../house-groups';
import {
  createHouseRule,
  createSignRule,
  type DebilitationRole,
  filterDignified,
  findInHouses,
  locatePlanets,
  requireAll,
  type YogaPlacement,
  type YogaRule,
} from './yoga-placement';

export function createMahapurushaRule(planet: Planet): YogaRule {
  return createHouseRule((signs) => filterDignified(findInHouses(signs, [planet], KENDRA_HOUSES)));
}

/** Any of `planets` shares a sign with any of `partners`. */
export function createConjunctionRule(planets: Body[], partners: Body[]): YogaRule {
  return createSignRule((signs) =>
    partners.flatMap((partner) => {
      const conjunctPlanets = planets.filter((planet) => signs[planet] === signs[partner]);
      return requireAll(locatePlanets(signs, conjunctPlanets), locatePlanets(signs, [partner]));
    }),
  );
}

/** `planet` is in one of `houses`, counted from `origin`. */
export function createDistanceRule(planet: Planet, houses: number[], origin: Planet): YogaRule {
  return createSignRule((signs) =>
    requireAll(locatePlanets(signs, [origin]), findInHouses(signs, [planet], houses, origin)),
  );
}

export function findChatussagara(signs: ChartSigns): YogaPlacement[] {
  return requireAll(...KENDRA_HOUSES.map((house) => findInHouses(signs, PLANETS, [house])));
}

function findDebilitationCancellers(signs: ChartSigns, debilitated: Planet): YogaPlacement[] {
  const sign = signs[debilitated];
  const planetsByRole: [DebilitationRole, Planet[]][] = [
    ['dispositor', [SIGN_RULERS[sign]]],
    ['exaltationRuler', [SIGN_RULERS[EXALTATION_POINTS[debilitated].sign]]],
    ['exaltedInSign', PLANETS.filter((planet) => EXALTATION_POINTS[planet].sign === sign)],
  ];
  return planetsByRole.flatMap(([kind, planets]) => {
    // The Moon is always in the 1st from itself, which does not count.
    const planetsExceptMoon = planets.filter((planet) => planet !== 'moon');
    const [placement] = [
      ...findInHouses(signs, planets, KENDRA_HOUSES),
      ...findInHouses(signs, planetsExceptMoon, KENDRA_HOUSES, 'moon'),
    ];
    return placement ? [{ ...placement, note: { kind, other: debilitated } }] : [];
  });
}

export function findNeechaBhanga(signs: ChartSigns): YogaPlacement[] {
  return PLANETS.filter((planet) => signs[planet] === getDebilitationSign(planet)).flatMap(
    (planet) =>
      requireAll(
        [{ planet, sign: signs[planet], note: { kind: 'debilitated' } }],
        findDebilitationCancellers(signs, planet),
      ),
  );
}
