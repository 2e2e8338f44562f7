import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { LANGUAGES } from '@/content/languages';
import { deleteLocalData } from '@/lib/features/data-transfer/delete-local-data';
import { i18n } from '@/lib/platform/i18n/i18n';
import { restoreSettings, switchLanguage } from '@/lib/platform/settings/language-setting';
import { INITIAL_SETTINGS } from '@/lib/platform/settings/settings';
import { SETTINGS_STORAGE_KEY, useSettings } from '@/lib/platform/settings/settings-store';
import { getLocale } from '@/lib/platform/settings/use-locale';
import { dismissToast } from '@/lib/platform/toast/toast-store';
import { buildExportText, importText } from '@/test/support/data-transfer';
import { createTestServices } from '@/test/support/test-services';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

async function launchApp(deviceLanguages, storedSettings) {
  getLocales.mockReturnValue(deviceLanguages.map((languageCode) => ({ languageCode })));
  if (storedSettings) {
    const value = JSON.stringify({ version: 1, state: storedSettings });
    await AsyncStorage.setItem(SETTINGS_STORAGE_KEY, value);
  }
  await restoreSettings();
}

/** Components read the language from i18next, and presenters from the `Locale`. */
function expectLanguage(language) {
  expect([i18n.language, getLocale().language]).toEqual([language, language]);
}

beforeEach(async () => {
  await useSettings.setState(INITIAL_SETTINGS);
  await AsyncStorage.clear();
});
afterEach(() => dismissToast());

// This test runs first, because a pack stays loaded.
test('a language that fails to load leaves English on screen and the setting unchanged', async () => {
  jest.spyOn(LANGUAGES.hi, 'loadPack').mockRejectedValueOnce(new Error('Download failed'));

  await launchApp(['en'], { language: 'hi' });

  expectLanguage('en');
  expect(useSettings.getState().language).toBe('hi');
});

test.each([
  [['hi', 'en'], 'hi'],
  [['mr', 'hi'], 'hi'],
  [['en', 'hi'], 'en'],
  [['ta'], 'en'],
])('a fresh installation on a device in %j starts in %s', async (deviceLanguages, expected) => {
  await launchApp(deviceLanguages);

  expectLanguage(expected);
});

test('the settings of version 1 stay in English on a Hindi device', async () => {
  await launchApp(['hi'], { hasOnboarded: true });

  expectLanguage('en');
});

test('a stored language overrides the device', async () => {
  await launchApp(['en'], { language: 'hi' });

  expectLanguage('hi');
});

test('dates follow the language, with Latin digits', async () => {
  await switchLanguage('hi');

  expect(getLocale().formatCalendarDate('1990-06-15', 'full')).toBe('शुक्रवार, 15 जून 1990');
});

test('an import applies the exported language', async () => {
  await importText(createTestServices(), await buildExportText({}, { language: 'hi' }));

  expectLanguage('hi');
});

test('an import without a language keeps the current one', async () => {
  const file = JSON.parse(await buildExportText({}));
  delete file.settings.language;
  await switchLanguage('hi');

  await importText(createTestServices(), JSON.stringify(file));

  expectLanguage('hi');
});

test('deleting all local data keeps the language on screen', async () => {
  await switchLanguage('hi');

  await deleteLocalData(createTestServices(), { removeQueries() {} });

  expectLanguage('hi');
});
