import * as v from 'valibot';

import { chatConfigSchema } from '@/server/chat/chat-config';
import { MOCK_CONNECTION, startProviderMock } from '@/test/support/provider-mock';
import { startTestServer } from '@/test/support/test-server';

import { postJson, postMessage } from './chat-requests';

test.each([
  ['a base URL without a model', { AI_BASE_URL: 'https://example.test/v1' }],
  ['a base URL without a scheme', { AI_BASE_URL: 'host:80', AI_MODEL: 'm', AI_PROVIDER_NAME: 'p' }],
  ['a limit that is not a number', { AI_DAILY_LIMIT: 'many' }],
])('%s is an invalid configuration', (_name, environment) => {
  expect(v.is(chatConfigSchema, environment)).toBe(false);
});

test('with AI_GUEST_SHARE=0, a guest is told that chat needs an account', async () => {
  const mock = await startProviderMock();
  const server = await startTestServer({ env: { ...mock.environment, AI_GUEST_SHARE: '0' } });

  const status = await (await fetch(`${server.url}/chat/status`)).json();
  await Promise.all([server.close(), mock.close()]);

  expect(status).toEqual({ available: false, reason: 'account_required' });
});

describe('a server without chat settings', () => {
  let server;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());

  test('reports that it has no provider', async () => {
    const response = await fetch(`${server.url}/chat/status`);

    expect(await response.json()).toEqual({ available: false, reason: 'no_provider' });
  });

  test('refuses a message', async () => {
    const response = await postMessage(server);

    expect(await response.json()).toMatchObject({ code: 'provider_not_configured' });
  });

  test('refuses a report', async () => {
    const response = await postJson(`${server.url}/chat/report`, { ...MOCK_CONNECTION, text: 'a' });

    expect(await response.json()).toMatchObject({ code: 'mail_not_configured' });
  });
});
