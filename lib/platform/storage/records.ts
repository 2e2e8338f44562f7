import { and, eq, isNotNull, isNull, or, sql, type Column, type SQL } from 'drizzle-orm';

import type { BirthProfile, Conversation, Message, SavedItem } from '@/lib/contract/records';
import type { RecordKind } from '@/lib/contract/sync';

import type { Database } from './local-store';
import { conversations, messages, profiles, savedItems, tombstones } from './schema';

export const RECORD_TABLES = {
  profile: profiles,
  conversation: conversations,
  message: messages,
  saved: savedItems,
};
export type RecordTable = (typeof RECORD_TABLES)[RecordKind];

export interface RecordContent {
  profile: BirthProfile;
  conversation: Conversation;
  message: Message;
  saved: SavedItem;
}

export type RecordRow = RecordTable['$inferSelect'];

/** Parents come before their children. */
export const RECORD_KINDS: RecordKind[] = ['profile', 'conversation', 'message', 'saved'];

/** A version 4 UUID, generated for each row so that one statement can write many. */
export const NEW_MUTATION_ID = sql<string>`lower(printf('%s-%s-4%.3s-8%.3s-%s',
  hex(randomblob(4)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6))))`;

type SyncColumnName =
  'ownerId' | 'syncState' | 'baseRevision' | 'history' | 'mutationId' | 'renameId';

export function getRecordContent<Row extends RecordRow>(
  row: Row & { renameId?: string | null },
): Omit<Row, SyncColumnName> {
  const { ownerId, syncState, baseRevision, history, mutationId, renameId, ...content } = row;
  return content;
}

/** Signed out, every record is visible. Signed in, the guest's and that account's are. */
export function filterVisible(table: { ownerId: Column }, userId: string | null): SQL | undefined {
  return userId === null ? undefined : or(isNull(table.ownerId), eq(table.ownerId, userId));
}

/** Inserts or updates a record and queues it for sync. An existing record keeps its owner. */
export async function saveRecord<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  content: RecordContent[Kind],
  ownerId: string | null,
): Promise<void> {
  const table: RecordTable = RECORD_TABLES[kind];
  const values = { ...(content as RecordContent[RecordKind]), mutationId: NEW_MUTATION_ID };
  await database
    .insert(table)
    .values({
      ...values,
      ownerId,
      baseRevision: 0,
      history: [],
      syncState: ownerId ? 'pending' : 'local',
    })
    .onConflictDoUpdate({
      target: table.id,
      set: {
        ...values,
        ownerId: table.ownerId,
        baseRevision: table.baseRevision,
        history: table.history,
        syncState: sql`case when ${table.ownerId} is null then 'local' else 'pending' end`,
      },
    });
}

/** Inserts up to 500 new records in one statement. Rejects if an id already exists. */
export async function insertRecords<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  contents: RecordContent[Kind][],
  ownerId: string | null,
): Promise<void> {
  if (contents.length === 0) return;
  const table: RecordTable = RECORD_TABLES[kind];
  const syncState: RecordRow['syncState'] = ownerId ? 'pending' : 'local';
  const rows = contents.map((content: RecordContent[RecordKind]) => ({
    ...content,
    ownerId,
    syncState,
    mutationId: NEW_MUTATION_ID,
  }));
  await database.insert(table).values(rows);
}

/** Deletes the records that match `condition`, leaving a tombstone for each one with an owner. */
export async function deleteRecords(
  database: Database,
  kind: RecordKind,
  condition: SQL | undefined,
): Promise<void> {
  const table = RECORD_TABLES[kind];
  const ownedRecords = database
    .select({
      kind: sql`${kind}`.as('kind'),
      id: table.id,
      ownerId: table.ownerId,
      syncState: sql`'deleted'`.as('sync_state'),
      baseRevision: table.baseRevision,
      history: table.history,
      mutationId: NEW_MUTATION_ID.as('mutation_id'),
    })
    .from(table)
    .where(and(condition, isNotNull(table.ownerId)));
  await database
    .insert(tombstones)
    .select(ownedRecords)
    .onConflictDoUpdate({
      target: [tombstones.ownerId, tombstones.kind, tombstones.id],
      set: { syncState: 'deleted', mutationId: NEW_MUTATION_ID },
    });
  await database.delete(table).where(condition);
}
