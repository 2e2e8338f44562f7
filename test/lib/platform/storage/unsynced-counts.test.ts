import { countUnsyncedRecords } from '@/lib/features/data-transfer/record-counts';
import { buildProfile } from '@/test/support/records';
import { createSyncDevice, createTestCloud } from '@/test/support/sync-device';

let device;

beforeAll(async () => {
  const cloud = createTestCloud();
  device = createSyncDevice(cloud.backend, await cloud.createSession());
  await device.saveRecord('profile', buildProfile());
  await device.runSync();
});

const readCounts = (userId) =>
  device.store.read((database) => countUnsyncedRecords(database, userId));

test('a synced record of the signed-in account is not counted', async () => {
  expect(await readCounts(device.session.user.uid)).toMatchObject({ profile: 0, unverified: 0 });
});

test.each([null, 'another-user'])('a synced record is unverified for user %s', async (userId) => {
  expect(await readCounts(userId)).toMatchObject({ profile: 0, unverified: 1 });
});
