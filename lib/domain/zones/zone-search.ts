import { tz } from 'moment-timezone';
import metadata from 'moment-timezone/data/meta/latest.json';

import { splitSearchWords } from '@/lib/contract/search-text';
import type { GeoPosition } from '@/lib/domain/astrology/input-ranges';

import { CURRENT_ZONE_IDS, getCurrentZoneId } from './zone-names';

const ZONES: Partial<Record<string, { countries: string[]; lat: number; long: number }>> =
  metadata.zones;
const COUNTRIES: Record<string, { name: string }> = metadata.countries;

/** The English name of the country that holds the zone's city. Undefined for `UTC` and the sea. */
export function getZoneCountry(zoneId: string): string | undefined {
  const countryCode = ZONES[zoneId]?.countries[0];
  return countryCode && COUNTRIES[countryCode].name;
}

/** moment-timezone adds the minutes of a negative angle: it stores −87°39′ as −87 + 0.65. */
function correctAngle(degrees: number): number {
  return degrees < 0 ? 2 * Math.floor(degrees) - degrees : degrees;
}

/** The position of the city that the zone is named after. Undefined for `UTC` and the sea. */
export function getZoneCityPosition(zoneId: string): GeoPosition | undefined {
  const zone = ZONES[zoneId];
  return zone && { latitude: correctAngle(zone.lat), longitude: correctAngle(zone.long) };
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
