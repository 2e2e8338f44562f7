import { expect, test } from '@playwright/test';

import { createProfile } from './support/profiles';

test('interpretation cards are labelled Editorial', async ({ page }) => {
  await createProfile(page, { date: '1990-06-15', certainty: 'unknown' });

  await page.getByRole('tab', { name: 'Interpretations' }).click();

  await expect(page.getByRole('article', { name: 'Possibly Sun in Gemini' })).toBeVisible();
  await expect(page.getByRole('article').filter({ hasNotText: 'Editorial' })).toHaveCount(0);
});
