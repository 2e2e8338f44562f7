import { expect, test } from '@playwright/test';

import { addLifeEvent } from './support/journal';
import { createProfile, getEditorField } from './support/profiles';

test('an unsaved answer survives a reload', async ({ page }) => {
  await page.goto('/learn/aries');
  await page.getByRole('button', { name: /^Answer: / }).click();
  await getEditorField(page, 'Your answer').fill('Starting the garden');

  await page.reload();

  await page.getByRole('button', { name: /^Finish draft: / }).click();
  await expect(getEditorField(page, 'Your answer')).toHaveValue('Starting the garden');
});

// The first case of dashas.json: Saturn's mahadasha follows Jupiter's on 2005-08-12 at 21:47 UTC.
test('the explorer shows a life event’s period at the explored minute', async ({ page }) => {
  await createProfile(page, { date: '1954-03-20', time: '02:08', certainty: 'approximate' });
  await page.getByRole('button', { name: 'Explore the birth time' }).click();
  await addLifeEvent(page, 'Retired', '2005-08-13');
  const eventRow = page.getByText('Retired, 13 Aug 2005').locator('..');
  await expect(eventRow).toContainText('Saturn / Saturn');

  await page.getByRole('button', { name: 'One minute earlier' }).click();

  await expect(eventRow).toContainText('Jupiter / Rahu');
});
