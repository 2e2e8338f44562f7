import { expect, test } from '@playwright/test';

test.beforeEach(async ({ page }) => {
  await page.goto('/saved');
  await page.getByRole('button', { name: 'Open menu' }).click();
});

test('the chosen theme survives a reload', async ({ page }) => {
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();

  await expect(page.getByRole('banner')).toHaveCSS('background-color', 'rgb(8, 38, 40)');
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
