import { selectRecentMessages } from '@/lib/features/chat/message-repository';
import { adoptGuestRecords } from '@/lib/features/sync/record-ownership';
import { RECORD_TABLES } from '@/lib/platform/storage/records';
import { conversations, messages, profiles, savedItems } from '@/lib/platform/storage/schema';
import {
  buildConversation,
  buildMessage,
  buildProfile,
  buildSavedItem,
} from '@/test/support/records';
import { createSyncDevice, createTestCloud, syncInOrder } from '@/test/support/sync-device';

const profile = buildProfile();
const conversation = buildConversation({ profileId: profile.id });
const message = buildMessage({ conversationId: conversation.id });
const saved = buildSavedItem({ refId: `/chat?conversation=${conversation.id}` });
const RECORDS = { profile, conversation, message, saved };

let cloud, firstSession, secondSession, phone, tablet;

beforeEach(async () => {
  cloud = createTestCloud();
  firstSession = await cloud.createSession();
  secondSession = await cloud.createSession();
  phone = createSyncDevice(cloud.backend, firstSession);
  tablet = createSyncDevice(cloud.backend, secondSession);
});

async function saveAllKinds(device, ownerId = device.session.user.uid) {
  for (const [kind, content] of Object.entries(RECORDS)) {
    await device.saveRecord(kind, content, ownerId);
  }
}

async function selectOwnedRows(table, session) {
  const rows = await phone.selectRows(table);
  return rows.filter(({ ownerId }) => ownerId === (session?.user.uid ?? null));
}

async function syncPhoneAs(session) {
  phone.session = session;
  await phone.runSync();
}

async function uploadGuestRecords() {
  await phone.store.write((database) => adoptGuestRecords(database, phone.session.user.uid));
  await phone.runSync();
}

test('guest records are not uploaded unless they are adopted', async () => {
  await saveAllKinds(phone, null);
  await phone.runSync();

  expect(await cloud.listContents(firstSession, 'profiles')).toEqual([]);
});

test("a second account never receives the first's synced or pending records", async () => {
  await saveAllKinds(phone);
  await phone.runSync();
  await phone.saveRecord('profile', buildProfile({ name: 'Pending' }));
  const pushRecords = jest.spyOn(phone.backend, 'pushRecords');

  await syncPhoneAs(secondSession);
  await uploadGuestRecords();

  expect(pushRecords).not.toHaveBeenCalled();
});

describe('two accounts with the same record ids', () => {
  beforeEach(async () => {
    await saveAllKinds(phone);
    await saveAllKinds(tablet);
    await tablet.saveRecord('profile', { ...profile, name: 'Second' });
    await syncInOrder(phone, tablet);
    await syncPhoneAs(secondSession);
  });

  test('each keeps its own version on one device', async () => {
    expect(await selectOwnedRows(profiles, firstSession)).toMatchObject([{ name: profile.name }]);
    expect(await selectOwnedRows(profiles, secondSession)).toMatchObject([{ name: 'Second' }]);
  });

  test('references stay within their account', async () => {
    const [ownProfile] = await selectOwnedRows(profiles, secondSession);
    const [{ id, profileId }] = await selectOwnedRows(conversations, secondSession);

    expect(profileId).toBe(ownProfile.id);
    expect(await selectOwnedRows(messages, secondSession)).toMatchObject([{ conversationId: id }]);
    expect(await selectOwnedRows(savedItems, secondSession)).toMatchObject([
      { refId: `/chat?conversation=${id}` },
    ]);
  });

  test('an edit is uploaded with the original ids', async () => {
    const [row] = await selectOwnedRows(conversations, secondSession);
    await phone.saveRecord('conversation', { ...row, title: 'Renamed' });
    await syncInOrder(phone, tablet);

    expect(await tablet.selectRows(conversations)).toMatchObject([
      { ...conversation, title: 'Renamed' },
    ]);
  });

  test('the first has each record once when it signs in again', async () => {
    await syncPhoneAs(firstSession);

    for (const [kind, content] of Object.entries(RECORDS)) {
      const rows = await selectOwnedRows(RECORD_TABLES[kind], firstSession);
      expect(rows).toMatchObject([{ ...content, syncState: 'synced' }]);
    }
  });

  test("a deletion in one account leaves the other's record", async () => {
    await tablet.deleteRecord('profile', profile);
    await syncInOrder(tablet, phone);

    expect(await phone.selectRows(profiles)).toMatchObject([
      { name: profile.name, ownerId: firstSession.user.uid },
    ]);
  });
});

test("a conversation does not show another account's messages", async () => {
  await phone.saveRecord('message', message);
  await tablet.saveRecord('conversation', conversation);
  await syncInOrder(phone, tablet);
  await syncPhoneAs(secondSession);

  const shownMessages = await phone.store.read((database) =>
    selectRecentMessages(database, conversation.id, 1),
  );
  expect(shownMessages).toEqual([]);
});

describe('guest records with the ids of account records', () => {
  beforeEach(async () => {
    await saveAllKinds(phone, null);
    await saveAllKinds(tablet);
    await tablet.runSync();
  });

  test('a pull does not overwrite them', async () => {
    await phone.saveRecord('profile', { ...profile, name: 'Guest' }, null);
    await syncPhoneAs(secondSession);

    expect(await selectOwnedRows(profiles, null)).toMatchObject([{ name: 'Guest' }]);
  });

  test('identical ones are merged by a sync', async () => {
    await syncPhoneAs(secondSession);

    for (const kind of Object.keys(RECORDS)) {
      expect(await phone.selectRows(RECORD_TABLES[kind])).toMatchObject([{ syncState: 'synced' }]);
    }
  });

  test('a different one is uploaded as a copy, with its children', async () => {
    await phone.saveRecord('conversation', { ...conversation, title: 'Guest' }, null);
    await syncPhoneAs(secondSession);
    await uploadGuestRecords();
    await tablet.runSync();

    const rows = await tablet.selectRows(conversations);
    expect(rows).toMatchObject([conversation, { title: 'Guest', profileId: profile.id }]);
    expect(await tablet.selectRows(messages)).toMatchObject([
      message,
      { conversationId: rows[1].id },
    ]);
  });
});
