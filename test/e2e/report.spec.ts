import { execFileSync } from 'node:child_process';

import { expect, test } from '@playwright/test';

import { createProfile, seedProfile } from './support/profiles';

/** Presses Export PDF and returns the document that the browser is asked to print. */
async function capturePrintedDocument(page) {
  const printed = page.evaluate(
    () =>
      new Promise((resolve) => {
        const watchFrame = ({ target }) =>
          target.contentWindow?.addEventListener('beforeprint', () =>
            resolve({
              html: target.srcdoc,
              suggestedName: document.title,
              // Zero if the page's content security policy blocked the inline styles.
              stylesheetCount: target.contentDocument.styleSheets.length,
            }),
          );
        document.addEventListener('load', watchFrame, { capture: true });
      }),
  );
  await page.getByRole('button', { name: 'Export PDF' }).click();
  return printed;
}

/** Renders `html` to a PDF in the test's output directory, and returns the text of that PDF. */
async function renderPdfText(context, html) {
  const pdfPath = test.info().outputPath('report.pdf');
  const page = await context.newPage();
  await page.setContent(html);
  await page.pdf({ path: pdfPath, preferCSSPageSize: true });
  return execFileSync('pdftotext', ['-layout', pdfPath, '-'], { encoding: 'utf8' }).replace(
    / +/g,
    ' ',
  );
}

test('acceptance check 10: the exported PDF contains the details table', async ({
  page,
  context,
}) => {
  await createProfile(page, { name: '<b>&"x" ../a/b आरव 🌙', date: '1990-06-15', time: '06:30' });

  const { html, suggestedName, stylesheetCount } = await capturePrintedDocument(page);
  const text = await renderPdfText(context, html);

  expect(suggestedName).toBe('b-x-a-b-आरव-birth-chart');
  expect(stylesheetCount).toBeGreaterThan(0);
  expect(text).toContain('<b>&"x" ../a/b आरव');
  expect(text).toContain('🌙');
  expect(text).toContain('Body Sign Degree Nakshatra Pada House');
  expect(text).toMatch(/Moon Aquarius 15°\d\d′\d\d″ Shatabhisha 3 9/);
  expect(text.match(/^ ?\w+ \w+ \d+°\d\d′\d\d″ [A-Za-z ]+ [1-4] \d+/gm)).toHaveLength(10);
});

test('the PDF for an approximate time explains its marks', async ({ page, context }) => {
  await createProfile(page, {
    date: '1990-06-15',
    time: '14:30',
    certainty: 'approximate',
    toleranceMinutes: 60,
  });

  const text = await renderPdfText(context, (await capturePrintedDocument(page)).html);

  expect(text).toMatch(/Moon Aquarius .* Shatabhisha \?/);
  expect(text).toMatch(/Moon’s nakshatra Shatabhisha until \d\d:\d\d, then Purva Bhadrapada/);
});

test('every page of the PDF is numbered', async ({ page, context }) => {
  await seedProfile(page);
  await page.goto('/');

  const text = await renderPdfText(context, (await capturePrintedDocument(page)).html);

  // pdftotext ends each page with a form feed.
  const pages = text.split('\f').slice(0, -1);
  expect(pages.map((pageText) => pageText.trim().split('\n').at(-1).replaceAll(' ', ''))).toEqual(
    pages.map((_, index) => `${index + 1}/${pages.length}`),
  );
});
