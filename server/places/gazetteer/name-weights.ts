import { normalizePlaceName } from '../normalize-name';
import { buildPhoneticKey } from '../phonetic-key';
import { groupBy } from './group-by';
import { TownIndex, type Town } from './merge-towns';
import { getRegion, HOME_COUNTRY_CODES } from './regions';

const PROMINENT_POPULATION = 15_000;
/** The primary name of a town of 50,000 people, or another name of a city of 500,000. */
const MIN_MAJOR_WEIGHT = 5.7;
const PRIMARY_NAME_BONUS = 1;
const TIE_BREAK_BONUS = 0.01;
const TOWN_COUNT_PER_REGION = 5;

/** A row of `place_names`, whose columns are described in the schema. */
export interface WeightedName {
  name: string;
  weight: number;
  isProminent?: boolean;
  isMajor?: boolean;
  isStateName?: boolean;
  phoneticKey?: string;
}

export function getPopulationWeight(town: Town): number {
  return Math.log10(town.population + 100);
}

/** A city often lists a neighbour among its alternate names, as Delhi does New Delhi. */
function getPrimaryNameWeight(town: Town, namesakes: Town[]): number {
  return Math.max(
    getPopulationWeight(town) + PRIMARY_NAME_BONUS,
    ...namesakes.map((namesake) => getPopulationWeight(namesake) + TIE_BREAK_BONUS),
  );
}

/** `namesakes` are nearby towns that `town` must outrank under its own name. */
export function listOwnNames(town: Town, namesakes: Town[] = []): WeightedName[] {
  const isInHomeCountry = HOME_COUNTRY_CODES.has(town.countryCode);
  return [...town.searchNames].map((name) => {
    const weight =
      name === town.normalizedName
        ? getPrimaryNameWeight(town, namesakes)
        : getPopulationWeight(town);
    return {
      name,
      weight,
      isProminent: town.population > PROMINENT_POPULATION || isInHomeCountry,
      isMajor: weight >= MIN_MAJOR_WEIGHT,
      phoneticKey: isInHomeCountry && /^[a-z\d ]+$/.test(name) ? buildPhoneticKey(name) : undefined,
    };
  });
}

/** Maps the largest towns of each state or district to that region's normalised name. */
function selectLargestTowns(towns: Town[], level: 'state' | 'district'): Map<Town, string> {
  const sortedTowns = [...towns].sort((left, right) => right.population - left.population);
  const townsByRegion = groupBy(sortedTowns, (town) => normalizePlaceName(getRegion(town)[level]));
  const regionNames = new Map<Town, string>();
  for (const [name, regionTowns] of townsByRegion) {
    // Most districts are named after a town, which is then the only result that is meant.
    const isTownName =
      level === 'district' && regionTowns.some((town) => town.searchNames.has(name));
    if (name === '' || isTownName) continue;
    for (const town of regionTowns.slice(0, TOWN_COUNT_PER_REGION)) regionNames.set(town, name);
  }
  return regionNames;
}

/** The names under which each of `towns` is found, in the order of `towns`. */
export function listWeightedNames(towns: Town[]): WeightedName[][] {
  const index = new TownIndex();
  for (const town of towns) {
    if (town.population > PROMINENT_POPULATION) index.addTown(town);
  }
  // Only India: elsewhere a state's name is often a better-known city's, such as Washington.
  const indianTowns = towns.filter(({ countryCode }) => countryCode === 'IN');
  const stateNames = selectLargestTowns(indianTowns, 'state');
  const districtNames = selectLargestTowns(indianTowns, 'district');

  return towns.map((town) => {
    const names = listOwnNames(town, index.listNamesakes(town));
    const weight = getPopulationWeight(town);
    const state = stateNames.get(town);
    if (state) names.push({ name: state, weight: weight + PRIMARY_NAME_BONUS, isStateName: true });
    const district = districtNames.get(town);
    if (district) names.push({ name: district, weight, isStateName: true });
    return names;
  });
}
