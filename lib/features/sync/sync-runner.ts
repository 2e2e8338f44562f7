import { getTableName } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import { BackendError, isUnauthorizedError } from '@/lib/platform/services/backend';
import type { TokenStorage, Unsubscribe } from '@/lib/platform/services/device';
import type { Services } from '@/lib/platform/services/services';
import { clearPendingRequests } from '@/lib/platform/session/pending-requests';

import type { RejectionReason } from './push-collection';
import { countPendingChanges, SYNCED_TABLES } from './record-counts';
import { SyncScheduler } from './sync-scheduler';

export type AccountServices = Pick<Services, 'store' | 'backend' | 'createId' | 'tokenStorage'>;

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last run left work undone, or null. */
  problem: 'connection' | 'storage' | RejectionReason | null;
  /** The cause of a `connection` or `storage` problem. */
  error?: unknown;
}

const IDLE_STATUS: SyncStatus = { isSyncing: false, problem: null };

export const syncStatusStore = createStore<SyncStatus>(() => IDLE_STATUS);

let activeSync: { scheduler: SyncScheduler; unsubscribe: Unsubscribe } | null = null;

/** A phone restored from a backup has the session but not its token, which counts as a 401. */
export async function requireToken(tokenStorage: TokenStorage): Promise<string> {
  const token = await tokenStorage.getToken();
  if (token === null) throw new BackendError('unauthorized');
  return token;
}

/** Syncs the account now and after each local change, until `stopSync` is called. */
export function startSync(
  services: AccountServices,
  ownerId: string,
  onUnauthorized: () => Promise<void>,
): void {
  async function runSync(signal: AbortSignal): Promise<void> {
    syncStatusStore.setState({ isSyncing: true });
    try {
      // Loaded by the first run, so that a guest's start-up does not evaluate it.
      const { syncAccount } = await import('./sync-account');
      const token = await requireToken(services.tokenStorage);
      const { rejection } = await syncAccount(services, { ownerId, token, signal });
      if (signal.aborted) return;
      syncStatusStore.setState({ isSyncing: false, problem: rejection });
      // The token still works, so the server has not applied an `unconfirmedChange`.
      await clearPendingRequests();
    } catch (error) {
      // The failure of an aborted run must not affect the session that has replaced it.
      if (signal.aborted) throw error;
      const problem = error instanceof BackendError ? 'connection' : 'storage';
      syncStatusStore.setState({ isSyncing: false, problem, error });
      if (isUnauthorizedError(error)) await onUnauthorized();
      throw error;
    }
  }

  async function hasPendingChanges(): Promise<boolean> {
    const counts = await services.store.read((database) => countPendingChanges(database, ownerId));
    return counts.length > 0;
  }

  stopSync();
  const scheduler = new SyncScheduler({ runSync, hasPendingChanges });
  const unsubscribe = services.store.subscribe((tableNames) => {
    if (SYNCED_TABLES.some((table) => tableNames.has(getTableName(table))))
      scheduler.notifyChange();
  });
  activeSync = { scheduler, unsubscribe };
  syncStatusStore.setState({ isSyncing: true });
  requestSync();
}

/** Returns at once. A reply that is still in flight is discarded without a database access. */
export function stopSync(): void {
  activeSync?.scheduler.stop();
  activeSync?.unsubscribe();
  activeSync = null;
  syncStatusStore.setState(IDLE_STATUS);
}

/** Starts a run if sync is active. Its outcome appears in `syncStatusStore`. */
export function requestSync(): void {
  void activeSync?.scheduler.syncNow();
}

/** Starts a run, and rejects if it fails. */
export async function waitForSync(): Promise<void> {
  if (!activeSync) throw new Error('waitForSync requires startSync');
  await activeSync.scheduler.syncNow();
}
