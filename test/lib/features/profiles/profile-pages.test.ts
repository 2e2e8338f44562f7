import { selectProfiles } from '@/lib/features/profiles/profile-pages';
import { buildSearchIndex, searchProfiles } from '@/lib/features/profiles/profile-search';
import { LIST_PAGE_SIZE } from '@/lib/platform/storage/page-size';
import { insertRecords } from '@/lib/platform/storage/records';
import { createMemoryStore } from '@/test/support/memory-store';
import { buildProfile } from '@/test/support/records';

const ME_MARK = { markedAsMeAt: '2026-01-01T00:00:00.000Z' };
const LIBRARY = [
  { name: 'Zoë O’Brien', birthDate: '1970-01-01', groupName: 'Friends' },
  { name: 'indira', birthDate: '1999-01-01', note: 'Time from the hospital record' },
  { name: 'आशा', birthDate: '1950-01-01', placeLabel: 'Pune, Maharashtra, India' },
  { name: 'Ravi', birthDate: '1985-01-01', groupName: 'Family', ...ME_MARK },
].map((fields, index) => buildProfile({ ...fields, createdAt: new Date(index).toISOString() }));

function queryLibrary(profiles, query) {
  return createMemoryStore().write(async (database) => {
    await insertRecords(database, 'profile', profiles, null);
    return query(database);
  });
}

function listNames({ searchText = '', ...options }) {
  return queryLibrary(LIBRARY, async (database) => {
    const rowIdsJson = searchProfiles(await buildSearchIndex(database, null), searchText);
    const rows = await selectProfiles(database, null, undefined, {
      sortOrder: 'name',
      rowIdsJson,
      ...options,
    });
    return rows.map(({ name }) => name);
  });
}

test.each([
  ['name', ['Ravi', 'indira', 'Zoë O’Brien', 'आशा']],
  ['birthDate', ['Ravi', 'आशा', 'Zoë O’Brien', 'indira']],
  ['newest', ['Ravi', 'आशा', 'indira', 'Zoë O’Brien']],
])('the order %s lists "Me" first', async (sortOrder, expected) => {
  expect(await listNames({ sortOrder })).toEqual(expected);
});

test.each([
  ['ZOE', ['Zoë O’Brien']],
  ["o'bri zo", ['Zoë O’Brien']],
  ['आश', ['आशा']],
  ['pune', ['आशा']],
  ['indi', ['indira']],
  ['hospital', ['indira']],
  ['fam', ['Ravi']],
  ['1970', ['Zoë O’Brien']],
  ['avi', []],
])('the search "%s" finds %j', async (searchText, expected) => {
  expect(await listNames({ searchText })).toEqual(expected);
});

test('a group filter also applies to "Me"', async () => {
  expect(await listNames({ groupName: 'Friends' })).toEqual(['Zoë O’Brien']);
});

test.each(['name', 'birthDate', 'newest'])(
  'pages by %s hold each profile once',
  async (sortOrder) => {
    const profiles = [...LIBRARY, ...Array.from({ length: LIST_PAGE_SIZE }, () => buildProfile())];

    const rows = await queryLibrary(profiles, async (database) => {
      const firstPage = await selectProfiles(database, null, undefined, { sortOrder });
      return [
        ...firstPage,
        ...(await selectProfiles(database, null, firstPage.at(-1), { sortOrder })),
      ];
    });

    expect(rows.map(({ id }) => id).sort()).toEqual(profiles.map(({ id }) => id).sort());
  },
);
