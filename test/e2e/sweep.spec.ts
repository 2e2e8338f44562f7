import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { listAppRoutes } from '../support/app-routes';
import { setSystemColorScheme } from './support/color-scheme';
import { FLOWS } from './sweep/flows';
import { findSmallTargets, findTextOverflows } from './sweep/layout-checks';

const ROUTES_WITH_AD = ['/horoscope', '/learn'];

// Reduced motion shows each sheet at its final position at once.
test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ timeout: 480_000 });

async function waitUntilLoaded(page) {
  await page.getByRole('heading').first().waitFor();
  await expect(page.locator('[aria-label="Loading"]:visible')).toHaveCount(0);
}

async function findAxeViolations(page, colorScheme) {
  await setSystemColorScheme(page, colorScheme);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${colorScheme} ${id}: ${node.html.slice(0, 200)}`),
  );
}

function matchRoute(route) {
  return expect.stringMatching(`^${route.replace('+', '\\+').replace(/\[\w+\]/, '[^/]+')}$`);
}

test('the flows cover every route', () => {
  expect(FLOWS.flatMap((flow) => flow.routes).sort()).toEqual(listAppRoutes());
});

for (const { name, routes, visitScreens } of FLOWS) {
  test(`${name}: screens pass the accessibility, ad and network checks`, async ({
    page,
    baseURL,
  }) => {
    const visitedPaths = [];
    const requestOrigins = new Set();
    page.context().on('request', (request) => requestOrigins.add(new URL(request.url()).origin));

    await visitScreens(page, async (screenName) => {
      await waitUntilLoaded(page);
      expect.soft(await findAxeViolations(page, 'light'), screenName).toEqual([]);
      expect.soft(await findAxeViolations(page, 'dark'), screenName).toEqual([]);
      expect.soft(await page.evaluate(findTextOverflows), screenName).toEqual([]);
      expect.soft(await page.evaluate(findSmallTargets), screenName).toEqual([]);

      const { pathname } = new URL(page.url());
      const ads = page.getByText('Ad', { exact: true }).filter({ visible: true });
      await expect.soft(ads, screenName).toHaveCount(ROUTES_WITH_AD.includes(pathname) ? 1 : 0);
      visitedPaths.push(pathname);
    });

    expect(visitedPaths).toEqual(expect.arrayContaining(routes.map(matchRoute)));
    expect([...requestOrigins]).toEqual([baseURL]);
  });

  test(`${name}: text at 200% is not cut`, async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Page.enable');
    await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });

    await visitScreens(page, async (screenName) => {
      await waitUntilLoaded(page);
      expect.soft(await page.evaluate(findTextOverflows), screenName).toEqual([]);
    });

    await expect(page.locator('html')).toHaveCSS('font-size', '32px');
  });
}
