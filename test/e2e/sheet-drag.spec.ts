import { expect, test } from '@playwright/test';

import { getButton, openWithRecords } from './sweep/flow-steps';

const SWIPE_STEP_COUNT = 10;
const SWIPE_STEP_SECONDS = 0.016;

test.use({ hasTouch: true, reducedMotion: 'no-preference', viewport: { width: 390, height: 600 } });

/** Playwright has no swipe, so the touch goes through the DevTools protocol. */
async function swipeFrom(locator, { deltaX = 0, deltaY = 0 }) {
  // The trial waits for the end of the slide and of the double-tap guard.
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const session = await locator.page().context().newCDPSession(locator.page());
  // Fixed timestamps make the swipe's velocity independent of the machine's load.
  const startSeconds = Date.now() / 1000;
  const getTimestamp = (step) => startSeconds + step * SWIPE_STEP_SECONDS;
  for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
    const progress = step / SWIPE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      timestamp: getTimestamp(step),
      touchPoints: [
        { x: x + width / 2 + deltaX * progress, y: y + height / 2 + deltaY * progress },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    timestamp: getTimestamp(SWIPE_STEP_COUNT),
    touchPoints: [],
  });
}

test('a swipe on a list scrolls it, unless it pulls down from the top', async ({ page }) => {
  await openWithRecords(page, '/divisions');
  const opener = getButton(page, /D9/);
  const list = page.getByRole('dialog').getByRole('radiogroup');
  const getScrollTop = () => list.evaluate((element) => element.scrollTop);

  await opener.press('Enter');
  await list.evaluate((element) => (element.scrollTop = 100));
  await swipeFrom(list, { deltaY: 250 });
  await expect.poll(getScrollTop).toBe(0);

  // react-native-web reports the final scroll position 100 ms late.
  await expect(async () => {
    if (await list.isVisible()) await swipeFrom(list, { deltaY: 250 });
    await expect(list).toBeHidden({ timeout: 1000 });
  }).toPass();

  await opener.press('Enter');
  await swipeFrom(list, { deltaY: -200 });
  await expect.poll(getScrollTop).toBeGreaterThan(100);
});

test('a drag closes only the inner of two sheets, and returns the focus', async ({ page }) => {
  await openWithRecords(page, '/chat');
  await getButton(page, /history/i).click();
  await getButton(page, /^Rename/).press('Enter');
  const heading = page.getByRole('heading', { name: 'Rename conversation' });

  await swipeFrom(heading, { deltaY: 180 });

  await expect(heading).toBeHidden();
  await expect(getButton(page, /^Rename/)).toBeFocused();
});

test('a swipe that starts on a tile closes the drawer without opening the tile', async ({
  page,
}) => {
  await page.goto('/saved');
  await getButton(page, 'Open menu').click();

  await swipeFrom(getButton(page, 'Find a date'), { deltaX: -200 });

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL('/saved');
});
