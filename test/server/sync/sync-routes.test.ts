import { MAX_BYTES_PER_ACCOUNT, MAX_RECORDS_PER_ACCOUNT } from '@/lib/contract/limits';
import { createHttpBackend } from '@/lib/platform/api-client/http-backend';
import { startNewEpoch } from '@/server/sync/start-new-epoch';
import { TEST_PASSWORD } from '@/test/support/api-client';
import { buildDeletion, buildEdit } from '@/test/support/mutations';
import {
  buildConversation,
  buildMessage,
  buildProfile,
  buildSavedItem,
} from '@/test/support/records';
import { startServerProcess, startTestServer } from '@/test/support/test-server';

import { insertAccount, selectByteCounts } from '../support';

let server;
let secondInstance;
let backends;
let account;

beforeAll(async () => {
  server = await startTestServer();
  secondInstance = await startServerProcess(server.environment);
  backends = [server, secondInstance].map(({ url }) => createHttpBackend(url));
});
beforeEach(async () => (account = await insertAccount(server)));
afterAll(async () => {
  await secondInstance?.close();
  await server?.close();
});

// Pushes go to one instance and pulls to the other, so every test also shows that they act as one.
async function pushRecords(records, { collection = 'profiles', token = account.token } = {}) {
  return (await backends[0].pushRecords(token, collection, records)).results;
}

function pullPage({ collection = 'profiles', token = account.token, cursor = null, limit } = {}) {
  return backends[1].pullRecords(token, collection, { cursor, limit });
}

async function pullContents(options) {
  return (await pullPage(options)).records.map(({ content }) => content);
}

describe('pull', () => {
  test('returns a pushed record with its revision and history', async () => {
    const profile = buildProfile();
    const edit = buildEdit(profile);
    const { mutationId } = edit;
    await pushRecords([edit]);
    expect((await pullPage()).records).toEqual([
      {
        kind: 'profile',
        id: profile.id,
        revision: 1,
        mutationId,
        history: [mutationId],
        content: profile,
      },
    ]);
  });

  test('pages in revision order', async () => {
    const profiles = [buildProfile(), buildProfile(), buildProfile()];
    await pushRecords(profiles.map((profile) => buildEdit(profile)));
    const first = await pullPage({ limit: 2 });
    const second = await pullPage({ limit: 2, cursor: first.cursor });
    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect([...first.records, ...second.records].map(({ content }) => content)).toEqual(profiles);
  });

  test('reports the one record that follows a page of the maximum size', async () => {
    for (const length of [100, 100, 1]) {
      await pushRecords(Array.from({ length }, () => buildEdit(buildProfile())));
    }
    const { records, hasMore } = await pullPage();
    expect([records.length, hasMore]).toEqual([200, true]);
  });

  test('keeps the cursor when nothing has changed', async () => {
    await pushRecords([buildEdit(buildProfile())]);
    const { cursor } = await pullPage();
    expect(await pullPage({ cursor })).toEqual({
      records: [],
      cursor,
      hasMore: false,
      reset: false,
    });
  });

  test('ends a page at one mebibyte', async () => {
    // 20,000 three-byte characters: 17 such records fit in 1,048,576 bytes.
    for (let count = 0; count < 18; count++) {
      const item = buildSavedItem({ text: 'क'.repeat(20_000) });
      await pushRecords([buildEdit(item, { kind: 'saved' })], { collection: 'saved' });
    }
    const { records, hasMore } = await pullPage({ collection: 'saved' });
    expect([records.length, hasMore]).toEqual([17, true]);
  });

  test('misses nothing while eight writers push through two instances', async () => {
    let isWriting = true;
    const writers = Array.from({ length: 8 }, async (_, writerIndex) => {
      for (let count = 0; count < 20; count++) {
        await backends[writerIndex % 2].pushRecords(account.token, 'profiles', [
          buildEdit(buildProfile()),
        ]);
      }
    });
    const writing = Promise.all(writers).finally(() => (isWriting = false));

    const pulledIds = [];
    let page = { cursor: null };
    for (let isComplete = false; !isComplete;) {
      const wasWriting = isWriting;
      page = await pullPage({ cursor: page.cursor, limit: 7 });
      pulledIds.push(...page.records.map(({ id }) => id));
      isComplete = !wasWriting && !page.hasMore;
    }
    await writing;
    expect(new Set(pulledIds).size).toBe(160);
  });
});

describe('push', () => {
  test('stores conversations and messages in one collection', async () => {
    const [conversation, message] = [buildConversation(), buildMessage()];
    await pushRecords(
      [buildEdit(conversation, { kind: 'conversation' }), buildEdit(message, { kind: 'message' })],
      { collection: 'conversations' },
    );
    expect(await pullContents({ collection: 'conversations' })).toEqual([conversation, message]);
    expect(await pullContents({ collection: 'profiles' })).toEqual([]);
  });

  test('keeps NUL, half an emoji and SQL as text', async () => {
    const profile = buildProfile({ name: 'a\0b\ud83d', placeLabel: `"'); DROP TABLE users; --\\` });
    await pushRecords([buildEdit(profile)]);
    expect(await pullContents()).toEqual([profile]);
  });

  test('a malformed record does not block its batch', async () => {
    const results = await pushRecords([
      buildEdit(buildProfile({ latitude: 91 })),
      null,
      buildEdit(buildProfile()),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['invalid', 'invalid', 'applied']);
    expect(results[0].message).toContain('content.latitude');
  });

  test('a repeated mutation does not undo a later edit', async () => {
    const profile = buildProfile();
    const creation = buildEdit(profile);
    await pushRecords([creation]);
    await pushRecords([buildEdit({ ...profile, name: 'Later' }, { baseRevision: 1 })]);
    expect(await pushRecords([creation])).toMatchObject([
      { status: 'applied', revision: 2, latest: { revision: 2, content: { name: 'Later' } } },
    ]);
  });

  test('exactly one of eight simultaneous edits of a profile is applied', async () => {
    const profile = buildProfile();
    await pushRecords([buildEdit(profile)]);
    const replies = await Promise.all(
      Array.from({ length: 8 }, (_, index) =>
        backends[index % 2].pushRecords(account.token, 'profiles', [
          buildEdit({ ...profile, name: `Edit ${index}` }, { baseRevision: 1 }),
        ]),
      ),
    );
    const statuses = replies.map(({ results }) => results[0].status).sort();
    expect(statuses).toEqual(['applied', ...Array(7).fill('conflict')]);
  });

  test('a deletion leaves a tombstone without content', async () => {
    const profile = buildProfile();
    await pushRecords([buildEdit(profile), buildDeletion(profile, { baseRevision: 1 })]);
    expect((await pullPage()).records).toMatchObject([
      { kind: 'profile', id: profile.id, revision: 2, content: null },
    ]);
  });

  test('a full account refuses new records and accepts edits', async () => {
    const profile = buildProfile();
    await pushRecords([buildEdit(profile)]);
    await server.pool.query('UPDATE users SET record_count = $1 WHERE id = $2', [
      MAX_RECORDS_PER_ACCOUNT,
      account.user.uid,
    ]);
    const edit = buildEdit({ ...profile, name: 'Edited' }, { baseRevision: 1 });
    expect(await pushRecords([buildEdit(buildProfile()), edit])).toMatchObject([
      { status: 'invalid', reason: 'record_limit' },
      { status: 'applied' },
    ]);
  });
});

describe('the byte quota', () => {
  const profile = buildProfile({ name: 'आशा' });
  beforeEach(() => pushRecords([buildEdit(profile)]));

  function fillAccount() {
    return server.pool.query('UPDATE users SET byte_count = $1 WHERE id = $2', [
      MAX_BYTES_PER_ACCOUNT,
      account.user.uid,
    ]);
  }

  test('counts the bytes that PostgreSQL stores', async () => {
    const edit = buildEdit({ ...profile, name: 'आशा राव' }, { baseRevision: 1 });
    await pushRecords([edit, buildEdit(buildProfile()), buildDeletion(buildProfile())]);

    const { countedBytes, storedBytes } = await selectByteCounts(server.pool, account.email);

    expect(countedBytes).toBe(storedBytes);
  });

  test.each([
    ['a new record', buildEdit(buildProfile())],
    ['a longer version', buildEdit({ ...profile, name: 'आशा राव' }, { baseRevision: 1 })],
    ['a longer history', buildEdit(profile, { history: [buildProfile().id] })],
  ])('refuses %s in a full account', async (_name, mutation) => {
    await fillAccount();

    expect(await pushRecords([mutation])).toMatchObject([{ reason: 'record_limit' }]);
  });

  test('accepts a deletion in a full account', async () => {
    await fillAccount();

    await pushRecords([buildDeletion(profile, { baseRevision: 1 })]);

    const { countedBytes } = await selectByteCounts(server.pool, account.email);
    expect(countedBytes).toBeLessThan(MAX_BYTES_PER_ACCOUNT);
  });
});

describe('another account', () => {
  const profile = buildProfile();
  let token;
  beforeEach(async () => {
    await pushRecords([buildEdit(profile)]);
    ({ token } = await insertAccount(server));
  });

  test('cannot read a record', async () => {
    expect(await pullContents({ token })).toEqual([]);
  });

  test('cannot overwrite a record by using its id', async () => {
    const namesake = { ...profile, name: 'Other' };
    await pushRecords([buildEdit(namesake, { baseRevision: 1 })], { token });
    expect(await pullContents()).toEqual([profile]);
    expect(await pullContents({ token })).toEqual([namesake]);
  });

  test('cannot delete a record by using its id', async () => {
    await pushRecords([buildDeletion(profile, { baseRevision: 1 })], { token });
    await backends[0].deleteAccount(token, { confirmation: 'DELETE' });
    expect(await pullContents()).toEqual([profile]);
  });
});

describe('after a restore', () => {
  async function signInAgain() {
    account = await backends[0].signIn({ email: account.email, password: TEST_PASSWORD });
  }

  test('sessions are revoked', async () => {
    await startNewEpoch(server.pool);
    await expect(pullPage()).rejects.toMatchObject({ kind: 'unauthorized' });
  });

  test('an old cursor is answered with a reset, and the new one is not', async () => {
    const { cursor } = await pullPage();
    await startNewEpoch(server.pool);
    await signInAgain();
    const page = await pullPage({ cursor });
    expect(page.reset).toBe(true);
    expect((await pullPage({ cursor: page.cursor })).reset).toBe(false);
  });

  test('a revision issued after the backup is not issued again', async () => {
    const [lost] = await pushRecords([buildEdit(buildProfile())]);
    await server.pool.query('DELETE FROM sync_records; UPDATE users SET sync_counter = 0');
    await startNewEpoch(server.pool);
    await signInAgain();
    const [next] = await pushRecords([buildEdit(buildProfile())]);
    expect(next.revision).toBeGreaterThan(lost.revision + 1_000_000);
  });

  test('a cursor ahead of the server is answered with a reset', async () => {
    expect((await pullPage({ cursor: '0-5' })).reset).toBe(true);
  });
});
