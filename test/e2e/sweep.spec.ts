import { expect, test } from '@playwright/test';

import { listAppRoutes } from '../support/app-routes';
import { setSystemColorScheme } from './support/color-scheme';
import { expectNoFindings } from './support/layout';
import { waitUntilLoaded } from './support/navigation';
import { COLOR_RULES, findAxeViolations } from './sweep/axe-checks';
import { FLOWS } from './sweep/flows';
import { findSmallTargets, findTextOverflows } from './sweep/layout-checks';

const ROUTES_WITH_AD = ['/horoscope', '/learn'];

test.use({ viewport: { width: 320, height: 568 } });
test.describe.configure({ timeout: 480_000 });

/** A change of theme renders every mounted screen again, so the next screen keeps the new theme. */
async function expectAccessibleInBothThemes(page, screenName) {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const [firstTheme, secondTheme] = isDark ? ['dark', 'light'] : ['light', 'dark'];
  await expectNoFindings(`${screenName}, ${firstTheme}`, () => page.evaluate(findAxeViolations));
  await setSystemColorScheme(page, secondTheme);
  await expectNoFindings(`${screenName}, ${secondTheme}`, () =>
    page.evaluate(findAxeViolations, COLOR_RULES),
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
    await page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });

    await visitScreens(page, async (screenName) => {
      await waitUntilLoaded(page);
      await expectAccessibleInBothThemes(page, screenName);
      await expectNoFindings(screenName, () => page.evaluate(findTextOverflows));
      await expectNoFindings(screenName, () => page.evaluate(findSmallTargets));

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
      await expectNoFindings(screenName, () => page.evaluate(findTextOverflows));
    });

    await expect(page.locator('html')).toHaveCSS('font-size', '32px');
  });
}
