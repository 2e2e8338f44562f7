import * as v from 'valibot';

import * as syncContract from '@/lib/contract/sync';
import { createHttpBackend } from '@/lib/platform/api-client/http-backend';
import { profiles, savedItems } from '@/lib/platform/storage/schema';
import { buildProfile, buildSavedItem } from '@/test/support/records';
import { createSyncDevice, syncInOrder } from '@/test/support/sync-device';
import { startTestServer } from '@/test/support/test-server';

import { insertAccount } from '../support';

const profile = buildProfile({ name: 'Newer', placeSource: 'manual' });
let server, phone, tablet;

/** Leaves `profile` on the server with a `placeSource` that this app's schema does not have. */
async function uploadUnreadableProfile() {
  await phone.saveRecord('profile', profile);
  await phone.runSync();
  await server.pool.query(
    `UPDATE sync_records SET record_json = replace(record_json, '"manual"', '"map"') WHERE key = $1`,
    [`profile/${profile.id}`],
  );
}

beforeAll(async () => (server = await startTestServer()));
beforeEach(async () => {
  const session = await insertAccount(server);
  phone = createSyncDevice(createHttpBackend(server.url), session);
  tablet = createSyncDevice(createHttpBackend(server.url), session);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.close());

describe('a record that the app cannot parse', () => {
  beforeEach(uploadUnreadableProfile);

  test('blocks neither its page nor other collections', async () => {
    await phone.saveRecord('profile', buildProfile({ name: 'Readable' }));
    await phone.saveRecord('saved', buildSavedItem());
    await syncInOrder(phone, tablet);

    expect(await tablet.selectRows(profiles)).toMatchObject([{ name: 'Readable' }]);
    expect(await tablet.selectRows(savedItems)).toHaveLength(1);
  });

  test('is reported by every run', async () => {
    expect(await tablet.runSync()).toEqual({ rejection: 'malformed' });
    expect(await tablet.runSync()).toEqual({ rejection: 'malformed' });
  });

  test('is stored once the schema accepts it', async () => {
    await tablet.runSync();
    jest.replaceProperty(syncContract, 'serverRecordSchema', v.any());

    expect(await tablet.runSync()).toEqual({ rejection: null });
    expect(await tablet.selectRows(profiles)).toMatchObject([{ placeSource: 'map' }]);
  });

  test('is no longer reported after its deletion', async () => {
    await tablet.runSync();
    await phone.deleteRecord('profile', profile);
    await phone.runSync();

    expect(await tablet.runSync()).toEqual({ rejection: null });
  });
});

test('an edit that conflicts with an unreadable version stays pending, and its batch syncs', async () => {
  await uploadUnreadableProfile();
  await tablet.saveRecord('profile', { ...profile, name: 'Edited' });
  await tablet.saveRecord('profile', buildProfile({ name: 'Other' }));
  await tablet.runSync();

  expect(await tablet.selectRows(profiles)).toMatchObject([
    { name: 'Edited', syncState: 'pending' },
    { name: 'Other', syncState: 'synced' },
  ]);
});
