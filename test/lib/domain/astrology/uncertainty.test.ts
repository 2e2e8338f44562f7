import { addMinutes } from 'date-fns/addMinutes';
import * as fc from 'fast-check';

import {
  AYANAMSA_IDS,
  castChart,
  castChartWindow,
  CHART_POINTS,
  createLongitudeBoundary,
  createSeparationBoundary,
  computeDashaPeriods,
  divideCircle,
  getPanchangaLimbs,
  getPlacement,
  getPointPosition,
  listPossibleValues,
  mapUncertain,
  NODE_TYPES,
  normalizeDegrees,
  PANCHANGA_BOUNDARIES,
  refineWindow,
  resolveDashas,
  resolveLongitudeRange,
  resolvePlacement,
  resolveRunningLords,
  resolveValue,
  splitWindow,
  subtractDegrees,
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

function expectCandidatesToHold(chartWindow, samples, select) {
  const uncertain = resolveValue(chartWindow, select);
  expect(samples.map(({ instant }) => getValueAt(uncertain, instant))).toEqual(
    samples.map(({ chart }) => select(chart)),
  );
}

describe('at random instants of random windows, polar ones included', () => {
  test('each sign, nakshatra, pada, house and direction is the candidate for that instant', () => {
    assertForRandomWindows((chartWindow, samples) =>
      expectCandidatesToHold(chartWindow, samples, (chart) =>
        chart.bodies
          .map(({ sign, nakshatra, pada, house, retrograde }) => [
            sign,
            nakshatra,
            pada,
            house,
            retrograde,
          ])
          .join(),
      ),
    );
  });

  test('a window refined at longitudes resolves the ascendant’s half-sign', () => {
    const boundary = createLongitudeBoundary('ascendant', divideCircle(24));
    assertForRandomWindows((chartWindow, samples) =>
      expectCandidatesToHold(refineWindow(chartWindow, [boundary]), samples, (chart) =>
        Math.floor(chart.ascendant.longitude / 15),
      ),
    );
  });

  test('a window refined at separations resolves the Moon’s distance from the Sun', () => {
    const boundary = createSeparationBoundary('moon', 'sun', divideCircle(180).slice(0, 90));
    const selectDistanceStep = ({ bodies: [sun, moon] }) =>
      Math.floor(Math.abs(subtractDegrees(moon.longitude, sun.longitude)) / 2);
    assertForRandomWindows((chartWindow, samples) =>
      expectCandidatesToHold(refineWindow(chartWindow, [boundary]), samples, selectDistanceStep),
    );
  });

  test('a window refined for the panchanga resolves its limbs', () => {
    assertForRandomWindows((chartWindow, samples) =>
      expectCandidatesToHold(
        refineWindow(chartWindow, PANCHANGA_BOUNDARIES),
        samples,
        getPanchangaLimbs,
      ),
    );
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
      const ranges = resolveDashas(chartWindow);
      fc.pre(ranges !== null);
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
      const ranges = resolveDashas(chartWindow);
      fc.pre(ranges !== null);
      const now = addMinutes(ranges[2].end.nominal, 10_000);
      const isRunning = ({ start, end }) => start <= now && now < end;
      const lords = resolveRunningLords(chartWindow, ranges, now);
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
    expect(resolveDashas(chartWindow)).toBeNull();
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

  test('splitWindow lets a selector depend on the instant', () => {
    const cut = addMinutes(chartWindow.instant, 20);
    const { candidates } = resolveValue(
      splitWindow(chartWindow, [cut]),
      (_chart, instant) => instant < cut,
    );
    expect(candidates).toMatchObject([
      { value: true, to: cut },
      { value: false, from: cut },
    ]);
  });
});
