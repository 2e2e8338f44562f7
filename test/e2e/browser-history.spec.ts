import { expect, test } from '@playwright/test';

import { openTab } from './support/navigation';

test('Back retraces a tab that was visited twice', async ({ page }) => {
  await page.goto('/chat');
  for (const name of ['Learn', 'Chat']) {
    await openTab(page, name);
    await page.waitForURL(`/${name.toLowerCase()}`);
  }

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Learn', exact: true })).toBeVisible();
});

test('Back closes the sheet of the screen that it leaves', async ({ page }) => {
  await page.goto('/saved');
  await openTab(page, 'Horoscope');
  await page.getByRole('button', { name: 'change sign' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an invalid horoscope link leads to today’s reading', async ({ page }) => {
  await page.goto('/horoscope?sign=99');

  await page.getByRole('button', { name: 'Back to today' }).click();

  await expect(page.getByRole('heading', { name: 'Lucky Guide' })).toBeVisible();
});
