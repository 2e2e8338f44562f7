import { expect, test } from '@playwright/test';

import { openDrawerTile, openTab } from './support/navigation';
import { createProfile, getSaveButton, seedProfile } from './support/profiles';

const POINT_NAMES = [
  'Ascendant',
  'Sun',
  'Moon',
  'Mars',
  'Mercury',
  'Jupiter',
  'Venus',
  'Saturn',
  'Rahu',
  'Ketu',
];

// The device's zone must never affect a chart.
test.use({ timezoneId: 'America/Los_Angeles' });

function getSectionTab(page, name) {
  return page.getByRole('tablist', { name: 'Chart sections' }).getByRole('tab', { name });
}

function getDetailsRow(page, name) {
  return page.getByRole('row').filter({ has: page.getByRole('button', { name, exact: true }) });
}

test('acceptance check 2: an exact birth shows the diagram, nine bodies and an ascendant', async ({
  page,
}) => {
  await createProfile(page, { date: '1990-06-15', time: '06:30' });
  await expect(page.getByRole('group', { name: 'Birth chart' })).toBeInViewport({ ratio: 1 });

  await getSectionTab(page, 'Details').click();
  for (const name of POINT_NAMES) await expect(getDetailsRow(page, name)).toBeVisible();
  await expect(getDetailsRow(page, 'Ascendant')).toContainText(/Gemini.*14°20′/);
  await expect(getDetailsRow(page, 'Sun')).toContainText(/Taurus.*29°57′/);
  await expect(getDetailsRow(page, 'Moon')).toContainText(/Aquarius.*15°32′.*Shatabhisha.*Pada 3/);
});

test('acceptance check 3: an unknown time hides the ascendant, houses and Dasha', async ({
  page,
}) => {
  await seedProfile(page);
  await page.goto('/');
  await expect(getSectionTab(page, 'Dasha')).toBeVisible();

  await openDrawerTile(page, 'Profiles');
  await page.getByRole('button', { name: 'Edit Asha' }).click();
  await page.getByRole('radio', { name: 'Unknown' }).click();
  await getSaveButton(page).click();

  await expect(page.getByText('needs a birth time')).toBeVisible();
  await expect(getDetailsRow(page, 'Moon')).toBeVisible();
  await expect(getDetailsRow(page, 'Ascendant')).toBeHidden();
  await expect(page.getByRole('columnheader', { name: 'House' })).toBeHidden();
  await expect(getSectionTab(page, 'Diagram')).toBeHidden();
  await expect(getSectionTab(page, 'Dasha')).toBeHidden();
});

test('acceptance check 4: a Moon near a nakshatra boundary has a "?" and no Dasha', async ({
  page,
}) => {
  await createProfile(page, {
    date: '2000-01-01',
    time: '18:30',
    certainty: 'approximate',
    toleranceMinutes: 60,
  });
  await getSectionTab(page, 'Details').click();
  await expect(getSectionTab(page, 'Dasha')).toBeHidden();
  await expect(page.getByText('Swati until 18:33, then Vishakha')).toBeVisible();

  const chip = getDetailsRow(page, 'Moon').getByRole('button', { name: 'nakshatra is uncertain' });
  await expect(chip).toContainText('?');
  await chip.click();
  await expect(page.getByRole('dialog')).toContainText(/Swati.*until 18:33.*Vishakha.*from 18:34/);
});

test('a planet’s aspects stay on the diagram after its sheet closes', async ({ page }) => {
  await seedProfile(page);
  await page.goto('/');
  await page.getByRole('button', { name: 'Saturn', exact: true }).click();
  await expect(page.getByRole('dialog')).toContainText('Retrograde');

  await page.getByRole('button', { name: 'Show aspects on the chart' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText(/Saturn aspects/)).toBeInViewport();
});

test('a mahadasha opens into its antardashas by keyboard', async ({ page }) => {
  await createProfile(page, { certainty: 'approximate', toleranceMinutes: 15 });
  await getSectionTab(page, 'Dasha').click();
  await page.getByRole('button', { name: 'Jupiter mahadasha' }).press('Enter');
  await expect(page.getByText(/\w antardasha$/)).toHaveCount(9);
});

test('the diagram and the dashas follow the ayanamsa and node settings', async ({ page }) => {
  await seedProfile(page);
  await page.goto('/');
  await openDrawerTile(page, 'Settings');
  await page.getByRole('button', { name: 'Match my astrologer' }).click();
  for (const name of ['Raman', 'True node']) await page.getByRole('radio', { name }).click();

  await openTab(page, 'Chart');

  // Raman's ayanamsa is about 1°27′ less than Lahiri's, which takes the Sun past Taurus 29°57′.
  await expect(page.getByRole('button', { name: /^1st house, Gemini.*Sun/ })).toBeVisible();
  for (const name of ['Diagram', 'Dasha']) {
    await getSectionTab(page, name).click();
    await expect(page.getByText('Ayanamsa and node: Raman · True node')).toBeVisible();
  }
  // The Moon moves 1°27′ further through Shatabhisha, which takes two years from Rahu's six.
  await expect(page.getByText(/^Rahu, 4\syears/)).toBeVisible();
});
