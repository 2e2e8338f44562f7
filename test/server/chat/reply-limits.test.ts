import { setTimeout as sleep } from 'node:timers/promises';

import { startProviderMock } from '@/test/support/provider-mock';
import { startTestServer } from '@/test/support/test-server';

import { postMessage, readEvents } from './chat-requests';

let mock;
let server;
beforeAll(async () => void (mock = await startProviderMock()));
afterEach(() => server.close());
afterAll(() => mock.close());

async function getFinalEvent(script, settings) {
  server = await startTestServer({ env: { ...mock.environment, ...settings } });
  return (await readEvents(await postMessage(server, { text: `[${script}]` }))).at(-1);
}

/** The log comes through a pipe, so it can arrive after the response. */
async function waitForFailureLog() {
  while (!server.getLog().includes('Chat provider request failed')) await sleep(20);
  return server.getLog();
}

test('reasoning that uses every output token is logged by name', async () => {
  const event = await getFinalEvent('thinking-model', { AI_MAX_OUTPUT_TOKENS: '1000' });

  expect(event).toEqual(['error', { reason: 'empty_reply' }]);
  expect(await waitForFailureLog()).toContain('Reasoning used all of AI_MAX_OUTPUT_TOKENS');
});

test('AI_REASONING_EFFORT=none leaves the output tokens to the reply', async () => {
  const settings = { AI_MAX_OUTPUT_TOKENS: '1000', AI_REASONING_EFFORT: 'none' };

  expect(await getFinalEvent('thinking-model', settings)).toEqual(['done', { truncated: false }]);
});

test('reasoning that outlasts the timeout is logged by name', async () => {
  const event = await getFinalEvent('only-reasoning', { AI_TIMEOUT_MS: '1500' });

  expect(event).toEqual(['error', { reason: 'timeout' }]);
  expect(await waitForFailureLog()).toContain('Reasoning outlasted AI_TIMEOUT_MS');
});

test('a reply that keeps sending text fails at the deadline', async () => {
  const event = await getFinalEvent('endless', { AI_DEADLINE_MS: '500' });

  expect(event).toEqual(['error', { reason: 'timeout' }]);
});
