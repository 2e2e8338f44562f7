import { resolveYogas, YOGA_IDS } from '@/lib/domain/astrology/classical/yogas';
import frequencies from '@/lib/domain/astrology/data/yoga-frequencies.json';
import reference from '@/test/fixtures/reference/charts.json';
import examples from '@/test/fixtures/reference/worked-examples.json';
import { castWindow } from '@/test/support/window-sampling';
import { buildPrintedWindow } from '@/test/support/printed-charts';

function resolveYoga(id, ascendant, longitudes) {
  return resolveYogas(buildPrintedWindow(ascendant, longitudes)).find((yoga) => yoga.id === id);
}

const CLAIMS = examples.yogas.flatMap((example) =>
  example.expected.present.map((claim) => {
    const [name, planet] = claim.split(':');
    return { ...example, id: name.replace(/[A-Z]/, '-$&').toLowerCase(), planet };
  }),
);

test.each(CLAIMS)('$id is formed in $source', ({ id, ascendant, longitudes }) => {
  expect(resolveYoga(id, ascendant, longitudes).status).toBe('formed');
});

test.each(CLAIMS.filter(({ planet }) => planet))(
  'the debilitation of $planet is cancelled in $source',
  ({ id, planet, ascendant, longitudes }) => {
    expect(resolveYoga(id, ascendant, longitudes).evidence.value.placements).toContainEqual(
      expect.objectContaining({ planet, note: { kind: 'debilitated' } }),
    );
  },
);

// The Moon is alone in Taurus, 6th from the other planets in Sagittarius.
// prettier-ignore
const LONGITUDES = {
  sun: 250, moon: 40, mars: 251, mercury: 252, jupiter: 253, venus: 254, saturn: 255, rahu: 245, ketu: 65,
};

test.each([
  ['kemadruma', 0, 'formed'],
  ['kemadruma', 30, 'cancelled'],
  ['kemadruma', 60, 'cancelled'],
  ['shakata', 0, 'formed'],
  ['shakata', 30, 'cancelled'],
])('%s with the ascendant at %d° is %s', (id, ascendant, expectedStatus) => {
  expect(resolveYoga(id, ascendant, LONGITUDES).status).toBe(expectedStatus);
});

test('a planet in an angle from the Moon cancels Kemadruma', () => {
  const { evidence } = resolveYoga('kemadruma', 0, { ...LONGITUDES, saturn: 130 });
  expect(evidence.value.cancellations).toEqual([
    { planet: 'saturn', sign: 4, position: { house: 4, origin: 'moon' } },
  ]);
});

test.each([
  [246, 'formed'],
  [244, 'absent'],
])('with Rahu at 245° and the Sun at %d°, Kala Sarpa is %s', (sun, expectedStatus) => {
  expect(resolveYoga('kala-sarpa', 0, { ...LONGITUDES, sun }).status).toBe(expectedStatus);
});

describe('the generated frequencies', () => {
  const getShare = (id) => frequencies.counts[id].formed / frequencies.chartCount;

  test.each([
    ['gaja-kesari', 4 / 12],
    ['chandra-mangala', 1 / 12],
    ['shakata', (3 / 12) * (8 / 12)],
  ])('give %s the share of signs that form it', (id, expectedShare) => {
    expect(getShare(id)).toBeCloseTo(expectedShare, 2);
  });

  test('are within four standard errors of the rules’ results on the reference births', () => {
    const { length } = reference.cases;
    const formed = reference.cases
      .flatMap((birth) => resolveYogas(castWindow(birth)))
      .filter(({ status }) => status === 'formed');
    const outdatedIds = YOGA_IDS.filter((id) => {
      const share = getShare(id);
      const error = Math.abs(formed.filter((yoga) => yoga.id === id).length / length - share);
      return error > 4 * Math.sqrt((share * (1 - share)) / length);
    });
    expect(outdatedIds).toEqual([]);
  });
});
