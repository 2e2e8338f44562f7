import { createHttpBackend } from '@/lib/platform/api-client/http-backend';
import { generateEmail, TEST_PASSWORD } from '@/test/support/api-client';
import { buildDeletion, buildEdit } from '@/test/support/mutations';
import { buildProfile } from '@/test/support/records';
import { createTestCloud } from '@/test/support/sync-device';
import { startTestServer } from '@/test/support/test-server';

const NEW_PASSWORD = 'another lantern at dawn';

async function startRealBackend() {
  const server = await startTestServer();
  await server.pool.query(`
    INSERT INTO places VALUES (1, 'Kathmandu, Nepal', 27.7, 85.3, 'Asia/Kathmandu', ' nepal ');
    INSERT INTO place_names VALUES ('kathmandu', 1, 7, true, false)`);
  return {
    backend: createHttpBackend(server.url),
    getCode: server.mailbox.waitForCode,
    close: server.close,
  };
}

const expectRefusal = (request, code) =>
  expect(request).rejects.toMatchObject({ kind: 'refused', code });
const expectUnauthorized = (request) =>
  expect(request).rejects.toMatchObject({ kind: 'unauthorized' });

describe.each([
  ['the stand-in', createTestCloud],
  ['the server', startRealBackend],
])('%s', (_name, startBackend) => {
  let harness, backend, email, token;

  const startSignUp = (address) => backend.signUp({ email: address, password: TEST_PASSWORD });
  const pullProfiles = (page = { cursor: null }) => backend.pullRecords(token, 'profiles', page);
  const pushProfiles = async (...mutations) =>
    (await backend.pushRecords(token, 'profiles', mutations)).results;

  async function createSession(address = generateEmail()) {
    const attempt = await startSignUp(address);
    return backend.verifySignUp({ ...attempt, code: await harness.getCode(address) });
  }

  beforeAll(async () => {
    harness = await startBackend();
    backend = harness.backend;
  });
  afterAll(() => harness.close?.());
  beforeEach(async () => {
    email = generateEmail();
    ({ token } = await createSession(email));
  });

  test('signs in with the address in any letter case', async () => {
    const session = await backend.signIn({
      email: ` ${email.toUpperCase()}`,
      password: TEST_PASSWORD,
    });
    expect(await backend.getUser(session.token)).toMatchObject({ email });
  });

  test('refuses a wrong password without a 401', () =>
    expectRefusal(backend.signIn({ email, password: 'wrong' }), 'invalid_credentials'));

  test('refuses a short password at sign-up', () =>
    expectRefusal(
      backend.signUp({ email: generateEmail(), password: 'short' }),
      'invalid_request',
    ));

  test('accepts a resent code once', async () => {
    const address = generateEmail();
    const attempt = await startSignUp(address);
    await harness.getCode(address);
    await backend.resendCode(attempt);
    const verification = { ...attempt, code: await harness.getCode(address) };

    expect(await backend.verifySignUp(verification)).toMatchObject({ user: { email: address } });
    await expectRefusal(backend.verifySignUp(verification), 'invalid_code');
  });

  test('revokes the token at sign-out', async () => {
    await backend.signOut(token);
    await expectUnauthorized(pullProfiles());
  });

  test('replaces the password and all tokens at a reset', async () => {
    const attempt = await backend.requestPasswordReset({ email });
    await backend.confirmPasswordReset({
      ...attempt,
      code: await harness.getCode(email),
      password: NEW_PASSWORD,
    });

    await expectUnauthorized(backend.getUser(token));
    expect(await backend.signIn({ email, password: NEW_PASSWORD })).toMatchObject({
      user: { email },
    });
  });

  test('replaces the token at a password change', async () => {
    const session = await backend.changePassword(token, {
      currentPassword: TEST_PASSWORD,
      newPassword: NEW_PASSWORD,
    });

    await expectUnauthorized(backend.getUser(token));
    expect(await backend.getUser(session.token)).toMatchObject({ email });
  });

  test('refuses sign-in to a deleted account', async () => {
    await backend.deleteAccount(token, { confirmation: 'DELETE' });
    await expectRefusal(backend.signIn({ email, password: TEST_PASSWORD }), 'invalid_credentials');
  });

  test('refuses a deletion without the confirmation', () =>
    expectRefusal(backend.deleteAccount(token, { confirmation: 'delete' }), 'invalid_request'));

  test('pages records in the order of their changes', async () => {
    const contents = [buildProfile(), buildProfile(), buildProfile()];
    await pushProfiles(...contents.map((content) => buildEdit(content)));

    const firstPage = await pullProfiles({ cursor: null, limit: 2 });
    expect(firstPage).toMatchObject({
      hasMore: true,
      records: [{ content: contents[0] }, { content: contents[1] }],
    });
    expect(await pullProfiles({ cursor: firstPage.cursor })).toMatchObject({
      hasMore: false,
      records: [{ content: contents[2] }],
    });
  });

  test('gives a repeated mutation the same result', async () => {
    const mutation = buildEdit(buildProfile());
    expect(await pushProfiles(mutation)).toEqual(await pushProfiles(mutation));
  });

  test('reports an edit of a deleted record as a conflict with its tombstone', async () => {
    const profile = buildProfile();
    const [{ revision: baseRevision }] = await pushProfiles(buildEdit(profile));
    await pushProfiles(buildDeletion(profile, { baseRevision }));

    expect(await pushProfiles(buildEdit(profile, { baseRevision }))).toMatchObject([
      { status: 'conflict', latest: { content: null } },
    ]);
  });

  test('applies the rest of a batch that has a malformed record', async () => {
    const results = await pushProfiles(
      buildEdit(buildProfile({ name: '' })),
      buildEdit(buildProfile()),
    );
    expect(results).toMatchObject([{ status: 'invalid' }, { status: 'applied' }]);
  });

  test('refuses a batch of 101 records', async () => {
    const mutations = Array.from({ length: 101 }, () => buildEdit(buildProfile()));
    await expectRefusal(pushProfiles(...mutations), 'invalid_request');
  });

  test('answers a cursor from another epoch with a reset', async () => {
    expect(await pullProfiles({ cursor: '7-1' })).toMatchObject({ reset: true });
  });

  test('keeps the same record id separate in two accounts', async () => {
    const profile = buildProfile();
    const [{ revision: baseRevision }] = await pushProfiles(buildEdit(profile));
    const other = await createSession();
    await backend.pushRecords(other.token, 'profiles', [buildDeletion(profile, { baseRevision })]);

    expect(await pullProfiles()).toMatchObject({ records: [{ content: profile }] });
  });

  test('finds a place by the start of its name', async () => {
    const [place] = await backend.searchPlaces('kathm');
    expect(place).toMatchObject({
      label: expect.stringContaining('Kathmandu'),
      timeZoneId: 'Asia/Kathmandu',
    });
  });
});
