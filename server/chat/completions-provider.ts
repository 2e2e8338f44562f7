import { z } from 'zod';

import type { ReplyResult } from '@/lib/contract/chat';
import { readEventStream } from '@/lib/contract/read-event-stream';

import type { ChatConfig } from './chat-config';
import { ProviderError, type ChatProvider } from './chat-provider';

const REFUSED_FINISH_REASONS = ['content_filter', 'refusal'];
const FAILED_FINISH_REASONS = ['error', 'abort', 'tool_calls', 'function_call'];

const optionalText = z.string().nullish();

/** Fields that are not listed here, reasoning deltas among them, are dropped. */
const completionChunkSchema = z.object({
  error: z.unknown().optional(),
  choices: z
    .array(
      z.object({
        delta: z.object({ content: optionalText, refusal: optionalText }).nullish(),
        finish_reason: optionalText,
      }),
    )
    .nullish(),
});

/** Returns the result for the chunk that finishes the reply, and null for any other. */
function handleChunk(data: string, onText: (text: string) => void): ReplyResult | null {
  if (data === '') return null;
  if (data === '[DONE]') throw new ProviderError('provider_error', '[DONE] before finish_reason');

  const { error, choices } = completionChunkSchema.parse(JSON.parse(data));
  const delta = choices?.[0]?.delta;
  const finishReason = choices?.[0]?.finish_reason ?? '';
  if (error || FAILED_FINISH_REASONS.includes(finishReason)) {
    throw new ProviderError('provider_error', 'Error in mid-stream');
  }
  if (delta?.refusal || REFUSED_FINISH_REASONS.includes(finishReason)) {
    throw new ProviderError('refused', 'Refusal or content filter');
  }
  if (delta?.content) onText(delta.content);
  return finishReason ? { truncated: finishReason === 'length' } : null;
}

function getEventStream({ ok, status, headers, body }: Response): ReadableStream<Uint8Array> {
  if (!ok) {
    throw new ProviderError(status === 429 ? 'provider_busy' : 'provider_error', `HTTP ${status}`);
  }
  if (!body || !headers.get('content-type')?.includes('text/event-stream')) {
    throw new ProviderError('provider_error', 'Content-Type is not text/event-stream');
  }
  return body;
}

/** A client for the chat-completions protocol, or null when no provider is configured. */
export function createConfiguredProvider(config: ChatConfig): ChatProvider | null {
  const { AI_BASE_URL: baseUrl, AI_MODEL: model, AI_PROVIDER_NAME: name } = config;
  if (!baseUrl || !model || !name) return null;

  const url = new URL(baseUrl);
  url.pathname = `${url.pathname.replace(/\/+$/, '')}/chat/completions`;
  const headers: Record<string, string> = {
    accept: 'text/event-stream',
    'content-type': 'application/json',
  };
  if (config.AI_API_KEY) headers.authorization = `Bearer ${config.AI_API_KEY}`;

  return {
    name,
    model,
    async streamReply(messages, { signal, onText }) {
      const body = JSON.stringify({
        model,
        messages,
        stream: true,
        [config.AI_MAX_TOKENS_FIELD]: config.AI_MAX_OUTPUT_TOKENS,
      });
      // A redirect would send the user's text to a host that the operator did not configure.
      // With `redirect: 'error'`, Node 20 ignores `signal` after a garbage collection.
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body,
        signal,
        redirect: 'manual',
      });
      const result = await readEventStream(getEventStream(response), (event) =>
        handleChunk(event.data, onText),
      );
      if (!result) throw new ProviderError('provider_error', 'Stream ended before finish_reason');
      return result;
    },
  };
}
