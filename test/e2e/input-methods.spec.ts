import { expect, test } from '@playwright/test';

import { openChat, sendFirstMessage } from './support/chat';
import { openDrawerTile } from './support/navigation';
import { fillProfileForm, getSaveButton } from './support/profiles';

const getTab = (page, name) => page.getByRole('tab', { name, exact: true });
const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Both clicks reach the control, as they do on a phone during a screen transition. */
function clickTwice(locator) {
  return locator.evaluate((element) => {
    element.click();
    element.click();
  });
}

/** The second click goes to whatever lies at the same point after the first one has rendered. */
function clickPointTwice(locator) {
  return locator.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    element.click();
    await new Promise((resolve) => setTimeout(resolve));
    const target = document.elementFromPoint(x + width / 2, y + height / 2);
    for (const type of ['mousedown', 'mouseup', 'click']) {
      target.dispatchEvent(new MouseEvent(type, { bubbles: true }));
    }
  });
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

test('the end of a reply is announced', async ({ page }) => {
  await openChat(page);

  await sendFirstMessage(page, 'About the Moon');

  await expect(page.getByRole('status').filter({ hasText: 'The reply has ended.' })).toBeAttached();
});

test.describe('a double tap', () => {
  test('on Save creates one profile', async ({ page }) => {
    await page.goto('/profile/new');
    await fillProfileForm(page);

    await clickTwice(getSaveButton(page));

    await openDrawerTile(page, 'Profiles');
    await expect(page.getByRole('radio', { name: 'Asha' })).toHaveCount(1);
  });

  test('on a sheet’s opener leaves the sheet open', async ({ page }) => {
    await page.goto('/saved');

    await clickPointTwice(getButton(page, 'Switch profile'));

    await expect(page.getByRole('dialog')).toBeVisible();
  });

  test('on a sheet’s button does not reach the tab beneath it', async ({ page }) => {
    await page.goto('/settings');
    await getButton(page, /^Delete all local data/).click();
    await getButton(page, 'Cancel').click({ trial: true });

    await clickPointTwice(getButton(page, 'Cancel'));
    await getTab(page, 'Chat').click({ trial: true });

    await expect(page).toHaveURL('/settings');
  });

  test('on a related article adds one step to Back', async ({ page }) => {
    await page.goto('/learn/sidereal-and-western');

    await clickTwice(getButton(page, /^Ayanamsas and nodes/));
    await page.getByRole('heading', { level: 1, name: 'Ayanamsas and nodes' }).waitFor();
    await getButton(page, 'Back').click();

    await expect(page).toHaveURL('/learn/sidereal-and-western');
  });
});
