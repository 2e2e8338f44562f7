import { REPLY_TIMEOUT_MS, type ChatRequest } from '@/lib/contract/chat';
import type { ChatFailureReason } from '@/lib/contract/chat-failures';
import { ChatError, type ChatService } from '@/lib/platform/services/chat';

import { useSending } from './sending-store';

export type ReplyOutcome =
  | { status: 'complete' | 'stopped'; text: string; truncated: boolean }
  | { status: 'failed'; reason: ChatFailureReason };

/** Streams one reply into the sending store. Aborting `controller` stops it. */
export async function receiveReply(
  chat: ChatService,
  token: string | null,
  request: ChatRequest,
  controller: AbortController,
): Promise<ReplyOutcome> {
  let text = '';
  let hasTimedOut = false;
  let timeout = setTimeout(abortOnTimeout, REPLY_TIMEOUT_MS);

  function abortOnTimeout(): void {
    hasTimedOut = true;
    controller.abort();
  }

  function appendChunk(chunk: string): void {
    clearTimeout(timeout);
    timeout = setTimeout(abortOnTimeout, REPLY_TIMEOUT_MS);
    text += chunk;
    useSending.setState({ streamedText: text });
  }

  try {
    const { signal } = controller;
    const { truncated } = await chat.streamReply(token, request, { signal, onText: appendChunk });
    return { status: 'complete', text, truncated };
  } catch (error) {
    if (hasTimedOut) return { status: 'failed', reason: 'timeout' };
    if (controller.signal.aborted) return { status: 'stopped', text, truncated: false };
    return { status: 'failed', reason: error instanceof ChatError ? error.reason : 'server_error' };
  } finally {
    clearTimeout(timeout);
  }
}
