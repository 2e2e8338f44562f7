import { ARTICLES } from '@/content/en/learn/articles';
import { ARTICLE_IDS, ARTICLE_IDS_BY_CATEGORY } from '@/lib/features/glossary/term-ids';
import { createLocale } from '@/lib/platform/i18n/locale';
import { readEntryIds } from '@/test/content/support/content-entries';
import { articleLibrary } from '@/test/support/article-library';
import { locale } from '@/test/support/locale';

const { getArticle } = articleLibrary;

function findArticleIds(predicate) {
  return ARTICLE_IDS.filter((id) => predicate(getArticle(id, locale)));
}

function countWords({ introduction, sections, question }) {
  return [introduction, ...sections.map(({ text }) => text), question].join(' ').split(' ').length;
}

test.each([
  ['signs', 12],
  ['planets', 9],
  ['houses', 12],
  ['nakshatras', 27],
])('the %s category has %i articles', (category, expectedCount) => {
  expect(ARTICLE_IDS_BY_CATEGORY[category]).toHaveLength(expectedCount);
});

test('the content holds exactly one article for each id', () => {
  expect(readEntryIds('learn/articles').sort()).toEqual([...new Set(ARTICLE_IDS)].sort());
});

test('every related link in the content resolves', () => {
  const linkedIds = Object.values(ARTICLES).flatMap((article) => article.related);

  expect(linkedIds.filter((id) => !ARTICLE_IDS.includes(id))).toEqual([]);
});

test('every article has at least two related articles', () => {
  expect(findArticleIds(({ related }) => related.length < 2)).toEqual([]);
});

test('no article links to itself', () => {
  expect(findArticleIds(({ id, related }) => related.some((link) => link.id === id))).toEqual([]);
});

test('every article has 200 to 400 words', () => {
  expect(
    findArticleIds((article) => countWords(article) < 200 || countWords(article) > 400),
  ).toEqual([]);
});

test('every article ends with a question', () => {
  expect(findArticleIds(({ question }) => !question.endsWith('?'))).toEqual([]);
});

test('every article has at least three facts', () => {
  expect(findArticleIds(({ facts }) => facts.length < 3)).toEqual([]);
});

test('fact labels are unique within an article', () => {
  expect(
    findArticleIds(({ facts }) => new Set(facts.map(({ label }) => label)).size < facts.length),
  ).toEqual([]);
});

test('no fact shows a catalogue key or an unfilled value', () => {
  const pattern = /\{\{|undefined|NaN|[a-z]\.[a-z]/;

  expect(
    findArticleIds(({ facts }) =>
      facts.some(({ label, value }) => pattern.test(`${label} ${value}`)),
    ),
  ).toEqual([]);
});

test('titles follow the Sanskrit name setting', () => {
  expect(getArticle('saturn-dasha', createLocale('en', 'sanskrit')).title).toBe('Shani mahadasha');
});

test('a nakshatra that spans two signs links to both', () => {
  const relatedIds = getArticle('krittika', locale).related.map(({ id }) => id);

  expect(relatedIds).toEqual(expect.arrayContaining(['aries', 'taurus']));
});

test('the last article of a category leads to the first of the next', () => {
  expect(getArticle('pisces', locale).next.id).toBe('sun');
});

test('only the first article has no previous article', () => {
  expect(findArticleIds(({ previous }) => !previous)).toEqual(['what-is-jyotisha']);
});

test('only the last article has no next article', () => {
  expect(findArticleIds(({ next }) => !next)).toEqual(ARTICLE_IDS.slice(-1));
});
