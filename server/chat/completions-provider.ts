import http, { type IncomingMessage, type RequestOptions } from 'node:http';
import https from 'node:https';

import { z } from 'zod';

import type { ReplyResult } from '@/lib/contract/chat';
import { createEventDecoder } from '@/lib/contract/event-decoder';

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

/**
 * Follows no redirect, which would send the user's text to a host that is not configured. An open
 * stream needs about twice as much memory with `fetch`.
 */
function postRequest(url: URL, options: RequestOptions, body: string): Promise<IncomingMessage> {
  const client = url.protocol === 'https:' ? https : http;
  return new Promise((resolve, reject) => {
    client
      .request(url, { ...options, method: 'POST' }, resolve)
      .on('error', reject)
      .end(body);
  });
}

function assertEventStream({ statusCode, headers }: IncomingMessage): void {
  if (statusCode !== 200) {
    const reason = statusCode === 429 ? 'provider_busy' : 'provider_error';
    throw new ProviderError(reason, `HTTP ${statusCode}`);
  }
  if (!headers['content-type']?.includes('text/event-stream')) {
    throw new ProviderError('provider_error', 'Content-Type is not text/event-stream');
  }
}

async function readReply(
  response: IncomingMessage,
  onText: (text: string) => void,
): Promise<ReplyResult> {
  assertEventStream(response);
  const decodeEvents = createEventDecoder();
  for await (const chunk of response) {
    for (const { data } of decodeEvents(chunk)) {
      const result = handleChunk(data, onText);
      if (result) return result;
    }
  }
  throw new ProviderError('provider_error', 'Stream ended before finish_reason');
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
    'user-agent': 'Taravali',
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
      const response = await postRequest(url, { headers, signal }, body);
      try {
        return await readReply(response, onText);
      } finally {
        response.destroy();
      }
    },
  };
}
