import { createCityArea } from './areas';
import type { LocalClockRule } from './types';

const INDIAN_STANDARD_TIME = { seconds: 19_800, kind: 'standard' } as const;

// Before 1906 every Indian town is on its own mean time, so no rule starts earlier.
export const SOUTH_ASIAN_RULES: LocalClockRule[] = [
  {
    reason: 'cityTime',
    zoneIds: ['Asia/Kolkata'],
    area: createCityArea({ latitude: 19.0728, longitude: 72.8826 }),
    from: '1906-01-01',
    until: '1956-01-01',
    // +04:51
    clock: { seconds: 17_460, kind: 'bombayTime' },
    source: 'asia, India',
  },
  {
    reason: 'cityTime',
    zoneIds: ['Asia/Kolkata'],
    area: createCityArea({ latitude: 22.5626, longitude: 88.363 }),
    from: '1906-01-01',
    until: '1949-01-01',
    // +05:53:20
    clock: { seconds: 21_200, kind: 'calcuttaTime' },
    source: 'asia, India',
  },
  {
    // The database calls its only source dubious, and gives this period no starting day.
    reason: 'earlyWarTime',
    zoneIds: ['Asia/Kolkata'],
    from: '1941-10-01',
    until: '1942-05-15',
    clock: INDIAN_STANDARD_TIME,
    source: 'asia, India',
  },
  {
    // The zone holds Calcutta time for these years, while railways and telegraphs kept +05:30.
    reason: 'railwayTime',
    zoneIds: ['Asia/Dhaka'],
    from: '1906-01-01',
    until: '1941-10-01',
    clock: INDIAN_STANDARD_TIME,
    source: 'asia, India and Bangladesh',
  },
];
