import {
  DEFAULT_PACK,
  LANGUAGES,
  loadContent,
  type Content,
  type ContentName,
  type Language,
  type Script,
} from '@/content/languages';

import { createAstrologyNames, type AstrologyNames, type NameStyle } from './astrology-names';
import { createDateFormats, type DateFormats } from './format-date';
import { i18n, type Translate } from './i18n';
import { getLoadedPack } from './language-packs';

/** Everything that a presenter needs to write text in one language. */
export interface Locale extends DateFormats {
  language: Language;
  script: Script;
  t: Translate;
  names: AstrologyNames;
  /** For example "a, b and c". */
  formatList: (items: readonly string[], conjunction?: 'and' | 'or') => string;
  loadContent: <Name extends ContentName>(name: Name) => Promise<Content[Name]>;
}

// Hermes has no Intl.ListFormat.
function formatList(items: readonly string[], conjunction: 'and' | 'or', t: Translate): string {
  if (items.length < 2) return items.join('');
  return t(`list.${conjunction}`, {
    start: items.slice(0, -1).join(t('list.separator')),
    last: items[items.length - 1],
  });
}

/** `language` must be the default one, or have been loaded with `loadLanguage`. */
export function createLocale(language: Language, nameStyle: NameStyle): Locale {
  const t = i18n.getFixedT(language);
  const pack = getLoadedPack(language) ?? DEFAULT_PACK;
  return {
    language,
    script: LANGUAGES[language].script,
    t,
    names: createAstrologyNames(pack.strings.names, nameStyle, t),
    ...createDateFormats(pack),
    formatList: (items, conjunction = 'and') => formatList(items, conjunction, t),
    loadContent: (name) => loadContent(language, name),
  };
}
