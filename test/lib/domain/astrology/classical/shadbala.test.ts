import { getFriendship, PLANETS } from '@/lib/domain/astrology';
import {
  computeShadbala,
  KALA_PARTS,
  resolveShadbala,
  SHADBALA_PARTS,
  STHANA_PARTS,
} from '@/lib/domain/astrology/classical/shadbala';
import cusps from '@/test/fixtures/reference/cusps.json';
import examples from '@/test/fixtures/reference/worked-examples.json';
import { castWindow, listBirthsInWindow, toChartInput } from '@/test/support/window-sampling';

const STRENGTH_IDS = ['total', ...SHADBALA_PARTS, ...STHANA_PARTS, ...KALA_PARTS];

function findVaraLord(input) {
  return computeShadbala(input).find(({ vara }) => vara > 0).body;
}

test.each(examples.shadbala)('every part agrees with $source', (example) => {
  const { birth, ayanamsa, expected, tolerance } = example;

  const strengths = computeShadbala(toChartInput(birth), { ayanamsa, node: 'mean' });

  const misses = Object.entries(expected).flatMap(([id, values]) =>
    strengths
      .map((strength, index) => ({ id, index, actual: strength[id], expected: values[index] }))
      .filter((cell) => cell.expected !== null)
      .filter((cell) => !(Math.abs(cell.actual - cell.expected) <= tolerance[id])),
  );
  expect(strengths.map(({ body }) => body)).toEqual(PLANETS);
  expect(misses).toEqual([]);
});

test.each(examples.friendship)('compound friendship agrees with $source', ({ signs, expected }) => {
  for (const [planet, scores] of Object.entries(expected)) {
    const actual = PLANETS.map((other, index) =>
      scores[index] === null ? null : getFriendship(planet, other, signs).score,
    );
    expect(actual).toEqual(scores);
  }
});

test('a birth before sunrise belongs to the previous weekday', () => {
  // 04:00 on Friday 1990-06-15 in Delhi.
  const input = toChartInput({ utc: '1990-06-14T22:30Z', lat: 28.61, lon: 77.21 });

  expect(findVaraLord(input)).toBe('jupiter');
});

describe('at noon on Monday 2015-06-15 in Kiritimati, which is at UTC+14', () => {
  const input = toChartInput({ utc: '2015-06-14T22:00Z', lat: 1.87, lon: -157.43 });

  test('the weekday is that of the civil date by default', () => {
    expect(findVaraLord(input)).toBe('moon');
  });

  test('utcOffsetSeconds overrides the weekday', () => {
    expect(findVaraLord({ ...input, utcOffsetSeconds: -10 * 3600 })).toBe('sun');
  });
});

test('the year and month lords continue backwards from the epoch of 1827-05-02', () => {
  const strengths = computeShadbala(toChartInput({ utc: '1827-05-01T07:00Z', lat: 23, lon: 76 }));

  // 360 and 30 days before that Wednesday were a Sunday and a Monday.
  expect([strengths[0].abda, strengths[1].masa]).toEqual([15, 30]);
});

test.each([
  // The second one holds a planetary war.
  ...examples.shadbala.map(({ birth }) => birth),
  ...cusps.cases.slice(0, 9),
  { utc: '1985-06-21T22:00Z', lat: 69.65, lon: 18.96 },
  { utc: '1985-12-21T11:00Z', lat: 78.22, lon: 15.63 },
])('the ranges for ±180 minutes around $utc are those of births a minute apart', (birth) => {
  const chartWindow = castWindow(birth, 180);
  const samples = listBirthsInWindow(chartWindow, 360).map((input) => computeShadbala(input));

  const { getStrengthRange } = resolveShadbala(chartWindow, birth.lon * 240);

  const margins = PLANETS.flatMap((planet, index) =>
    STRENGTH_IDS.flatMap((id) => {
      const values = samples.map((strengths) => strengths[index][id]);
      const { min, max } = getStrengthRange(planet, id);
      return [Math.min(...values) - min, max - Math.max(...values)];
    }),
  ).sort((left, right) => left - right);
  expect(margins[0]).toBeGreaterThan(-0.05);
  // A state that lasts under a minute escapes the sampling, so a few margins can be wide.
  expect(margins[Math.floor(0.95 * margins.length)]).toBeLessThan(0.3);
});
