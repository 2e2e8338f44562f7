import { estimateUtcOffset } from '@/lib/domain/astrology/date-line';
import { createZoneSearch, getOffsetAt, getZoneCityPosition } from '@/lib/domain/zones';

const HALF_DAY_SECONDS = 12 * 3600;

const PLACES = [
  ...createZoneSearch()('')
    .filter(getZoneCityPosition)
    .map((zone) => ({ zone, ...getZoneCityPosition(zone) })),
  // Provideniya, Lakeba and Attu are across 180° from their zones' main cities.
  { zone: 'Asia/Anadyr', latitude: 64.42, longitude: -173.23 },
  { zone: 'Pacific/Fiji', latitude: -18.22, longitude: -178.78 },
  { zone: 'America/Adak', latitude: 52.9, longitude: 172.91 },
];

test.each([
  1800, 1844, 1845, 1867, 1868, 1892, 1893, 1899, 1900, 1969, 1970, 1993, 1994, 1995, 2011, 2012,
])(
  'in June %i every zone’s city is on the side of the date line that the tz database gives',
  (year) => {
    const instant = new Date(`${year}-06-01`);

    const mismatches = PLACES.filter((place) => {
      const difference = estimateUtcOffset(place, instant) - getOffsetAt(instant, place).seconds;
      return Math.abs(difference) > HALF_DAY_SECONDS;
    });

    expect(mismatches).toEqual([]);
  },
);
