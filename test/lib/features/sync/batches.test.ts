import { MAX_BODY_BYTES } from '@/lib/contract/limits';
import { syncAccount } from '@/lib/features/sync/sync-account';
import { LocalStore } from '@/lib/platform/storage/local-store';
import { insertRecords } from '@/lib/platform/storage/records';
import { messages, profiles } from '@/lib/platform/storage/schema';
import { createMemoryDriver } from '@/test/support/memory-store';
import { buildMessage, buildProfile } from '@/test/support/records';
import { createSyncDevice, createTestCloud, syncInOrder } from '@/test/support/sync-device';

let cloud, session, phone, tablet, connection;

beforeEach(async () => {
  cloud = createTestCloud();
  session = await cloud.createSession();
  connection = await createMemoryDriver().openConnection();
  phone = createSyncDevice(
    cloud.backend,
    session,
    new LocalStore({ openConnection: async () => connection }),
  );
  tablet = createSyncDevice(cloud.backend, session);
});

function insertMessages(length, overrides = {}) {
  const contents = Array.from({ length }, () => buildMessage(overrides));
  return phone.store.write((database) =>
    insertRecords(database, 'message', contents, session.user.uid),
  );
}

test('more records than fit in a batch or a page all arrive', async () => {
  await insertMessages(450);
  await syncInOrder(phone, tablet);

  expect(await tablet.selectRows(messages)).toHaveLength(450);
});

test('long multi-byte messages are split into bodies within the limit', async () => {
  await insertMessages(40, { text: 'ता'.repeat(10_000) });
  const pushRecords = jest.spyOn(phone.backend, 'pushRecords');
  await phone.runSync();

  const bodySizes = pushRecords.mock.calls.map(([, , records]) =>
    Buffer.byteLength(JSON.stringify({ records })),
  );
  expect(Math.max(...bodySizes)).toBeLessThanOrEqual(MAX_BODY_BYTES);
  expect(await cloud.listContents(session, 'conversations')).toHaveLength(40);
});

test('a malformed record stays pending and does not block the others', async () => {
  await phone.saveRecord('profile', buildProfile({ latitude: 95 }));
  await phone.saveRecord('profile', buildProfile());

  expect(await phone.runSync()).toEqual({ rejection: 'malformed' });
  expect(await phone.selectRows(profiles)).toMatchObject([
    { syncState: 'pending' },
    { syncState: 'synced' },
  ]);
});

test('resending a rejected record is no local change, which would start another run', async () => {
  await phone.saveRecord('profile', buildProfile({ latitude: 95 }));
  await phone.runSync();
  const changedTableNames = [];
  phone.store.subscribe((tableNames) => changedTableNames.push(...tableNames));
  await phone.runSync();

  expect(changedTableNames).not.toContain('profiles');
});

test('a full batch takes as many statements as a single record', async () => {
  await phone.runSync();
  const queryRows = jest.spyOn(connection, 'queryRows');
  async function countStatements(messageCount) {
    await insertMessages(messageCount);
    queryRows.mockClear();
    await phone.runSync();
    return queryRows.mock.calls.length;
  }

  expect(await countStatements(100)).toBe(await countStatements(1));
});

test('no statement scans a whole table', async () => {
  await insertMessages(150);
  await phone.deleteRecord('message', (await phone.selectRows(messages))[0]);
  const queryRows = jest.spyOn(connection, 'queryRows');
  await syncAccount(phone, { ownerId: session.user.uid, token: session.token });

  const plans = await Promise.all(
    [...queryRows.mock.calls].map(([sql, parameters]) =>
      connection.queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );
  const steps = plans.flat().map((row) => row.at(-1));
  expect(steps.filter((step) => /^SCAN [a-z]/.test(step))).toEqual([]);
});
