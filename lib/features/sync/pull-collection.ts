import { and, eq, type SQL } from 'drizzle-orm';

import type { PullReply, SyncCollection } from '@/lib/contract/sync';
import { syncCursors } from '@/lib/platform/storage/schema';

import type { AccountScope, SyncContext } from './sync-context';
import { deleteUnreadableRecords, storePulledRecords } from './unreadable-records';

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

async function resetPull(scope: AccountScope, collection: SyncCollection): Promise<void> {
  await scope.database.delete(syncCursors).where(filterCursor(scope.ownerId, collection));
  await deleteUnreadableRecords(scope, collection);
}

async function storePage(
  scope: AccountScope,
  collection: SyncCollection,
  { records, cursor }: PullReply,
): Promise<void> {
  await storePulledRecords(scope, collection, records);
  await scope.database
    .insert(syncCursors)
    .values({ ownerId: scope.ownerId, collection, cursor })
    .onConflictDoUpdate({ target: [syncCursors.ownerId, syncCursors.collection], set: { cursor } });
}

/** Stores each page together with its cursor. After a server restore it deletes the cursor. */
export async function pullCollection(
  { backend, token, runTransaction }: SyncContext,
  collection: SyncCollection,
  startCursor: string | null,
): Promise<'complete' | 'reset'> {
  let cursor = startCursor;
  while (true) {
    const page = await backend.pullRecords(token, collection, { cursor });
    if (page.reset) {
      await runTransaction((scope) => resetPull(scope, collection));
      return 'reset';
    }
    await runTransaction((scope) => storePage(scope, collection, page));
    if (!page.hasMore) return 'complete';
    cursor = page.cursor;
  }
}
