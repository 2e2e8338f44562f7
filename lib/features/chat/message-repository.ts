import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/lib/platform/storage/local-store';
import { saveRecord } from '@/lib/platform/storage/records';
import { conversations, messages } from '@/lib/platform/storage/schema';

export type MessageRow = typeof messages.$inferSelect;

export const MESSAGE_PAGE_SIZE = 20;

/** Indexes into a conversation, oldest first. `end` is exclusive, or null for no upper bound. */
export interface MessageRange {
  start: number;
  end: number | null;
}

export interface MessagePage {
  messages: MessageRow[];
  earlierCount: number;
  laterCount: number;
}

/** Also compares owners: an interrupted pull can leave another account's messages under this id. */
function filterConversation(database: Database, conversationId: string): SQL | undefined {
  const ownerId = database
    .select({ ownerId: conversations.ownerId })
    .from(conversations)
    .where(eq(conversations.id, conversationId));
  return and(eq(messages.conversationId, conversationId), sql`${messages.ownerId} is ${ownerId}`);
}

async function countMessages(database: Database, conversationId: string): Promise<number> {
  return database.$count(messages, filterConversation(database, conversationId));
}

/** Skips the newest `offset` messages and returns the `limit` before them, oldest first. */
export async function selectRecentMessages(
  database: Database,
  conversationId: string,
  limit: number,
  offset = 0,
): Promise<MessageRow[]> {
  const rows = await database
    .select()
    .from(messages)
    .where(filterConversation(database, conversationId))
    .orderBy(desc(messages.createdAt), desc(messages.id))
    .limit(limit)
    .offset(offset);
  return rows.reverse();
}

export async function findMessage(database: Database, id: string): Promise<MessageRow | null> {
  const [message] = await database.select().from(messages).where(eq(messages.id, id));
  return message ?? null;
}

export async function markReplyReported(database: Database, id: string): Promise<void> {
  const reply = await findMessage(database, id);
  if (reply) await saveRecord(database, 'message', { ...reply, isReported: true }, reply.ownerId);
}

/** The page that starts one message before `focusedMessageId`, or else the newest page. */
export async function findInitialRange(
  database: Database,
  conversationId: string,
  focusedMessageId: string | null,
): Promise<MessageRange> {
  const focusedMessage = focusedMessageId ? await findMessage(database, focusedMessageId) : null;
  if (!focusedMessage) {
    const totalCount = await countMessages(database, conversationId);
    return { start: Math.max(0, totalCount - MESSAGE_PAGE_SIZE), end: null };
  }
  const focusedIndex = await database.$count(
    messages,
    and(
      filterConversation(database, conversationId),
      lt(messages.createdAt, focusedMessage.createdAt),
    ),
  );
  const start = Math.max(0, focusedIndex - 1);
  return { start, end: start + MESSAGE_PAGE_SIZE };
}

export async function selectMessagePage(
  database: Database,
  conversationId: string,
  { start, end }: MessageRange,
): Promise<MessagePage> {
  const totalCount = await countMessages(database, conversationId);
  const laterCount = end === null ? 0 : Math.max(0, totalCount - end);
  const limit = Math.max(0, totalCount - laterCount - start);
  return {
    messages: await selectRecentMessages(database, conversationId, limit, laterCount),
    earlierCount: start,
    laterCount,
  };
}
