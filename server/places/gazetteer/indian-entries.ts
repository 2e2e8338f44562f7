import { containsDevanagari, stripAccents } from '@/lib/contract/search-text';

import { buildRegionKey } from '../phonetic-key';
import { matchLocalities } from './match-localities';
import { estimateDistanceKm, type Town } from './merge-towns';
import { getPopulationWeight, listOwnNames, type WeightedName } from './name-weights';
import { createNearestTownFinder } from './nearest-towns';
import { readPostalLocalities, type PostalLocality } from './postal-localities';
import { getRegion, listRegionWords } from './regions';
import { buildTownEntries, type GazetteerEntry } from './town-entries';
import { buildLocalityLabels } from './town-labels';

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
    .flatMap(({ pinCode, normalizedName }) => [pinCode, normalizedName])
    .filter((name) => !town.searchNames.has(name))
    .map((name) => ({ name, weight: getPopulationWeight(town) }));
}

/** The returned function lists the words of a locality's postal district, area and PIN code. */
function createPostalWordLister(towns: Town[]): (locality: PostalLocality) => string[] {
  const devanagariKeys = mapDevanagariKeys(towns);
  const wordsByText = new Map<string, string[]>();
  return ({ district, area, pinCode }) => {
    const text = `${district} ${area}`;
    const words =
      wordsByText.get(text) ??
      listRegionWords(text, 'IN').flatMap((word) => [word, ...(devanagariKeys.get(word) ?? [])]);
    wordsByText.set(text, words);
    return [...words, pinCode];
  };
}

function compareNames({ normalizedName: left }: Town, { normalizedName: right }: Town): number {
  return Number(left > right) - Number(left < right);
}

/** India's `towns` with their postal data, then the postal localities that match none of them. */
export function* buildIndianEntries(towns: Town[]): Generator<GazetteerEntry> {
  const allLocalities = readPostalLocalities();
  const localitiesByTown = matchLocalities(towns, allLocalities);
  const listPostalWords = createPostalWordLister(towns);

  const townEntries = buildTownEntries(towns);
  for (const [index, entry] of townEntries.entries()) {
    const localities = localitiesByTown.get(towns[index]) ?? [];
    yield {
      ...entry,
      regionWords: [...entry.regionWords, ...localities.flatMap(listPostalWords)],
      names: [...entry.names, ...listPostalNames(towns[index], localities)],
    };
  }

  const matchedLocalities = new Set([...localitiesByTown.values()].flat());
  // Sorted, so that the candidates of one search are on adjacent pages of `places`.
  const villages = allLocalities
    .filter((locality) => !matchedLocalities.has(locality))
    .sort(compareNames);
  const townLabels = townEntries.map(({ label }) => label);
  const villageLabels = buildLocalityLabels(villages, townLabels);
  const findNearest = createNearestTownFinder(towns);
  for (const [index, village] of villages.entries()) {
    const { latitude, longitude, timeZoneId, countryCode } = village;
    const [town] = findNearest(village, 1);
    const distanceKm = Math.max(1, Math.round(estimateDistanceKm(village, town)));
    yield {
      label: villageLabels[index],
      latitude,
      longitude,
      timeZoneId,
      countryCode,
      regionWords: [...getRegion(village).words, ...listPostalWords(village)],
      names: [...listOwnNames(village), ...listPostalNames(village, [village])],
      nearestTown: { name: stripAccents(town.name), distanceKm },
    };
  }
}
