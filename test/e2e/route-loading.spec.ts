import { expect, test } from '@playwright/test';

import { openDrawerTile } from './support/navigation';

const TRANSITS_SCRIPT = /\/transits-\w+\.js$/;

test('a route is loaded before it is opened', async ({ page }) => {
  const [response] = await Promise.all([
    page.waitForResponse(TRANSITS_SCRIPT),
    page.goto('/saved'),
  ]);
  await response.finished();
  await page.context().setOffline(true);

  await openDrawerTile(page, 'Transits');

  await expect(page.getByRole('button', { name: 'Next day' })).toBeVisible();
});

test('a route whose script fails to load opens after Reload', async ({ page }) => {
  await page.route(TRANSITS_SCRIPT, (route) => route.abort());
  await page.goto('/transits');
  await expect(page.getByText('This screen didn’t download')).toBeVisible();
  await page.unroute(TRANSITS_SCRIPT);

  await page.getByRole('button', { name: 'Reload' }).click();
  await page.getByRole('button', { name: 'Continue as guest' }).click();
  await openDrawerTile(page, 'Transits');

  await expect(page.getByRole('button', { name: 'Next day' })).toBeVisible();
});
