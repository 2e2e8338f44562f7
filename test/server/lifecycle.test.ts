import { spawnSync } from 'node:child_process';

import { readConfig } from '@/server/config';
import { runMigrations } from '@/server/db/run-migrations';
import { callApi } from '@/test/support/api-client';
import { startDatabaseProxy } from '@/test/support/database-proxy';
import { buildEdit } from '@/test/support/mutations';
import { buildProfile } from '@/test/support/records';
import { createTemporaryDatabase, createTestDatabase } from '@/test/support/test-database';
import { startServerProcess, startTestServer } from '@/test/support/test-server';

import { insertAccount, lockAccount, waitUntil } from './support';

let server;
let account;
const cleanups = [];

beforeAll(async () => {
  server = await startTestServer();
  account = await insertAccount(server);
});
afterEach(async () => {
  while (cleanups.length > 0) await cleanups.pop()();
});
afterAll(() => server?.close());

async function startInstance(env = {}) {
  const instance = await startServerProcess({ ...server.environment, ...env });
  cleanups.push(instance.close);
  return instance;
}

function pushProfile(instance) {
  const body = { records: [buildEdit(buildProfile())] };
  return callApi(instance, 'PUT /profiles', { token: account.token, body });
}

describe('start-up', () => {
  test.each([
    [{ DATABASE_URL: '' }, 'DATABASE_URL'],
    [{ DATABASE_URL: 'postgresql://taravali:p#ss/word@localhost/taravali' }, 'DATABASE_URL'],
    [{ PORT: 'http' }, 'PORT'],
    [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES'],
    [{ ALLOWED_ORIGINS: '*' }, 'ALLOWED_ORIGINS'],
    [{ SMTP_URL: 'smtp://mail.example.com' }, 'MAIL_FROM'],
  ])('the settings %j are refused with the name %s', (variables, expectedName) => {
    expect(() => readConfig({ DATABASE_URL: 'postgresql:///taravali', ...variables })).toThrow(
      expectedName,
    );
  });

  test('a socket URL with a user and no host is accepted', () => {
    const DATABASE_URL = 'postgresql://taravali@/taravali?host=/var/run/postgresql';
    expect(readConfig({ DATABASE_URL })).toMatchObject({ DATABASE_URL });
  });

  test('an invalid sponsors file stops the server with the cause', async () => {
    await expect(startInstance({ SPONSORS_FILE: 'package.json' })).rejects.toThrow(
      'SPONSORS_FILE "package.json" is not a valid sponsor list',
    );
  });

  test('four concurrent migrators all succeed', async () => {
    const database = await createTemporaryDatabase();
    cleanups.push(database.drop);
    const outcomes = await Promise.allSettled([1, 2, 3, 4].map(() => runMigrations(database.url)));
    expect(outcomes.map(({ status }) => status)).toEqual(Array(4).fill('fulfilled'));
  });

  test('health and place search give 503 until places are loaded', async () => {
    await server.pool.query('CREATE TABLE places_copy AS TABLE places; DELETE FROM places');
    cleanups.push(() => server.pool.query('INSERT INTO places TABLE places_copy'));
    expect((await callApi(server, 'GET /health')).status).toBe(503);
    expect((await callApi(server, 'GET /places?q=Delhi')).status).toBe(503);
  });
});

describe('the after-restore command', () => {
  function runAfterRestore(DATABASE_URL) {
    const nodeArguments = ['--require', 'tsx/cjs', 'server/commands/after-restore.ts'];
    return spawnSync(process.execPath, nodeArguments, { env: { DATABASE_URL }, encoding: 'utf8' });
  }

  test('refuses a database into which nothing was restored', async () => {
    const database = await createTemporaryDatabase();
    cleanups.push(database.drop);
    expect(runAfterRestore(database.url)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Restore the backup first'),
    });
  });

  test('reports the number of accounts', async () => {
    const database = await createTestDatabase();
    cleanups.push(database.drop);
    await database.pool.query(
      `INSERT INTO users (email, password_hash) VALUES ('a@example.com', '')`,
    );
    expect(runAfterRestore(database.url)).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('Accounts: 1.'),
    });
  });
});

test('a mail server that is down is reported', async () => {
  await server.mailbox.close();

  const { body } = await callApi(server, 'POST /auth/reset', { body: { email: account.email } });

  expect(body.code).toBe('mail_failed');
});

test('without SMTP_URL the reply says that mail is not set up', async () => {
  const instance = await startInstance({ SMTP_URL: '' });

  const { body } = await callApi(instance, 'POST /auth/reset', { body: { email: account.email } });

  expect(body.code).toBe('mail_not_configured');
});

describe('a database outage', () => {
  let proxy;
  let instance;

  beforeAll(async () => {
    proxy = await startDatabaseProxy(server.environment.DATABASE_URL);
    instance = await startServerProcess({ ...server.environment, DATABASE_URL: proxy.url });
  });
  afterAll(async () => {
    await instance?.close();
    await proxy?.stop();
  });

  async function startOutage() {
    await proxy.stop();
    cleanups.push(proxy.resume);
  }

  test('gives 503 to a request in flight', async () => {
    const lock = await lockAccount(server.pool, account.user.uid);
    const push = pushProfile(instance);
    await lock.waitForBlockedQuery();

    await startOutage();
    lock.release();

    expect(await push).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  });

  test.each(['GET /account', 'GET /health', 'GET /places?q=Delhi'])(
    'gives 503 to %s',
    async (route) => {
      await startOutage();

      expect((await callApi(instance, route, { token: account.token })).status).toBe(503);
    },
  );

  test('leaves the token valid and needs no restart', async () => {
    await proxy.stop();
    await pushProfile(instance);

    await proxy.resume();

    expect((await pushProfile(instance)).status).toBe(200);
  });
});

test('SIGTERM lets a request in flight finish', async () => {
  const instance = await startInstance();
  const lock = await lockAccount(server.pool, account.user.uid);
  const push = pushProfile(instance);
  await lock.waitForBlockedQuery();

  const exitStatus = instance.close();
  await waitUntil(() => instance.getLog().includes('Shutting down'));
  lock.release();

  expect((await push).status).toBe(200);
  expect(await exitStatus).toBe(0);
});
