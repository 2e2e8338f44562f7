import fc from 'fast-check';

import {
  castChart,
  castChartWindow,
  getDivisionalSign,
  DIVISIONS,
  findAscendantInterval,
  isVargottama,
  listDivisionEdges,
  resolveDivision,
} from '@/lib/domain/astrology';
import reference from '@/test/fixtures/reference/classical.json';

const BIRTH_TIMESTAMP = Date.parse('1990-06-15T01:00Z');

function castDelhiWindow(toleranceMinutes, overrides = {}) {
  return castChartWindow({
    from: new Date(BIRTH_TIMESTAMP - toleranceMinutes * 60_000),
    instant: new Date(BIRTH_TIMESTAMP),
    to: new Date(BIRTH_TIMESTAMP + toleranceMinutes * 60_000),
    latitude: 28.61,
    longitude: 77.21,
    hasBirthTime: true,
    ...overrides,
  });
}

test.each(reference.divisions)(
  'longitude $longitude has the reference signs',
  ({ longitude, signs }) => {
    const entries = Object.keys(signs).map((division) => [
      division,
      getDivisionalSign(longitude, Number(division)),
    ]);

    expect(Object.fromEntries(entries)).toEqual(signs);
  },
);

test.each([
  ['Aries', [0, 5, 10, 18, 25], [0, 10, 8, 2, 6]],
  ['Taurus', [30, 35, 42, 50, 55], [1, 5, 11, 9, 7]],
])('the Trimshamsha parts of %s start on their edges', (_name, starts, expectedSigns) => {
  expect(starts.map((longitude) => getDivisionalSign(longitude, 30))).toEqual(expectedSigns);
});

test('the Hora does not change at a sign boundary', () => {
  expect(listDivisionEdges(2)).toEqual([15, 45, 75, 105, 135, 165, 195, 225, 255, 285, 315, 345]);
});

test('an unsupported division is refused', () => {
  expect(() => getDivisionalSign(10, 5)).toThrow(/division must be one of 1, 2, 3, 4, 7/);
});

test.each([
  ['movable', 0, 1],
  ['fixed', 1, 5],
  ['dual', 2, 9],
])('a %s sign has one vargottama navamsa', (_modality, sign, expectedPart) => {
  const parts = [1, 2, 3, 4, 5, 6, 7, 8, 9];

  expect(parts.filter((part) => isVargottama(30 * (sign + (part - 0.5) / 9)))).toEqual([
    expectedPart,
  ]);
});

test('the ascendant keeps its divisional sign inside its interval and loses it at both ends', () => {
  const latitudes = fc.integer({ min: -64, max: 64 });
  const longitudes = fc.integer({ min: -180, max: 180 });
  fc.assert(
    fc.property(
      latitudes,
      longitudes,
      fc.constantFrom(...DIVISIONS),
      (latitude, longitude, division) => {
        const chartWindow = castDelhiWindow(0, { latitude, longitude });
        const { from, to } = findAscendantInterval(chartWindow, division);
        const birthSign = getDivisionalSign(chartWindow.chart.ascendant.longitude, division);
        const hasBirthSign = (timestamp) => {
          const { ascendant } = castChart({ instant: new Date(timestamp), latitude, longitude });
          return getDivisionalSign(ascendant.longitude, division) === birthSign;
        };

        const timestamps = [from, to].flatMap((end) => [end.getTime() - 100, end.getTime() + 100]);

        expect(timestamps.map(hasBirthSign)).toEqual([false, true, true, false]);
      },
    ),
    { seed: 9, numRuns: 150 },
  );
});

test('at the pole the ascendant stays at one equinox for half a sidereal day', () => {
  const { from, to } = findAscendantInterval(castDelhiWindow(0, { latitude: 90 }), 9);

  expect((to - from) / 60_000).toBeCloseTo(718, 0);
});

// A sign rises in about two hours, so a Navamsa lasts about 13 minutes and a D60 part about 2.
test.each([
  { division: 60, toleranceMinutes: 0, expected: true },
  { division: 60, toleranceMinutes: 5, expected: false },
  { division: 9, toleranceMinutes: 15, expected: true },
  { division: 9, toleranceMinutes: 60, expected: false },
  { division: 1, toleranceMinutes: 180, expected: true },
])(
  'D$division at ±$toleranceMinutes minutes has an ascendant: $expected',
  ({ division, toleranceMinutes, expected }) => {
    expect(resolveDivision(castDelhiWindow(toleranceMinutes), division).hasAscendant).toBe(
      expected,
    );
  },
);

test('a division has no houses without a birth time', () => {
  const { placements } = resolveDivision(castDelhiWindow(720, { hasBirthTime: false }), 1);

  expect(placements.map(({ house }) => house)).toEqual(Array(9).fill(null));
});
