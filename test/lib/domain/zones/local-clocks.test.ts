import { listOffsetChoices, resolveBirthOffset } from '@/lib/domain/zones';
import { buildProfile } from '@/test/support/records';

const TOWNS = {
  Seattle: ['America/Los_Angeles', 47.61, -122.33],
  'San Francisco': ['America/Los_Angeles', 37.77, -122.42],
  'Des Moines': ['America/Chicago', 41.6, -93.61],
  Chicago: ['America/Chicago', 41.85, -87.65],
  Brooklyn: ['America/New_York', 40.65, -73.95],
  'South Bend': ['America/Indiana/Indianapolis', 41.68, -86.25],
  Atlanta: ['America/New_York', 33.75, -84.39],
  Knoxville: ['America/New_York', 35.96, -83.92],
  Charlotte: ['America/New_York', 35.23, -80.84],
  Marquette: ['America/Detroit', 46.54, -87.4],
  Timmins: ['America/Toronto', 48.47, -81.33],
  Marseille: ['Europe/Paris', 43.3, 5.38],
  Lille: ['Europe/Paris', 50.63, 3.06],
  Hamburg: ['Europe/Berlin', 53.55, 9.99],
  Seville: ['Europe/Madrid', 37.38, -5.97],
  Milan: ['Europe/Rome', 45.46, 9.19],
  Hanoi: ['Asia/Bangkok', 21.02, 105.84],
  Haiphong: ['Asia/Ho_Chi_Minh', 20.86, 106.68],
  'Udon Thani': ['Asia/Bangkok', 17.42, 102.79],
  Ürümqi: ['Asia/Urumqi', 43.8, 87.6],
  Kashgar: ['Asia/Shanghai', 39.47, 75.99],
  Lhasa: ['Asia/Shanghai', 29.65, 91.1],
  Chengdu: ['Asia/Shanghai', 30.67, 104.07],
  Delhi: ['Asia/Kolkata', 28.61, 77.21],
};

function listChoices(town, date) {
  const [zone, latitude, longitude] = TOWNS[town];
  return listOffsetChoices({ local: `${date}T10:00`, zone, latitude, longitude });
}

// The first offset is the zone's, and the second is worked from the rule's source.
test.each([
  ['Seattle', '1957-07-10', 'localOption', [-7, -8]],
  ['Des Moines', '1964-06-01', 'localOption', [-5, -6]],
  ['Des Moines', '1936-06-01', 'localOption', [-5, -6]],
  ['Chicago', '1954-07-10', 'illinoisRecords', [-5, -6]],
  ['Chicago', '1943-01-10', 'illinoisRecords', [-5, -6]],
  ['South Bend', '1963-01-10', 'indiana', [-5, -6]],
  ['Atlanta', '1929-01-15', 'formerCentralTime', [-5, -6]],
  ['Knoxville', '1943-07-10', 'formerCentralTime', [-4, -5]],
  ['Marquette', '1950-01-10', 'formerCentralTime', [-5, -6]],
  ['Timmins', '1939-07-10', 'localOption', [-4, -5]],
  ['Marseille', '1941-01-10', 'dividedByWar', [2, 1]],
  ['Hamburg', '1945-07-10', 'dividedByWar', [3, 2]],
  ['Seville', '1938-07-10', 'dividedByWar', [2, 1]],
  ['Milan', '1944-09-25', 'dividedByWar', [1, 2]],
  ['Hanoi', '1950-03-10', 'frenchIndochina', [7, 8]],
  ['Haiphong', '1965-03-10', 'northVietnam', [8, 7]],
  ['Ürümqi', '1995-03-10', 'beijingTime', [6, 8]],
  ['Kashgar', '1995-03-10', 'xinjiangTime', [8, 6]],
  ['Lhasa', '1955-03-10', 'chineseRegions', [8, 6]],
  ['Chengdu', '1935-03-10', 'chineseRegions', [8, 7]],
  ['Delhi', '1942-01-10', 'earlyWarTime', [6.5, 5.5]],
])('%s on %s is asked about %s, with %j hours', (town, date, ambiguity, expectedHours) => {
  expect(listChoices(town, date)).toMatchObject({
    ambiguity,
    offsets: expectedHours.map((hours) => ({ seconds: hours * 3600 })),
  });
});

test.each([
  ['Seattle', '1957-01-10'],
  ['Seattle', '1943-07-10'],
  ['Seattle', '1967-07-10'],
  ['San Francisco', '1957-07-10'],
  ['Brooklyn', '1957-07-10'],
  ['Chicago', '1959-07-01'],
  ['Atlanta', '1950-01-10'],
  ['Charlotte', '1910-01-10'],
  ['Lille', '1941-01-10'],
  ['Hanoi', '1960-03-10'],
  ['Udon Thani', '1950-03-10'],
  ['Chengdu', '1965-03-10'],
  ['Delhi', '1943-06-15'],
])('%s on %s raises no question', (town, date) => {
  expect(listChoices(town, date).ambiguity).toBeNull();
});

test('a stored profile that was never asked keeps its offset', () => {
  const [timeZoneId, latitude, longitude] = TOWNS.Seattle;
  const profile = buildProfile({
    birthDate: '1957-07-10',
    timeZoneId,
    latitude,
    longitude,
    utcOffsetMin: -420,
  });

  expect(resolveBirthOffset(profile)).toEqual({ seconds: -25_200, kind: 'daylightSaving' });
});
