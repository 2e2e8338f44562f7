import { addMinutes } from 'date-fns/addMinutes';
import * as fc from 'fast-check';

import {
  AYANAMSA_IDS,
  castChart,
  castChartWindow,
  CHART_POINTS,
  combineUncertain,
  createLongitudeBoundary,
  createSeparationBoundary,
  computeDashaPeriods,
  divideCircle,
  getPanchangaLimbs,
  getPlacement,
  getPointPosition,
  getValueRange,
  LIMBS,
  listDashaPeriods,
  listPossibleValues,
  mapUncertain,
  NODE_TYPES,
  normalizeDegrees,
  resolveDashas,
  resolveLimb,
  resolveLongitudeRange,
  resolvePlacement,
  resolveRunningLords,
  resolveSector,
  resolveStepFunction,
  resolveValue,
  sampleWindow,
  VIMSHOTTARI,
} from '@/lib/domain/astrology';
import events from '@/test/fixtures/reference/events.json';
import windows from '@/test/fixtures/reference/windows.json';

function castWindow({
  utc,
  toleranceMin,
  lat = 28.61,
  lon = 77.21,
  hasBirthTime = true,
  options = undefined,
}) {
  const [from, instant, to] = [-toleranceMin, 0, toleranceMin].map((minutes) =>
    addMinutes(utc, minutes),
  );
  return castChartWindow(
    { instant, from, to, latitude: lat, longitude: lon, hasBirthTime },
    options,
  );
}

function generateNumbers(min, max) {
  return fc.noBias(fc.nat(1e9)).map((value) => min + ((max - min) * value) / 1e9);
}

const RANDOM_BIRTHS = fc.record({
  utc: generateNumbers(Date.UTC(1800, 0), Date.UTC(2027, 0)),
  toleranceMin: generateNumbers(5, 180),
  lat: fc.oneof(generateNumbers(-90, 90), generateNumbers(66.4, 67), generateNumbers(-80, -66.5)),
  lon: generateNumbers(-180, 180),
  options: fc.record({
    ayanamsa: fc.constantFrom(...AYANAMSA_IDS),
    node: fc.constantFrom(...NODE_TYPES),
  }),
});

/** Calls `check` with random windows, and with charts cast independently at instants inside them. */
function assertForRandomWindows(check) {
  const fractions = fc.array(generateNumbers(0.001, 0.999), { minLength: 15, maxLength: 15 });
  fc.assert(
    fc.property(RANDOM_BIRTHS, fractions, (birth, windowFractions) => {
      const chartWindow = castWindow(birth);
      const samples = windowFractions.map((fraction) => {
        const instant = new Date(
          chartWindow.from.getTime() + fraction * (chartWindow.to - chartWindow.from),
        );
        return { instant, chart: castChart({ ...chartWindow, instant }, chartWindow.options) };
      });
      check(chartWindow, samples);
    }),
    { seed: 4, numRuns: 80 },
  );
}

function getValueAt({ candidates }, instant) {
  return candidates.find(({ to }) => instant < to).value;
}

function expectCandidatesToHold(uncertain, samples, select) {
  expect(samples.map(({ instant }) => getValueAt(uncertain, instant))).toEqual(
    samples.map(({ chart }) => select(chart)),
  );
}

function resolveSectorIndex(chartWindow, boundary) {
  return mapUncertain(resolveSector(chartWindow, boundary), ({ index }) => index);
}

describe('at random instants of random windows, polar ones included', () => {
  test('each sign, nakshatra, pada, house and direction is the candidate for that instant', () => {
    const selectPlacements = ({ bodies }) =>
      bodies.map(({ sign, nakshatra, pada, house, retrograde }) =>
        [sign, nakshatra, pada, house, retrograde].join(),
      );
    assertForRandomWindows((chartWindow, samples) =>
      expectCandidatesToHold(
        resolveValue(chartWindow, selectPlacements),
        samples,
        selectPlacements,
      ),
    );
  });

  test.each(['ascendant', 'moon', 'rahu'])('the whole degree of %s is its sector', (point) => {
    const boundary = createLongitudeBoundary(point, divideCircle(360));
    assertForRandomWindows((chartWindow, samples) =>
      expectCandidatesToHold(resolveSectorIndex(chartWindow, boundary), samples, (chart) =>
        Math.floor(getPointPosition(chart, point).longitude),
      ),
    );
  });

  test('the Moon’s distance from the Sun is its sector of a separation boundary', () => {
    const boundary = createSeparationBoundary('moon', 'sun', divideCircle(180).slice(0, 90));
    const selectDistanceStep = ({ bodies: [sun, moon] }) =>
      Math.floor(normalizeDegrees(moon.longitude - sun.longitude) / 2);
    assertForRandomWindows((chartWindow, samples) =>
      expectCandidatesToHold(
        resolveSectorIndex(chartWindow, boundary),
        samples,
        selectDistanceStep,
      ),
    );
  });

  test('the combined limbs of the panchanga are the candidate for that instant', () => {
    assertForRandomWindows((chartWindow, samples) => {
      const limbs = LIMBS.map((limb) => resolveLimb(chartWindow, limb));
      expectCandidatesToHold(combineUncertain(limbs, Array.of), samples, (chart) =>
        Object.values(getPanchangaLimbs(chart)),
      );
    });
  });

  test('the Moon’s degree, which jumps from 30 to 0, lies in its sampled range', () => {
    const selectDegree = (chart) => getPlacement(chart, 'moon').degree;
    assertForRandomWindows((chartWindow, samples) => {
      const charts = sampleWindow(chartWindow, (birth) => castChart(birth, chartWindow.options));
      const { min, max } = getValueRange(charts, selectDegree);
      const degrees = samples.map(({ chart }) => selectDegree(chart));
      expect(degrees.filter((degree) => degree < min || degree > max)).toEqual([]);
    });
  });

  test('each longitude lies in its range', () => {
    assertForRandomWindows((chartWindow, samples) => {
      for (const point of CHART_POINTS) {
        const { start, length } = resolveLongitudeRange(chartWindow, point);
        const offsets = samples.map(({ chart }) =>
          normalizeDegrees(getPointPosition(chart, point).longitude - start.longitude),
        );
        expect(Math.max(...offsets)).toBeLessThanOrEqual(length);
      }
    });
  });

  test('each mahadasha ends within its range', () => {
    assertForRandomWindows((chartWindow, samples) => {
      const timeline = resolveDashas(chartWindow, VIMSHOTTARI);
      fc.pre(timeline !== null);
      const ranges = listDashaPeriods(timeline);
      for (const { chart, instant } of samples) {
        const outliers = computeDashaPeriods(
          getPlacement(chart, 'moon').longitude,
          instant,
          1,
        ).filter(
          ({ end }, index) => end < ranges[index].end.earliest || end > ranges[index].end.latest,
        );
        expect(outliers).toEqual([]);
      }
    });
  });

  test('the running lords are the candidate for that instant', () => {
    assertForRandomWindows((chartWindow, samples) => {
      const timeline = resolveDashas(chartWindow, VIMSHOTTARI);
      fc.pre(timeline !== null);
      const ranges = listDashaPeriods(timeline);
      const now = addMinutes(ranges[2].end.nominal, 10_000);
      const isRunning = ({ start, end }) => start <= now && now < end;
      const lords = resolveRunningLords(chartWindow, timeline, now);
      for (const { chart, instant } of samples) {
        const mahadasha = computeDashaPeriods(getPlacement(chart, 'moon').longitude, instant).find(
          isRunning,
        );
        expect(getValueAt(lords, instant)).toEqual([
          mahadasha.lord,
          mahadasha.periods.find(isRunning).lord,
        ]);
      }
    });
  });
});

test.each(windows.cases.filter(({ tag }) => tag === 'polar-ends-agree'))(
  'a polar ascendant whose ends agree is uncertain ($utc)',
  (birth) => {
    const { certain, candidates } = resolvePlacement(castWindow(birth), 'ascendant').sign;
    expect(candidates.at(-1).value).toBe(candidates[0].value);
    expect(certain).toBe(false);
  },
);

test('the ascendant’s whole degree is uncertain over ±5 minutes', () => {
  // Gemini 14°20′ rises at 06:30, and moves about 1°06′ in five minutes.
  const chartWindow = castWindow({ utc: '1990-06-15T06:30+05:30', toleranceMin: 5 });
  const boundary = createLongitudeBoundary('ascendant', divideCircle(360));
  expect(listPossibleValues(resolveSectorIndex(chartWindow, boundary))).toEqual([73, 74, 75]);
});

test('a station inside the window makes the direction uncertain', () => {
  const { utc, body } = events.stations.find(({ turns }) => turns === 'retrograde');
  const { retrograde } = resolvePlacement(castWindow({ utc, toleranceMin: 30 }), body);
  expect(listPossibleValues(retrograde)).toEqual([false, true]);
});

describe('with the Moon leaving Swati in Libra', () => {
  const birth = { utc: '2000-01-01T18:30+05:30', toleranceMin: 60 };
  const chartWindow = castWindow(birth);

  test('each element is flagged on its own', () => {
    expect(resolvePlacement(chartWindow, 'moon')).toMatchObject({
      sign: { value: 6, certain: true },
      nakshatra: { value: 14, certain: false, candidates: [{ value: 14 }, { value: 15 }] },
    });
  });

  test('there are no dashas', () => {
    expect(resolveDashas(chartWindow, VIMSHOTTARI)).toBeNull();
  });

  test('an exact time makes the nakshatra certain', () => {
    expect(
      resolvePlacement(castWindow({ ...birth, toleranceMin: 0 }), 'moon').nakshatra.certain,
    ).toBe(true);
  });

  test('candidates that map to one value merge into a certain one', () => {
    const { nakshatra } = resolvePlacement(chartWindow, 'moon');
    expect(mapUncertain(nakshatra, (index) => index > 10)).toEqual({
      value: true,
      certain: true,
      candidates: [{ value: true, from: chartWindow.from, to: chartWindow.to }],
    });
  });

  test('two searches for one edge combine into a single change', () => {
    const { nakshatra } = resolvePlacement(chartWindow, 'moon');
    const pairs = combineUncertain([nakshatra, resolveLimb(chartWindow, 'nakshatra')], Array.of);
    expect(listPossibleValues(pairs)).toEqual([
      [14, 14],
      [15, 15],
    ]);
  });

  test('a range includes a brief value between two declared discontinuities', () => {
    const [start, end] = [1, 2].map((minutes) => addMinutes(chartWindow.instant, minutes));
    const measure = ({ instant }) => (instant > start && instant < end ? 60 : 0);
    const samples = sampleWindow(chartWindow, measure, [start, end]);
    expect(getValueRange(samples, Number)).toEqual({ value: 0, min: 0, max: 60 });
  });

  test('a step function of the instant changes at its step', () => {
    const cut = addMinutes(chartWindow.instant, 20);
    const { candidates } = resolveStepFunction(chartWindow, [cut], (instant) => instant < cut);
    expect(candidates).toMatchObject([
      { value: true, to: cut },
      { value: false, from: cut },
    ]);
  });
});
