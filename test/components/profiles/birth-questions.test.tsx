import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findProfile } from '@/lib/features/profiles/profile-repository';
import { useSettings } from '@/lib/platform/settings/settings-store';
import { enterText, pressButton } from '@/test/support/profile-editor';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';
import { SEATTLE, SEATTLE_UNSURE } from '@/test/support/seattle-birth';
import { createTestBackend } from '@/test/support/test-backend';

const SAIFAI = {
  label: 'Saifai, India',
  latitude: 26.96,
  longitude: 78.96,
  timeZoneId: 'Asia/Kolkata',
  isPositionApproximate: true,
};

function createServices() {
  return { backend: createTestBackend({ searchPlaces: async () => [SAIFAI] }) };
}

async function selectRadio(name) {
  const radio = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(radio));
}

/** Returns a function that presses Save and reads the stored profile. */
async function renderEditor(overrides) {
  const profile = buildProfile(overrides);
  const { store } = await renderApp(`/profile/${profile.id}`, {
    records: { profile: [profile] },
    services: createServices(),
  });
  return async function saveProfile() {
    await pressButton('Save');
    await waitFor(() =>
      expect(screen.queryByLabelText('Search for a place')).not.toBeOnTheScreen(),
    );
    return act(() => store.read((database) => findProfile(database, profile.id, null)));
  };
}

describe('the offset', () => {
  test('the chart of a profile that was never asked leads to the question', async () => {
    await renderApp('/', { records: { profile: [buildProfile(SEATTLE)] } });

    await pressButton('Check the offset');

    expect(await screen.findByText('Which offset is meant?')).toBeVisible();
  });

  test('"Not sure" stores every choice', async () => {
    const saveProfile = await renderEditor(SEATTLE);

    await selectRadio(/Not sure/);

    expect(await saveProfile()).toMatchObject(SEATTLE_UNSURE);
  });

  test('Profiles shows seconds and an unsure offset', async () => {
    const profile = buildProfile({ ...SEATTLE_UNSURE, birthSecond: 5 });
    await renderApp('/profiles', { records: { profile: [profile] } });

    await pressButton('More about Asha');

    expect(screen.getByText('10 July 1957')).toBeVisible();
    expect(screen.getByText('09:00:05 · Seattle')).toBeVisible();
    expect(screen.getByText('Offset unsure')).toBeVisible();
  });

  test('a fixed offset survives a time that is retyped key by key', async () => {
    const saveProfile = await renderEditor({ offsetOverrideSec: 23_400, utcOffsetMin: 390 });

    for (const text of ['06:3', '06:32']) await enterText('Birth time', text);

    expect(await saveProfile()).toMatchObject({ birthTime: '06:32', offsetOverrideSec: 23_400 });
  });

  test('a fixed offset can be kept after a move to another zone', async () => {
    const saveProfile = await renderEditor({ offsetOverrideSec: 0, utcOffsetMin: 0 });

    await enterText('Latitude', '48.85, 2.35');
    await selectRadio(/Keep the offset you set/);

    expect(await saveProfile()).toMatchObject({ timeZoneId: 'Europe/Paris', offsetOverrideSec: 0 });
  });
});

describe('the date and time', () => {
  test('a typed range becomes an approximate time', async () => {
    const saveProfile = await renderEditor();

    await enterText('Birth time', '10-11 pm');
    await pressButton('Use 22:30 ±30 minutes');

    expect(await saveProfile()).toMatchObject({ birthTime: '22:30', timeToleranceMin: 30 });
  });

  test('a preset sets the tolerance', async () => {
    const saveProfile = await renderEditor();

    await selectRadio('Approximate');
    await selectRadio('±2 hours');

    expect(await saveProfile()).toMatchObject({ timeToleranceMin: 120 });
  });

  test('an Old Style date is stored as Gregorian', async () => {
    const saveProfile = await renderEditor({ birthDate: '1900-03-10' });

    await selectRadio('Old Style (Julian)');

    expect(await saveProfile()).toMatchObject({ birthDate: '1900-03-23' });
  });
});

describe('the birthplace', () => {
  test('swapped coordinates are corrected by one answer', async () => {
    const saveProfile = await renderEditor();

    await enterText('Latitude', '72.83, 18.96');
    await selectRadio(/Latitude and longitude swapped/);

    expect(await saveProfile()).toMatchObject({ latitude: 18.96, longitude: 72.83 });
  });

  test('a town that is typed but not chosen stops Save', async () => {
    await renderEditor();

    await enterText('Search for a place', 'Saifai');
    await pressButton('Save');

    expect(await screen.findByText(/^Choose one of the matches/)).toBeVisible();
  });

  test('a search result keeps its approximate mark', async () => {
    const saveProfile = await renderEditor();

    await enterText('Search for a place', 'Saifai');
    await pressButton(/Saifai, India/);

    expect(await saveProfile()).toMatchObject({ isPositionApproximate: true });
  });
});

describe('Panchanga’s place', () => {
  beforeEach(async () => {
    const panchangaPlace = {
      placeLabel: 'Toronto',
      latitude: 43.7,
      longitude: -79.42,
      timeZoneId: 'America/Toronto',
    };
    await renderApp('/panchanga', { settings: { panchangaPlace }, services: createServices() });
    await pressButton(/Change place/);
  });

  test('loses its name at the coordinates of another city', async () => {
    await enterText('Latitude', '-33.87');
    await enterText('Longitude', '151.21');
    await pressButton('Use this place');

    expect(useSettings.getState().panchangaPlace).toMatchObject({
      placeLabel: '',
      timeZoneId: 'Australia/Sydney',
    });
  });

  test('is not saved past a town that is typed but not chosen', async () => {
    await enterText('Search for a place', 'Saifai');
    await pressButton('Use this place');

    expect(await screen.findByText(/^Choose one of the matches/)).toBeVisible();
  });
});
