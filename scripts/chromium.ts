import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

/** Launch options for the Chromium named by CHROMIUM_PATH, or else the one on PATH. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'));
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error('No "chromium" on PATH. Install Chromium or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
