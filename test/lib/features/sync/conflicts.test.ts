import {
  deleteConversation,
  renameConversation,
} from '@/lib/features/chat/conversation-repository';
import {
  conversations,
  messages,
  profiles,
  syncConflicts,
  syncCursors,
} from '@/lib/platform/storage/schema';
import { buildConversation, buildMessage, buildProfile } from '@/test/support/records';
import { createSyncDevice, createTestCloud, syncInOrder } from '@/test/support/sync-device';

let phone, tablet;

beforeEach(async () => {
  const cloud = createTestCloud();
  const session = await cloud.createSession();
  phone = createSyncDevice(cloud.backend, session);
  tablet = createSyncDevice(cloud.backend, session);
});

describe('a profile on two devices', () => {
  const profile = buildProfile({ name: 'Asha' });
  const listNames = async (device) =>
    (await device.selectRows(profiles)).map(({ name }) => name).sort();

  beforeEach(async () => {
    await phone.saveRecord('profile', profile);
    await syncInOrder(phone, tablet);
  });

  test('different edits keep both versions and leave a notice', async () => {
    await phone.saveRecord('profile', { ...profile, birthTime: '07:00' });
    await tablet.saveRecord('profile', { ...profile, birthTime: '08:00' });
    await syncInOrder(phone, tablet, tablet, phone);

    expect(await phone.selectRows(profiles)).toMatchObject([
      { name: 'Asha', birthTime: '07:00' },
      { name: 'Asha (copy)', birthTime: '08:00' },
    ]);
    expect(await tablet.selectRows(syncConflicts)).toMatchObject([
      { resolution: 'keptBoth', label: 'Asha' },
    ]);
  });

  test('the name of a copy stays within 40 characters', async () => {
    const name = 'n'.repeat(40);
    await phone.saveRecord('profile', { ...profile, name, birthTime: '07:00' });
    await tablet.saveRecord('profile', { ...profile, name, birthTime: '08:00' });
    await syncInOrder(phone, tablet, tablet, phone);

    expect(await listNames(phone)).toEqual([`${'n'.repeat(33)} (copy)`, name]);
  });

  test('the same edit made at different times adds no copy', async () => {
    await phone.saveRecord('profile', { ...profile, name: 'Usha' });
    await tablet.saveRecord('profile', {
      ...profile,
      name: 'Usha',
      updatedAt: '2030-01-01T00:00:00.000Z',
    });
    await syncInOrder(phone, tablet);

    expect(await listNames(tablet)).toEqual(['Usha']);
  });

  test('an edit that meets a tombstone is recovered', async () => {
    await phone.deleteRecord('profile', profile);
    await tablet.saveRecord('profile', { ...profile, name: 'Usha' });
    await syncInOrder(phone, tablet, tablet, phone);

    expect(await listNames(phone)).toEqual(['Usha']);
    expect(await tablet.selectRows(syncConflicts)).toMatchObject([{ resolution: 'recovered' }]);
  });

  test('a recovered edit survives a lost request followed by a re-upload', async () => {
    await phone.deleteRecord('profile', profile);
    await tablet.saveRecord('profile', { ...profile, name: 'Usha' });
    await phone.runSync();
    // The first push finds the conflict, the second resolves it, and the third sends the recovery.
    jest
      .spyOn(tablet.backend, 'pushRecords')
      .mockImplementationOnce(phone.backend.pushRecords)
      .mockImplementationOnce(phone.backend.pushRecords)
      .mockRejectedValueOnce(new Error('Request lost'));
    await expect(tablet.runSync()).rejects.toThrow('Request lost');
    await tablet.store.write((database) => database.delete(syncCursors));
    await syncInOrder(tablet, phone);

    expect(await listNames(phone)).toEqual(['Usha']);
  });

  test('a deletion that meets an unseen edit is undone', async () => {
    await phone.deleteRecord('profile', profile);
    await tablet.saveRecord('profile', { ...profile, name: 'Usha' });
    await syncInOrder(tablet, phone);

    expect(await listNames(phone)).toEqual(['Usha']);
    expect(await phone.selectRows(syncConflicts)).toMatchObject([{ resolution: 'recovered' }]);
  });

  test.each([
    ['deletion', () => [phone, tablet]],
    ['edit', () => [tablet, phone]],
  ])('both devices announce a recovery once when the %s arrives first', async (_, listDevices) => {
    await phone.deleteRecord('profile', profile);
    await tablet.saveRecord('profile', { ...profile, name: 'Usha' });
    await syncInOrder(...listDevices(), ...listDevices(), ...listDevices());

    const expectedNotices = [{ resolution: 'recovered', label: 'Usha' }];
    expect(await phone.selectRows(syncConflicts)).toMatchObject(expectedNotices);
    expect(await tablet.selectRows(syncConflicts)).toMatchObject(expectedNotices);
  });

  test('an edit made during its push stays pending', async () => {
    await phone.saveRecord('profile', { ...profile, name: 'First' });
    phone.interceptNextPush(() => phone.saveRecord('profile', { ...profile, name: 'Second' }));
    await phone.runSync();

    expect(await phone.selectRows(profiles)).toMatchObject([
      { name: 'Second', syncState: 'pending' },
    ]);
  });

  test('an edit after a lost reply does not conflict with its predecessor', async () => {
    await phone.saveRecord('profile', { ...profile, name: 'First' });
    await phone.syncWithLostReply();
    await phone.saveRecord('profile', { ...profile, name: 'Second' });
    await syncInOrder(phone, phone, tablet);

    expect(await listNames(tablet)).toEqual(['Second']);
  });
});

describe('a conversation on two devices', () => {
  const conversation = buildConversation();
  const addMessage = (device, overrides) =>
    device.saveRecord('message', buildMessage({ conversationId: conversation.id, ...overrides }));
  const deleteOnPhone = () =>
    phone.store.write((database) =>
      deleteConversation(database, conversation.id, phone.session.user.uid),
    );
  const listTexts = async (device) =>
    (await device.selectRows(messages)).map(({ text }) => text).sort();

  beforeEach(async () => {
    await phone.saveRecord('conversation', conversation);
    await addMessage(phone, { text: 'first' });
    await syncInOrder(phone, tablet);
  });

  test("both devices' new messages survive", async () => {
    await addMessage(phone, { text: 'phone' });
    await addMessage(tablet, { text: 'tablet' });
    await syncInOrder(phone, tablet, phone);

    expect(await listTexts(phone)).toEqual(['first', 'phone', 'tablet']);
  });

  test.each(['sending', 'streaming', 'failed'])('a %s message is not uploaded', async (status) => {
    await addMessage(phone, { status });
    await syncInOrder(phone, tablet);

    expect(await listTexts(tablet)).toEqual(['first']);
  });

  test('an unseen message recovers the conversation, without the deleted messages', async () => {
    await deleteOnPhone();
    await addMessage(tablet, { text: 'unseen' });
    await syncInOrder(phone, tablet, tablet, phone);

    expect(await phone.selectRows(conversations)).toMatchObject([
      { id: conversation.id, title: 'Recovered conversation' },
    ]);
    expect(await listTexts(phone)).toEqual(['unseen']);
  });

  describe.each([
    ['deletion', () => [phone, tablet]],
    ['edit', () => [tablet, phone]],
  ])('when the %s arrives first', (_, listDevices) => {
    test('a continued conversation is recovered under its title on both devices', async () => {
      await deleteOnPhone();
      await tablet.saveRecord('conversation', { ...conversation, model: 'new' });
      await addMessage(tablet, { text: 'unseen' });
      await syncInOrder(...listDevices(), ...listDevices());

      for (const device of listDevices()) {
        expect(await device.selectRows(conversations)).toMatchObject([
          { title: conversation.title },
        ]);
        expect(await device.selectRows(syncConflicts)).toMatchObject([{ resolution: 'recovered' }]);
      }
    });

    test('a deletion wins over a rename', async () => {
      await deleteOnPhone();
      await tablet.store.write((database) =>
        renameConversation(
          database,
          { ...conversation, title: 'Renamed' },
          tablet.session.user.uid,
        ),
      );
      await syncInOrder(...listDevices(), ...listDevices());

      expect(await phone.selectRows(conversations)).toEqual([]);
      expect(await tablet.selectRows(conversations)).toEqual([]);
    });

    test('a deletion wins over the report of a reply', async () => {
      const reply = buildMessage({ conversationId: conversation.id, role: 'assistant' });
      await phone.saveRecord('message', reply);
      await syncInOrder(phone, tablet);
      await deleteOnPhone();
      await tablet.saveRecord('message', { ...reply, isReported: true });
      await syncInOrder(...listDevices(), ...listDevices());

      expect(await phone.selectRows(conversations)).toEqual([]);
      expect(await listTexts(tablet)).toEqual([]);
    });
  });

  test('a failed question is deleted with its conversation', async () => {
    await deleteOnPhone();
    await addMessage(tablet, { status: 'failed' });
    await syncInOrder(phone, tablet);

    expect(await tablet.selectRows(conversations)).toEqual([]);
    expect(await listTexts(tablet)).toEqual([]);
  });
});
