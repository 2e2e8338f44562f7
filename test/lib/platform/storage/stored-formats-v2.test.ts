import { readFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { useSettings } from '@/lib/platform/settings/settings-store';
import { profiles, syncAccounts, tombstones } from '@/lib/platform/storage/schema';
import exportJson from '@/test/fixtures/formats/export-v2.json';
import { applyDeviceIds, importText, selectAllContents } from '@/test/support/data-transfer';
import { createMemoryStore } from '@/test/support/memory-store';
import { createTestServices } from '@/test/support/test-services';

// These fixtures represent data on users' devices. Never regenerate them: add new ones instead.
const databaseBytes = readFileSync('test/fixtures/formats/database-v2.sqlite');
const settingsText = readFileSync('test/fixtures/formats/settings-v2.json', 'utf8');

const expectedRecords = {
  profile: exportJson.profiles,
  conversation: exportJson.conversations,
  message: exportJson.messages,
  saved: exportJson.savedItems,
  answer: exportJson.answers,
  lifeEvent: exportJson.lifeEvents,
  birthday: exportJson.birthdays,
  anniversary: exportJson.anniversaries,
};

describe('a version 2 database', () => {
  const store = createMemoryStore(databaseBytes);
  const selectRows = (table) => store.read((database) => database.select().from(table));

  test('keeps every record', async () => {
    expect(await selectAllContents(store)).toMatchObject(expectedRecords);
  });

  test('keeps the owner and sync state of its records', async () => {
    const [{ ownerId }] = await selectRows(syncAccounts);

    expect(await selectRows(profiles)).toMatchObject([
      { ownerId, syncState: 'synced' },
      { ownerId, syncState: 'synced' },
    ]);
  });

  test('keeps a deletion that has not been pushed', async () => {
    expect(await selectRows(tombstones)).toMatchObject([{ kind: 'profile', syncState: 'deleted' }]);
  });
});

test('version 2 settings are restored', async () => {
  await AsyncStorage.setItem('taravali.settings', settingsText);

  await useSettings.persist.rehydrate();

  expect(useSettings.getState()).toMatchObject(JSON.parse(settingsText).state);
});

test('a version 2 export file is imported', async () => {
  const services = createTestServices();

  const changes = await importText(services, JSON.stringify(exportJson));

  expect(await selectAllContents(services.store)).toMatchObject(
    applyDeviceIds(expectedRecords, changes),
  );
});
