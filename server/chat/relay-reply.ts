import type { FastifyBaseLogger } from 'fastify';

import type { ChatEvent } from '@/lib/contract/chat';
import type { ReplyErrorReason } from '@/lib/contract/chat-failures';
import { MAX_TEXT_LENGTH } from '@/lib/contract/records';
import { startReplyTimer } from '@/lib/contract/reply-timer';

import type { ChatConfig } from './chat-config';
import { ProviderError, type ChatProvider, type PromptMessage } from './chat-provider';

const TIMEOUT_DETAILS = {
  timeoutMs: 'No text within AI_TIMEOUT_MS',
  deadlineMs: 'Reply not finished within AI_DEADLINE_MS',
  reasoning: 'Reasoning outlasted AI_TIMEOUT_MS; lower AI_REASONING_EFFORT',
};
const EMPTY_REPLY_DETAIL = 'Reply has no text';
/** Some providers hide reasoning, so a reply that is truncated before any text is its only sign. */
const TOKEN_LIMIT_DETAIL = 'Reasoning used all of AI_MAX_OUTPUT_TOKENS; lower AI_REASONING_EFFORT';

interface RelayOptions {
  provider: ChatProvider;
  prompt: PromptMessage[];
  /** Aborts the provider's request. The caller aborts it when the client disconnects. */
  controller: AbortController;
  config: ChatConfig;
  sendEvent: (event: ChatEvent) => void;
  log: FastifyBaseLogger;
}

/** The messages of other errors can quote the provider's response, so only a code is kept. */
function describeFailure(error: unknown): { reason: ReplyErrorReason; detail: string } {
  if (error instanceof ProviderError) return { reason: error.reason, detail: error.message };
  const { name, code } = error as NodeJS.ErrnoException;
  return { reason: 'provider_error', detail: code ?? name };
}

/** Sends the provider's reply as chat events. It never rejects and never retries. */
export async function relayReply(options: RelayOptions): Promise<void> {
  const { provider, prompt, controller, config, sendEvent, log } = options;
  const timeLimits = { timeoutMs: config.AI_TIMEOUT_MS, deadlineMs: config.AI_DEADLINE_MS };
  const timer = startReplyTimer(timeLimits, controller);
  let replyLength = 0;
  let hasVisibleText = false;
  let hasReasoning = false;

  function relayText(text: string): void {
    replyLength += text.length;
    if (replyLength > MAX_TEXT_LENGTH) throw new RangeError('Reply exceeds MAX_TEXT_LENGTH');
    hasVisibleText ||= text.trim() !== '';
    timer.recordChunk(text);
    sendEvent({ event: 'text', data: { text } });
  }

  function sendFailure(error: unknown): void {
    const failure = describeFailure(error);
    log.warn(failure, 'Chat provider request failed');
    sendEvent({ event: 'error', data: { reason: failure.reason } });
  }

  sendEvent({ event: 'start', data: { provider: provider.name, model: provider.model } });
  try {
    const result = await provider.streamReply(prompt, {
      signal: controller.signal,
      onText: relayText,
      onReasoning: () => (hasReasoning = true),
    });
    if (!hasVisibleText) {
      const detail = result.truncated ? TOKEN_LIMIT_DETAIL : EMPTY_REPLY_DETAIL;
      throw new ProviderError('empty_reply', detail);
    }
    sendEvent({ event: 'done', data: result });
  } catch (error) {
    const exceededLimit = timer.getExceededLimit();
    if (hasVisibleText && replyLength > MAX_TEXT_LENGTH) {
      sendEvent({ event: 'done', data: { truncated: true } });
    } else if (exceededLimit) {
      const cause = hasReasoning && !hasVisibleText ? 'reasoning' : exceededLimit;
      sendFailure(new ProviderError('timeout', TIMEOUT_DETAILS[cause]));
    } else if (!controller.signal.aborted) {
      sendFailure(error);
    }
  } finally {
    timer.clearTimers();
  }
}
