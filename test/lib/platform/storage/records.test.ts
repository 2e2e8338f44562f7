import { selectProfiles } from '@/lib/features/profiles/profile-pages';
import { deleteBirthProfile } from '@/lib/features/profiles/profile-repository';
import { deleteRecords, saveRecord } from '@/lib/platform/storage/records';
import { conversations, messages, tombstones } from '@/lib/platform/storage/schema';
import { createMemoryStore } from '@/test/support/memory-store';
import { buildConversation, buildMessage, buildProfile } from '@/test/support/records';

let store;
beforeEach(() => {
  store = createMemoryStore();
});

const storeRecord = (kind, content, ownerId) =>
  store.write((database) => saveRecord(database, kind, content, ownerId));
const selectRows = (table) => store.read((database) => database.select().from(table));
const readProfiles = (userId) => store.read((database) => selectProfiles(database, userId));

test('an edit keeps the record’s owner', async () => {
  const profile = buildProfile();
  await storeRecord('profile', profile, 'user-1');

  await storeRecord('profile', { ...profile, name: 'Edited' }, null);

  expect(await readProfiles('user-1')).toMatchObject([
    { name: 'Edited', ownerId: 'user-1', syncState: 'pending' },
  ]);
});

test.each([null, 'user-1'])("user %s does not see another account's records", async (userId) => {
  await storeRecord('profile', buildProfile({ name: 'Guest' }), null);
  await storeRecord('profile', buildProfile({ name: 'Other' }), 'user-2');

  expect(await readProfiles(userId)).toMatchObject([{ name: 'Guest' }]);
});

test('only a record with an owner leaves a tombstone', async () => {
  const ownedProfile = buildProfile();
  await storeRecord('profile', ownedProfile, 'user-1');
  await storeRecord('profile', buildProfile(), null);

  await store.write((database) => deleteRecords(database, 'profile', undefined));

  expect(await selectRows(tombstones)).toMatchObject([
    { kind: 'profile', id: ownedProfile.id, ownerId: 'user-1', syncState: 'deleted' },
  ]);
});

test('deleting a profile deletes only its own conversations and their messages', async () => {
  const profile = buildProfile();
  const linkedConversation = buildConversation({ profileId: profile.id });
  await storeRecord('profile', profile, null);
  await storeRecord('conversation', linkedConversation, null);
  await storeRecord('conversation', buildConversation({ title: 'Unlinked' }), null);
  await storeRecord('message', buildMessage({ conversationId: linkedConversation.id }), null);

  await store.write((database) => deleteBirthProfile(database, profile.id, null));

  expect(await selectRows(conversations)).toMatchObject([{ title: 'Unlinked' }]);
  expect(await selectRows(messages)).toEqual([]);
});
