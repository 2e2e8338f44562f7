import { normalizePlaceName } from '../normalize-name';
import { TownIndex, type Town } from './merge-towns';
import { getRegion } from './regions';

const PROMINENT_POPULATION = 15_000;
const PROMINENT_COUNTRY_CODES = new Set(['IN', 'NP']);
const PRIMARY_NAME_BONUS = 1;
const TIE_BREAK_BONUS = 0.01;
const TOWN_COUNT_PER_STATE = 5;

export interface WeightedName {
  name: string;
  weight: number;
  isProminent: boolean;
  isStateName: boolean;
}

function getPopulationWeight(town: Town): number {
  return Math.log10(town.population + 100);
}

/** A city often lists a neighbour among its alternate names, as Delhi does New Delhi. */
function getPrimaryNameWeight(town: Town, index: TownIndex): number {
  return Math.max(
    getPopulationWeight(town) + PRIMARY_NAME_BONUS,
    ...index.listNamesakes(town).map((namesake) => getPopulationWeight(namesake) + TIE_BREAK_BONUS),
  );
}

/** Only India: elsewhere a state's name is often a better-known city's, such as Washington. */
function selectLargestTownsOfStates(towns: Town[]): Set<Town> {
  const indianTowns = towns
    .filter(({ countryCode }) => countryCode === 'IN')
    .sort((left, right) => right.population - left.population);
  const stateCodes = new Set(indianTowns.map(({ stateCode }) => stateCode));
  return new Set(
    [...stateCodes].flatMap((stateCode) =>
      indianTowns.filter((town) => town.stateCode === stateCode).slice(0, TOWN_COUNT_PER_STATE),
    ),
  );
}

function listTownNames(town: Town, index: TownIndex): WeightedName[] {
  const primaryName = normalizePlaceName(town.name);
  return [...town.searchNames].map((name) => ({
    name,
    weight: name === primaryName ? getPrimaryNameWeight(town, index) : getPopulationWeight(town),
    isProminent:
      town.population > PROMINENT_POPULATION || PROMINENT_COUNTRY_CODES.has(town.countryCode),
    isStateName: false,
  }));
}

function buildStateName(town: Town): WeightedName {
  return {
    name: normalizePlaceName(getRegion(town).state),
    weight: getPopulationWeight(town) + PRIMARY_NAME_BONUS,
    isProminent: false,
    isStateName: true,
  };
}

/** The names under which each of `towns` is found, in the order of `towns`. */
export function listWeightedNames(towns: Town[]): WeightedName[][] {
  const index = new TownIndex();
  for (const town of towns) {
    if (town.population > PROMINENT_POPULATION) index.addTown(town);
  }
  const largestTowns = selectLargestTownsOfStates(towns);

  return towns.map((town) => {
    const names = listTownNames(town, index);
    return largestTowns.has(town) ? [...names, buildStateName(town)] : names;
  });
}
