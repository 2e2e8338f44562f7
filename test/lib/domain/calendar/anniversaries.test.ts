import {
  convertToYearlyTithi,
  createPlaceCalendar,
  findAnniversary,
  listLunarMonths,
  listPossibleTithis,
  OBSERVANCE_DEFINITIONS,
} from '@/lib/domain/calendar';
import festivals from '@/test/fixtures/reference/festivals.json';

const delhi = createPlaceCalendar(festivals.places['New Delhi']);

function listInYear(yearlyTithi, isShraddha, year, calendar = delhi) {
  return listLunarMonths(
    calendar.getCivilSpan(`${year}-01-01`, `${year}-12-31`),
    calendar.luminaries,
  )
    .map((month) => findAnniversary(yearlyTithi, { isShraddha }, month, calendar))
    .filter(Boolean);
}

function getTithiAtNoon(date) {
  const instant = new Date(`${date}T12:00+05:30`);
  return listPossibleTithis({ from: instant, to: instant })[0].yearlyTithi;
}

// Hanuman Jayanti is a birthday that is kept by the tithi at sunrise.
const publishedCases = festivals.cases.filter(
  ({ id, agrees }) => agrees && /^(shraddha-|sarva-pitru|hanuman-jayanti)/.test(id),
);

test.each(publishedCases)('the tithi of $id recurs on $date in $place', ({ id, date, place }) => {
  const { month, tithis } = OBSERVANCE_DEFINITIONS[id];
  const yearlyTithi = convertToYearlyTithi({
    month,
    tithi: tithis[0],
    isAdhika: false,
    reckoning: 'amanta',
  });
  const calendar = createPlaceCalendar(festivals.places[place]);

  const occurrences = listInYear(yearlyTithi, id !== 'hanuman-jayanti', date.slice(0, 4), calendar);

  expect(occurrences.map(({ decision }) => decision.day.date)).toEqual([date]);
});

test.each([
  [{ month: 7, tithi: 30, isAdhika: false }, 6],
  [{ month: 0, tithi: 16, isAdhika: false }, 11],
  [{ month: 7, tithi: 15, isAdhika: false }, 7],
  [{ month: 2, tithi: 20, isAdhika: true }, 2],
])('purnimanta %j is in amanta month %i', (date, expectedIndex) => {
  expect(convertToYearlyTithi({ ...date, reckoning: 'purnimanta' }).month.index).toBe(
    expectedIndex,
  );
});

// Jyeshtha was adhika from 16 May to 13 June 2018, and from 17 May to 15 June 2026.
test.each([
  ['a later shraddha', '2024-06-12', true, false],
  ['a first birthday', '2025-06-02', false, false],
  ['a first shraddha', '2025-06-02', true, true],
  ['an event of an adhika month', '2018-05-22', false, true],
])('in a doubled month, %s is kept once', (_name, eventDate, isShraddha, isAdhika) => {
  expect(listInYear(getTithiAtNoon(eventDate), isShraddha, 2026)).toMatchObject([
    { basis: { month: { index: 2, isAdhika } }, isMonthDoubled: true },
  ]);
});

test('an event of an adhika month is kept in the regular month of an ordinary year', () => {
  expect(listInYear(getTithiAtNoon('2018-05-22'), false, 2027)).toMatchObject([
    { basis: { month: { index: 2, isAdhika: false } }, isMonthDoubled: false },
  ]);
});

test.each([2017, 2018])('an event of May 2018 has no anniversary in %i', (year) => {
  expect(listInYear(getTithiAtNoon('2018-05-22'), true, year)).toEqual([]);
});

test('an anniversary in the kshaya Magha of 1983 is kept in the joined month', () => {
  const magha = convertToYearlyTithi({ month: 10, tithi: 5, isAdhika: false, reckoning: 'amanta' });

  expect(listInYear(magha, false, 1983)).toMatchObject([{ basis: { month: { kshayaIndex: 10 } } }]);
});

test('the day of a new Moon has a tithi in each of two months', () => {
  const tithis = listPossibleTithis(delhi.getCivilSpan('2024-11-01', '2024-11-01'));

  expect(tithis.map(({ yearlyTithi }) => yearlyTithi)).toMatchObject([
    { month: { index: 6 }, tithi: 30 },
    { month: { index: 7 }, tithi: 1 },
  ]);
});
