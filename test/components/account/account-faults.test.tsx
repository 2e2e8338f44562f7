import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { TEST_LOGIN } from '@/dev/backend/test-login';
import { tokenStorage } from '@/lib/platform/device/token-storage';
import { BackendError } from '@/lib/platform/services/backend';
import { clearPendingRequests, usePendingRequests } from '@/lib/platform/session/pending-requests';
import { suspendAppOvernight } from '@/test/support/app-state';
import { NATIVE_ERRORS } from '@/test/support/native-modules';
import { renderApp } from '@/test/support/render-app';
import { createTestCloud } from '@/test/support/sync-device';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const NEW_PASSWORD = 'another lantern at dawn';
const READ_FAILURE_MESSAGE = /could not read your saved sign-in/;
const PASSWORD_WRITE_FAILURE_MESSAGE = /password was changed, but this device could not store/;
const SERVER_ERROR = new BackendError('unreachable', { code: 'internal_error' });

let cloud, backend, keychain;

const readKeychainItem = async (key) => keychain.get(key) ?? null;

beforeEach(() => {
  keychain = new Map();
  getItemAsync.mockImplementation(readKeychainItem);
  setItemAsync.mockImplementation(async (key, value) => void keychain.set(key, value));
  deleteItemAsync.mockImplementation(async (key) => void keychain.delete(key));
  cloud = createTestCloud();
  backend = cloud.backend;
  return clearPendingRequests();
});

const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

const renderSignedOut = () => renderApp('/account', { services: { backend, tokenStorage } });

async function renderSignedIn({ url = '/account', ...overrides } = {}) {
  const { token, user } = await backend.signIn(TEST_LOGIN);
  await tokenStorage.setToken(token);
  return renderApp(url, { user, services: { backend, tokenStorage, ...overrides } });
}

async function submitSignIn() {
  await renderSignedOut();
  await typeText('E-mail address', TEST_LOGIN.email);
  await typeText('Password', TEST_LOGIN.password);
  await pressButton('Sign in');
}

function dropReplies(methodName) {
  const sendRequest = backend[methodName];
  backend[methodName] = async (...parameters) => {
    await sendRequest(...parameters);
    throw new BackendError('unreachable');
  };
}

describe('Delete account', () => {
  async function submitDeletion(overrides) {
    await renderSignedIn(overrides);
    await pressButton('Delete account');
    await typeText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete account');
  }

  test('cannot be dismissed while its request is in flight', async () => {
    backend.deleteAccount = () => new Promise(() => {});
    await submitDeletion();
    await screen.findByRole('button', { name: 'Cancel', disabled: true });

    await pressButton('Close');
    fireEvent(screen.getByTestId('scrim', { includeHiddenElements: true }), 'responderRelease');

    expect(screen.getByText('Delete your account?')).toBeOnTheScreen();
  });

  test('says that it may have happened when no reply arrives', async () => {
    backend.deleteAccount = () => Promise.reject(new BackendError('unreachable'));

    await submitDeletion();

    expect(await screen.findByText(/may already have been deleted/)).toBeOnTheScreen();
  });

  test('explains the 401 that follows a lost reply', async () => {
    dropReplies('deleteAccount');

    await submitDeletion();

    expect(await screen.findByText(/account was probably deleted/)).toBeOnTheScreen();
  });

  test('says only "Needs a connection" when it starts offline', async () => {
    backend.deleteAccount = () => Promise.reject(new BackendError('unreachable'));

    await submitDeletion({ connectivity: { subscribe: (listener) => listener(false) } });

    expect(await screen.findByRole('alert', { name: 'Needs a connection' })).toBeOnTheScreen();
  });
});

describe('Change password', () => {
  async function submitPasswordChange() {
    await renderSignedIn();
    await pressButton('Change password');
    await typeText('Current password', TEST_LOGIN.password);
    await typeText('New password', NEW_PASSWORD);
    await pressButton('Save password');
  }

  test('explains the 401 that follows a lost reply', async () => {
    dropReplies('changePassword');

    await submitPasswordChange();

    expect(await screen.findByText(/password was probably changed/)).toBeOnTheScreen();
  });

  test('signs out and names the cause after a failed keychain write', async () => {
    const { changePassword } = backend;
    backend.changePassword = (...parameters) => {
      setItemAsync.mockRejectedValue(NATIVE_ERRORS.keychainWrite);
      return changePassword(...parameters);
    };

    await submitPasswordChange();

    expect(await screen.findByText(PASSWORD_WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Sign in to Taravali')).toBeOnTheScreen();
  });

  test('reports a failed keychain read', async () => {
    getItemAsync.mockRejectedValue(NATIVE_ERRORS.keychainRead);

    await submitPasswordChange();

    expect(await screen.findByRole('alert', { name: READ_FAILURE_MESSAGE })).toBeOnTheScreen();
  });

  test('is not given as the cause of a 401 after a later sync has succeeded', async () => {
    backend.changePassword = () => Promise.reject(new BackendError('unreachable'));
    await submitPasswordChange();
    await screen.findByText(/may already have been changed/);
    await pressButton('Cancel');
    await screen.findByText('Up to date');

    backend.setFault('unauthorized');
    await pressButton('Sync now');

    expect(await screen.findByText(/Your sign-in has ended/)).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  beforeEach(async () => {
    await renderSignedOut();
    await typeText('E-mail address', TEST_LOGIN.email);
    await pressButton('Forgot your password?');
    await pressButton('Send code');
    await screen.findByLabelText('Code');
  });

  async function restartApp(elapsedMinutes) {
    const { name } = usePendingRequests.persist.getOptions();
    const stored = JSON.parse(await AsyncStorage.getItem(name));
    stored.state.codeStep.startedAtMs -= elapsedMinutes * 60_000;
    screen.unmount();
    await clearPendingRequests();
    await AsyncStorage.setItem(name, JSON.stringify(stored));
    await renderSignedOut();
  }

  async function submitCode() {
    await typeText('Code', cloud.getCode(TEST_LOGIN.email));
    await typeText('New password', NEW_PASSWORD);
    await pressButton('Set new password');
  }

  test('can be finished after a restart', async () => {
    await restartApp(5);

    await submitCode();

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  test('is discarded by a restart after an hour', async () => {
    await restartApp(61);

    expect(await screen.findByText('Sign in to Taravali')).toBeOnTheScreen();
  });

  test('says that a request without a reply may have been applied', async () => {
    dropReplies('confirmPasswordReset');

    await submitCode();

    expect(await screen.findByText(/new password may already be set/)).toBeOnTheScreen();
  });

  test('returns to sign-in and names the cause after a failed keychain write', async () => {
    setItemAsync.mockRejectedValue(NATIVE_ERRORS.keychainWrite);

    await submitCode();

    expect(await screen.findByText(PASSWORD_WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Sign in to Taravali')).toBeOnTheScreen();
  });
});

describe('a 500 is named beside "Needs a connection"', () => {
  test('on a form', async () => {
    backend.signIn = () => Promise.reject(SERVER_ERROR);

    await submitSignIn();

    expect(
      await screen.findByText('Needs a connection. The server ran into a problem.'),
    ).toBeOnTheScreen();
  });

  test('on the sync card', async () => {
    backend.pullRecords = () => Promise.reject(SERVER_ERROR);

    await renderSignedIn();

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
    expect(screen.getByText('The server ran into a problem.')).toBeOnTheScreen();
  });
});

describe('the keychain', () => {
  test('stores the token of a sign-in for this device only', async () => {
    await submitSignIn();

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
    expect(setItemAsync).toHaveBeenLastCalledWith('taravali.token', expect.any(String), {
      keychainAccessible: 'after-first-unlock-this-device-only',
    });
  });

  test('a failed write fails the sign-in', async () => {
    setItemAsync.mockRejectedValue(NATIVE_ERRORS.keychainWrite);

    await submitSignIn();

    expect(await screen.findByText(/could not store your sign-in/)).toBeOnTheScreen();
    expect(screen.getByText('Sign in to Taravali')).toBeOnTheScreen();
  });

  test.each(['/account', '/chat'])('a failed read is reported on %s', async (url) => {
    getItemAsync.mockRejectedValue(NATIVE_ERRORS.keychainRead);

    await renderSignedIn({ url });

    expect(await screen.findByText(READ_FAILURE_MESSAGE)).toBeOnTheScreen();
  });
});

describe('after a night in the background', () => {
  test('sync recovers from a failed keychain read', async () => {
    getItemAsync.mockRejectedValue(NATIVE_ERRORS.keychainRead);
    await renderSignedIn();
    await screen.findByText(READ_FAILURE_MESSAGE);
    getItemAsync.mockImplementation(readKeychainItem);

    await suspendAppOvernight();

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  // Android returns null for an item whose keystore key has been invalidated.
  test('a missing token ends the session', async () => {
    await renderSignedIn();
    await screen.findByText('Up to date');
    keychain.clear();

    await suspendAppOvernight();

    expect(await screen.findByText(/Your sign-in has ended/)).toBeOnTheScreen();
  });

  test('a revoked token is deleted from the keychain', async () => {
    await renderSignedIn();
    await screen.findByText('Up to date');
    backend.setFault('unauthorized');

    await suspendAppOvernight();

    await screen.findByText(/You have been signed out/);
    expect(keychain.size).toBe(0);
  });
});
