import { and, eq, getTableColumns, inArray, isNull, ne, sql } from 'drizzle-orm';
import { alias, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { User } from '@/lib/contract/auth';
import type { RecordKind } from '@/lib/contract/sync';
import type { Database } from '@/lib/platform/storage/local-store';
import { NEW_MUTATION_ID, RECORD_KINDS, RECORD_TABLES } from '@/lib/platform/storage/records';
import {
  idAliases,
  syncAccounts,
  syncConflicts,
  syncCursors,
  tombstones,
  unreadableRecords,
} from '@/lib/platform/storage/schema';

import { reassignChildren } from './id-collisions';

const BOOKKEEPING_TABLES = [
  tombstones,
  syncAccounts,
  syncCursors,
  syncConflicts,
  unreadableRecords,
  idAliases,
];

/** Sync columns, and the columns that an alias changes. */
const UNCOMPARED_COLUMNS = [
  'id',
  'refId',
  'ownerId',
  'syncState',
  'baseRevision',
  'history',
  'mutationId',
  'renameId',
];

/** Deletes each guest record that the account already has, with the same remote id and content. */
async function mergeDuplicates(
  database: Database,
  ownerId: string,
  kind: RecordKind,
): Promise<void> {
  const guestTable: SQLiteTable = RECORD_TABLES[kind];
  const ownedTable: SQLiteTable = alias(guestTable, 'owned');
  const guest = getTableColumns(guestTable);
  const owned = getTableColumns(ownedTable);
  const columnsAreEqual = Object.keys(guest)
    .filter((name) => !UNCOMPARED_COLUMNS.includes(name))
    .map((name) => sql`${guest[name]} is ${owned[name]}`);
  const duplicates = database
    .select({ remoteId: idAliases.remoteId, localId: idAliases.localId })
    .from(idAliases)
    .innerJoin(guestTable, and(eq(guest.id, idAliases.remoteId), isNull(guest.ownerId)))
    .innerJoin(ownedTable, and(eq(owned.id, idAliases.localId), eq(owned.ownerId, ownerId)))
    .where(and(eq(idAliases.ownerId, ownerId), ...columnsAreEqual))
    .as('duplicates');

  const rows = await database.select().from(duplicates);
  if (rows.length === 0) return;
  const duplicateIds = database.select({ id: duplicates.remoteId }).from(duplicates);
  await database.delete(guestTable).where(inArray(guest.id, duplicateIds));
  await reassignChildren(
    database,
    null,
    kind,
    new Map(rows.map((row) => [row.remoteId, row.localId])),
  );
}

/** Gives every guest record to the account and queues it for upload. Call it after a pull. */
export async function adoptGuestRecords(database: Database, ownerId: string): Promise<void> {
  for (const kind of RECORD_KINDS) {
    const table = RECORD_TABLES[kind];
    await mergeDuplicates(database, ownerId, kind);
    await database
      .update(table)
      .set({ ownerId, syncState: 'pending', mutationId: NEW_MUTATION_ID })
      .where(isNull(table.ownerId));
  }
}

/** Turns the records of a deleted account into guest records, and deletes its sync state. */
export async function releaseAccountRecords(database: Database, ownerId: string): Promise<void> {
  for (const table of Object.values(RECORD_TABLES)) {
    await database
      .update(table)
      .set({ ownerId: null, syncState: 'local', baseRevision: 0, history: [] })
      .where(eq(table.ownerId, ownerId));
  }
  for (const table of BOOKKEEPING_TABLES) {
    await database.delete(table).where(eq(table.ownerId, ownerId));
  }
}

/** Addresses are unique, so an earlier account with the same address must have been deleted. */
export async function registerAccount(database: Database, { uid, email }: User): Promise<void> {
  const predecessors = await database
    .select()
    .from(syncAccounts)
    .where(and(eq(syncAccounts.email, email), ne(syncAccounts.ownerId, uid)));
  for (const { ownerId } of predecessors) await releaseAccountRecords(database, ownerId);
  await database.insert(syncAccounts).values({ ownerId: uid, email }).onConflictDoNothing();
}
