import {
  addSavedItem,
  deleteSavedItem,
  restoreSavedItems,
  selectSavedItems,
} from '@/lib/features/saved/saved-repository';
import { LIST_PAGE_SIZE } from '@/lib/platform/storage/page-size';
import { insertRecords, saveRecord } from '@/lib/platform/storage/records';
import { savedItems } from '@/lib/platform/storage/schema';
import { createMemoryStore } from '@/test/support/memory-store';
import { buildSavedItem } from '@/test/support/records';

const refId = '/guidance/career?prompt=1';

test('saving twice stores one item with the first text', async () => {
  const rows = await createMemoryStore().write(async (database) => {
    await addSavedItem(database, buildSavedItem({ refId, text: 'First' }), null);
    await addSavedItem(database, buildSavedItem({ refId, text: 'Second' }), null);
    return database.select().from(savedItems);
  });

  expect(rows).toMatchObject([{ text: 'First' }]);
});

test('an item that two devices saved is listed once', async () => {
  const items = await createMemoryStore().write(async (database) => {
    await saveRecord(database, 'saved', buildSavedItem({ refId }), 'user-1');
    await saveRecord(database, 'saved', buildSavedItem({ refId }), 'user-1');
    return selectSavedItems(database, { source: 'all' }, 'user-1');
  });

  expect(items).toHaveLength(1);
});

test('items with the same savedAt appear on exactly one page', async () => {
  const items = Array.from({ length: LIST_PAGE_SIZE + 10 }, () => buildSavedItem());

  const listedItems = await createMemoryStore().write(async (database) => {
    await insertRecords(database, 'saved', items, null);
    const selectPage = (cursor) => selectSavedItems(database, { source: 'all', cursor }, null);
    const firstPage = await selectPage(undefined);
    return [...firstPage, ...(await selectPage(firstPage.at(-1)))];
  });

  expect(listedItems.map(({ id }) => id).sort()).toEqual(items.map(({ id }) => id).sort());
});

test('undoing the deletion of an account’s local item does not queue it for upload', async () => {
  const rows = await createMemoryStore().write(async (database) => {
    await saveRecord(database, 'saved', buildSavedItem({ refId }), 'user-1', { isLocal: true });
    await restoreSavedItems(database, await deleteSavedItem(database, refId, 'user-1'));
    return database.select().from(savedItems);
  });

  expect(rows).toMatchObject([{ ownerId: 'user-1', syncState: 'local' }]);
});
