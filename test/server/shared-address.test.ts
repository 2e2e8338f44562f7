import { hash } from '@node-rs/argon2';

import { callApi, TEST_PASSWORD } from '@/test/support/api-client';
import { startTestServer } from '@/test/support/test-server';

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
  // The server verifies a hash at the cost that it states, so the minimum keeps the test fast.
  const passwordHash = await hash(TEST_PASSWORD, { memoryCost: 8, timeCost: 1 });
  await server.pool.query(
    'INSERT INTO users (email, password_hash) SELECT unnest($1::text[]), $2',
    [emails, passwordHash],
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
