import { tz } from 'moment-timezone';
import packedData from 'moment-timezone/data/packed/latest.json';

/** The zones that tzdb lists for a country today, in alphabetical order. */
export const CURRENT_ZONE_IDS: ReadonlySet<string> = new Set(
  tz
    .countries()
    .flatMap((countryCode) => tz.zonesForCountry(countryCode))
    .sort(),
);

/** moment-timezone links these former names to another country's zone, which differs before 1970. */
const MISLINKED_NAMES = new Map([
  ['Africa/Asmera', 'Africa/Asmara'],
  ['Africa/Timbuktu', 'Africa/Bamako'],
  ['America/Coral_Harbour', 'America/Atikokan'],
  ['America/Virgin', 'America/St_Thomas'],
  ['Antarctica/South_Pole', 'Antarctica/McMurdo'],
  ['Atlantic/Jan_Mayen', 'Europe/Oslo'],
  ['Iceland', 'Atlantic/Reykjavik'],
  ['Pacific/Ponape', 'Pacific/Pohnpei'],
  ['Pacific/Truk', 'Pacific/Chuuk'],
  ['Pacific/Yap', 'Pacific/Chuuk'],
  ['Singapore', 'Asia/Singapore'],
]);

const LINKS = packedData.links.map((link) => {
  const [target, alias] = link.split('|');
  return { target, alias };
});

/** The current id of a correctly spelled zone name. `UTC` and `Etc/` names are returned as given. */
export function getCurrentZoneId(name: string): string {
  if (CURRENT_ZONE_IDS.has(name)) return name;
  // Either side of a link can be the former name.
  const target = LINKS.find((link) => link.alias === name)?.target ?? name;
  const aliases = LINKS.filter((link) => link.target === target).map((link) => link.alias);
  const linkedId = [target, ...aliases].find((zoneId) => CURRENT_ZONE_IDS.has(zoneId));
  return MISLINKED_NAMES.get(name) ?? linkedId ?? name;
}

const NAMES_BY_LOWER_CASE = new Map(tz.names().map((name) => [name.toLowerCase(), name]));

/** Accepts any letter case, spaces for underscores and former names. Null for an unknown name. */
export function findZoneId(name: string): string | null {
  const exactName = NAMES_BY_LOWER_CASE.get(name.trim().toLowerCase().replace(/ /g, '_'));
  return exactName ? getCurrentZoneId(exactName) : null;
}

export function requireZoneId(name: string): string {
  const zoneId = findZoneId(name);
  if (!zoneId) throw new RangeError(`zone must be an IANA time zone name, received "${name}"`);
  return zoneId;
}
