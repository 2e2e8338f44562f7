import { deleteBirthProfile } from '@/lib/features/profiles/profile-repository';
import {
  applyDeviceIds,
  buildExportText,
  exportStore,
  importText,
  selectAllContents,
} from '@/test/support/data-transfer';
import { buildAnswer, buildLifeEvent, buildProfile } from '@/test/support/records';
import { createSyncDevice, createTestCloud, syncInOrder } from '@/test/support/sync-device';
import { createTestServices } from '@/test/support/test-services';

const profile = buildProfile();
const entries = {
  answer: buildAnswer({ refId: `/interpretation/sun-in-taurus?profile=${profile.id}` }),
  lifeEvent: buildLifeEvent({ profileId: profile.id }),
};

describe('two devices of one account', () => {
  let phone, tablet;

  beforeEach(async () => {
    const cloud = createTestCloud();
    const session = await cloud.createSession();
    phone = createSyncDevice(cloud.backend, session);
    tablet = createSyncDevice(cloud.backend, session);
    await phone.saveRecord('profile', profile);
    await syncInOrder(phone, tablet);
  });

  test.each(Object.keys(entries))('keep both concurrent edits of one %s', async (kind) => {
    await phone.saveRecord(kind, entries[kind]);
    await syncInOrder(phone, tablet);
    await phone.saveRecord(kind, { ...entries[kind], text: 'From the phone' });
    await tablet.saveRecord(kind, { ...entries[kind], text: 'From the tablet' });

    await syncInOrder(phone, tablet, phone);

    for (const { store } of [phone, tablet]) {
      const texts = (await selectAllContents(store))[kind].map(({ text }) => text);
      expect(texts.sort()).toEqual(['From the phone', 'From the tablet']);
    }
  });

  test('keep and export an event that was added during the deletion of its profile', async () => {
    const userId = phone.session.user.uid;
    await phone.store.write((database) => deleteBirthProfile(database, profile.id, userId));
    await tablet.saveRecord('lifeEvent', entries.lifeEvent);

    await syncInOrder(phone, tablet, phone);

    const { lifeEvents } = JSON.parse(await exportStore(phone.store, { userId }));
    expect(lifeEvents).toEqual([{ ...entries.lifeEvent, profileId: null }]);
  });
});

describe('an export of the journal', () => {
  const records = { profile: [profile], answer: [entries.answer], lifeEvent: [entries.lifeEvent] };

  test('is imported with references to the imported profile', async () => {
    const services = createTestServices();

    const changes = await importText(services, await buildExportText(records));

    expect(await selectAllContents(services.store)).toMatchObject(applyDeviceIds(records, changes));
  });

  test('adds nothing when it is imported twice', async () => {
    const services = createTestServices();
    const text = await buildExportText(records);
    await importText(services, text);

    const changes = await importText(services, text);

    expect(changes.records.additions).toMatchObject({ answer: [], lifeEvent: [] });
  });
});
