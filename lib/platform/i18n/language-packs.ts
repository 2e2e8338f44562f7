import {
  DEFAULT_LANGUAGE,
  DEFAULT_PACK,
  LANGUAGES,
  type Language,
  type LanguagePack,
} from '@/content/languages';

import { i18n } from './i18n';

const loadedPacks = new Map<Language, LanguagePack>([[DEFAULT_LANGUAGE, DEFAULT_PACK]]);

export function getLoadedPack(language: Language): LanguagePack | undefined {
  return loadedPacks.get(language);
}

/** Loads the strings and date names of `language`. On the web this is a download, which can fail. */
export async function loadLanguage(language: Language): Promise<void> {
  if (loadedPacks.has(language)) return;
  const pack = await LANGUAGES[language].loadPack();
  for (const [namespace, strings] of Object.entries(pack.strings)) {
    i18n.addResourceBundle(language, namespace, strings);
  }
  loadedPacks.set(language, pack);
}
