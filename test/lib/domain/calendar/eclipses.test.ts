import { addHours } from 'date-fns/addHours';

import { findEclipses, findNextEclipse } from '@/lib/domain/calendar';
import reference from '@/test/fixtures/reference/eclipses.json';
import catalogue from '@/test/fixtures/reference/solar-eclipse-types.json';

const PEAK_TOLERANCE_SECONDS = 60;

const getSecondsBetween = (left, right) => Math.abs(new Date(left) - new Date(right)) / 1000;

describe('from 2020 to 2035', () => {
  const eclipses = findEclipses(new Date('2020-01-01'), new Date('2036-01-01'));

  test('the eclipses have the kinds, types and order of Swiss Ephemeris', () => {
    const expected = reference.cases.map(({ kind, type }) => ({ kind, type }));

    expect(eclipses).toMatchObject(expected);
  });

  test(`every peak is within ${PEAK_TOLERANCE_SECONDS} s of Swiss Ephemeris`, () => {
    const errors = reference.cases.map(({ peak }, index) =>
      getSecondsBetween(peak, eclipses[index].peak),
    );

    expect(Math.max(...errors)).toBeLessThan(PEAK_TOLERANCE_SECONDS);
  });
});

test('every solar eclipse from 1801 to 2100 has the type in NASA’s catalogue', () => {
  const eclipses = findEclipses(new Date('1801-01-01'), new Date('2101-01-01'));

  const initials = eclipses.filter(({ kind }) => kind === 'solar').map(({ type }) => type[0]);

  expect(initials.join('').toUpperCase()).toBe(catalogue.types);
});

test('an interval that starts between the new Moon and its eclipse’s peak has the eclipse', () => {
  // On 17 February 2026 the Moon is new at 12:01 UT, and the eclipse peaks at 12:12.
  expect(findEclipses(new Date('2026-02-17T12:08Z'), new Date('2026-02-17T12:15Z'))).toMatchObject([
    { kind: 'solar' },
  ]);
});

test.each([
  ['ends before', '2027-08-02T00:00Z', '2027-08-02T10:00Z'],
  ['starts after', '2027-08-02T10:15Z', '2027-08-03T00:00Z'],
])('an interval that %s the peak has no eclipse', (_relation, from, to) => {
  expect(findEclipses(new Date(from), new Date(to))).toEqual([]);
});

test.each([
  ['2027-02-01', '2027-01-01'],
  ['2027-01-01', '2400-01-01'],
  ['not a date', '2027-01-01'],
])('the interval from %s to %s throws a RangeError', (from, to) => {
  expect(() => findEclipses(new Date(from), new Date(to))).toThrow(RangeError);
});

test('every reference eclipse is found in an interval of two hours around it', () => {
  const counts = reference.cases.map(
    ({ peak }) => findEclipses(addHours(peak, -1), addHours(peak, 1)).length,
  );

  expect(new Set(counts)).toEqual(new Set([1]));
});

test('the next eclipse after each reference eclipse is the following one', () => {
  const errors = reference.cases.slice(1).map(({ peak }, index) => {
    const next = findNextEclipse(addHours(reference.cases[index].peak, 1));
    return getSecondsBetween(peak, next.peak);
  });

  expect(Math.max(...errors)).toBeLessThan(PEAK_TOLERANCE_SECONDS);
});
