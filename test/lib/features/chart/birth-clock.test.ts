import { resolvePointSign } from '@/lib/domain/astrology';
import { describeTimeSpan, formatSpanBounds } from '@/lib/features/chart/birth-clock';
import { computeProfileChart } from '@/lib/features/chart/compute-profile-chart';
import { locale } from '@/test/support/locale';
import { buildProfile } from '@/test/support/records';

const [TAURUS, GEMINI] = [1, 2];
const CHENNAI_BIRTH = {
  birthDate: '2015-02-10',
  birthTime: '14:00',
  latitude: 13.08,
  longitude: 80.27,
};

function computeChart(overrides) {
  return computeProfileChart(buildProfile({ ...CHENNAI_BIRTH, ...overrides }));
}

function createSpan(from, to) {
  return { from: new Date(`2015-02-10T${from}+05:30`), to: new Date(`2015-02-10T${to}+05:30`) };
}

describe('when Gemini rises in Chennai between 13:59 and 14:00', () => {
  test.each([
    ['13:59', TAURUS],
    ['14:00', GEMINI],
  ])('a birth at %s has sign %d rising', async (birthTime, expected) => {
    expect((await computeChart({ birthTime })).chartWindow.chart.ascendant.sign).toBe(expected);
  });

  test('each candidate names a minute at which it holds', async () => {
    const profileChart = await computeChart({ timeCertainty: 'approximate', timeToleranceMin: 60 });
    const { candidates } = resolvePointSign(profileChart.chartWindow, 'ascendant');
    expect(
      candidates.map((span) => [span.value, describeTimeSpan(profileChart, span, locale)]),
    ).toEqual([
      [TAURUS, 'until 13:59'],
      [GEMINI, 'from 14:00'],
    ]);
  });
});

describe('the bounds of a span', () => {
  test.each([
    ['are its first and last whole minutes', {}, ['13:59:20', '14:10:40'], ['14:00', '14:10']],
    [
      'have seconds when it holds no whole minute',
      {},
      ['13:59:20.4', '13:59:50.6'],
      ['13:59:21', '13:59:50'],
    ],
    [
      'follow a clock whose offset has seconds',
      { offsetOverrideSec: 19_830 },
      ['13:59:40', '14:10:40'],
      ['14:01', '14:11'],
    ],
  ])('%s', async (_name, overrides, times, [from, to]) => {
    const profileChart = await computeChart(overrides);
    expect(formatSpanBounds(profileChart, createSpan(...times), locale)).toEqual({ from, to });
  });

  test('have seconds when the birth time has them', async () => {
    const profileChart = await computeChart();
    profileChart.chartWindow.instant = new Date('2015-02-10T14:00:45+05:30');
    const span = createSpan('14:00:20', '14:10:40');
    expect(formatSpanBounds(profileChart, span, locale)).toEqual({
      from: '14:00:20',
      to: '14:10:40',
    });
  });

  test('stay on the birth date in the last minute of an unknown time', async () => {
    const profileChart = await computeChart({ timeCertainty: 'unknown', birthTime: null });
    const span = createSpan('23:59:30', '24:00:00');
    expect(describeTimeSpan(profileChart, span, locale)).toBe('from 23:59:30');
  });
});
