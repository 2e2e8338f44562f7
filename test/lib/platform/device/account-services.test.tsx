import { DeviceEventEmitter, NativeModules } from 'react-native';

import { connectivity } from '@/lib/platform/device/connectivity';
import { sqliteDriver } from '@/lib/platform/device/sqlite-driver';
import { LocalStore } from '@/lib/platform/storage/local-store';
import { insertRecords } from '@/lib/platform/storage/records';
import { profiles } from '@/lib/platform/storage/schema';
import { createMemoryDriver } from '@/test/support/memory-store';
import { buildProfile } from '@/test/support/records';

const mockSqlite = { driver: createMemoryDriver(), isOpen: false, openStatementCount: 0 };
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const connection = await mockSqlite.driver.openConnection();
    mockSqlite.isOpen = true;
    return {
      execAsync: connection.executeScript,
      closeAsync: async () => void (mockSqlite.isOpen = false),
      async prepareAsync(sql) {
        mockSqlite.openStatementCount += 1;
        return {
          async executeForRawResultAsync(parameters) {
            const rows = await connection.queryRows(sql, parameters);
            return { getAllAsync: async () => rows };
          },
          finalizeAsync: async () => void (mockSqlite.openStatementCount -= 1),
        };
      },
    };
  },
  async deleteDatabaseAsync() {
    if (mockSqlite.isOpen) throw new Error('An open database cannot be deleted');
    await mockSqlite.driver.deleteDatabase();
  },
}));

describe('sqliteDriver', () => {
  const store = new LocalStore(sqliteDriver);
  const profile = buildProfile();
  const insertProfile = () =>
    store.write((database) => insertRecords(database, 'profile', [profile], null));
  const selectProfiles = () => store.read((database) => database.select().from(profiles));

  beforeEach(() => insertProfile());
  afterEach(() => store.deleteDatabase());

  test('returns stored rows', async () => {
    expect(await selectProfiles()).toMatchObject([profile]);
  });

  test('finalizes a statement that fails', async () => {
    await expect(insertProfile()).rejects.toThrow();
    expect(mockSqlite.openStatementCount).toBe(0);
  });

  test('opens an empty database after a deletion', async () => {
    await store.deleteDatabase();
    expect(await selectProfiles()).toEqual([]);
  });
});

describe("connectivity, on NetInfo's own JavaScript", () => {
  const emitState = (isConnected) =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });

  beforeAll(() => {
    NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
      type: 'unknown',
      isConnected: null,
    });
  });

  test('treats an unknown state as online', async () => {
    expect(await new Promise((resolve) => connectivity.subscribe(resolve))).toBe(true);
  });

  test('keeps reporting to a listener after another has subscribed', () => {
    const listener = jest.fn();
    connectivity.subscribe(listener);
    connectivity.subscribe(() => {});
    emitState(false);
    expect(listener).toHaveBeenLastCalledWith(false);
  });

  test('sends no reachability request', () => {
    const fetch = jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new Error('Unexpected request'));
    connectivity.subscribe(() => {});
    emitState(true);
    expect(fetch).not.toHaveBeenCalled();
  });
});
