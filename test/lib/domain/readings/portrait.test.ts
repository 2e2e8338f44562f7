import { listPossibleValues, SIGN_IDS } from '@/lib/domain/astrology';
import {
  BIRTH_SAMPLE,
  countMatchingBirths,
  resolveWesternSunSign,
  selectPortraitFeatures,
} from '@/lib/domain/readings/portrait';
import { castTorontoWindow, castWindowAround, DELHI } from '@/test/support/chart-windows';

function findTraits(chartWindow, expectedBody) {
  return selectPortraitFeatures(chartWindow).find(({ body }) => body === expectedBody).traits;
}

test('the three rarest combinations make the portrait, rarest first', () => {
  // Roughly 1/12 × 1/12 × 0.36, then 1/12 × 0.30, then 1/30.
  expect(selectPortraitFeatures(castTorontoWindow())).toMatchObject([
    { body: 'saturn', traits: ['debilitated', 'rising', 'retrograde'] },
    { body: 'jupiter', traits: ['directional', 'retrograde'] },
    { body: 'moon', traits: ['newMoon'] },
  ]);
});

test('a trait that holds in only a part of the window is omitted', () => {
  const chartWindow = castTorontoWindow({ toleranceMinutes: 120 });

  expect(findTraits(chartWindow, 'saturn')).toEqual(['debilitated', 'retrograde']);
});

test('an unknown time omits the traits that need an ascendant', () => {
  const chartWindow = castTorontoWindow({ hasBirthTime: false });

  expect(findTraits(chartWindow, 'saturn')).toEqual(['debilitated', 'retrograde']);
});

test('Saturn hosts the conjunction of February 1962 in Capricorn', () => {
  expect(findTraits(castWindowAround('1962-02-04T12:00Z', DELHI), 'saturn')).toContain('host');
});

test.each([
  // Days of retrograde motion in a synodic period.
  ['mercury', 'retrograde', 22 / 116],
  ['venus', 'retrograde', 42 / 584],
  ['mars', 'retrograde', 73 / 780],
  ['moon', 'fullMoon', 1 / 30],
  ['moon', 'exalted', 1 / 12],
  ['moon', 'directional', 1 / 12],
])('the sampled share of %s %s matches its astronomical value', (body, trait, expectedShare) => {
  expect(countMatchingBirths(body, [trait]) / BIRTH_SAMPLE.total).toBeCloseTo(expectedShare, 2);
});

test('the Western Sun sign changes at the March equinox', () => {
  // The equinox of 2000 was on 20 March at 07:35 UT.
  const sign = resolveWesternSunSign(
    castWindowAround('2000-03-20T07:35Z', DELHI, { toleranceMinutes: 2 }),
  );

  expect(listPossibleValues(sign).map((index) => SIGN_IDS[index])).toEqual(['pisces', 'aries']);
});
