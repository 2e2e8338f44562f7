import { expect, test } from '@playwright/test';

import { importSavedItems } from './support/data-import';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/**
 * A list mounts its rows in batches, and can unmount one at the far edge of its render window
 * again. So this scrolls to the last mounted row until `row` exists, and then to `row` itself.
 */
async function scrollIntoViewport(page, row) {
  const lastMountedRow = page.getByRole('main').locator('button:visible').last();
  const scrollTarget = row.or(lastMountedRow).first();
  await expect(async () => {
    await scrollTarget.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    expect(await row.count()).toBe(1);
    await expect(row).toBeInViewport({ timeout: 2000 });
  }).toPass({ intervals: [100] });
}

test('Glossary keeps its position after an article and Back', async ({ page }) => {
  await page.goto('/glossary');
  const row = page.locator('button:visible', { hasText: /^Tithi/ });
  await scrollIntoViewport(page, row);
  await row.click();
  await page.getByRole('heading', { level: 1, name: /panchanga/i }).waitFor();

  await getButton(page, 'Back').click();
  await page.waitForURL('/glossary');
  await getButton(page, 'Back').click({ trial: true });

  await expect(row).toBeInViewport();
});

test('Saved keeps its position after an item and Back', async ({ page }) => {
  await importSavedItems(page, 80);
  const row = page.getByLabel(/^Open.*Item 60/);
  await scrollIntoViewport(page, row);
  await row.click();

  await getButton(page, 'Back').click();
  await getButton(page, 'Open menu').click({ trial: true });

  await expect(row).toBeInViewport();
});
