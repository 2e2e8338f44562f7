import { DEFAULT_LANGUAGE } from '@/content/languages';
import { getLoadedPack } from '@/lib/platform/i18n/language-packs';
import { createLocale, type Locale } from '@/lib/platform/i18n/locale';

import type { Settings } from './settings';

/** Keeps each `Locale`'s identity stable, because memoised values depend on it. */
const localesByKey: Record<string, Locale> = {};

/** Falls back to the default language while the chosen one is not loaded. */
export function selectLocale(settings: Pick<Settings, 'language' | 'nameStyle'>): Locale {
  const language = getLoadedPack(settings.language) ? settings.language : DEFAULT_LANGUAGE;
  const key = `${language}:${settings.nameStyle}`;
  localesByKey[key] ??= createLocale(language, settings.nameStyle);
  return localesByKey[key];
}
