import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { createHttpChatService } from '@/lib/platform/api-client/http-chat-service';
import {
  listProviderRequests,
  MOCK_API_KEY,
  MOCK_CONNECTION,
  startProviderMock,
} from '@/test/support/provider-mock';
import {
  MOCK_PARTIAL_REPLY,
  MOCK_REPLY,
  MOCK_UNICODE_REPLY,
} from '@/test/support/provider-scripts';
import { startTestServer } from '@/test/support/test-server';

import { waitUntil } from '../support';
import { buildChatBody, postMessage, readEvents } from './chat-requests';

jest.mock('expo/fetch', () => ({ fetch: globalThis.fetch }));

const ALLOWED_ORIGIN = 'https://app.example.test';
let mock;
let server;

beforeAll(async () => {
  mock = await startProviderMock();
  server = await startTestServer({
    env: { ...mock.environment, AI_ADDRESS_MINUTE_LIMIT: '200', ALLOWED_ORIGINS: ALLOWED_ORIGIN },
  });
});

afterAll(() => Promise.all([server.close(), mock.close()]));

/** Sends through the app's own chat service, so that both ends of the protocol are tested. */
async function requestReply(fields, controller = new AbortController(), onText = () => {}) {
  let text = '';
  const result = await createHttpChatService(server.url).streamReply(null, buildChatBody(fields), {
    signal: controller.signal,
    onText(chunk) {
      text += chunk;
      onText();
    },
  });
  return { text, ...result };
}

/** Resolves with the provider's record of the request once its connection has closed. */
async function waitForClosedRequest(text) {
  for (;;) {
    const [request] = await listProviderRequests(mock.baseUrl, text);
    if (request?.isClosed) return request;
    await sleep(20);
  }
}

describe('protocol', () => {
  test('the status names the provider and the model', async () => {
    expect(await createHttpChatService(server.url).getStatus(null)).toEqual({
      available: true,
      ...MOCK_CONNECTION,
      maxLengths: { text: 2000, chartContext: 6000, history: 12_000 },
      remainingCount: expect.any(Number),
    });
  });

  test('a reply is start, text and done events', async () => {
    expect(await readEvents(await postMessage(server))).toEqual([
      ['start', MOCK_CONNECTION],
      ['text', { text: 'Tradition links the Moon' }],
      ['text', { text: ' with the mind.' }],
      ['done', { truncated: false }],
    ]);
  });

  test('the stream keeps its CORS header', async () => {
    const response = await postMessage(server, {}, { headers: { origin: ALLOWED_ORIGIN } });
    await readEvents(response);

    expect(response.headers.get('access-control-allow-origin')).toBe(ALLOWED_ORIGIN);
  });

  test('the provider receives the prompt, the output limit and its key', async () => {
    const text = randomUUID();
    const history = [
      { role: 'user', text: 'Question' },
      { role: 'assistant', text: 'Answer' },
    ];

    await requestReply({ text, history, chartContext: 'Sun: Leo' });

    const { body, headers } = await waitForClosedRequest(text);
    expect(headers.authorization).toBe(`Bearer ${MOCK_API_KEY}`);
    expect(body).toEqual({
      model: 'mock-model',
      stream: true,
      max_tokens: 4000,
      messages: [
        { role: 'system', content: expect.stringContaining('no medical, legal or financial') },
        { role: 'user', content: 'Question' },
        { role: 'assistant', content: 'Answer' },
        { role: 'user', content: `Chart placements:\nSun: Leo\n\n${text}` },
      ],
    });
  });

  test.each([
    ['another provider', { provider: 'Other' }, 'provider_changed'],
    ['another model', { model: 'other' }, 'provider_changed'],
    ['a malformed conversation id', { conversationId: '1' }, 'invalid_request'],
    ['a blank message', { text: ' ' }, 'invalid_request'],
    ['a system role', { history: [{ role: 'system', text: 'a' }] }, 'invalid_request'],
    ['a long message', { text: 'a'.repeat(2001) }, 'text_too_long'],
    ['a long summary', { chartContext: 'a'.repeat(6001) }, 'text_too_long'],
    [
      'a long history',
      { history: Array(2).fill({ role: 'user', text: 'a'.repeat(6001) }) },
      'text_too_long',
    ],
  ])('a request with %s never reaches the provider', async (_name, fields, code) => {
    const requestCount = (await listProviderRequests(mock.baseUrl, '')).length;

    const response = await postMessage(server, fields);

    expect(await response.json()).toMatchObject({ code });
    expect(await listProviderRequests(mock.baseUrl, '')).toHaveLength(requestCount);
  });
});

describe('provider behaviours', () => {
  test.each([
    ['keep-alive', MOCK_REPLY, false],
    ['reasoning', MOCK_REPLY, false],
    ['split-characters', MOCK_UNICODE_REPLY, false],
    ['length', MOCK_PARTIAL_REPLY, true],
    ['thinking-model', MOCK_REPLY, false],
    ['unknown-finish-reason', MOCK_PARTIAL_REPLY, true],
    ['oversized', 'x'.repeat(18_000), true],
  ])('%s succeeds', async (script, text, truncated) => {
    expect(await requestReply({ text: `[${script}]` })).toEqual({ text, truncated });
  });

  test.each([
    ['refusal', 'refused'],
    ['content-filter', 'refused'],
    ['gemini-filter', 'refused'],
    ['azure-filter', 'refused'],
    ['stream-filter', 'refused'],
    ['empty', 'empty_reply'],
    ['whitespace', 'empty_reply'],
    ['no-finish-reason', 'provider_error'],
    ['early-end', 'provider_error'],
    ['stream-error', 'provider_error'],
    ['finish-error', 'provider_error'],
    ['invalid-json', 'provider_error'],
    ['disconnect', 'provider_error'],
    ['html', 'provider_error'],
    ['redirect', 'provider_error'],
    ['http-400', 'provider_error'],
    ['html-400', 'provider_error'],
    ['http-401', 'provider_error'],
    ['http-429', 'provider_busy'],
    ['http-500', 'provider_error'],
  ])('%s fails as %s and is not retried', async (script, reason) => {
    const text = `[${script}] ${randomUUID()}`;

    await expect(requestReply({ text })).rejects.toMatchObject({ reason });

    await waitForClosedRequest(text);
    expect(await listProviderRequests(mock.baseUrl, text)).toHaveLength(1);
  });

  test('aborting closes the connection to the provider', async () => {
    const text = `[endless] ${randomUUID()}`;
    const controller = new AbortController();

    await expect(requestReply({ text }, controller, () => controller.abort())).rejects.toThrow();

    expect(await waitForClosedRequest(text)).toMatchObject({ isClosed: true });
  });
});

describe('confidentiality', () => {
  test("a provider's 401 is a 200 stream without its key or raw error", async () => {
    const response = await postMessage(server, { text: '[http-401]' });

    expect(response.status).toBe(200);
    expect(await readEvents(response)).toEqual([
      ['start', MOCK_CONNECTION],
      ['error', { reason: 'provider_error' }],
    ]);
  });

  test('an expired session token is served as a guest', async () => {
    const response = await postMessage(server, {}, { headers: { authorization: 'Bearer old' } });

    expect(response.status).toBe(200);
  });

  test('the log holds no message, reply, key or raw error', async () => {
    const logStartIndex = server.getLog().length;
    await requestReply({ text: 'Private question' });
    await readEvents(await postMessage(server, { text: '[invalid-json] Private question' }));
    await readEvents(await postMessage(server, { text: '[http-401] Private question' }));
    await waitUntil(() => server.getLog().includes('HTTP 401', logStartIndex));

    expect(server.getLog()).not.toMatch(/Private question|Tradition|Raw prov|mock-api-key/);
  });
});
