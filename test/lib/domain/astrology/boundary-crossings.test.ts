import { addMinutes } from 'date-fns/addMinutes';

import {
  BODIES,
  findBoundaryCrossings,
  computeBodyPositions,
  subtractDegrees,
} from '@/lib/domain/astrology';
import windows from '@/test/fixtures/reference/windows.json';
import { getCrossingToleranceSeconds, getSecondsError } from '@/test/support/tolerances';

const ASCENDANT_TOLERANCE_SECONDS = 3;

function getToleranceSeconds({ body, instant }) {
  if (body === 'ascendant') return ASCENDANT_TOLERANCE_SECONDS;
  const [before, after] = [-30, 30].map(
    (minutes) => computeBodyPositions(addMinutes(instant, minutes))[BODIES.indexOf(body)].longitude,
  );
  return getCrossingToleranceSeconds(body, subtractDegrees(after, before) * 24);
}

describe.each(windows.cases)(
  '$tag window at $utc',
  ({ utc, lat, lon, toleranceMin, crossings }) => {
    const actual = findBoundaryCrossings({
      from: addMinutes(utc, -toleranceMin),
      to: addMinutes(utc, toleranceMin),
      latitude: lat,
      longitude: lon,
    });

    test('has the crossings of the reference, in order', () => {
      expect(actual).toMatchObject(
        crossings.map(({ body, kind, from, to }) => ({ body, kind, from, to })),
      );
    });

    test('times them within tolerance', () => {
      const mistimed = actual.filter(
        (crossing, index) =>
          getSecondsError(crossing.instant, crossings[index].utc) > getToleranceSeconds(crossing),
      );
      expect(mistimed).toEqual([]);
    });
  },
);

test.each([
  ['2000-01-02', '2000-01-01', 'is after to'],
  ['2000-01-01', '2002-01-01', 'The window length in days must be from 0 to 366'],
])('the window from %s to %s is rejected', (from, to, message) => {
  const input = { from: new Date(from), to: new Date(to), latitude: 0, longitude: 0 };
  expect(() => findBoundaryCrossings(input)).toThrow(message);
});
