import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { listAppRoutes } from '../support/app-routes';
import { buildProfile } from '../support/records';
import { importFile } from './support/data-import';
import { countHindiSentences } from './support/hindi-text';
import { openTab } from './support/navigation';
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
}

test('every route is in Hindi, and nothing is cut at 320 wide', async ({ page }) => {
  test.setTimeout(480_000);
  // A sponsor writes its own text.
  await page.route('/sponsors', (route) => route.abort());
  await importHindiData(page);
  // An import gives each record a new id.
  const profileId = await page.evaluate(
    () => JSON.parse(localStorage['taravali.settings']).state.activeProfileId,
  );

  for (const route of listAppRoutes()) {
    await page.goto(route.replace(/\[\w+\]/, SEGMENTS[route] ?? profileId));
    await page.getByRole('heading').first().waitFor();
    await expect(page.locator('[aria-label="लोड हो रहा है"]:visible')).toHaveCount(0);

    expect.soft(await page.evaluate(findTextOverflows), route).toEqual([]);
    expect.soft(await page.evaluate(findSmallTargets), route).toEqual([]);
    expect.soft(await page.evaluate(findCrampedDevanagari), route).toEqual([]);
    if (!ROUTES_WITH_ENGLISH.includes(route)) {
      expect.soft(await page.evaluate(findUntranslatedTexts), route).toEqual([]);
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
    await page.reload();

    await expect(page.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
  });
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the drawer switches to Hindi offline', async ({ page }) => {
    await createProfile(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.context().setOffline(true);

    await page.getByRole('button', { name: 'Open menu' }).click();
    await page.getByRole('radio', { name: 'हिंदी' }).click();
    await page.getByRole('button', { name: 'बंद करें' }).click();
    await openTab(page, 'राशिफल');

    await expect(page.getByText('संपादकीय').filter({ visible: true }).first()).toBeVisible();
  });
});
