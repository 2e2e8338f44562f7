import { readdirSync } from 'node:fs';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { SponsorSlot } from '@/components/ads/SponsorSlot';
import { PlaceholderAdSlot } from '@/dev/ads/PlaceholderAdSlot';
import sponsors from '@/test/fixtures/sponsors.json';
import { buildProfile } from '@/test/support/records';
import { renderApp } from '@/test/support/render-app';
import { createTestBackend } from '@/test/support/test-backend';

const profile = buildProfile({ id: '00000000-0000-4000-8000-000000000001' });
const DYNAMIC_ROUTE_URLS = {
  '/guidance/[topic]': '/guidance/career',
  '/interpretation/[id]': '/interpretation/sun-in-aries',
  '/learn/[id]': '/learn/what-is-jyotisha',
  '/practice/[id]': '/practice/gratitude',
  '/profile/[id]': `/profile/${profile.id}`,
};
const URLS_WITH_AD = ['/horoscope', '/learn'];

const routeUrls = readdirSync('app', { recursive: true })
  .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
  .map((filePath) => `/${filePath.replace(/\(\w+\)\/|(index)?\.tsx$/g, '')}`)
  .map((route) => DYNAMIC_ROUTE_URLS[route] ?? route);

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

test('the route list includes both screens with an ad', () => {
  expect(routeUrls).toEqual(expect.arrayContaining(URLS_WITH_AD));
});

test.each(routeUrls.map((url) => [url, URLS_WITH_AD.includes(url) ? 1 : 0]))(
  '%s has %i ad slots',
  async (url, expectedCount) => {
    await renderApp(url, {
      records: { profile: [profile] },
      settings: { practicesOn: true },
      services: { AdSlot: PlaceholderAdSlot },
    });
    await waitUntilLoaded();

    const isNotFound = screen.queryByText('This page does not exist') !== null;
    expect(isNotFound).toBe(url === '/+not-found');
    expect(screen.queryAllByText('Ad placeholder', { includeHiddenElements: true }).length).toBe(
      expectedCount,
    );
  },
);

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
