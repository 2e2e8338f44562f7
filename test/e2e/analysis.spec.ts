import { expect, test } from '@playwright/test';

import { seedProfile } from './support/profiles';

test.beforeEach(({ page }) => seedProfile(page));

test('a division chosen from the list replaces the Navamsa', async ({ page }) => {
  await page.goto('/divisions');
  await page.getByRole('button', { name: 'Choose a division, now Navamsa (D9)' }).click();

  await page.getByRole('radio', { name: /^Dashamsha/ }).click();

  // Gemini 14°20′ is the fifth tenth of an odd sign, counted from the sign itself.
  await expect(page.getByRole('img', { name: /^1st house, Libra: Ascendant/ })).toBeVisible();
});

test('an Ashtakavarga house opens the points of its sign', async ({ page }) => {
  await page.goto('/ashtakavarga');
  await expect(page.getByRole('table', { name: 'Points by sign and planet' })).toBeVisible();

  await page.getByRole('button', { name: /^4th house, Virgo: \d+ points/ }).click();

  await expect(page.getByRole('heading', { name: 'Points in Virgo' })).toBeVisible();
});
