import { readFileSync } from 'node:fs';

import { LocalStore } from '@/lib/platform/storage/local-store';
import { conversations, profiles } from '@/lib/platform/storage/schema';
import { createMemoryDriver } from '@/test/support/memory-store';
import { buildEdit } from '@/test/support/mutations';
import { createSyncDevice, createTestCloud } from '@/test/support/sync-device';

const readFixture = (fileName) => readFileSync(`test/fixtures/formats/${fileName}`);
const FIXTURE_USER = { uid: '919cc6e6-7d74-4b7b-af5e-14c6c8c56255', email: 'asha@example.com' };
const [guestProfile, syncedProfile] = JSON.parse(readFixture('export-v1.json').toString()).profiles;
let cloud, session;

/** Applies `script` to the version 1 database, and returns a device that then migrates it. */
async function upgradeDevice(script) {
  const driver = createMemoryDriver(readFixture('database-v1.sqlite'));
  await (await driver.openConnection()).executeScript(script);
  return createSyncDevice(
    cloud.backend,
    { ...session, user: FIXTURE_USER },
    new LocalStore(driver),
  );
}

/** Returns the SQL that stores the cursor of a device which has pulled `profile`. */
async function addCloudProfile(profile) {
  await cloud.backend.pushRecords(session.token, 'profiles', [buildEdit(profile)]);
  const { cursor } = await cloud.backend.pullRecords(session.token, 'profiles', { cursor: null });
  return `INSERT INTO sync_cursors VALUES ('${FIXTURE_USER.uid}', 'profiles', '${cursor}');`;
}

beforeEach(async () => {
  cloud = createTestCloud();
  session = await cloud.createSession();
});

test('a field that version 1 dropped arrives with the first sync', async () => {
  const device = await upgradeDevice(await addCloudProfile({ ...syncedProfile, birthSecond: 45 }));

  await device.runSync();

  expect(await device.selectRows(profiles)).toContainEqual(
    expect.objectContaining({ id: syncedProfile.id, birthSecond: 45 }),
  );
});

describe('an account record that version 1 stored under an alias, beside its imported twin', () => {
  let device;

  beforeEach(async () => {
    const cursorScript = await addCloudProfile(guestProfile);
    const aliasId = '00000000-0000-4000-8000-000000000001';
    device = await upgradeDevice(`${cursorScript}
      CREATE TEMP TABLE twin AS SELECT * FROM profiles WHERE id = '${guestProfile.id}';
      UPDATE twin SET id = '${aliasId}', owner_id = '${FIXTURE_USER.uid}', sync_state = 'synced';
      INSERT INTO profiles SELECT * FROM twin;
      INSERT INTO id_aliases VALUES
        ('${FIXTURE_USER.uid}', '${guestProfile.id}', '${aliasId}'),
        ('${FIXTURE_USER.uid}', '${aliasId}', '${guestProfile.id}');`);
    await device.runSync();
  });

  test('exists once, under the account’s id', async () => {
    const rows = await device.selectRows(profiles);

    expect(rows.filter(({ name }) => name === guestProfile.name)).toMatchObject([
      { id: guestProfile.id, syncState: 'synced' },
    ]);
  });

  test('leaves no conversation without its profile', async () => {
    const [{ profileId }] = await device.selectRows(conversations);

    expect((await device.selectRows(profiles)).map(({ id }) => id)).toContain(profileId);
  });
});
