import { expect, test } from '@playwright/test';

import { expectAboveTabBar } from './support/layout';
import { createProfile } from './support/profiles';

test('interpretation cards are labelled Editorial', async ({ page }) => {
  await createProfile(page, { date: '1990-06-15', certainty: 'unknown' });

  await page.getByRole('tab', { name: 'Interpretations' }).click();

  await expect(page.getByRole('article', { name: 'Possibly Sun in Gemini' })).toBeVisible();
  await expect(page.getByRole('article').filter({ hasNotText: 'Editorial' })).toHaveCount(0);
});

test.describe('at 390 by 844', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  // The running dasha depends on the date.
  test.beforeEach(({ page }) => page.clock.setSystemTime('2027-01-12T09:00:00Z'));

  test('"At a glance" shows without scrolling', async ({ page }) => {
    await createProfile(page, { certainty: 'approximate' });

    await expectAboveTabBar(page.getByRole('button', { name: 'Shatabhisha' }));
  });

  test('the whole portrait shows without scrolling', async ({ page }) => {
    await createProfile(page, {
      date: '1999-10-08',
      time: '19:42',
      latitude: 43.65,
      longitude: -79.38,
    });

    await page.getByRole('tab', { name: 'Interpretations' }).click();

    await expectAboveTabBar(page.getByText(/^Chosen by rarity/));
  });
});
