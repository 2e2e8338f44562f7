import AsyncStorage from '@react-native-async-storage/async-storage';
import { sql } from 'drizzle-orm';

import { mapRecordKinds } from '@/lib/contract/record-registry';
import { findMeProfileId } from '@/lib/features/profiles/me-profile';
import { selectSavedItems } from '@/lib/features/saved/saved-repository';
import { INITIAL_SETTINGS } from '@/lib/platform/settings/settings';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { getRecordContent } from '@/lib/platform/storage/records';
import {
  buildExportText,
  importText,
  selectAllContents,
  selectAllRows,
  storeRecords,
} from '@/test/support/data-transfer';
import {
  buildConversation,
  buildMessage,
  buildProfile,
  buildSavedItem,
} from '@/test/support/records';
import { createTestServices } from '@/test/support/test-services';

const profile = buildProfile();
const conversation = buildConversation({ profileId: profile.id });
const message = buildMessage({ conversationId: conversation.id });
const savedReply = buildSavedItem({
  sourceType: 'ai',
  refId: `/chat?conversation=${conversation.id}&message=${message.id}`,
});
const records = {
  profile: [profile],
  conversation: [conversation],
  message: [message],
  saved: [savedReply],
};
const NO_RECORDS = mapRecordKinds(() => []);

let services;

async function importRecords(fileRecords, { settings, ...options } = {}) {
  return importText(services, await buildExportText(fileRecords, settings), options);
}

beforeEach(async () => {
  services = createTestServices();
  await useSettings.setState(INITIAL_SETTINGS);
});

describe('records', () => {
  test.each([null, 'user-1'])(
    'a later "Me" does not replace that of the owner %s',
    async (userId) => {
      const ownProfile = buildProfile({ markedAsMeAt: '2020-01-01T00:00:00.000Z' });
      const fileProfile = buildProfile({ name: 'Dev', markedAsMeAt: '2021-01-01T00:00:00.000Z' });
      await storeRecords(services.store, { profile: [ownProfile] }, userId);

      await importRecords({ profile: [fileProfile] }, { userId });

      expect(await services.store.read((database) => findMeProfileId(database, userId))).toBe(
        ownProfile.id,
      );
    },
  );

  test.each([null, 'user-1'])('are added as local records of the owner %s', async (userId) => {
    await importRecords(records, { userId });

    const rows = Object.values(await selectAllRows(services.store)).flat();
    expect(rows).toMatchObject(Array(4).fill({ ownerId: userId, syncState: 'local' }));
  });

  test('a differing profile is added as a copy, and new conversations refer to the copy', async () => {
    const editedProfile = { ...profile, birthTime: '07:00' };
    await storeRecords(services.store, { profile: [editedProfile] });

    const changes = await importRecords(records);

    const stored = await selectAllContents(services.store);
    expect(changes.records.copyCount).toBe(1);
    expect(stored.profile).toEqual([
      editedProfile,
      { ...profile, id: stored.conversation[0].profileId },
    ]);
  });

  test('a renamed conversation is copied with its messages, and links follow the copy', async () => {
    await storeRecords(services.store, {
      conversation: [{ ...conversation, title: 'Renamed' }],
      message: [message],
    });

    await importRecords(records);

    const stored = await selectAllContents(services.store);
    const [conversationId, messageId] = [stored.conversation[1].id, stored.message[1].id];
    expect(stored.message).toEqual([message, { ...message, id: messageId, conversationId }]);
    expect(stored.saved[0].refId).toBe(`/chat?conversation=${conversationId}&message=${messageId}`);
  });

  test('a conversation that was continued after the export is not copied', async () => {
    const continued = { ...conversation, updatedAt: '2027-01-02T00:00:00.000Z' };
    await storeRecords(services.store, { ...records, conversation: [continued] });

    const changes = await importRecords(records);

    expect(changes.records).toMatchObject({ additions: NO_RECORDS, skippedCount: 4 });
  });

  test('a message that joins an account’s conversation is a local record of that account', async () => {
    await storeRecords(services.store, { conversation: [conversation] }, 'user-1');

    await importRecords(records, { userId: 'user-1' });

    expect((await selectAllRows(services.store)).message).toMatchObject([
      { conversationId: conversation.id, ownerId: 'user-1', syncState: 'local' },
    ]);
  });

  test('a message that joins a guest conversation is the guest’s, also when signed in', async () => {
    await storeRecords(services.store, { profile: [profile], conversation: [conversation] });

    await importRecords(records, { userId: 'user-1' });

    expect((await selectAllRows(services.store)).message).toMatchObject([{ ownerId: null }]);
  });

  test('Saved lists both versions of an item whose text differs', async () => {
    await storeRecords(services.store, { saved: [{ ...savedReply, text: 'Another text' }] });

    await importRecords(records);

    const listedItems = await services.store.read((database) =>
      selectSavedItems(database, { source: 'all' }, null),
    );
    expect(listedItems.map(({ text }) => text).sort()).toEqual(['Another text', savedReply.text]);
  });
});

describe('with the same records hidden in another account', () => {
  beforeEach(() => storeRecords(services.store, records, 'user-2'));

  test('the hidden rows are unchanged', async () => {
    const expectedRows = Object.values(await selectAllRows(services.store)).flat();

    await importRecords(records, { userId: 'user-1' });

    const rows = Object.values(await selectAllRows(services.store)).flat();
    expect(rows.filter(({ ownerId }) => ownerId === 'user-2')).toEqual(expectedRows);
  });

  test('the reported counts do not reveal them', async () => {
    const changes = await importRecords(records, { userId: 'user-1' });

    expect(changes.records).toMatchObject({ copyCount: 0, skippedCount: 0 });
  });

  test('no added record refers to them', async () => {
    const { records: plan } = await importRecords(records, { userId: 'user-1' });

    const contents = Object.values(plan.additions).flat().map(getRecordContent);
    expect(contents).toHaveLength(4);
    for (const { id } of Object.values(records).flat()) {
      expect(JSON.stringify(contents)).not.toContain(id);
    }
  });
});

describe('settings', () => {
  test('are unchanged when the user declines them', async () => {
    await importRecords(records, { settings: { theme: 'dark' }, includesSettings: false });

    expect(useSettings.getState()).toEqual(INITIAL_SETTINGS);
  });

  test('never turn on "Attach chart to chat"', async () => {
    const changes = await importRecords({}, { settings: { attachChart: true } });

    expect(useSettings.getState().attachChart).toBe(false);
    expect(changes.settings.withheldKeys).toEqual(['attachChart']);
  });

  test('neither turn on reminders nor prompt when permission is missing', async () => {
    services.reminders.hasPermission.mockResolvedValue(false);

    await importRecords({}, { settings: { remindersOn: true } });

    expect(useSettings.getState().remindersOn).toBe(false);
    expect(services.reminders.requestPermission).not.toHaveBeenCalled();
  });

  test('never reset the chat counter, even if the file has one', async () => {
    const counter = { aiDailyCount: 20, aiCountDate: '2027-01-01' };
    await useSettings.setState(counter);
    const json = JSON.parse(await buildExportText({}));

    await importText(
      services,
      JSON.stringify({ ...json, settings: { aiDailyCount: 0, aiCountDate: null } }),
    );

    expect(useSettings.getState()).toMatchObject(counter);
  });
});

describe('nothing is applied', () => {
  afterEach(async () => {
    expect(await selectAllRows(services.store)).toEqual(NO_RECORDS);
    expect(useSettings.getState()).toEqual(INITIAL_SETTINGS);
  });

  test('when the last insert fails', async () => {
    await services.store.write((database) =>
      database.run(sql`create trigger reject_insert before insert on saved_items
        begin select raise(abort, 'disk full'); end`),
    );

    await expect(importRecords(records, { settings: { theme: 'dark' } })).rejects.toThrow();
  });

  test('when the settings cannot be persisted', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

    await expect(importRecords(records, { settings: { theme: 'dark' } })).rejects.toThrow(
      'disk full',
    );
  });
});
