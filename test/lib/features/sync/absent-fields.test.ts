import { profiles, syncCursors } from '@/lib/platform/storage/schema';
import { buildProfile } from '@/test/support/records';
import {
  createSyncDevice,
  createTestCloud,
  restoreEmptyBackup,
  syncInOrder,
} from '@/test/support/sync-device';

const profile = buildProfile({ birthSecond: 45 });
let phone, tablet;

/** Makes `device` push like an app that has no `birthSecond` field. */
function omitFieldFromPushes({ backend }) {
  const { pushRecords } = backend;
  const omitField = ({ content: { birthSecond, ...content }, ...rest }) => ({ ...rest, content });
  backend.pushRecords = (token, collection, mutations) =>
    pushRecords(token, collection, mutations.map(omitField));
}

/** Leaves the rows as the migration does when version 1 has pulled them. */
function simulateUpgrade({ store }) {
  return store.write(async (database) => {
    await database.update(profiles).set({ birthSecond: null, isPartial: true });
    await database.delete(syncCursors);
  });
}

beforeEach(async () => {
  const cloud = createTestCloud();
  const session = await cloud.createSession();
  phone = createSyncDevice(cloud.backend, session);
  tablet = createSyncDevice(cloud.backend, session);
  await phone.saveRecord('profile', profile);
  await syncInOrder(phone, tablet);
});

test('an edit from an app that lacks a field keeps the field', async () => {
  omitFieldFromPushes(tablet);
  await tablet.saveRecord('profile', { ...profile, name: 'Usha' });
  await syncInOrder(tablet, phone);

  expect(await phone.selectRows(profiles)).toMatchObject([{ name: 'Usha', birthSecond: 45 }]);
});

test('null clears a field', async () => {
  await tablet.saveRecord('profile', { ...profile, birthSecond: null });
  await syncInOrder(tablet, phone);

  expect(await phone.selectRows(profiles)).toMatchObject([{ birthSecond: null }]);
});

test('a field returns to a restored server after an app that lacks it has uploaded', async () => {
  const laptop = createSyncDevice(phone.backend, phone.session);
  restoreEmptyBackup(phone, tablet, laptop);
  omitFieldFromPushes(tablet);
  await syncInOrder(tablet, phone, laptop);

  expect(await laptop.selectRows(profiles)).toMatchObject([{ birthSecond: 45 }]);
});

describe('a device that pulled a record before its upgrade', () => {
  beforeEach(() => simulateUpgrade(tablet));

  test('receives the field that it dropped', async () => {
    await tablet.runSync();

    expect(await tablet.selectRows(profiles)).toMatchObject([{ birthSecond: 45 }]);
  });

  test('does not erase the field with an edit', async () => {
    await tablet.saveRecord('profile', { ...profile, name: 'Usha', birthSecond: null });
    await syncInOrder(tablet, phone);

    expect(await phone.selectRows(profiles)).toMatchObject([{ name: 'Usha', birthSecond: 45 }]);
  });

  test('can clear the field once it has received it', async () => {
    await tablet.runSync();
    await tablet.saveRecord('profile', { ...profile, birthSecond: null });
    await syncInOrder(tablet, phone);

    expect(await phone.selectRows(profiles)).toMatchObject([{ birthSecond: null }]);
  });
});
