import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { listProviderRequests } from '../support/provider-mock';
import { MOCK_PARTIAL_REPLY, MOCK_REPLY } from '../support/provider-scripts';

import { dumpBrowserStorage } from './support/browser-storage';
import { openChat, sendFirstMessage, submitMessage } from './support/chat';
import { openDrawerTile, openTab } from './support/navigation';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getMessageList = (page) => page.getByRole('region', { name: 'Messages' });
const listRequests = (text) => listProviderRequests(process.env.E2E_PROVIDER_URL, text);

test.beforeEach(({ page }) => openChat(page));

test('acceptance check 7: offline, chat is unavailable and creates no reply', async ({ page }) => {
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Message' }).fill('Hello');

  await expect(page.getByText('AI chat is unavailable: Needs a connection.')).toBeVisible();
  await expect(getButton(page, 'Send message')).toBeDisabled();
  await expect(getMessageList(page)).toBeHidden();

  await page.context().setOffline(false);
  await expect(getButton(page, 'Send message')).toBeEnabled();
});

test('acceptance check 8: a provider error fails the message with Retry', async ({ page }) => {
  const text = `[stream-error] ${randomUUID()}`;
  await sendFirstMessage(page, text);

  await getButton(page, 'Retry').click();
  await expect.poll(() => listRequests(text)).toHaveLength(2);

  await expect(page.getByText('Message failed. The provider returned an error.')).toBeVisible();
  await expect(page.getByText(text)).toHaveCount(1);
  await expect(page.getByText(MOCK_PARTIAL_REPLY)).toBeHidden();
  await expect(page.getByText('20 messages left today')).toBeVisible();
});

test('acceptance check 9: Stop keeps the partial text, and Save files it under AI', async ({
  page,
}) => {
  const text = `[stall] ${randomUUID()}`;
  await sendFirstMessage(page, text);
  await expect(page.getByText(MOCK_PARTIAL_REPLY)).toBeVisible();

  await getButton(page, 'Stop').click();

  await expect(page.getByText('stopped', { exact: true })).toBeVisible();
  await expect.poll(() => listRequests(text)).toMatchObject([{ isClosed: true }]);
  await getButton(page, `Save ${text}`).click();
  await getButton(page, 'New conversation').click();
  await openDrawerTile(page, 'Saved');
  await page.getByRole('tab', { name: 'AI', exact: true }).click();
  await expect(page.getByText(MOCK_PARTIAL_REPLY)).toBeVisible();

  await page.getByRole('button', { name: /^Open .*\[stall\]/ }).click();
  await expect(getMessageList(page)).toContainText(MOCK_PARTIAL_REPLY);
});

test('a reload in mid-reply keeps the draft and reopens the reply as stopped', async ({ page }) => {
  await sendFirstMessage(page, '[stall] Tell me about the Moon');
  // The text is shown before it is stored.
  await expect(async () => {
    expect(await dumpBrowserStorage(page)).toContain(MOCK_PARTIAL_REPLY);
  }).toPass();
  await page.getByRole('textbox', { name: 'Message' }).fill('Next question');

  await page.reload();

  await expect(page.getByText('stopped', { exact: true })).toBeVisible();
  await expect(page.getByText(MOCK_PARTIAL_REPLY)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Next question');
});

test('HTML in a reply stays text and no image is fetched', async ({ page }) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await sendFirstMessage(page, '[markup] Tell me about the Moon');

  await expect(page.getByText('<img src="/reply-image.png"')).toBeVisible();
  await expect(page.getByText('A crescent')).toBeVisible();
  expect(requestUrls.filter((url) => url.includes('reply-image'))).toEqual([]);
});

test('a long address in a reply wraps inside the screen', async ({ page }) => {
  await sendFirstMessage(page, '[markup] Tell me about the Moon');

  const { x, width } = await page.getByText('https://example.test/moon').boundingBox();

  expect(x + width).toBeLessThan(page.viewportSize().width);
});

test('the list follows a reply, also across tabs, until the reader scrolls up', async ({
  page,
}) => {
  const lines = getMessageList(page).getByText(/^Line \d+\.$/);
  await sendFirstMessage(page, '[endless] Tell me everything');
  await expect(lines.nth(20)).toBeAttached();
  await openDrawerTile(page, 'Saved');
  await openTab(page, 'Chat');
  await expect(lines.last()).toBeInViewport();

  await getMessageList(page).hover();
  // A line that arrives between the wheel and its scroll event scrolls the list back to its end.
  await expect(async () => {
    await page.mouse.wheel(0, -100_000);
    await expect(getButton(page, 'Go to the latest message')).toBeVisible({ timeout: 2000 });
    await expect(lines.first()).toBeInViewport({ timeout: 2000 });
  }).toPass();
  await expect(lines.nth((await lines.count()) + 5)).toBeAttached();
  await expect(lines.first()).toBeInViewport();

  await getButton(page, 'Go to the latest message').click();
  await expect(lines.last()).toBeInViewport();
});

test('a conversation reopened from the history continues without a review', async ({ page }) => {
  const text = `And then? ${randomUUID()}`;
  await sendFirstMessage(page, 'About the Moon');
  await expect(page.getByText(MOCK_REPLY)).toBeVisible();
  await getButton(page, 'New conversation').click();
  await getButton(page, 'Conversation history').click();
  await page.getByRole('button', { name: /^About the Moon/ }).click();

  await submitMessage(page, text);

  await expect(page.getByText(MOCK_REPLY)).toHaveCount(2);
  const [{ body }] = await listRequests(text);
  const sentTexts = body.messages.slice(1).map((message) => message.content);
  expect(sentTexts).toEqual(['About the Moon', MOCK_REPLY, text]);
});

test('the history renames and deletes a conversation', async ({ page }) => {
  await sendFirstMessage(page, 'About the Moon');
  await expect(page.getByText(MOCK_REPLY)).toBeVisible();
  await getButton(page, 'Conversation history').click();

  await getButton(page, 'Rename About the Moon').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Chandra');
  await getButton(page, 'Save').click();
  await getButton(page, 'Delete Chandra').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No conversations yet')).toBeVisible();
  await expect(page.getByText(MOCK_REPLY)).toBeHidden();
});

test('Shift+Enter inserts a line break, and Enter submits the message', async ({ page }) => {
  const input = page.getByRole('textbox', { name: 'Message' });

  for (const key of ['a', 'Shift+Enter', 'b', 'Enter']) await input.press(key);

  await expect(page.getByRole('dialog').getByText(/^a\nb$/)).toBeVisible();
});
