import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const DISABLED_FEATURES = [
  // Each browser context would render these hidden pages, at about two seconds of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'PreloadTopChromeWebUI',
  // This list replaces Playwright's, so it repeats the entries that affect navigation or traffic.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** Launch options for the Chromium named by CHROMIUM_PATH, or else the first of `commands` on PATH. */
export function getChromiumLaunchOptions({
  commands = ['chromium'],
  extraArgs = [],
}: { commands?: string[]; extraArgs?: string[] } = {}): LaunchOptions {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = commands.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error('No "chromium" on PATH. Install Chromium or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      ...extraArgs,
    ],
  };
}
