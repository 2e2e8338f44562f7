import { and, eq, isNotNull, isNull, or, sql, type Column, type SQL } from 'drizzle-orm';

import type { BirthProfile, Conversation, Message, SavedItem } from '@/lib/contract/records';

import type { Database } from './local-store';
import {
  conversations,
  messages,
  profiles,
  savedItems,
  tombstones,
  type RecordKind,
} from './schema';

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

const NEW_MUTATION_ID = sql<string>`lower(hex(randomblob(16)))`;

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
    .values({ ...values, ownerId, baseRevision: 0, syncState: ownerId ? 'pending' : 'local' })
    .onConflictDoUpdate({
      target: table.id,
      set: {
        ...values,
        ownerId: table.ownerId,
        baseRevision: table.baseRevision,
        syncState: sql`case when ${table.ownerId} is null then 'local' else 'pending' end`,
      },
    });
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
      mutationId: NEW_MUTATION_ID.as('mutation_id'),
    })
    .from(table)
    .where(and(condition, isNotNull(table.ownerId)));
  await database.insert(tombstones).select(ownedRecords).onConflictDoNothing();
  await database.delete(table).where(condition);
}
