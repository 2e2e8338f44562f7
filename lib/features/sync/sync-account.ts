import { eq } from 'drizzle-orm';

import { SYNC_COLLECTIONS, type SyncCollection } from '@/lib/contract/sync';
import type { Services } from '@/lib/platform/services/services';
import { syncAccounts } from '@/lib/platform/storage/schema';

import { mergeDuplicates } from './merge-duplicates';
import { findCursor, pullCollection } from './pull-collection';
import { pushCollection, type RejectionReason } from './push-collection';
import { recoverConversations } from './recover-records';
import type { AccountScope, SyncContext } from './sync-context';
import { queueReupload } from './sync-states';
import { retryUnreadableRecords } from './unreadable-records';

interface SyncRequest {
  ownerId: string;
  token: string;
  /** Once it is aborted, the run starts no further transaction. */
  signal?: AbortSignal;
}

async function syncCollection(
  context: SyncContext,
  collection: SyncCollection,
): Promise<RejectionReason | null> {
  const cursor = await context.runTransaction((scope) => findCursor(scope, collection));
  // Without a cursor, a restore may have removed records that this device regards as synced.
  if (!cursor) await context.runTransaction((scope) => queueReupload(scope, collection));
  let pushOutcome = await pushCollection(context, collection);
  const outcome = await pullCollection(context, collection, cursor);
  if (outcome === 'reset') return syncCollection(context, collection);
  const unreadableCount = await retryUnreadableRecords(context, collection);
  if (pushOutcome.hasConflicts) {
    // Resolving needs the pulled records. The first push resolves, and the second sends the results.
    await pushCollection(context, collection, { resolvesConflicts: true });
    pushOutcome = await pushCollection(context, collection);
  }
  return unreadableCount > 0 ? 'malformed' : pushOutcome.rejection;
}

async function finishSync(scope: AccountScope): Promise<void> {
  await recoverConversations(scope);
  await mergeDuplicates(scope);
  await scope.database
    .update(syncAccounts)
    .set({ lastSyncedAt: new Date().toISOString() })
    .where(eq(syncAccounts.ownerId, scope.ownerId));
}

/** Pushes and pulls every collection once. It can be interrupted at any point and run again. */
export async function syncAccount(
  { store, backend, createId }: Pick<Services, 'store' | 'backend' | 'createId'>,
  { ownerId, token, signal }: SyncRequest,
): Promise<{ rejection: RejectionReason | null }> {
  const context: SyncContext = {
    backend,
    token,
    async runTransaction(work) {
      if (signal?.aborted) throw new Error('Sync was aborted');
      return store.write((database) => work({ database, ownerId, createId }));
    },
  };

  let rejection: RejectionReason | null = null;
  for (const collection of SYNC_COLLECTIONS) {
    rejection = (await syncCollection(context, collection)) ?? rejection;
  }
  await context.runTransaction(finishSync);
  return { rejection };
}
