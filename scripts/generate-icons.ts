import { chromium } from '@playwright/test';

import { renderMarkSvg } from '@/lib/platform/theme/mark-svg';

import { getChromiumLaunchOptions } from './chromium';

const ICON_FILES = [
  {
    path: 'assets/icon.png',
    size: 1024,
    svg: renderMarkSvg({ background: 'square', scale: 0.88 }),
  },
  {
    path: 'assets/adaptive-icon.png',
    size: 1024,
    svg: renderMarkSvg({ background: 'none', scale: 0.62 }),
  },
  {
    path: 'assets/notification-icon.png',
    size: 96,
    svg: renderMarkSvg({ background: 'none', scale: 1.1 }),
  },
  { path: 'public/icon-192.png', size: 192, svg: renderMarkSvg() },
  {
    path: 'public/icon-512.png',
    size: 512,
    svg: renderMarkSvg({ background: 'square', scale: 0.88 }),
  },
  { path: 'assets/splash.png', size: 512, svg: renderMarkSvg() },
  { path: 'assets/favicon.png', size: 96, svg: renderMarkSvg() },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { path, size, svg } of ICON_FILES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0; display: grid">${svg}</body>`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
