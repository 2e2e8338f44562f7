import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { DEFAULT_LANGUAGE, LANGUAGE_CODES, type Language } from '@/content/languages';
import { applyDocumentLanguage } from '@/lib/platform/i18n/document-language';
import { i18n } from '@/lib/platform/i18n/i18n';
import { loadLanguage } from '@/lib/platform/i18n/language-packs';
import { showToast } from '@/lib/platform/toast/toast-store';

import { SETTINGS_STORAGE_KEY, updateSettings, useSettings } from './settings-store';
import { getLocale } from './use-locale';

/** Keeps `useTranslation` in the language of `useLocale`. */
function applyLanguage(): void {
  const locale = getLocale();
  if (i18n.language === locale.language) return;
  void i18n.changeLanguage(locale.language);
  applyDocumentLanguage(locale);
}

// An import, and its rollback, also change the setting.
useSettings.subscribe(applyLanguage);

/** The first supported language among the device's preferred ones. */
function getDeviceLanguage(): Language {
  const [language = DEFAULT_LANGUAGE] = getLocales().flatMap(({ languageCode }) =>
    LANGUAGE_CODES.filter((code) => code === languageCode),
  );
  return language;
}

/** If the text of `language` fails to load, the setting stays as it is and the user is told. */
export async function switchLanguage(language: Language): Promise<void> {
  try {
    await loadLanguage(language);
    await updateSettings({ language });
  } catch {
    showToast({ message: getLocale().t('language.loadFailed') });
  }
}

/** Restores the settings and their language. Only a fresh installation follows the device. */
export async function restoreSettings(): Promise<void> {
  const [storedSettings] = await Promise.all([
    AsyncStorage.getItem(SETTINGS_STORAGE_KEY).catch(() => undefined),
    useSettings.persist.rehydrate(),
  ]);
  const language = storedSettings === null ? getDeviceLanguage() : useSettings.getState().language;
  if (language !== getLocale().language) await switchLanguage(language);
}
