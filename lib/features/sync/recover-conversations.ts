import { and, eq, exists, ne, notExists } from 'drizzle-orm';

import type { Conversation } from '@/lib/contract/records';
import { getLocale } from '@/lib/platform/settings/use-locale';
import { insertRecords } from '@/lib/platform/storage/records';
import { conversations, messages, tombstones } from '@/lib/platform/storage/schema';

import { recoverRecord } from './resolve-conflict';
import { filterTombstonesByState } from './select-mutations';
import type { AccountScope } from './sync-context';

type Tombstone = typeof tombstones.$inferSelect;

async function selectTombstonesWithMessages({
  database,
  ownerId,
}: AccountScope): Promise<Tombstone[]> {
  const remainingMessages = database
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.conversationId, tombstones.id), eq(messages.ownerId, ownerId)));
  const liveConversation = database
    .select({ id: conversations.id })
    .from(conversations)
    .where(eq(conversations.id, tombstones.id));
  const isConfirmed = filterTombstonesByState(ownerId, 'conversation', 'synced');
  return database
    .select()
    .from(tombstones)
    .where(and(isConfirmed, exists(remainingMessages), notExists(liveConversation)));
}

async function recoverConversation(scope: AccountScope, tombstone: Tombstone): Promise<void> {
  const { database, ownerId } = scope;
  const isOrphan = and(eq(messages.conversationId, tombstone.id), eq(messages.ownerId, ownerId));
  const [firstMessage] = await database
    .select()
    .from(messages)
    .where(and(isOrphan, ne(messages.status, 'failed')))
    .orderBy(messages.createdAt)
    .limit(1);
  if (!firstMessage) {
    // Failed questions are never uploaded, so no other device could delete them.
    await database.delete(messages).where(isOrphan);
    return;
  }

  const conversation: Conversation = {
    id: tombstone.id,
    profileId: null,
    title: getLocale().t('account:conflicts.recoveredTitle'),
    provider: '',
    model: '',
    createdAt: firstMessage.createdAt,
    updatedAt: firstMessage.createdAt,
  };
  await insertRecords(database, 'conversation', [conversation], ownerId);
  await recoverRecord(scope, tombstone, tombstone);
}

/** Restores each deleted conversation that has messages which the deleting device had not seen. */
export async function recoverConversations(scope: AccountScope): Promise<void> {
  for (const tombstone of await selectTombstonesWithMessages(scope)) {
    await recoverConversation(scope, tombstone);
  }
}
