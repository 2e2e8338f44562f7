import {
  getAspectedHouses,
  getDignity,
  getRelationship,
  getRuledHouses,
  getSignOfHouse,
  EXALTATION_POINTS,
  isWithinCombustionOrb,
  MOOLATRIKONA_RANGES,
  PLANETS,
  SIGN_IDS,
  SIGN_RULERS,
} from '@/lib/domain/astrology';

test.each([
  ['sun', 'aries', 25, 'exalted'],
  ['sun', 'leo', 19.99, 'moolatrikona'],
  ['sun', 'leo', 20, 'own'],
  ['sun', 'libra', 1, 'debilitated'],
  ['sun', 'pisces', 1, 'friend'],
  ['sun', 'gemini', 1, 'neutral'],
  ['sun', 'taurus', 1, 'enemy'],
  ['moon', 'taurus', 2.99, 'exalted'],
  ['moon', 'taurus', 3, 'moolatrikona'],
  ['moon', 'taurus', 29.99, 'moolatrikona'],
  ['moon', 'scorpio', 20, 'debilitated'],
  ['mars', 'aries', 12, 'own'],
  ['mars', 'cancer', 5, 'debilitated'],
  ['mercury', 'virgo', 14.99, 'exalted'],
  ['mercury', 'virgo', 15, 'moolatrikona'],
  ['mercury', 'virgo', 20, 'own'],
  ['jupiter', 'sagittarius', 9.99, 'moolatrikona'],
  ['jupiter', 'capricorn', 5, 'debilitated'],
  ['venus', 'libra', 15, 'own'],
  ['venus', 'pisces', 0, 'exalted'],
  ['saturn', 'aquarius', 19.99, 'moolatrikona'],
  ['saturn', 'aries', 5, 'debilitated'],
])('%s in %s at %d° is %s', (body, signId, degree, expected) => {
  expect(getDignity(body, 30 * SIGN_IDS.indexOf(signId) + degree)).toBe(expected);
});

// Parashara: rulers of the exaltation sign and of the 2nd, 4th, 5th, 8th, 9th and 12th from the
// moolatrikona are friends, rulers of the other signs are enemies, and a planet that is both is neutral.
test.each(PLANETS)('the relationships of %s follow from its moolatrikona', (planet) => {
  const listRulers = (houses) =>
    houses.map((house) => SIGN_RULERS[getSignOfHouse(house, MOOLATRIKONA_RANGES[planet].sign)]);
  const friends = [...listRulers([2, 4, 5, 8, 9, 12]), SIGN_RULERS[EXALTATION_POINTS[planet].sign]];
  const enemies = listRulers([3, 6, 7, 10, 11]);
  const others = PLANETS.filter((other) => other !== planet);
  const expected = others.map((other) => {
    if (!enemies.includes(other)) return 'friend';
    return friends.includes(other) ? 'neutral' : 'enemy';
  });

  expect(others.map((other) => getRelationship(planet, other))).toEqual(expected);
});

test.each([
  ['moon', false, 12],
  ['mars', false, 17],
  ['mercury', false, 14],
  ['mercury', true, 12],
  ['jupiter', false, 11],
  ['venus', false, 10],
  ['venus', true, 8],
  ['saturn', false, 15],
])(
  '%s (retrograde: %s) is combust within %d° on either side of a Sun at 0°',
  (body, retrograde, orb) => {
    const longitudes = [359.9 - orb, 360.1 - orb, orb - 0.1, orb + 0.1];

    const results = longitudes.map((longitude) =>
      isWithinCombustionOrb({ body, longitude, retrograde }, 0),
    );

    expect(results).toEqual([false, true, true, false]);
  },
);

test.each(['sun', 'rahu', 'ketu'])('%s is never combust', (body) => {
  expect(isWithinCombustionOrb({ body, longitude: 10, retrograde: false }, 10)).toBe(false);
});

test.each([
  ['venus', 8, [2]],
  ['mars', 10, [1, 4, 5]],
  ['jupiter', 1, [5, 7, 9]],
  ['saturn', 6, [3, 8, 12]],
])('%s in house %d aspects houses %j', (body, house, expected) => {
  expect(getAspectedHouses(body, house)).toEqual(expected);
});

test.each([
  ['saturn', [4, 5]],
  ['venus', [1, 8]],
  ['moon', [10]],
  ['ketu', []],
])('with a Libra ascendant, %s rules houses %j', (body, expected) => {
  expect(getRuledHouses(body, SIGN_IDS.indexOf('libra'))).toEqual(expected);
});
