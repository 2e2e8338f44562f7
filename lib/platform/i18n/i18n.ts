import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { INTERPOLATION_OPTIONS } from '@/content/interpolation';
import { DEFAULT_LANGUAGE, DEFAULT_PACK, type Strings } from '@/content/languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Strings;
  }
}

export const i18n = createInstance();

/** Takes a key of any namespace, such as `chart:range`. */
export type Translate = typeof i18n.t;

void i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  resources: { [DEFAULT_LANGUAGE]: DEFAULT_PACK.strings },
  initAsync: false,
  interpolation: INTERPOLATION_OPTIONS,
});

const WORD_PATTERN = /[\p{L}\p{M}]+/gu;

// `{{house, oblique}}` replaces each word of the value that `names:inflections.oblique` lists.
for (const form of ['oblique', 'feminine'] as const) {
  i18n.services.formatter?.add(form, (value, language = DEFAULT_LANGUAGE) =>
    String(value).replace(
      WORD_PATTERN,
      (word) => i18n.getResource(language, 'names', `inflections.${form}.${word}`) ?? word,
    ),
  );
}
