import { SIGN_IDS } from '@/lib/domain/astrology';
import { YOGA_RULES } from '@/lib/domain/astrology/classical/yogas';

const BASE_CHART = {
  ascendant: 'aries',
  sun: 'leo',
  moon: 'leo',
  mars: 'leo',
  mercury: 'leo',
  jupiter: 'leo',
  venus: 'leo',
  saturn: 'leo',
  rahu: 'gemini',
  ketu: 'sagittarius',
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
  ['guru-mangala', { mars: 'aquarius' }, ['jupiter', 'mars']],
  ['raja', { moon: 'virgo', mars: 'aries', venus: 'gemini', jupiter: 'cancer' }, ['saturn', 'sun']],
  ['yogakaraka', { ascendant: 'libra' }, ['saturn', 'saturn']],
  ['dhana', { venus: 'virgo', saturn: 'virgo' }, ['saturn', 'venus']],
  ['vimala', { jupiter: 'scorpio' }, ['jupiter']],
  ['chamara', { mars: 'capricorn', jupiter: 'virgo' }, ['mars', 'jupiter']],
  ['lakshmi', { jupiter: 'cancer' }, ['jupiter', 'mars']],
  ['kahala', { moon: 'scorpio' }, ['jupiter', 'moon', 'mars']],
  ['shankha', { mars: 'scorpio' }, ['sun', 'mercury', 'mars']],
  ['parvata', { venus: 'libra' }, ['venus']],
  [
    'chatussagara',
    { mars: 'aries', moon: 'cancer', venus: 'libra', saturn: 'capricorn' },
    ['mars', 'moon', 'venus', 'saturn'],
  ],
  ['vasumati', { moon: 'gemini' }, ['mercury', 'jupiter', 'venus']],
  ['shubha-kartari', { venus: 'taurus', jupiter: 'pisces' }, ['venus', 'jupiter']],
  ['papa-kartari', { rahu: 'taurus', saturn: 'pisces' }, ['rahu', 'saturn']],
  ['grahana', { moon: 'sagittarius' }, ['moon', 'ketu']],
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
  ['guru-mangala', 'a square', { mars: 'taurus' }],
  ['yogakaraka', 'an Aries ascendant', {}],
  ['dhana', 'unlinked rulers', { venus: 'virgo', saturn: 'aries' }],
  ['harsha', 'the 6th ruler in a trine', {}],
  ['neecha-bhanga', 'the Moon counted from itself', { mars: 'cancer', moon: 'gemini' }],
  ['chamara', 'a ruler in its own sign', { mars: 'aries' }],
  ['lakshmi', 'a debilitated ascendant ruler', { jupiter: 'cancer', mars: 'cancer' }],
  ['kahala', 'Jupiter ruling the 4th', { ascendant: 'sagittarius' }],
  ['shankha', 'an ascendant ruler in the 6th', { mars: 'virgo' }],
  ['saraswati', 'Jupiter in an enemy’s sign', { jupiter: 'libra' }],
  ['parvata', 'a malefic in the 8th', { venus: 'libra', mars: 'scorpio' }],
  ['chatussagara', 'a node', { mars: 'aries', moon: 'cancer', venus: 'libra', rahu: 'capricorn' }],
  ['adhi', 'one benefic', { jupiter: 'aquarius' }],
  ['amala', 'a benefic with a malefic', { venus: 'capricorn', saturn: 'capricorn' }],
  ['vasumati', 'two benefics', { moon: 'gemini', venus: 'libra' }],
  ['shubha-kartari', 'one side', { venus: 'taurus' }],
])('%s is not formed by %s', (id, _description, changes) => {
  expect(findYogaPlacements(id, changes)).toEqual([]);
});

test('a placement records the house that the rule counted', () => {
  const [, jupiter] = findYogaPlacements('gaja-kesari', { jupiter: 'taurus' });

  expect(jupiter.position).toEqual({ house: 10, origin: 'moon' });
});
