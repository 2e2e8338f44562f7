import { tz } from 'moment-timezone';
import metadata from 'moment-timezone/data/meta/latest.json';

import { splitSearchWords } from '@/lib/contract/search-text';

import { CURRENT_ZONE_IDS, getCurrentZoneId } from './zone-names';

const ZONES: Partial<Record<string, { countries: string[] }>> = metadata.zones;
const COUNTRIES: Record<string, { name: string }> = metadata.countries;

/** The English name of the country that holds the zone's city. Undefined for `UTC` and the sea. */
export function getZoneCountry(zoneId: string): string | undefined {
  const countryCode = ZONES[zoneId]?.countries[0];
  return countryCode && COUNTRIES[countryCode].name;
}

function buildSearchIndex(): Map<string, string[]> {
  const wordsByZone = new Map(
    [...CURRENT_ZONE_IDS, 'UTC'].map((zoneId) => [
      zoneId,
      splitSearchWords(getZoneCountry(zoneId) ?? ''),
    ]),
  );
  for (const name of tz.names())
    wordsByZone.get(getCurrentZoneId(name))?.push(...splitSearchWords(name));
  return wordsByZone;
}

let searchIndex: Map<string, string[]> | undefined;

/** Zone ids for which each word of `query` starts a word of the name, a former name or the country. */
export function searchZones(query: string): string[] {
  searchIndex ??= buildSearchIndex();
  const prefixes = splitSearchWords(query);
  return [...searchIndex]
    .filter(([, words]) =>
      prefixes.every((prefix) => words.some((word) => word.startsWith(prefix))),
    )
    .map(([zoneId]) => zoneId);
}
