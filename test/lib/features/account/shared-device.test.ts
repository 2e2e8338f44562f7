import { readFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  beginSession,
  deleteAccount,
  releaseAccount,
  restoreSession,
  signOut,
  uploadGuestRecords,
} from '@/lib/features/account/session';
import { setDraft, useChat } from '@/lib/features/chat/chat-store';
import { findStoredDraft, storeDraft } from '@/lib/features/journal/draft-store';
import { createEventDraft } from '@/lib/features/journal/entry-draft';
import { selectProfiles } from '@/lib/features/profiles/profile-pages';
import { stopSync, waitForSync } from '@/lib/features/sync/sync-runner';
import { resetPersonalState } from '@/lib/platform/session/personal-state';
import { getUserId, SIGNED_OUT_SESSION, useSession } from '@/lib/platform/session/session-store';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { conversations, savedItems } from '@/lib/platform/storage/schema';
import { TEST_PASSWORD } from '@/test/support/api-client';
import { buildExportText, importText } from '@/test/support/data-transfer';
import { createMemoryStore } from '@/test/support/memory-store';
import { buildConversation, buildProfile, buildSavedItem } from '@/test/support/records';
import { createSyncDevice, createTestCloud } from '@/test/support/sync-device';
import { createMemoryTokenStorage } from '@/test/support/test-services';

const PUNE = { placeLabel: 'Pune', latitude: 18.52, longitude: 73.86, timeZoneId: 'Asia/Kolkata' };
const profile = buildProfile({ name: 'Asha' });
let cloud, session, device;

const selectVisibleProfiles = () =>
  device.store.read((database) => selectProfiles(database, getUserId()));

async function signIn(newSession) {
  await beginSession(device, newSession);
  await waitForSync();
}

async function signInAgain() {
  session = await cloud.backend.signIn({ email: session.user.email, password: TEST_PASSWORD });
  await signIn(session);
}

async function expireSession() {
  await cloud.backend.signOut(session.token);
  await expect(waitForSync()).rejects.toThrow();
}

beforeEach(async () => {
  await useSession.setState(SIGNED_OUT_SESSION);
  await resetPersonalState();
  cloud = createTestCloud();
  session = await cloud.createSession();
  device = {
    ...createSyncDevice(cloud.backend, session),
    tokenStorage: createMemoryTokenStorage(),
  };
  await device.saveRecord('profile', profile);
  await signIn(session);
  await useSettings.setState({ activeProfileId: profile.id, panchangaPlace: PUNE });
  setDraft('A private question');
});

afterEach(() => stopSync());

describe('after signing out', () => {
  beforeEach(async () => {
    await device.saveRecord('profile', { ...profile, name: 'Pending' });
    await signOut(device);
  });

  test('the account’s records are hidden, also after a restart', async () => {
    await restoreSession(device);

    expect(await selectVisibleProfiles()).toEqual([]);
  });

  test('the guest does not see the account’s draft', () => {
    expect(useChat.getState().draft).toBe('');
  });

  test('a second account does not see the first’s Panchanga place', async () => {
    await signIn(await cloud.createSession());

    expect(useSettings.getState().panchangaPlace).toBeNull();
  });

  test('the next sign-in uploads a change that was pending', async () => {
    await signInAgain();

    expect(await cloud.listContents(session, 'profiles')).toMatchObject([{ name: 'Pending' }]);
  });

  test('the next sign-in restores the account’s draft, also after a restart', async () => {
    await restoreSession(device);
    await signInAgain();

    expect(useChat.getState().draft).toBe('A private question');
  });

  test('the guest’s draft returns after another sign-in and sign-out', async () => {
    setDraft('The guest’s question');
    await signInAgain();
    await signOut(device);

    expect(useChat.getState().draft).toBe('The guest’s question');
  });

  test('a new account starts with the guest’s draft', async () => {
    setDraft('The guest’s question');
    await signIn(await cloud.createSession());

    expect(useChat.getState().draft).toBe('The guest’s question');
  });

  test('an upload of the guest’s records leaves no guest draft behind', async () => {
    setDraft('The guest’s question');
    await signIn(await cloud.createSession());
    await uploadGuestRecords(device, getUserId());
    await signOut(device);

    expect(useChat.getState().draft).toBe('');
  });

  test('an upload adds the guest’s chat draft to the account’s', async () => {
    setDraft('The guest’s question');
    await signInAgain();
    await uploadGuestRecords(device, getUserId());

    expect(useChat.getState().draft).toBe('A private question\n\nThe guest’s question');
  });

  test.each([
    ['an upload', uploadGuestRecords],
    ['deleting the account', deleteAccount],
  ])('the guest’s journal draft survives %s', async (_name, runAction) => {
    const draft = { ...createEventDraft(null), title: 'Moved to Pune' };
    storeDraft(draft);
    await signInAgain();
    await runAction(device, getUserId());

    expect(findStoredDraft(draft)).toEqual(draft);
  });

  test('merging the account’s own import leaves the guest’s draft with the guest', async () => {
    const remoteProfile = buildProfile({ name: 'Ravi' });
    setDraft('The guest’s question');
    await signInAgain();
    await importText(device, await buildExportText({ profile: [remoteProfile] }), {
      userId: getUserId(),
    });
    await device.saveRecord('profile', remoteProfile);
    await waitForSync();
    await signOut(device);

    expect(useChat.getState().draft).toBe('The guest’s question');
  });

  test('a new account with the same address recovers the records as guest records', async () => {
    const { email } = session.user;
    const { token } = await cloud.backend.signIn({ email, password: TEST_PASSWORD });
    await cloud.backend.deleteAccount(token, { confirmation: 'DELETE' });

    await signIn(await cloud.createSession(email));

    expect(await selectVisibleProfiles()).toMatchObject([{ name: 'Pending', ownerId: null }]);
  });
});

test.each([
  ['fastingTradition', 'vaishnava', 'smarta'],
  ['monthReckoning', 'amanta', 'purnimanta'],
  ['comparedRole', 'groom', 'bride'],
])('the guest does not inherit the account’s %s', async (name, value, expected) => {
  await useSettings.setState({ [name]: value });

  await signOut(device);

  expect(useSettings.getState()[name]).toBe(expected);
});

test.each([
  ['keeps the account’s "Me"', '2020-01-01T00:00:00.000Z', 'Asha'],
  ['gives the guest’s "Me" to an account without one', null, 'Ravi'],
])('an upload %s', async (_name, markedAsMeAt, expected) => {
  const guestProfile = buildProfile({ name: 'Ravi', markedAsMeAt: '2021-01-01T00:00:00.000Z' });
  await device.saveRecord('profile', { ...profile, markedAsMeAt });
  await device.saveRecord('profile', guestProfile, null);

  await uploadGuestRecords(device, getUserId());

  expect((await selectVisibleProfiles()).find(({ isMe }) => isMe).name).toBe(expected);
});

describe('after a 401', () => {
  beforeEach(expireSession);

  test('the account’s records stay visible', async () => {
    expect(await selectVisibleProfiles()).toMatchObject([profile]);
  });

  test('a new record belongs to the account', async () => {
    await device.saveRecord('profile', buildProfile({ name: 'Ravi' }), getUserId());
    await signInAgain();

    expect(await cloud.listContents(session, 'profiles')).toHaveLength(2);
  });

  test('a second account does not see the first’s draft', async () => {
    await signIn(await cloud.createSession());

    expect(useChat.getState().draft).toBe('');
  });

  test('records kept as guest data exist once if the account signs in again', async () => {
    await releaseAccount(device, session.user.uid);
    await signInAgain();

    expect(await selectVisibleProfiles()).toMatchObject([profile]);
  });
});

describe('after the account is deleted', () => {
  beforeEach(async () => {
    const conversation = buildConversation({ profileId: profile.id });
    await device.saveRecord('conversation', conversation);
    await device.saveRecord(
      'saved',
      buildSavedItem({ refId: `/chat?conversation=${conversation.id}` }),
    );
    await deleteAccount(device, session.user.uid);
  });

  test('its records have new ids', async () => {
    const [{ id }] = await selectVisibleProfiles();

    expect(id).not.toBe(profile.id);
  });

  test('references follow the new ids', async () => {
    const [{ id }] = await selectVisibleProfiles();
    const [conversation] = await device.selectRows(conversations);

    expect(conversation.profileId).toBe(id);
    expect(await device.selectRows(savedItems)).toMatchObject([
      { refId: `/chat?conversation=${conversation.id}` },
    ]);
  });

  test('the guest keeps its active profile and Panchanga place', async () => {
    const [{ id }] = await selectVisibleProfiles();

    expect(useSettings.getState()).toMatchObject({ activeProfileId: id, panchangaPlace: PUNE });
  });
});

test('a signed-out device of version 1 still shows its account’s records', async () => {
  const state = { user: null, expiredEmail: null, shouldOfferUpload: false };
  await AsyncStorage.setItem('taravali.session', JSON.stringify({ state, version: 1 }));
  device.store = createMemoryStore(readFileSync('test/fixtures/formats/database-v1.sqlite'));

  await restoreSession(device);

  expect(await selectVisibleProfiles()).toHaveLength(3);
});
