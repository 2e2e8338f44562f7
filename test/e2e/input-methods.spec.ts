import { expect, test } from '@playwright/test';

import guidance from '@/content/en/strings/guidance.json';

import { openChat, sendFirstMessage } from './support/chat';
import { importSavedItems } from './support/data-import';

const getTab = (page, name) => page.getByRole('tab', { name, exact: true });
const getButton = (page, name) => page.getByRole('button', { name, exact: true });

test.use({ reducedMotion: 'no-preference' });

/** Both clicks reach the control, as they do on a phone during a screen transition. */
function clickTwice(locator) {
  return locator.evaluate((element) => {
    element.click();
    element.click();
  });
}

/** The second click goes to whatever lies at the same point after the first one has rendered. */
async function clickPointTwice(locator) {
  // The trial waits for the end of any slide and of an earlier double-tap guard.
  await locator.click({ trial: true });
  await locator.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    // Started before the guard's timer, this one fires first however slow the click handler is.
    const nextTask = new Promise((resolve) => setTimeout(resolve));
    element.click();
    await nextTask;
    const target = document.elementFromPoint(x + width / 2, y + height / 2);
    for (const type of ['mousedown', 'mouseup', 'click']) {
      target.dispatchEvent(new MouseEvent(type, { bubbles: true }));
    }
  });
}

async function openPractice(page, id) {
  await page.goto(`/practice/${id}`);
  await page.getByRole('switch').click();
}

test.describe('keyboard', () => {
  test.beforeEach(({ page }) => page.goto('/saved'));

  test('Space selects a tab and a radio', async ({ page }) => {
    await getTab(page, 'Learn').press('Space');
    await page.getByRole('radio', { name: 'Signs' }).press('Space');

    await expect(page.getByRole('radio', { name: 'Signs' })).toBeChecked();
  });

  test('an arrow key moves a visible focus ring within the group', async ({ page }) => {
    await getTab(page, 'All').press('ArrowLeft');

    await expect(getTab(page, 'AI')).toBeFocused();
    await expect(getTab(page, 'AI')).toHaveCSS('outline', 'rgb(11, 86, 90) solid 2px');
  });

  test('a sheet takes the focus itself, and Tab reaches Close', async ({ page }) => {
    await getButton(page, 'Switch profile').click();
    await expect(page.getByRole('dialog').locator(':focus')).toContainText('No birth profile yet');

    await page.keyboard.press('Tab');

    await expect(getButton(page, 'Close')).toBeFocused();
  });
});

test.describe('the keyboard focus', () => {
  test('moves to the next item after Delete in Saved', async ({ page }) => {
    await importSavedItems(page, 3);

    await getButton(page, /^Delete.*Item 2/).press('Enter');

    await expect(getButton(page, /^Open.*Item 3/)).toBeFocused();
  });

  test('stays on the beads after the last one', async ({ page }) => {
    await openPractice(page, 'mantra');
    await getButton(page, /of 27/).focus();

    for (let count = 0; count < 27; count++) await page.keyboard.press('Enter');

    await expect(getButton(page, /27 of 27/)).toBeFocused();
  });

  test('moves to the new article after Next', async ({ page }) => {
    await page.goto('/learn/aries');

    await getButton(page, 'Next: Taurus').press('Enter');

    await expect(page.getByRole('main').locator(':focus')).toContainText('Signs · 2 of 12');
  });

  test('returns to an article’s row after Back', async ({ page }) => {
    await page.goto('/learn?category=signs');
    await getButton(page, /^Leo/).press('Enter');

    await getButton(page, 'Back').press('Enter');

    await expect(getButton(page, /^Leo/)).toBeFocused();
  });
});

test('the end of a reply is announced', async ({ page }) => {
  await openChat(page);

  await sendFirstMessage(page, 'About the Moon');

  await expect(page.getByRole('status').filter({ hasText: 'The reply has ended.' })).toBeAttached();
});

test.describe('a double tap', () => {
  test('on a sheet’s opener leaves the sheet open', async ({ page }) => {
    await page.goto('/saved');

    await clickPointTwice(getButton(page, 'Switch profile'));

    await expect(page.getByRole('dialog')).toBeVisible();
  });

  test('on a sheet’s button does not reach the tab beneath it', async ({ page }) => {
    await page.goto('/settings');
    await getButton(page, /^Delete all local data/).click();

    await clickPointTwice(getButton(page, 'Cancel'));
    await getTab(page, 'Chat').click({ trial: true });

    await expect(page).toHaveURL('/settings');
  });

  test('on a bin deletes one item', async ({ page }) => {
    await importSavedItems(page, 3);

    await clickPointTwice(getButton(page, /^Delete.*Item 1/));
    await getTab(page, 'Chat').click({ trial: true });

    await expect(page.getByRole('heading', { name: /^Item/ })).toHaveText(['Item 2', 'Item 3']);
  });

  test('on Start leaves Breathing running', async ({ page }) => {
    await openPractice(page, 'breathing');

    await clickPointTwice(getButton(page, 'Start'));

    await expect(getButton(page, 'Stop')).toBeVisible();
  });

  test('in Gratitude advances one card', async ({ page }) => {
    await openPractice(page, 'gratitude');

    await clickPointTwice(getButton(page, guidance.gratitude.next));

    await expect(page.getByText('2 of 3')).toBeVisible();
  });

  test('on a related article adds one step to Back', async ({ page }) => {
    await page.goto('/learn/sidereal-and-western');

    await clickTwice(getButton(page, /^Ayanamsas and nodes/));
    await page.getByRole('heading', { level: 1, name: 'Ayanamsas and nodes' }).waitFor();
    await getButton(page, 'Back').click();

    await expect(page).toHaveURL('/learn/sidereal-and-western');
  });
});
