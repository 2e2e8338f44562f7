import { correctProvinces } from './correct-provinces';
import { buildIndianEntries } from './indian-entries';
import { mergeTowns } from './merge-towns';
import { buildTownEntries, type GazetteerEntry } from './town-entries';
import { readCountryTowns } from './town-sources';

/** Merges two extracts of GeoNames' towns with its Indian postal localities (all CC BY 4.0). */
export function* readGazetteer(): Generator<GazetteerEntry> {
  for (const { countryCode, detailedTowns, recentTowns } of readCountryTowns()) {
    const towns = correctProvinces(mergeTowns(detailedTowns, recentTowns));
    yield* countryCode === 'IN' ? buildIndianEntries(towns) : buildTownEntries(towns);
  }
}
