import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { router } from 'expo-router';
import { TextInput } from 'react-native';

import { selectProfiles } from '@/lib/features/profiles/profile-pages';
import { location } from '@/lib/platform/device/location';
import { BackendError } from '@/lib/platform/services/backend';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { saveRecord } from '@/lib/platform/storage/records';
import { conversations } from '@/lib/platform/storage/schema';
import { deferResult, NATIVE_ERRORS } from '@/test/support/native-modules';
import {
  enterCoordinates,
  enterNameAndBirthTime,
  enterText,
  pressButton,
} from '@/test/support/profile-editor';
import { buildConversation, buildLifeEvent, buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';
import { createTestBackend } from '@/test/support/test-backend';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const readProfiles = (store) => store.read((database) => selectProfiles(database, null));

async function waitForSavedProfiles(store) {
  await waitFor(() => expect(screen.queryByLabelText('Latitude')).not.toBeOnTheScreen());
  return act(() => readProfiles(store));
}

describe('Onboarding', () => {
  test('acceptance check 1: a new guest reaches the empty Profiles screen', async () => {
    await renderApp('/', { settings: { hasOnboarded: false } });

    await pressButton('Continue as guest');

    expect(await screen.findByText('Create your first birth profile')).toBeVisible();
    expect(useSettings.getState().hasOnboarded).toBe(true);
  });

  test('"Sign in" opens Account', async () => {
    await renderApp('/', { settings: { hasOnboarded: false } });

    await pressButton('Sign in');

    expect(screen).toHavePathname('/account');
    expect(useSettings.getState().hasOnboarded).toBe(true);
  });
});

describe('Profiles', () => {
  const profiles = ['Asha', 'Bina', 'Chetan'].map((name, index) =>
    buildProfile({ name, createdAt: new Date(index).toISOString() }),
  );

  test('tapping a profile makes it active', async () => {
    await renderApp('/profiles', { records: { profile: profiles } });

    fireEvent.press(await screen.findByText('Bina'));

    expect(await screen.findByLabelText('Switch profile, now Bina')).toBeVisible();
  });

  test('"Open chart" shows the chart of that profile', async () => {
    await renderApp('/profiles', { records: { profile: profiles } });

    await pressButton('More about Bina');
    await pressButton('Open chart of Bina');

    expect(await screen.findByRole('heading', { name: 'Bina' })).toBeVisible();
    expect(screen).toHavePathname('/');
  });

  test('deleting the active profile activates the next one', async () => {
    await renderApp('/profiles', {
      records: { profile: profiles },
      settings: { activeProfileId: profiles[1].id },
    });

    await pressButton('More about Bina');
    await pressButton('Delete Bina');
    await pressButton('Delete');

    expect(await screen.findByLabelText('Switch profile, now Chetan')).toBeVisible();
  });

  test('the confirmation of a deletion counts life events', async () => {
    const lifeEvent = [buildLifeEvent({ profileId: profiles[0].id })];
    await renderApp('/profiles', { records: { profile: [profiles[0]], lifeEvent } });

    await pressButton('More about Asha');
    await pressButton('Delete Asha');

    expect(await screen.findByText(/its 1\slife event/)).toBeOnTheScreen();
  });

  test('deletion removes as many conversations as the confirmation states', async () => {
    const conversation = [profiles[0].id, profiles[0].id, null].map((profileId) =>
      buildConversation({ profileId }),
    );
    const { store } = await renderApp('/profiles', {
      records: { profile: [profiles[0]], conversation },
    });

    await pressButton('More about Asha');
    await pressButton('Delete Asha');
    await screen.findByText(/its 2 conversations/);
    await pressButton('Delete');
    await screen.findByText('Create your first birth profile');

    expect(await store.read((database) => database.select().from(conversations))).toMatchObject([
      { profileId: null },
    ]);
  });

  test('a profile that waits for upload is marked', async () => {
    const { store } = await renderApp('/profiles', {
      user: { uid: 'uid', email: 'asha@example.com', createdAt: profiles[0].createdAt },
    });

    await act(() => store.write((database) => saveRecord(database, 'profile', profiles[0], 'uid')));

    expect(await screen.findByText('Sync pending')).toBeVisible();
  });

  test('a synced profile that claims an exact time but has none reads as unknown', async () => {
    await renderApp('/profiles', { records: { profile: [buildProfile({ birthTime: null })] } });

    expect(await screen.findByText('Time unknown')).toBeVisible();
  });

  test('only the first rows of 500 profiles are rendered', async () => {
    await renderApp('/profiles', {
      records: { profile: Array.from({ length: 500 }, () => buildProfile()) },
    });

    expect((await screen.findAllByText('Exact time')).length).toBeLessThan(30);
  });
});

describe('Profile Editor', () => {
  test('a double tap on Save stores one active profile', async () => {
    const { store } = await renderApp('/profile/new');
    await enterNameAndBirthTime();
    await enterCoordinates('28.61, 77.21');

    fireEvent.press(screen.getByLabelText('Save'));
    fireEvent.press(screen.getByLabelText('Save'));

    expect(await waitForSavedProfiles(store)).toMatchObject([
      { id: useSettings.getState().activeProfileId, birthDate: '1990-06-15', utcOffsetMin: 330 },
    ]);
    expect(screen).toHavePathname('/');
  });

  test.each([
    ['Name', 'Day'],
    ['Birth time', 'Search for a place'],
    ['Latitude', 'Longitude'],
  ])('the return key moves from %s to %s', async (label, nextLabel) => {
    await renderApp('/profile/new');
    await pressButton('Enter coordinates manually');
    const focus = jest.spyOn(TextInput.prototype, 'focus');

    fireEvent(await screen.findByLabelText(label), 'submitEditing');

    await waitFor(() => expect(focus.mock.contexts.at(-1).props['aria-label']).toBe(nextLabel));
  });

  test('Save without a place reveals the coordinates with their error', async () => {
    await renderApp('/profile/new');

    await pressButton('Save');

    expect(await screen.findByText('Search for a place, or enter its latitude.')).toBeVisible();
  });

  test('an emptied latitude stays on the screen', async () => {
    const profile = buildProfile({ placeSource: 'manual' });
    await renderApp(`/profile/${profile.id}`, { records: { profile: [profile] } });

    await enterText('Latitude', '');

    expect(screen.getByLabelText('Latitude')).toBeVisible();
  });

  test('a stored note shows without a tap', async () => {
    const profile = buildProfile({ note: 'From her mother' });
    await renderApp(`/profile/${profile.id}`, { records: { profile: [profile] } });

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('From her mother');
  });

  test('a failed write is reported and keeps the typed values', async () => {
    const profile = buildProfile();
    const { store } = await renderApp(`/profile/${profile.id}`, {
      records: { profile: [profile] },
    });
    await enterText('Name', 'Asha Rao');
    jest.spyOn(store, 'write').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressButton('Save');

    expect(await screen.findByText(/The profile was not saved/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Asha Rao');
  });

  test('a system back action on a changed form asks first', async () => {
    await renderApp('/profiles');
    await pressButton('Create your first birth profile');
    await enterText('Name', 'Asha');

    act(() => router.back());
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Asha');
  });

  test('an unknown profile id shows the not-found screen', async () => {
    await renderApp('/profile/unknown');

    expect(await screen.findByText('This page does not exist')).toBeVisible();
  });
});

describe('Use current location', () => {
  const POSITION = { coords: { latitude: 12.97, longitude: 77.59 } };
  const UNAVAILABLE_MESSAGE = /could not find its location/;

  beforeEach(async () => {
    requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
    getCurrentPositionAsync.mockReset().mockResolvedValue(POSITION);
    await renderApp('/profile/new', { services: { location } });
    await screen.findByText('Use current location');
  });

  test('fills in the coordinates', async () => {
    await pressButton('Use current location');

    expect(await screen.findByLabelText('Latitude')).toHaveDisplayValue('12.97');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('77.59');
  });

  test('a failure leads to manual entry', async () => {
    getCurrentPositionAsync.mockRejectedValue(NATIVE_ERRORS.position);

    await pressButton('Use current location');

    expect(await screen.findByText('Enter birthplace manually')).toBeVisible();
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
  });

  test('denied permission leads to manual entry without a position request', async () => {
    requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });

    await pressButton('Use current location');

    expect(await screen.findByText('Enter birthplace manually')).toBeVisible();
    expect(screen.getByText(/has no permission/)).toBeVisible();
    expect(getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test('times out after 20 seconds', async () => {
    deferResult(getCurrentPositionAsync);
    await pressButton('Use current location');

    await act(() => jest.advanceTimersByTimeAsync(20_000));

    expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeVisible();
  });

  test('a late position does not replace typed coordinates', async () => {
    const resolvePosition = deferResult(getCurrentPositionAsync);
    await pressButton('Use current location');
    await screen.findByRole('button', { busy: true });
    await enterCoordinates('28.61');

    await act(async () => resolvePosition(POSITION));

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('28.61');
  });
});

describe('a birth in Oslo in 1960, when Sweden kept another time', () => {
  beforeEach(async () => {
    await renderApp('/profile/new');
    await enterNameAndBirthTime();
    await enterText('Year', '1960');
    await enterCoordinates('59.91, 10.75');
  });

  test('is not echoed while the border question is open', () => {
    expect(screen.getByText(/^Answer the question above/)).toBeVisible();
  });

  test('has Norway’s offset in the zone marked as most likely', () => {
    fireEvent.press(screen.getByText('Europe/Oslo (most likely)'));

    expect(screen.getByText(/in the morning, UTC\+02:00/)).toBeVisible();
  });
});

describe('place search', () => {
  const PUNE = {
    label: 'Pune, India',
    latitude: 18.52,
    longitude: 73.86,
    timeZoneId: 'Asia/Kolkata',
  };

  function renderSearch(searchPlaces) {
    return renderApp('/profile/new', {
      services: { backend: createTestBackend({ searchPlaces }) },
    });
  }

  test('quick typing sends one request', async () => {
    const { backend } = await renderSearch(async () => [PUNE]);

    for (const text of ['Pu', 'Pun', 'Pune']) await enterText('Search for a place', text);
    await screen.findByText(PUNE.label);

    expect(backend.searchPlaces.mock.calls.map(([query]) => query)).toEqual(['Pune']);
  });

  test('a late reply does not replace a newer one', async () => {
    const resolvers = {};
    await renderSearch((query) => new Promise((resolve) => (resolvers[query] = resolve)));
    for (const query of ['Puri', 'Pune']) {
      await enterText('Search for a place', query);
      await waitFor(() => expect(resolvers).toHaveProperty(query));
    }
    resolvers.Pune([PUNE]);
    await screen.findByText(PUNE.label);

    resolvers.Puri([{ ...PUNE, label: 'Puri, India' }]);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByText(PUNE.label)).toBeVisible();
  });

  test.each([
    ['unreachable', /^Needs a connection/],
    ['unconfigured', /has no server/],
    ['refused', /Wait a minute/],
  ])('a backend that is %s shows %s', async (kind, expectedText) => {
    await renderSearch(() => Promise.reject(new BackendError(kind)));

    await enterText('Search for a place', 'Pune');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('an empty result suggests what to try', async () => {
    await renderSearch(async () => []);

    await enterText('Search for a place', 'Xyzzy');

    expect(await screen.findByText(/Try another spelling/)).toBeVisible();
  });
});
