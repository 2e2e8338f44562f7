import http, { type IncomingMessage, type RequestOptions } from 'node:http';
import https from 'node:https';

import type { ChatConfig } from './chat-config';
import type { ChatProvider } from './chat-provider';
import { readReply } from './completions-response';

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
    async streamReply(messages, options) {
      const body = JSON.stringify({
        model,
        messages,
        stream: true,
        [config.AI_MAX_TOKENS_FIELD]: config.AI_MAX_OUTPUT_TOKENS,
        reasoning_effort: config.AI_REASONING_EFFORT,
      });
      const response = await postRequest(url, { headers, signal: options.signal }, body);
      try {
        return await readReply(response, options);
      } finally {
        response.destroy();
      }
    },
  };
}
