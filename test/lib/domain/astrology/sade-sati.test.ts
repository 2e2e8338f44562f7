import {
  DEFAULT_CALCULATION_OPTIONS,
  getPlacement,
  listPossibleValues,
  resolvePlacement,
} from '@/lib/domain/astrology';
import {
  getLifetime,
  getSaturnSearchRange,
  listSadeSatiCycles,
} from '@/lib/domain/astrology/sade-sati';
import { searchSlowIngresses } from '@/lib/features/transits/incremental-search';
import { describeCycleAges, describeSadeSatiStatus } from '@/lib/features/transits/sade-sati-text';
import reference from '@/test/fixtures/reference/events.json';
import { locale } from '@/test/support/locale';
import { assertForSampledBirths } from '@/test/support/sampled-births';
import { getCrossingToleranceSeconds, getSecondsError } from '@/test/support/tolerances';

const AQUARIUS = 10;
const SIGNS = Array.from({ length: 12 }, (_, sign) => sign);

async function computeCycles(birthDate, moonSign) {
  const lifetime = getLifetime(birthDate);
  const range = getSaturnSearchRange(lifetime);
  const ingresses = await searchSlowIngresses('saturn', range, DEFAULT_CALCULATION_OPTIONS);
  return listSadeSatiCycles(ingresses, moonSign, lifetime);
}

function expectAtIngress(instant, { utc, speed }) {
  expect(getSecondsError(instant, utc)).toBeLessThan(getCrossingToleranceSeconds('saturn', speed));
}

test.each(SIGNS)(
  'with the Moon in sign %d, stays match Swiss Ephemeris from 1950 to 2059',
  async (moonSign) => {
    const { saturnIngresses } = reference;
    const signs = [(moonSign + 11) % 12, moonSign, (moonSign + 1) % 12];
    const expectedStays = saturnIngresses
      .slice(0, -1)
      .map((entry, index) => ({ entry, exit: saturnIngresses[index + 1] }))
      .filter(({ entry }) => signs.includes(entry.to));

    const range = { from: new Date('1950-01-01'), to: new Date('2060-01-01') };
    const ingresses = await searchSlowIngresses('saturn', range, DEFAULT_CALCULATION_OPTIONS);
    const stays = listSadeSatiCycles(ingresses, moonSign, range).flatMap((cycle) => cycle.stays);

    expect(stays.map(({ phase }) => phase)).toEqual(
      expectedStays.map(({ entry }) => ['first', 'second', 'third'][signs.indexOf(entry.to)]),
    );
    stays.forEach(({ from, to }, index) => {
      expectAtIngress(from, expectedStays[index].entry);
      expectAtIngress(to, expectedStays[index].exit);
    });
  },
);

test.each(SIGNS)(
  'with the Moon in sign %d, every cycle is whole and lasts 6 to 9 years',
  async (moonSign) => {
    const cycles = await computeCycles('1800-01-01', moonSign);
    expect([3, 4]).toContain(cycles.length);
    for (const { from, to, stays } of cycles) {
      expect([stays[0].phase, stays.at(-1).phase]).toEqual(['first', 'third']);
      expect(Math.abs((to - from) / (365.25 * 86_400_000) - 7.5)).toBeLessThan(1.5);
    }
  },
);

describe('a birth on 1990-06-15 with the Moon in Aquarius', () => {
  const lifetime = getLifetime('1990-06-15');
  let cycles;
  beforeAll(async () => {
    cycles = await computeCycles('1990-06-15', AQUARIUS);
  });

  test('retrograde returns are re-entries of the same cycle', () => {
    const stays = cycles[1].stays.map(({ from, phase, isReentry }) => [
      from.toISOString().slice(0, 7),
      phase,
      isReentry,
    ]);
    expect(stays).toEqual([
      ['2020-01', 'first', false],
      ['2022-04', 'second', false],
      ['2022-07', 'first', true],
      ['2023-01', 'second', true],
      ['2025-03', 'third', false],
      ['2027-10', 'third', true],
    ]);
  });

  test('cycles are described by age', () => {
    expect(cycles.slice(0, 3).map((cycle) => describeCycleAges(cycle, lifetime, locale))).toEqual([
      'Already under way at birth',
      'Age 29 to 37',
      'Age 58 to 66',
    ]);
  });

  test.each([
    ['1985-01-01', 'This date is outside the timeline', /hundred years/],
    ['2010-01-01', 'Not in Sade Sati on this date', /begins on \d+ January 2020/],
    ['2024-01-01', 'In the second phase on this date', /ends on \d+ February 2028/],
    ['2027-08-01', 'In a pause on this date', /returns on \d+ October 2027/],
  ])('the status on %s is "%s"', (date, title, detailPattern) => {
    expect(describeSadeSatiStatus(cycles, lifetime, new Date(date), locale)).toEqual({
      title,
      detail: expect.stringMatching(detailPattern),
    });
  });
});

test('a timeline is shown for the Moon sign of every instant of an approximate birth', () =>
  assertForSampledBirths((approximateChart, exactCharts) => {
    const shownSigns = listPossibleValues(
      resolvePlacement(approximateChart.chartWindow, 'moon').sign,
    );
    const exactSigns = exactCharts.map(
      ({ chartWindow }) => getPlacement(chartWindow.chart, 'moon').sign,
    );
    expect(new Set(shownSigns)).toEqual(new Set(exactSigns));
  }, 60));
