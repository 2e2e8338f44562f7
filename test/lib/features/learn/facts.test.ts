import { ARTICLE_IDS_BY_CATEGORY } from '@/lib/features/glossary/term-ids';
import { buildCalculatedFacts } from '@/lib/features/learn/facts/calculated-facts';
import { createLocale } from '@/lib/platform/i18n/locale';

function getFactValue(id, label) {
  const facts = buildCalculatedFacts(id, createLocale('en', 'english'));
  return facts.find((fact) => fact.label === label)?.value;
}

// The expected values are the classical ones, written out independently of lib/domain/astrology.
test.each([
  ['aries', 'Ruler', 'Mars'],
  ['aries', 'Debilitated here', 'Saturn'],
  ['leo', 'Exalted here', 'None'],
  ['scorpio', 'Element', 'Water'],
  ['taurus', 'Nakshatras', 'Krittika, Rohini and Mrigashira'],
  ['ashwini', 'Begins', 'Aries 0°00′'],
  ['krittika', 'Begins', 'Aries 26°40′'],
  ['krittika', 'Ends', 'Taurus 10°00′'],
  ['revati', 'Ends', 'Pisces 30°00′'],
  ['pushya', 'Lord', 'Saturn'],
  ['magha', 'Gana', 'Rakshasa'],
  ['ashwini', 'Yoni', 'Horse'],
  ['mars', 'Rules', 'Aries and Scorpio'],
  ['mars', 'Exalted', 'Capricorn, highest at 28°'],
  ['mercury', 'Moolatrikona', 'Virgo 15° to 20°'],
  ['moon', 'Enemies', 'None'],
  ['saturn', 'Aspects', 'The 3rd, 7th and 10th from itself'],
  ['rahu', 'Nakshatras', 'Ardra, Swati and Shatabhisha'],
  ['house-6', 'Opposite', '12th house'],
  ['house-7', 'Opposite', '1st house'],
  ['house-6', 'Dusthana', 'Together with the 8th and 12th'],
  ['venus-dasha', 'Length', '20 years'],
  ['ketu-dasha', 'Comes after', 'Mercury'],
  ['mercury-dasha', 'Followed by', 'Ketu'],
  ['vimshottari-dasha', 'Total', '120 years'],
  ['nakshatras-and-padas', 'One nakshatra', '13°20′'],
  ['divisional-charts', 'One navamsa', '3°20′'],
  ['ashtakavarga', 'Jupiter', '56 points'],
  ['ashtakavarga', 'Total', '337 points'],
  ['matching', 'Varna', '1 point'],
  ['ayanamsas-and-nodes', 'Lahiri ayanamsa in 2000', '23°51′'],
])('%s: %s is %s', (id, label, expected) => {
  expect(getFactValue(id, label)).toBe(expected);
});

test('every nakshatra begins and ends on a multiple of 20 arcminutes', () => {
  const edges = ARTICLE_IDS_BY_CATEGORY.nakshatras.flatMap((id) => [
    getFactValue(id, 'Begins'),
    getFactValue(id, 'Ends'),
  ]);

  expect(edges.filter((edge) => !/ \d+°[024]0′$/.test(edge))).toEqual([]);
});

test.each(['rahu', 'ketu'])('%s is given no exaltation', (node) => {
  expect(getFactValue(node, 'Exalted')).toBeUndefined();
});
