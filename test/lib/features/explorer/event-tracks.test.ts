import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { buildEventTracks } from '@/lib/features/explorer/event-tracks';
import { widenExactWindow } from '@/lib/features/explorer/explored-chart';
import { locale } from '@/test/support/locale';
import { buildLifeEvent, buildProfile } from '@/test/support/records';
import { getSecondsError } from '@/test/support/tolerances';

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

// In windows.json the Moon enters the Sun's nakshatra at 04:54:07, so its six years end at about
// 2029-09-14 12:00 UTC. Each minute later takes 1.35 days off that; each minute earlier adds 4.5.
test.each([
  ['2029-10-14', '04:47'],
  ['2029-09-04', '05:02'],
])('around an exact time, the period of %s changes at %s', async (date, expectedTime) => {
  const profile = buildProfile({ birthDate: '2023-09-15', birthTime: '04:39' });
  const profileChart = widenExactWindow(await computeProfileChart(profile));

  const [track] = buildEventTracks(profileChart, [buildLifeEvent({ date })], locale);

  const { from } = track.values.candidates.find(({ value }) => value === 'Moon / Moon');
  expect(getSecondsError(from, `2023-09-15T${expectedTime}+05:30`)).toBeLessThan(60);
});
