import { expect } from '@playwright/test';

export const PAGE_COLORS = { light: 'rgb(248, 246, 242)', dark: 'rgb(8, 38, 40)' };

/** Changes the emulated system setting and waits until the app has applied it. */
export async function setSystemColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // The app sets the inline style. The computed one would also match the splash screen's rule.
  await expect(page.locator('body')).toHaveJSProperty(
    'style.backgroundColor',
    PAGE_COLORS[colorScheme],
  );
}
