import { randomUUID } from 'node:crypto';

import { MOCK_CONNECTION } from '@/test/support/provider-mock';

export function postJson(url, body, { headers = {}, signal = undefined } = {}) {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
    signal,
  });
}

export function buildChatBody(fields = {}) {
  return { conversationId: randomUUID(), text: 'Hello', ...MOCK_CONNECTION, ...fields };
}

export function postMessage(server, fields = {}, options = {}) {
  return postJson(`${server.url}/chat/stream`, buildChatBody(fields), options);
}

/** Parses a whole response into `[eventName, data]` pairs, independently of the app's parser. */
export async function readEvents(response) {
  const frames = (await response.text()).matchAll(/^event: (\w+)\ndata: (.*)\n\n/gm);
  return [...frames].map(([, name, data]) => [name, JSON.parse(data)]);
}
