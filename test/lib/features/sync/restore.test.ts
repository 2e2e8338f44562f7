import { profiles } from '@/lib/platform/storage/schema';
import { buildProfile } from '@/test/support/records';
import {
  createSyncDevice,
  createTestCloud,
  restoreEmptyBackup,
  syncInOrder,
} from '@/test/support/sync-device';

const profile = buildProfile({ name: 'Original' });
let phone, tablet, laptop;

const setName = (device, name) => device.saveRecord('profile', { ...profile, name });

/** Three rounds: one finds the conflicts, one uploads their outcomes, and one distributes those. */
async function restoreAndSync(deviceNames) {
  const devices = deviceNames.map((deviceName) => ({ phone, tablet, laptop })[deviceName]);
  restoreEmptyBackup(...devices);
  await syncInOrder(...devices, ...devices, ...devices);
}

async function listNames() {
  return (await phone.selectRows(profiles)).map(({ name }) => name).sort();
}

beforeEach(async () => {
  const cloud = createTestCloud();
  const session = await cloud.createSession();
  [phone, tablet, laptop] = Array.from({ length: 3 }, () =>
    createSyncDevice(cloud.backend, session),
  );
  await phone.saveRecord('profile', profile);
  await syncInOrder(phone, tablet, laptop);
});

describe.each([
  ['phone', 'tablet'],
  ['tablet', 'phone'],
])('an edit whose reply was lost before a restore, when the %s syncs first', (...syncOrder) => {
  beforeEach(async () => {
    await setName(phone, 'Unconfirmed');
    await phone.syncWithLostReply();
    await tablet.runSync();
  });

  test('stays deleted', async () => {
    await tablet.deleteRecord('profile', profile);
    await tablet.runSync();
    await restoreAndSync(syncOrder);

    expect(await listNames()).toEqual([]);
  });

  test('stays replaced by a later edit', async () => {
    await setName(tablet, 'Later');
    await tablet.runSync();
    await restoreAndSync(syncOrder);

    expect(await listNames()).toEqual(['Later']);
  });
});

describe.each([
  ['phone', 'tablet', 'laptop'],
  ['phone', 'laptop', 'tablet'],
  ['tablet', 'phone', 'laptop'],
  ['tablet', 'laptop', 'phone'],
  ['laptop', 'phone', 'tablet'],
  ['laptop', 'tablet', 'phone'],
])('an edit that the laptop missed before a restore, in the order %s, %s, %s', (...syncOrder) => {
  beforeEach(async () => {
    await setName(phone, 'Before');
    await syncInOrder(phone, tablet);
  });

  test("is kept once beside the laptop's edit", async () => {
    await setName(laptop, 'Laptop');
    await restoreAndSync(syncOrder);

    expect(await listNames()).toEqual(['Before', 'Laptop']);
  });

  test("stays deleted beside the laptop's edit", async () => {
    await tablet.deleteRecord('profile', profile);
    await setName(laptop, 'Laptop');
    await restoreAndSync(syncOrder);

    expect(await listNames()).toEqual(['Laptop']);
  });

  test("stays replaced beside the laptop's edit", async () => {
    await setName(tablet, 'Tablet');
    await setName(laptop, 'Laptop');
    await restoreAndSync(syncOrder);

    expect(await listNames()).toEqual(['Laptop', 'Tablet']);
  });

  test("is recovered once from the laptop's deletion", async () => {
    await laptop.deleteRecord('profile', profile);
    await restoreAndSync(syncOrder);

    expect(await listNames()).toEqual(['Before']);
  });

  test("is not recovered from the laptop's deletion when it was deleted too", async () => {
    await tablet.deleteRecord('profile', profile);
    await laptop.deleteRecord('profile', profile);
    await restoreAndSync(syncOrder);

    expect(await listNames()).toEqual([]);
  });
});

describe('a version that moved to a copy after a restore, while the tablet was offline', () => {
  beforeEach(async () => {
    await setName(phone, 'Before');
    await syncInOrder(phone, tablet);
    await setName(laptop, 'Laptop');
    restoreEmptyBackup(phone, tablet, laptop);
    await syncInOrder(laptop, phone, laptop);
  });

  test('exists once after the original is deleted', async () => {
    await laptop.deleteRecord('profile', profile);
    await syncInOrder(laptop, tablet, phone);

    expect(await listNames()).toEqual(['Before']);
  });

  test("is replaced by the tablet's edit after the original is deleted", async () => {
    await laptop.deleteRecord('profile', profile);
    await setName(tablet, 'Tablet');
    await syncInOrder(laptop, tablet, phone);

    expect(await listNames()).toEqual(['Tablet']);
  });

  // The two known limits in docs/sync.md: no push conflicts, so no device looks for the copy.
  test.failing('stays deleted by the tablet after the original is deleted', async () => {
    await laptop.deleteRecord('profile', profile);
    await tablet.deleteRecord('profile', profile);
    await syncInOrder(laptop, tablet, phone);

    expect(await listNames()).toEqual([]);
  });

  test.failing('exists once after a second restore', async () => {
    await restoreAndSync(['tablet', 'phone', 'laptop']);

    expect(await listNames()).toEqual(['Before', 'Laptop']);
  });
});
