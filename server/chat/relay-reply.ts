import type { FastifyBaseLogger } from 'fastify';

import type { ChatEvent } from '@/lib/contract/chat';
import type { ReplyErrorReason } from '@/lib/contract/chat-failures';
import { MAX_TEXT_LENGTH } from '@/lib/contract/records';

import { ProviderError, type ChatProvider, type PromptMessage } from './chat-provider';

interface RelayOptions {
  provider: ChatProvider;
  prompt: PromptMessage[];
  /** Aborts the provider's request. The caller aborts it when the client disconnects. */
  controller: AbortController;
  timeoutMs: number;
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
  const { provider, prompt, controller, timeoutMs, sendEvent, log } = options;
  let replyLength = 0;
  let hasVisibleText = false;
  let timeoutError: ProviderError | null = null;
  const timeout = setTimeout(() => {
    timeoutError = new ProviderError('timeout', `No text for ${timeoutMs} ms`);
    controller.abort();
  }, timeoutMs);

  function relayText(text: string): void {
    replyLength += text.length;
    if (replyLength > MAX_TEXT_LENGTH) throw new RangeError('Reply exceeds MAX_TEXT_LENGTH');
    hasVisibleText ||= text.trim() !== '';
    timeout.refresh();
    sendEvent({ event: 'text', data: { text } });
  }

  sendEvent({ event: 'start', data: { provider: provider.name, model: provider.model } });
  try {
    const { signal } = controller;
    const result = await provider.streamReply(prompt, { signal, onText: relayText });
    if (!hasVisibleText) throw new ProviderError('empty_reply', 'Reply has no text');
    sendEvent({ event: 'done', data: result });
  } catch (error) {
    const isClientDisconnected = controller.signal.aborted && !timeoutError;
    if (hasVisibleText && replyLength > MAX_TEXT_LENGTH) {
      sendEvent({ event: 'done', data: { truncated: true } });
    } else if (!isClientDisconnected) {
      const failure = describeFailure(timeoutError ?? error);
      log.warn(failure, 'Chat provider request failed');
      sendEvent({ event: 'error', data: { reason: failure.reason } });
    }
  } finally {
    clearTimeout(timeout);
  }
}
