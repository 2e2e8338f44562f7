import { callApi, createAccount, TEST_PASSWORD } from '@/test/support/api-client';
import { buildEdit } from '@/test/support/mutations';
import { buildProfile } from '@/test/support/records';
import { startServerProcess, startTestServer } from '@/test/support/test-server';

import { countBlockedQueries, lockAccount } from './support';

let server;
let account;

beforeAll(async () => {
  server = await startTestServer();
  account = await createAccount(server);
});
afterAll(() => server?.close());

function pushProfile(instance) {
  const body = { records: [buildEdit(buildProfile())] };
  return callApi(instance, 'PUT /profiles', { token: account.token, body });
}

describe("an instance that is paused while it holds an account's row lock", () => {
  let pausedInstance;
  let signInReply;
  let pushReply;

  beforeAll(async () => {
    pausedInstance = await startServerProcess(server.environment);
    // The sign-in queues for the row lock, and acquires it after the process has been paused.
    const lock = await lockAccount(server.pool, account.user.uid);
    const body = { email: account.email, password: TEST_PASSWORD };
    const signIn = callApi(pausedInstance, 'POST /auth/signin', { body });
    await lock.waitForBlockedQuery();
    process.kill(pausedInstance.pid, 'SIGSTOP');
    lock.release();

    pushReply = await pushProfile(server).finally(() =>
      process.kill(pausedInstance.pid, 'SIGCONT'),
    );
    signInReply = await signIn;
  });
  afterAll(() => pausedInstance?.close());

  test('loses the lock to a push through another instance', () => {
    expect(pushReply.status).toBe(200);
  });

  test('answers its interrupted request with 503', () => {
    expect(signInReply.status).toBe(503);
  });

  test('works again after it resumes', async () => {
    expect((await pushProfile(pausedInstance)).status).toBe(200);
  });
});

test('a push that times out on a lock leaves no waiting backend', async () => {
  const lock = await lockAccount(server.pool, account.user.uid);

  const { status } = await pushProfile(server);
  const blockedCount = await countBlockedQueries(server.pool);
  lock.release();

  expect({ status, blockedCount }).toEqual({ status: 503, blockedCount: 0 });
});
