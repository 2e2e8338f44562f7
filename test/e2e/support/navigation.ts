export async function openTab(page, name) {
  await page.getByRole('navigation').getByRole('tab', { name }).click();
}

export async function openDrawerTile(page, name) {
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function switchProfile(page, name) {
  await page.getByRole('button', { name: /^Switch profile/ }).click();
  await page.getByRole('radio', { name }).click();
}

/** A background task runs after React's queued work, such as a deferred mount. */
function waitForPendingRenders(page) {
  return page.evaluate(() => scheduler.postTask(() => {}, { priority: 'background' }));
}

export async function waitUntilLoaded(page, loadingLabel = 'Loading') {
  await page.getByRole('heading').first().waitFor();
  await waitForPendingRenders(page);
  await page.locator(`[aria-label="${loadingLabel}"]:visible`).first().waitFor({ state: 'hidden' });
  await waitForPendingRenders(page);
}
