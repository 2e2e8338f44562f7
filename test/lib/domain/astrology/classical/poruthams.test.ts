import { getMoonTraits } from '@/lib/domain/astrology/classical/kootas';
import { isPoruthamMet, PORUTHAM_IDS } from '@/lib/domain/astrology/classical/poruthams';
import reference from '@/test/fixtures/reference/poruthams.json';

const MOONS = Array.from({ length: 27 }, (_, nakshatra) =>
  getMoonTraits(((nakshatra + 0.4) * 360) / 27),
);
const ALL_PAIRS = MOONS.flatMap((bride) => MOONS.map((groom) => ({ bride, groom })));

function listMetPoruthams(pair) {
  return PORUTHAM_IDS.filter((id) => isPoruthamMet(id, pair));
}

test.each(reference.cases)('the poruthams agree with $source', ({ bride, groom, expected }) => {
  const results = PORUTHAM_IDS.map((id) => [id, isPoruthamMet(id, { bride, groom })]);

  expect(Object.fromEntries(results)).toMatchObject(expected);
});

test.each([
  // Ashwini in Aries to Jyeshtha in Scorpio: count 18, 8th sign, Deva and Rakshasa, both of the foot.
  [0, 17, ['dina', 'stri-dirgha', 'yoni', 'rasi', 'rasyadhipati', 'vasya']],
  // Rohini in Taurus to Uttara Ashadha in Capricorn: count 18, 9th sign, serpent and mongoose.
  [3, 20, ['dina', 'gana', 'stri-dirgha', 'rasi', 'rasyadhipati', 'rajju', 'vedha']],
  // Magha in Leo to Vishakha in Libra: count 7, 3rd sign, both Rakshasa, the Sun and Venus.
  [9, 15, ['gana', 'mahendra', 'yoni', 'vasya', 'rajju', 'vedha']],
  // Ashwini twice: count 1, one sign and one nakshatra.
  [0, 0, ['gana', 'yoni', 'rasyadhipati', 'vedha']],
])('nakshatra %d with %d meets %j, as worked from the rules', (bride, groom, expectedIds) => {
  expect(listMetPoruthams({ bride: MOONS[bride], groom: MOONS[groom] })).toEqual(expectedIds);
});

// The counts in both directions sum to 29, which maps Mahendra's counts onto each other.
test('only three poruthams depend on the roles', () => {
  const asymmetricIds = PORUTHAM_IDS.filter((id) =>
    ALL_PAIRS.some(
      ({ bride, groom }) =>
        isPoruthamMet(id, { bride, groom }) !== isPoruthamMet(id, { bride: groom, groom: bride }),
    ),
  );

  expect(asymmetricIds).toEqual(['dina', 'stri-dirgha', 'rasi']);
});

test('Vedha fails for fifteen pairs, in either order', () => {
  expect(ALL_PAIRS.filter((pair) => !isPoruthamMet('vedha', pair))).toHaveLength(30);
});
