import { castChartWindow } from '@/lib/domain/astrology';
import { listPersonalFactors } from '@/lib/domain/readings';
import { getFactorId } from '@/lib/domain/readings/personal';
import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import dashas from '@/test/fixtures/reference/dashas.json';
import events from '@/test/fixtures/reference/events.json';
import { buildProfile } from '@/test/support/records';
import { assertForSampledBirths } from '@/test/support/sampled-births';
import { getCrossingToleranceSeconds, getSecondsError } from '@/test/support/tolerances';
import { TORONTO_BIRTH } from '@/test/support/toronto-birth';

const NOW = '2027-01-09T12:00Z';
const UNKNOWN_TIME = { timeCertainty: 'unknown', birthTime: null };

async function computeFactors(birth, utc = NOW) {
  const { chartWindow } = await computeProfileChart(buildProfile(birth));
  return listPersonalFactors(chartWindow, new Date(utc));
}

async function computeFactorIds(birth, utc) {
  return (await computeFactors(birth, utc)).map(getFactorId);
}

describe('the Toronto birth', () => {
  test('lists the period, then the cycles, then the houses of the other slow planets', async () => {
    expect(await computeFactorIds(TORONTO_BIRTH)).toEqual([
      'period-rahu-venus',
      'nodal-reversal',
      'saturn-in-house-12',
      'jupiter-in-house-5',
      'rahu-in-house-10',
    ]);
  });

  // In events.json Saturn is in Aries from 3 June to 20 October 2027.
  test.each([
    ['2027-06-02', false],
    ['2027-06-04', true],
    ['2027-10-21', false],
  ])('has a Saturn return on %s: %s', async (date, hasReturn) => {
    const ids = await computeFactorIds(TORONTO_BIRTH, date);

    expect(ids.includes('saturn-return')).toBe(hasReturn);
  });

  test('has its second Saturn return in 2058', async () => {
    expect(await computeFactors(TORONTO_BIRTH, '2058-06-01')).toContainEqual(
      expect.objectContaining({ kind: 'return', body: 'saturn', house: 1, ordinal: 2 }),
    );
  });

  // In eclipses.json a solar eclipse peaks on 6 February 2027, when the Sun is in Capricorn.
  test.each([
    ['2027-01-29', false],
    ['2027-02-01', true],
    ['2027-02-12', true],
  ])('has an eclipse in the 10th house on %s: %s', async (date, hasEclipse) => {
    const ids = await computeFactorIds(TORONTO_BIRTH, date);

    expect(ids.includes('eclipse-in-house-10')).toBe(hasEclipse);
  });
});

test('the dates of Saturn’s transit match Swiss Ephemeris from 2020 to 2040', async () => {
  const ingresses = events.saturnIngresses.filter(({ utc }) => utc > '2020' && utc < '2040');
  for (const [index, exit] of ingresses.slice(1).entries()) {
    const entry = ingresses[index];
    const middle = (Date.parse(entry.utc) + Date.parse(exit.utc)) / 2;

    const factors = await computeFactors(TORONTO_BIRTH, middle);

    const { from, to } = factors.find(({ kind, body }) => kind === 'transit' && body === 'saturn');
    for (const [instant, { utc, speed }] of [
      [from, entry],
      [to, exit],
    ]) {
      expect(getSecondsError(instant, utc)).toBeLessThan(
        getCrossingToleranceSeconds('saturn', speed),
      );
    }
  }
});

test.each(dashas.cases.slice(0, 5))(
  'a birth at $utc starts in the reference antardasha',
  (birth) => {
    const instant = new Date(birth.utc);
    const position = { latitude: 0, longitude: 0 };
    const chartWindow = castChartWindow({
      ...position,
      instant,
      from: instant,
      to: instant,
      hasBirthTime: true,
    });

    const [factor] = listPersonalFactors(chartWindow, instant);

    expect(factor).toMatchObject({ kind: 'period', body: birth.antardashas[0].lord });
  },
);

test('a Moon in Aquarius is in the third phase of Sade Sati while Saturn is in Pisces', async () => {
  expect(await computeFactorIds({})).toContain('sade-sati-third');
});

describe('a newborn', () => {
  const birth = { birthDate: '2027-01-09', birthTime: '23:00' };

  test('has a period at noon on the day of birth', async () => {
    expect((await computeFactors(birth))[0]).toMatchObject({ kind: 'period', isCertain: true });
  });

  // By November Saturn and Jupiter have both left their birth signs and re-entered them.
  test.each(['2027-01-10', '2027-11-01'])('has no return on %s', async (date) => {
    const factors = await computeFactors(birth, date);

    expect(factors.map(({ kind }) => kind)).not.toContain('return');
  });
});

test('a birth in 1800 has the three transits and no period', async () => {
  const kinds = (await computeFactors({ birthDate: '1800-01-02' })).map(({ kind }) => kind);

  expect(kinds.filter((kind) => kind === 'period' || kind === 'transit')).toEqual(
    Array(3).fill('transit'),
  );
});

describe('an unknown birth time', () => {
  test('has no period', async () => {
    const factors = await computeFactors({ ...TORONTO_BIRTH, ...UNKNOWN_TIME });

    expect(factors.map(({ kind }) => kind)).not.toContain('period');
  });

  test('counts houses from the Moon', async () => {
    expect(await computeFactors({ ...TORONTO_BIRTH, ...UNKNOWN_TIME })).toContainEqual(
      expect.objectContaining({ body: 'saturn', house: 7, origin: 'moon', isCertain: true }),
    );
  });

  test('makes the houses uncertain when the Moon changed sign that day', async () => {
    const factors = await computeFactors({ ...UNKNOWN_TIME, birthDate: '1990-06-16' });

    const transits = factors.filter(({ kind }) => kind === 'transit');
    expect(transits.map(({ isCertain }) => isCertain)).toEqual([false, false, false]);
  });
});

test('houses are counted from the Moon when the ascendant changes sign in the window', async () => {
  const birth = { ...TORONTO_BIRTH, timeCertainty: 'approximate', timeToleranceMin: 90 };

  const factors = await computeFactors(birth);

  expect(new Set(factors.map(({ origin }) => origin))).toEqual(new Set(['moon']));
});

test('a certain period or cycle holds for every instant of an approximate birth', () =>
  assertForSampledBirths((approximateChart, exactCharts) => {
    const certainIds = listPersonalFactors(approximateChart.chartWindow, new Date(NOW))
      .filter(({ kind, isCertain }) => isCertain && kind !== 'transit')
      .map(getFactorId);
    for (const { chartWindow } of exactCharts) {
      const exactIds = listPersonalFactors(chartWindow, new Date(NOW)).map(getFactorId);
      expect(exactIds).toEqual(expect.arrayContaining(certainIds));
    }
  }, 20));

test('an invalid instant is a RangeError', async () => {
  await expect(computeFactors({}, NaN)).rejects.toThrow(RangeError);
});
