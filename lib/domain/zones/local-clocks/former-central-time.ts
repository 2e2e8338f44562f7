import { createArea, isOutsideMainCity } from './areas';
import type { LocalClockRule } from './types';

const FORMER_CENTRAL_TIME = {
  reason: 'formerCentralTime',
  zoneIds: ['America/New_York'],
  from: '1883-11-19',
  // Until 1968 this zone holds Central time with no daylight saving but the federal periods.
  clock: { zoneId: 'America/Kentucky/Monticello' },
} satisfies Partial<LocalClockRule>;

const MICHIGAN = {
  ...FORMER_CENTRAL_TIME,
  zoneIds: ['America/Detroit'],
  from: '1885-09-18',
  source: 'wrkr.com',
} satisfies Partial<LocalClockRule>;

/** Parts of the United States that moved from Central to Eastern time before 1970. */
export const FORMER_CENTRAL_TIME_RULES: LocalClockRule[] = [
  {
    // Ohio, Georgia and Florida, while the railways' boundary ran from Buffalo to Savannah.
    ...FORMER_CENTRAL_TIME,
    area: createArea([38.4, 42, -85, -80.5], [24.4, 32.2, -86, -80], [32.2, 35, -86, -82]),
    until: '1919-01-01',
    source: 'wrkr.com',
  },
  {
    // Western Georgia.
    ...FORMER_CENTRAL_TIME,
    area: createArea([30.6, 35, -86, -83.3]),
    until: '1942-01-01',
    source: 'appenmedia.com',
  },
  {
    // Eastern Tennessee.
    ...FORMER_CENTRAL_TIME,
    area: createArea([34.98, 36.6, -86, -83.1], [36, 36.6, -83.1, -81.9]),
    until: '1950-01-01',
    source: 'wate.com',
  },
  {
    // Central Kentucky, until Louisville moved.
    ...FORMER_CENTRAL_TIME,
    area: createArea([36.6, 38.8, -86.6, -83.5]),
    until: '1961-07-23',
    source: 'northamerica, America/Kentucky/Louisville',
  },
  { ...MICHIGAN, area: isOutsideMainCity, until: '1937-01-01' },
  // The Upper Peninsula, whose move is dated 1967 by one source and 1973 by another.
  { ...MICHIGAN, area: createArea([45.7, 48.3, -90.5, -83.4]), until: '1974-01-01' },
];
