import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { profiles } from '@/lib/platform/storage/schema';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function chooseAscendant(name) {
  const profile = buildProfile({ timeCertainty: 'unknown', birthTime: null });
  const services = await renderApp('/', { records: { profile: [profile] } });
  await pressByRole('button', 'Find it from an old kundli');
  await pressByRole('button', /Ascendant’s sign/);
  await pressByRole('radio', name);
  return services;
}

test('a span is saved as an approximate time, which can be undone', async () => {
  const { store } = await chooseAscendant('3 Gemini');
  const readProfiles = () => store.read((database) => database.select().from(profiles));

  await pressByRole('button', /^Save as/);
  await screen.findByText('Asha now has an approximate birth time.');
  expect(await readProfiles()).toMatchObject([{ timeCertainty: 'approximate' }]);

  await pressByRole('button', 'Undo');
  await waitFor(async () =>
    expect(await readProfiles()).toMatchObject([{ timeCertainty: 'unknown', birthTime: null }]),
  );
});

test('a sign that rises twice offers both spans', async () => {
  await chooseAscendant('11 Aquarius');

  expect(await screen.findByText(/^00:00 to/)).toBeVisible();
  expect(screen.getByText(/to 23:59$/)).toBeVisible();
});
