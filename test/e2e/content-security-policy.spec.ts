import { expect, test } from '@playwright/test';

test.beforeEach(async ({ page }) => {
  await page.goto('/saved');
  await expect(page.getByRole('heading', { name: 'Saved', exact: true })).toBeVisible();
});

test('an injected inline script does not run', async ({ page }) => {
  const hasRun = await page.evaluate(() => {
    const script = document.createElement('script');
    script.textContent = 'window.hasRun = true';
    document.body.append(script);
    return 'hasRun' in window;
  });
  expect(hasRun).toBe(false);
});

test('a srcdoc iframe, as used for printing, keeps its inline styles', async ({ page }) => {
  await page.evaluate(() => {
    const frame = document.createElement('iframe');
    frame.srcdoc = '<style>p { font-size: 33px }</style><p>Report</p>';
    document.body.append(frame);
  });
  await expect(page.frameLocator('iframe').getByText('Report')).toHaveCSS('font-size', '33px');
});
