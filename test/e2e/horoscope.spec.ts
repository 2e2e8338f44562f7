import { expect, test } from '@playwright/test';

import { expectAboveTabBar } from './support/layout';
import { openDrawerTile, openTab, switchProfile } from './support/navigation';
import { createProfile } from './support/profiles';

const getSignButton = (page, name) => page.getByRole('button', { name: `${name}, change sign` });

test('acceptance check 11: "Use active profile" shows the second profile’s Sun sign', async ({
  page,
}) => {
  await createProfile(page, { name: 'Ravi', date: '1985-11-01' });
  await createProfile(page, { name: 'Asha', date: '1990-06-01' });
  await openTab(page, 'Horoscope');
  await getSignButton(page, 'Taurus').click();
  await page.getByRole('radio', { name: 'Leo' }).click();

  await switchProfile(page, 'Ravi');
  await page.getByRole('button', { name: 'Use active profile' }).click();

  await expect(page.getByText('Ravi’s Sun sign')).toBeVisible();
  await expect(getSignButton(page, 'Libra')).toBeVisible();
});

test('Saved reopens a reading at its sign, period and date', async ({ page }) => {
  await page.goto('/horoscope?sign=4&period=month&date=2024-04-24');
  await page.getByRole('button', { name: 'Save Leo, April 2024' }).click();
  await page.getByRole('button', { name: 'Back to today' }).click();
  await openDrawerTile(page, 'Saved');

  await page.getByRole('button', { name: 'Open original of Leo, April 2024' }).click();

  await expect(getSignButton(page, 'Leo')).toBeVisible();
  await expect(page.getByText('April 2024', { exact: true })).toBeVisible();
});

test('a saved reading opens at the top of a scrolled Horoscope', async ({ page }) => {
  await page.goto('/horoscope?sign=4&period=month&date=2024-04-01');
  await page.getByRole('button', { name: 'Save Leo, April 2024' }).click();
  await page.getByText('To reflect on').scrollIntoViewIfNeeded();
  await expect(getSignButton(page, 'Leo')).not.toBeInViewport();
  await openDrawerTile(page, 'Saved');

  await page.getByRole('button', { name: 'Open original of Leo, April 2024' }).click();

  await expect(getSignButton(page, 'Leo')).toBeInViewport();
});

// In events.json Mercury stations on Thursday 10 June 2027 at 18:14 UTC, a Friday in Kiritimati.
for (const [timezoneId, weekday] of [
  ['Pacific/Kiritimati', 'Friday'],
  ['Pacific/Pago_Pago', 'Thursday'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test(`a reading dates Mercury’s station on ${weekday}`, async ({ page }) => {
      await page.goto('/horoscope?sign=4&period=week&date=2027-06-07');

      await expect(
        page.getByText(new RegExp(`Mercury[^.]*${weekday}|${weekday}, Mercury`)),
      ).toBeVisible();
    });
  });
}

test('a long daily reading and its chips end above the tab bar', async ({ page }) => {
  // The tallest day measured in 2027 and 2028: a two-line headline, a full Moon and 12 lines.
  await page.goto('/horoscope?sign=5&period=day&date=2028-10-03');

  await expectAboveTabBar(page.getByRole('button', { name: /^Why this reading/ }).last());
});

test('a long monthly reading ends above the tab bar', async ({ page }) => {
  await page.goto('/horoscope?sign=4&period=month&date=2028-09-01');

  await expectAboveTabBar(page.getByText(/^From the 19th, Mercury/));
});
