import concepts from '@/content/en/learn/glossary/concepts.json';
import subjects from '@/content/en/learn/glossary/subjects.json';
import { HOUSE_IDS, isArticleId, TERM_IDS } from '@/lib/features/glossary/term-ids';
import { getGlossaryEntry, listGlossaryEntries } from '@/lib/features/learn/glossary';
import { createLocale } from '@/lib/platform/i18n/locale';

const entries = listGlossaryEntries(createLocale('en', 'english'));

test('the content holds exactly one definition for each term id', () => {
  expect([...Object.keys(subjects), ...Object.keys(concepts)].sort()).toEqual(
    [...new Set(TERM_IDS)].sort(),
  );
});

test('the glossary lists every term under a name of its own', () => {
  expect(new Set(entries.map(({ name }) => name)).size).toBe(TERM_IDS.length);
});

test('every term links to an article', () => {
  expect(entries.filter(({ articleId }) => !isArticleId(articleId))).toEqual([]);
});

test('no definition is longer than 40 words', () => {
  expect(entries.filter(({ definition }) => definition.split(' ').length > 40)).toEqual([]);
});

test('the glossary is in alphabetical order', () => {
  expect(entries.slice(0, 4).map(({ name }) => name)).toEqual([
    'Antardasha',
    'Anuradha',
    'Aquarius',
    'Ardra',
  ]);
});

test('the twelve houses follow "House" in numerical order', () => {
  const ids = entries.map(({ id }) => id);
  const startIndex = ids.indexOf('house') + 1;

  expect(ids.slice(startIndex, startIndex + 12)).toEqual(HOUSE_IDS);
});

test.each([
  ['english', 'Saturn', ['Shani', 'शनि']],
  ['sanskrit', 'Shani', ['Saturn', 'शनि']],
])('with %s names, %s is shown with its other names', (style, name, otherNames) => {
  expect(getGlossaryEntry('saturn', createLocale('en', style))).toMatchObject({
    name,
    otherNames,
  });
});
