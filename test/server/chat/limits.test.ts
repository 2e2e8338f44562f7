import {
  listProviderRequests,
  MOCK_CONNECTION,
  startProviderMock,
} from '@/test/support/provider-mock';
import { startTestServer } from '@/test/support/test-server';

import { insertAccount } from '../support';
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
      AI_ACCOUNT_MINUTE_LIMIT: '7',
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

async function createToken() {
  return (await insertAccount(server)).token;
}

/** `address` is only a forwarded-for header value. */
function buildHeaders({ address = createAddress(), token = null } = {}) {
  return { 'x-forwarded-for': address, ...(token && { authorization: `Bearer ${token}` }) };
}

/** Resolves with `accepted` or the error code. */
async function sendMessage(sender) {
  const response = await postMessage(server, {}, { headers: buildHeaders(sender) });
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
    expect(await countAccepted(7, { token: await createToken() })).toBe(5);
  });

  test('an account gets only what guests have left of the total', async () => {
    await countAccepted(10);

    expect(await countAccepted(5, { token: await createToken() })).toBe(4);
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

  test('an account is not limited by the guests at its address', async () => {
    const address = createAddress();
    await countAccepted(10, { address });

    expect(await countAccepted(5, { address, token: await createToken() })).toBe(5);
  });

  test('an account is not limited by another account at its address', async () => {
    const address = createAddress();
    await countAccepted(10, { address, token: await createToken() });

    expect(await countAccepted(3, { address, token: await createToken() })).toBe(3);
  });

  test('an account has its own limit per minute', async () => {
    const token = await createToken();
    await countAccepted(7, { token });

    expect(await sendMessage({ token })).toBe('rate_limited');
  });

  test('a message that cannot be counted never reaches the provider', async () => {
    await server.pool.query(`ALTER TABLE throttles ADD CONSTRAINT no_chat CHECK (key !~ '^chat')`);
    const response = await postMessage(server, { text: 'Uncounted' });
    await server.pool.query('ALTER TABLE throttles DROP CONSTRAINT no_chat');

    expect(response.status).toBeGreaterThanOrEqual(500);
    expect(await listProviderRequests(mock.baseUrl, 'Uncounted')).toEqual([]);
  });
});

describe('status', () => {
  async function getStatus(sender) {
    const response = await fetch(`${server.url}/chat/status`, { headers: buildHeaders(sender) });
    return response.json();
  }

  test('the remaining count is that of the tightest limit', async () => {
    await countAccepted(3);

    expect(await getStatus()).toMatchObject({ available: true, remainingCount: 1 });
  });

  test("at the guests' limit, chat is open to accounts", async () => {
    await countAccepted(4);

    expect(await getStatus()).toMatchObject({ reason: 'server_limit', isOpenToAccounts: true });
  });

  test('at the total limit, chat is not open to accounts', async () => {
    await countAccepted(4);
    await countAccepted(4, { token: await createToken() });

    expect(await getStatus()).toMatchObject({ reason: 'server_limit', isOpenToAccounts: false });
  });

  test('the reset time is that of the exhausted counter', async () => {
    await countAccepted(4);
    await server.pool.query("UPDATE throttles SET expire = $1 WHERE key LIKE 'chat-guests%'", [
      Date.now() + 3_600_000,
    ]);

    expect((await getStatus()).retryAfterSeconds / 3600).toBeCloseTo(1, 1);
  });
});

describe('reports', () => {
  const postReport = (text, headers = {}) =>
    postJson(`${server.url}/chat/report`, { ...MOCK_CONNECTION, text }, { headers });

  test('the reply is mailed to the operator as plain text', async () => {
    await postReport('<b>A bad reply</b>');

    const mail = await server.mailbox.waitForMail(OPERATOR_EMAIL);
    expect(mail.text).toContain('<b>A bad reply</b>');
  });

  test('an account can report after the guests at its address have reached the limit', async () => {
    await Promise.all(Array.from({ length: 10 }, () => postReport('A reply')));
    const authorization = `Bearer ${await createToken()}`;

    expect((await postReport('A reply', { authorization })).status).toBe(204);
  });

  test('the 11th report of a day from one address is refused', async () => {
    const responses = await Promise.all(Array.from({ length: 11 }, () => postReport('A reply')));

    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(204), 429]);
  });
});
