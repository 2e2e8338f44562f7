import { REPLY_DEADLINE_MS, REPLY_TIMEOUT_MS, type ChatRequest } from '@/lib/contract/chat';
import type { ChatFailureReason } from '@/lib/contract/chat-failures';
import { startReplyTimer } from '@/lib/contract/reply-timer';
import { ChatError, type ChatService } from '@/lib/platform/services/chat';

import { useSending } from './sending-store';

const TIME_LIMITS = { timeoutMs: REPLY_TIMEOUT_MS, deadlineMs: REPLY_DEADLINE_MS };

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
  const timer = startReplyTimer(TIME_LIMITS, controller);

  function appendChunk(chunk: string): void {
    timer.recordChunk(chunk);
    text += chunk;
    useSending.setState({ streamedText: text });
  }

  try {
    const { signal } = controller;
    const { truncated } = await chat.streamReply(token, request, { signal, onText: appendChunk });
    return { status: 'complete', text, truncated };
  } catch (error) {
    if (timer.getExceededLimit()) return { status: 'failed', reason: 'timeout' };
    if (controller.signal.aborted) return { status: 'stopped', text, truncated: false };
    return { status: 'failed', reason: error instanceof ChatError ? error.reason : 'server_error' };
  } finally {
    timer.clearTimers();
  }
}
