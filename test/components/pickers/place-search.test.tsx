import { fireEvent, screen, within } from '@testing-library/react-native';

import { BackendError } from '@/lib/platform/services/backend';
import { enterText, pressButton } from '@/test/support/profile-editor';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';
import { createTestBackend } from '@/test/support/test-backend';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: () => [{ regionCode: 'NP' }],
}));

const PUNE = {
  label: 'Pune, India',
  latitude: 18.52,
  longitude: 73.86,
  timeZoneId: 'Asia/Kolkata',
};
const GUESS = { ...PUNE, label: 'Puri, India', isGuess: true };

async function renderSearch(searchPlaces, profiles = []) {
  const services = await renderApp('/profile/new', {
    records: { profile: profiles },
    services: { backend: createTestBackend({ searchPlaces }) },
  });
  await enterText('Search for a place', 'Pune');
  return services;
}

test('the request has the device’s region', async () => {
  const { backend } = await renderSearch(async () => [PUNE]);
  await screen.findByText(PUNE.label);

  expect(backend.searchPlaces.mock.calls).toMatchObject([['Pune', { region: 'NP' }]]);
});

test('the hint to choose the nearest town accompanies a match', async () => {
  await renderSearch(async () => [PUNE]);

  expect(await screen.findByText(/choose the nearest town/)).toBeVisible();
});

test('a guess is listed apart from the places found', async () => {
  await renderSearch(async () => [PUNE, GUESS]);

  expect(await screen.findByText('1 place found')).toBeVisible();
  expect(within(screen.getByLabelText(/^Guesses/)).getByText(GUESS.label)).toBeVisible();
});

test('guesses alone are introduced as no exact match', async () => {
  await renderSearch(async () => [GUESS]);

  expect(await screen.findByText(/^No exact match. These are guesses/)).toBeVisible();
});

test('an approximate position names its nearest town', async () => {
  const nearestTown = { name: 'Khadki', distanceKm: 6 };
  await renderSearch(async () => [{ ...PUNE, isPositionApproximate: true, nearestTown }]);

  expect(await screen.findByText('Approximate position, 6 km from Khadki')).toBeVisible();
});

describe('offline', () => {
  const rejectSearch = () => Promise.reject(new BackendError('unreachable'));
  const buildProfiles = (labels) => labels.map((placeLabel) => buildProfile({ placeLabel }));

  async function findProfilePlaces() {
    return within(await screen.findByLabelText('Birthplaces from your profiles')).getAllByRole(
      'button',
    );
  }

  test('a profile’s birthplace can be chosen under the connection notice', async () => {
    await renderSearch(rejectSearch, [buildProfile({ placeLabel: 'Agra', latitude: 27.18 })]);
    const [place] = await findProfilePlaces();
    expect(screen.getByText(/^Needs a connection/)).toBeVisible();

    fireEvent.press(place);
    await pressButton('Coordinates and time zone');

    expect(await screen.findByDisplayValue('27.18')).toBeVisible();
  });

  test('a birthplace that two profiles share is listed once', async () => {
    await renderSearch(rejectSearch, buildProfiles(['Agra', 'Agra']));

    expect(await findProfilePlaces()).toHaveLength(1);
  });

  test('a birthplace that matches the query is listed first', async () => {
    await renderSearch(rejectSearch, buildProfiles(['A', 'B', 'C', 'D', 'E', 'Pune']));

    expect((await findProfilePlaces())[0]).toHaveTextContent(/Pune/);
  });
});
