import { randomUUID } from 'node:crypto';

import { renameConversation } from '@/lib/features/chat/conversation-repository';
import { saveQuestion } from '@/lib/features/chat/exchange-repository';
import { conversations, syncConflicts } from '@/lib/platform/storage/schema';
import { buildConversation } from '@/test/support/records';
import {
  createSyncDevice,
  createTestCloud,
  restoreEmptyBackup,
  syncInOrder,
} from '@/test/support/sync-device';

const conversation = buildConversation({ title: 'Original' });
let phone, tablet;

function setTitle({ store, session }, title) {
  return store.write((database) =>
    renameConversation(database, { id: conversation.id, title }, session.user.uid),
  );
}

function askQuestion({ store, session }) {
  const exchange = {
    request: { conversationId: conversation.id, text: 'And Mars?', provider: 'Acme', model: 'new' },
    questionId: randomUUID(),
    profileId: null,
    userId: session.user.uid,
  };
  return store.write((database) => saveQuestion(database, exchange));
}

async function expectOnBothDevices(expectedFields) {
  expect(await phone.selectRows(conversations)).toMatchObject([expectedFields]);
  expect(await tablet.selectRows(conversations)).toMatchObject([expectedFields]);
}

beforeEach(async () => {
  const cloud = createTestCloud();
  const session = await cloud.createSession();
  phone = createSyncDevice(cloud.backend, session);
  tablet = createSyncDevice(cloud.backend, session);
  await phone.saveRecord('conversation', conversation);
  await syncInOrder(phone, tablet);
});

test('a question from a device that has not seen a rename keeps the new title', async () => {
  await setTitle(phone, 'Renamed');
  await askQuestion(tablet);
  const [{ updatedAt }] = await tablet.selectRows(conversations);
  await syncInOrder(phone, tablet, phone);

  await expectOnBothDevices({ title: 'Renamed', updatedAt });
});

test('a rename that arrives after a question is applied', async () => {
  await setTitle(phone, 'Renamed');
  await askQuestion(tablet);
  await syncInOrder(tablet, phone, tablet);

  await expectOnBothDevices({ title: 'Renamed' });
});

test('of two renames the later arrival stands', async () => {
  await setTitle(tablet, 'Later');
  await setTitle(phone, 'Earlier');
  await syncInOrder(phone, tablet, phone);

  await expectOnBothDevices({ title: 'Later' });
});

test('both devices announce the title that lost, once', async () => {
  await setTitle(tablet, 'Later');
  await setTitle(phone, 'Earlier');
  await syncInOrder(phone, tablet);
  await askQuestion(tablet);
  await syncInOrder(tablet, phone, tablet, phone);

  const expectedNotices = [{ resolution: 'renamed', label: 'Later', replacedLabel: 'Earlier' }];
  expect(await phone.selectRows(syncConflicts)).toMatchObject(expectedNotices);
  expect(await tablet.selectRows(syncConflicts)).toMatchObject(expectedNotices);
});

test('a rename that follows another is not announced', async () => {
  await setTitle(phone, 'Earlier');
  await syncInOrder(phone, tablet);
  await setTitle(tablet, 'Later');
  await syncInOrder(tablet, phone);

  expect(await phone.selectRows(syncConflicts)).toEqual([]);
});

test('a rename to a previous title is applied', async () => {
  await setTitle(phone, 'Renamed');
  await syncInOrder(phone, tablet);
  await setTitle(phone, 'Original');
  await askQuestion(tablet);
  await syncInOrder(tablet, phone, tablet);

  await expectOnBothDevices({ title: 'Original' });
});

test('a second question after a lost reply keeps the new title', async () => {
  await setTitle(phone, 'Renamed');
  await phone.runSync();
  await askQuestion(tablet);
  await tablet.syncWithLostReply();
  await askQuestion(tablet);
  await syncInOrder(tablet, phone);

  await expectOnBothDevices({ title: 'Renamed' });
});

test('a rename whose reply was lost does not undo a later rename', async () => {
  await setTitle(phone, 'Earlier');
  await phone.syncWithLostReply();
  await setTitle(tablet, 'Later');
  await askQuestion(phone);
  await syncInOrder(tablet, phone, tablet);

  await expectOnBothDevices({ title: 'Later' });
});

test('a question from before a restore does not undo a rename made after it', async () => {
  await askQuestion(tablet);
  await tablet.runSync();
  restoreEmptyBackup(phone, tablet);
  await setTitle(phone, 'Renamed');
  await syncInOrder(phone, tablet, phone);

  await expectOnBothDevices({ title: 'Renamed' });
});

test('after a restore, a rename whose reply was lost does not undo its successor', async () => {
  await setTitle(phone, 'Earlier');
  await phone.syncWithLostReply();
  await tablet.runSync();
  await setTitle(phone, 'Later');
  await askQuestion(tablet);
  restoreEmptyBackup(phone, tablet);
  await syncInOrder(phone, tablet, phone);

  await expectOnBothDevices({ title: 'Later' });
});
