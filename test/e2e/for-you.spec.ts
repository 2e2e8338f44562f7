import { expect, test } from '@playwright/test';

import { expectAboveTabBar } from './support/layout';
import { createProfile } from './support/profiles';

test('the lead leaves a long daily reading and its chips above the tab bar', async ({ page }) => {
  await page.clock.setSystemTime(new Date('2028-10-03T09:00Z'));
  await createProfile(page, { name: 'Asha', date: '1990-06-01' });
  await page.goto('/horoscope?sign=5&period=day');
  await page.getByText(/^For you · /).waitFor();

  await expectAboveTabBar(page.getByRole('button', { name: /^Why this reading/ }).last());
});

test('a click on the life timeline selects the date under it', async ({ page }) => {
  await createProfile(page, { name: 'Asha', date: '1990-06-01' });
  await page.getByRole('tab', { name: 'Dasha' }).click();
  const tapArea = page.getByTestId('timeline-tap-area');
  const { width } = await tapArea.boundingBox();

  await tapArea.click({ position: { x: width * 0.205, y: 60 } });

  await expect(page.getByText('Running on this date · Age 20')).toBeVisible();
});
