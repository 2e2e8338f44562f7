import { insertIntoPages } from '@/lib/features/saved/saved-pages';
import { buildSavedItem } from '@/test/support/records';

const buildItem = (day) =>
  buildSavedItem({ refId: `/learn/${day}`, savedAt: `2024-01-0${day}T00:00:00.000Z` });
const getDay = ({ savedAt }) => new Date(savedAt).getUTCDate();

test.each([
  [9, [9, 8, 6, 4, 2]],
  [5, [8, 6, 5, 4, 2]],
  [3, [8, 6, 4, 3, 2]],
  [1, [8, 6, 4, 2, 1]],
])('an item saved on day %i is inserted newest first', (day, expectedDays) => {
  const pages = [[8, 6].map(buildItem), [4, 2].map(buildItem)];

  expect(insertIntoPages(pages, buildItem(day)).flat().map(getDay)).toEqual(expectedDays);
});

test('an item that is already listed is not duplicated', () => {
  expect(insertIntoPages([[buildItem(1)]], buildItem(1)).flat()).toHaveLength(1);
});
