import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { CHART_FIXTURE_PATHS, pickChartFiles } from './support/chart-files';

test('files are imported together, and their CSV export imports as duplicates', async ({
  page,
}) => {
  await page.goto('/profiles');
  await pickChartFiles(page, CHART_FIXTURE_PATHS);
  await page.getByRole('button', { name: 'Add 6 profiles' }).click();
  await expect(page.getByRole('radio', { name: /Nima Sherpa.*24 March 1988/ })).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export as CSV' }).click(),
  ]);
  const buffer = readFileSync(await download.path());
  await pickChartFiles(page, { name: download.suggestedFilename(), mimeType: 'text/csv', buffer });

  await expect(page.getByRole('radio', { name: 'Duplicates 6' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nothing to add' })).toBeDisabled();
});
