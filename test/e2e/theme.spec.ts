import { expect, test } from '@playwright/test';

import { PAGE_COLORS, setSystemColorScheme } from './support/color-scheme';

test('the chosen theme survives a reload', async ({ page }) => {
  await page.goto('/saved');
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();

  await expect(page.getByRole('banner')).toHaveCSS('background-color', PAGE_COLORS.dark);
});

test('a change of the system theme during a render is applied', async ({ page }) => {
  await page.goto('/transits');
  await page
    .getByRole('button', { name: 'Next day' })
    .evaluate((button) => setInterval(() => button.click()));

  for (let roundIndex = 0; roundIndex < 10; roundIndex++) {
    await setSystemColorScheme(page, 'light');
    await setSystemColorScheme(page, 'dark');
  }

  await expect(page.getByRole('banner')).toHaveCSS('background-color', PAGE_COLORS.dark);
});
