import moment from 'moment-timezone';

import {
  createPlaceCalendar,
  findObservances,
  findTithiDay,
  getLunarDate,
  listExaminedDays,
  listObservances,
  OBSERVANCE_IDS,
  SHRADDHA_RULE,
} from '@/lib/domain/calendar';
import { addCalendarDays } from '@/lib/domain/time/calendar-date';
import festivals from '@/test/fixtures/reference/festivals.json';
import timings from '@/test/fixtures/reference/timings.json';
import { getSecondsError } from '@/test/support/tolerances';

const DELHI = festivals.places['New Delhi'];
const LUCKNOW = { latitude: 26.85, longitude: 80.95, zone: 'Asia/Kolkata' };
const PARANA_TOLERANCE_MINUTES = 2;

function listYear(year, place) {
  return listObservances({ from: `${year}-01-01`, to: `${year}-12-31`, place });
}

function findOnDate(id, date, place) {
  return listObservances({ from: date, to: date, place }).find((found) => found.id === id);
}

describe('published dates', () => {
  const calendars = Object.fromEntries(
    Object.entries(festivals.places).map(([name, place]) => [name, createPlaceCalendar(place)]),
  );

  test('the table has exactly the ids of the reference', () => {
    expect(new Set(OBSERVANCE_IDS)).toEqual(new Set(festivals.cases.map(({ id }) => id)));
  });

  test.each(OBSERVANCE_IDS)('%s falls on every date marked as agreeing', (id) => {
    const missedCases = festivals.cases
      .filter((published) => published.id === id && published.agrees)
      .filter(
        ({ date, place }) =>
          !findObservances(date, date, calendars[place]).some((found) => found.id === id),
      );

    expect(missedCases).toEqual([]);
  });
});

test.each(timings.parana)('the fast of $fast ends from $start to $end', (expected) => {
  const { fast, date, start, end, place } = expected;
  const { hour } = listObservances({ from: fast, to: fast, place }).find(
    ({ group }) => group === 'ekadashi',
  );
  const getMinutesError = (instant, time) =>
    Math.abs(moment.tz(`${date}T${time}`, place.zone).diff(instant, 'minutes', true));

  expect(getMinutesError(hour.from, start)).toBeLessThan(PARANA_TOLERANCE_MINUTES);
  expect(getMinutesError(hour.to, end)).toBeLessThan(PARANA_TOLERANCE_MINUTES);
});

test('Diwali 2024 in Delhi is on 1 November, and names 31 October as the other day', () => {
  expect(findOnDate('diwali', '2024-11-01', DELHI).decision).toMatchObject({
    reason: 'outlastsSunset',
    otherDay: { date: '2024-10-31' },
  });
});

test('Diwali 2023, which no almanac disputed, names no other day', () => {
  expect(findOnDate('diwali', '2023-11-12', DELHI).decision.otherDay).toBeUndefined();
});

test('householders in Lucknow fast on 18 January 2027, because Dwadashi holds no sunrise', () => {
  expect(findOnDate('ekadashi-smarta', '2027-01-18', LUCKNOW).decision.reason).toBe(
    'shortDwadashi',
  );
});

test('an adhika month has no lunar festival but Ganga Dussehra', () => {
  const ids = listYear(2026, DELHI)
    .filter(({ basis, group }) => basis.month.isAdhika && group === 'festival')
    .map(({ id }) => id);

  expect(ids).toEqual(['ganga-dussehra']);
});

test('the festivals of the kshaya Magha of 1983 are kept in Pausha', () => {
  const ids = listObservances({ from: '1983-01-15', to: '1983-02-12', place: DELHI }).map(
    ({ id }) => id,
  );

  expect(ids).toEqual(expect.arrayContaining(['vasant-panchami', 'maha-shivaratri']));
});

test('a year listed day by day equals the year listed at once', () => {
  const calendar = createPlaceCalendar(DELHI);
  const dates = Array.from({ length: 365 }, (_, index) => addCalendarDays('2027-01-01', index));

  expect(dates.flatMap((date) => findObservances(date, date, calendar))).toEqual(
    listYear(2027, DELHI),
  );
});

describe.each([
  ['Tromsø', 2025, { latitude: 69.65, longitude: 18.96, zone: 'Europe/Oslo' }],
  ['the South Pole', 2027, { latitude: -90, longitude: 0, zone: 'Antarctica/McMurdo' }],
  ['Apia', 2011, { latitude: -13.83, longitude: -171.77, zone: 'Pacific/Apia' }],
  ['Sitka', 1867, { latitude: 57.05, longitude: -135.33, zone: 'America/Sitka' }],
  ['Delhi', 1800, DELHI],
  ['Delhi', 2100, DELHI],
])('at %s in %d', (_name, year, place) => {
  const observances = listYear(year, place);

  test('the autumn festivals each occur once', () => {
    const ids = ['dussehra', 'karwa-chauth', 'diwali', 'chhath'];

    expect(observances.map(({ id }) => id).filter((id) => ids.includes(id))).toEqual(ids);
  });

  test('no hour ends before it starts', () => {
    expect(observances.filter(({ hour }) => hour && !(hour.from <= hour.to))).toEqual([]);
  });
});

test('findTithiDay gives the published Ashtami Shraddha of 2026', () => {
  const expected = festivals.cases.find(({ id }) => id === 'shraddha-ashtami');
  const { month } = getLunarDate(new Date('2026-09-20'));
  const calendar = createPlaceCalendar(DELHI);

  const { decision } = findTithiDay({ month, tithi: 23 }, SHRADDHA_RULE, calendar);

  expect(decision.day.date).toBe(expected.date);
});

test.each([
  ['a reversed range', { from: '2027-02-01', to: '2027-01-01' }],
  ['a date that does not exist', { from: '2027-02-30', to: '2027-03-05' }],
  ['a year past the ephemeris', { from: '2027-01-01', to: '9999-01-01' }],
  ['an unknown zone', { place: { ...DELHI, zone: 'Asia/Nowhere' } }],
  ['a latitude over 90', { place: { ...DELHI, latitude: 91 } }],
])('%s throws a RangeError', (_name, overrides) => {
  const request = { from: '2027-01-01', to: '2027-01-31', place: DELHI, ...overrides };

  expect(() => listObservances(request)).toThrow(RangeError);
});

// Drik Panchang, as quoted by Hindustan Times on 30 October 2023.
test.each([
  ['New Delhi', '20:15'],
  ['Mumbai', '20:59'],
  ['Chennai', '20:43'],
  ['Kolkata', '19:46'],
  ['Jaipur', '20:26'],
  ['Patna', '19:51'],
])('the moonrise of Karwa Chauth 2023 in %s is within a minute of %s', (name, time) => {
  const { hour } = findOnDate('karwa-chauth', '2023-11-01', festivals.places[name]);

  expect(getSecondsError(hour.from, `2023-11-01T${time}+05:30`)).toBeLessThan(60);
});

test('whenever the reason is "onlyDay", the evidence has exactly one covered day', () => {
  const calendar = createPlaceCalendar(DELHI);

  const coveredDayCounts = findObservances('2020-01-01', '2029-12-31', calendar)
    .filter(({ decision }) => decision.reason === 'onlyDay')
    .map(
      (found) => listExaminedDays(found, calendar).filter(({ coverage }) => coverage > 0).length,
    );

  expect(new Set(coveredDayCounts)).toEqual(new Set([1]));
});
