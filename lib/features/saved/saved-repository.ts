import { and, desc, eq, lt, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { SavedItem } from '@/lib/contract/records';
import type { Database } from '@/lib/platform/storage/local-store';
import { LIST_PAGE_SIZE } from '@/lib/platform/storage/page-size';
import { deleteRecords, filterVisible, saveRecord } from '@/lib/platform/storage/records';
import { savedItems } from '@/lib/platform/storage/schema';

export type SourceFilter = SavedItem['sourceType'] | 'all';

/** The sort key of the last item on the previous page. */
type SavedCursor = Pick<SavedItem, 'savedAt' | 'id'>;

export async function isItemSaved(
  database: Database,
  refId: string,
  userId: string | null,
): Promise<boolean> {
  const condition = and(eq(savedItems.refId, refId), filterVisible(savedItems, userId));
  return (await database.$count(savedItems, condition)) > 0;
}

/** Does nothing when an item with the same `refId` exists. */
export async function addSavedItem(
  database: Database,
  item: SavedItem,
  ownerId: string | null,
): Promise<void> {
  if (await isItemSaved(database, item.refId, ownerId)) return;
  await saveRecord(database, 'saved', item, ownerId);
}

export type SavedItemRow = typeof savedItems.$inferSelect;

/** Returns the deleted rows, for undo. */
export async function deleteSavedItem(
  database: Database,
  refId: string,
  userId: string | null,
): Promise<SavedItemRow[]> {
  const condition = and(eq(savedItems.refId, refId), filterVisible(savedItems, userId));
  const rows = await database.select().from(savedItems).where(condition);
  await deleteRecords(database, 'saved', condition);
  return rows;
}

/** Each row keeps the owner that it had before deletion, and stays local if it was. */
export async function restoreSavedItems(database: Database, rows: SavedItemRow[]): Promise<void> {
  for (const row of rows) {
    if (await isItemSaved(database, row.refId, row.ownerId)) continue;
    await saveRecord(database, 'saved', row, row.ownerId, { isLocal: row.syncState === 'local' });
  }
}

/** One page, newest first. An item that two devices saved independently is listed once. */
export async function selectSavedItems(
  database: Database,
  { source, cursor }: { source: SourceFilter; cursor?: SavedCursor },
  userId: string | null,
): Promise<SavedItem[]> {
  const other = alias(savedItems, 'other');
  const earlierDuplicates = database
    .select({ id: other.id })
    .from(other)
    .where(
      and(
        eq(other.refId, savedItems.refId),
        lt(other.id, savedItems.id),
        filterVisible(other, userId),
      ),
    );
  return database
    .select()
    .from(savedItems)
    .where(
      and(
        filterVisible(savedItems, userId),
        source === 'all' ? undefined : eq(savedItems.sourceType, source),
        cursor &&
          sql`(${savedItems.savedAt}, ${savedItems.id}) < (${cursor.savedAt}, ${cursor.id})`,
        notExists(earlierDuplicates),
      ),
    )
    .orderBy(desc(savedItems.savedAt), desc(savedItems.id))
    .limit(LIST_PAGE_SIZE);
}
