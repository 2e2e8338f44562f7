import { act, fireEvent, screen } from '@testing-library/react-native';

import { useSettings } from '@/lib/platform/settings/settings-store';
import { profiles } from '@/lib/platform/storage/schema';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

/** 20:38 UTC on 19 March 1954, when Swiss Ephemeris has the Moon at Virgo 9°06′35″. */
const BIRTH = { birthDate: '1954-03-20', birthTime: '02:08' };

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function submitMoon(text, overrides) {
  const services = await renderApp('/printout', {
    records: { profile: [buildProfile({ ...BIRTH, ...overrides })] },
  });
  fireEvent.changeText(await screen.findByLabelText('Moon'), text);
  await pressButton('Find the difference');
  return services;
}

test('a setting is applied after a warning about every profile, and can be undone', async () => {
  // Raman's ayanamsa is 1°26′41″ smaller than Lahiri's.
  await submitMoon('Kanya 10-33-16');
  await pressButton('See before and after');
  expect(screen.getByText(/every profile would change/)).toBeVisible();
  expect(screen.getByText('10°33′ Virgo')).toBeVisible();
  expect(useSettings.getState().ayanamsa).toBe('lahiri');

  await pressButton('Apply');
  expect(await screen.findByText('The printout agrees with this chart')).toBeVisible();
  expect(useSettings.getState().ayanamsa).toBe('raman');

  await pressButton('Undo');
  expect(await screen.findByText('Raman ayanamsa')).toBeVisible();
});

test('swapping am and pm changes the profile, and can be undone', async () => {
  const { store } = await submitMoon('Virgo 9°06′35″', { birthTime: '14:08' });
  const readProfiles = () => store.read((database) => database.select().from(profiles));

  await pressButton('See before and after');
  await pressButton('Apply');
  await screen.findByText('The printout agrees with this chart');
  expect(await readProfiles()).toMatchObject([{ birthTime: '02:08' }]);

  await pressButton('Undo');
  await screen.findByText('Am and pm swapped');
  expect(await readProfiles()).toMatchObject([{ birthTime: '14:08' }]);
});

test('Undo is withdrawn after a later change of the setting', async () => {
  await submitMoon('Kanya 10-33-16');
  await pressButton('See before and after');
  await pressButton('Apply');
  await screen.findByRole('button', { name: 'Undo' });

  await act(async () => useSettings.setState({ ayanamsa: 'krishnamurti' }));

  await screen.findByText('Raman ayanamsa');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('an unexplained printout says so, and keeps its text for editing', async () => {
  await submitMoon('Pisces 3°');
  expect(await screen.findByText('None of the usual causes fits')).toBeVisible();

  await pressButton(/Change what the printout says/);

  expect(await screen.findByDisplayValue('Pisces 3°')).toBeVisible();
});
