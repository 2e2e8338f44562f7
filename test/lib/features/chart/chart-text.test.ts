import { addDays } from 'date-fns/addDays';

import { listDashaPeriods } from '@/lib/domain/astrology';
import { describeNearbyAscendantChange } from '@/lib/features/chart/ascendant-note';
import { describeCandidates } from '@/lib/features/chart/birth-clock';
import { formatBirthLine } from '@/lib/features/chart/birth-line';
import { buildCalculationFacts } from '@/lib/features/chart/calculation-facts';
import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import {
  describeDashaBalance,
  describeDashaLength,
  formatDashaDate,
} from '@/lib/features/chart/dasha-text';
import { buildDetailsRow, buildDetailsRows } from '@/lib/features/chart/details-rows';
import { buildRunningPeriods } from '@/lib/features/chart/running-periods';
import { formatDegree } from '@/lib/platform/i18n/format-degree';
import { locale } from '@/test/support/locale';
import { buildProfile } from '@/test/support/records';

const UNKNOWN_TIME = { timeCertainty: 'unknown', birthTime: null };
const APPROXIMATE_TIME = { timeCertainty: 'approximate', timeToleranceMin: 60 };

function computeChart(overrides = {}, options = undefined) {
  return computeProfileChart(buildProfile(overrides), options);
}

test.each([
  [29.9999, '29°59′59″'],
  [29.999999999999996, '29°59′59″'],
  [14.35, '14°21′00″'],
  [0, '0°00′00″'],
])('formatDegree truncates %d to %s', (degree, expected) => {
  expect(formatDegree(degree, 'second')).toBe(expected);
});

test.each([
  [{}, '15 Jun 1990, 06:30 · Delhi'],
  [APPROXIMATE_TIME, '15 Jun 1990, 06:30 ±60 min · Delhi'],
  [{ ...UNKNOWN_TIME, placeLabel: '' }, '15 Jun 1990, time unknown · 28°37′N 77°13′E'],
])('the birth line of %j', (overrides, expected) => {
  expect(formatBirthLine(buildProfile(overrides), locale)).toBe(expected);
});

describe('details rows for 1990-06-15 in Delhi', () => {
  test('06:30 gives the known ascendant, Sun and Moon', async () => {
    const [ascendant, sun, moon] = buildDetailsRows(await computeChart(), locale);
    expect(`${ascendant.sign.value} ${ascendant.degree}`).toMatch('Gemini 14°20′');
    expect(`${sun.sign.value} ${sun.degree}`).toMatch('Taurus 29°57′');
    expect(`${moon.sign.value} ${moon.degree}`).toMatch('Aquarius 15°32′');
    expect(`${moon.nakshatra.value} ${moon.pada.value}`).toBe('Shatabhisha 3');
  });

  test('an unknown time leaves out the ascendant and houses', async () => {
    const rows = buildDetailsRows(await computeChart(UNKNOWN_TIME), locale);
    expect(rows.map(({ house }) => house)).toEqual(Array(9).fill(null));
  });

  test('an unknown time flags the Sun’s sign', async () => {
    const profileChart = await computeChart(UNKNOWN_TIME);
    const { sign } = buildDetailsRow(profileChart, 'sun', locale);
    expect(describeCandidates(profileChart, sign, locale)).toBe('Taurus until 07:23, then Gemini');
  });

  test('a degree range within one sign does not name it', async () => {
    const { degree } = buildDetailsRow(await computeChart(APPROXIMATE_TIME), 'moon', locale);
    expect(degree).toMatch(/^14°5\d′–16°0\d′$/);
  });

  test('a degree range across two signs names them', async () => {
    // At 2.39′ an hour, the Sun is 17.6′ short of Gemini at midnight and 39.7′ into it a day later.
    const { degree } = buildDetailsRow(await computeChart(UNKNOWN_TIME), 'sun', locale);
    expect(degree).toBe('29°42′ Taurus – 0°39′ Gemini');
  });
});

describe('dasha text', () => {
  // The first case of dashas.json: Sun, with a balance of 0.400542 years.
  const birth = { birthDate: '1954-03-20', birthTime: '02:08' };

  async function listRunningPeriods(overrides, now) {
    const profileChart = await computeChart({ ...birth, ...overrides });
    return buildRunningPeriods(profileChart.dashas, profileChart, locale, now);
  }

  test('the first dasha of 1990-06-15 06:30 in Delhi is Rahu’s', async () => {
    expect(listDashaPeriods((await computeChart()).dashas)[0].lord).toBe('rahu');
  });

  test('the balance is in years, months and days', async () => {
    expect(describeDashaBalance((await computeChart(birth)).dashas, locale)).toBe(
      'Sun, 4 months 24 days',
    );
  });

  test('an approximate time gives the balance as a range of whole months', async () => {
    // 146 days, give or take 84.
    const profileChart = await computeChart({ ...birth, ...APPROXIMATE_TIME });
    expect(describeDashaBalance(profileChart.dashas, locale)).toBe(
      'Sun, about 2 months to 7 months',
    );
  });

  test.each([[{}], [APPROXIMATE_TIME]])(
    'whole mahadashas have their lords’ years for %j',
    async (time) => {
      const profileChart = await computeChart({ ...birth, ...time });
      const lengths = listDashaPeriods(profileChart.dashas)
        .slice(1, 9)
        .map((period) => describeDashaLength(profileChart.dashas, period, locale));
      expect(lengths).toEqual([10, 7, 18, 16, 19, 17, 7, 20].map((years) => `${years} years`));
    },
  );

  test('an antardasha’s length is in years, months and days', async () => {
    const profileChart = await computeChart(birth);
    // Rahu in Rahu lasts 18 × 18 / 120 = 2.7 years.
    const [antardasha] = listDashaPeriods(
      profileChart.dashas,
      listDashaPeriods(profileChart.dashas)[3],
    );
    expect(describeDashaLength(profileChart.dashas, antardasha, locale)).toBe(
      '2 years 8 months 12 days',
    );
  });

  test('the first period has no length for an approximate time', async () => {
    const profileChart = await computeChart({ ...birth, ...APPROXIMATE_TIME });
    expect(
      describeDashaLength(profileChart.dashas, listDashaPeriods(profileChart.dashas)[0], locale),
    ).toBeNull();
  });

  test('an exact time gives dates at the birthplace', async () => {
    const profileChart = await computeChart(birth);
    const [{ start, end }] = listDashaPeriods(profileChart.dashas);
    expect(formatDashaDate(profileChart, start, locale)).toBe('20 Mar 1954');
    expect(formatDashaDate(profileChart, end, locale)).toBe('13 Aug 1954');
  });

  test('an approximate time gives date ranges', async () => {
    // An hour is about 1/26 of the Moon's stay in a nakshatra: 84 days of the Sun's six years.
    const profileChart = await computeChart({ ...birth, ...APPROXIMATE_TIME });
    const [{ end }] = listDashaPeriods(profileChart.dashas);
    expect(formatDashaDate(profileChart, end, locale)).toBe('May 1954 – Nov 1954');
  });

  test('the running mahadasha reports its progress', async () => {
    const [mahadasha] = await listRunningPeriods({}, new Date('1959-09-01'));
    expect(mahadasha).toMatchObject({
      lordName: { value: 'Moon', certain: true },
      progress: '50% elapsed',
    });
  });

  test.each([
    [{}, ['mahadasha', 'antardasha', 'pratyantardasha']],
    [APPROXIMATE_TIME, ['mahadasha', 'antardasha']],
  ])('the running levels for %j are %j', async (overrides, expected) => {
    const periods = await listRunningPeriods(overrides, new Date('2000-01-01'));
    expect(periods.map(({ level }) => level)).toEqual(expected);
  });

  test('the running lord is uncertain while today is inside a date range', async () => {
    const [{ lordName }] = await listRunningPeriods(APPROXIMATE_TIME, new Date('1964-08-01'));
    expect(lordName.candidates.map(({ value }) => value)).toEqual(['Moon', 'Mars']);
  });

  test('nothing runs after the 120-year cycle', async () => {
    expect(await listRunningPeriods({}, addDays(birth.birthDate, 120 * 366))).toEqual([]);
  });
});

describe('the note about a nearby ascendant change', () => {
  // In windows.json, Sagittarius rises in Delhi at 02:35:11 on 1991-02-24.
  async function describeAt(birthTime, overrides = {}) {
    return describeNearbyAscendantChange(
      await computeChart({ birthDate: '1991-02-24', birthTime, ...overrides }),
      locale,
    );
  }

  test.each(['02:34', '02:37'])('appears for %s', async (birthTime) => {
    expect(await describeAt(birthTime)).toMatch('from Scorpio to Sagittarius at 02:36');
  });

  test.each(['02:33', '02:38'])('is absent for %s', async (birthTime) => {
    expect(await describeAt(birthTime)).toBeNull();
  });

  test.each(['02:29', '02:42'])('appears for %s at an approximate position', async (birthTime) => {
    expect(await describeAt(birthTime, { isPositionApproximate: true })).toMatch(
      /within 7 minutes.*position is approximate/,
    );
  });

  test.each(['02:28', '02:43'])(
    'is absent for %s at an approximate position',
    async (birthTime) => {
      expect(await describeAt(birthTime, { isPositionApproximate: true })).toBeNull();
    },
  );
});

test('the calculation facts state the inputs and conventions in use', async () => {
  const profileChart = await computeChart(
    { birthDate: '1943-06-15' },
    { ayanamsa: 'raman', node: 'true' },
  );
  const values = Object.fromEntries(
    buildCalculationFacts(profileChart, locale).map(({ id, value }) => [id, value]),
  );
  expect(values).toMatchObject({
    offset: 'UTC+06:30 (war time)',
    universalTime: '15 Jun 1943, 00:00:00 UTC',
    coordinates: '28°37′N 77°13′E',
    ayanamsa: expect.stringMatching(/^Raman, 21°37′/),
    node: 'True node',
    dashaYear: '365.25 days',
  });
});
