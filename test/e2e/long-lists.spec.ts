import { expect, test } from '@playwright/test';

import { importSavedItems } from './support/data-import';
import { waitUntilLoaded } from './support/navigation';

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

/** Ends after the list has updated its render window, which it does in an idle callback. */
async function returnToList(page, path) {
  await getButton(page, 'Back').click();
  await page.waitForURL(path);
  // The hover waits for the double-tap guard, which outlasts the list's batching period.
  await page.getByRole('main').hover();
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 })),
  );
  await waitUntilLoaded(page);
}

test('Glossary keeps its position when a scroll ends beneath an article', async ({ page }) => {
  await page.goto('/glossary');
  const row = page.locator('button:visible', { hasText: /^Tithi/ });
  await scrollIntoViewport(page, row);
  const list = await row.evaluateHandle((element) => {
    while (element.scrollTop === 0) element = element.parentElement;
    return element;
  });
  await row.click();
  await page.getByRole('heading', { level: 1, name: /panchanga/i }).waitFor();

  // After a quick tap, react-native-web's debounced scroll event arrives this late.
  await list.dispatchEvent('scroll');
  await returnToList(page, '/glossary');

  await expect(row).toBeInViewport();
});

test('Saved keeps its position when an item is removed on another screen', async ({ page }) => {
  await importSavedItems(page, 80);
  const row = page.getByLabel(/^Open.*Item 60/);
  await scrollIntoViewport(page, row);
  await row.click();

  await getButton(page, /^Saved\. Remove/)
    .first()
    .click();
  await page.getByText('Removed from Saved').waitFor();
  await returnToList(page, '/saved');

  await expect(row).toBeInViewport();
});
