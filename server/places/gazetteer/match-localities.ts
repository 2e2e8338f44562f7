import { buildPhoneticKey } from '../phonetic-key';
import { groupBy } from './group-by';
import { DUPLICATE_RADIUS_KM, estimateDistanceKm, type Town } from './merge-towns';
import type { PostalLocality } from './postal-localities';

/** Nine in ten postal positions are within this distance of the true one. */
const POSITION_TOLERANCE_KM = 26;

/** A district often has villages of the town's name, so only the closest namesakes are the town. */
function selectLocalities(town: Town, namesakes: PostalLocality[]): PostalLocality[] {
  const candidates = namesakes
    .filter(
      (locality) =>
        (town.districtCode !== '' && locality.districtCode === town.districtCode) ||
        town.searchNames.has(locality.district.toLowerCase()) ||
        estimateDistanceKm(town, locality) <= POSITION_TOLERANCE_KM,
    )
    .sort((left, right) => estimateDistanceKm(town, left) - estimateDistanceKm(town, right));
  const sameSpellings = candidates.filter((locality) =>
    town.searchNames.has(locality.normalizedName),
  );
  if (sameSpellings.length === 0) return candidates.slice(0, 1);
  return sameSpellings.filter(
    (locality, index) =>
      index === 0 || locality.isSeat || estimateDistanceKm(town, locality) <= DUPLICATE_RADIUS_KM,
  );
}

/** Maps each of `indianTowns` to the postal localities that are the same place. */
export function matchLocalities(
  indianTowns: Town[],
  localities: PostalLocality[],
): Map<Town, PostalLocality[]> {
  const buildKey = ({ stateCode }: Town, name: string): string =>
    `${stateCode} ${buildPhoneticKey(name)}`;
  const localitiesByKey = groupBy(localities, (locality) =>
    buildKey(locality, locality.normalizedName),
  );
  return new Map(
    indianTowns.map((town) => {
      const keys = new Set([...town.searchNames].map((name) => buildKey(town, name)));
      const namesakes = [...keys].flatMap((key) => localitiesByKey.get(key) ?? []);
      return [town, selectLocalities(town, namesakes)];
    }),
  );
}
