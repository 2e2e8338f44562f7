import { and, desc, eq, sql } from 'drizzle-orm';

import { mergeHistories } from '@/lib/contract/history';
import { deleteWithDependents } from '@/lib/platform/storage/dependent-records';
import type { Database } from '@/lib/platform/storage/local-store';
import { LIST_PAGE_SIZE } from '@/lib/platform/storage/page-size';
import { filterVisible, NEW_UUID, saveRecord } from '@/lib/platform/storage/records';
import { conversations } from '@/lib/platform/storage/schema';

type ConversationRow = typeof conversations.$inferSelect;

export async function findConversation(
  database: Database,
  id: string | null,
  userId: string | null,
): Promise<ConversationRow | null> {
  if (id === null) return null;
  const [conversation] = await database
    .select()
    .from(conversations)
    .where(and(eq(conversations.id, id), filterVisible(conversations, userId)));
  return conversation ?? null;
}

/** One page, most recently used first. `cursor` is the last row of the previous page. */
export async function selectConversations(
  database: Database,
  userId: string | null,
  cursor?: Pick<ConversationRow, 'updatedAt' | 'id'>,
): Promise<ConversationRow[]> {
  return database
    .select()
    .from(conversations)
    .where(
      and(
        filterVisible(conversations, userId),
        cursor &&
          sql`(${conversations.updatedAt}, ${conversations.id}) < (${cursor.updatedAt}, ${cursor.id})`,
      ),
    )
    .orderBy(desc(conversations.updatedAt), desc(conversations.id))
    .limit(LIST_PAGE_SIZE);
}

export async function renameConversation(
  database: Database,
  { id, title }: { id: string; title: string },
  userId: string | null,
): Promise<void> {
  const conversation = await findConversation(database, id, userId);
  if (!conversation || conversation.title === title) return;
  await saveRecord(database, 'conversation', { ...conversation, title }, userId);

  // The replaced rename joins the history, which lacks it if its reply was lost.
  const { history, renameId } = conversation;
  await database
    .update(conversations)
    .set({
      renameId: NEW_UUID,
      history: mergeHistories(history, renameId ? [renameId] : []),
    })
    .where(eq(conversations.id, id));
}

export function deleteConversation(
  database: Database,
  id: string,
  userId: string | null,
): Promise<void> {
  return deleteWithDependents(database, { kind: 'conversation', id }, userId);
}
