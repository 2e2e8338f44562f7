import { PLANETS } from '@/lib/domain/astrology';
import { computeAshtakavargaPoints } from '@/lib/domain/astrology/classical/ashtakavarga';
import reference from '@/test/fixtures/reference/classical.json';

const ALL_IN_ARIES = {
  ascendant: 0,
  sun: 0,
  moon: 0,
  mars: 0,
  mercury: 0,
  jupiter: 0,
  venus: 0,
  saturn: 0,
};

test.each(reference.ashtakavarga)(
  'reference chart %# has the published totals',
  ({ signs, total }) => {
    expect(computeAshtakavargaPoints(signs).total).toEqual(total);
  },
);

test('the first reference chart has the published points for each planet', () => {
  const [{ signs, byBody }] = reference.ashtakavarga;

  expect(computeAshtakavargaPoints(signs).byBody).toEqual(byBody);
});

test('each planet has its classical share of the 337 points', () => {
  const { byBody } = computeAshtakavargaPoints(ALL_IN_ARIES);

  const totals = PLANETS.map((planet) => byBody[planet].reduce((sum, count) => sum + count));

  expect(totals).toEqual([48, 49, 39, 54, 56, 52, 39]);
});

test.each([12, -1, 1.5, undefined])('%s is refused as a sign', (moon) => {
  expect(() => computeAshtakavargaPoints({ ...ALL_IN_ARIES, moon })).toThrow(
    /moon must be a sign from 0 to 11/,
  );
});
