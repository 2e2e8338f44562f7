import type { ChatConnection, ChatRequest, HistoryMessage } from '@/lib/contract/chat';
import type { Message } from '@/lib/contract/records';

/**
 * The newest answered questions that fit in `maxLength` characters, oldest first. They are taken
 * in pairs because some models refuse a history whose roles do not alternate.
 */
function buildHistory(messages: Message[], maxLength: number): HistoryMessage[] {
  const history: Message[] = [];
  let totalLength = 0;
  for (let index = messages.length - 1; index > 0; index--) {
    const question = messages[index - 1];
    const reply = messages[index];
    if (question.role !== 'user' || reply.role !== 'assistant') continue;
    // An imported message can be empty, and the server refuses a history that has one.
    if (question.text === '' || reply.text === '') continue;
    totalLength += question.text.length + reply.text.length;
    if (totalLength > maxLength) break;
    history.unshift(question, reply);
  }
  return history.map(({ role, text }) => ({ role, text }));
}

interface RequestInput {
  conversationId: string;
  text: string;
  connection: ChatConnection;
  /** Oldest first. */
  recentMessages: Message[];
}

/** The one object that the review sheet renders and the chat service sends. */
export function buildChatRequest(input: RequestInput): ChatRequest {
  const { conversationId, text, connection, recentMessages } = input;
  const { provider, model, maxLengths } = connection;
  const request: ChatRequest = { conversationId, text: text.trim(), provider, model };
  const history = buildHistory(recentMessages, maxLengths.history);
  if (history.length > 0) request.history = history;
  return request;
}
