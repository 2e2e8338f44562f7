import moment from 'moment-timezone';

import { castChart, computeDayAlmanac, getPanchangaLimbs, getVaraAt } from '@/lib/domain/astrology';
import { addCalendarDays } from '@/lib/domain/time/calendar-date';
import reference from '@/test/fixtures/reference/panchanga.json';
import { getSecondsError } from '@/test/support/tolerances';

const LIMBS = ['tithi', 'nakshatra', 'yoga', 'karana'];
const DELHI = { lat: 28.61, lon: 77.21, zone: 'Asia/Kolkata' };
const LOS_ANGELES = { lat: 34.05, lon: -118.24, zone: 'America/Los_Angeles' };
const TROMSO = { lat: 69.65, lon: 18.96, zone: 'Europe/Oslo' };
const KIRITIMATI = { lat: 1.87, lon: -157.43, zone: 'Pacific/Kiritimati' };

function computeAlmanac(date, { lat, lon, zone }, overrides = {}) {
  return computeDayAlmanac({
    dayStart: moment.tz(date, zone).toDate(),
    latitude: lat,
    longitude: lon,
    weekday: new Date(date).getUTCDay(),
    ...overrides,
  });
}

function computeAlmanacs(firstDate, dayCount, place) {
  return Array.from({ length: dayCount }, (_, index) =>
    computeAlmanac(addCalendarDays(firstDate, index), place),
  );
}

describe('computeDayAlmanac against Swiss Ephemeris', () => {
  const results = reference.cases.map((expected) => ({
    expected,
    almanac: computeAlmanac(expected.date, expected),
  }));

  test.each(['sunrise', 'sunset'])('%s is within 3 s, or null where there is none', (event) => {
    for (const { almanac, expected } of results) {
      if (expected[event] === null) expect(almanac[event]).toBeNull();
      else expect(getSecondsError(almanac[event], expected[event])).toBeLessThan(3);
    }
  });

  test('polar day and polar night are told apart', () => {
    expect(results.map(({ almanac }) => almanac.polar)).toEqual(
      reference.cases.map(({ polar }) => polar),
    );
  });

  test.each(LIMBS)('the first %s matches and ends within 15 s', (limb) => {
    for (const { almanac, expected } of results) {
      const [{ index, end }] = almanac[`${limb}s`];
      expect(index).toBe(expected[limb].index);
      expect(getSecondsError(end, expected[limb].end)).toBeLessThan(15);
    }
  });

  test.each(LIMBS)('getPanchangaLimbs gives the %s of an instant', (limb) => {
    const indexes = reference.cases.map(
      ({ at, lat, lon }) =>
        getPanchangaLimbs(castChart({ instant: new Date(at), latitude: lat, longitude: lon }))[
          limb
        ],
    );
    expect(indexes).toEqual(reference.cases.map((expected) => expected[limb].index));
  });
});

test.each([
  ['03:00', 1],
  ['11:00', 2],
  ['13:00', 2],
])('in Delhi on Tuesday 2024-03-05, the vara at %s is %d', (time, vara) => {
  expect(getVaraAt(new Date(`2024-03-05T${time}+05:30`), computeAlmanac('2024-03-05', DELHI))).toBe(
    vara,
  );
});

test('the vara follows the civil date across the date line', () => {
  expect(computeAlmanac('2024-03-05', KIRITIMATI).vara).toBe(2);
});

test('without a weekday there is no vara', () => {
  expect(computeAlmanac('2024-03-05', KIRITIMATI, { weekday: undefined })).not.toHaveProperty(
    'vara',
  );
});

test.each([
  ['Delhi', '2024-01-01', DELHI],
  ['Tromsø, into polar day', '2024-04-15', TROMSO],
  ['Tromsø, out of polar night', '2023-12-20', TROMSO],
])('over 60 days in %s every tithi appears, in order', (_name, firstDate, place) => {
  const tithis = computeAlmanacs(firstDate, 60, place)
    .flatMap((almanac) => almanac.tithis.map(({ index }) => index))
    .filter((tithi, index, all) => tithi !== all[index - 1]);
  expect(tithis.length).toBeGreaterThanOrEqual(60);
  expect(tithis).toEqual(tithis.map((_, index) => (tithis[0] + index) % 30));
});

test.each(LIMBS)('only the last %s of a day runs past the next sunrise', (limb) => {
  for (const almanac of computeAlmanacs('2024-01-01', 30, DELHI)) {
    const spans = almanac[`${limb}s`];
    expect(spans.filter(({ end }) => end >= almanac.end)).toEqual([spans.at(-1)]);
  }
});

test('Los Angeles has four distinct days across the spring clock change', () => {
  const days = computeAlmanacs('2024-03-09', 4, LOS_ANGELES).map(({ sunrise, vara }) => [
    sunrise.getUTCDate(),
    vara,
  ]);
  expect(days).toEqual([
    [9, 6],
    [10, 0],
    [11, 1],
    [12, 2],
  ]);
});

test('Rahu kaal is the 8th, 2nd, 7th, 5th, 6th, 4th and 3rd eighth of daylight from Sunday on', () => {
  const eighths = computeAlmanacs('2024-03-03', 7, DELHI).map(({ sunrise, sunset, rahuKaal }) =>
    [rahuKaal.start, rahuKaal.end].map((instant) => (8 * (instant - sunrise)) / (sunset - sunrise)),
  );
  expect(eighths).toEqual(
    [8, 2, 7, 5, 6, 4, 3].map((eighth) => [
      expect.closeTo(eighth - 1, 4),
      expect.closeTo(eighth, 4),
    ]),
  );
});

test('a date with no sunrise has no Rahu kaal', () => {
  expect(computeAlmanac('2024-12-21', TROMSO).rahuKaal).toBeNull();
});
