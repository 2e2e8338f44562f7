import { millisecondsInDay, secondsInDay } from 'date-fns/constants';
import * as fc from 'fast-check';

import { computeBodyPositions, computeDashaPeriods } from '@/lib/domain/astrology';
import reference from '@/test/fixtures/reference/dashas.json';
import { getSecondsError } from '@/test/support/tolerances';

function expectPeriods(actual, expected) {
  expect(actual.map(({ lord }) => lord)).toEqual(expected.map(({ lord }) => lord));
  expected.forEach(({ start, end }, index) => {
    expect(getSecondsError(actual[index].start, start)).toBeLessThan(secondsInDay);
    expect(getSecondsError(actual[index].end, end)).toBeLessThan(secondsInDay);
  });
}

function isExactPartition(periods, start, end) {
  const boundaries = [start, ...periods.map((period) => period.end)].map(Number);
  return (
    boundaries.at(-1) === end.getTime() &&
    periods.every(
      (period, index) =>
        period.start.getTime() === boundaries[index] &&
        period.start < period.end &&
        (period.periods.length === 0 || isExactPartition(period.periods, period.start, period.end)),
    )
  );
}

test.each(reference.cases)('the dashas of a birth at $utc are within a day', (expected) => {
  const birth = new Date(expected.utc);
  const moon = computeBodyPositions(birth).find(({ body }) => body === 'moon');
  const periods = computeDashaPeriods(moon.longitude, birth);
  expectPeriods(periods, expected.mahadashas);
  expectPeriods(periods[0].periods, expected.antardashas);
});

test('periods meet exactly at all three levels', () => {
  const longitudes = fc.oneof(
    fc.double({ min: 0, max: 360, noNaN: true }),
    fc.nat(360_000).map((millidegrees) => millidegrees / 1000),
    fc.nat(27).map((nakshatra) => (nakshatra * 360) / 27),
  );
  const births = fc.date({
    min: new Date('1800-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(longitudes, births, (longitude, birth) => {
      const periods = computeDashaPeriods(longitude, birth, 3);
      return periods.length === 9 && isExactPartition(periods, birth, periods[8].end);
    }),
    { seed: 3, numRuns: 300 },
  );
});

test('with a year of 360 days, Ketu’s seven years last 2,520 days', () => {
  const [{ start, end }] = computeDashaPeriods(0, new Date('2000-01-01'), 1, 360);
  expect((end - start) / millisecondsInDay).toBe(2520);
});

test('the Venus–Venus–Venus pratyantardasha lasts 20 × (20/120)² years', () => {
  const [, venus] = computeDashaPeriods(0, new Date('2000-01-01'), 3);
  const { lord, start, end } = venus.periods[0].periods[0];
  expect(lord).toBe('venus');
  expect((end - start) / millisecondsInDay).toBeCloseTo((20 / 36) * 365.25, 5);
});
