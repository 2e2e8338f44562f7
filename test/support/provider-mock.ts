import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { PROVIDER_SCRIPTS } from './provider-scripts';

export const MOCK_CONNECTION = { provider: 'Mock provider', model: 'mock-model' };
export const MOCK_API_KEY = 'mock-api-key';

/**
 * A chat-completions server. A tag in the newest message, such as `[stall]`, selects one of
 * PROVIDER_SCRIPTS, so parallel tests can share one instance.
 */
export async function startProviderMock() {
  const requests = [];

  const server = createServer(async (request, response) => {
    if (request.url === '/v1/requests') return response.end(JSON.stringify(requests));
    if (request.url !== '/v1/chat/completions') return response.writeHead(404).end();

    const body = await json(request);
    const text = body.messages.at(-1).content;
    const record = { text, body, headers: request.headers, isClosed: false };
    requests.push(record);
    response.on('close', () => (record.isClosed = true));
    response.setHeader('content-type', 'text/event-stream');
    const scriptName = Object.keys(PROVIDER_SCRIPTS).find((name) => text.includes(`[${name}]`));
    return PROVIDER_SCRIPTS[scriptName ?? 'reply'](response, body);
  });
  await once(server.listen({ host: '127.0.0.1', port: 0, backlog: 4096 }), 'listening');

  const baseUrl = `http://127.0.0.1:${server.address().port}/v1`;
  return {
    baseUrl,
    environment: {
      AI_BASE_URL: baseUrl,
      AI_PROVIDER_NAME: MOCK_CONNECTION.provider,
      AI_MODEL: MOCK_CONNECTION.model,
      AI_API_KEY: MOCK_API_KEY,
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** The requests whose newest message contains `text`. It works from any process. */
export async function listProviderRequests(baseUrl, text) {
  const response = await fetch(`${baseUrl}/requests`);
  return (await response.json()).filter((request) => request.text.includes(text));
}
