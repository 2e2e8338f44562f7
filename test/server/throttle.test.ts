import { getAddressKey } from '@/server/http/client-address';
import { callApi, TEST_PASSWORD } from '@/test/support/api-client';
import { startServerProcess, startTestServer } from '@/test/support/test-server';

import { buildProxyHeaders, insertAccount } from './support';

let server;
let proxiedInstance;
let account;

beforeAll(async () => {
  server = await startTestServer({
    env: {
      REQUESTS_PER_MINUTE: '2',
      ACCOUNT_REQUESTS_PER_MINUTE: '3',
      AUTH_REQUESTS_PER_HOUR: '1',
    },
  });
  account = await insertAccount(server);
  proxiedInstance = await startServerProcess({
    ...server.environment,
    TRUSTED_PROXIES: '127.0.0.1',
  });
});
beforeEach(() => server.pool.query('DELETE FROM throttles'));
afterAll(async () => {
  await proxiedInstance?.close();
  await server?.close();
});

async function listStatuses(instance, clientAddresses) {
  const statuses = [];
  for (const address of clientAddresses) {
    statuses.push(
      (await callApi(instance, 'GET /sponsors', { headers: buildProxyHeaders(address) })).status,
    );
  }
  return statuses;
}

test('two instances share one request limit, and say when to retry', async () => {
  await callApi(server, 'GET /sponsors');
  await callApi(proxiedInstance, 'GET /sponsors');
  const { status, headers, body } = await callApi(server, 'GET /sponsors');
  expect([status, body.code]).toEqual([429, 'rate_limited']);
  expect(headers.get('Retry-After')).toBe(String(body.retryAfterSeconds));
});

test('account requests have a lower limit', async () => {
  await callApi(server, 'POST /auth/signin', { body: {} });
  expect((await callApi(server, 'POST /auth/signin', { body: {} })).status).toBe(429);
});

describe('users who share an address', () => {
  async function getAccountStatus(token) {
    return (await callApi(server, 'GET /account', { token })).status;
  }

  test('can sign in after its sign-up limit is reached', async () => {
    await callApi(server, 'POST /auth/signup', { body: {} });

    const body = { email: account.email, password: TEST_PASSWORD };
    expect((await callApi(server, 'POST /auth/signin', { body })).status).toBe(200);
  });

  test('can sync after its request limit is reached', async () => {
    await Promise.all([1, 2, 3].map(() => callApi(server, 'GET /sponsors')));

    expect((await callApi(server, 'GET /profiles', { token: account.token })).status).toBe(200);
  });

  test('are unaffected by an account that reaches its own limit', async () => {
    const statuses = await Promise.all([1, 2, 3, 4].map(() => getAccountStatus(account.token)));

    expect(statuses.sort()).toEqual([200, 200, 200, 429]);
    expect((await callApi(server, 'GET /sponsors')).status).toBe(200);
  });

  test('share its limit when their tokens are invalid', async () => {
    const statuses = await Promise.all(['a', 'b', 'c'].map(getAccountStatus));

    expect(statuses.sort()).toEqual([401, 401, 429]);
  });
});

test('the chat status counts against the request limit', async () => {
  const replies = await Promise.all([1, 2, 3].map(() => callApi(server, 'GET /chat/status')));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 429]);
});

test('the health check is not throttled', async () => {
  const replies = await Promise.all([1, 2, 3].map(() => callApi(server, 'GET /health')));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
});

describe('X-Forwarded-For', () => {
  const addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];

  test('is ignored by default', async () => {
    expect(await listStatuses(server, addresses)).toEqual([200, 200, 429]);
  });

  test('names the client behind a trusted proxy', async () => {
    expect(await listStatuses(proxiedInstance, addresses)).toEqual([200, 200, 200]);
  });

  test('entries that the client itself added are ignored', async () => {
    const chains = addresses.map((address) => `${address}, 198.51.100.1`);
    expect(await listStatuses(proxiedInstance, chains)).toEqual([200, 200, 429]);
  });
});

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
  ['unknown', 'invalid'],
])('the throttle key of %s is %s', (ip, expected) => {
  expect(getAddressKey(ip)).toBe(expected);
});
