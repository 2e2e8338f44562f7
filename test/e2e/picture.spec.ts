import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { seedProfile } from './support/profiles';

/** Byte offsets in a PNG file's IHDR chunk. */
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

test('the chart’s picture downloads as a PNG of the whole preview at 3x', async ({ page }) => {
  await seedProfile(page);
  await page.goto('/');
  await page.getByRole('button', { name: 'Share as a picture: Birth chart' }).click();
  const shareButton = page.getByRole('button', { name: 'Share picture' });
  // The trial waits until the sheet's layout is stable.
  await shareButton.click({ trial: true });
  const preview = await page.getByTestId('picture').boundingBox();

  const [download] = await Promise.all([page.waitForEvent('download'), shareButton.click()]);

  const png = readFileSync(await download.path());
  expect(download.suggestedFilename()).toBe('Taravali-Birth-chart.png');
  expect(png.readUInt32BE(PNG_WIDTH_OFFSET) / 3).toBeCloseTo(preview.width, 0);
  expect(png.readUInt32BE(PNG_HEIGHT_OFFSET) / 3).toBeCloseTo(preview.height, 0);
});
