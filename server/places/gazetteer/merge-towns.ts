export const DUPLICATE_RADIUS_KM = 10;
const KM_PER_DEGREE = 111.2;

export interface Town {
  name: string;
  normalizedName: string;
  /** Every normalised name of the town, `normalizedName` included. */
  searchNames: Set<string>;
  latitude: number;
  longitude: number;
  countryCode: string;
  stateCode: string;
  districtCode: string;
  population: number;
  timeZoneId?: string;
}

export type Position = Pick<Town, 'latitude' | 'longitude'>;

/** Equirectangular approximation, which is adequate within a district. */
export function estimateDistanceKm(left: Position, right: Position): number {
  const northDegrees = left.latitude - right.latitude;
  const eastDegrees =
    (left.longitude - right.longitude) * Math.cos((left.latitude * Math.PI) / 180);
  return Math.hypot(northDegrees, eastDegrees) * KM_PER_DEGREE;
}

/** Holds the towns of one country. */
export class TownIndex {
  readonly towns: Town[] = [];
  private readonly byPosition = new Map<string, Town>();
  private readonly byName = new Map<string, Town[]>();

  addTown(town: Town): void {
    this.towns.push(town);
    this.byPosition.set(`${town.latitude} ${town.longitude}`, town);
    for (const name of town.searchNames) {
      const namesakes = this.byName.get(name);
      if (namesakes) namesakes.push(town);
      else this.byName.set(name, [town]);
    }
  }

  findAtPosition(town: Town): Town | undefined {
    return this.byPosition.get(`${town.latitude} ${town.longitude}`);
  }

  /** Nearby towns that have `town.name` as their primary or an alternate name. */
  listNamesakes(town: Town): Town[] {
    const namesakes = this.byName.get(town.normalizedName) ?? [];
    return namesakes.filter(
      (namesake) => estimateDistanceKm(namesake, town) <= DUPLICATE_RADIUS_KM,
    );
  }
}

function hasSameName(left: Town, right: Town): boolean {
  return left.normalizedName === right.normalizedName;
}

function copySearchNames(source: Town, target: Town): void {
  for (const name of source.searchNames) target.searchNames.add(name);
}

/** `recentTowns` supply current names and regions, and the towns that `detailedTowns` lack. */
export function mergeTowns(detailedTowns: Town[], recentTowns: Town[]): Town[] {
  const index = new TownIndex();

  for (const town of [...detailedTowns].sort((left, right) => right.population - left.population)) {
    // Twin towns such as Kansas City share a name across a state border.
    const duplicate = index
      .listNamesakes(town)
      .find((namesake) => hasSameName(namesake, town) && namesake.stateCode === town.stateCode);
    if (duplicate) copySearchNames(town, duplicate);
    else index.addTown(town);
  }

  const updatedTowns = new Set<Town>();
  for (const town of recentTowns) {
    const namesakes = index.listNamesakes(town);
    const match =
      index.findAtPosition(town) ?? namesakes.find((namesake) => hasSameName(namesake, town));
    if (match && !updatedTowns.has(match)) {
      const { name, normalizedName, stateCode, districtCode } = town;
      Object.assign(match, { name, normalizedName, stateCode, districtCode });
      copySearchNames(town, match);
      updatedTowns.add(match);
    } else if (namesakes.length === 0) {
      index.addTown(town);
      updatedTowns.add(town);
    }
  }
  return index.towns;
}
