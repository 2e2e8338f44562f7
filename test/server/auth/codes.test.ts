import { deleteExpiredRows } from '@/server/db/cleanup';
import { createDatabase } from '@/server/db/database';
import {
  callApi,
  createAccount,
  generateEmail,
  startSignUp,
  TEST_PASSWORD,
} from '@/test/support/api-client';
import { extractCode } from '@/test/support/test-mailbox';
import { startTestServer } from '@/test/support/test-server';

import { dumpDatabase } from '../support';

const NEW_PASSWORD = 'monsoon over the river';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server?.close());

const postJson = (path, body) => callApi(server, `POST ${path}`, { body });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function startReset(email) {
  const { body } = await postJson('/auth/reset', { email });
  return { attemptId: body.attemptId, code: await server.mailbox.waitForCode(email) };
}

describe('the language of the mail', () => {
  test.each([
    ['/auth/signup', 'hi', /यह कोड डालें/],
    ['/auth/reset', 'hi', /कोई खाता नहीं है/],
    ['/auth/signup', 'ta', /Enter this code/],
  ])('follows the request to %s in "%s"', async (path, language, expectedText) => {
    const email = generateEmail();

    await postJson(path, { email, password: TEST_PASSWORD, language });

    expect((await server.mailbox.waitForMail(email)).text).toMatch(expectedText);
  });

  test('follows the request for a new code', async () => {
    const email = generateEmail();
    const { attemptId } = await startSignUp(server, email);

    await postJson('/auth/resend', { attemptId, language: 'hi' });

    expect((await server.mailbox.waitForMail(email)).subject).toMatch(/तारावली/);
  });
});

describe('sign-up', () => {
  test('the e-mailed code creates a signed-in account', async () => {
    const { email, token } = await createAccount(server);
    const { body } = await callApi(server, 'GET /account', { token });
    expect(body).toEqual({ uid: expect.any(String), email, createdAt: expect.any(String) });
  });

  test('an unverified address cannot sign in', async () => {
    const email = generateEmail();
    await startSignUp(server, email);
    const { body } = await postJson('/auth/signin', { email, password: TEST_PASSWORD });
    expect(body.code).toBe('invalid_credentials');
  });

  test("another client's attempt on the same address does not set the password", async () => {
    const email = generateEmail();
    const ownAttempt = await startSignUp(server, email);
    await startSignUp(server, email, NEW_PASSWORD);
    await postJson('/auth/verify', ownAttempt);
    expect((await postJson('/auth/signin', { email, password: NEW_PASSWORD })).status).toBe(403);
    expect((await postJson('/auth/signin', { email, password: TEST_PASSWORD })).status).toBe(200);
  });

  test('a registered address gets the usual reply, and a mail without a code', async () => {
    const { email } = await createAccount(server);
    const { body } = await postJson('/auth/signup', { email, password: NEW_PASSWORD });
    const mail = await server.mailbox.waitForMail(email);
    expect(body).toEqual({ attemptId: expect.any(String) });
    expect(mail.subject).toBe('You already have a Taravali account');
    expect(extractCode(mail)).toBeUndefined();
  });

  test.each(['Password123', 'qwertyuiop', '1234567890', 'aaaaaaaaaaaa', 'passwordpassword'])(
    'refuses the common password %s',
    async (password) => {
      const { body } = await postJson('/auth/signup', { email: generateEmail(), password });
      expect(body.code).toBe('common_password');
    },
  );

  test('refuses an address that would add a mail header', async () => {
    const email = 'asha@example.com\r\nBcc: ravi@example.com';
    const { body } = await postJson('/auth/signup', { email, password: TEST_PASSWORD });
    expect(body.code).toBe('invalid_request');
  });

  test('no password, token or attempt id is stored in plain text', async () => {
    const { token } = await createAccount(server);
    const { attemptId, code } = await startSignUp(server, generateEmail());
    const dump = await dumpDatabase(server.pool);
    expect(dump).toContain('$argon2id$');
    for (const secret of [TEST_PASSWORD, token, attemptId, `"${code}"`]) {
      expect(dump).not.toContain(secret);
    }
  });
});

describe('a code', () => {
  test('works once, also under concurrent requests', async () => {
    const attempt = await startSignUp(server, generateEmail());
    const replies = await Promise.all([1, 2, 3].map(() => postJson('/auth/verify', attempt)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong guesses gives status %i', async (guessCount, expectedStatus) => {
    const attempt = await startSignUp(server, generateEmail());
    const guess = { ...attempt, code: getWrongCode(attempt.code) };
    await Promise.all(Array.from({ length: guessCount }, () => postJson('/auth/verify', guess)));
    expect((await postJson('/auth/verify', attempt)).status).toBe(expectedStatus);
  });

  test('expires after ten minutes', async () => {
    const attempt = await startSignUp(server, generateEmail());
    await server.pool.query(
      `UPDATE attempts SET code_expires_at = code_expires_at - interval '10 min'`,
    );
    expect((await postJson('/auth/verify', attempt)).body.code).toBe('invalid_code');
  });

  test('is replaced by a resent one', async () => {
    const email = generateEmail();
    const { attemptId, code } = await startSignUp(server, email);
    await postJson('/auth/resend', { attemptId });
    const newCode = await server.mailbox.waitForCode(email);
    expect((await postJson('/auth/verify', { attemptId, code })).status).toBe(400);
    expect((await postJson('/auth/verify', { attemptId, code: newCode })).status).toBe(200);
  });

  test('cannot be resent once cleanup has deleted its attempt', async () => {
    const { attemptId } = await startSignUp(server, generateEmail());
    await server.pool.query(`UPDATE attempts SET code_expires_at = now() - interval '61 min'`);
    await deleteExpiredRows(createDatabase(server.pool));
    expect((await postJson('/auth/resend', { attemptId })).body.code).toBe('attempt_expired');
  });

  test('from a sign-up cannot confirm a reset', async () => {
    const attempt = await startSignUp(server, generateEmail());
    const { body } = await postJson('/auth/reset/confirm', { ...attempt, password: NEW_PASSWORD });
    expect(body.code).toBe('invalid_code');
  });

  test('is mailed to one address at most eight times a day for one client', async () => {
    const email = generateEmail();
    const replies = await Promise.all(
      Array.from({ length: 9 }, () => postJson('/auth/reset', { email })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(8).fill(200), 429]);
  });

  test('counts against one limit for all +tag addresses of a mailbox', async () => {
    const email = generateEmail();
    const aliases = Array.from({ length: 9 }, (_, index) => email.replace('@', `+${index}@`));
    const replies = await Promise.all(aliases.map((email) => postJson('/auth/reset', { email })));
    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(8).fill(200), 429]);
  });
});

describe('password reset', () => {
  test('replaces the password', async () => {
    const { email } = await createAccount(server);
    await postJson('/auth/reset/confirm', { ...(await startReset(email)), password: NEW_PASSWORD });
    expect((await postJson('/auth/signin', { email, password: TEST_PASSWORD })).status).toBe(403);
    expect((await postJson('/auth/signin', { email, password: NEW_PASSWORD })).status).toBe(200);
  });

  test('revokes earlier sessions', async () => {
    const { email, token } = await createAccount(server);
    await postJson('/auth/reset/confirm', { ...(await startReset(email)), password: NEW_PASSWORD });
    expect((await callApi(server, 'GET /account', { token })).status).toBe(401);
  });

  test('a refused password does not use up the code', async () => {
    const attempt = await startReset((await createAccount(server)).email);
    await postJson('/auth/reset/confirm', { ...attempt, password: 'password123' });
    const { status } = await postJson('/auth/reset/confirm', {
      ...attempt,
      password: NEW_PASSWORD,
    });
    expect(status).toBe(200);
  });

  test('an unknown address gets the usual reply, and a mail without a code', async () => {
    expect(await startReset(generateEmail())).toEqual({
      attemptId: expect.any(String),
      code: undefined,
    });
  });
});
