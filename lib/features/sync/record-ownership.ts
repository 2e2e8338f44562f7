import { and, desc, eq, exists, inArray, ne, or, type SQL } from 'drizzle-orm';

import type { User } from '@/lib/contract/auth';
import { RECORD_KINDS, type RecordKind } from '@/lib/contract/record-registry';
import { replacePersonalIds } from '@/lib/platform/session/personal-state';
import type { Database } from '@/lib/platform/storage/local-store';
import { detachRecords, updateReferences } from '@/lib/platform/storage/record-ids';
import {
  filterLocalRecords,
  filterVisible,
  NEW_UUID,
  RECORD_TABLES,
  type RecordTable,
} from '@/lib/platform/storage/records';
import {
  syncAccounts,
  syncConflicts,
  syncCursors,
  tombstones,
  unreadableRecords,
} from '@/lib/platform/storage/schema';

import type { AccountScope } from './sync-context';

type Account = Pick<User, 'uid' | 'email'>;

const ACCOUNT_COLUMNS = { uid: syncAccounts.ownerId, email: syncAccounts.email };
const SYNC_STATE_TABLES = [tombstones, syncAccounts, syncCursors, syncConflicts, unreadableRecords];

/** Gives every guest record to the account and queues it for upload. Call it after a sync. */
export async function adoptGuestRecords(database: Database, ownerId: string): Promise<void> {
  for (const table of Object.values(RECORD_TABLES)) {
    await database
      .update(table)
      .set({ ownerId, syncState: 'pending', mutationId: NEW_UUID })
      .where(filterLocalRecords(table, ownerId));
  }
}

/** Turns an account's records into guest records with new ids, and deletes its sync state. */
export async function releaseAccountRecords(database: Database, ownerId: string): Promise<void> {
  const newIds = new Map<string, string>();
  for (const kind of RECORD_KINDS) {
    const isOwned = eq(RECORD_TABLES[kind].ownerId, ownerId);
    for (const [oldId, id] of await detachRecords(database, kind, isOwned)) newIds.set(oldId, id);
    await database.update(RECORD_TABLES[kind]).set({ ownerId: null }).where(isOwned);
  }
  await updateReferences(database, newIds, (table) => filterVisible(table, null));
  for (const table of SYNC_STATE_TABLES) {
    await database.delete(table).where(eq(table.ownerId, ownerId));
  }
  await replacePersonalIds(newIds);
}

/**
 * Gives new ids to the local records and other accounts' records that hold any of `ids`. Imports by
 * version 1 kept their ids, so such records exist on devices and in accounts.
 */
export async function detachCollidingRecords(
  { database, ownerId }: AccountScope,
  kind: RecordKind,
  ids: string[],
): Promise<void> {
  const filterForeign = (table: RecordTable): SQL | undefined =>
    or(eq(table.syncState, 'local'), ne(table.ownerId, ownerId));
  const table = RECORD_TABLES[kind];
  const isColliding = and(inArray(table.id, ids), filterForeign(table));
  if ((await database.$count(table, isColliding)) === 0) return;

  // Without its cursors, the other account pulls these records again at its next sign-in.
  const ownerIds = database.select({ ownerId: table.ownerId }).from(table).where(isColliding);
  await database.delete(syncCursors).where(inArray(syncCursors.ownerId, ownerIds));
  await updateReferences(database, await detachRecords(database, kind, isColliding), filterForeign);
}

/** Returns the earlier account with the same address, if any, which must have been deleted. */
export async function registerAccount(
  database: Database,
  { uid, email }: Account,
): Promise<Account | undefined> {
  await database.insert(syncAccounts).values({ ownerId: uid, email }).onConflictDoNothing();
  const [predecessor] = await database
    .select(ACCOUNT_COLUMNS)
    .from(syncAccounts)
    .where(and(eq(syncAccounts.email, email), ne(syncAccounts.ownerId, uid)));
  return predecessor;
}

/** The accounts that have records on this device, the most recently synced first. */
export async function selectAccountsWithRecords(database: Database): Promise<Account[]> {
  const hasRecords = Object.values(RECORD_TABLES).map((table) =>
    exists(
      database.select({ id: table.id }).from(table).where(eq(table.ownerId, syncAccounts.ownerId)),
    ),
  );
  return database
    .select(ACCOUNT_COLUMNS)
    .from(syncAccounts)
    .where(or(...hasRecords))
    .orderBy(desc(syncAccounts.lastSyncedAt));
}
