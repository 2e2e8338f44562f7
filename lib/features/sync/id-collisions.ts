import { and, eq, inArray, ne, notExists, sql } from 'drizzle-orm';

import type { RecordKind, ServerRecord } from '@/lib/contract/sync';
import type { Database } from '@/lib/platform/storage/local-store';
import { RECORD_TABLES } from '@/lib/platform/storage/records';
import { conversations, messages } from '@/lib/platform/storage/schema';

import { createAliases, replaceIds, type IdMap } from './id-aliases';
import type { AccountScope } from './sync-context';

/** Points the children that `ownerId` owns (null for the guest) at their parents' new ids. */
export async function reassignChildren(
  database: Database,
  ownerId: string | null,
  parentKind: RecordKind,
  newParentIds: IdMap,
): Promise<void> {
  for (const [oldId, newId] of newParentIds) {
    if (parentKind === 'profile') {
      await database
        .update(conversations)
        .set({ profileId: newId })
        .where(
          and(eq(conversations.profileId, oldId), sql`${conversations.ownerId} is ${ownerId}`),
        );
    } else if (parentKind === 'conversation') {
      await database
        .update(messages)
        .set({ conversationId: newId })
        .where(and(eq(messages.conversationId, oldId), sql`${messages.ownerId} is ${ownerId}`));
    }
  }
}

/** An interrupted pull can leave another account's messages here without their conversation. */
async function selectReservedConversationIds(
  { database, ownerId }: AccountScope,
  ids: string[],
): Promise<{ id: string }[]> {
  const parent = database
    .select({ id: conversations.id })
    .from(conversations)
    .where(eq(conversations.id, messages.conversationId));
  return database
    .selectDistinct({ id: messages.conversationId })
    .from(messages)
    .where(
      and(inArray(messages.conversationId, ids), ne(messages.ownerId, ownerId), notExists(parent)),
    );
}

async function selectForeignIds(
  { database, ownerId }: AccountScope,
  kind: RecordKind,
  ids: string[],
): Promise<{ id: string }[]> {
  const table = RECORD_TABLES[kind];
  return database
    .select({ id: table.id })
    .from(table)
    .where(and(inArray(table.id, ids), sql`${table.ownerId} is not ${ownerId}`));
}

async function assignNewIds(
  scope: AccountScope,
  kind: RecordKind,
  occupied: { id: string }[],
): Promise<IdMap> {
  const newIds = await createAliases(
    scope,
    occupied.map(({ id }) => id),
  );
  await reassignChildren(scope.database, scope.ownerId, kind, newIds);
  return newIds;
}

/**
 * Gives a new local id to each pulled record whose id belongs to the guest or another account on
 * this device. That happens because an import keeps the ids of its records.
 */
export async function resolveIdCollisions(
  scope: AccountScope,
  kind: RecordKind,
  records: ServerRecord[],
): Promise<ServerRecord[]> {
  const ids = records.map(({ id }) => id);
  const occupied = await selectForeignIds(scope, kind, ids);
  if (kind === 'conversation') occupied.push(...(await selectReservedConversationIds(scope, ids)));

  // A message can arrive before its conversation, and must not appear in another owner's.
  const parentIds = records.flatMap((record) =>
    record.kind === 'message' && record.content ? [record.content.conversationId] : [],
  );
  const occupiedParents = await selectForeignIds(scope, 'conversation', [...new Set(parentIds)]);

  const newIds = new Map([
    ...(await assignNewIds(scope, kind, occupied)),
    ...(await assignNewIds(scope, 'conversation', occupiedParents)),
  ]);
  return records.map((record) => replaceIds(record, newIds));
}
