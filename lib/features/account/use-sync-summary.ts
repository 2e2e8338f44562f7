import type { UseQueryResult } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';
import { useStore } from 'zustand';

import { selectConflictNotices, type ConflictNotice } from '@/lib/features/sync/conflict-notices';
import {
  countGuestRecords,
  countPendingChanges,
  SYNCED_TABLES,
} from '@/lib/features/sync/record-counts';
import { syncStatusStore, type SyncStatus } from '@/lib/features/sync/sync-runner';
import { useLocalQuery } from '@/lib/platform/query/use-local-query';
import type { Database } from '@/lib/platform/storage/local-store';
import type { RecordCounts } from '@/lib/platform/storage/record-counts';
import { syncAccounts, syncConflicts } from '@/lib/platform/storage/schema';

export interface SyncSummary {
  lastSyncedAt: string | null;
  pendingCounts: RecordCounts;
  guestCounts: RecordCounts;
  conflicts: ConflictNotice[];
}

async function readSyncSummary(database: Database, ownerId: string): Promise<SyncSummary> {
  const [account] = await database
    .select()
    .from(syncAccounts)
    .where(eq(syncAccounts.ownerId, ownerId));
  return {
    lastSyncedAt: account?.lastSyncedAt ?? null,
    pendingCounts: await countPendingChanges(database, ownerId),
    guestCounts: await countGuestRecords(database, ownerId),
    conflicts: await selectConflictNotices(database, ownerId),
  };
}

export function useSyncSummary(userId: string): UseQueryResult<SyncSummary> {
  return useLocalQuery({
    key: ['sync-summary'],
    tables: [...SYNCED_TABLES, syncAccounts, syncConflicts],
    read: (database) => readSyncSummary(database, userId),
  });
}

export function useSyncStatus(): SyncStatus {
  return useStore(syncStatusStore);
}
