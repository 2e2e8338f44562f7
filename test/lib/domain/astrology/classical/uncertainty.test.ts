import fc from 'fast-check';

import {
  BODIES,
  castChartWindow,
  DIVISIONS,
  resolveCondition,
  resolveDivision,
} from '@/lib/domain/astrology';
import { resolveAshtakavarga } from '@/lib/domain/astrology/classical/ashtakavarga';
import { MANGAL_ORIGINS, resolveMangal } from '@/lib/domain/astrology/classical/mangal';
import { resolveMatch } from '@/lib/domain/astrology/classical/resolve-match';
import { resolveYogas } from '@/lib/domain/astrology/classical/yogas';
import { resolveCharaLengths } from '@/lib/domain/astrology/dasha/chara';
import { buildNatalDiagram } from '@/lib/domain/diagram';
import { buildDivisionDiagram } from '@/lib/features/analysis/divisions/divisional-chart';

const birthArbitrary = fc.noBias(
  fc.record({
    timestamp: fc.integer({ min: Date.parse('1800-01-02'), max: Date.parse('2026-12-31') }),
    toleranceMinutes: fc.oneof(fc.integer({ min: 5, max: 20 }), fc.integer({ min: 5, max: 180 })),
    latitude: fc.integer({ min: -80, max: 80 }),
    longitude: fc.integer({ min: -180, max: 180 }),
    node: fc.constantFrom('mean', 'true'),
    samplePermilles: fc.array(fc.integer({ min: -1000, max: 1000 }), {
      minLength: 4,
      maxLength: 4,
    }),
  }),
);

/** An approximate birth's window, and exact births at both of its ends and at instants inside it. */
function castSampledWindow({
  timestamp,
  toleranceMinutes,
  latitude,
  longitude,
  node = 'mean',
  samplePermilles = [],
}) {
  const castWindow = (center, halfWidth) =>
    castChartWindow(
      {
        from: new Date(center - halfWidth),
        instant: new Date(center),
        to: new Date(center + halfWidth),
        latitude,
        longitude,
        hasBirthTime: true,
      },
      { ayanamsa: 'lahiri', node },
    );
  const tolerance = toleranceMinutes * 60_000;
  return {
    chartWindow: castWindow(timestamp, tolerance),
    exactWindows: [-1000, 1000, ...samplePermilles].map((permille) =>
      castWindow(timestamp + (permille * tolerance) / 1000, 0),
    ),
  };
}

/** Every Uncertain inside `result`, as [path, uncertain]. */
function listUncertainValues(result, path = '') {
  if (typeof result !== 'object' || result === null) return [];
  if ('candidates' in result) return [[path, result]];
  return Object.entries(result).flatMap(([key, child]) =>
    listUncertainValues(child, `${path}/${key}`),
  );
}

/** A certain value must hold at every sampled instant, and an uncertain one must name the right candidate. */
function expectAgreementAcrossWindow(resolveFeature, birth) {
  const { chartWindow, exactWindows } = castSampledWindow(birth);
  const shownValues = listUncertainValues(resolveFeature(chartWindow));
  expect(shownValues).not.toHaveLength(0);
  for (const exactWindow of exactWindows) {
    const exactValues = new Map(listUncertainValues(resolveFeature(exactWindow)));
    const getShownValue = ({ certain, value, candidates }) =>
      certain ? value : candidates.find(({ to }) => exactWindow.instant <= to).value;
    expect(shownValues.map(([path, uncertain]) => [path, getShownValue(uncertain)])).toEqual(
      shownValues.map(([path]) => [path, exactValues.get(path).value]),
    );
  }
}

function indexDivisionPlacements(chartWindow, division) {
  const { placements } = resolveDivision(chartWindow, division);
  return Object.fromEntries(placements.map((placement) => [placement.point, placement]));
}

const OPTIONS = { seed: 108, numRuns: 60 };

test.each([
  ['planet conditions', (chartWindow) => BODIES.map((body) => resolveCondition(chartWindow, body))],
  ['yogas', resolveYogas],
  ['Chara lengths', resolveCharaLengths],
  ['Ashtakavarga points', resolveAshtakavarga],
  [
    'Mangal results',
    (chartWindow) => MANGAL_ORIGINS.map((origin) => resolveMangal(chartWindow, origin)),
  ],
])('%s shown without "?" hold across a random window', (_name, resolveFeature) => {
  fc.assert(
    fc.property(birthArbitrary, (birth) => expectAgreementAcrossWindow(resolveFeature, birth)),
    OPTIONS,
  );
});

test.each(DIVISIONS)('D%d placements shown without "?" hold across a random window', (division) => {
  fc.assert(
    fc.property(birthArbitrary, (birth) =>
      expectAgreementAcrossWindow(
        (chartWindow) => indexDivisionPlacements(chartWindow, division),
        birth,
      ),
    ),
    { seed: division, numRuns: 12 },
  );
});

test.each([
  ['natal', buildNatalDiagram],
  ['Navamsa', (chartWindow) => buildDivisionDiagram(chartWindow, resolveDivision(chartWindow, 9))],
])('%s diagram labels drawn without "?" hold across a random window', (_name, buildDiagram) => {
  const listLabels = ({ ascendant, bodies }) => [ascendant, ...bodies];
  fc.assert(
    fc.property(birthArbitrary, (birth) => {
      const { chartWindow, exactWindows } = castSampledWindow(birth);
      const diagram = buildDiagram(chartWindow);
      fc.pre(diagram !== null);
      const certainLabels = listLabels(diagram).filter((label) => !label.uncertain);
      for (const exactWindow of exactWindows) {
        expect(listLabels(buildDiagram(exactWindow))).toEqual(
          expect.arrayContaining(certainLabels),
        );
      }
    }),
    OPTIONS,
  );
});

test('the possible points of a match include those of random instants of both windows', () => {
  const listPoints = ({ totals, kootas }) => [totals, ...kootas.map(({ points }) => points)];
  fc.assert(
    fc.property(birthArbitrary, birthArbitrary, (...births) => {
      const [bride, groom] = births.map(castSampledWindow);
      const possiblePoints = listPoints(
        resolveMatch({ bride: bride.chartWindow, groom: groom.chartWindow }),
      );
      bride.exactWindows.forEach((brideWindow, sampleIndex) => {
        const exactMatch = resolveMatch({
          bride: brideWindow,
          groom: groom.exactWindows[sampleIndex],
        });
        listPoints(exactMatch).forEach(([points], index) => {
          expect(possiblePoints[index]).toContain(points);
        });
      });
    }),
    OPTIONS,
  );
});

// Random windows rarely meet these edges: Taurus 3°, 12° from the Sun, and 15° of Sagittarius and Capricorn.
test('the Moon’s condition and matching traits hold in each six-hour window of a whole month', () => {
  const resolveMoon = (chartWindow) => [
    resolveCondition(chartWindow, 'moon'),
    resolveMatch({ bride: chartWindow, groom: chartWindow }).moons,
  ];
  for (let windowIndex = 0; windowIndex < 120; windowIndex++) {
    const timestamp = Date.parse('2000-01-01') + windowIndex * 6 * 3_600_000;
    expectAgreementAcrossWindow(resolveMoon, {
      timestamp,
      toleranceMinutes: 180,
      latitude: 28.61,
      longitude: 77.21,
      samplePermilles: [-600, -200, 200, 600],
    });
  }
});

// With the other six planets on one side, the Moon passes Ketu early on 2020-04-13.
test('Kala Sarpa holds at each sampled instant of a window in which the Moon passes a node', () => {
  const birth = {
    timestamp: Date.parse('2020-04-13T05:30Z'),
    toleranceMinutes: 180,
    latitude: 28.61,
    longitude: 77.21,
    samplePermilles: Array.from({ length: 39 }, (_, index) => index * 50 - 950),
  };
  const yogas = resolveYogas(castSampledWindow(birth).chartWindow);
  expect(yogas.find(({ id }) => id === 'kala-sarpa').status).toBe('possible');
  expectAgreementAcrossWindow(resolveYogas, birth);
});
