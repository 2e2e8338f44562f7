import {
  createZoneSearch,
  getLocalDayBounds,
  getOffsetAt,
  listUtcOffsets,
} from '@/lib/domain/zones';
import { getZoneHistory } from '@/lib/domain/zones/zone-history';
import reference from '@/test/fixtures/reference/offsets.json';

const DELHI = { zone: 'Asia/Kolkata', latitude: 28.61, longitude: 77.21 };
const PARIS = { zone: 'Europe/Paris', latitude: 48.85, longitude: 2.35 };
const OSLO = { zone: 'Europe/Oslo', latitude: 59.91, longitude: 10.75 };
const AMSTERDAM = { zone: 'Europe/Amsterdam', latitude: 52.37, longitude: 4.89 };
const SWABIA = { zone: 'Europe/Berlin', latitude: 48, longitude: 10 };
const LONDON = { zone: 'Europe/London', latitude: 51.51, longitude: -0.13 };
const NEW_YORK = { zone: 'America/New_York', latitude: 40.71, longitude: -74.01 };
const SAO_PAULO = { zone: 'America/Sao_Paulo', latitude: -23.55, longitude: -46.63 };
const SYDNEY = { zone: 'Australia/Sydney', latitude: -33.87, longitude: 151.21 };
const APIA = { zone: 'Pacific/Apia', latitude: -13.83, longitude: -171.77 };

describe('listUtcOffsets', () => {
  test.each(reference.cases)('matches tzdb for $place at $local ($kind)', (row) => {
    const offsets = listUtcOffsets({ ...row, latitude: row.lat, longitude: row.lon });

    expect(offsets.map(({ seconds }) => seconds)).toEqual(row.offsetsSec);
  });

  test.each([
    ['1990-06-15', DELHI, 19_800, 'standard'],
    ['1943-06-15', DELHI, 23_400, 'warTime'],
    ['1942-01-15', DELHI, 23_400, 'warTime'],
    ['1900-01-15', DELHI, 18_530, 'localMeanTime'],
    ['1960-07-01', OSLO, 7200, 'daylightSaving'],
    ['1935-01-15', AMSTERDAM, 1172, 'legalMeanTime'],
    ['1880-06-01', SWABIA, 2400, 'localMeanTime'],
    ['1947-04-01', LONDON, 3600, 'daylightSaving'],
    ['1990-01-15', LONDON, 0, 'standard'],
    ['1943-01-15', NEW_YORK, -14_400, 'warTime'],
    ['2010-01-15', SAO_PAULO, -7200, 'daylightSaving'],
    ['2010-07-15', SYDNEY, 36_000, 'standard'],
  ])('noon on %s at %j is %i seconds east, of kind %s', (date, place, seconds, kind) => {
    expect(listUtcOffsets({ local: `${date}T12:00`, ...place })).toEqual([{ seconds, kind }]);
  });

  test('a change of railway time does not repeat a local mean time', () => {
    expect(listUtcOffsets({ local: '1869-12-31T23:45', ...DELHI })).toHaveLength(1);
  });

  test('a former name in any letter case has the history of its current zone', () => {
    const offsets = listUtcOffsets({ local: '1900-01-15T12:00', ...DELHI, zone: 'asia/CALCUTTA' });

    expect(offsets).toEqual([{ seconds: 18_530, kind: 'localMeanTime' }]);
  });

  test.each([
    [{ zone: 'Mars/Olympus' }, /zone must be/],
    [{ local: '1990-02-30T06:30' }, /local must be/],
    [{ local: '1990-06-15' }, /local must be/],
    [{ latitude: 91 }, /latitude must be/],
    [{ longitude: NaN }, /longitude must be/],
  ])('rejects %j', (overrides, expectedMessage) => {
    const time = { local: '1990-06-15T06:30', ...DELHI, ...overrides };

    expect(() => listUtcOffsets(time)).toThrow(expectedMessage);
  });
});

test('the periods of every listed zone meet with no gap or overlap', () => {
  const invalidZones = createZoneSearch()('').filter((zone) =>
    getZoneHistory(zone).some(
      ({ start, end }, index, history) =>
        start >= end || start !== (history[index - 1]?.end ?? -Infinity),
    ),
  );

  expect(invalidZones).toEqual([]);
});

test('getOffsetAt changes at the instant of the transition', () => {
  expect(getOffsetAt(new Date('2021-03-28T00:59:59Z'), PARIS).seconds).toBe(3600);
  expect(getOffsetAt(new Date('2021-03-28T01:00:00Z'), PARIS).seconds).toBe(7200);
});

test.each([
  ['an ordinary day', '1990-06-15', DELHI, '1990-06-14T18:30Z', '1990-06-15T18:30Z'],
  ['a 23-hour day', '2021-03-28', PARIS, '2021-03-27T23:00Z', '2021-03-28T22:00Z'],
  ['a 25-hour day', '2021-10-31', PARIS, '2021-10-30T22:00Z', '2021-10-31T23:00Z'],
  ['a skipped midnight', '2017-10-15', SAO_PAULO, '2017-10-15T03:00Z', '2017-10-16T02:00Z'],
  ['a repeated last hour', '2018-02-17', SAO_PAULO, '2018-02-17T02:00Z', '2018-02-18T03:00Z'],
  ['a skipped day', '2011-12-30', APIA, '2011-12-30T10:00Z', '2011-12-30T10:00Z'],
  ['local mean time', '1880-06-01', SWABIA, '1880-05-31T23:20Z', '1880-06-01T23:20Z'],
])('getLocalDayBounds handles %s', (_description, date, place, start, end) => {
  expect(getLocalDayBounds(date, place)).toEqual({ from: new Date(start), to: new Date(end) });
});

// The tz database lists each as a change of standard time.
test.each([
  ['Asia/Colombo', '1996-07-10T10:00'],
  ['Asia/Ho_Chi_Minh', '1945-06-10T10:00'],
  ['America/Managua', '1992-06-10T10:00'],
])('the short-lived offset of %s at %s is not daylight saving', (zone, local) => {
  expect(listUtcOffsets({ local, zone, latitude: 0, longitude: 0 })).toMatchObject([
    { kind: 'standard' },
  ]);
});

// The expected kind is the `isdst` flag that zdump prints for tzdb 2026f.
test.each([
  ['America/Santiago', '1919-01-15', 'standard'],
  ['America/Argentina/Tucuman', '1992-06-15', 'standard'],
  ['Asia/Tehran', '1977-06-15', 'daylightSaving'],
  ['Asia/Tehran', '1978-01-15', 'standard'],
  ['Asia/Novosibirsk', '1993-01-15', 'standard'],
  ['Europe/Amsterdam', '1937-08-15', 'daylightSaving'],
  ['Europe/London', '1942-01-15', 'daylightSaving'],
  // In each pair the flag changes, and the offset does not.
  ['Europe/London', '1968-06-15', 'daylightSaving'],
  ['Europe/London', '1969-06-15', 'standard'],
  ['Asia/Tashkent', '1991-01-15', 'standard'],
  ['Asia/Tashkent', '1991-06-15', 'daylightSaving'],
])('the offset of %s on %s is of kind %s', (zone, date, expectedKind) => {
  expect(getOffsetAt(new Date(date), { zone, latitude: 0, longitude: 0 }).kind).toBe(expectedKind);
});

test.each([
  ['2020-01-15', 'standard'],
  ['2020-07-15', 'daylightSaving'],
])('Ireland’s negative saving is reversed, so %s is of kind %s', (date, expectedKind) => {
  const dublin = { zone: 'Europe/Dublin', latitude: 53.35, longitude: -6.26 };

  expect(getOffsetAt(new Date(date), dublin).kind).toBe(expectedKind);
});
