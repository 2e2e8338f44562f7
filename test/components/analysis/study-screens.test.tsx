import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SHADBALA_SECTION } from '@/lib/features/analysis/shadbala/shadbala-section';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';

/** V.P. Jain's example in worked-examples.json. */
const JAIN_BIRTH = {
  birthDate: '1981-09-13',
  birthTime: '01:30',
  latitude: 28.65,
  longitude: 77.216667,
};

function renderWithProfile(url, overrides, services) {
  return renderApp(url, { records: { profile: [buildProfile(overrides)] }, services });
}

async function pressLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

test('Chart leads through the study index to a section', async () => {
  await renderWithProfile('/?tab=details');

  fireEvent.press(await screen.findByText('Study this chart'));
  fireEvent.press(await screen.findByText('Arudha padas'));

  expect(await screen.findByText('A12 Upapada')).toBeVisible();
});

test('the index computes no section', async () => {
  const buildBlocks = jest.spyOn(SHADBALA_SECTION, 'buildBlocks');

  await renderWithProfile('/study');
  await screen.findByText('Shadbala');

  expect(buildBlocks).not.toHaveBeenCalled();
});

test('a Shadbala bar opens down to the fact behind one part', async () => {
  await renderWithProfile('/study/shadbala', JAIN_BIRTH);

  await pressLabel(/^(8\.99|9\.00) rupas\. Mercury/);
  await pressLabel(/^21[01]\.\d\. Mercury: Kala/);
  await pressLabel(/^−0\.8\. Mercury: Yuddha/);

  expect(screen.getByText('At war with')).toBeOnTheScreen();
});

test('a row of a grid opens its figures by name', async () => {
  await renderWithProfile('/study/friendship');

  await pressLabel(/How Saturn regards the others/);

  // Saturn in Capricorn has its natural friend Venus in the 4th sign from it.
  expect(screen.getByLabelText(/^Great friend\. How Saturn regards Venus/)).toBeOnTheScreen();
});

test('the KP screen names its own ayanamsa, not the setting’s', async () => {
  await renderWithProfile('/study/kp');

  fireEvent.press(await screen.findByText('How this was calculated'));

  expect(await screen.findByText(/Ayanamsa and node: Krishnamurti/)).toBeVisible();
});

test.each([
  ['Short report', 'Asha-birth-chart.pdf', false],
  ['Full report', 'Asha-full-report.pdf', true],
])('%s shares %s', async (label, fileName, hasShadbala) => {
  const sharePdf = jest.fn();
  await renderWithProfile('/study', {}, { pdfExporter: { sharePdf } });

  fireEvent.press(await screen.findByText(label));

  await waitFor(() => expect(sharePdf).toHaveBeenCalledWith(expect.objectContaining({ fileName })));
  expect(sharePdf.mock.lastCall[0].html.includes('<h2>Shadbala</h2>')).toBe(hasShadbala);
});
