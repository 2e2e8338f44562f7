import { getGana, getNadi, getYoni, NAKSHATRA_IDS, YONIS } from '@/lib/domain/astrology';
import {
  getMoonTraits,
  KOOTA_IDS,
  scoreKoota,
  sumKootaPoints,
} from '@/lib/domain/astrology/classical/kootas';
import { checkMangal } from '@/lib/domain/astrology/classical/mangal';

const PADA_MOONS = Array.from({ length: 108 }, (_, index) =>
  getMoonTraits(((index + 0.5) * 360) / 108),
);
const ALL_PAIRS = PADA_MOONS.flatMap((bride) => PADA_MOONS.map((groom) => ({ bride, groom })));

function getMoon(nakshatraId, pada) {
  return PADA_MOONS[4 * NAKSHATRA_IDS.indexOf(nakshatraId) + pada - 1];
}

describe('over all 108 × 108 pada pairs', () => {
  test.each([
    ['varna', [0, 1]],
    ['vashya', [0, 0.5, 1, 2]],
    // The two counts sum to 29, so they are never both a 3rd, 5th or 7th.
    ['tara', [1.5, 3]],
    ['yoni', [0, 1, 2, 3, 4]],
    ['graha-maitri', [0, 0.5, 1, 3, 4, 5]],
    ['gana', [0, 1, 5, 6]],
    ['bhakoot', [0, 7]],
    ['nadi', [0, 8]],
  ])('%s takes exactly the values %j', (id, expectedValues) => {
    expect(new Set(ALL_PAIRS.map((pair) => scoreKoota(id, pair)))).toEqual(new Set(expectedValues));
  });

  test('the highest total is 36', () => {
    expect(Math.max(...ALL_PAIRS.map(sumKootaPoints))).toBe(36);
  });

  test('only Varna and Gana depend on the roles', () => {
    const asymmetricIds = KOOTA_IDS.filter((id) =>
      ALL_PAIRS.some(
        ({ bride, groom }) =>
          scoreKoota(id, { bride, groom }) !== scoreKoota(id, { bride: groom, groom: bride }),
      ),
    );

    expect(asymmetricIds).toEqual(['varna', 'gana']);
  });
});

test('two Moons in Ashwini 1 score 28', () => {
  expect(sumKootaPoints({ bride: getMoon('ashwini', 1), groom: getMoon('ashwini', 1) })).toBe(28);
});

test.each([
  // Taurus and Virgo: both Vaishya; quadruped and human; 1st tara both ways; serpent and buffalo;
  // Venus and Mercury are friends; Manushya bride and Deva groom; 5th and 9th; Antya and Adi.
  { bride: ['rohini', 2], groom: ['hasta', 3], expected: [1, 1, 3, 1, 5, 5, 0, 8] },
  // Cancer and Leo: Brahmin bride and Kshatriya groom; aquatic and wild; 3rd and 8th taras; sheep
  // and rat; Moon and Sun are friends; Deva bride and Rakshasa groom; 2nd and 12th; Madhya and Antya.
  { bride: ['pushya', 1], groom: ['magha', 1], expected: [0, 1, 1.5, 1, 5, 0, 0, 8] },
  // Gemini and Sagittarius: Shudra bride and Kshatriya groom; both human; 5th and 6th taras; both
  // dog; Mercury is neutral and Jupiter an enemy; Manushya and Rakshasa; 7th both ways; both Adi.
  { bride: ['ardra', 4], groom: ['mula', 2], expected: [1, 2, 1.5, 4, 0.5, 0, 7, 0] },
])('$bride with $groom scores as worked from the rules', ({ bride, groom, expected }) => {
  const pair = { bride: getMoon(...bride), groom: getMoon(...groom) };

  expect(KOOTA_IDS.map((id) => scoreKoota(id, pair))).toEqual(expected);
});

test('Sagittarius and Capricorn change Vashya group at 15°', () => {
  const groups = [254.99, 255, 284.99, 285].map((longitude) => getMoonTraits(longitude).vashya);

  expect(groups).toEqual(['human', 'quadruped', 'quadruped', 'aquatic']);
});

// prettier-ignore
test.each([
  { table: 'gana', source: 'Maitreya', getValue: getGana, values: ['deva', 'manushya', 'rakshasa'],
    expected: [0, 1, 2, 1, 0, 1, 0, 0, 2, 2, 1, 1, 0, 2, 0, 2, 0, 2, 2, 1, 1, 0, 2, 2, 1, 1, 0] },
  { table: 'nadi', source: 'Maitreya', getValue: getNadi, values: ['adi', 'madhya', 'antya'],
    expected: [0, 1, 2, 2, 1, 0, 0, 1, 2, 2, 1, 0, 0, 1, 2, 2, 1, 0, 0, 1, 2, 2, 1, 0, 0, 1, 2] },
  { table: 'yoni', source: 'PyJHora', getValue: getYoni, values: YONIS,
    expected: [0, 1, 2, 3, 3, 4, 5, 2, 5, 6, 6, 7, 8, 9, 8, 9, 10, 10, 4, 11, 12, 11, 13, 0, 13, 7, 1] },
])('the $table of each nakshatra agrees with $source', ({ getValue, values, expected }) => {
  expect(NAKSHATRA_IDS.map((_, nakshatra) => values.indexOf(getValue(nakshatra)))).toEqual(expected);
});

test('from Libra, Mangal is Mars in Aries, Taurus, Virgo, Libra, Scorpio or Capricorn', () => {
  const marsSigns = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];

  expect(marsSigns.filter((sign) => checkMangal(sign, 6).isPresent)).toEqual([0, 1, 5, 6, 7, 9]);
});
