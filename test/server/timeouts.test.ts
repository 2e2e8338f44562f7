import { callApi, TEST_PASSWORD } from '@/test/support/api-client';
import { buildEdit } from '@/test/support/mutations';
import { buildProfile } from '@/test/support/records';
import { startServerProcess, startTestServer } from '@/test/support/test-server';

import { insertAccount, lockAccount } from './support';

let server;
let heldLock;
let blockedPush;

function pushProfile(instance, { token }) {
  const body = { records: [buildEdit(buildProfile())] };
  return callApi(instance, 'PUT /profiles', { token, body });
}

beforeAll(async () => {
  server = await startTestServer();
  // Started here, so that its 10 s statement timeout elapses during the other tests.
  const account = await insertAccount(server);
  heldLock = await lockAccount(server.pool, account.user.uid);
  blockedPush = pushProfile(server, account);
});
afterAll(async () => {
  heldLock?.release();
  await server?.close();
});

describe("an instance that is paused while it holds an account's row lock", () => {
  let account;
  let pausedInstance;
  let signInReply;
  let pushReply;

  beforeAll(async () => {
    account = await insertAccount(server);
    pausedInstance = await startServerProcess(server.environment);
    // The sign-in queues for the row lock, and acquires it after the process has been paused.
    const lock = await lockAccount(server.pool, account.user.uid);
    const body = { email: account.email, password: TEST_PASSWORD };
    const signIn = callApi(pausedInstance, 'POST /auth/signin', { body });
    await lock.waitForBlockedQuery();
    process.kill(pausedInstance.pid, 'SIGSTOP');
    lock.release();

    pushReply = await pushProfile(server, account).finally(() =>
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
    expect((await pushProfile(pausedInstance, account)).status).toBe(200);
  });
});

test('a push that times out on a lock leaves no waiting backend', async () => {
  expect((await blockedPush).status).toBe(503);
  expect(await heldLock.countBlockedQueries()).toBe(0);
});
