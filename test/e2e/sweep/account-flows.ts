import { signUp } from '../support/account';
import { chooseImportFile } from '../support/data-import';
import { openDrawerTile, openTab } from '../support/navigation';
import { fillProfileForm, getEditorField, getSaveButton } from '../support/profiles';
import { checkSheet, getButton, LONG_NAME, SEED_FILE_TEXT } from './flow-steps';

export async function visitFirstLaunch(page, checkScreen) {
  await page.goto('/+not-found');
  await checkScreen('Unknown link');
  await getButton(page, 'Go to the start').click();
  await getButton(page, 'Continue as guest').waitFor();
  await checkScreen('Onboarding');
  await getButton(page, 'Continue as guest').click();
  await checkScreen('Profiles, empty');
  await checkSheet(page, checkScreen, 'Open menu');
  await openTab(page, 'Chart');
  await checkScreen('Chart, empty');

  await getButton(page, 'Create your first birth profile').click();
  await getButton(page, 'Group, note or UTC offset').click();
  await getSaveButton(page).click();
  await checkScreen('Profile Editor with errors');
  // Clocks in Paris went back that night, so the form asks for the offset.
  const birth = { date: '2021-10-31', time: '02:30', latitude: 48.85, longitude: 2.35 };
  await fillProfileForm(page, { ...birth, certainty: 'approximate' });
  await getEditorField(page, 'Search for a place').fill('Bombay');
  await getButton(page, /^Mumbai/).waitFor();
  await checkScreen('Profile Editor with suggestions');
  await checkSheet(page, checkScreen, 'Choose from the zone list');
  await checkSheet(page, checkScreen, 'Back');
}

export async function visitSettings(page, checkScreen) {
  await page.goto('/settings');
  await chooseImportFile(page, SEED_FILE_TEXT);
  await getButton(page, 'Import').waitFor();
  await checkScreen('Import sheet');
  await getButton(page, 'Import').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await checkScreen('Settings');
  await checkSheet(page, checkScreen, /^Delete all local data/);
  await checkSheet(page, checkScreen, /^Switch profile/);
  for (const name of ['Privacy', 'About']) {
    await getButton(page, new RegExp(`^${name}`)).click();
    await checkScreen(name);
    await getButton(page, 'Back').click();
  }

  await getButton(page, /^Account/).click();
  await getButton(page, 'Sign in').click();
  await checkScreen('Sign-in with errors');
  await signUp(page);
  await checkScreen('Upload sheet');
  await getButton(page, 'Not now').click();
  await checkScreen('Account');
  for (const name of ['Change password', 'Sign out', 'Delete account']) {
    await checkSheet(page, checkScreen, name);
  }
  await getButton(page, 'Back').click();

  await openDrawerTile(page, 'Profiles');
  await getButton(page, `More about ${LONG_NAME}`).click();
  await checkScreen('Profiles');
  await checkSheet(page, checkScreen, `Delete ${LONG_NAME}`);
}
