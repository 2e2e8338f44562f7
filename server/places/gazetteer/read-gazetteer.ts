import { find as findTimeZones } from 'geo-tz/all';

import type { Place } from '@/lib/contract/places';

import { mergeTowns } from './merge-towns';
import { listWeightedNames, type WeightedName } from './name-weights';
import { getRegion, listRegionWords } from './regions';
import { buildLabelCandidates, selectUniqueLabels } from './town-labels';
import { readDetailedTowns, readRecentTowns } from './town-sources';

export interface GazetteerEntry extends Place {
  regionWords: string[];
  names: WeightedName[];
}

/** Merges two extracts of GeoNames (CC BY 4.0). */
export function readGazetteer(): GazetteerEntry[] {
  const towns = mergeTowns(readDetailedTowns(), readRecentTowns());
  const regions = towns.map(getRegion);
  const names = listWeightedNames(towns);
  const labels = selectUniqueLabels(
    towns.map((town, index) => buildLabelCandidates(town, regions[index])),
  );
  return towns.map((town, index) => ({
    label: labels[index],
    latitude: town.latitude,
    longitude: town.longitude,
    timeZoneId: town.timeZoneId ?? findTimeZones(town.latitude, town.longitude)[0],
    regionWords: listRegionWords(town, regions[index]),
    names: names[index],
  }));
}
