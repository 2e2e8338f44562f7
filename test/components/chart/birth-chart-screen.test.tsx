import { fireEvent, screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { Dimensions } from 'react-native';

import { TAB_ROLE } from '@/components/ui/tab-roles';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

function renderChart(url, overrides = {}, { fontScale = 1, settings = {} } = {}) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  return renderApp(url, { records: { profile: [buildProfile(overrides)] }, settings });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('with no profile it offers to create one', async () => {
  await renderApp('/');
  expect(await screen.findByText('Create your first birth profile')).toBeOnTheScreen();
});

test('a house of the diagram opens its facts', async () => {
  await renderChart('/');
  await pressButton(/^1st house, Gemini/);
  expect(screen.getByText('Ruler is in')).toBeOnTheScreen();
  expect(screen.getByText('12th house')).toBeOnTheScreen();
});

test('a house lists the planets that aspect it', async () => {
  await renderChart('/');
  await pressButton(/^5th house, Libra/);
  // Libra is the 8th sign from Mars, the 5th from Jupiter, the 7th from Venus, the 10th from Saturn.
  expect(screen.getByText('Mars, Jupiter, Venus and Saturn')).toBeOnTheScreen();
});

test('a house links to the interpretation of its occupant', async () => {
  await renderChart('/');
  await pressButton(/^1st house, Gemini/);
  await pressButton('Jupiter in the 1st house');
  expect(screen).toHavePathname('/interpretation/jupiter-in-house-1');
});

test('a planet links to the interpretation of each sign that it may be in', async () => {
  // The Sun leaves Taurus at about 07:23.
  await renderChart('/', { timeCertainty: 'approximate', timeToleranceMin: 60 });
  await pressButton('Sun');
  expect(screen.getByText('Possibly Sun in Taurus')).toBeOnTheScreen();
  expect(screen.getByText('Possibly Sun in Gemini')).toBeOnTheScreen();
});

test('an unknown time links to the Profile Editor', async () => {
  await renderChart('/', { timeCertainty: 'unknown', birthTime: null });
  fireEvent.press(await screen.findByText('Add a birth time'));
  expect(await screen.findByDisplayValue('Asha')).toBeOnTheScreen();
});

test('a planet opens its facts', async () => {
  await renderChart('/');
  await pressButton('Moon');
  expect(screen.getByText(/^15°32′/)).toBeOnTheScreen();
});

test('a "?" chip opens the candidates with their clock times', async () => {
  await renderChart('/?tab=details', {
    birthDate: '2000-01-01',
    birthTime: '18:30',
    timeCertainty: 'approximate',
    timeToleranceMin: 60,
  });
  await pressButton(/Moon’s nakshatra is uncertain/);
  expect(screen.getByText('Vishakha, pada 1')).toBeOnTheScreen();
  expect(screen.getByText('from 18:34')).toBeOnTheScreen();
});

test('aspected houses are qualified when the ascendant is uncertain', async () => {
  await renderChart('/', { timeCertainty: 'approximate', timeToleranceMin: 120 });
  await pressButton('Saturn');
  await pressButton('Show aspects on the chart');
  expect(await screen.findByText(/^Saturn aspects .* at the stated birth time/)).toBeOnTheScreen();
});

test('a link to a hidden tab opens the first available one', async () => {
  await renderChart('/?tab=dasha', { timeCertainty: 'unknown', birthTime: null });
  expect(await screen.findByRole(TAB_ROLE, { name: 'Details' })).toBeSelected();
});

test('a mahadasha opens down to its pratyantardashas', async () => {
  await renderChart('/');
  fireEvent.press(await screen.findByRole(TAB_ROLE, { name: 'Dasha' }));
  await pressButton(/^Jupiter mahadasha/);
  await pressButton(/^Saturn antardasha/);
  expect(screen.getAllByText(/ pratyantardasha$/)).toHaveLength(9);
});

test('a birth later than the device’s noon already has a running mahadasha', async () => {
  const birthDate = format(new Date(), 'yyyy-MM-dd');
  // The last minute of a date in the westernmost zone follows that date's noon everywhere.
  await renderChart('/?tab=dasha', {
    birthDate,
    birthTime: '23:59',
    timeZoneId: 'Etc/GMT+12',
  });
  expect(await screen.findByText('Now')).toBeOnTheScreen();
});

test('the calculation panel follows the ayanamsa setting', async () => {
  await renderChart('/?tab=details', {}, { settings: { ayanamsa: 'krishnamurti' } });
  await pressButton(/^How this was calculated/);
  expect(screen.getByText(/^Krishnamurti, 23°37′/)).toBeOnTheScreen();
});

test('large text turns the table into a card for each point', async () => {
  await renderChart('/?tab=details', {}, { fontScale: 2 });
  expect(await screen.findAllByText('House')).toHaveLength(10);
});
