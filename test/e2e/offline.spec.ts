import { appendFile, cp } from 'node:fs/promises';
import path from 'node:path';

import { fastifyStatic } from '@fastify/static';
import { expect, test } from '@playwright/test';
import { fastify } from 'fastify';

import { openTab } from './support/navigation';
import { fillProfileForm, getSaveButton, seedProfile } from './support/profiles';

test.use({ serviceWorkers: 'allow' });

const waitForServiceWorker = (page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);

test('acceptance check 7: offline, Learn and Chart load after a reload', async ({ page }) => {
  await seedProfile(page);
  await page.goto('/');
  await waitForServiceWorker(page);

  await page.context().setOffline(true);
  await page.goto('/learn');

  await page.getByRole('radio', { name: 'Nakshatras' }).click();
  await expect(page.getByRole('button', { name: /^Rohini/ })).toBeVisible();
  await openTab(page, 'Chart');
  await page.getByRole('tab', { name: 'Details' }).click();
  await expect(page.getByRole('row', { name: /^Moon.*Shatabhisha/ })).toBeVisible();
});

test('a first profile can be created offline', async ({ page }) => {
  await page.goto('/');
  await waitForServiceWorker(page);

  await page.context().setOffline(true);
  await page.goto('/profile/new');
  await fillProfileForm(page);
  await getSaveButton(page).click();

  await expect(page.getByRole('tab', { name: 'Dasha' })).toBeVisible();
});

test('an API reply is not served from the cache', async ({ page }) => {
  const requestStatus = () => page.evaluate(async () => (await fetch('/chat/status')).status);
  await page.goto('/');
  await waitForServiceWorker(page);
  expect(await requestStatus()).toBe(200);

  await page.context().setOffline(true);

  await expect(requestStatus()).rejects.toThrow('Failed to fetch');
});

test('the manifest parses without errors and asks for a standalone window', async ({ page }) => {
  await page.goto('/');
  const session = await page.context().newCDPSession(page);

  const { errors, data } = await session.send('Page.getAppManifest');

  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ name: 'Taravali', display: 'standalone' });
});

test('a new release is offered and takes over on Reload', async ({ page }, testInfo) => {
  const root = testInfo.outputPath('release');
  await cp('dist', root, { recursive: true });
  const server = fastify({ forceCloseConnections: true }).register(fastifyStatic, { root });
  await page.goto(await server.listen({ host: '127.0.0.1', port: 0 }));
  await waitForServiceWorker(page);

  await appendFile(path.join(root, 'service-worker.js'), '\n// next release');
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  const reload = page.waitForEvent('load');
  await page.getByRole('button', { name: 'Reload' }).click();
  await reload;

  expect(await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting)).toBeNull();
  await server.close();
});
