import { tz } from 'moment-timezone';
import metadata from 'moment-timezone/data/meta/latest.json';

import type { GeoPosition } from '@/lib/domain/astrology/input-ranges';
import { buildSearchText, createWordMatcher } from '@/lib/domain/script/word-matcher';

import { CURRENT_ZONE_IDS, getCurrentZoneId } from './zone-names';

const ZONES: Partial<Record<string, { countries: string[]; lat: number; long: number }>> =
  metadata.zones;
const COUNTRIES: Record<string, { name: string }> = metadata.countries;

/** The ISO 3166 code of the country that holds the zone's city. Undefined for `UTC` and the sea. */
export function getZoneCountryCode(zoneId: string): string | undefined {
  return ZONES[zoneId]?.countries[0];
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

/**
 * Returns a search for the zone ids whose name, former name or country has each word of the query.
 * Each table of `countryNameTables` maps country codes to names, in addition to those of tzdb.
 */
export function createZoneSearch(
  countryNameTables: Record<string, string>[] = [],
): (query: string) => string[] {
  const namesByZone = new Map(
    [...CURRENT_ZONE_IDS, 'UTC'].map((zoneId) => {
      const code = getZoneCountryCode(zoneId);
      if (!code) return [zoneId, []];
      return [zoneId, [COUNTRIES[code].name, ...countryNameTables.map((names) => names[code])]];
    }),
  );
  for (const name of tz.names()) namesByZone.get(getCurrentZoneId(name))?.push(name);
  const index = [...namesByZone].map(([zoneId, names]) => ({
    zoneId,
    text: buildSearchText(names),
  }));

  return (query) => {
    const matchesQuery = createWordMatcher(query);
    return index.filter(({ text }) => matchesQuery(text)).map(({ zoneId }) => zoneId);
  };
}
