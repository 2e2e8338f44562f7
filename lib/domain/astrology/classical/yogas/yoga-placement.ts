import { type Body, getHouse, getSignOfHouse, type Planet, SIGN_RULERS } from '../../zodiac';
import type { ChartPoint } from '../../zodiac-position';
import type { ChartSigns } from '../chart-signs';
import { EXALTATION_POINTS } from '../dignity';

export interface YogaChart extends ChartSigns {
  /** Whether all seven planets are on one side of the nodal axis, by longitude. */
  arePlanetsOnOneSide: boolean;
}

export type RulerLink = 'conjunction' | 'exchange' | 'mutualAspect';
export type DebilitationRole = 'dispositor' | 'exaltationRuler' | 'exaltedInSign';

/** A placement that helps to meet, or to cancel, a yoga's rule. */
export interface YogaPlacement<Subject extends Body = Body> {
  planet: Subject;
  sign: number;
  /** Set when the rule counts houses from `origin`. */
  position?: { house: number; origin: ChartPoint };
  /** Set when the planet takes part as the ruler of this house. */
  ruledHouse?: number;
  /** A further condition that the planet meets, alone or in relation to `other`. */
  note?:
    | { kind: 'own' | 'exalted' | 'friend' | 'debilitated' }
    | { kind: RulerLink | DebilitationRole | 'aspect'; other: Planet };
}

export interface YogaRule {
  needsAscendant: boolean;
  /** Returns an empty list when the yoga is not formed. */
  findPlacements: (chart: YogaChart) => YogaPlacement[];
  /** Returns an empty list when nothing cancels the formed yoga. */
  findCancellations?: (chart: YogaChart) => YogaPlacement[];
}

/** Fixed for every chart. The Moon is in neither list. */
export const YOGA_BENEFICS: Planet[] = ['mercury', 'jupiter', 'venus'];
export const YOGA_MALEFICS: Body[] = ['sun', 'mars', 'saturn', 'rahu', 'ketu'];

export const FLANKING_HOUSES = [2, 12];

export function createHouseRule(findPlacements: YogaRule['findPlacements']): YogaRule {
  return { needsAscendant: true, findPlacements };
}

export function createSignRule(findPlacements: YogaRule['findPlacements']): YogaRule {
  return { needsAscendant: false, findPlacements };
}

export function locatePlanets(signs: ChartSigns, planets: readonly Body[]): YogaPlacement[] {
  return planets.map((planet) => ({ planet, sign: signs[planet] }));
}

export function locateRuler(signs: ChartSigns, ruledHouse: number): YogaPlacement<Planet> {
  const planet = SIGN_RULERS[getSignOfHouse(ruledHouse, signs.ascendant)];
  return { planet, sign: signs[planet], ruledHouse };
}

export function findInHouses<Subject extends Body>(
  signs: ChartSigns,
  planets: readonly Subject[],
  houses: readonly number[],
  origin: ChartPoint = 'ascendant',
): YogaPlacement<Subject>[] {
  return planets
    .map((planet) => ({
      planet,
      sign: signs[planet],
      position: { house: getHouse(signs[planet], signs[origin]), origin },
    }))
    .filter(({ position }) => houses.includes(position.house));
}

/** The ruler of `ruledHouse` if it is in one of `houses`; otherwise an empty list. */
export function findRulerInHouses(
  signs: ChartSigns,
  ruledHouse: number,
  houses: readonly number[],
  origin?: ChartPoint,
): YogaPlacement<Planet>[] {
  const ruler = locateRuler(signs, ruledHouse);
  return findInHouses(signs, [ruler.planet], houses, origin).map((found) => ({
    ...ruler,
    ...found,
  }));
}

/** Those of `placements` that are in their own or exaltation sign, each noted as such. */
export function filterDignified(placements: YogaPlacement<Planet>[]): YogaPlacement<Planet>[] {
  return placements.flatMap((placement) => {
    const { planet, sign } = placement;
    const isExalted = EXALTATION_POINTS[planet].sign === sign;
    if (!isExalted && SIGN_RULERS[sign] !== planet) return [];
    return [{ ...placement, note: { kind: isExalted ? 'exalted' : 'own' } }];
  });
}

/** The placements of all `conditions`, or an empty list if any of them is empty. */
export function requireAll(...conditions: YogaPlacement[][]): YogaPlacement[] {
  return conditions.every((placements) => placements.length > 0) ? conditions.flat() : [];
}
