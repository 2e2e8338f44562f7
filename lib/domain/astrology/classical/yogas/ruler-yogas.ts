import { listPairs, type Planet, PLANETS, SIGN_RULERS } from '../../zodiac';
import { hasAspectOnSign } from '../aspects';
import type { ChartSigns } from '../chart-signs';
import { getDebilitationSign } from '../dignity';
import { DUSTHANA_HOUSES, KENDRA_HOUSES, TRIKONA_HOUSES } from '../house-groups';
import {
  createHouseRule,
  filterDignified,
  findRulerInHouses,
  locatePlanets,
  locateRuler,
  requireAll,
  type RulerLink,
  type YogaPlacement,
  type YogaRule,
} from './yoga-placement';

type RulerPair = [YogaPlacement<Planet>, YogaPlacement<Planet>];

/** Null for one planet alone, such as Saturn ruling the 9th and 10th for a Taurus ascendant. */
function findLink(signs: ChartSigns, first: Planet, second: Planet): RulerLink | null {
  if (first === second) return null;
  if (signs[first] === signs[second]) return 'conjunction';
  if (SIGN_RULERS[signs[first]] === second && SIGN_RULERS[signs[second]] === first)
    return 'exchange';
  const hasMutualAspect =
    hasAspectOnSign({ body: first, sign: signs[first] }, signs[second]) &&
    hasAspectOnSign({ body: second, sign: signs[second] }, signs[first]);
  return hasMutualAspect ? 'mutualAspect' : null;
}

function listRulerPairs(signs: ChartSigns, houses: number[], otherHouses: number[]): RulerPair[] {
  return houses.flatMap((house) =>
    otherHouses.map((otherHouse): RulerPair => [
      locateRuler(signs, house),
      locateRuler(signs, otherHouse),
    ]),
  );
}

/** A ruler of one of `houses` is linked with a ruler of one of `otherHouses`. */
export function createLinkedRulersRule(houses: number[], otherHouses: number[]): YogaRule {
  return createHouseRule((signs) => {
    // Two planets can qualify through several pairs of houses, but are listed once.
    const pairsByPlanets = new Map<string, YogaPlacement[]>();
    for (const [first, second] of listRulerPairs(signs, houses, otherHouses)) {
      const kind = findLink(signs, first.planet, second.planet);
      if (!kind) continue;
      const key = [first.planet, second.planet].sort().join();
      pairsByPlanets.set(key, [first, { ...second, note: { kind, other: first.planet } }]);
    }
    return [...pairsByPlanets.values()].flat();
  });
}

/** The two planets of each exchange are listed next to each other. */
export function findParivartana(signs: ChartSigns): YogaPlacement[] {
  return listPairs(PLANETS)
    .filter(([first, second]) => findLink(signs, first, second) === 'exchange')
    .flatMap((pair) => locatePlanets(signs, pair));
}

export function findYogakaraka(signs: ChartSigns): YogaPlacement[] {
  return listRulerPairs(signs, [4, 7, 10], [5, 9])
    .filter(([first, second]) => first.planet === second.planet)
    .flat();
}

export function createViparitaRule(ruledHouse: number): YogaRule {
  return createHouseRule((signs) => findRulerInHouses(signs, ruledHouse, DUSTHANA_HOUSES));
}

/** In its own or exaltation sign, or else undebilitated in an angle or trine. */
function findStrongAscendantRuler(signs: ChartSigns): YogaPlacement[] {
  const dignified = filterDignified([locateRuler(signs, 1)]);
  if (dignified.length > 0) return dignified;
  return findRulerInHouses(signs, 1, [...KENDRA_HOUSES, ...TRIKONA_HOUSES]).filter(
    ({ planet, sign }) => sign !== getDebilitationSign(planet),
  );
}

export function findChamara(signs: ChartSigns): YogaPlacement[] {
  const [ruler] = filterDignified(findRulerInHouses(signs, 1, KENDRA_HOUSES));
  const sign = signs.jupiter;
  if (ruler?.note?.kind !== 'exalted' || !hasAspectOnSign({ body: 'jupiter', sign }, ruler.sign))
    return [];
  return [ruler, { planet: 'jupiter', sign, note: { kind: 'aspect', other: ruler.planet } }];
}

export function findLakshmi(signs: ChartSigns): YogaPlacement[] {
  return requireAll(
    filterDignified(findRulerInHouses(signs, 9, KENDRA_HOUSES)),
    findStrongAscendantRuler(signs),
  );
}

/** The ruler of `ruledHouse` is a different planet in an angle from `partner`. */
function findAngularPair(
  signs: ChartSigns,
  partner: YogaPlacement,
  ruledHouse: number,
): YogaPlacement[] {
  return requireAll(
    [partner],
    findRulerInHouses(signs, ruledHouse, KENDRA_HOUSES, partner.planet).filter(
      ({ planet }) => planet !== partner.planet,
    ),
  );
}

export function findKahala(signs: ChartSigns): YogaPlacement[] {
  const [jupiter] = locatePlanets(signs, ['jupiter']);
  return requireAll(findAngularPair(signs, jupiter, 4), findStrongAscendantRuler(signs));
}

export function findShankha(signs: ChartSigns): YogaPlacement[] {
  return requireAll(
    findAngularPair(signs, locateRuler(signs, 5), 6),
    findStrongAscendantRuler(signs),
  );
}
