import { inArray, type SQL } from 'drizzle-orm';

import type { Database } from './local-store';
import { deleteRecords } from './records';
import { conversations, messages } from './schema';

/** Deletes the conversations that match `condition`, with their messages. */
export async function deleteConversations(
  database: Database,
  condition: SQL | undefined,
): Promise<void> {
  const conversationIds = database
    .select({ id: conversations.id })
    .from(conversations)
    .where(condition);
  await deleteRecords(database, 'message', inArray(messages.conversationId, conversationIds));
  await deleteRecords(database, 'conversation', condition);
}
