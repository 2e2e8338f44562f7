import { find as findTimeZones } from 'geo-tz/all';

import type { Place } from '@/lib/contract/places';

import { normalizePlaceName } from '../normalize-name';
import { mergeTowns, type Town } from './merge-towns';
import { getRegion, listRegionWords } from './regions';
import { buildLabelCandidates, selectUniqueLabels } from './town-labels';
import { readDetailedTowns, readRecentTowns } from './town-sources';

const PROMINENT_POPULATION = 15_000;
const PROMINENT_COUNTRY_CODES = new Set(['IN', 'NP']);
const PRIMARY_NAME_BONUS = 1;

export interface GazetteerEntry extends Place {
  regionWords: string[];
  isProminent: boolean;
  names: { name: string; weight: number }[];
}

function listWeightedNames(town: Town): GazetteerEntry['names'] {
  const primaryName = normalizePlaceName(town.name);
  const populationWeight = Math.log10(town.population + 100);
  return [...town.searchNames].map((name) => ({
    name,
    weight: populationWeight + (name === primaryName ? PRIMARY_NAME_BONUS : 0),
  }));
}

/** Merges two extracts of GeoNames (CC BY 4.0). */
export function readGazetteer(): GazetteerEntry[] {
  const towns = mergeTowns(readDetailedTowns(), readRecentTowns());
  const regions = towns.map(getRegion);
  const labels = selectUniqueLabels(
    towns.map((town, index) => buildLabelCandidates(town, regions[index])),
  );
  return towns.map((town, index) => ({
    label: labels[index],
    latitude: town.latitude,
    longitude: town.longitude,
    timeZoneId: town.timeZoneId ?? findTimeZones(town.latitude, town.longitude)[0],
    regionWords: listRegionWords(town, regions[index]),
    isProminent:
      town.population > PROMINENT_POPULATION || PROMINENT_COUNTRY_CODES.has(town.countryCode),
    names: listWeightedNames(town),
  }));
}
