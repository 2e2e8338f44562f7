import { createArea, isOutsideMainCity } from './areas';
import type { LocalClockRule } from './types';

/** The zone holds the Republic's time, which Madrid kept. These are the Nationalists' offsets. */
const NATIONALIST_SPAIN = {
  reason: 'dividedByWar',
  zoneIds: ['Europe/Madrid'],
  area: isOutsideMainCity,
  source: 'europe, Spain',
} satisfies Partial<LocalClockRule>;
const SPANISH_SUMMER_TIME = { seconds: 3600, kind: 'daylightSaving' } as const;

const ITALIAN_ISLANDS = {
  reason: 'islandTime',
  zoneIds: ['Europe/Rome'],
  from: '1866-12-12',
  until: '1893-11-01',
  source: 'europe, Italy',
} satisfies Partial<LocalClockRule>;

export const EUROPEAN_RULES: LocalClockRule[] = [
  {
    // The free zone kept the French rules, as Monaco did, while Paris kept German time.
    reason: 'dividedByWar',
    zoneIds: ['Europe/Paris'],
    area: createArea([41, 44.6, -1.3, 9.6], [44.6, 47.4, -0.3, 7.2]),
    from: '1940-06-14',
    until: '1942-11-02',
    clock: { zoneId: 'Europe/Monaco' },
    source: 'europe, France',
  },
  {
    // Berlin kept the Soviet zone's rules. The west kept the Central European ones, like Brussels.
    reason: 'dividedByWar',
    zoneIds: ['Europe/Berlin'],
    area: createArea([47, 55.1, 5.8, 11.6], [47, 50.5, 11.6, 13.9]),
    from: '1945-05-24',
    until: '1945-11-19',
    clock: { zoneId: 'Europe/Brussels' },
    source: 'europe, Germany',
  },
  {
    // North of the Gothic Line.
    reason: 'dividedByWar',
    zoneIds: ['Europe/Rome'],
    area: createArea([43.8, 47.1, 6.6, 14]),
    from: '1944-09-17',
    until: '1944-10-03',
    clock: { zoneId: 'Europe/Berlin' },
    source: 'europe, Italy',
  },
  { ...NATIONALIST_SPAIN, from: '1937-05-23', until: '1937-06-17', clock: SPANISH_SUMMER_TIME },
  { ...NATIONALIST_SPAIN, from: '1938-03-27', until: '1938-10-02', clock: SPANISH_SUMMER_TIME },
  {
    ...NATIONALIST_SPAIN,
    from: '1938-10-02',
    until: '1939-04-16',
    clock: { seconds: 0, kind: 'standard' },
  },
  {
    // Sicily kept Palermo time, +00:53:28.
    ...ITALIAN_ISLANDS,
    area: createArea([36.6, 38.4, 12, 15.6]),
    clock: { seconds: 3208, kind: 'legalMeanTime' },
  },
  {
    // Sardinia kept Cagliari time, +00:36:32.
    ...ITALIAN_ISLANDS,
    area: createArea([38.8, 41.3, 8, 9.9]),
    clock: { seconds: 2192, kind: 'legalMeanTime' },
  },
];
