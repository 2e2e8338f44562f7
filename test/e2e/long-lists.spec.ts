import { expect, test } from '@playwright/test';

import { importSavedItems } from './support/data-import';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** A list renders its rows in batches, so a distant row exists only after scrolling towards it. */
async function scrollUntilRendered(page, row) {
  await page.getByRole('main').hover();
  while ((await row.count()) === 0) {
    await page.mouse.wheel(0, 1500);
    // A batch can wait for an idle callback, which Chromium withholds until the scrolling pauses.
    await page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 })),
    );
  }
}

test('Glossary keeps its position after an article and Back', async ({ page }) => {
  await page.goto('/glossary');
  const row = getButton(page, /^Tithi/);
  await scrollUntilRendered(page, row);
  await row.click();
  await page.getByRole('heading', { level: 1, name: /panchanga/i }).waitFor();

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click({ trial: true });

  await expect(row).toBeInViewport();
});

test('Saved keeps its position after an item and Back', async ({ page }) => {
  await importSavedItems(page, 80);
  const row = getButton(page, /^Open.*Item 60/);
  await scrollUntilRendered(page, row);
  await row.click();

  await getButton(page, 'Back').click();
  await getButton(page, 'Open menu').click({ trial: true });

  await expect(row).toBeInViewport();
});
