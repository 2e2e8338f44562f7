import { LocalStore } from '@/lib/platform/storage/local-store';
import { saveRecord } from '@/lib/platform/storage/records';
import { profiles } from '@/lib/platform/storage/schema';
import { createMemoryDriver, createMemoryStore } from '@/test/support/memory-store';
import { buildProfile } from '@/test/support/records';

const insertProfile = (database) => saveRecord(database, 'profile', buildProfile(), null);
const countProfiles = (database) => database.$count(profiles);

test('concurrent transactions both commit', async () => {
  const store = createMemoryStore();

  await Promise.all([store.write(insertProfile), store.write(insertProfile)]);

  expect(await store.read(countProfiles)).toBe(2);
});

test('a failed transaction rolls back', async () => {
  const store = createMemoryStore();

  const failedWrite = store.write(async (database) => {
    await insertProfile(database);
    throw new Error('interrupted');
  });

  await expect(failedWrite).rejects.toThrow('interrupted');
  expect(await store.read(countProfiles)).toBe(0);
});

test('subscribers receive the names of the changed tables', async () => {
  const store = createMemoryStore();
  const listener = jest.fn();
  store.subscribe(listener);

  await store.write(insertProfile);

  expect(listener).toHaveBeenCalledWith(new Set(['profiles']));
});

test('deleteDatabase leaves an empty, usable store', async () => {
  const store = createMemoryStore();
  await store.write(insertProfile);

  await store.deleteDatabase();

  expect(await store.read(countProfiles)).toBe(0);
});

test('a database from a newer release is refused', async () => {
  const driver = createMemoryDriver();
  const connection = await driver.openConnection();
  await connection.executeScript('PRAGMA user_version = 99');

  await expect(new LocalStore(driver).open()).rejects.toThrow('Database version 99');
});
