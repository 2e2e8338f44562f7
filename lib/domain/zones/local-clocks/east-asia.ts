import { createArea, isOutsideMainCity } from './areas';
import type { LocalClockRule } from './types';

const XINJIANG = { from: '1949-10-01', source: 'asia, China' };

const CHINESE_REGIONS = {
  reason: 'chineseRegions',
  zoneIds: ['Asia/Shanghai', 'Asia/Urumqi'],
  from: '1918-01-01',
  until: '1950-01-01',
  source: 'asia, China',
} satisfies Partial<LocalClockRule>;

const isInNorthVietnam = createArea([18.5, 23.5, 102, 108.1], [16.2, 18.5, 105.1, 108]);

export const EAST_ASIAN_RULES: LocalClockRule[] = [
  {
    ...XINJIANG,
    reason: 'beijingTime',
    zoneIds: ['Asia/Urumqi'],
    clock: { zoneId: 'Asia/Shanghai' },
  },
  {
    ...XINJIANG,
    reason: 'xinjiangTime',
    zoneIds: ['Asia/Shanghai'],
    area: createArea([36, 49.2, 73.4, 90.5], [41.5, 47.5, 90.5, 96]),
    clock: { zoneId: 'Asia/Urumqi' },
  },
  {
    // Changbai time, +08:30, in Heilongjiang and Jilin.
    ...CHINESE_REGIONS,
    area: createArea([43, 53.6, 122, 135.1], [41, 43, 125.3, 131.3]),
    clock: { seconds: 30_600, kind: 'standard' },
  },
  {
    // Japan's time, +09:00, in occupied Manchuria.
    ...CHINESE_REGIONS,
    area: createArea([38.7, 53.6, 119, 135.1]),
    from: '1932-03-01',
    until: '1945-09-01',
    clock: { seconds: 32_400, kind: 'standard' },
  },
  {
    // Long-shu time, +07:00, from Gansu to Hainan.
    ...CHINESE_REGIONS,
    area: createArea([18, 42.8, 97.5, 112]),
    clock: { seconds: 25_200, kind: 'standard' },
  },
  {
    // Xin-zang time, +06:00, which Tibet kept until 1959.
    ...CHINESE_REGIONS,
    area: createArea([27, 49.2, 78, 99]),
    until: '1960-01-01',
    clock: { seconds: 21_600, kind: 'standard' },
  },
  {
    // Kunlun time, +05:30, in the west of Xinjiang and Tibet.
    ...CHINESE_REGIONS,
    area: createArea([30, 45.5, 73.4, 82.6]),
    clock: { seconds: 19_800, kind: 'standard' },
  },
  {
    // The database files the north of Vietnam under Bangkok, which it matches only since 1970.
    reason: 'frenchIndochina',
    zoneIds: ['Asia/Bangkok'],
    area: isInNorthVietnam,
    from: '1906-07-01',
    until: '1955-07-01',
    clock: { zoneId: 'Asia/Ho_Chi_Minh' },
    source: 'asia, Vietnam; backzone, Asia/Hanoi',
  },
  {
    // +08:00 applied only where France was in control.
    reason: 'dividedByWar',
    zoneIds: ['Asia/Ho_Chi_Minh'],
    area: isOutsideMainCity,
    from: '1947-04-01',
    until: '1955-07-01',
    clock: { seconds: 25_200, kind: 'standard' },
    source: 'asia, Vietnam',
  },
  {
    reason: 'northVietnam',
    zoneIds: ['Asia/Ho_Chi_Minh'],
    area: isInNorthVietnam,
    from: '1960-01-01',
    until: '1975-06-13',
    clock: { seconds: 25_200, kind: 'standard' },
    source: 'asia, Vietnam',
  },
];
