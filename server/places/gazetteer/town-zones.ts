import { find as findTimeZones, setCache } from 'geo-tz/all';
import metadata from 'moment-timezone/data/meta/latest.json';

import { groupBy } from './group-by';
import type { Town } from './merge-towns';

const COUNTRIES: Partial<Record<string, { zones: string[] }>> = metadata.countries;
/** It overlaps Asia/Shanghai. The app asks which of the two clocks was used only for this zone. */
const XINJIANG_ZONE_ID = 'Asia/Urumqi';

/**
 * The zone boundaries are newer and more exact than the zone in GeoNames, but a border town's
 * position can fall in the next country. They therefore choose only among its own country's zones.
 */
function selectZone({ latitude, longitude, countryCode, timeZoneId }: Town): string {
  const countryZones = COUNTRIES[countryCode]?.zones ?? [];
  if (countryZones.length === 1 && countryZones[0] === timeZoneId) return timeZoneId;

  // A position outside every boundary gets a nautical zone, whose offset has no history.
  const boundaryZones = findTimeZones(latitude, longitude).filter(
    (zone) => !zone.startsWith('Etc/'),
  );
  const domesticZones = boundaryZones.filter((zone) => countryZones.includes(zone));
  if (domesticZones.includes(XINJIANG_ZONE_ID)) return XINJIANG_ZONE_ID;
  if (timeZoneId && boundaryZones.includes(timeZoneId)) return timeZoneId;
  return domesticZones[0] ?? timeZoneId ?? boundaryZones[0] ?? countryZones[0];
}

/** The zone of each of `towns`, in their order. */
export function listTownZones(towns: Town[]): string[] {
  const zones = new Array<string>(towns.length);
  const indexesByMeridian = groupBy([...towns.keys()], (index) =>
    Math.floor(towns[index].longitude),
  );
  for (const indexes of indexesByMeridian.values()) {
    // Empties geo-tz's cache of boundaries, which would reach 800 MB over all towns.
    setCache({ store: new Map() });
    for (const index of indexes) zones[index] = selectZone(towns[index]);
  }
  return zones;
}
