import { SIGN_IDS, YOGA_RULES } from '@/lib/domain/astrology';

const BASE_CHART = {
  ascendant: 'aries',
  sun: 'leo',
  moon: 'leo',
  mars: 'leo',
  mercury: 'leo',
  jupiter: 'leo',
  venus: 'leo',
  saturn: 'leo',
};

function findYogaPlacements(id, changes) {
  const entries = Object.entries({ ...BASE_CHART, ...changes });
  const signs = Object.fromEntries(
    entries.map(([point, signId]) => [point, SIGN_IDS.indexOf(signId)]),
  );
  return YOGA_RULES[id].findPlacements(signs);
}

test.each([
  ['ruchaka', { mars: 'capricorn' }, ['mars']],
  ['bhadra', { ascendant: 'pisces', mercury: 'gemini' }, ['mercury']],
  ['hamsa', { jupiter: 'cancer' }, ['jupiter']],
  ['malavya', { venus: 'libra' }, ['venus']],
  ['shasha', { saturn: 'libra' }, ['saturn']],
  ['gaja-kesari', { jupiter: 'taurus' }, ['moon', 'jupiter']],
  ['budha-aditya', { sun: 'virgo', mercury: 'virgo' }, ['sun', 'mercury']],
  ['chandra-mangala', { moon: 'pisces', mars: 'pisces' }, ['moon', 'mars']],
  ['dharma-karmadhipati', { jupiter: 'virgo', saturn: 'virgo' }, ['jupiter', 'saturn']],
  ['dharma-karmadhipati', { jupiter: 'capricorn', saturn: 'sagittarius' }, ['jupiter', 'saturn']],
  ['dharma-karmadhipati', { jupiter: 'taurus', saturn: 'scorpio' }, ['jupiter', 'saturn']],
  ['parivartana', { mars: 'libra', venus: 'scorpio' }, ['mars', 'venus']],
  ['sunapha', { moon: 'pisces', mars: 'aries' }, ['mars']],
  ['anapha', { moon: 'aries', saturn: 'pisces' }, ['saturn']],
  ['durudhara', { moon: 'aries', mars: 'taurus', saturn: 'pisces' }, ['mars', 'saturn']],
  ['vesi', { venus: 'virgo' }, ['venus']],
  ['vasi', { mercury: 'cancer' }, ['mercury']],
  ['ubhayachari', { mercury: 'cancer', venus: 'virgo' }, ['mercury', 'venus']],
])('%s is formed by %j', (id, changes, expectedPlanets) => {
  expect(findYogaPlacements(id, changes).map(({ planet }) => planet)).toEqual(expectedPlanets);
});

test.each([
  ['ruchaka', 'an own sign outside the kendras', { mars: 'scorpio' }],
  ['hamsa', 'a kendra without dignity', { jupiter: 'capricorn' }],
  ['gaja-kesari', 'a trine from the Moon', { jupiter: 'aries' }],
  ['budha-aditya', 'adjacent signs', { mercury: 'virgo' }],
  ['chandra-mangala', 'an opposition', { mars: 'aquarius' }],
  ['dharma-karmadhipati', 'a one-way aspect', { jupiter: 'aries', saturn: 'leo' }],
  ['dharma-karmadhipati', 'one ruler of both houses', { ascendant: 'taurus' }],
  ['parivartana', 'a planet in its own sign', { sun: 'leo' }],
  ['sunapha', 'the Sun', { moon: 'pisces', sun: 'aries' }],
  ['sunapha', 'planets on both sides', { moon: 'aries', mars: 'taurus', saturn: 'pisces' }],
  ['vesi', 'the Moon', { moon: 'virgo' }],
  ['ubhayachari', 'a planet on one side', { venus: 'virgo' }],
])('%s is not formed by %s', (id, _description, changes) => {
  expect(findYogaPlacements(id, changes)).toEqual([]);
});

test('a placement records the house that the rule counted', () => {
  const [, jupiter] = findYogaPlacements('gaja-kesari', { jupiter: 'taurus' });

  expect(jupiter.position).toEqual({ house: 10, origin: 'moon' });
});
