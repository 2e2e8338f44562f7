import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import { Pool } from 'pg';

import { clickButton, signUp, submitCredentials, waitUntilSynced } from './support/account';
import { importFile } from './support/data-import';
import { openDrawerTile, openTab } from './support/navigation';
import { fillProfileForm, getSaveButton, seedProfile } from './support/profiles';

const GAZETTEER_TABLES = ['places', 'place_names'];

let pool;
test.beforeAll(() => {
  pool = new Pool({ connectionString: process.env.E2E_DATABASE_URL });
});
test.afterAll(() => pool.end());

async function listTablesContaining(pattern) {
  const { rows } = await pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1) ORDER BY 1`,
    [GAZETTEER_TABLES],
  );
  const tableNames = [];
  for (const { tablename } of rows) {
    const matches = await pool.query(`SELECT FROM ${tablename} AS entry WHERE entry::text ~ $1`, [
      pattern,
    ]);
    if (matches.rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

async function findUser(email) {
  const { rows } = await pool.query('SELECT * FROM users WHERE email = $1', [email]);
  return rows[0];
}

async function signUpWithUploadedProfile(page) {
  await seedProfile(page);
  await page.goto('/account');
  const email = await signUp(page);
  await clickButton(page, 'Upload');
  await expect.poll(() => findUser(email)).toMatchObject({ record_count: 1 });
  return email;
}

test('acceptance check 12: a deleted account is signed out and cannot sign in again', async ({
  page,
}) => {
  const email = await signUpWithUploadedProfile(page);
  const userPattern = `${(await findUser(email)).id}|${email}`;
  expect(await listTablesContaining(userPattern)).toEqual(['sessions', 'sync_records', 'users']);

  await clickButton(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await clickButton(page.getByRole('dialog'), 'Delete account');

  await submitCredentials(page, 'Sign in', email);
  await expect(page.getByText('The e-mail address or password is wrong.')).toBeVisible();
  expect(await listTablesContaining(userPattern)).toEqual([]);
  await page.goto('/profiles');
  await expect(page.getByRole('radio', { name: 'Asha' })).toBeVisible();
});

test('a profile made offline reaches a second browser after reconnecting', async ({
  page,
  browser,
}) => {
  await page.goto('/account');
  const email = await signUp(page);
  // Visiting Profiles first ensures that its script has loaded before the connection is cut.
  await page.goto('/profiles');
  await clickButton(page, 'Create your first birth profile');
  await fillProfileForm(page, { name: 'Meera' });
  await page.context().setOffline(true);
  await getSaveButton(page).click();
  await openDrawerTile(page, 'Profiles');
  await expect(page.getByText('Sync pending')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('Sync pending')).toBeHidden();

  const secondPage = await browser.newPage();
  await secondPage.goto('/');
  await clickButton(secondPage, 'Sign in');
  await submitCredentials(secondPage, 'Sign in', email);
  await secondPage.waitForURL('/');
  await expect(secondPage.getByRole('heading', { name: 'Meera' })).toBeVisible();
  await secondPage.close();
});

test("a second account on the device neither shows nor receives the first's profile", async ({
  page,
}) => {
  await signUpWithUploadedProfile(page);
  await clickButton(page, 'Sign out');
  await clickButton(page.getByRole('dialog'), 'Sign out');

  const secondEmail = await signUp(page);

  expect(await findUser(secondEmail)).toMatchObject({ record_count: 0 });
  await page.goto('/profiles');
  await expect(page.getByRole('button', { name: 'Create your first birth profile' })).toBeVisible();
});

test('signing out hides the chart that was open', async ({ page }) => {
  await signUpWithUploadedProfile(page);
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Asha' })).toBeVisible();
  await openDrawerTile(page, 'Settings');
  await page.getByRole('button', { name: /^Account/ }).click();
  await clickButton(page, 'Sign out');
  await clickButton(page.getByRole('dialog'), 'Sign out');
  await clickButton(page, 'Back');
  await openTab(page, 'Chart');

  await expect(page.getByText(/hidden until that account signs in again/)).toBeVisible();
  await expect(page.getByText(/Asha/)).toHaveCount(0);
});

test('an export that is imported before signing in leaves each profile once', async ({
  page,
  browser,
}) => {
  const email = await signUpWithUploadedProfile(page);
  await page.goto('/settings');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export data' }).click();
  const secondPage = await browser.newPage();
  await secondPage.goto('/settings');
  await importFile(secondPage, readFileSync(await (await download).path()));

  await secondPage.goto('/account');
  await submitCredentials(secondPage, 'Sign in', email);
  await waitUntilSynced(secondPage);

  await secondPage.goto('/profiles');
  await expect(secondPage.getByRole('radio', { name: 'Asha' })).toHaveCount(1);
  await secondPage.close();
});
