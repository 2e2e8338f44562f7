import { hashText } from '@/server/hash-text';
import { callApi, generateEmail, TEST_PASSWORD } from '@/test/support/api-client';
import { buildEdit } from '@/test/support/mutations';
import { buildProfile } from '@/test/support/records';
import { startTestServer } from '@/test/support/test-server';

import { buildProxyHeaders, dumpDatabase, insertAccount, lockAccount } from '../support';

const NEW_PASSWORD = 'monsoon over the river';

let server;
let account;
beforeAll(async () => (server = await startTestServer({ env: { TRUSTED_PROXIES: '127.0.0.1' } })));
beforeEach(async () => (account = await insertAccount(server)));
afterAll(() => server?.close());

function signIn(email, password, clientAddress = '192.0.2.200') {
  const headers = buildProxyHeaders(clientAddress);
  return callApi(server, 'POST /auth/signin', { body: { email, password }, headers });
}

async function getAccountStatus(token) {
  return (await callApi(server, 'GET /account', { token })).status;
}

function ageSessions(dayCount) {
  return server.pool.query(
    'UPDATE sessions SET expires_at = expires_at - make_interval(days => $1)',
    [dayCount],
  );
}

describe('sign-in', () => {
  test('trims the address and ignores its letter case', async () => {
    const { body } = await signIn(` ${account.email.toUpperCase()} `, TEST_PASSWORD);
    expect(body.user).toEqual(account.user);
  });

  test('a wrong password and an unknown address get the same reply', async () => {
    const wrongPassword = await signIn(account.email, NEW_PASSWORD);
    const unknownAddress = await signIn(generateEmail(), NEW_PASSWORD);
    expect(wrongPassword.body.code).toBe('invalid_credentials');
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  test('a client is throttled after ten wrong passwords', async () => {
    for (let count = 0; count < 10; count++) await signIn(account.email, NEW_PASSWORD);
    expect((await signIn(account.email, TEST_PASSWORD)).status).toBe(429);
  });

  test('a password reset lifts the lock, also for another client', async () => {
    const { email } = account;
    for (let count = 0; count < 10; count++) await signIn(email, NEW_PASSWORD);

    const { body: attempt } = await callApi(server, 'POST /auth/reset', { body: { email } });
    const code = await server.mailbox.waitForCode(email);
    await callApi(server, 'POST /auth/reset/confirm', {
      body: { ...attempt, code, password: NEW_PASSWORD },
    });

    expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
  });

  test("guesses from many clients reach the account's limit without locking out its owner", async () => {
    let lastReply;
    for (let count = 0; count < 36; count++) {
      lastReply = await signIn(account.email, NEW_PASSWORD, `192.0.2.${count % 4}`);
    }
    expect(lastReply.status).toBe(429);
    expect((await signIn(account.email, TEST_PASSWORD)).status).toBe(200);
  });
});

describe('a session', () => {
  test('ends at sign-out, without affecting other sessions', async () => {
    const other = await signIn(account.email, TEST_PASSWORD);
    await callApi(server, 'POST /auth/signout', { token: account.token });
    expect(await getAccountStatus(account.token)).toBe(401);
    expect(await getAccountStatus(other.body.token)).toBe(200);
  });

  test('expires after more than 90 idle days', async () => {
    await ageSessions(91);
    expect(await getAccountStatus(account.token)).toBe(401);
  });

  test('is extended by use', async () => {
    await ageSessions(89);
    await getAccountStatus(account.token);
    await ageSessions(89);
    expect(await getAccountStatus(account.token)).toBe(200);
  });
});

describe('password change', () => {
  function changePassword(currentPassword) {
    const body = { currentPassword, newPassword: NEW_PASSWORD };
    return callApi(server, 'POST /auth/password', { token: account.token, body });
  }

  test('replaces all sessions with a new one', async () => {
    const { body } = await changePassword(TEST_PASSWORD);
    expect(await getAccountStatus(account.token)).toBe(401);
    expect(await getAccountStatus(body.token)).toBe(200);
  });

  test('is refused when a reset finishes while it is in flight', async () => {
    const lock = await lockAccount(server.pool, account.user.uid);
    const change = changePassword(TEST_PASSWORD);
    await lock.waitForBlockedQuery();

    await lock.client.query(`UPDATE users SET password_hash = 'reset' WHERE id = $1`, [
      account.user.uid,
    ]);
    await lock.client.query('COMMIT');
    lock.release();

    expect((await change).body.code).toBe('invalid_credentials');
  });

  test('a wrong current password is refused without ending the session', async () => {
    expect((await changePassword('not the password')).status).toBe(403);
    expect(await getAccountStatus(account.token)).toBe(200);
  });
});

describe('account deletion', () => {
  function deleteAccount(confirmation) {
    return callApi(server, 'DELETE /account', { token: account.token, body: { confirmation } });
  }

  test('requires the typed confirmation', async () => {
    expect((await deleteAccount('yes')).status).toBe(400);
    expect(await getAccountStatus(account.token)).toBe(200);
  });

  test('revokes the session and the password', async () => {
    await deleteAccount('DELETE');
    expect(await getAccountStatus(account.token)).toBe(401);
    expect((await signIn(account.email, TEST_PASSWORD)).status).toBe(403);
  });

  test('refuses a push that is in flight', async () => {
    const lock = await lockAccount(server.pool, account.user.uid);
    const body = { records: [buildEdit(buildProfile())] };
    const push = callApi(server, 'PUT /profiles', { token: account.token, body });
    await lock.waitForBlockedQuery();

    await lock.client.query('DELETE FROM users WHERE id = $1', [account.user.uid]);
    await lock.client.query('COMMIT');
    lock.release();

    expect((await push).status).toBe(401);
  });

  test('leaves no row of the user in any table', async () => {
    const { token, email, user } = account;
    const profile = buildProfile();
    await callApi(server, 'PUT /profiles', { token, body: { records: [buildEdit(profile)] } });
    await callApi(server, 'POST /auth/reset', { body: { email } });
    expect(await dumpDatabase(server.pool)).toContain(profile.id);

    await deleteAccount('DELETE');

    const dump = await dumpDatabase(server.pool);
    for (const value of [email, hashText(email), user.uid, profile.id]) {
      expect(dump).not.toContain(value);
    }
  });
});
