import { expect, test } from '@playwright/test';

import { openDrawerTile, openStudyEntry } from './support/navigation';
import { createProfile } from './support/profiles';

test.beforeEach(({ page }) => createProfile(page));

test('a division chosen from the list replaces the Navamsa', async ({ page }) => {
  await openStudyEntry(page, 'Divisional charts');
  await page.getByRole('button', { name: 'Choose a division, now Navamsa (D9)' }).click();

  await page.getByRole('radio', { name: /^Dashamsha/ }).click();

  // Gemini 14°20′ is the fifth tenth of an odd sign, counted from the sign itself.
  await expect(page.getByRole('img', { name: /^1st house, Libra: Ascendant/ })).toBeVisible();
});

test('Yogas shows the placements that form a yoga', async ({ page }) => {
  await openStudyEntry(page, 'Yogas');

  await expect(page.getByRole('heading', { name: 'Durudhara' })).toBeVisible();
  await expect(page.getByText('Mars in Pisces, 2nd from Moon')).toBeVisible();
});

test('an Ashtakavarga house opens the points of its sign', async ({ page }) => {
  await openStudyEntry(page, 'Ashtakavarga');
  await expect(page.getByRole('table', { name: 'Points by sign and planet' })).toBeVisible();

  await page.getByRole('button', { name: /^4th house, Virgo: \d+ points/ }).click();

  await expect(page.getByRole('heading', { name: 'Points in Virgo' })).toBeVisible();
});

test('Matching gives each total of an uncertain Moon', async ({ page }) => {
  await createProfile(page, {
    name: 'Dev',
    date: '2000-01-01',
    time: '18:30',
    certainty: 'approximate',
  });
  await openDrawerTile(page, 'Matching');

  await page.getByRole('button', { name: /Bride’s role/ }).click();
  await page.getByRole('radio', { name: /Asha/ }).click();
  await page.getByRole('button', { name: /Groom’s role/ }).click();
  await page.getByRole('radio', { name: /Dev/ }).click();

  await expect(page.getByText('20 or 26 of 36 points')).toBeVisible();
});
