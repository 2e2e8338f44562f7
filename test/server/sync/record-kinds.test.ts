import { createHttpBackend } from '@/lib/platform/api-client/http-backend';
import { getRecordContent, RECORD_TABLES } from '@/lib/platform/storage/records';
import {
  buildAnniversary,
  buildAnswer,
  buildBirthday,
  buildConversation,
  buildLifeEvent,
  buildMessage,
  buildProfile,
  buildSavedItem,
} from '@/test/support/records';
import { createSyncDevice, syncInOrder } from '@/test/support/sync-device';
import { startTestServer } from '@/test/support/test-server';

import { insertAccount } from '../support';

const RECORD_BUILDERS = {
  profile: buildProfile,
  conversation: buildConversation,
  message: buildMessage,
  saved: buildSavedItem,
  answer: buildAnswer,
  lifeEvent: buildLifeEvent,
  birthday: () => buildBirthday(buildProfile().id),
  anniversary: buildAnniversary,
};
let server, phone, tablet;

beforeAll(async () => (server = await startTestServer()));
beforeEach(async () => {
  const session = await insertAccount(server);
  phone = createSyncDevice(createHttpBackend(server.url), session);
  tablet = createSyncDevice(createHttpBackend(server.url), session);
});
afterAll(() => server?.close());

async function createSharedRecord(kind) {
  const record = RECORD_BUILDERS[kind]();
  await phone.saveRecord(kind, record);
  await syncInOrder(phone, tablet);
  return record;
}

async function selectContents(device, kind) {
  return (await device.selectRows(RECORD_TABLES[kind])).map(getRecordContent);
}

describe.each(Object.keys(RECORD_BUILDERS))('a record of kind %s', (kind) => {
  test('reaches a second device with every field', async () => {
    const record = await createSharedRecord(kind);

    expect(await selectContents(tablet, kind)).toEqual([record]);
  });

  test('is deleted on a second device', async () => {
    await tablet.deleteRecord(kind, await createSharedRecord(kind));
    await syncInOrder(tablet, phone);

    expect(await selectContents(phone, kind)).toEqual([]);
  });
});

describe.each(['answer', 'lifeEvent'])('a journal entry of kind %s', (kind) => {
  test('keeps both of two concurrent edits', async () => {
    const entry = await createSharedRecord(kind);
    await phone.saveRecord(kind, { ...entry, text: 'Phone' });
    await tablet.saveRecord(kind, { ...entry, text: 'Tablet' });
    await syncInOrder(phone, tablet, phone);

    const texts = (await selectContents(phone, kind)).map(({ text }) => text);
    expect(texts.sort()).toEqual(['Phone', 'Tablet']);
  });

  test('keeps an edit that is concurrent with its deletion', async () => {
    const entry = await createSharedRecord(kind);
    await phone.deleteRecord(kind, entry);
    await tablet.saveRecord(kind, { ...entry, text: 'Tablet' });
    await syncInOrder(phone, tablet, phone);

    expect(await selectContents(phone, kind)).toEqual([{ ...entry, text: 'Tablet' }]);
  });
});
