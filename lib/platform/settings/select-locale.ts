import { DEFAULT_LANGUAGE } from '@/content/languages';
import { createLocale, type Locale } from '@/lib/platform/i18n/locale';

import type { Settings } from './settings';

/** Keeps each `Locale`'s identity stable, because memoised values depend on it. */
const localesByKey: Record<string, Locale> = {};

export function selectLocale({ nameStyle }: Pick<Settings, 'nameStyle'>): Locale {
  const language = DEFAULT_LANGUAGE;
  const key = `${language}:${nameStyle}`;
  localesByKey[key] ??= createLocale(language, nameStyle);
  return localesByKey[key];
}
