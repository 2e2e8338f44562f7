import { and, eq, type SQL } from 'drizzle-orm';

import type { PullReply, SyncCollection } from '@/lib/contract/sync';
import { syncCursors } from '@/lib/storage/schema';

import { storeServerRecords } from './store-server-records';
import type { AccountScope, SyncContext } from './sync-context';

function filterCursor(ownerId: string, collection: SyncCollection): SQL | undefined {
  return and(eq(syncCursors.ownerId, ownerId), eq(syncCursors.collection, collection));
}

export async function findCursor(
  { database, ownerId }: AccountScope,
  collection: SyncCollection,
): Promise<string | null> {
  const [row] = await database.select().from(syncCursors).where(filterCursor(ownerId, collection));
  return row?.cursor ?? null;
}

async function deleteCursor(
  { database, ownerId }: AccountScope,
  collection: SyncCollection,
): Promise<void> {
  await database.delete(syncCursors).where(filterCursor(ownerId, collection));
}

async function storePage(
  scope: AccountScope,
  collection: SyncCollection,
  { records, cursor }: PullReply,
): Promise<void> {
  await storeServerRecords(scope, records);
  await scope.database
    .insert(syncCursors)
    .values({ ownerId: scope.ownerId, collection, cursor })
    .onConflictDoUpdate({ target: [syncCursors.ownerId, syncCursors.collection], set: { cursor } });
}

/** Stores each page together with its cursor. After a server restore it only deletes the cursor. */
export async function pullCollection(
  { backend, token, runTransaction }: SyncContext,
  collection: SyncCollection,
  startCursor: string | null,
): Promise<'complete' | 'reset'> {
  let cursor = startCursor;
  while (true) {
    const page = await backend.pullRecords(token, collection, { cursor });
    if (page.reset) {
      await runTransaction((scope) => deleteCursor(scope, collection));
      return 'reset';
    }
    await runTransaction((scope) => storePage(scope, collection, page));
    if (!page.hasMore) return 'complete';
    cursor = page.cursor;
  }
}
