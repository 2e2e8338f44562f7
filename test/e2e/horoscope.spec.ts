import { expect, test } from '@playwright/test';

import { openDrawerTile, openTab, switchProfile } from './support/navigation';
import { createProfile } from './support/profiles';

const getSignHeading = (page, name) => page.getByRole('heading', { name, exact: true });

test('acceptance check 11: "Use active profile" shows the second profile’s Sun sign', async ({
  page,
}) => {
  await createProfile(page, { name: 'Ravi', date: '1985-11-01' });
  await createProfile(page, { name: 'Asha', date: '1990-06-01' });
  await openTab(page, 'Horoscope');
  await expect(getSignHeading(page, 'Taurus')).toBeVisible();
  await page.getByRole('button', { name: 'Taurus, change sign' }).click();
  await page.getByRole('radio', { name: 'Leo' }).click();

  await switchProfile(page, 'Ravi');
  await page.getByRole('button', { name: 'Use active profile' }).click();

  await expect(page.getByText('Ravi’s Sun sign')).toBeVisible();
  await expect(getSignHeading(page, 'Libra')).toBeVisible();
});

test('Saved reopens a reading at its sign, period and date', async ({ page }) => {
  await page.goto('/horoscope?sign=4&period=month&date=2024-04-24');
  await page.getByRole('button', { name: 'Save Leo, April 2024' }).click();
  await page.getByRole('button', { name: 'Back to today' }).click();
  await openDrawerTile(page, 'Saved');

  await page.getByRole('button', { name: 'Open original of Leo, April 2024' }).click();

  await expect(getSignHeading(page, 'Leo')).toBeVisible();
  await expect(page.getByText('April 2024', { exact: true })).toBeVisible();
});

// In events.json Mercury stations on Thursday 10 June 2027 at 18:14 UTC, a Friday in Kiritimati.
for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('the device’s zone does not change a reading', async ({ page }) => {
      await page.goto('/horoscope?sign=4&period=week&date=2027-06-07');

      await expect(page.getByText(/Mercury[^.]*Thursday|Thursday[^.]*Mercury/)).toBeVisible();
    });
  });
}

test('a long reading ends above the tab bar', async ({ page }) => {
  // Leo's reading for September 2028 is the longest from 2027 to 2034.
  await page.clock.setSystemTime('2028-09-15T12:00:00Z');
  await page.goto('/horoscope?sign=4&period=month');

  const lastParagraph = await page.getByText(/Jupiter/).boundingBox();
  const tabBar = await page.getByRole('navigation').boundingBox();

  expect(lastParagraph.y + lastParagraph.height).toBeLessThan(tabBar.y);
});
