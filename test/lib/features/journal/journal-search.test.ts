import { indexEntry, searchEntries } from '@/lib/features/journal/journal-search';
import { buildAnswer, buildLifeEvent } from '@/test/support/records';

const index = [
  buildAnswer({ kind: 'answer', id: 'cafe', text: 'Tea at the CAFÉ with Élodie, 100% calm.' }),
  buildAnswer({ kind: 'answer', id: 'hindi', text: 'नई नौकरी', question: 'What is beginning?' }),
  buildLifeEvent({ kind: 'lifeEvent', id: 'move', profileName: 'Asha' }),
  buildAnswer({ kind: 'answer', id: 'party', text: 'Holiday 🎉❤️' }),
  buildAnswer({ kind: 'answer', id: 'beach', text: 'Holiday ☀️' }),
].map(indexEntry);

test.each([
  ['elodie cafe', ['cafe']],
  ['नौकरी', ['hindi']],
  ['beginn', ['hindi']],
  ['asha 2015', ['move']],
  ['100%', ['cafe']],
  ['tea pune', []],
  ['🎉', ['party']],
  ['❤️', ['party']],
  ['holiday ☀️', ['beach']],
])('the query "%s" finds %j', (query, expected) => {
  expect(searchEntries(index, query, 'all').map(({ id }) => id)).toEqual(expected);
});

test('a filter excludes matches of the other kind', () => {
  expect(searchEntries(index, 'pune', 'answer')).toEqual([]);
});
