import { expect, test } from '@playwright/test';

function getTitle(page, name) {
  return page.getByRole('heading', { level: 1, name, exact: true });
}

test('Back returns to the chosen category after paging through articles', async ({ page }) => {
  await page.goto('/learn');
  await page.getByRole('radio', { name: 'Nakshatras' }).click();
  await page.getByRole('button', { name: /^Rohini/ }).click();
  await page.getByRole('button', { name: 'Next: Mrigashira' }).click();
  await expect(page.getByRole('heading', { name: 'The pleasure of the search' })).toBeInViewport();

  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('radio', { name: 'Nakshatras' })).toBeChecked();
});

test('a glossary entry opens its article', async ({ page }) => {
  await page.goto('/learn');
  await page.getByRole('button', { name: 'Glossary' }).click();

  await page.getByRole('textbox', { name: 'Search the glossary' }).pressSequentially('bhukti');
  await page.getByRole('button', { name: /^Antardasha/ }).click();

  await expect(getTitle(page, 'How dashas work')).toBeVisible();
});

test('closing a definition returns focus to its term', async ({ page }) => {
  await page.goto('/learn/mars');
  const term = page.getByRole('button', { name: 'Moolatrikona' });
  await term.click();
  await expect(page.getByRole('dialog')).toContainText('just below exaltation');

  await page.keyboard.press('Escape');

  await expect(term).toBeFocused();
});
