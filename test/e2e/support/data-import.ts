import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { buildSavedItem } from '../../support/records';

import { openDrawerTile } from './navigation';

/** Starts from the open Settings screen. */
export async function chooseImportFile(page, text) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Import data' }).click(),
  ]);
  await chooser.setFiles({
    name: 'data.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

export async function importFile(page, text) {
  await chooseImportFile(page, text);
  await page.getByRole('dialog').getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Ends on Saved, which lists "Item 1" to "Item `count`" in that order. */
export async function importSavedItems(page, count) {
  const savedItems = Array.from({ length: count }, (_, index) =>
    buildSavedItem({
      refId: `/guidance/career?prompt=${index + 1}`,
      title: `Item ${index + 1}`,
      savedAt: new Date(Date.UTC(2026, 0, -index)).toISOString(),
    }),
  );
  const exportFile = JSON.parse(readFileSync('test/fixtures/formats/export-v1.json', 'utf8'));
  await page.goto('/settings');
  await importFile(page, JSON.stringify({ ...exportFile, savedItems }));
  await openDrawerTile(page, 'Saved');
}
