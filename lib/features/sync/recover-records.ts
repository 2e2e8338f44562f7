import { and, eq, exists, ne, notExists, type Column, type SQL } from 'drizzle-orm';

import { mergeHistories } from '@/lib/contract/history';
import type { Conversation, Message } from '@/lib/contract/records';
import type { ServerRecord } from '@/lib/contract/sync';
import { getLocale } from '@/lib/platform/settings/use-locale';
import { insertRecords, RECORD_TABLES } from '@/lib/platform/storage/records';
import { conversations, messages, tombstones } from '@/lib/platform/storage/schema';

import { addConflictNotice } from './conflict-notices';
import { findRow, type Tombstone } from './local-versions';
import {
  filterRecords,
  filterTombstones,
  filterTombstonesByState,
  type AccountScope,
} from './sync-context';

/** Makes the local record a pending successor of `latest` that announces its recovery. */
export async function recoverRecord(
  scope: AccountScope,
  latest: Pick<ServerRecord, 'kind' | 'id' | 'revision' | 'history' | 'recoveryCount'>,
): Promise<void> {
  const { database, ownerId } = scope;
  const { kind, revision, history, recoveryCount = 0 } = latest;
  const row = await findRow(scope, latest);
  if (!row) return;

  await database
    .update(RECORD_TABLES[kind])
    .set({
      syncState: 'pending',
      baseRevision: revision,
      history: mergeHistories(row.history, history),
      recoveryCount: recoveryCount + 1,
    })
    .where(filterRecords(ownerId, kind, [latest]));
  await database.delete(tombstones).where(filterTombstones(ownerId, kind, [latest]));
  await addConflictNotice(scope, kind, row, { resolution: 'recovered' });
}

function filterMessages(ownerId: string, conversationId: string | Column): SQL | undefined {
  return and(eq(messages.conversationId, conversationId), eq(messages.ownerId, ownerId));
}

/** Ignores failed questions. They are never uploaded, so no other device could delete them. */
export async function findFirstMessage(
  { database, ownerId }: AccountScope,
  conversationId: string,
): Promise<Message | undefined> {
  const [message] = await database
    .select()
    .from(messages)
    .where(and(filterMessages(ownerId, conversationId), ne(messages.status, 'failed')))
    .orderBy(messages.createdAt)
    .limit(1);
  return message;
}

async function recoverConversation(scope: AccountScope, tombstone: Tombstone): Promise<void> {
  const { database, ownerId } = scope;
  const firstMessage = await findFirstMessage(scope, tombstone.id);
  if (!firstMessage) {
    await database.delete(messages).where(filterMessages(ownerId, tombstone.id));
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
  await recoverRecord(scope, { ...tombstone, revision: tombstone.baseRevision });
}

/** Restores each deleted conversation that has messages which the deleting device had not seen. */
export async function recoverConversations(scope: AccountScope): Promise<void> {
  const { database, ownerId } = scope;
  const remainingMessages = database
    .select({ id: messages.id })
    .from(messages)
    .where(filterMessages(ownerId, tombstones.id));
  const liveConversation = database
    .select({ id: conversations.id })
    .from(conversations)
    .where(eq(conversations.id, tombstones.id));
  const isConfirmed = filterTombstonesByState(ownerId, 'conversation', 'synced');
  const tombstonesWithMessages = await database
    .select()
    .from(tombstones)
    .where(and(isConfirmed, exists(remainingMessages), notExists(liveConversation)));
  for (const tombstone of tombstonesWithMessages) await recoverConversation(scope, tombstone);
}
