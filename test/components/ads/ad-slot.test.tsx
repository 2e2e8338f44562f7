import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { SponsorSlot } from '@/components/ads/SponsorSlot';
import { PlaceholderAdSlot } from '@/dev/ads/PlaceholderAdSlot';
import sponsors from '@/test/fixtures/sponsors.json';
import { renderApp } from '@/test/support/render-app';
import { createTestBackend } from '@/test/support/test-backend';

async function waitUntilLoaded() {
  await screen.findAllByRole('button');
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function renderSponsorSlot(getSponsors) {
  const backend = createTestBackend({ getSponsors });
  await renderApp('/learn', { services: { backend, AdSlot: SponsorSlot } });
  await waitUntilLoaded();
  return backend;
}

test.each(['/horoscope', '/learn'])('%s shows the injected slot', async (url) => {
  await renderApp(url, { services: { AdSlot: PlaceholderAdSlot } });

  expect(await screen.findByText('Ad placeholder')).toBeVisible();
});

test('a sponsor banner is marked "Ad" and opens its link unchanged', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderSponsorSlot(async () => sponsors);

  fireEvent.press(screen.getByText('Night Sky Books'));

  expect(screen.getByText('Ad')).toBeVisible();
  expect(openUrl).toHaveBeenCalledWith('https://books.example.com/');
});

test.each([
  ['there are no sponsors', async () => []],
  ['the request fails', () => Promise.reject(new Error('Network error'))],
])('the sponsor slot collapses when %s', async (_condition, getSponsors) => {
  const backend = await renderSponsorSlot(getSponsors);

  expect(backend.getSponsors).toHaveBeenCalledWith();
  expect(screen.queryByText('Ad')).toBeNull();
});

test('a render error in the slot leaves the screen usable', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const AdSlot = jest.fn(() => {
    throw new Error('Render failed');
  });

  await renderApp('/learn', { services: { AdSlot } });
  await waitUntilLoaded();

  expect(AdSlot).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Glossary' })).toBeVisible();
  consoleError.mockRestore();
});
