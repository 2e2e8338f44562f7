import * as content from '@/content/en/calendar';
import {
  createPlaceCalendar,
  findObservances,
  listExaminedDays,
  OPTIONAL_GROUPS,
} from '@/lib/domain/calendar';
import * as zones from '@/lib/domain/zones';
import { listConventionNotes } from '@/lib/features/calendar/convention-notes';
import { listLunarMonthRuns, listMonthDays } from '@/lib/features/calendar/month-days';
import {
  describeObservanceHour,
  getObservanceEntry,
  getObservanceName,
} from '@/lib/features/calendar/observance-text';
import { formatPlaceSpan } from '@/lib/features/calendar/place-time';
import { searchObservances } from '@/lib/features/calendar/search-observances';
import {
  findNextObservance,
  listDayObservances,
  listVisibleObservances,
} from '@/lib/features/calendar/select-observances';
import { suggestPlace } from '@/lib/features/calendar/suggest-place';
import panchanga from '@/test/fixtures/reference/panchanga.json';
import { locale } from '@/test/support/locale';

const delhi = {
  calendar: createPlaceCalendar({ latitude: 28.6139, longitude: 77.209, zone: 'Asia/Kolkata' }),
  content,
  locale,
  reckoning: 'amanta',
  tradition: 'smarta',
  visibleGroups: OPTIONAL_GROUPS,
};

function listNames(date, overrides) {
  const context = { ...delhi, ...overrides };
  return listVisibleObservances(date, date, context).map((found) =>
    getObservanceName(found, context),
  );
}

test('every observance has a note, and every note has an observance', () => {
  const entries = findObservances('2026-01-01', '2026-12-31', delhi.calendar).map((observance) =>
    getObservanceEntry(observance, content),
  );

  expect(new Set(entries)).toEqual(new Set(Object.values(content.observances)));
});

test.each([
  ['2026-05-27', 'Padmini Ekadashi'],
  ['2026-06-25', 'Nirjala Ekadashi'],
  ['2026-07-16', 'Karka Sankranti'],
  ['2026-09-30', 'Panchami Shraddha'],
])('%s has %s', (date, name) => {
  expect(listNames(date)).toContain(name);
});

test.each([
  ['amanta', 'Ashvina Amavasya'],
  ['purnimanta', 'Kartika Amavasya'],
])('the %s name of Diwali’s new Moon is %s', (reckoning, name) => {
  expect(listNames('2024-11-01', { reckoning })).toContain(name);
});

test.each([
  ['smarta', '2022-08-18'],
  ['vaishnava', '2022-08-19'],
])('the %s Janmashtami of 2022 is on %s alone', (tradition, expected) => {
  const dates = ['2022-08-18', '2022-08-19'].filter((date) =>
    listNames(date, { tradition }).includes('Krishna Janmashtami'),
  );

  expect(dates).toEqual([expected]);
});

test('Makar Sankranti is not listed again as the month’s sankranti', () => {
  expect(listNames('2027-01-15')).toEqual(['Makar Sankranti']);
});

test('with every fast hidden, the next observance is a festival', () => {
  expect(findNextObservance('2027-01-16', { ...delhi, visibleGroups: [] }).id).toBe(
    'vasant-panchami',
  );
});

test.each([
  ['deepawali', 'diwali'],
  ['divali', 'diwali'],
  ['दिवाली', 'diwali'],
  ['karva', 'karwa-chauth'],
  ['Baisakhi', 'vaisakhi'],
  ['ram navami', 'rama-navami'],
  ['  RAKHI ', 'raksha-bandhan'],
  ['pongal', 'makar-sankranti'],
  ['mahashivratri', 'maha-shivaratri'],
])('a search for "%s" finds %s among at most three', (query, id) => {
  const year = listVisibleObservances('2026-01-01', '2026-12-31', delhi);

  const ids = searchObservances(year, query, delhi).map((found) => found.id);

  expect(ids).toContain(id);
  expect(ids.length).toBeLessThanOrEqual(3);
});

test('a search lists Kartika Purnima once, although it is also a monthly Purnima', () => {
  const november = findObservances('2026-11-01', '2026-11-30', delhi.calendar);

  const ids = searchObservances(november, 'Kartika Purnima', delhi).map(({ id }) => id);

  expect(ids).toEqual(['kartika-purnima']);
});

test.each([
  ['makar-sankranti', 'raman', [expect.stringMatching(/Lahiri.+Raman/)]],
  ['makar-sankranti', 'lahiri', []],
  ['vasant-panchami', 'raman', []],
])('%s with the %s ayanamsa has a note only if Transits would differ', (id, ayanamsa, expected) => {
  const observance = listVisibleObservances('2026-01-01', '2026-01-31', delhi).find(
    (found) => found.id === id,
  );

  expect(listConventionNotes(observance, ayanamsa, delhi)).toEqual(expected);
});

test('a tithi that starts after sunrise is described with both of its dates', () => {
  const navami = listVisibleObservances('2026-10-19', '2026-10-19', delhi).find(
    ({ id }) => id === 'maha-navami',
  );

  expect(describeObservanceHour(navami, delhi)).toMatch(/^Navami from .+ 19 Oct to .+ 20 Oct$/);
});

test('the hour of an Ekadashi is its parana on the next date', () => {
  const [ekadashi] = listVisibleObservances('2026-06-25', '2026-06-25', delhi);

  expect(describeObservanceHour(ekadashi, delhi)).toMatch(/^Fast ends 26 Jun, 05:\d\d – 08:\d\d$/);
});

test('the day after an Ekadashi lists it, because the fast ends then', () => {
  expect(listDayObservances('2026-06-26', delhi)).toMatchObject([
    { group: 'ekadashi', date: '2026-06-25' },
  ]);
});

test('the day after Karwa Chauth does not list it', () => {
  expect(listDayObservances('2024-10-21', delhi)).toEqual([]);
});

test('an hour that ends with its tithi names the tithi', () => {
  const [diwali] = listVisibleObservances('2024-11-01', '2024-11-01', delhi);

  expect(describeObservanceHour(diwali, delhi)).toMatch(/^Dusk in Amavasya, 17:3\d – 18:1\d$/);
});

test('Amavasya covers the whole dusk of 31 October 2024 in Delhi, and part of the next', () => {
  const [diwali] = listVisibleObservances('2024-11-01', '2024-11-01', delhi);

  const [first, second] = listExaminedDays(diwali, delhi.calendar);

  expect(first).toMatchObject({ day: { date: '2024-10-31' }, coverage: 1 });
  expect(second.coverage).toBeGreaterThan(0);
  expect(second.coverage).toBeLessThan(1);
});

test.each([
  ['01T10:00', '01T11:00', '10:00 – 11:00'],
  ['01T23:30', '02T00:20', '23:30 – 00:20 on 2 Mar'],
  ['02T00:10', '02T01:00', '2 Mar, 00:10 – 01:00'],
  ['01T06:46', '02T06:47', '06:46 on 1 Mar – 06:47 on 2 Mar'],
  ['02T00:10', '02T00:10', '00:10 on 2 Mar'],
])('under 1 March, the span from %s to %s reads "%s"', (start, end, expected) => {
  const [from, to] = [start, end].map((time) => new Date(`2027-03-${time}+05:30`));

  expect(formatPlaceSpan({ from, to }, '2027-03-01', delhi)).toBe(expected);
});

describe('the days of a month', () => {
  test('have the tithi that Swiss Ephemeris gives at sunrise', () => {
    const tithiIndexes = panchanga.cases.map(({ date, lat, lon, zone }) => {
      const calendar = createPlaceCalendar({ latitude: lat, longitude: lon, zone });
      const days = listMonthDays(`${date.slice(0, 7)}-01`, { ...delhi, calendar });
      return days.find((day) => day.date === date).tithi - 1;
    });

    expect(tithiIndexes).toEqual(panchanga.cases.map(({ tithi }) => tithi.index));
  });

  test('omit the date that Samoa skipped', () => {
    const calendar = createPlaceCalendar({
      latitude: -13.83,
      longitude: -171.77,
      zone: 'Pacific/Apia',
    });

    const dates = listMonthDays('2011-12-01', { ...delhi, calendar }).map(({ date }) => date);

    expect(dates.slice(-2)).toEqual(['2011-12-29', '2011-12-31']);
  });

  test.each([
    ['2026-05-01', 'amanta', ['Vaishakha', 'Adhika Jyeshtha']],
    ['2026-05-01', 'purnimanta', ['Vaishakha', 'Jyeshtha', 'Adhika Jyeshtha']],
    ['1983-02-01', 'amanta', ['Pausha–Magha', 'Adhika Phalguna']],
  ])('from %s span the %s months %j', (monthStart, reckoning, expected) => {
    const runs = listLunarMonthRuns(listMonthDays(monthStart, delhi), { ...delhi, reckoning });

    expect(runs.map(({ name }) => name)).toEqual(expected);
  });
});

describe('suggestPlace', () => {
  test.each([
    ['Asia/Calcutta', 'New Delhi', 28.61, 77.21],
    ['America/Los_Angeles', 'Los Angeles', 34.05, -118.24],
    ['America/Argentina/Buenos_Aires', 'Buenos Aires', -34.6, -58.45],
  ])('suggests for %s the city of %s', (zone, placeLabel, latitude, longitude) => {
    expect(suggestPlace(zone, zones, locale)).toMatchObject({
      placeLabel,
      latitude: expect.closeTo(latitude, 1),
      longitude: expect.closeTo(longitude, 1),
    });
  });

  test.each(['UTC', 'Etc/GMT+5', 'Nowhere', null])('suggests nothing for %s', (zone) => {
    expect(suggestPlace(zone, zones, locale)).toBeNull();
  });
});
