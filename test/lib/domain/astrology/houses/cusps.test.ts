import { BODIES, castChart, normalizeDegrees } from '@/lib/domain/astrology';
import {
  computePlacidusCusps,
  findKpArc,
  getSripatiMiddle,
  getSripatiStart,
  HOUSE_NUMBERS,
  KP_LEVELS,
  resolveKp,
  resolveSripati,
} from '@/lib/domain/astrology/houses';
import reference from '@/test/fixtures/reference/cusps.json';
import examples from '@/test/fixtures/reference/worked-examples.json';
import {
  castWindow,
  getValueAt,
  listBirthsInWindow,
  toChartInput,
} from '@/test/support/window-sampling';
import { getArcsecondError } from '@/test/support/tolerances';

const KP_OPTIONS = { ayanamsa: 'krishnamurti', node: 'mean' };
const WINDOW_BIRTHS = [
  ...reference.cases.slice(0, 6),
  { utc: '1985-12-21T11:00Z', lat: 66.4, lon: 16 },
];

function listKpLords(longitude) {
  return KP_LEVELS.map((level) => findKpArc(level, longitude).lord);
}

function findHouse(longitude, starts) {
  return HOUSE_NUMBERS.find(
    (house) =>
      normalizeDegrees(longitude - starts[house - 1]) <
      normalizeDegrees(starts[house % 12] - starts[house - 1]),
  );
}

describe('Placidus cusps', () => {
  test('are within 2″ of Swiss Ephemeris', () => {
    const errors = reference.cases.flatMap((birth) => {
      const cusps = computePlacidusCusps(toChartInput(birth));
      return birth.placidus.map((expected, index) => getArcsecondError(cusps[index], expected));
    });

    expect(Math.max(...errors)).toBeLessThan(2);
  });

  test('are refused inside a polar circle', () => {
    const input = toChartInput({ utc: '1990-06-15T01:00Z', lat: 69.65, lon: 18.96 });

    expect(() => computePlacidusCusps(input)).toThrow('must be from -66.5 to 66.5, received 69.65');
  });
});

describe('KP', () => {
  test('the lords agree with Krishnamurti’s table at both ends of each sub', () => {
    for (const [, from, to, ...lords] of examples.kpTable[0].expected) {
      expect([listKpLords(from + 1e-5), listKpLords(to - 1e-5)]).toEqual([lords, lords]);
    }
  });

  test.each(examples.kp)('the cusps’ lords agree with $source', ({ cusps, expected }) => {
    expect(cusps.map(listKpLords)).toEqual(expected);
  });

  test.each(WINDOW_BIRTHS)('lords and houses hold for ±180 minutes around $utc', (birth) => {
    const chartWindow = castWindow(birth, 180);

    const { cusps, bodies } = resolveKp(chartWindow);

    for (const input of listBirthsInWindow(chartWindow, 97)) {
      const starts = computePlacidusCusps(input, KP_OPTIONS);
      const longitudes = castChart(input, KP_OPTIONS).bodies.map(({ longitude }) => longitude);
      const lords = [...cusps, ...bodies].map((point) =>
        KP_LEVELS.map((level) => getValueAt(point[level], input.instant).lord),
      );
      expect(lords).toEqual([...starts, ...longitudes].map(listKpLords));
      expect(bodies.map(({ house }) => getValueAt(house, input.instant))).toEqual(
        longitudes.map((longitude) => findHouse(longitude, starts)),
      );
    }
  });
});

describe('Sripati houses', () => {
  test.each(examples.sripati)('middles and starts agree with $source', (example) => {
    const { middles, starts } = example.expected;

    const errors = HOUSE_NUMBERS.flatMap((house, index) => [
      getArcsecondError(getSripatiMiddle(house, example), middles[index]),
      starts[index] === null
        ? 0
        : getArcsecondError(getSripatiStart(house, example), starts[index]),
    ]);

    expect(Math.max(...errors)).toBeLessThan(example.toleranceDegrees * 3600);
  });

  test('the planets of Raman’s example fall in the book’s houses', () => {
    const chartWindow = castWindow(examples.shadbala[0].birth, 0, {
      ayanamsa: 'raman',
      node: 'mean',
    });

    expect(resolveSripati(chartWindow).bodyHouses.map(({ value }) => value)).toEqual(
      BODIES.map((body) => examples.sripati[0].expected.houses[body]),
    );
  });

  test.each(WINDOW_BIRTHS)('houses hold for ±180 minutes around $utc', (birth) => {
    const chartWindow = castWindow(birth, 180);

    const { bodyHouses } = resolveSripati(chartWindow);

    for (const input of listBirthsInWindow(chartWindow, 97)) {
      const { 0: ascendant, 9: midheaven } = computePlacidusCusps(input);
      const starts = HOUSE_NUMBERS.map((house) => getSripatiStart(house, { ascendant, midheaven }));
      expect(bodyHouses.map((house) => getValueAt(house, input.instant))).toEqual(
        castChart(input).bodies.map(({ longitude }) => findHouse(longitude, starts)),
      );
    }
  });
});
