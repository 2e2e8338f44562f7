import {
  AYANAMSA_IDS,
  castChart,
  computeBodyPositions,
  getPlacement,
  PLANETS,
} from '@/lib/domain/astrology';
import ayanamsas from '@/test/fixtures/reference/ayanamsas.json';
import charts from '@/test/fixtures/reference/charts.json';
import { getArcsecondError, TOLERANCE_ARCSECONDS } from '@/test/support/tolerances';

const DELHI_BIRTH = {
  instant: new Date('1990-06-15T06:30+05:30'),
  latitude: 28.61,
  longitude: 77.21,
};

function castReferenceCharts(options = undefined) {
  return charts.cases.map((expected) => {
    const input = {
      instant: new Date(expected.utc),
      latitude: expected.lat,
      longitude: expected.lon,
    };
    return { expected, chart: castChart(input, options) };
  });
}

describe('castChart against Swiss Ephemeris', () => {
  const results = castReferenceCharts();
  const referenceNames = [...PLANETS.map((planet) => [planet, planet]), ['rahu', 'rahuMean']];

  test.each(referenceNames)('the longitude of %s is within tolerance', (body, name) => {
    const errors = results.map(({ chart, expected }) =>
      getArcsecondError(getPlacement(chart, body).longitude, expected.bodies[name].lon),
    );
    expect(Math.max(...errors)).toBeLessThan(TOLERANCE_ARCSECONDS[body]);
  });

  test.each(referenceNames)('%s is retrograde exactly when its speed is negative', (body, name) => {
    expect(results.map(({ chart }) => getPlacement(chart, body).retrograde)).toEqual(
      results.map(({ expected }) => expected.bodies[name].speed < 0),
    );
  });

  test('the ascendant is within 2″, or 10″ beyond 60° of latitude', () => {
    for (const { chart, expected } of results) {
      const error = getArcsecondError(chart.ascendant.longitude, expected.ascendant);
      expect(error).toBeLessThan(Math.abs(expected.lat) > 60 ? 10 : 2);
    }
  });

  test('Ketu is opposite Rahu', () => {
    const errors = results.map(({ chart }) =>
      getArcsecondError(
        getPlacement(chart, 'ketu').longitude,
        getPlacement(chart, 'rahu').longitude + 180,
      ),
    );
    expect(Math.max(...errors)).toBeLessThan(1e-6);
  });

  test('the true node is within 30″', () => {
    const errors = castReferenceCharts({ ayanamsa: 'lahiri', node: 'true' }).map(
      ({ chart, expected }) =>
        getArcsecondError(getPlacement(chart, 'rahu').longitude, expected.bodies.rahuTrue.lon),
    );
    expect(Math.max(...errors)).toBeLessThan(30);
  });

  test.each(AYANAMSA_IDS)('the %s ayanamsa is within 0.5″ from 1800 to 2100', (ayanamsa) => {
    const errors = ayanamsas.cases.map((expected) => {
      const chart = castChart(
        { ...DELHI_BIRTH, instant: new Date(expected.utc) },
        { ayanamsa, node: 'mean' },
      );
      return getArcsecondError(chart.ayanamsa, expected[ayanamsa].true);
    });
    expect(Math.max(...errors)).toBeLessThan(0.5);
  });
});

test('another ayanamsa shifts the ascendant and every body by the same angle', () => {
  const listLongitudes = (chart) =>
    [chart.ascendant, ...chart.bodies].map((point) => point.longitude);
  const [{ lahiri, raman }] = ayanamsas.cases;
  const expected = listLongitudes(castChart(DELHI_BIRTH)).map((longitude) =>
    expect.closeTo(longitude + lahiri.true - raman.true, 5),
  );
  expect(listLongitudes(castChart(DELHI_BIRTH, { ayanamsa: 'raman', node: 'mean' }))).toEqual(
    expected,
  );
});

test('houses are whole signs counted from the ascendant', () => {
  const chart = castChart(DELHI_BIRTH);
  expect(chart.ascendant.sign).toBe(2);
  expect(getPlacement(chart, 'sun')).toMatchObject({ sign: 1, house: 12 });
  expect(getPlacement(chart, 'moon')).toMatchObject({ sign: 10, house: 9 });
});

test('computeBodyPositions agrees with the chart of the same instant', () => {
  expect(castChart(DELHI_BIRTH).bodies).toMatchObject(computeBodyPositions(DELHI_BIRTH.instant));
});

test.each([90, -90])('at latitude %d the ascendant is an equinox', (latitude) => {
  const { ascendant, ayanamsa } = castChart({ ...DELHI_BIRTH, latitude });
  expect(getArcsecondError(2 * (ascendant.longitude + ayanamsa), 0)).toBeLessThan(0.001);
});

test.each([
  [{ latitude: 91 }, 'latitude must be from -90 to 90, received 91'],
  [{ longitude: NaN }, 'longitude must be from -180 to 180, received NaN'],
  [{ instant: new Date(NaN) }, 'The year of instant must be from 1700 to 2300, received NaN'],
  [{ instant: new Date('1600-01-01') }, 'must be from 1700 to 2300, received 1600'],
])('castChart rejects %p', (overrides, message) => {
  expect(() => castChart({ ...DELHI_BIRTH, ...overrides })).toThrow(message);
});
