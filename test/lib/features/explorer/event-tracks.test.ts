import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { buildEventTracks } from '@/lib/features/explorer/event-tracks';
import { locale } from '@/test/support/locale';
import { buildLifeEvent, buildProfile } from '@/test/support/records';

// The first case of dashas.json: Saturn's mahadasha follows Jupiter's on 2005-08-12 at 21:47 UTC.
const BIRTH = {
  birthDate: '1954-03-19',
  birthTime: '20:38',
  timeZoneId: 'Africa/Abidjan',
  utcOffsetMin: 0,
  latitude: 5.35,
  longitude: -4.03,
  timeCertainty: 'approximate',
  timeToleranceMin: 60,
};

async function buildTracks(date, overrides) {
  const profileChart = await computeProfileChart(buildProfile({ ...BIRTH, ...overrides }));
  return buildEventTracks(profileChart, [buildLifeEvent({ date })], locale);
}

const listPeriods = ({ values }) => values.candidates.map(({ value }) => value);

test('an event at the end of a mahadasha falls in the next one for later birth times', async () => {
  const [track] = await buildTracks('2005-08-13');

  expect(listPeriods(track)).toEqual(['Jupiter / Rahu', 'Saturn / Saturn']);
});

test('an event on the reference’s boundary changes period within a minute of the stated time', async () => {
  const [track] = await buildTracks('2005-08-13');

  const differenceMs = track.values.candidates[1].from - new Date('1954-03-19T20:38:00Z');
  expect(Math.abs(differenceMs)).toBeLessThan(60_000);
});

test('an event in the middle of an antardasha has one period', async () => {
  const [track] = await buildTracks('2007-02-01');

  expect(listPeriods(track)).toEqual(['Saturn / Saturn']);
});

test.each(['1950-01-01', '2100-01-01'])('an event on %s is outside the periods', async (date) => {
  const [track] = await buildTracks(date);

  expect(listPeriods(track)).toEqual(['Outside the periods']);
});

test.each([
  ['the birth time is unknown', { timeCertainty: 'unknown', birthTime: null }],
  ['the Moon changes nakshatra in the window', { timeToleranceMin: 180 }],
])('there is no track when %s', async (_, overrides) => {
  expect(await buildTracks('2007-02-01', overrides)).toEqual([]);
});
