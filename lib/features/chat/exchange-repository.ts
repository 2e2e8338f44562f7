import { eq, inArray } from 'drizzle-orm';

import type { ChatRequest } from '@/lib/contract/chat';
import type { ChatFailureReason } from '@/lib/contract/chat-failures';
import type { BirthProfile, Conversation, Message } from '@/lib/contract/records';
import type { Database } from '@/lib/platform/storage/local-store';
import { transferGuestRecord } from '@/lib/platform/storage/record-owners';
import { deleteRecords, saveRecord } from '@/lib/platform/storage/records';
import { messages } from '@/lib/platform/storage/schema';

import { findConversation } from './conversation-repository';
import { deriveTitle } from './conversation-title';
import { findMessage, selectRecentMessages, type MessageRow } from './message-repository';

/** One question and its reply. A retry keeps the `questionId` of the unanswered question. */
export interface Exchange {
  request: ChatRequest;
  questionId: string;
  replyId: string;
  /** The profile whose chart is attached, or null. It is not part of `request`. */
  profile: Pick<BirthProfile, 'id' | 'name'> | null;
  userId: string | null;
}

export interface ReplyContent {
  status: 'streaming' | 'complete' | 'stopped';
  text: string;
  truncated: boolean;
}

function saveStatus(
  database: Database,
  message: MessageRow,
  status: Message['status'],
  failureReason: ChatFailureReason | null = null,
): Promise<void> {
  return saveRecord(database, 'message', { ...message, status, failureReason }, message.ownerId);
}

/** Messages sort by `createdAt`, and the newest may come from a device whose clock is ahead. */
async function getNextTimestamp(database: Database, conversationId: string): Promise<string> {
  const [newest] = await selectRecentMessages(database, conversationId, 1);
  const earliestTime = newest ? Date.parse(newest.createdAt) + 1 : 0;
  return new Date(Math.max(Date.now(), earliestTime)).toISOString();
}

/** Stores the question as the newest message, creating its conversation if necessary. */
export async function saveQuestion(database: Database, exchange: Exchange): Promise<void> {
  const { conversationId, text, provider, model, chartContext } = exchange.request;
  const { userId } = exchange;
  const existing = await findConversation(database, conversationId, userId);
  await transferGuestRecord(database, { kind: 'conversation', id: conversationId }, userId);
  const isLocal = userId === null || existing?.syncState === 'local';
  const timestamp = await getNextTimestamp(database, conversationId);
  const conversation: Conversation = {
    id: conversationId,
    profileId: existing?.profileId ?? exchange.profile?.id ?? null,
    title: existing?.title ?? deriveTitle(text),
    provider: existing?.provider ?? provider,
    model: existing?.model ?? model,
    createdAt: existing?.createdAt ?? timestamp,
    updatedAt: timestamp,
  };
  const question: Message = {
    id: exchange.questionId,
    conversationId,
    role: 'user',
    text,
    status: 'sending',
    attachedContext: chartContext ?? null,
    truncated: false,
    failureReason: null,
    createdAt: timestamp,
  };
  await saveRecord(database, 'conversation', conversation, userId);
  await saveRecord(database, 'message', question, userId, { isLocal });
}

/** Stores nothing when the question was deleted in mid-reply. */
export async function saveReply(
  database: Database,
  { request, questionId, replyId }: Exchange,
  content: ReplyContent,
): Promise<void> {
  const question = await findMessage(database, questionId);
  if (!question) return;
  const reply: Message = {
    ...content,
    id: replyId,
    conversationId: question.conversationId,
    role: 'assistant',
    attachedContext: null,
    provider: request.provider,
    model: request.model,
    // Adjacent timestamps keep the pair together when another device's messages are merged in.
    createdAt: new Date(Date.parse(question.createdAt) + 1).toISOString(),
  };
  const isLocal = question.syncState === 'local';
  await saveRecord(database, 'message', reply, question.ownerId, { isLocal });
  if (content.status !== 'streaming') await saveStatus(database, question, 'complete');
}

/** Ends an exchange without a reply. Partial text that was already stored is deleted. */
export async function discardReply(
  database: Database,
  { questionId, replyId }: Exchange,
  outcome: { status: 'failed' | 'stopped'; reason?: ChatFailureReason },
): Promise<void> {
  await deleteRecords(database, 'message', eq(messages.id, replyId));
  const question = await findMessage(database, questionId);
  if (question) await saveStatus(database, question, outcome.status, outcome.reason);
}

/** Marks partial replies as stopped and unanswered questions as failed. Returns those replies. */
export async function closeInterruptedExchanges(database: Database): Promise<Message[]> {
  const unfinished = await database
    .select()
    .from(messages)
    .where(inArray(messages.status, ['sending', 'streaming']));
  const replies = unfinished.filter((message) => message.role === 'assistant');
  const questions = unfinished.filter((message) => message.role === 'user');
  for (const reply of replies) await saveStatus(database, reply, 'stopped');
  for (const question of questions) {
    const isAnswered = replies.some((reply) => reply.conversationId === question.conversationId);
    await saveStatus(database, question, isAnswered ? 'complete' : 'failed');
  }
  return replies;
}
