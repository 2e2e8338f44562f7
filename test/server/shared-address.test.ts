import { callApi, TEST_PASSWORD } from '@/test/support/api-client';
import { startTestServer } from '@/test/support/test-server';

import { TEST_PASSWORD_HASH } from './support';

const USER_COUNT = 1000;
const CONCURRENT_USER_COUNT = 50;
// An empty variable selects the production default.
const DEFAULT_LIMITS = {
  REQUESTS_PER_MINUTE: '',
  ACCOUNT_REQUESTS_PER_MINUTE: '',
  AUTH_REQUESTS_PER_HOUR: '',
};
const emails = Array.from({ length: USER_COUNT }, (_, index) => `user${index}@example.com`);
let server;

beforeAll(async () => {
  server = await startTestServer({ env: DEFAULT_LIMITS });
  await server.pool.query(
    'INSERT INTO users (email, password_hash) SELECT unnest($1::text[]), $2',
    [emails, TEST_PASSWORD_HASH],
  );
});
afterAll(() => server?.close());

async function signInAndPull(email) {
  const body = { email, password: TEST_PASSWORD };
  const { token } = (await callApi(server, 'POST /auth/signin', { body })).body;
  return (await callApi(server, 'GET /profiles', { token })).status;
}

test('with the default limits, 1,000 users behind one address sign in and sync', async () => {
  const statuses = [];
  for (let startIndex = 0; startIndex < USER_COUNT; startIndex += CONCURRENT_USER_COUNT) {
    const batch = emails.slice(startIndex, startIndex + CONCURRENT_USER_COUNT);
    statuses.push(...(await Promise.all(batch.map(signInAndPull))));
  }

  expect(statuses).toEqual(Array(USER_COUNT).fill(200));
});
