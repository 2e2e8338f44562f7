import { ARTICLES } from '@/content/hi/learn/articles';
import { GLOSSARY } from '@/content/hi/learn/glossary';
import { ARTICLE_IDS } from '@/lib/features/glossary/term-ids';
import { createArticleLibrary } from '@/lib/features/learn/library';
import { loadLanguage } from '@/lib/platform/i18n/language-packs';
import { createLocale } from '@/lib/platform/i18n/locale';

const library = createArticleLibrary({ articles: ARTICLES, glossary: GLOSSARY });

let locale;
let searchArticles;
beforeAll(async () => {
  await loadLanguage('hi');
  locale = createLocale('hi', 'english');
  searchArticles = await library.createArticleSearch(locale);
});

const findArticleIds = (predicate) =>
  ARTICLE_IDS.filter((id) => predicate(library.getArticle(id, locale)));

test.each([
  ['शनि', 'saturn'],
  ['Saturn', 'saturn'],
  ['shani', 'saturn'],
  ['कुम्भ', 'aquarius'],
  ['सातवाँ भाव', 'house-7'],
])('a search for %s finds %s first', (query, expectedId) => {
  expect(searchArticles(query)[0].id).toBe(expectedId);
});

test('every term has a name of its own', () => {
  const names = library.listGlossaryEntries(locale).map(({ name }) => name);

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

test('a term shows its English name without a Latin transliteration', () => {
  expect(library.getArticle('saturn', locale).otherNames).toEqual(['Saturn']);
});

test.each([
  ['ashtakavarga', '337 बिंदु'],
  ['matching', '36 गुण'],
])('the %s article states its total as %s', (id, expectedTotal) => {
  expect(library.getArticle(id, locale).facts.map(({ value }) => value)).toContain(expectedTotal);
});

test('no definition is longer than 50 words', () => {
  expect(
    Object.values(GLOSSARY).filter(({ definition }) => definition.split(' ').length > 50),
  ).toEqual([]);
});

test('every article has 200 to 500 words', () => {
  const isOutOfRange = ({ introduction, sections, question }) => {
    const { length } = [introduction, ...sections.map(({ text }) => text), question]
      .join(' ')
      .split(' ');
    return length < 200 || length > 500;
  };

  expect(findArticleIds(isOutOfRange)).toEqual([]);
});

test('fact labels are unique within an article', () => {
  expect(
    findArticleIds(({ facts }) => new Set(facts.map(({ label }) => label)).size < facts.length),
  ).toEqual([]);
});
