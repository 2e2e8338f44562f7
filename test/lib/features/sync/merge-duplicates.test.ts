import { adoptGuestRecords } from '@/lib/features/sync/record-ownership';
import { INITIAL_SETTINGS } from '@/lib/platform/settings/settings';
import { useSettings } from '@/lib/platform/settings/settings-store';
import {
  conversations,
  messages,
  profiles,
  savedItems,
  syncConflicts,
} from '@/lib/platform/storage/schema';
import {
  exportStore,
  importText,
  selectAllContents,
  storeRecords,
} from '@/test/support/data-transfer';
import {
  buildConversation,
  buildMessage,
  buildProfile,
  buildSavedItem,
} from '@/test/support/records';
import { createSyncDevice, createTestCloud, syncInOrder } from '@/test/support/sync-device';

const LATER = '2027-01-02T00:00:00.000Z';
const LATEST = '2027-01-03T00:00:00.000Z';
const profile = buildProfile();
const conversation = buildConversation({ profileId: profile.id });
const message = buildMessage({ conversationId: conversation.id });
const saved = buildSavedItem({
  refId: `/chat?conversation=${conversation.id}&message=${message.id}`,
});
const records = {
  profile: [profile],
  conversation: [conversation],
  message: [message],
  saved: [saved],
};

let oldPhone, newPhone, userId;

async function transferExport() {
  const text = await exportStore(oldPhone.store, {
    userId,
    settings: { activeProfileId: profile.id },
  });
  await importText(newPhone, text);
}

async function uploadGuestRecords() {
  await newPhone.store.write((database) => adoptGuestRecords(database, userId));
  await syncInOrder(newPhone, oldPhone);
}

async function listNames() {
  return (await newPhone.selectRows(profiles)).map(({ name }) => name).sort();
}

beforeEach(async () => {
  await useSettings.setState(INITIAL_SETTINGS);
  const cloud = createTestCloud();
  const session = await cloud.createSession();
  userId = session.user.uid;
  oldPhone = createSyncDevice(cloud.backend, session);
  newPhone = createSyncDevice(cloud.backend, session);
  await storeRecords(oldPhone.store, records, userId);
  await oldPhone.runSync();
});

describe('an account’s export that was imported before signing in', () => {
  beforeEach(transferExport);

  test('leaves each record once', async () => {
    await newPhone.runSync();

    expect(await selectAllContents(newPhone.store)).toMatchObject(records);
  });

  test('keeps the active profile', async () => {
    await newPhone.runSync();

    expect(useSettings.getState().activeProfileId).toBe(profile.id);
  });

  test('gives way to a profile that was edited since the export', async () => {
    await oldPhone.saveRecord('profile', { ...profile, name: 'Usha', updatedAt: LATER });
    await syncInOrder(oldPhone, newPhone);

    expect(await listNames()).toEqual(['Usha']);
  });

  test.each([
    ['continued', { updatedAt: LATER }],
    ['renamed', { title: 'Renamed' }],
  ])('gives way to a conversation that was %s since the export', async (_, changes) => {
    await oldPhone.saveRecord('conversation', { ...conversation, ...changes });
    await syncInOrder(oldPhone, newPhone);

    expect(await newPhone.selectRows(conversations)).toMatchObject([changes]);
    expect(await newPhone.selectRows(messages)).toMatchObject([message]);
  });

  test('keeps an edit that the guest made', async () => {
    const [imported] = await newPhone.selectRows(profiles);
    await newPhone.saveRecord('profile', { ...imported, name: 'Guest', updatedAt: LATER }, null);
    await oldPhone.saveRecord('profile', { ...profile, name: 'Usha', updatedAt: LATEST });
    await syncInOrder(oldPhone, newPhone);

    expect(await listNames()).toEqual(['Guest', 'Usha']);
  });

  describe('with a record that was deleted since the export', () => {
    beforeEach(async () => {
      await oldPhone.deleteRecord('saved', saved);
      await syncInOrder(oldPhone, newPhone);
    });

    test('keeps it as a guest record that refers to the account’s records', async () => {
      expect(await newPhone.selectRows(savedItems)).toMatchObject([
        { ownerId: null, refId: saved.refId },
      ]);
    });

    test('uploads it without a conflict', async () => {
      await uploadGuestRecords();

      expect(await oldPhone.selectRows(savedItems)).toHaveLength(1);
      expect(await newPhone.selectRows(syncConflicts)).toEqual([]);
    });
  });

  describe('with a conversation that the guest has continued', () => {
    beforeEach(async () => {
      const [{ id }] = await newPhone.selectRows(conversations);
      await newPhone.saveRecord('message', buildMessage({ conversationId: id, text: 'New' }), null);
      await syncInOrder(newPhone, newPhone, oldPhone);
    });

    test('does not upload the new message without consent', async () => {
      expect(await oldPhone.selectRows(messages)).toMatchObject([message]);
    });

    test('adds the new message to the account’s conversation on upload', async () => {
      await uploadGuestRecords();

      expect(await oldPhone.selectRows(conversations)).toHaveLength(1);
      expect(await oldPhone.selectRows(messages)).toMatchObject([
        message,
        { conversationId: conversation.id, text: 'New' },
      ]);
    });
  });
});

test('an exported edit that never reached the account is kept', async () => {
  await oldPhone.saveRecord('profile', { ...profile, name: 'Unsynced', updatedAt: LATER });
  await transferExport();
  await newPhone.runSync();

  expect(await listNames()).toEqual(['Asha', 'Unsynced']);
});

test('an older version that was imported as a copy while signed in is kept', async () => {
  const text = await exportStore(oldPhone.store, { userId });
  await oldPhone.saveRecord('profile', { ...profile, name: 'Usha', updatedAt: LATER });
  await syncInOrder(oldPhone, newPhone);
  await importText(newPhone, text, { userId });
  await newPhone.runSync();

  expect(await listNames()).toEqual(['Asha', 'Usha']);
});

test('an item that the guest saved independently stays the guest’s', async () => {
  await newPhone.saveRecord('saved', buildSavedItem({ savedAt: LATER }), null);
  await newPhone.runSync();

  expect(await newPhone.selectRows(savedItems)).toMatchObject([
    { ownerId: null },
    { ownerId: userId },
  ]);
});
