import { and, eq, getTableColumns, isNull, ne, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { removeNulCharacters } from '@/lib/contract/record-content';
import type { AnyContent, RecordContent, RecordKind } from '@/lib/contract/record-registry';

import type { Database } from './local-store';
import {
  anniversaries,
  answers,
  birthdays,
  conversations,
  lifeEvents,
  messages,
  profiles,
  savedItems,
  tombstones,
} from './schema';

export const RECORD_TABLES = {
  profile: profiles,
  conversation: conversations,
  message: messages,
  saved: savedItems,
  answer: answers,
  lifeEvent: lifeEvents,
  birthday: birthdays,
  anniversary: anniversaries,
} satisfies { [Kind in RecordKind]: { $inferSelect: Record<keyof RecordContent[Kind], unknown> } };
export type RecordTable = (typeof RECORD_TABLES)[RecordKind];
export type RecordRow = RecordTable['$inferSelect'];

/** A version 4 UUID, generated for each row so that one statement can write many. */
export const NEW_UUID = sql<string>`lower(printf('%s-%s-4%.3s-8%.3s-%s',
  hex(randomblob(4)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6))))`;

/** Increases in insertion order, and stays the same when a record's id changes. */
export const ROW_ID = sql<number>`rowid`;

/** The column of a field that the record registry names. */
export function getRecordColumn(kind: RecordKind, field: string): SQLiteColumn {
  return getTableColumns<SQLiteTable>(RECORD_TABLES[kind])[field];
}

export function getRecordContent(row: RecordRow & { renameId?: string | null }): AnyContent {
  const {
    ownerId,
    syncState,
    baseRevision,
    history,
    mutationId,
    recoveryCount,
    sourceId,
    isPartial,
    renameId,
    ...content
  } = row;
  return content;
}

/** The guest's records are always visible. An account's are visible only to that account. */
export function filterVisible(table: { ownerId: Column }, userId: string | null): SQL | undefined {
  return or(isNull(table.ownerId), userId ? eq(table.ownerId, userId) : undefined);
}

/** The records that `userId` can see, and that are uploaded only after the user agrees. */
export function filterLocalRecords(table: RecordTable, userId: string | null): SQL | undefined {
  return and(eq(table.syncState, 'local'), filterVisible(table, userId));
}

interface InsertOptions {
  /** A local record is uploaded only after the user agrees. The guest's records are all local. */
  isLocal?: boolean;
}

/** Inserts or updates a record. An existing one keeps its owner, and stays local if it is. */
export async function saveRecord<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  content: RecordContent[Kind],
  ownerId: string | null,
  { isLocal = ownerId === null }: InsertOptions = {},
): Promise<void> {
  const table: RecordTable = RECORD_TABLES[kind];
  const values = {
    ...removeNulCharacters<AnyContent>(content),
    mutationId: NEW_UUID,
    sourceId: null,
  };
  await database
    .insert(table)
    .values({
      ...values,
      ownerId,
      baseRevision: 0,
      history: [],
      syncState: isLocal ? 'local' : 'pending',
    })
    .onConflictDoUpdate({
      target: table.id,
      set: {
        ...values,
        ownerId: table.ownerId,
        baseRevision: table.baseRevision,
        history: table.history,
        syncState: sql`case when ${table.syncState} = 'local' then 'local' else 'pending' end`,
      },
    });
}

/** Inserts up to 500 new records in one statement. Rejects if an id already exists. */
export async function insertRecords<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  contents: (RecordContent[Kind] & { sourceId?: string | null })[],
  ownerId: string | null,
  { isLocal = ownerId === null }: InsertOptions = {},
): Promise<void> {
  if (contents.length === 0) return;
  const table: RecordTable = RECORD_TABLES[kind];
  const syncState: RecordRow['syncState'] = isLocal ? 'local' : 'pending';
  const rows = contents.map((content: AnyContent) => ({
    ...content,
    ownerId,
    syncState,
    mutationId: NEW_UUID,
  }));
  await database.insert(table).values(rows);
}

/** Deletes the records that match `condition`, leaving a tombstone for each one that syncs. */
export async function deleteRecords(
  database: Database,
  kind: RecordKind,
  condition: SQL | undefined,
): Promise<void> {
  const table = RECORD_TABLES[kind];
  const syncedRecords = database
    .select({
      kind: sql`${kind}`.as('kind'),
      id: table.id,
      ownerId: table.ownerId,
      syncState: sql`'deleted'`.as('sync_state'),
      baseRevision: table.baseRevision,
      history: table.history,
      mutationId: NEW_UUID.as('mutation_id'),
      recoveryCount: table.recoveryCount,
    })
    .from(table)
    .where(and(condition, ne(table.syncState, 'local')));
  await database
    .insert(tombstones)
    .select(syncedRecords)
    .onConflictDoUpdate({
      target: [tombstones.ownerId, tombstones.kind, tombstones.id],
      set: { syncState: 'deleted', mutationId: NEW_UUID },
    });
  await database.delete(table).where(condition);
}
