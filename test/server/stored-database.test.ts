import { readFileSync } from 'node:fs';

import {
  conversations,
  messages,
  profiles,
  savedItems,
} from '@/test/fixtures/formats/export-v1.json';
import exportV2 from '@/test/fixtures/formats/export-v2.json';
import { callApi } from '@/test/support/api-client';
import { buildEdit } from '@/test/support/mutations';
import { createTemporaryDatabase } from '@/test/support/test-database';
import { startServerProcess } from '@/test/support/test-server';

import { selectByteCounts } from './support';

// The dumps represent deployed databases. Never regenerate one: add a new one instead. Each account
// has the records of its version's export file. Version 1 adds a deleted profile, for 10 revisions.
const CREDENTIALS = { email: 'asha@example.com', password: 'saffron lantern at dusk' };
const token = 'fixture-token';

let database;
let server;

async function startServerOnDump(version) {
  const dumpPath = `test/fixtures/formats/server-database-v${version}.sql`;
  database = await createTemporaryDatabase();
  await database.pool.query(readFileSync(dumpPath, 'utf8'));
  await database.pool.query(`UPDATE sessions SET expires_at = now() + interval '1 day'`);
  server = await startServerProcess({ DATABASE_URL: database.url });
}

async function stopServer() {
  await server?.close();
  await database?.drop();
}

describe('a server started on a version 1 database', () => {
  beforeAll(() => startServerOnDump(1));
  afterAll(stopServer);

  test('accepts the stored password', async () => {
    const { body } = await callApi(server, 'POST /auth/signin', { body: CREDENTIALS });

    expect(body.user.email).toBe(CREDENTIALS.email);
  });

  test.each([
    ['profiles', [...profiles, null]],
    ['conversations', [...conversations, ...messages]],
    ['saved', savedItems],
  ])('serves every record of /%s to the stored session', async (collection, expectedContents) => {
    const { body } = await callApi(server, `GET /${collection}`, { token });

    expect(body.records.map(({ content }) => content)).toEqual(expectedContents);
  });

  test('continues from a cursor that version 1 issued', async () => {
    const { body } = await callApi(server, 'GET /profiles?cursor=0-3', { token });

    expect(body).toMatchObject({ reset: false, records: [{ revision: 5, content: null }] });
  });

  test('counts the stored records toward the byte quota', async () => {
    // The dump empties the `search_path` of the connection that loaded it.
    await database.pool.query('RESET search_path');

    const { countedBytes, storedBytes } = await selectByteCounts(database.pool, CREDENTIALS.email);

    expect(countedBytes).toBe(storedBytes);
  });

  test('finds the stored place', async () => {
    const { body } = await callApi(server, 'GET /places?q=Delhi');

    expect(body).toMatchObject([{ label: 'Delhi, India' }]);
  });

  // This test changes the records that the others read, so it is the last.
  test('applies an edit with the next revision', async () => {
    const records = [buildEdit({ ...profiles[0], name: 'Asha Rao' }, { baseRevision: 1 })];

    const { body } = await callApi(server, 'PUT /profiles', { token, body: { records } });

    expect(body.results).toMatchObject([{ status: 'applied', revision: 11 }]);
  });
});

describe('a server started on a version 2 database', () => {
  const syncedMessages = exportV2.messages.filter(({ status }) => status !== 'failed');

  beforeAll(() => startServerOnDump(2));
  afterAll(stopServer);

  test.each([
    ['profiles', exportV2.profiles],
    ['conversations', [...exportV2.conversations, ...syncedMessages]],
    ['saved', exportV2.savedItems],
    ['journal', [...exportV2.answers, ...exportV2.lifeEvents]],
    ['family', [...exportV2.birthdays, ...exportV2.anniversaries]],
  ])('serves every record of /%s after a sign-in', async (collection, expectedContents) => {
    const { body: session } = await callApi(server, 'POST /auth/signin', { body: CREDENTIALS });

    const { body } = await callApi(server, `GET /${collection}`, { token: session.token });

    expect(body.records.map(({ content }) => content)).toEqual(expectedContents);
  });
});
