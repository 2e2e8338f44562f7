import { cacheStorageState } from './browser-storage';

const DEFAULT_PROFILE = {
  name: 'Asha',
  date: '1990-06-15',
  time: '06:30',
  certainty: 'exact',
  toleranceMinutes: 60,
  latitude: 28.61,
  longitude: 77.21,
  /** Left to the coordinates unless given. Give it for a place near a zone border. */
  zone: undefined,
};

export function getEditorField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getSaveButton(page) {
  return page.getByRole('button', { name: 'Save', exact: true });
}

/** Fills the open Profile Editor without saving. */
export async function fillProfileForm(page, overrides = {}) {
  const profile = { ...DEFAULT_PROFILE, ...overrides };
  const [year, month, day] = profile.date.split('-').map((part) => String(Number(part)));
  await getEditorField(page, 'Name').fill(profile.name);
  await getEditorField(page, 'Day').fill(day);
  await page.getByRole('combobox', { name: 'Month' }).selectOption(month);
  await getEditorField(page, 'Year').fill(year);
  await page.getByRole('radio', { name: new RegExp(`^${profile.certainty}$`, 'i') }).click();
  if (profile.certainty !== 'unknown') await getEditorField(page, 'Birth time').fill(profile.time);
  if (profile.certainty === 'approximate') {
    await getEditorField(page, '± minutes').fill(String(profile.toleranceMinutes));
  }
  const revealButton = page.getByRole('button', { name: 'Enter coordinates manually' });
  if (await revealButton.isVisible()) await revealButton.click();
  await getEditorField(page, 'Latitude').fill(String(profile.latitude));
  await getEditorField(page, 'Longitude').fill(String(profile.longitude));
  if (profile.zone) await getEditorField(page, 'Time zone').fill(profile.zone);
}

/** Loads the Profile Editor, saves a profile, and ends on its chart. Works on a fresh install. */
export async function createProfile(page, overrides = {}) {
  await page.goto('/profile/new');
  await fillProfileForm(page, overrides);
  await getSaveButton(page).click();
  await page.waitForURL('/');
}

/** Stores the default profile before the page opens the app, at less cost than the editor. */
export const seedProfile = cacheStorageState(createProfile);
