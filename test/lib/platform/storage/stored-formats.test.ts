import { readFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadProfileChart } from '@/lib/features/chart/chart-repository';
import { countUnsyncedRecords } from '@/lib/features/data-transfer/record-counts';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { tombstones } from '@/lib/platform/storage/schema';
import { applyDeviceIds, importText, selectAllContents } from '@/test/support/data-transfer';
import { createMemoryStore } from '@/test/support/memory-store';
import { createTestServices } from '@/test/support/test-services';

// These fixtures represent data on users' devices. Never regenerate them: add new ones instead.
const readFixture = (fileName) => readFileSync(`test/fixtures/formats/${fileName}`);
const openDatabaseFixture = () => createMemoryStore(readFixture('database-v1.sqlite'));

const exportJson = JSON.parse(readFixture('export-v1.json').toString());
const expectedRecords = {
  profile: exportJson.profiles,
  conversation: exportJson.conversations,
  message: exportJson.messages,
  saved: exportJson.savedItems,
};
const GEMINI = 2;

describe('a version 1 database', () => {
  test('keeps every record', async () => {
    expect(await selectAllContents(openDatabaseFixture())).toMatchObject(expectedRecords);
  });

  test('keeps the owner and sync state of its records', async () => {
    const counts = await openDatabaseFixture().read((database) =>
      countUnsyncedRecords(database, 'another-user'),
    );

    // One profile is a guest's, one is synced, and one is pending for the fixture's account.
    expect(counts).toMatchObject({ profile: 2, conversation: 1, message: 2, saved: 2, hidden: 1 });
  });

  test('keeps a deletion that has not been pushed', async () => {
    const rows = await openDatabaseFixture().read((database) => database.select().from(tombstones));

    expect(rows).toMatchObject([{ kind: 'profile', syncState: 'deleted' }]);
  });

  test('gives the chart of a profile that has a stored one', async () => {
    const options = { ayanamsa: 'lahiri', node: 'mean' };

    const { chartWindow } = await loadProfileChart(
      openDatabaseFixture(),
      exportJson.profiles[0],
      options,
    );

    expect(chartWindow.chart.ascendant.sign).toBe(GEMINI);
  });
});

test('version 1 settings are restored', async () => {
  const storedText = readFixture('settings-v1.json').toString();
  await AsyncStorage.setItem('taravali.settings', storedText);

  await useSettings.persist.rehydrate();

  expect(useSettings.getState()).toMatchObject(JSON.parse(storedText).state);
});

test('a version 1 export file is imported', async () => {
  const services = createTestServices();

  const changes = await importText(services, readFixture('export-v1.json'));

  expect(await selectAllContents(services.store)).toMatchObject(
    applyDeviceIds(expectedRecords, changes),
  );
});
