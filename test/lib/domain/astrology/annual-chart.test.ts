import { castChart, getHouse } from '@/lib/domain/astrology';
import {
  castAnnualChart,
  findSolarAge,
  findSolarReturn,
  resolveMuntha,
} from '@/lib/domain/astrology/annual-chart';
import cusps from '@/test/fixtures/reference/cusps.json';
import examples from '@/test/fixtures/reference/worked-examples.json';
import { castWindow, getValueAt, listBirthsInWindow } from '@/test/support/window-sampling';
import { getSecondsError } from '@/test/support/tolerances';

function castExample({ birth, ayanamsa, age }) {
  return castAnnualChart(castWindow(birth, 0, { ayanamsa, node: 'mean' }), age);
}

const listCases = (field) => examples.annual.filter(({ expected }) => field in expected);

test('solar returns are within a minute of Swiss Ephemeris', () => {
  const errors = cusps.cases.map(({ utc, solarReturn }) =>
    getSecondsError(findSolarReturn(new Date(utc), solarReturn.age), solarReturn.utc),
  );
  expect(Math.max(...errors)).toBeLessThan(60);
});

test.each(examples.annual)('the return is that of $source', (example) => {
  const { instant } = castExample(example).returnWindow;
  expect(getSecondsError(instant, example.expected.utc)).toBeLessThan(example.toleranceSeconds);
});

test.each(listCases('muntha'))('Muntha is that of $source', (example) => {
  expect(resolveMuntha(castExample(example)).sign.value).toBe(example.expected.muntha);
});

test.each(listCases('ascendantSign'))('the ascendant is that of $source', (example) => {
  expect(castExample(example).returnWindow.chart.ascendant.sign).toBe(
    example.expected.ascendantSign,
  );
});

test('the return at age 0 is the birth', () => {
  expect(findSolarReturn(new Date(0), 0)).toEqual(new Date(0));
});

test.each([-1, 1.5, NaN, 1000])('an age of %d is rejected', (age) => {
  expect(() => findSolarReturn(new Date(0), age)).toThrow(RangeError);
});

test.each([
  ['2000-03-07T23:09Z', 32],
  ['2000-03-07T23:13Z', 33],
  ['2000-12-31T00:00Z', 33],
  ['1967-03-08T00:00Z', 0],
])('at %s the first example’s age is %d', (now, expectedAge) => {
  expect(findSolarAge(castWindow(examples.annual[0].birth), new Date(now))).toBe(expectedAge);
});

test('Muntha’s house across a window is that of each sampled birth', () => {
  for (const birth of cusps.cases.slice(0, 15)) {
    const { age } = birth.solarReturn;
    const chartWindow = castWindow(birth, 180);
    const { house } = resolveMuntha(castAnnualChart(chartWindow, age));
    for (const sample of listBirthsInWindow(chartWindow, 40)) {
      const annual = castChart({ ...sample, instant: findSolarReturn(sample.instant, age) });
      const munthaSign = (castChart(sample).ascendant.sign + age) % 12;
      expect(getValueAt(house, sample.instant)).toBe(getHouse(munthaSign, annual.ascendant.sign));
    }
  }
});
