import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { buildExplorerContent } from '@/lib/features/explorer/explorer-elements';
import { applyMinuteStep, buildMinuteScale } from '@/lib/features/explorer/minute-scale';
import { createLocale } from '@/lib/platform/i18n/locale';
import { buildProfile } from '@/test/support/records';
import { assertForSampledBirths } from '@/test/support/sampled-births';

const NAMES = createLocale('en', 'english');
const UNKNOWN_TIME = { timeCertainty: 'unknown', birthTime: null };

async function buildExplorer(overrides) {
  const profileChart = await computeProfileChart(buildProfile(overrides));
  return { chartWindow: profileChart.chartWindow, ...buildExplorerContent(profileChart, NAMES) };
}

// In windows.json the ascendant enters Leo at 04:02:34, and the Moon Uttara Phalguni at 04:54:07.
describe('Delhi on 2023-09-15 at 04:39 ±60 minutes', () => {
  let explorer;
  beforeAll(async () => {
    explorer = await buildExplorer({
      birthDate: '2023-09-15',
      birthTime: '04:39',
      timeCertainty: 'approximate',
      timeToleranceMin: 60,
    });
  });

  test('has a track for each element that changes, the four main ones first', () => {
    expect(explorer.tracks.map(({ subject }) => subject)).toEqual([
      'Ascendant’s sign',
      'Moon’s nakshatra',
      'D9 ascendant',
      'D10 ascendant',
      'Ascendant’s nakshatra',
      'Ascendant’s pada',
      'Moon’s pada',
    ]);
  });

  test('gives the clock time of each change', () => {
    expect(explorer.changingFindings.map(({ description }) => description)).toEqual(
      expect.arrayContaining([
        'Cancer until 04:02, then Leo. Every planet’s house moves with it.',
        'Purva Phalguni until 04:54, then Uttara Phalguni',
        'Pada 4 until 04:54, then Pada 1',
      ]),
    );
  });

  // Leo starts D9 at Aries, as a fire sign, and D10 at itself, as an odd sign.
  test.each([
    ['D9 ascendant', 'Aries'],
    ['D10 ascendant', 'Leo'],
  ])('the %s is %s just after Leo rises', (subject, expectedSign) => {
    const { candidates } = explorer.tracks.find((track) => track.subject === subject).values;
    const instant = new Date('2023-09-15T04:03:00+05:30');
    expect(candidates.find(({ to }) => instant < to).value).toBe(expectedSign);
  });

  test('lists only the Moon’s sign as constant for the Moon', () => {
    expect(explorer.constantFindings).toContainEqual({
      point: 'moon',
      label: 'Moon',
      description: 'Leo',
    });
  });

  test('a change is at the first whole minute that shows the new value', () => {
    expect(buildMinuteScale(explorer.chartWindow, explorer.tracks.slice(0, 2))).toEqual({
      lastMinute: 120,
      statedMinute: 60,
      changeMinutes: [24, 76],
    });
  });
});

test.each([
  ['earlier', 0, 0],
  ['later', 120, 120],
  ['nextChange', 24, 76],
  ['nextChange', 76, 76],
  ['previousChange', 76, 75],
  ['previousChange', 75, 23],
  ['previousChange', 23, 23],
])('the step %s from minute %d ends at minute %d', (step, minute, expected) => {
  const scale = { lastMinute: 120, statedMinute: 60, changeMinutes: [24, 76] };
  expect(applyMinuteStep(scale, minute, step)).toBe(expected);
});

test('an unknown time shows no ascendant and no house', async () => {
  const { tracks, constantFindings, changingFindings } = await buildExplorer(UNKNOWN_TIME);
  expect(JSON.stringify([tracks, constantFindings, changingFindings])).not.toMatch(
    /ascendant|house/i,
  );
});

test.each([
  ['2024-03-09', 24],
  ['2024-03-10', 23],
  ['2024-11-03', 25],
])('an unknown time in Los Angeles on %s spans %d hours', async (birthDate, hourCount) => {
  const place = { latitude: 34.05, longitude: -118.24, timeZoneId: 'America/Los_Angeles' };
  const { chartWindow, tracks } = await buildExplorer({ ...UNKNOWN_TIME, ...place, birthDate });
  expect(buildMinuteScale(chartWindow, tracks).lastMinute).toBe(hourCount * 60 - 1);
});

test('whatever is listed as the same throughout holds at every sampled minute', () =>
  assertForSampledBirths((approximateChart, exactCharts) => {
    const listFacts = (profileChart) =>
      buildExplorerContent(profileChart, NAMES).constantFindings.flatMap(({ label, description }) =>
        description.split(' · ').map((fact) => `${label}: ${fact}`),
      );
    const constantFacts = listFacts(approximateChart);
    for (const exactChart of exactCharts) {
      expect(listFacts(exactChart)).toEqual(expect.arrayContaining(constantFacts));
    }
  }, 30));
