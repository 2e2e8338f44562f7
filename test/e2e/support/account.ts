import { expect } from '@playwright/test';

import { generateEmail, TEST_PASSWORD } from '../../support/api-client';
import { waitForCode } from './mail';

export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export async function submitCredentials(page, buttonName, email) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await clickButton(page, buttonName);
}

/** Creates an account from the open, signed-out Account screen, and returns its address. */
export async function signUp(page) {
  const email = generateEmail();
  await clickButton(page, 'Create an account');
  await submitCredentials(page, 'Sign up', email);
  await page.getByLabel('Code', { exact: true }).fill(await waitForCode(email));
  await clickButton(page, 'Confirm');
  await waitUntilSynced(page);
  return email;
}

export async function waitUntilSynced(page) {
  await expect(page.getByText('Up to date', { exact: true })).toBeVisible();
}
