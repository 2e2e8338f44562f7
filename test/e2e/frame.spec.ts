import { expect, test } from '@playwright/test';

test.beforeEach(async ({ page }) => {
  await page.goto('/saved');
  await page.getByRole('button', { name: 'Open menu' }).click();
});

test('closing the drawer returns focus to the menu button', async ({ page }) => {
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('button', { name: 'Open menu' })).toBeFocused();
});

test('a second browser tab says that the app is already open', async ({ context }) => {
  const secondPage = await context.newPage();

  await secondPage.goto('/saved');

  await expect(secondPage.getByText('Taravali is open in another tab')).toBeVisible();
});
