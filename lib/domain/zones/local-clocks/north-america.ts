import { tz } from 'moment-timezone';

import { createArea, isOutsideMainCity } from './areas';
import type { LocalClockRule } from './types';

const US_ZONE_IDS = tz.zonesForCountry('US');

const isInCalifornia = createArea(
  [32.5, 42, -124.5, -120],
  [32.5, 37, -120, -117.5],
  [32.5, 35, -117.5, -114.7],
);

/** California is exempt: its daylight saving was statewide, so Los Angeles stands for all of it. */
const US_LOCAL_OPTION = {
  reason: 'localOption',
  zoneIds: US_ZONE_IDS,
  area: (place) => isOutsideMainCity(place) && !isInCalifornia(place),
  clock: 'standardTime',
  source: 'northamerica, United States',
} satisfies Partial<LocalClockRule>;

const CANADIAN_LOCAL_OPTION = {
  reason: 'localOption',
  // The database lists America/Phoenix under both countries.
  zoneIds: tz.zonesForCountry('CA').filter((zoneId) => !US_ZONE_IDS.includes(zoneId)),
  area: isOutsideMainCity,
  clock: 'standardTime',
  source: 'northamerica, Ontario and Saskatchewan',
} satisfies Partial<LocalClockRule>;

const INDIANA = {
  reason: 'indiana',
  zoneIds: US_ZONE_IDS.filter((zoneId) => zoneId.startsWith('America/Indiana/')),
  area: isOutsideMainCity,
  from: '1945-10-01',
  until: '1970-01-01',
  source: 'northamerica, Indiana',
} satisfies Partial<LocalClockRule>;

export const NORTH_AMERICAN_RULES: LocalClockRule[] = [
  {
    reason: 'illinoisRecords',
    zoneIds: ['America/Chicago'],
    area: createArea(
      [39, 42.5, -90.6, -87.5],
      [39.5, 41.2, -91.45, -90.6],
      [36.97, 39, -90.17, -87.6],
    ),
    from: '1916-01-01',
    until: '1959-07-01',
    clock: 'standardTime',
    source: 'Time Changes in the USA (1966), as quoted by astrodynamics.net',
  },
  {
    // Chicago alone moved to Eastern time for these months.
    reason: 'localOption',
    zoneIds: ['America/Chicago'],
    from: '1936-03-01',
    until: '1936-11-15',
    clock: { seconds: -21_600, kind: 'standard' },
    source: 'northamerica, America/Chicago',
  },
  { ...INDIANA, clock: { seconds: -18_000, kind: 'standard' } },
  { ...INDIANA, clock: { seconds: -21_600, kind: 'standard' } },
  // Daylight saving was federal law in 1918, in 1919, and from February 1942 to September 1945.
  { ...US_LOCAL_OPTION, from: '1920-01-01', until: '1942-02-09' },
  { ...US_LOCAL_OPTION, from: '1945-10-01', until: '1967-04-01' },
  { ...CANADIAN_LOCAL_OPTION, from: '1908-01-01', until: '1918-01-01' },
  { ...CANADIAN_LOCAL_OPTION, from: '1919-01-01', until: '1942-02-09' },
  { ...CANADIAN_LOCAL_OPTION, from: '1945-10-01', until: '1970-01-01' },
];
