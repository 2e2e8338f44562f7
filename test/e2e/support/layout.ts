import { expect } from '@playwright/test';

export function expectAboveTabBar(locator) {
  return expect(async () => {
    const { y, height } = await locator.boundingBox();
    const tabBar = await locator.page().getByRole('navigation').boundingBox();
    expect(y + height).toBeLessThan(tabBar.y);
  }).toPass();
}

/** A soft assertion that retries, because a layout that measures itself settles a frame later. */
export function expectNoFindings(screenName, listFindings) {
  return expect.configure({ soft: true }).poll(listFindings, screenName).toEqual([]);
}
