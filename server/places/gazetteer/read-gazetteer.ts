import type { Place } from '@/lib/contract/places';
import { containsDevanagari, stripAccents } from '@/lib/contract/search-text';

import { buildRegionKey } from '../phonetic-key';
import { correctProvinces } from './correct-provinces';
import { matchLocalities } from './match-localities';
import { estimateDistanceKm, mergeTowns, type Town } from './merge-towns';
import {
  getPopulationWeight,
  listOwnNames,
  listWeightedNames,
  type WeightedName,
} from './name-weights';
import { createNearestTownFinder } from './nearest-towns';
import { readPostalLocalities, type PostalLocality } from './postal-localities';
import { getRegion, listRegionWords } from './regions';
import { buildLabelCandidates, buildLocalityLabels, selectUniqueLabels } from './town-labels';
import { readDetailedTowns, readRecentTowns } from './town-sources';
import { listTownZones } from './town-zones';

export interface GazetteerEntry extends Place {
  countryCode: string;
  /** As `places.region_words` stores them. */
  regionWords: string;
  names: WeightedName[];
}

/** Districts are named after towns, and "Lucknow" does not have the phonetic key of लखनऊ. */
function mapDevanagariKeys(towns: Town[]): Map<string, string[]> {
  return new Map(
    towns.flatMap(({ searchNames }) => {
      const keys = [...searchNames].filter(containsDevanagari).map(buildRegionKey);
      return keys.length === 0 ? [] : [...searchNames].map((name) => [name, keys] as const);
    }),
  );
}

/** The PIN codes of `localities`, and their spellings that `town` lacks. */
function listPostalNames(town: Town, localities: PostalLocality[]): WeightedName[] {
  return localities
    .flatMap(({ pinCode, searchNames }) => [pinCode, ...searchNames])
    .filter((name) => !town.searchNames.has(name))
    .map((name) => ({ name, weight: getPopulationWeight(town) }));
}

/** Merges two extracts of GeoNames' towns with its Indian postal localities (all CC BY 4.0). */
export function readGazetteer(): GazetteerEntry[] {
  const towns = correctProvinces(mergeTowns(readDetailedTowns(), readRecentTowns()));
  const indianTowns = towns.filter(({ countryCode }) => countryCode === 'IN');
  const allLocalities = readPostalLocalities();
  const localitiesByTown = matchLocalities(indianTowns, allLocalities);
  const devanagariKeys = mapDevanagariKeys(indianTowns);

  function buildSearchFields(
    town: Town,
    names: WeightedName[],
    localities: PostalLocality[] = [],
  ): Omit<GazetteerEntry, 'label' | 'timeZoneId'> {
    const { latitude, longitude, countryCode } = town;
    const postalWords = localities
      .flatMap(({ district, area, pinCode }) =>
        listRegionWords(`${district} ${area} ${pinCode}`, countryCode),
      )
      .flatMap((word) => [word, ...(devanagariKeys.get(word) ?? [])]);
    const regionWords = new Set([...getRegion(town).words, ...postalWords]);
    return {
      latitude,
      longitude,
      countryCode,
      names: [...names, ...listPostalNames(town, localities)],
      regionWords: ` ${[...regionWords].join(' ')} `,
    };
  }

  const townZones = listTownZones(towns);
  const townNames = listWeightedNames(towns);
  const townLabels = selectUniqueLabels(
    towns.map((town) => buildLabelCandidates(town, getRegion(town))),
  );
  const townEntries = towns.map((town, index) => ({
    label: townLabels[index],
    timeZoneId: townZones[index],
    ...buildSearchFields(town, townNames[index], localitiesByTown.get(town)),
  }));

  const matchedLocalities = new Set([...localitiesByTown.values()].flat());
  const villages = allLocalities.filter((locality) => !matchedLocalities.has(locality));
  const villageLabels = buildLocalityLabels(villages, townLabels);
  const findNearest = createNearestTownFinder(indianTowns);
  const villageEntries = villages.map((village, index) => {
    const [town] = findNearest(village, 1);
    const distanceKm = Math.max(1, Math.round(estimateDistanceKm(village, town)));
    return {
      label: villageLabels[index],
      timeZoneId: village.timeZoneId,
      nearestTown: { name: stripAccents(town.name), distanceKm },
      ...buildSearchFields(village, listOwnNames(village), [village]),
    };
  });

  return [...townEntries, ...villageEntries];
}
