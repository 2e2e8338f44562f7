import { createSession } from '@/server/auth/sessions';
import { createDatabase } from '@/server/db/database';
import { users } from '@/server/db/schema';
import {
  listProviderRequests,
  MOCK_CONNECTION,
  startProviderMock,
} from '@/test/support/provider-mock';
import { startTestServer } from '@/test/support/test-server';

import { postJson, postMessage } from './chat-requests';

const OPERATOR_EMAIL = 'operator@example.test';
let mock;
let server;

beforeAll(async () => {
  mock = await startProviderMock();
  server = await startTestServer({
    env: {
      ...mock.environment,
      TRUSTED_PROXIES: '127.0.0.1',
      AI_DAILY_LIMIT: '8',
      AI_ACCOUNT_DAILY_LIMIT: '5',
      AI_ADDRESS_DAILY_LIMIT: '2',
      AI_ADDRESS_MINUTE_LIMIT: '3',
      AI_REPORT_EMAIL: OPERATOR_EMAIL,
    },
  });
});

beforeEach(() => server.pool.query('DELETE FROM throttles'));
afterAll(() => Promise.all([server.close(), mock.close()]));

let addressCount = 0;
const createAddress = () => `192.0.2.${++addressCount}`;

async function createToken(email) {
  const db = createDatabase(server.pool);
  const [user] = await db.insert(users).values({ email, passwordHash: '' }).returning();
  return (await createSession(db, user)).token;
}

/** Resolves with `accepted` or the error code. `address` is only a forwarded-for header value. */
async function sendMessage({ address = createAddress(), token = null } = {}) {
  const headers = {
    'x-forwarded-for': address,
    ...(token && { authorization: `Bearer ${token}` }),
  };
  const response = await postMessage(server, {}, { headers });
  const body = await response.text();
  return response.ok ? 'accepted' : JSON.parse(body).code;
}

async function countAccepted(messageCount, options = {}) {
  const outcomes = await Promise.all(
    Array.from({ length: messageCount }, () => sendMessage(options)),
  );
  return outcomes.filter((outcome) => outcome === 'accepted').length;
}

describe('spending limits', () => {
  test('concurrent guests get exactly half of the daily limit', async () => {
    expect(await countAccepted(20)).toBe(4);
  });

  test('an account gets its own daily limit', async () => {
    expect(await countAccepted(7, { token: await createToken('a@example.test') })).toBe(5);
  });

  test('an account gets only what guests have left of the total', async () => {
    await countAccepted(10);

    expect(await countAccepted(5, { token: await createToken('b@example.test') })).toBe(4);
  });

  test.each([
    [2, 'chat_limit'],
    [3, 'rate_limited'],
  ])('after %i messages an address is refused with %s', async (messageCount, expectedCode) => {
    const address = createAddress();
    await countAccepted(messageCount, { address });

    expect(await sendMessage({ address })).toBe(expectedCode);
  });

  test('an IPv6 /64 counts as one address', async () => {
    await countAccepted(2, { address: '2001:db8::1' });

    expect(await sendMessage({ address: '2001:db8::2' })).toBe('chat_limit');
  });

  test('refused messages do not use the shared limit', async () => {
    await countAccepted(10, { address: createAddress() });

    expect(await countAccepted(10)).toBe(2);
  });

  test('the status reports a limit that has been reached', async () => {
    await countAccepted(4);

    const response = await fetch(`${server.url}/chat/status`);

    expect(await response.json()).toEqual({ available: false, reason: 'server_limit' });
  });

  test('a message that cannot be counted never reaches the provider', async () => {
    await server.pool.query('ALTER TABLE throttles RENAME TO missing_throttles');
    const response = await postMessage(server, { text: 'Uncounted' });
    await server.pool.query('ALTER TABLE missing_throttles RENAME TO throttles');

    expect(response.status).toBeGreaterThanOrEqual(500);
    expect(await listProviderRequests(mock.baseUrl, 'Uncounted')).toEqual([]);
  });
});

describe('reports', () => {
  const postReport = (text) => postJson(`${server.url}/chat/report`, { ...MOCK_CONNECTION, text });

  test('the reply is mailed to the operator as plain text', async () => {
    await postReport('<b>A bad reply</b>');

    const mail = await server.mailbox.waitForMail(OPERATOR_EMAIL);
    expect(mail.text).toContain('<b>A bad reply</b>');
  });

  test('the 11th report of a day from one address is refused', async () => {
    const responses = await Promise.all(Array.from({ length: 11 }, () => postReport('A reply')));

    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(204), 429]);
  });
});
