import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '@/lib/features/account/session';
import { updateSettings, useSettings } from '@/lib/platform/settings/settings-store';
import {
  enterCoordinates,
  enterNameAndBirthTime,
  enterText,
  pressButton,
} from '@/test/support/profile-editor';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

const [asha, bina] = ['Asha', 'Bina'].map((name, index) =>
  buildProfile({ name, createdAt: new Date(index).toISOString() }),
);
const others = ['Chetan', 'Dev', 'Esha'].map((name) => buildProfile({ name }));
const records = { profile: [asha, bina] };

test('a row names the Moon’s sign and nakshatra in the chosen style', async () => {
  await renderApp('/profiles', { records: { profile: [asha] } });
  await screen.findByLabelText('Moon in Aquarius, Shatabhisha');

  await act(() => updateSettings({ nameStyle: 'sanskrit' }));

  expect(await screen.findByLabelText('Moon in Kumbha, Shatabhisha')).toBeVisible();
});

test('a nakshatra that changes during an unknown birth time is marked', async () => {
  const profile = buildProfile({
    birthDate: '1990-06-17',
    birthTime: null,
    timeCertainty: 'unknown',
  });

  await renderApp('/profiles', { records: { profile: [profile] } });

  expect(await screen.findByLabelText(/^Moon in Pisces, .* \(uncertain\)$/)).toBeVisible();
});

test('marking a profile as "Me" moves it to the top', async () => {
  await renderApp('/profiles', { records });
  await pressButton('More about Bina');

  fireEvent(screen.getByLabelText('This is me'), 'valueChange', true);
  await screen.findByText('Me');

  expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/^BinaMe/);
});

test('a library of two profiles has no search field', async () => {
  await renderApp('/profiles', { records });
  await screen.findByRole('radio', { name: /Bina/ });

  expect(screen.queryByLabelText('Search profiles')).toBeNull();
});

test('the switcher filters five profiles by the search text', async () => {
  await renderApp('/saved', { records: { profile: [asha, bina, ...others] } });
  await pressButton('Switch profile, now Asha');
  await screen.findByRole('radio', { name: /Asha/ });

  await enterText('Search profiles', 'bi');

  await waitFor(() =>
    expect(screen.getByRole('radio', { name: /1990/ })).toHaveTextContent(/Bina/),
  );
});

test('an account’s search text is cleared when it signs out', async () => {
  const user = { uid: 'user-1', email: 'asha@example.com', createdAt: asha.createdAt };
  const profile = [asha, bina, ...others];
  const services = await renderApp('/profiles', { records: { profile }, user });
  await enterText('Search profiles', 'client');

  await act(() => signOut(services));

  expect(await screen.findByLabelText('Search profiles')).toHaveDisplayValue('');
});

test('a profile added from Matching takes its role and does not become active', async () => {
  await renderApp('/profile/new?matchRole=groom', {
    records,
    settings: { activeProfileId: bina.id },
  });
  await enterNameAndBirthTime();
  await enterCoordinates('28.61, 77.21');

  await pressButton('Save');

  await waitFor(() => expect(screen).toHavePathname('/matching'));
  expect(useSettings.getState()).toMatchObject({
    activeProfileId: bina.id,
    matchingProfileIds: { groom: expect.any(String) },
  });
});
