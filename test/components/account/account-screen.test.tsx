import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { TEST_LOGIN } from '@/dev/backend/test-login';
import { registerAccount } from '@/lib/features/sync/record-ownership';
import { createHttpBackend } from '@/lib/platform/api-client/http-backend';
import { clearPendingRequests } from '@/lib/platform/session/pending-requests';
import { saveRecord } from '@/lib/platform/storage/records';
import { profiles } from '@/lib/platform/storage/schema';
import { buildEdit } from '@/test/support/mutations';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';
import { createTestCloud } from '@/test/support/sync-device';
import { createMemoryTokenStorage } from '@/test/support/test-services';

const NEW_PASSWORD = 'another lantern at dawn';

let cloud, backend, session;

beforeEach(async () => {
  await clearPendingRequests();
  cloud = createTestCloud();
  backend = cloud.backend;
  session = await backend.signIn(TEST_LOGIN);
});

const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Presses the last button with that name, which is a sheet's when one is open. */
async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

async function submitCredentials(buttonName, { email, password }) {
  await typeText('E-mail address', email);
  await typeText('Password', password);
  await pressButton(buttonName);
}

const renderSignedOut = (options = {}) =>
  renderApp('/account', { services: { backend }, ...options });

async function renderSignedIn(overrides = {}) {
  const tokenStorage = createMemoryTokenStorage(session.token);
  const services = await renderApp('/account', {
    user: session.user,
    services: { backend, tokenStorage, ...overrides },
  });
  await screen.findByText('Up to date');
  return services;
}

function saveProfile({ store }, profile = buildProfile()) {
  return act(() =>
    store.write((database) => saveRecord(database, 'profile', profile, session.user.uid)),
  );
}

const waitForCloudProfile = () =>
  waitFor(async () => expect(await cloud.listContents(session, 'profiles')).toHaveLength(1));

describe('signed out', () => {
  test('a build without a server says so instead of showing a form', async () => {
    await renderApp('/account', { services: { backend: createHttpBackend(null) } });
    expect(await screen.findByText('This version has no accounts')).toBeOnTheScreen();
  });

  test('the fields identify themselves to password managers', async () => {
    await renderSignedOut();
    expect(await screen.findByLabelText('E-mail address')).toHaveProp('autoComplete', 'username');
    expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
    await pressButton('Create an account');
    expect(screen.getByLabelText('Password')).toHaveProp('textContentType', 'newPassword');
    await submitCredentials('Sign up', TEST_LOGIN);
    expect(await screen.findByLabelText('Code')).toHaveProp('textContentType', 'oneTimeCode');
  });

  test('Show password reveals the password', async () => {
    await renderSignedOut();
    expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);
    await pressButton('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('each invalid field shows its own error', async () => {
    await renderSignedOut();
    await pressButton('Create an account');
    await submitCredentials('Sign up', { email: 'asha', password: 'short' });
    expect(await screen.findByText('Enter an address such as name@example.com.')).toBeOnTheScreen();
    expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();
  });

  test('sign-in succeeds after a wrong password', async () => {
    await renderSignedOut();
    await submitCredentials('Sign in', { ...TEST_LOGIN, password: 'wrong' });
    await screen.findByText('The e-mail address or password is wrong.');
    await submitCredentials('Sign in', TEST_LOGIN);
    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  test('sign-up accepts a resent code pasted with a space', async () => {
    const email = 'asha@example.com';
    await renderSignedOut();
    await pressButton('Create an account');
    await submitCredentials('Sign up', { email, password: NEW_PASSWORD });
    await pressButton('Resend code');
    await screen.findByText(/Only the newest code works/);
    await typeText('Code', cloud.getCode(email).replace(/^.../, '$& '));
    await pressButton('Confirm');
    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  test('a reset sets the new password', async () => {
    await renderSignedOut();
    await typeText('E-mail address', TEST_LOGIN.email);
    await pressButton('Forgot your password?');
    await pressButton('Send code');
    await typeText('New password', NEW_PASSWORD);
    await typeText('Code', cloud.getCode(TEST_LOGIN.email));
    await pressButton('Set new password');
    await screen.findByText('Up to date');
    expect(await backend.signIn({ ...TEST_LOGIN, password: NEW_PASSWORD })).toHaveProperty('token');
  });

  test('guest records are uploaded after Upload', async () => {
    await renderSignedOut({ records: { profile: [buildProfile()] } });
    await submitCredentials('Sign in', TEST_LOGIN);
    await pressButton('Upload');
    await waitForCloudProfile();
  });

  test('guest records stay on the device after Not now', async () => {
    await renderSignedOut({ records: { profile: [buildProfile()] } });
    await submitCredentials('Sign in', TEST_LOGIN);
    await pressButton('Not now');
    await pressButton('Sync now');
    expect(await screen.findByText('Only on this device: 1 profile')).toBeOnTheScreen();
    expect(await cloud.listContents(session, 'profiles')).toEqual([]);
  });

  test('sign-in from Onboarding to an empty account ends on Profiles', async () => {
    await renderApp('/onboarding', { services: { backend }, settings: { hasOnboarded: false } });
    await pressButton('Sign in');
    await submitCredentials('Sign in', TEST_LOGIN);
    await waitFor(() => expect(screen).toHavePathname('/profiles'));
  });
});

describe('signed in', () => {
  test('a change is synced without a request from the user', async () => {
    await saveProfile(await renderSignedIn());
    await waitForCloudProfile();
  });

  test('returning to the foreground starts a sync', async () => {
    AppState.addEventListener.mockClear();
    await renderSignedIn();
    const pullRecords = jest.spyOn(backend, 'pullRecords');
    for (const status of ['background', 'active']) {
      await act(async () =>
        AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(status)),
      );
    }
    await waitFor(() => expect(pullRecords).toHaveBeenCalled());
  });

  test('a timeout shows "Needs a connection" and leaves the change pending', async () => {
    const services = await renderSignedIn();
    backend.setFault('timeout');
    await saveProfile(services);
    await act(() => jest.advanceTimersByTimeAsync(31_500));
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(screen.getByText('1 profile')).toBeOnTheScreen();
  });

  test('a 401 returns to the form with the address filled in', async () => {
    await renderSignedIn();
    backend.setFault('unauthorized');
    await pressButton('Sync now');
    expect(await screen.findByText(/Your sign-in has ended/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(TEST_LOGIN.email);
  });

  describe('after a 401', () => {
    beforeEach(async () => {
      const { store } = await renderSignedIn();
      await act(() => store.write((database) => registerAccount(database, session.user)));
      await saveProfile({ store });
      backend.setFault('unauthorized');
      await pressButton('Sync now');
    });

    test('signing out fully hides the profile, and Profiles says so', async () => {
      await pressButton(/^Sign out fully/);
      await pressButton('Sign out');
      act(() => router.push('/profiles'));
      expect(await screen.findByText(/hidden until that account signs in/)).toBeOnTheScreen();
    });

    test('the profile can be kept as guest data', async () => {
      await pressButton(/^Keep as guest data/);
      await pressButton(/^Keep as guest data/);
      await waitFor(() =>
        expect(screen.queryByText(/Your sign-in has ended/)).not.toBeOnTheScreen(),
      );
      act(() => router.push('/profiles'));
      expect(await screen.findByRole('radio', { name: /Asha/ })).toBeOnTheScreen();
    });
  });

  test('a conflict is shown in a toast and on the screen', async () => {
    const services = await renderSignedIn();
    const profile = buildProfile({ name: 'Asha' });
    await backend.pushRecords(session.token, 'profiles', [buildEdit(profile)]);
    await saveProfile(services, { ...profile, birthTime: '09:00' });
    await waitFor(() =>
      expect(screen.getAllByText(/“Asha” was changed on two devices/).length).toBe(2),
    );
  });

  test('an edit that arrives while the Profile Editor is open is kept as a copy', async () => {
    const { store } = await renderSignedIn();
    const profile = buildProfile();
    await saveProfile({ store }, profile);
    act(() => router.push(`/profile/${profile.id}`));
    await typeText('Birth time', '08:00');
    await saveProfile(
      { store },
      { ...profile, birthTime: '07:00', updatedAt: '2027-02-01T00:00:00.000Z' },
    );
    await pressButton('Save');
    await waitFor(async () =>
      expect(await store.read((database) => database.select().from(profiles))).toMatchObject([
        { id: profile.id, birthTime: '08:00' },
        { name: 'Asha (copy)', birthTime: '07:00' },
      ]),
    );
  });

  test('a wrong current password is reported beside its field', async () => {
    await renderSignedIn();
    await pressButton('Change password');
    await typeText('Current password', 'wrong');
    await typeText('New password', NEW_PASSWORD);
    await pressButton('Save password');
    expect(await screen.findByText('That is not your current password.')).toBeOnTheScreen();
  });

  test('deletion stays disabled until DELETE is typed', async () => {
    await renderSignedIn();
    await pressButton('Delete account');
    await typeText('Type DELETE to confirm', 'DELET');
    expect(screen.getByLabelText('Delete account')).toBeDisabled();
    await typeText('Type DELETE to confirm', 'DELETE');
    expect(screen.getByLabelText('Delete account')).toBeEnabled();
  });
});
