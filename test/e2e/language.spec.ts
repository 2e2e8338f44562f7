import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { listAppRoutes } from '../support/app-routes';
import { buildProfile } from '../support/records';
import { importFile } from './support/data-import';
import { countHindiSentences } from './support/hindi-text';
import { expectNoFindings } from './support/layout';
import { openTab, waitUntilLoaded } from './support/navigation';
import { createProfile } from './support/profiles';
import { findCrampedDevanagari, findUntranslatedTexts } from './sweep/hindi-checks';
import { findSmallTargets, findTextOverflows } from './sweep/layout-checks';

const PLACE = {
  placeLabel: 'दिल्ली',
  latitude: 28.61,
  longitude: 77.21,
  timeZoneId: 'Asia/Kolkata',
};
const PROFILES = [
  buildProfile({ ...PLACE, name: 'आशा', timeCertainty: 'approximate', timeToleranceMin: 60 }),
  buildProfile({ ...PLACE, name: 'देव', birthDate: '1988-02-03' }),
];
/** Any other dynamic segment is a profile's id. */
const SEGMENTS = {
  '/guidance/[topic]': 'career',
  '/interpretation/[id]': 'moon-in-shatabhisha',
  '/learn/[id]': 'what-is-jyotisha',
  '/passage/[id]': 'saturn-return?profile=deleted',
  '/practice/[id]': 'gratitude',
  '/profile/[id]': 'new',
  '/study/[id]': 'shadbala',
};
/** Credits keep their names, and the glossary gives each term's English name. */
const ROUTES_WITH_ENGLISH = ['/about', '/glossary'];
const LOADING_LABEL = 'लोड हो रहा है';

test.use({ viewport: { width: 320, height: 568 } });

async function importHindiData(page) {
  const file = JSON.parse(readFileSync('test/fixtures/formats/export-v1.json', 'utf8'));
  const settings = {
    language: 'hi',
    activeProfileId: PROFILES[0].id,
    panchangaPlace: PLACE,
    practicesOn: true,
  };
  const records = { profiles: PROFILES, conversations: [], messages: [], savedItems: [] };
  await page.goto('/settings');
  await importFile(page, JSON.stringify({ ...file, ...records, settings }));
  // The reload removes the import's toast.
  await page.reload();
  await waitUntilLoaded(page, LOADING_LABEL);
}

/** The router follows `popstate`, which spares a page load. */
async function navigateWithoutReload(page, url) {
  const previousText = await page.locator('body').innerText();
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);
  await expect(page.locator('body')).not.toHaveText(previousText, { useInnerText: true });
}

test('every route is in Hindi, and nothing is cut at 320 wide', async ({ page }) => {
  test.setTimeout(480_000);
  // A sponsor writes its own text.
  await page.route('/sponsors', (route) => route.abort());
  // The layout of the dated screens depends on the date and the time of day.
  await page.clock.setSystemTime('2027-01-12T09:00:00Z');
  await importHindiData(page);
  // An import gives each record a new id.
  const profileId = await page.evaluate(
    () => JSON.parse(localStorage['taravali.settings']).state.activeProfileId,
  );

  for (const route of listAppRoutes()) {
    await navigateWithoutReload(page, route.replace(/\[\w+\]/, SEGMENTS[route] ?? profileId));
    await waitUntilLoaded(page, LOADING_LABEL);

    await expectNoFindings(route, () => page.evaluate(findTextOverflows));
    await expectNoFindings(route, () => page.evaluate(findSmallTargets));
    await expectNoFindings(route, () => page.evaluate(findCrampedDevanagari));
    if (!ROUTES_WITH_ENGLISH.includes(route)) {
      await expectNoFindings(route, () => page.evaluate(findUntranslatedTexts));
    }
  }
});

test('an English session loads no Hindi sentence', async ({ page, request }) => {
  await createProfile(page);

  const urls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );

  expect(
    await countHindiSentences(
      request,
      urls.filter((url) => url.endsWith('.js')),
    ),
  ).toBe(0);
});

test.describe('in a Hindi browser', () => {
  test.use({ locale: 'hi-IN' });

  test('the app starts in Hindi, and keeps a choice of English', async ({ page }) => {
    await page.goto('/');
    await expect(page.locator('html')).toHaveAttribute('lang', 'hi');

    await page.getByRole('radio', { name: 'English' }).click();
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
    await page.reload();

    await expect(page.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
  });
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the drawer switches to Hindi offline', async ({ page }) => {
    await page.goto('/saved');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.context().setOffline(true);

    await page.getByRole('button', { name: 'Open menu' }).click();
    await page.getByRole('radio', { name: 'हिंदी' }).click();
    await page.getByRole('button', { name: 'बंद करें' }).click();
    await openTab(page, 'राशिफल');

    await expect(page.getByText('संपादकीय').filter({ visible: true }).first()).toBeVisible();
  });
});
