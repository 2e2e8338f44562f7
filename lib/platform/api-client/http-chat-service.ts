import { fetch } from 'expo/fetch';
import * as v from 'valibot';

import {
  chatEventSchema,
  chatStatusSchema,
  type ChatRequest,
  type ReplyResult,
  type ReplyStreamOptions,
} from '@/lib/contract/chat';
import type { ChatFailureReason } from '@/lib/contract/chat-failures';
import { errorReplySchema, type ErrorCode, type ErrorReply } from '@/lib/contract/errors';
import { ChatError, type ChatService } from '@/lib/platform/services/chat';

import { readEventStream } from './read-event-stream';
import { emptyReplySchema, sendRequest } from './send-request';

const FAILURE_REASONS: Partial<Record<ErrorCode, ChatFailureReason>> = {
  provider_not_configured: 'no_provider',
  provider_changed: 'provider_changed',
  chat_limit: 'server_limit',
  rate_limited: 'rate_limited',
  text_too_long: 'too_long',
};

function createRefusalError({ code }: ErrorReply): ChatError {
  return new ChatError(FAILURE_REASONS[code] ?? 'server_error');
}

async function requestReply(
  serverUrl: string,
  token: string | null,
  request: ChatRequest,
  { signal, onText }: ReplyStreamOptions,
): Promise<ReplyResult> {
  // axios cannot stream a response on React Native.
  const response = await fetch(`${serverUrl.replace(/\/+$/, '')}/chat/stream`, {
    method: 'POST',
    headers: {
      Accept: 'text/event-stream',
      'Content-Type': 'application/json',
      ...(token ? { Authorization: `Bearer ${token}` } : {}),
    },
    body: JSON.stringify(request),
    signal,
  });
  if (!response.ok || !response.body) {
    throw createRefusalError(v.parse(errorReplySchema, await response.json()));
  }

  const result = await readEventStream(response.body, (message) => {
    const { event, data } = v.parse(chatEventSchema, {
      ...message,
      data: JSON.parse(message.data),
    });
    if (event === 'error') throw new ChatError(data.reason);
    if (event === 'text') onText(data.text);
    return event === 'done' ? data : null;
  });
  if (!result) throw new ChatError('no_connection');
  return result;
}

export function createHttpChatService(serverUrl: string | null): ChatService {
  return {
    getStatus: (token) =>
      sendRequest(serverUrl, chatStatusSchema, { url: '/chat/status', token: token ?? undefined }),

    async streamReply(token, request, options) {
      if (!serverUrl) throw new ChatError('no_provider');
      try {
        return await requestReply(serverUrl, token, request, options);
      } catch (error) {
        // Any other error is a dropped connection or a response that is not from this API.
        throw error instanceof ChatError ? error : new ChatError('no_connection');
      }
    },

    reportReply: (token, data) =>
      sendRequest(serverUrl, emptyReplySchema, {
        method: 'POST',
        url: '/chat/report',
        token: token ?? undefined,
        data,
      }),
  };
}
