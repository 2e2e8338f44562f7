import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { callApi, createAccount } from '../support/api-client';
import { MOCK_REPLY } from '../support/provider-scripts';
import { buildConversation, buildMessage, buildProfile } from '../support/records';

import { submitCredentials, waitUntilSynced } from './support/account';
import { dumpBrowserStorage } from './support/browser-storage';
import { openChat, sendFirstMessage } from './support/chat';
import { chooseImportFile, importFile } from './support/data-import';
import { waitForCode } from './support/mail';
import { openDrawerTile } from './support/navigation';
import { createProfile } from './support/profiles';

const FIXTURE_TEXT = readFileSync('test/fixtures/formats/export-v1.json', 'utf8');
const UUID_PATTERN = /[0-9a-f-]{36}/g;
const MARKER = 'Zephyrine';

const getRow = (page, name) => page.getByRole('main').getByRole('button', { name });
const getSheetButton = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

async function downloadExport(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getRow(page, 'Export data').click(),
  ]);
  return readFileSync(await download.path(), 'utf8');
}

async function deleteLocalData(page) {
  await getRow(page, 'Delete all local data').click();
  await getSheetButton(page, 'Delete everything').click();
  await page.waitForURL('/onboarding');
}

/** Collects the label of each meter that shows a value between 0 and 100, however briefly. */
function recordPartialProgress(page) {
  return page.evaluateHandle(() => {
    const labels = [];
    new MutationObserver(() => {
      for (const { ariaLabel, ariaValueNow } of document.querySelectorAll('[aria-valuenow]')) {
        if (ariaValueNow > 0 && ariaValueNow < 100) labels.push(ariaLabel);
      }
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return labels;
  });
}

/** An import assigns new ids, so each is replaced by the index of its first occurrence. */
function parseWithNumberedIds(text) {
  const ids = text.match(UUID_PATTERN);
  return JSON.parse(text.replace(UUID_PATTERN, (id) => ids.indexOf(id)));
}

test('export, delete all and import give the same data back', async ({ page }) => {
  await page.goto('/settings');
  await importFile(page, FIXTURE_TEXT);
  const exportedText = await downloadExport(page);

  await deleteLocalData(page);
  await page.getByRole('button', { name: 'Continue as guest' }).click();
  await expect(page.getByRole('button', { name: 'Create your first birth profile' })).toBeVisible();
  await openDrawerTile(page, 'Settings');
  await importFile(page, exportedText);

  expect(parseWithNumberedIds(await downloadExport(page))).toMatchObject({
    ...parseWithNumberedIds(FIXTURE_TEXT),
    version: 2,
    exportedAt: expect.any(String),
  });
});

test('deletion leaves no name, message or draft in the browser’s storage', async ({ page }) => {
  const markers = ['name', 'message', 'draft'].map((source) => `${MARKER} ${source}`);
  const findMarkers = async () => {
    const contents = await dumpBrowserStorage(page);
    return markers.filter((marker) => contents.includes(marker));
  };
  await createProfile(page, { name: markers[0] });
  await openChat(page);
  await sendFirstMessage(page, markers[1]);
  await expect(page.getByText(MOCK_REPLY)).toBeVisible();
  await page.getByRole('textbox', { name: 'Message' }).fill(markers[2]);
  await openDrawerTile(page, 'Settings');
  await expect(async () => expect(await findMarkers()).toEqual(markers)).toPass();

  await deleteLocalData(page);

  await expect(async () => expect(await findMarkers()).toEqual([])).toPass();
});

test('deletion leaves the cloud copy untouched', async ({ page, baseURL }) => {
  const server = { url: baseURL, mailbox: { waitForCode } };
  const { token, user } = await createAccount(server);
  const pullProfiles = async () => (await callApi(server, 'GET /profiles', { token })).body.records;
  await page.goto('/account');
  await submitCredentials(page, 'Sign in', user.email);
  await waitUntilSynced(page);
  await createProfile(page, { name: MARKER });
  await expect.poll(pullProfiles).toHaveLength(1);
  const expectedRecords = await pullProfiles();
  await openDrawerTile(page, 'Settings');

  await deleteLocalData(page);
  await page.goto('/profiles');

  await expect(page.getByRole('button', { name: 'Create your first birth profile' })).toBeVisible();
  expect(await pullProfiles()).toEqual(expectedRecords);
});

test('500 profiles and 3,000 messages import and export with progress', async ({ page }) => {
  const conversation = buildConversation();
  const records = {
    profiles: Array.from({ length: 500 }, (_, index) => buildProfile({ name: `Profile ${index}` })),
    conversations: [conversation],
    messages: Array.from({ length: 3000 }, (_, index) =>
      buildMessage({ conversationId: conversation.id, text: `Message ${index}` }),
    ),
  };
  await page.goto('/settings');
  const progressLabels = await recordPartialProgress(page);

  await importFile(page, JSON.stringify({ ...JSON.parse(FIXTURE_TEXT), ...records }));
  const exportedText = await downloadExport(page);

  expect(JSON.parse(exportedText).messages).toHaveLength(3000);
  expect(await progressLabels.jsonValue()).toEqual(
    expect.arrayContaining(['Importing', 'Preparing your file']),
  );
});

test('a truncated file is rejected with its cause', async ({ page }) => {
  await page.goto('/settings');

  await chooseImportFile(page, FIXTURE_TEXT.slice(0, 500));

  await expect(page.getByText(/cut off or damaged.*Nothing was changed/)).toBeInViewport();
});

test('on the web the reminder row has an explanation instead of a switch', async ({ page }) => {
  await page.goto('/settings');

  await expect(page.getByText('Reminders need the phone app.')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Daily reminder' })).toBeHidden();
});

test('the production build shows the server’s sponsor, requested without user data', async ({
  page,
}) => {
  const [request] = await Promise.all([page.waitForRequest(/\/sponsors/), page.goto('/learn')]);

  await expect(page.getByRole('button', { name: /^Ad Night Sky Books/ })).toBeVisible();
  expect(new URL(request.url()).search).toBe('');
  expect(await request.headerValue('referer')).toBeFalsy();
});

test('About shows the version and the credits', async ({ page }) => {
  await page.goto('/about');

  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(page.getByText('GeoNames', { exact: true })).toBeVisible();
});
