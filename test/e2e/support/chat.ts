import { expect } from '@playwright/test';

export async function openChat(page) {
  await page.goto('/chat');
  await expect(page.getByText('Connected · Mock provider · mock-model')).toBeVisible();
}

export async function submitMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send message' }).click();
}

/** The first message after a page load passes through the review sheet. */
export async function sendFirstMessage(page, text) {
  await submitMessage(page, text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
