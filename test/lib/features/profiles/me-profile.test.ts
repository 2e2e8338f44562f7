import { findMeProfileId, setMeProfile } from '@/lib/features/profiles/me-profile';
import { profiles } from '@/lib/platform/storage/schema';
import { buildProfile } from '@/test/support/records';
import { createSyncDevice, createTestCloud, syncInOrder } from '@/test/support/sync-device';

const [asha, bina, chetan, guestProfile] = ['Asha', 'Bina', 'Chetan', 'Guest'].map((name) =>
  buildProfile({ name }),
);
let phone, tablet, accountId;

const markAsMe = ({ store }, profile, userId = accountId) =>
  store.write((database) => setMeProfile(database, profile?.id ?? null, userId));
const findMeId = ({ store }, userId = accountId) =>
  store.read((database) => findMeProfileId(database, userId));

beforeEach(async () => {
  const cloud = createTestCloud();
  const session = await cloud.createSession();
  accountId = session.user.uid;
  phone = createSyncDevice(cloud.backend, session);
  tablet = createSyncDevice(cloud.backend, session);
  for (const profile of [asha, bina, chetan]) await phone.saveRecord('profile', profile);
  await markAsMe(phone, asha);
  await syncInOrder(phone, tablet);
});

test('the mark reaches another device', async () => {
  expect(await findMeId(tablet)).toBe(asha.id);
});

test('two devices that mark different profiles agree on one of them', async () => {
  await markAsMe(phone, bina);
  await markAsMe(tablet, chetan);

  await syncInOrder(phone, tablet, phone);

  expect([bina.id, chetan.id]).toContain(await findMeId(phone));
  expect(await findMeId(tablet)).toBe(await findMeId(phone));
});

test('marking one profile on two devices makes no copy', async () => {
  await markAsMe(phone, bina);
  await tablet.saveRecord('profile', { ...bina, markedAsMeAt: '2020-01-01T00:00:00.000Z' });

  await syncInOrder(phone, tablet, phone);

  expect(await phone.selectRows(profiles)).toHaveLength(3);
});

test('removing the mark also removes a concurrent mark that lost', async () => {
  await markAsMe(phone, bina);
  await markAsMe(tablet, chetan);
  await syncInOrder(phone, tablet, phone);

  await markAsMe(phone, null);

  expect(await findMeId(phone)).toBeNull();
});

test('a new mark replaces one from a device whose clock is ahead', async () => {
  await phone.saveRecord('profile', { ...bina, markedAsMeAt: '2099-01-01T00:00:00.000Z' });

  await markAsMe(phone, chetan);

  expect(await findMeId(phone)).toBe(chetan.id);
});

test('the guest and an account have separate marks', async () => {
  await phone.saveRecord('profile', guestProfile, null);

  await markAsMe(phone, guestProfile, null);

  expect([await findMeId(phone, null), await findMeId(phone)]).toEqual([guestProfile.id, asha.id]);
});

test('another account inherits no mark', async () => {
  await phone.saveRecord('profile', guestProfile, null);
  await markAsMe(phone, guestProfile, null);

  expect(await findMeId(phone, 'other-account')).toBeNull();
});
