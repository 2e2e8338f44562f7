import { openDrawerTile, waitUntilLoaded } from './navigation';

async function captureStorageState(browser, createData) {
  const context = await browser.newContext();
  const page = await context.newPage();
  await createData(page);
  // The store runs one task at a time, so Saved's query ends after every earlier write.
  await openDrawerTile(page, 'Saved');
  await page.getByRole('heading', { name: 'Saved', exact: true }).waitFor();
  await waitUntilLoaded(page);
  const state = await context.storageState({ opfs: true });
  await context.close();
  return state;
}

/**
 * Returns a function that gives an unopened page the database and settings that `createData`
 * leaves. `createData` runs once per worker.
 */
export function cacheStorageState(createData) {
  let state;
  return async function restoreStorageState(page) {
    state ??= await captureStorageState(page.context().browser(), createData);
    await page.context().setStorageState(state);
  };
}

/** The contents of localStorage, sessionStorage and every file in the origin private file system. */
export function dumpBrowserStorage(page) {
  return page.evaluate(async () => {
    const contents = [JSON.stringify(localStorage), JSON.stringify(sessionStorage)];
    const directories = [await navigator.storage.getDirectory()];
    for (const directory of directories) {
      for await (const entry of directory.values()) {
        if (entry.kind === 'directory') directories.push(entry);
        else contents.push(await (await entry.getFile()).text());
      }
    }
    return contents.join('\n');
  });
}
