import type { IncomingMessage } from 'node:http';

import * as v from 'valibot';

import type { ReplyResult } from '@/lib/contract/chat';
import { createEventDecoder } from '@/lib/contract/event-decoder';
import { refuseArrays } from '@/lib/contract/formats';

import { ProviderError, type ProviderStreamOptions } from './chat-provider';

const MAX_ERROR_BODY_LENGTH = 65_536;

/** Matches the start of a finish reason or error code, as in `content_filter: RECITATION`. */
const REFUSAL_PATTERN =
  /^(content_filter|content_policy|refusal|safety|prohibited_content|recitation)/i;
const FAILURE_PATTERN = /^(error|abort|tool_calls|function_call)/i;
/** Any finish reason that no pattern matches, such as `length`, marks the reply as truncated. */
const COMPLETION_PATTERN = /^(stop|eos|end_turn)/i;

const optionalText = v.nullish(v.string());
const refusalErrorSchema = v.object({ code: v.pipe(v.string(), v.regex(REFUSAL_PATTERN)) });
const deltaSchema = refuseArrays(
  v.object({
    content: optionalText,
    refusal: optionalText,
    reasoning: v.optional(v.unknown()),
    reasoning_content: v.optional(v.unknown()),
  }),
);
const choiceSchema = refuseArrays(
  v.object({ delta: v.nullish(deltaSchema), finish_reason: optionalText }),
);
const completionChunkSchema = refuseArrays(
  v.object({ error: v.optional(v.unknown()), choices: v.nullish(v.array(choiceSchema)) }),
);

function isRefusalError(error: unknown): boolean {
  return Boolean(error) && v.is(refusalErrorSchema, error);
}

/** Returns the result for the chunk that finishes the reply, and null for any other. */
function handleChunk(data: string, options: ProviderStreamOptions): ReplyResult | null {
  if (data === '') return null;
  if (data === '[DONE]') throw new ProviderError('provider_error', '[DONE] before finish_reason');

  const { error, choices } = v.parse(completionChunkSchema, JSON.parse(data));
  const delta = choices?.[0]?.delta;
  const finishReason = choices?.[0]?.finish_reason ?? '';
  if (delta?.refusal || REFUSAL_PATTERN.test(finishReason) || isRefusalError(error)) {
    throw new ProviderError('refused', 'Refusal or content filter');
  }
  if (error || FAILURE_PATTERN.test(finishReason)) {
    throw new ProviderError('provider_error', 'Error in mid-stream');
  }
  if (delta?.reasoning || delta?.reasoning_content) options.onReasoning();
  if (delta?.content) options.onText(delta.content);
  return finishReason ? { truncated: !COMPLETION_PATTERN.test(finishReason) } : null;
}

/** The `error` field of a JSON body, or null for a body that is too long or is not JSON. */
async function readErrorField(response: IncomingMessage): Promise<unknown> {
  let body = '';
  for await (const chunk of response.setEncoding('utf8')) {
    body += chunk;
    if (body.length > MAX_ERROR_BODY_LENGTH) return null;
  }
  try {
    return JSON.parse(body).error;
  } catch {
    return null;
  }
}

async function assertEventStream(response: IncomingMessage): Promise<void> {
  const { statusCode, headers } = response;
  if (statusCode === 400 && isRefusalError(await readErrorField(response))) {
    throw new ProviderError('refused', 'HTTP 400 from a content filter');
  }
  if (statusCode !== 200) {
    const reason = statusCode === 429 ? 'provider_busy' : 'provider_error';
    throw new ProviderError(reason, `HTTP ${statusCode}`);
  }
  if (!headers['content-type']?.includes('text/event-stream')) {
    throw new ProviderError('provider_error', 'Content-Type is not text/event-stream');
  }
}

export async function readReply(
  response: IncomingMessage,
  options: ProviderStreamOptions,
): Promise<ReplyResult> {
  await assertEventStream(response);
  const decodeEvents = createEventDecoder();
  for await (const chunk of response) {
    for (const { data } of decodeEvents(chunk)) {
      const result = handleChunk(data, options);
      if (result) return result;
    }
  }
  throw new ProviderError('provider_error', 'Stream ended before finish_reason');
}
