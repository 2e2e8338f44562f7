import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect, test } from '@playwright/test';

import { createTestDatabase } from '../support/test-database';

// On a cold cache, the first request makes Metro compile the whole app.
const COLD_BUNDLE_TIMEOUT_MS = 900_000;

let database;
let command;
let exit;
let output = '';

function getPrintedUrl(label) {
  return output.match(new RegExp(`${label}: +(http\\S+)`))[1];
}

// A retry would find a warm cache, and so miss a fault of the first start.
test.describe.configure({ mode: 'serial', retries: 0, timeout: COLD_BUNDLE_TIMEOUT_MS });

test.beforeAll(async () => {
  database = await createTestDatabase();
  // One Metro worker leaves the other core to the specs that run meanwhile.
  command = spawn('npm', ['run', 'dev', '--', '--max-workers', '1'], {
    detached: true,
    env: { ...process.env, DATABASE_URL: database.url },
  });
  exit = once(command, 'close');
  command.stdout.on('data', (chunk) => (output += chunk));
  command.stderr.on('data', (chunk) => (output += chunk));
  await expect.poll(() => output, { timeout: 150_000 }).toContain('Waiting on');
});

test.afterAll(async () => {
  // Like Ctrl-C, this signals the whole process group.
  process.kill(-command.pid, 'SIGINT');
  await exit;
  await database.drop();
});

test('`npm run dev` serves the first screen at the address that it prints', async ({ page }) => {
  await page.goto(getPrintedUrl('Web app'));

  await expect(page.getByRole('button', { name: 'Continue as guest' })).toBeVisible({
    timeout: 60_000,
  });
});

test('`npm run dev` starts the server', async ({ request }) => {
  await expect(await request.get(`${getPrintedUrl('Server')}/health`)).toBeOK();
});
