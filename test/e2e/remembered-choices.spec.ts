import { expect, test } from '@playwright/test';

import { openDrawerTile, openStudyEntry } from './support/navigation';
import { createProfile, fillProfileForm, getSaveButton } from './support/profiles';

test('a pair completed through “Add a profile” survives a restart', async ({ page }) => {
  await createProfile(page);
  await openDrawerTile(page, 'Matching');
  await page.getByRole('button', { name: 'Add a profile' }).click();
  await fillProfileForm(page, { name: 'Dev', date: '2000-01-01' });
  await getSaveButton(page).click();
  await page.waitForURL('/matching');
  await page.getByRole('button', { name: /Bride’s role/ }).click();
  await page.getByRole('radio', { name: /Asha/ }).click();

  await page.reload();

  await expect(page.getByText('of 36 points')).toBeVisible();
});

test('the division survives a restart', async ({ page }) => {
  await createProfile(page);
  await openStudyEntry(page, 'Divisional charts');
  await page.getByRole('button', { name: 'Next division' }).click();

  await page.reload();

  await expect(page.getByRole('button', { name: /now Dashamsha/ })).toBeVisible();
});
