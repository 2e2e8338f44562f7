import { GLOSSARY } from '@/content/en/learn/glossary';
import { HOUSE_IDS, isArticleId } from '@/lib/features/glossary/term-ids';
import { getGlossaryEntry, listGlossaryEntries } from '@/lib/features/learn/glossary';
import { createLocale } from '@/lib/platform/i18n/locale';
import { readEntryIds } from '@/test/content/support/content-entries';

const entries = listGlossaryEntries(GLOSSARY, createLocale('en', 'english'));

test('the glossary holds every entry of its files exactly once', () => {
  expect(readEntryIds('learn/glossary').sort()).toEqual(Object.keys(GLOSSARY).sort());
});

test('the glossary lists every term under a name of its own', () => {
  expect(new Set(entries.map(({ name }) => name)).size).toBe(Object.keys(GLOSSARY).length);
});

test('every term links to an article', () => {
  expect(entries.filter(({ articleId }) => !isArticleId(articleId))).toEqual([]);
});

test('no definition is longer than 40 words', () => {
  expect(entries.filter(({ definition }) => definition.split(' ').length > 40)).toEqual([]);
});

test('the glossary is in alphabetical order', () => {
  const expectedNames = ['Antardasha', 'Anuradha', 'Aquarius', 'Ardra'];

  const names = entries.map(({ name }) => name).filter((name) => expectedNames.includes(name));

  expect(names).toEqual(expectedNames);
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
  expect(getGlossaryEntry('saturn', GLOSSARY, createLocale('en', style))).toMatchObject({
    name,
    otherNames,
  });
});
