import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { cacheStorageState } from '../support/browser-storage';
import { importFile } from '../support/data-import';

const FIXTURE = JSON.parse(readFileSync('test/fixtures/formats/export-v1.json', 'utf8'));
const [exactProfile, approximateProfile, unknownProfile] = FIXTURE.profiles;

/** The longest name that a profile can have. */
export const LONG_NAME = 'Annapurna Lakshmi Venkataraman Deshpande';

export const SEED_FILE_TEXT = JSON.stringify({
  ...FIXTURE,
  settings: {
    ...FIXTURE.settings,
    activeProfileId: exactProfile.id,
    theme: 'system',
    nameStyle: 'english',
    chartStyle: 'north',
    ayanamsa: 'lahiri',
  },
  profiles: [
    { ...exactProfile, name: LONG_NAME },
    // The Moon changes nakshatra at 18:33.
    { ...approximateProfile, name: 'Dev', birthDate: '2000-01-01', birthTime: '18:30' },
    // The Sun changes sign on this day.
    { ...unknownProfile, birthDate: '1990-06-14' },
  ],
});

const restoreRecords = cacheStorageState(async (page) => {
  await page.goto('/settings');
  await importFile(page, SEED_FILE_TEXT);
});

/**
 * Opens `path` with three profiles, a conversation and two saved items. The clock starts at
 * `systemTime`, because readings, running dashas and the annual chart depend on the date.
 */
export async function openWithRecords(page, path, systemTime = '2027-01-12T09:00:00Z') {
  await restoreRecords(page);
  await page.clock.setSystemTime(systemTime);
  await page.goto(path);
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).first();
}

export function selectSection(page, name) {
  return page.getByRole('main').getByRole('tab', { name }).click();
}

/** Opens a sheet by keyboard, checks it, and expects Escape to return focus to its button. */
export async function checkSheet(page, checkScreen, buttonName) {
  const button = getButton(page, buttonName);
  const sheets = page.locator('[aria-modal]');
  // Unlike a click, a key press does not wait for its target to be enabled.
  await expect(button).toBeEnabled();
  const openSheetCount = await sheets.count();
  await button.press('Enter');
  await expect(sheets.nth(openSheetCount)).toHaveRole('dialog');
  await checkScreen(`Sheet of ${buttonName}`);
  await page.keyboard.press('Escape');
  await expect(sheets).toHaveCount(openSheetCount);
  await expect.soft(button).toBeFocused();
}
