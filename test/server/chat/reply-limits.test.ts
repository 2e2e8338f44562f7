import { randomUUID } from 'node:crypto';

import * as v from 'valibot';

import { chatConfigSchema } from '@/server/chat/chat-config';
import { createConfiguredProvider } from '@/server/chat/completions-provider';
import { relayReply } from '@/server/chat/relay-reply';
import { listProviderRequests, startProviderMock } from '@/test/support/provider-mock';

import { waitUntil } from '../support';

let mock;
beforeAll(async () => void (mock = await startProviderMock()));
// Only the relay's timers are fake: sockets and the mock's scripts use Node's internal ones.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());
afterAll(() => mock.close());

/** Advances the fake clock by `intervalMs` after each chunk that `provider` receives. */
function addChunkInterval(provider, intervalMs) {
  const withInterval = (onChunk) => (chunk) => {
    onChunk(chunk);
    jest.advanceTimersByTime(intervalMs);
  };
  return {
    ...provider,
    streamReply: (prompt, { signal, onText, onReasoning }) =>
      provider.streamReply(prompt, {
        signal,
        onText: withInterval(onText),
        onReasoning: withInterval(onReasoning),
      }),
  };
}

/** Relays the mock's reply to `content`, and resolves with the last event and the logged detail. */
async function relayMessage(content, { settings = {}, chunkIntervalMs = 0 } = {}) {
  const config = v.parse(chatConfigSchema, { ...mock.environment, ...settings });
  const sendEvent = jest.fn();
  const log = { warn: jest.fn() };
  await relayReply({
    provider: addChunkInterval(createConfiguredProvider(config), chunkIntervalMs),
    prompt: [{ role: 'user', content }],
    controller: new AbortController(),
    config,
    sendEvent,
    log,
  });
  return { ...sendEvent.mock.lastCall[0], detail: log.warn.mock.lastCall?.[0].detail };
}

function buildFailure(reason, detail) {
  return { event: 'error', data: { reason }, detail: expect.stringContaining(detail) };
}

describe('a reasoning model', () => {
  test('that uses every output token is logged by name', async () => {
    const settings = { AI_MAX_OUTPUT_TOKENS: '1000' };

    expect(await relayMessage('[thinking-model]', { settings })).toEqual(
      buildFailure('empty_reply', 'Reasoning used all of AI_MAX_OUTPUT_TOKENS'),
    );
  });

  test('leaves the output tokens to the reply with AI_REASONING_EFFORT=none', async () => {
    const settings = { AI_MAX_OUTPUT_TOKENS: '1000', AI_REASONING_EFFORT: 'none' };

    expect(await relayMessage('[thinking-model]', { settings })).toEqual({
      event: 'done',
      data: { truncated: false },
    });
  });

  test('that outlasts the timeout is logged by name', async () => {
    expect(await relayMessage('[only-reasoning]', { chunkIntervalMs: 10_000 })).toEqual(
      buildFailure('timeout', 'Reasoning outlasted AI_TIMEOUT_MS'),
    );
  });
});

test('a provider that sends only newlines times out', async () => {
  expect(await relayMessage('[only-newlines]', { chunkIntervalMs: 10_000 })).toEqual(
    buildFailure('timeout', 'No text within AI_TIMEOUT_MS'),
  );
});

test('a reply that keeps sending text outlasts the timeout, and fails at the deadline', async () => {
  const options = { settings: { AI_DEADLINE_MS: '60000' }, chunkIntervalMs: 20_000 };

  expect(await relayMessage('[endless]', options)).toEqual(
    buildFailure('timeout', 'AI_DEADLINE_MS'),
  );
});

describe.each(['no-response', 'stall', 'only-keep-alive'])('the provider script %s', (script) => {
  const content = `[${script}] ${randomUUID()}`;
  const listRequests = () => listProviderRequests(mock.baseUrl, content);

  test('times out after 30 s, and its one connection is closed', async () => {
    const outcome = relayMessage(content);
    await waitUntil(async () => (await listRequests()).length > 0);

    jest.advanceTimersByTime(30_000);

    expect(await outcome).toEqual(buildFailure('timeout', 'No text within AI_TIMEOUT_MS'));
    await waitUntil(async () => (await listRequests())[0].isClosed);
    expect(await listRequests()).toHaveLength(1);
  });
});
