import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import {
  beginSession,
  changePassword,
  deleteAccount,
  restoreSession,
  signOut,
  uploadGuestRecords,
} from '@/lib/features/account/session';
import {
  requestSync,
  stopSync,
  syncStatusStore,
  waitForSync,
} from '@/lib/features/sync/sync-runner';
import { BackendError } from '@/lib/platform/services/backend';
import {
  setUploadOffer,
  SIGNED_OUT_SESSION,
  useSession,
} from '@/lib/platform/session/session-store';
import { profiles } from '@/lib/platform/storage/schema';
import { TEST_PASSWORD } from '@/test/support/api-client';
import { buildProfile } from '@/test/support/records';
import { createSyncDevice, createTestCloud } from '@/test/support/sync-device';
import { createMemoryTokenStorage } from '@/test/support/test-services';

let cloud, session, device;

beforeEach(async () => {
  await useSession.setState(SIGNED_OUT_SESSION);
  cloud = createTestCloud();
  session = await cloud.createSession();
  device = {
    ...createSyncDevice(cloud.backend, session),
    tokenStorage: createMemoryTokenStorage(),
  };
  await device.saveRecord('profile', buildProfile());
  await beginSession(device, session);
  await waitForSync();
});

afterEach(() => stopSync());

/** Starts a sync, and resolves once its pull is in flight, with a function that completes the pull. */
function suspendNextPull() {
  const { pullRecords } = device.backend;
  return new Promise((resolveSuspension) => {
    jest.spyOn(device.backend, 'pullRecords').mockImplementationOnce(async (...parameters) => {
      await new Promise((resumePull) => resolveSuspension(resumePull));
      return pullRecords(...parameters);
    });
    requestSync();
  });
}

test('a 401 ends the session', async () => {
  device.backend.setFault('unauthorized');
  await expect(waitForSync()).rejects.toThrow();

  expect(useSession.getState()).toMatchObject({ user: null, expiredAccount: session.user });
  expect(await device.tokenStorage.getToken()).toBeNull();
});

test('a 401 keeps local records', async () => {
  device.backend.setFault('unauthorized');
  await expect(waitForSync()).rejects.toThrow();

  expect(await device.selectRows(profiles)).toMatchObject([{ ownerId: session.user.uid }]);
});

test.each(['unreachable', 'refused'])('a request that is %s keeps the session', async (kind) => {
  jest.spyOn(device.backend, 'pullRecords').mockRejectedValue(new BackendError(kind));
  await expect(waitForSync()).rejects.toThrow();

  expect(useSession.getState().user).toEqual(session.user);
  expect(syncStatusStore.getState().problem).toBe('connection');
});

test('an unreadable keychain keeps the session', async () => {
  jest.spyOn(device.tokenStorage, 'getToken').mockRejectedValue(new Error('Keychain is locked'));
  await expect(waitForSync()).rejects.toThrow();

  expect(useSession.getState().user).toEqual(session.user);
});

test('a session restored from a backup without its token ends', async () => {
  await device.tokenStorage.deleteToken();
  await expect(waitForSync()).rejects.toThrow();

  expect(useSession.getState()).toMatchObject({ user: null, expiredAccount: session.user });
});

test('a token left by an earlier installation is deleted at launch', async () => {
  await useSession.setState(SIGNED_OUT_SESSION);
  await restoreSession(device);

  expect(await device.tokenStorage.getToken()).toBeNull();
});

test('signOut revokes the token', async () => {
  await signOut(device);

  await expect(device.backend.getUser(session.token)).rejects.toMatchObject({
    kind: 'unauthorized',
  });
});

test('signOut does not wait for the server', async () => {
  jest.spyOn(device.backend, 'signOut').mockReturnValue(new Promise(() => {}));
  await signOut(device);

  expect(useSession.getState()).toEqual(SIGNED_OUT_SESSION);
});

test('a reply that arrives after signOut does not access the database', async () => {
  const resumePull = await suspendNextPull();
  await signOut(device);
  const write = jest.spyOn(device.store, 'write');

  resumePull();
  await yieldToEventLoop();

  expect(write).not.toHaveBeenCalled();
});

test('a 401 for the token that a password change revoked keeps the session', async () => {
  const resumePull = await suspendNextPull();
  await changePassword(device, {
    currentPassword: TEST_PASSWORD,
    newPassword: 'another long phrase',
  });

  resumePull();
  await yieldToEventLoop();

  expect(useSession.getState().user).toEqual(session.user);
});

test('an upload that is declined during its pull does not happen', async () => {
  await device.saveRecord('profile', buildProfile({ name: 'Guest' }), null);
  const upload = uploadGuestRecords(device, session.user.uid);
  setUploadOffer(false);
  await upload;

  expect(await device.selectRows(profiles)).toMatchObject([
    { syncState: 'synced' },
    { syncState: 'local' },
  ]);
});

test('deleteAccount turns local records into guest records', async () => {
  await deleteAccount(device, session.user.uid);

  expect(useSession.getState()).toEqual(SIGNED_OUT_SESSION);
  expect(await device.selectRows(profiles)).toMatchObject([{ ownerId: null, syncState: 'local' }]);
});

test('a failed deleteAccount changes nothing', async () => {
  jest.spyOn(device.backend, 'deleteAccount').mockRejectedValue(new BackendError('unreachable'));
  await expect(deleteAccount(device, session.user.uid)).rejects.toThrow();

  expect(useSession.getState().user).toEqual(session.user);
  expect(await device.selectRows(profiles)).toMatchObject([{ syncState: 'synced' }]);
});

test('a sign-in reply that arrives after another sign-in is discarded', async () => {
  await beginSession(device, await cloud.createSession());

  expect(await device.tokenStorage.getToken()).toBe(session.token);
});

describe('a reply that arrives after the user has signed out', () => {
  const PASSWORDS = { currentPassword: TEST_PASSWORD, newPassword: 'another long phrase' };
  let secondSession;

  /** Calls `callback` after the server has handled the next request and before its reply arrives. */
  function interceptNextReply(methodName, callback) {
    device.backend[methodName] = (...parameters) =>
      cloud.backend[methodName](...parameters).finally(callback);
  }

  async function switchAccount() {
    await signOut(device);
    secondSession = await cloud.createSession();
    await beginSession(device, secondSession);
  }

  test('a password change stores no token', async () => {
    interceptNextReply('changePassword', () => signOut(device));

    await changePassword(device, PASSWORDS);

    expect(await device.tokenStorage.getToken()).toBeNull();
  });

  test('a password change does not redirect the uploads of a second account', async () => {
    interceptNextReply('changePassword', switchAccount);
    await changePassword(device, PASSWORDS);
    const profile = buildProfile();

    await device.saveRecord('profile', profile, secondSession.user.uid);
    await waitForSync();

    expect(await cloud.listContents(secondSession, 'profiles')).toEqual([profile]);
  });

  test('an account deletion does not sign a second account out', async () => {
    interceptNextReply('deleteAccount', switchAccount);

    await deleteAccount(device, session.user.uid);

    expect(useSession.getState().user).toEqual(secondSession.user);
  });

  test('a 401 does not sign a second account out', async () => {
    await cloud.backend.signOut(session.token);
    interceptNextReply('changePassword', switchAccount);

    await expect(changePassword(device, PASSWORDS)).rejects.toThrow();

    expect(useSession.getState().user).toEqual(secondSession.user);
  });
});
