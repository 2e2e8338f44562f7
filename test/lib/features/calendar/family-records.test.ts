import {
  selectAnniversaries,
  selectBirthdayProfiles,
  setBirthdayProfiles,
} from '@/lib/features/calendar/family/family-repository';
import { deleteBirthProfile } from '@/lib/features/profiles/profile-repository';
import { buildExportText, importText, selectAllContents } from '@/test/support/data-transfer';
import { buildAnniversary, buildBirthday, buildProfile } from '@/test/support/records';
import { createSyncDevice, createTestCloud, syncInOrder } from '@/test/support/sync-device';
import { createTestServices } from '@/test/support/test-services';

const profile = buildProfile();
const anniversary = buildAnniversary();

function listNames(store, userId) {
  return store.read(async (database) =>
    [
      ...(await selectBirthdayProfiles(database, userId)),
      ...(await selectAnniversaries(database, userId)),
    ].map(({ name }) => name),
  );
}

describe('two devices of one account', () => {
  let phone, tablet, userId;

  function setBirthdays({ store }, profileIds) {
    const createId = () => crypto.randomUUID();
    return store.write((database) =>
      setBirthdayProfiles({ database, createId }, profileIds, userId),
    );
  }

  beforeEach(async () => {
    const cloud = createTestCloud();
    const session = await cloud.createSession();
    userId = session.user.uid;
    phone = createSyncDevice(cloud.backend, session);
    tablet = createSyncDevice(cloud.backend, session);
    await phone.saveRecord('profile', profile);
    await phone.saveRecord('anniversary', anniversary);
    await syncInOrder(phone, tablet);
  });

  test('show once a birthday that both selected', async () => {
    await setBirthdays(phone, [profile.id]);
    await setBirthdays(tablet, [profile.id]);

    await syncInOrder(phone, tablet, phone);

    expect(await listNames(phone.store, userId)).toEqual(['Asha', 'Dadaji']);
  });

  test.each([
    ['deselected', () => setBirthdays(tablet, [])],
    [
      'deleted',
      () => tablet.store.write((database) => deleteBirthProfile(database, profile.id, userId)),
    ],
  ])('delete the birthday of a profile that one of them %s', async (_name, removeProfile) => {
    await setBirthdays(phone, [profile.id]);
    await syncInOrder(phone, tablet);
    await removeProfile();

    await syncInOrder(tablet, phone);

    expect((await selectAllContents(phone.store)).birthday).toEqual([]);
  });

  test('hide a birthday that was selected during the deletion of its profile', async () => {
    await phone.store.write((database) => deleteBirthProfile(database, profile.id, userId));
    await setBirthdays(tablet, [profile.id]);

    await syncInOrder(phone, tablet, phone);

    expect(await listNames(tablet.store, userId)).toEqual(['Dadaji']);
  });

  test('keep the birthday of an imported profile that only one of them has', async () => {
    const importedProfile = buildProfile({ name: 'Bina' });
    const text = await buildExportText({ profile: [importedProfile] });
    const { records } = await importText(phone, text, { userId });
    await setBirthdays(phone, [records.deviceIds.get(importedProfile.id)]);
    await syncInOrder(phone, tablet);
    await setBirthdays(tablet, [profile.id]);

    await syncInOrder(tablet, phone);

    expect(await listNames(phone.store, userId)).toEqual(['Asha', 'Bina', 'Dadaji']);
  });

  test('keep both concurrent edits of an anniversary', async () => {
    const changeTithi = (tithi) => ({ ...anniversary, origin: { ...anniversary.origin, tithi } });
    await phone.saveRecord('anniversary', changeTithi(21));
    await tablet.saveRecord('anniversary', changeTithi(22));

    await syncInOrder(phone, tablet, phone);

    const records = (await selectAllContents(phone.store)).anniversary;
    expect(records.map(({ origin }) => origin.tithi).sort()).toEqual([21, 22]);
  });

  test('hide family dates from the guest', async () => {
    await setBirthdays(phone, [profile.id]);

    expect(await listNames(phone.store, null)).toEqual([]);
  });
});

test('importing an export twice gives each family date once', async () => {
  const services = createTestServices();
  const text = await buildExportText({
    profile: [profile],
    birthday: [buildBirthday(profile.id)],
    anniversary: [anniversary],
  });

  await importText(services, text);
  const { records } = await importText(services, text);

  expect(records.additions).toMatchObject({ birthday: [], anniversary: [] });
  expect(await listNames(services.store, null)).toEqual(['Asha', 'Dadaji']);
});
