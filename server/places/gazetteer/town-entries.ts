import type { Place } from '@/lib/contract/places';

import type { Town } from './merge-towns';
import { listWeightedNames, type WeightedName } from './name-weights';
import { getRegion } from './regions';
import { buildLabelCandidates, selectUniqueLabels } from './town-labels';
import { listTownZones } from './town-zones';

export interface GazetteerEntry extends Place {
  countryCode: string;
  regionWords: string[];
  names: WeightedName[];
}

/** The entry of each of `towns`, in their order. */
export function buildTownEntries(towns: Town[]): GazetteerEntry[] {
  const zones = listTownZones(towns);
  const names = listWeightedNames(towns);
  const regions = towns.map(getRegion);
  const labels = selectUniqueLabels(
    towns.map((town, index) => buildLabelCandidates(town, regions[index])),
  );
  return towns.map(({ latitude, longitude, countryCode }, index) => ({
    label: labels[index],
    latitude,
    longitude,
    timeZoneId: zones[index],
    countryCode,
    regionWords: regions[index].words,
    names: names[index],
  }));
}
