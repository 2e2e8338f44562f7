import { fireEvent, screen } from '@testing-library/react-native';

import { createMemoryStore } from '@/test/support/memory-store';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

test('the avatar switches the active profile', async () => {
  const profile = [buildProfile({ name: 'Asha' }), buildProfile({ name: 'Ravi' })];
  await renderApp('/saved', { records: { profile }, settings: { activeProfileId: profile[0].id } });

  fireEvent.press(await screen.findByRole('button', { name: 'Switch profile, now Asha' }));
  fireEvent.press(await screen.findByRole('radio', { name: /Ravi/ }));

  expect(await screen.findByRole('button', { name: 'Switch profile, now Ravi' })).toBeVisible();
});

test('an unknown link offers a way back', async () => {
  await renderApp('/no-such-route');

  expect(await screen.findByRole('button', { name: 'Go to the start' })).toBeVisible();
});

test('a database that fails to open is reported', async () => {
  const store = createMemoryStore();
  jest.spyOn(store, 'open').mockRejectedValue(new Error('SQLITE_IOERR'));

  await renderApp('/saved', { services: { store } });

  expect(await screen.findByText('Your data could not be opened')).toBeVisible();
});
