import { expect, test } from '@playwright/test';

import { fillProfileForm, getSaveButton, seedProfile } from './support/profiles';

test('a pair completed through “Add a profile” survives a restart', async ({ page }) => {
  await seedProfile(page);
  await page.goto('/matching');
  await page.getByRole('button', { name: 'Add a profile' }).click();
  await fillProfileForm(page, { name: 'Dev', date: '2000-01-01' });
  await getSaveButton(page).click();
  await page.waitForURL('/matching');
  await page.getByRole('button', { name: /Bride’s role/ }).click();
  await page.getByRole('radio', { name: /Asha/ }).click();
  await page.getByText('of 36 points').waitFor();

  await page.reload();

  await expect(page.getByText('of 36 points')).toBeVisible();
});

test('the division survives a restart', async ({ page }) => {
  await seedProfile(page);
  await page.goto('/divisions');
  await page.getByRole('button', { name: 'Next division' }).click();
  await page.getByRole('button', { name: /now Dashamsha/ }).waitFor();

  await page.reload();

  await expect(page.getByRole('button', { name: /now Dashamsha/ })).toBeVisible();
});
