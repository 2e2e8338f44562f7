import { ENGLISH_STRINGS as strings } from '@/content/en/strings';
import { ARTICLE_IDS } from '@/lib/features/glossary/term-ids';
import { createLocale } from '@/lib/platform/i18n/locale';
import { articleLibrary } from '@/test/support/article-library';
import { locale } from '@/test/support/locale';

const { createArticleSearch, createTermSearch, getArticlePreview, listGlossaryEntries } =
  articleLibrary;
let searchArticles;
let searchTerms;

beforeAll(async () => {
  searchArticles = await createArticleSearch(locale);
  searchTerms = await createTermSearch(listGlossaryEntries(locale), locale);
});

describe.each(
  Object.entries({
    'English names': { saturn: 'saturn', '  LEO ': 'leo', saggitarius: 'sagittarius' },
    'Sanskrit names': { shani: 'saturn', brihaspati: 'jupiter', vrishchika: 'scorpio' },
    'Hindi and Nepali forms': {
      mesh: 'aries',
      mangal: 'mars',
      bishakha: 'vishakha',
      'uttar falguni': 'uttara-phalguni',
    },
    'other spellings': {
      aswini: 'ashwini',
      moola: 'mula',
      swathi: 'swati',
      kritika: 'krittika',
      poorvashada: 'purva-ashadha',
      'sadhe saati': 'sade-sati',
      sadesati: 'sade-sati',
      ayanamsha: 'ayanamsas-and-nodes',
    },
    'southern names': { thiruvonam: 'shravana', tiruvathirai: 'ardra', kettai: 'jyeshtha' },
    diacritics: { Śani: 'saturn', Kṛttikā: 'krittika', Vṛścika: 'scorpio', Candra: 'moon' },
    Devanagari: {
      शनि: 'saturn',
      चंद्र: 'moon',
      मङ्गल: 'mars',
      राहू: 'rahu',
      पंचांग: 'panchanga',
      पूर्वाषाढा: 'purva-ashadha',
    },
    'a name with its category': {
      'mesha rasi': 'aries',
      'shani dasha': 'saturn-dasha',
      'rohini nakshatra': 'rohini',
    },
    houses: {
      '7th house': 'house-7',
      'house 7': 'house-7',
      'house 1': 'house-1',
      '11th': 'house-11',
      tenth: 'house-10',
    },
    'terms inside an article': {
      manglik: 'matching',
      d9: 'divisional-charts',
      lagna: 'why-birth-time-matters',
      'rahu kalam': 'hours-of-the-day',
    },
    'the values of a term': {
      'Gaja Kesari': 'yogas',
      'gajakesari yoga': 'yogas',
      D10: 'divisional-charts',
      'd-10': 'divisional-charts',
      dasamsa: 'divisional-charts',
      vishti: 'panchanga',
    },
    questions: { 'what is rahu': 'rahu', 'What does my 7th house mean?': 'house-7' },
    misspellings: {
      ascendent: 'why-birth-time-matters',
      jupitor: 'jupiter',
      capricon: 'capricorn',
    },
    'words of the text': { 'mercury retrograde': 'mercury' },
    'half-typed names': { mo: 'moon', sat: 'saturn', ve: 'venus' },
    'symbols and deities': { vishnu: 'shravana', lotus: 'anuradha' },
  }),
)('searching by %s', (_kind, expectedIds) => {
  test.each(Object.entries(expectedIds))('"%s" finds %s first', (text, expectedId) => {
    expect(searchArticles(text)[0]?.id).toBe(expectedId);
  });
});

test.each(['english', 'sanskrit'])(
  'every article is the first result for its %s title',
  async (style) => {
    const styledNames = createLocale('en', style);
    const search = await createArticleSearch(styledNames);

    const missedIds = ARTICLE_IDS.filter(
      (id) => search(getArticlePreview(id, styledNames).title)[0]?.id !== id,
    );

    expect(missedIds).toEqual([]);
  },
);

test.each(['', '   ', '.*', '(', '🙂', 'zzzz'])('"%s" finds no article', (text) => {
  expect(searchArticles(text)).toEqual([]);
});

test.each([
  ['vakri', 'retrograde'],
  ['bhukti', 'antardasha'],
  ['लग्न', 'ascendant'],
  ['neech', 'debilitated'],
  ['thithi', 'tithi'],
  ['ascendent', 'ascendant'],
  ['mean node', 'mean-node'],
  ['D10', 'divisional-chart'],
])('"%s" finds the term %s first', (text, expectedId) => {
  expect(searchTerms(text)[0]?.id).toBe(expectedId);
});

test('every term is the first result for its name', () => {
  const missedEntries = listGlossaryEntries(locale).filter(
    ({ id, name }) => searchTerms(name)[0]?.id !== id,
  );

  expect(missedEntries).toEqual([]);
});

test('every name of a term finds the term’s article', () => {
  const missedNames = listGlossaryEntries(locale).flatMap((entry) =>
    [entry.name, ...entry.otherNames, ...entry.aliases].filter(
      (name) => !searchArticles(name).some(({ id }) => id === entry.articleId),
    ),
  );

  expect(missedNames).toEqual([]);
});

const listStrings = (value) =>
  typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings);
const listNames = (entries) => Object.values(entries).map(({ name }) => name);

test.each([
  ['yogas', listNames(strings.yogas.definitions)],
  ['divisional-charts', listNames(strings.divisions.charts)],
  ['panchanga', listStrings(strings.panchanga.names)],
  ['hours-of-the-day', listStrings(strings.panchanga.hours.names)],
  ['matching', [...listNames(strings.matching.kootas), ...listStrings(strings.matching.values)]],
  ['planet-condition', listStrings([strings.condition.dignities, strings.condition.combust])],
  ['ayanamsas-and-nodes', listStrings([strings.chart.ayanamsas, strings.chart.nodes])],
])('the article %s is among the first three results for each name on its screen', (id, names) => {
  const missedNames = names.filter(
    (name) =>
      !searchArticles(name)
        .slice(0, 3)
        .some((article) => article.id === id),
  );

  expect(missedNames).toEqual([]);
});

test.each([
  ['एकादशी', 'tithi'],
  ['कार्तिक', 'lunar-month'],
])('%s, which the English text has only in Latin letters, finds its term', (query, expectedId) => {
  expect(searchTerms(query).map(({ id }) => id)).toContain(expectedId);
});
