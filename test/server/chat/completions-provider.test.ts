import * as v from 'valibot';

import { chatConfigSchema } from '@/server/chat/chat-config';
import { createConfiguredProvider } from '@/server/chat/completions-provider';
import { listProviderRequests, startProviderMock } from '@/test/support/provider-mock';

let mock;
beforeAll(async () => void (mock = await startProviderMock()));
afterAll(() => mock.close());

function streamReply(content, options, environment = {}) {
  const config = v.parse(chatConfigSchema, { ...mock.environment, ...environment });
  return createConfiguredProvider(config).streamReply([{ role: 'user', content }], options);
}

test('without a key, no Authorization header is sent', async () => {
  await streamReply('No key', { onText: () => {} }, { AI_API_KEY: undefined });

  const [{ headers }] = await listProviderRequests(mock.baseUrl, 'No key');
  expect(headers).not.toHaveProperty('authorization');
});

test('AI_MAX_TOKENS_FIELD names the output limit', async () => {
  await streamReply(
    'Field',
    { onText: () => {} },
    { AI_MAX_TOKENS_FIELD: 'max_completion_tokens' },
  );

  const [{ body }] = await listProviderRequests(mock.baseUrl, 'Field');
  expect(Object.keys(body)).toEqual(['model', 'messages', 'stream', 'max_completion_tokens']);
});

test('aborting ends a stalled stream', async () => {
  const controller = new AbortController();

  const reply = streamReply('[stall]', {
    signal: controller.signal,
    onText: () => controller.abort(),
  });

  await expect(reply).rejects.toThrow('aborted');
});

test('an https address never falls back to plain HTTP', async () => {
  const environment = { AI_BASE_URL: mock.baseUrl.replace('http:', 'https:') };

  const reply = streamReply('Encrypted', { onText: () => {} }, environment);

  await expect(reply).rejects.toMatchObject({ code: 'EPROTO' });
});
