import { expect, test } from '@playwright/test';

import { renderDiagramSvg } from '@/lib/domain/diagram';
import { FONT_FAMILIES, PALETTES } from '@/lib/platform/theme/tokens';
import { ALL_HOUSES, buildStellium, findCollisions } from '@/test/support/diagram-collisions';
import { DIAGRAM_NAMES } from '@/test/support/diagram-names';

import { createProfile, seedProfile } from './support/profiles';

test.use({ viewport: { width: 320, height: 700 } });

/** Runs in the page. Each box bounds a text's glyphs where Chromium laid them out. */
function measureTextBoxes(svgElements) {
  const context = document.createElement('canvas').getContext('2d');
  const referenceSize = 200;
  return svgElements.map((svg) =>
    [...svg.querySelectorAll('text')].map((element) => {
      const { fontFamily, fontSize } = getComputedStyle(element);
      context.font = `${referenceSize}px ${fontFamily}`;
      const metrics = context.measureText(element.textContent);
      const scale = parseFloat(fontSize) / referenceSize;
      const origin = element.getStartPositionOfChar(0);
      return {
        text: element.textContent,
        x: origin.x - metrics.actualBoundingBoxLeft * scale,
        y: origin.y - metrics.actualBoundingBoxAscent * scale,
        width: (metrics.actualBoundingBoxLeft + metrics.actualBoundingBoxRight) * scale,
        height: (metrics.actualBoundingBoxAscent + metrics.actualBoundingBoxDescent) * scale,
      };
    }),
  );
}

async function clickCenter(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
}

test('the eight bodies in Capricorn of 4 February 1962 do not collide at 320 wide', async ({
  page,
}) => {
  await createProfile(page, { date: '1962-02-04', time: '17:30' });
  const diagram = page.getByTestId('chart-diagram');
  await expect(
    diagram.getByRole('button', { name: /Capricorn: Sun, Moon, Mars, .*Ketu/ }),
  ).toBeVisible();

  const [boxes] = await diagram.locator('svg').evaluateAll(measureTextBoxes);

  expect(findCollisions(boxes, 'north')).toEqual([]);
});

test('crowded labels in the real font do not collide in any house of either style', async ({
  page,
}) => {
  // Any screen of the app loads its fonts.
  await page.goto('/saved');
  await page.getByRole('heading', { name: 'Saved', exact: true }).waitFor();
  await page.evaluate((family) => document.fonts.load(`12px ${family}`), FONT_FAMILIES.strong);
  const contents = ALL_HOUSES.flatMap((house) => [
    { bodies: buildStellium(house - 1) },
    { bodies: buildStellium(house - 1, { retrograde: true, uncertain: true }) },
    { bodies: buildStellium(house - 1), transits: buildStellium(house - 1, { retrograde: true }) },
  ]);

  const variants = [DIAGRAM_NAMES.english, DIAGRAM_NAMES.hindi].flatMap((names) =>
    ['north', 'south'].map((style) => ({ style, names })),
  );

  for (const variant of variants) {
    const options = { ...variant, title: 'Chart', colors: PALETTES.light };
    const markup = contents
      .map((content) => renderDiagramSvg({ ascendant: { sign: 0 }, ...content }, options))
      .join('');
    await page.evaluate((html) => {
      document.body.innerHTML = html;
    }, `<div style="width: 290px; font-family: ${FONT_FAMILIES.strong}; font-synthesis: none">${markup}</div>`);

    const diagrams = await page.locator('svg').evaluateAll(measureTextBoxes);

    expect(diagrams).toHaveLength(contents.length);
    expect(
      diagrams.flatMap((boxes) =>
        findCollisions(
          boxes.filter(({ text }) => text !== options.title),
          options.style,
        ),
      ),
    ).toEqual([]);
  }
});

test.describe('on the Chart screen', () => {
  test.beforeEach(async ({ page }) => {
    await seedProfile(page);
    await page.goto('/');
    // The touch targets mount after the artwork.
    await page.getByRole('button', { name: /^1st house/ }).waitFor();
  });

  test('a click near a corner opens the house on that side of the diagonal', async ({ page }) => {
    await page.getByTestId('chart-diagram').click({ position: { x: 12, y: 24 } });

    await expect(
      page.getByRole('dialog').getByRole('heading', { name: /3rd house/ }),
    ).toBeVisible();
  });

  test('a click on a planet’s label shows its aspects', async ({ page }) => {
    await clickCenter(page, page.getByTestId('chart-diagram').getByText('Ma', { exact: true }));
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

    await expect(page.getByText('Mars aspects the 1st, 4th and 5th houses')).toBeVisible();
  });

  test('the keyboard moves through the houses in order', async ({ page }) => {
    await page
      .getByTestId('chart-diagram')
      .getByRole('button', { name: /^1st house/ })
      .focus();

    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');

    await expect(
      page.getByRole('dialog').getByRole('heading', { name: /2nd house/ }),
    ).toBeVisible();
  });
});
