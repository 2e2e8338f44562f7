import { expect, test } from '@playwright/test';

import { clickButton, signUp, waitUntilSynced } from './support/account';
import { createProfile, seedProfile } from './support/profiles';

const SQLITE_MAGIC = 'SQLite format 3';
const DAMAGED_MAGIC = 'XXXXte format 3';

/** Overwrites `text` in the browser's SQLite files, and returns the number of files that had it. */
async function replaceInDatabaseFiles(page, text, replacement) {
  // A page without the app holds no lock on the files.
  await page.goto('/icon-192.png');
  return page.evaluate(
    async ([text, replacement]) => {
      const directory = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('expo-sqlite');
      let fileCount = 0;
      for await (const handle of directory.values()) {
        const bytes = await (await handle.getFile()).arrayBuffer();
        const position = new TextDecoder('latin1').decode(bytes).indexOf(text);
        if (position === -1) continue;
        const stream = await handle.createWritable({ keepExistingData: true });
        await stream.write({ type: 'write', position, data: replacement });
        await stream.close();
        fileCount += 1;
      }
      return fileCount;
    },
    [text, replacement],
  );
}

/** Retries until the closed page's worker has released the files. */
function expectReplacement(page, text, expectedFileCount) {
  return expect(async () => {
    expect(await replaceInDatabaseFiles(page, text, DAMAGED_MAGIC)).toBe(expectedFileCount);
  }).toPass();
}

async function damageAndStartAgain(page) {
  await expectReplacement(page, SQLITE_MAGIC, 1);
  await page.goto('/profiles');
  await clickButton(page, 'Start again');
  await clickButton(page, 'Yes, start again');
  await expect(page.getByRole('heading', { name: 'Profiles' })).toBeVisible();
}

test("sync restores an account's records after a damaged database is set aside", async ({
  page,
}) => {
  await page.goto('/account');
  await signUp(page);
  await createProfile(page, { name: 'Asha' });
  await page.goto('/account');
  await waitUntilSynced(page);

  await damageAndStartAgain(page);

  await expect(page.getByText('Asha', { exact: true })).toBeVisible();
});

test('a damaged file is kept until all local data is deleted', async ({ page }) => {
  await seedProfile(page);
  await damageAndStartAgain(page);
  await expectReplacement(page, DAMAGED_MAGIC, 1);

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Delete all local data' }).click();
  await clickButton(page, 'Delete everything');
  await page.waitForURL('/onboarding');

  await expectReplacement(page, DAMAGED_MAGIC, 0);
});

test('the app offers Reload when SQLite’s worker fails to load', async ({ context, page }) => {
  await context.route('**/worker-*.js', (route) => route.abort());
  await page.clock.install();

  await page.goto('/');

  await expect(async () => {
    await page.clock.fastForward('01:00');
    await expect(page.getByRole('button', { name: 'Reload' })).toBeVisible({ timeout: 500 });
  }).toPass();
});
